import { HOUR, MINUTE } from '@storm/core/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { alertServer } from '../../../test/alerts.ts';
import { boxAround, ORLANDO, pushServer, TAMPA, titles } from '../../../test/phones.ts';
import { emptyStore } from '../../../test/server.ts';
import { FanOut } from '../matching/fan-out.ts';
import { Notices } from '../notices.ts';
import { Announcer } from './announcer.ts';
import { REMATCH_AFTER_MS } from './rematch-throttle.ts';

const BRANDON = { id: 'brandon', name: 'Brandon', lat: 27.94, lon: -82.29 };
const BOTH = boxAround(TAMPA, 0.3);

test('a push names the place, the hazard, the local end time and what to do, in the phone’s language', async () => {
  const server = await pushServer();
  const pensacola = { id: 'p', name: 'Pensacola', lat: 30.42, lon: -87.22 };
  await server.register('ana', [ORLANDO, pensacola]);
  await server.register('luis', [pensacola], { language: 'es' });
  await server.register('far', [ORLANDO]);
  const tornado = server.alert('TO.W', { geometry: boxAround(pensacola), zones: ['FLC033'] });

  const [luis, ana, ...others] = await server.issue([tornado]);

  expect(others).toEqual([]);
  expect(luis.title).toBe('Aviso de tornado: Pensacola');
  expect(ana).toMatchObject({
    title: 'Tornado Warning: Pensacola',
    body: 'Until 4:35 PM CDT. Take shelter now in an inside room on the lowest floor, away from windows.',
    data: { alertId: tornado.properties.id, locationId: 'p', eventKey: 'KTBW.TO.W.0001.2024', kind: 'alert' },
    ttl: 45 * 60,
    priority: 'high',
    sound: 'warning.wav',
    channelId: 'warning',
    interruptionLevel: 'time-sensitive',
  });
});

test('watches never use the warning sound, and statements make none', async () => {
  const server = await pushServer();
  await server.register('ana');
  const pushes = await server.issue([server.alert('RP.S'), server.alert('TO.A'), server.alert('FA.Y')]);
  expect(pushes.map(({ title, sound, channelId }) => [title, sound, channelId])).toEqual([
    ['Tornado Watch: Tampa', 'default', 'watch'],
    ['Rip Current Statement: Tampa', undefined, 'quiet'],
  ]);
});

test('an event is pushed once across places, updates, restarts and processes, and again when it escalates', async () => {
  const store = await emptyStore();
  const first = await pushServer({ store });
  await first.register('ana', [BRANDON, { ...TAMPA, isCurrentGps: true }]);
  const issued = first.alert('SV.W', { geometry: BOTH });
  const [original] = await first.issue([issued]);
  expect(original.title).toBe('Severe Thunderstorm Warning: Tampa');

  const second = await pushServer({ store, after: first });
  const update = (more) => ({ action: 'CON', geometry: BOTH, replaces: [issued], ...more });
  first.clock.advance(5 * MINUTE);
  expect(await second.issue([second.alert('SV.W', update())])).toEqual([]);
  await first.sources.sync();
  expect(await first.delivered()).toEqual([]);

  first.clock.advance(5 * MINUTE);
  const destructive = first.alert(
    'SV.W',
    update({ parameters: { thunderstormDamageThreat: ['DESTRUCTIVE'] } }),
  );
  const again = await first.issue([destructive]);
  expect(again).toMatchObject([
    { channelId: 'emergency', collapseId: original.collapseId, tag: original.tag },
  ]);
  expect(again[0].data.pushId).not.toBe(original.data.pushId);
  expect(await second.issue([destructive])).toEqual([]);
});

test('an event that reaches another saved place later is pushed again, but not one that a place moves into', async () => {
  const server = await pushServer();
  await server.register('ana', [TAMPA, BRANDON]);
  await server.register('bo', [TAMPA]);
  const issued = server.alert('FA.A');
  expect(titles(await server.issue([issued]))).toEqual(['ana: Flood Watch: Tampa', 'bo: Flood Watch: Tampa']);

  server.clock.advance(MINUTE);
  const wider = server.alert('FA.A', { action: 'EXA', geometry: BOTH, replaces: [issued] });
  expect(titles(await server.issue([wider]))).toEqual(['ana: Flood Watch: Brandon']);

  await server.register('bo', [TAMPA, BRANDON]);
  expect(await server.delivered()).toEqual([]);
  server.clock.advance(MINUTE);
  expect(
    await server.issue([server.alert('FA.A', { action: 'CON', geometry: BOTH, replaces: [wider] })]),
  ).toEqual([]);
});

test('a warning that follows an evacuee is pushed again, but not one that they drive back into', async () => {
  const server = await pushServer();
  const driveTo = (name, town) => server.register(name, [{ ...town, id: 'gps', isCurrentGps: true }]);
  for (const name of ['ana', 'bo']) await driveTo(name, TAMPA);
  const issued = server.alert('HU.W');
  expect(await server.issue([issued])).toHaveLength(2);
  for (const name of ['ana', 'bo']) await driveTo(name, ORLANDO);
  expect(await server.issue([issued], { afterMinutes: 1 })).toEqual([]);
  await driveTo('bo', TAMPA);
  expect(await server.issue([issued], { afterMinutes: 1 })).toEqual([]);

  const wider = server.alert('HU.W', { action: 'EXA', geometry: boxAround(TAMPA, 1.5), replaces: [issued] });
  expect(titles(await server.issue([wider]))).toEqual(['ana: Hurricane Warning: Orlando']);
});

test('a phone that drives into alerts gets one summary, worst first, and the tornado warning on its own', async () => {
  const server = await pushServer();
  await server.register('ana', [{ ...ORLANDO, id: 'gps', isCurrentGps: true }]);
  const list = ['HT.Y', 'TO.A', 'TO.W', 'HU.W', 'FA.Y'].map((code) => server.alert(code));
  expect(await server.issue(list)).toEqual([]);

  await server.register('ana', [{ ...TAMPA, id: 'gps', isCurrentGps: true }]);
  const [tornado, summary, ...others] = await server.delivered();

  expect([tornado.title, summary.title, others]).toEqual([
    'Tornado Warning: Tampa',
    'Hurricane Warning: Tampa, and 2 more',
    [],
  ]);
  expect(summary.body.split('\n').slice(1)).toEqual(['Tornado Watch: Tampa', 'Heat Advisory: Tampa']);
  await server.register('ana', [{ ...TAMPA, lat: 27.96, id: 'gps', isCurrentGps: true }]);
  expect(await server.issue([...list, server.alert('FA.Y', { number: 2 })], { afterMinutes: 1 })).toEqual([]);
});

test('Acceptance 6: quiet hours hold a moderate alert and let an extreme one through', async () => {
  const server = await pushServer();
  const quiet = [{ locationId: 'tampa', source: 'nws', quietStart: '16:00', quietEnd: '18:00' }];
  await server.register('ana', [TAMPA], { prefs: quiet });
  const heat = server.alert('HT.Y', { minutes: 300 });
  const ripCurrent = server.alert('RP.S', { minutes: 30 });

  expect(await server.issue([heat, ripCurrent])).toEqual([]);
  const tornado = server.alert('TO.W', { minutes: 200 });
  expect(titles(await server.issue([heat, ripCurrent, tornado]))).toEqual(['ana: Tornado Warning: Tampa']);

  server.clock.advance(HOUR + 9 * MINUTE);
  expect(await server.delivered()).toEqual([]);
  server.clock.advance(MINUTE);
  expect(titles(await server.delivered())).toEqual(['ana: Heat Advisory: Tampa']);
});

test('each phone that stays quiet has its reason counted, and switching a source on catches up', async () => {
  const server = await pushServer();
  const pref = (more) => ({ prefs: [{ locationId: 'tampa', source: 'nws', ...more }] });
  await server.register('off', [TAMPA], pref({ enabled: false }));
  await server.register('picky', [TAMPA], pref({ minSeverity: 'severe' }));
  await server.register('surfer', [TAMPA], { mutedHazards: ['rip-current'] });
  await server.register('asleep', [TAMPA], {
    ...pref({ quietStart: '13:00', quietEnd: '14:00' }),
    timeZone: 'America/Los_Angeles',
  });
  await server.register('ana', [TAMPA, { ...TAMPA, id: 'work' }]);

  expect(titles(await server.issue([server.alert('RP.S')]))).toEqual(['ana: Rip Current Statement: Tampa']);
  expect(await server.push.progress()).toMatchObject([
    {
      state: 'held',
      held: 1,
      matched: 1,
      sent: 1,
      passedOver: { 'source-off': 1, 'below-minimum': 1, muted: 1, 'quiet-hours': 1, 'already-sent': 1 },
    },
  ]);
  await server.register('off', [TAMPA]);
  expect(titles(await server.delivered())).toEqual(['off: Rip Current Statement: Tampa']);
});

test('a quiet notice replaces a cancelled warning, only for those who got it', async () => {
  const server = await pushServer();
  await server.register('ana');
  await server.register('off', [TAMPA], { prefs: [{ locationId: 'tampa', source: 'nws', enabled: false }] });
  const [tornado, watch] = [server.alert('TO.W'), server.alert('TO.A')];
  const [warning] = await server.issue([tornado, watch]);

  server.clock.advance(10 * MINUTE);
  const cancels = [
    server.alert('TO.W', { action: 'CAN', replaces: [tornado] }),
    server.alert('TO.A', { action: 'CAN', replaces: [watch] }),
  ];
  const ended = await server.issue(cancels);

  expect(ended).toMatchObject([
    { phone: 'ana', title: 'Ended: Tornado Warning, Tampa', channelId: 'quiet', tag: warning.tag },
  ]);
  expect(ended[0].body).toMatch(/^The weather service cancelled it at 5:00 PM EDT\./);
  expect(await server.issue(cancels, { afterMinutes: 1 })).toEqual([]);
});

test('a warning that goes missing or outlasts a failing source is not called ended', async () => {
  const server = await pushServer();
  await server.register('ana');
  await server.issue([server.alert('TO.W', { minutes: 20 })]);
  for (let poll = 0; poll < 6; poll++) expect(await server.issue([], { afterMinutes: 1 })).toEqual([]);

  server.mirror.fail('api.weather.gov/alerts/active');
  server.clock.advance(15 * MINUTE);
  await server.sources.poll('nws-alerts');
  expect(await server.delivered()).toEqual([]);
  expect(titles(await server.issue([]))).toEqual(['ana: Ended: Tornado Warning, Tampa']);
});

test('a list from before a warning ran out does not prove that it was not extended', async () => {
  const server = await pushServer();
  await server.register('ana');
  const flood = server.alert('FF.W', { minutes: 10 });
  await server.issue([flood]);
  async function listOf(minutesAgo) {
    const updated = new Date(server.clock.now() - minutesAgo * MINUTE).toISOString();
    server.mirror.serve('api.weather.gov/alerts/active', { features: [flood], updated });
    await server.sources.poll('nws-alerts');
    return titles(await server.delivered());
  }

  server.clock.advance(11 * MINUTE);
  expect(await listOf(3)).toEqual([]);
  expect(await listOf(0)).toEqual(['ana: Ended: Flash Flood Warning, Tampa']);
});

test('an event that cannot be stored holds back no other, and shows in /health', async () => {
  const server = await pushServer();
  await server.register('ana');
  await server.delivered();
  const { add } = Notices.prototype;
  const broken = vi.spyOn(Notices.prototype, 'add').mockImplementation(function (db, draft, matched) {
    return draft.label === 'Tornado Warning'
      ? Promise.reject(new Error('No'))
      : add.call(this, db, draft, matched);
  });
  onTestFinished(() => broken.mockRestore());
  server.serveList([server.alert('TO.W'), server.alert('HU.W')]);
  await server.sources.poll('nws-alerts');
  server.clock.advance(MINUTE);

  expect(await server.push.progress()).toEqual([]);
  await server.jobs.run('push-match');
  expect(await server.push.progress()).toMatchObject([{ label: 'Hurricane Warning', matched: 1 }]);
  expect((await server.json('/health')).problems).toEqual(['Some alerts are not being turned into pushes.']);
  broken.mockRestore();
  expect(await server.delivered()).toHaveLength(2);
  expect((await server.json('/health')).problems).toEqual([]);
});

test('a message that is replaced before its turn reaches each phone once, in its new form', async () => {
  const server = await pushServer();
  await server.register('ana');
  await server.delivered();
  const first = server.alert('TO.W');
  server.serveList([first]);
  await server.sources.poll('nws-alerts');
  const update = server.alert('TO.W', { action: 'CON', replaces: [first] });

  expect(await server.issue([update])).toMatchObject([
    { phone: 'ana', data: { alertId: update.properties.id } },
  ]);
  expect(await server.issue([update], { afterMinutes: 1 })).toEqual([]);
});

test('updates for the same places are matched once in three minutes, and a wider one at once', async () => {
  const server = await pushServer();
  await server.register('ana');
  await server.register('bo', [BRANDON]);
  const first = server.alert('SV.W');
  await server.issue([first]);
  const chunks = vi.spyOn(FanOut.prototype, 'queue');
  onTestFinished(() => vi.restoreAllMocks());
  const update = (more) => {
    server.clock.advance(MINUTE / 2);
    return server.issue([server.alert('SV.W', { action: 'CON', replaces: [first], ...more })]);
  };

  for (let round = 0; round < 3; round++) await update();
  expect(chunks).not.toHaveBeenCalled();
  server.clock.advance(REMATCH_AFTER_MS);
  expect(await server.delivered()).toEqual([]);
  expect(chunks).toHaveBeenCalled();
  expect(titles(await update({ geometry: BOTH }))).toEqual(['bo: Severe Thunderstorm Warning: Brandon']);
});

test('an update goes at once if it replaces a message just as that one is taken up', async () => {
  const server = await pushServer();
  await server.register('ana');
  await server.delivered();
  const first = server.alert('TO.W');
  server.serveList([first]);
  await server.sources.poll('nws-alerts');
  // The update is in before the matching begins, and is announced only after it has ended.
  const { announce } = Announcer.prototype;
  const announcing = vi.spyOn(Announcer.prototype, 'announce').mockResolvedValue();
  const { get } = Notices.prototype;
  vi.spyOn(Notices.prototype, 'get').mockImplementationOnce(async function (id) {
    server.serveList([server.alert('TO.W', { action: 'CON', replaces: [first] })]);
    await server.sources.poll('nws-alerts');
    return get.call(this, id);
  });
  onTestFinished(() => vi.restoreAllMocks());
  await server.jobs.run('push-match');
  announcing.mockImplementation(announce);

  expect(titles(await server.delivered())).toEqual(['ana: Tornado Warning: Tampa']);
});

test('an area that is dropped and restored within minutes reaches those who registered there meanwhile', async () => {
  const server = await pushServer();
  await server.register('ana');
  const first = server.alert('FA.A', { geometry: BOTH });
  await server.issue([first]);
  const update = (more) => {
    server.clock.advance(MINUTE / 2);
    return server.issue([server.alert('FA.A', { action: 'CON', replaces: [first], ...more })]);
  };
  await update();
  await server.register('bo', [BRANDON]);
  await server.delivered();
  server.clock.advance(MINUTE);
  expect(await server.delivered()).toEqual([]);

  expect(titles(await update({ geometry: BOTH }))).toEqual(['bo: Flood Watch: Brandon']);
});

test('an update that arrives while another process is matching repeats nothing for a second covered place', async () => {
  const store = await emptyStore();
  const first = await pushServer({ store });
  const second = await pushServer({ store, after: first });
  await first.register('ana', [TAMPA, { ...TAMPA, id: 'work', name: 'Work', lat: 27.96 }]);
  await first.delivered();
  const warning = first.alert('HU.W');
  first.serveList([warning]);
  await first.sources.poll('nws-alerts');

  // The first process pauses after the chunk with the place where Ana is.
  let resume;
  const paused = new Promise((pause) => {
    const { queue } = FanOut.prototype;
    vi.spyOn(FanOut.prototype, 'queue').mockImplementationOnce(async function (candidates) {
      await queue.call(this, candidates);
      return new Promise((goOn) => pause((resume = () => goOn(true))));
    });
  });
  onTestFinished(() => vi.restoreAllMocks());
  const matching = first.jobs.run('push-match');
  await paused;
  const early = await second.issue([second.alert('HU.W', { action: 'CON', replaces: [warning] })]);
  resume();
  await matching;

  expect(titles([...early, ...(await second.delivered())])).toEqual(['ana: Hurricane Warning: Tampa']);
});

test.each([
  ['was in the first message', ['FLZ151', 'GAZ033'], []],
  ['was added by an update', ['FLZ151'], ['ana: Flood Watch: Cabin']],
])('a late outline that %s is news only if the event has spread', async (_, firstZones, expected) => {
  const server = await pushServer({ after: await alertServer() });
  await server.sources.poll('nws-zones');
  await server.register('ana', [TAMPA, { id: 'cabin', name: 'Cabin', lat: 33.75, lon: -84.39 }]);
  await server.delivered();
  server.clock.advance(MINUTE);
  await server.delivered();
  const first = server.alert('FA.A', { geometry: null, zones: firstZones });
  expect(titles(await server.issue([first]))).toEqual(['ana: Flood Watch: Tampa']);
  if (expected.length) {
    const zones = ['FLZ151', 'GAZ033'];
    expect(
      await server.issue([server.alert('FA.A', { geometry: null, zones, action: 'EXA', replaces: [first] })]),
    ).toEqual([]);
  }

  await server.sources.poll('nws-zones');
  expect(server.alerts.at({ lat: 33.75, lon: -84.39 })).toHaveLength(1);
  expect(titles(await server.delivered())).toEqual(expected);
});

test('a warning that comes back after minutes off the list reaches only those who registered meanwhile', async () => {
  const server = await pushServer();
  await server.register('ana');
  const tornado = server.alert('TO.W');
  await server.issue([tornado]);
  for (let poll = 0; poll < 5; poll++) await server.issue([], { afterMinutes: 1 });
  await server.register('bo');
  expect(await server.issue([], { afterMinutes: 1 })).toEqual([]);

  expect(titles(await server.issue([tornado]))).toEqual(['bo: Tornado Warning: Tampa']);
});

test('a phone that registers while a restart matches the standing alerts hears of each once', async () => {
  const store = await emptyStore();
  const first = await pushServer({ store });
  // With nobody near they get no notices, so the next process to start stores and matches them.
  await first.issue(['HU.W', 'TO.A', 'FA.A'].map((code) => first.alert(code)));
  await first.register('ana');
  expect(titles(await first.delivered())).toEqual(['ana: Hurricane Warning: Tampa, and 2 more']);

  const restarted = await pushServer({ store, after: first });
  await restarted.register('bo');
  expect(titles(await restarted.delivered()).sort()).toEqual([
    'bo: Flood Watch: Tampa',
    'bo: Hurricane Warning: Tampa',
    'bo: Tornado Watch: Tampa',
  ]);
});
