import { StormsReply } from '@storm/core/storms/storm';
import { DAY, HOUR, MINUTE, toInstant } from '@storm/core/time';
import { expect, test } from 'vitest';
import { advisory, listed, NHC, serverWithCenter } from '../../test/hurricane-center.ts';
import { nwsAlert, boxAround } from '../../test/nws-alert.ts';
import { emptyStore, staffRecords, testServer } from '../../test/server.ts';
import { createScene } from '../drill/scene.ts';
import { advisoryOf } from './drill/advisories.ts';
import { feedOf } from './drill/texts.ts';

const AT_TAMPA = '/storms?lat=27.95&lon=-82.46';

test('with the center down from the start, nothing is called quiet', async () => {
  const { poll, json, storms, get } = await serverWithCenter();
  await poll();
  expect(await json('/storms')).toEqual({
    storms: [],
    outlook: null,
    freshness: { state: 'unavailable', checkedAt: null },
  });
  expect(storms.surge().freshness.state).toBe('unavailable');
  expect((await get('/storms?lat=27.95')).json().message).toBe('lon: give both lat and lon');
});

test('a quiet season has the outlook, and no surge forecast', async () => {
  const { issue, json, storms } = await serverWithCenter();
  await issue(advisory(1), { storms: [] });
  expect(await json('/storms')).toMatchObject({
    storms: [],
    outlook: {
      disturbances: [
        { name: 'Eastern Tropical Atlantic', chances: [{ percent: 10 }, { days: 7, percent: 40 }] },
      ],
    },
    freshness: { state: 'fresh' },
  });
  expect(storms.surge()).toMatchObject({ peaks: [], freshness: { state: 'fresh' } });
});

test('an impact follows the clock, and what changed outlives a restart', async () => {
  const store = await emptyStore();
  const first = await serverWithCenter({ store });
  await first.issue(advisory(1, { lat: 29 }));
  await first.issue(advisory(2, { windKt: 100 }));
  await first.close();

  const { json, clock } = await testServer({ store, clock: first.clock });
  const {
    storms: [storm],
  } = StormsReply.parse(await json(AT_TAMPA));
  expect(storm).toMatchObject({
    title: 'Hurricane Test',
    category: 3,
    advisory: '2',
    cone: { advisory: '2' },
  });
  expect(storm.impact).toMatchObject({
    phase: 'prepare',
    isInCone: true,
    chances: { name: 'Tampa', percent: { 34: 99, 50: 93, 64: 71 } },
    change: { sinceAdvisory: '1', strongerMph: 10, closerKm: 111 },
  });
  clock.advance(40 * HOUR);
  expect((await json(AT_TAMPA)).storms[0].impact).toMatchObject({ phase: 'winds', prepareBy: null });
  expect((await json('/storms')).storms[0]).not.toHaveProperty('impact');
});

test('a failed product keeps its last copy under its own number, and a failed list keeps everything', async () => {
  const { issue, poll, json, storms, mirror } = await serverWithCenter();
  await issue(advisory(1));
  await issue(advisory(2), { maps: false });
  expect(storms.all()).toMatchObject([{ advisory: '2', cone: { advisory: '1' } }]);
  expect(storms.surge().peaks[0].advisory).toBe('1');
  expect(storms.surge().freshness.state).toBe('stale');

  await issue(advisory(3), { feed: feedOf(advisory(3)).slice(0, -200) });
  expect(storms.all()).toMatchObject([
    { advisory: '2', forecast: { advisory: '2' }, cone: { advisory: '3' } },
  ]);
  expect(storms.surge().freshness.state).toBe('fresh');

  mirror.serve(`${NHC}/CurrentStorms.json`, '<html>Busy</html>');
  await poll();
  expect(await json('/storms')).toMatchObject({ storms: [{ name: 'Test' }], freshness: { state: 'stale' } });
});

test('a forecast that stays behind the listed advisory for half an hour makes the reply stale', async () => {
  const { issue, poll, json, clock } = await serverWithCenter();
  async function stateAfter(minutes) {
    clock.advance(minutes * MINUTE);
    await poll();
    return (await json('/storms')).freshness.state;
  }
  const first = advisory(1);
  await issue(first, { storms: [listed(first, { publicAdvisory: { advNum: '1A' } })], maps: false });
  expect(await stateAfter(180)).toBe('fresh');

  await issue(advisory(2), { feed: feedOf(first), maps: false });
  expect([await stateAfter(29), await stateAfter(2)]).toEqual(['fresh', 'stale']);
  await issue(advisory(3), { feed: feedOf(first), maps: false });
  expect(await stateAfter(0)).toBe('stale');
  await issue(advisory(3), { maps: false });
  expect(await stateAfter(0)).toBe('fresh');
});

test('a storm that is listed before its first forecast leaves every place unchecked at once', async () => {
  const { issue, json } = await serverWithCenter();
  const toOrlando = async () =>
    (await json('/evac/drive?lat=27.95&lon=-82.46&toLat=28.54&toLon=-81.38')).destination;
  await issue(advisory(1), { feed: feedOf(advisory(1, { stormId: 'AL042024' })), maps: false });
  expect(await toOrlando()).toMatchObject({ outlooks: [], sources: { storms: 'stale' } });
  await issue(advisory(1), { maps: false });
  expect(await toOrlando()).toMatchObject({
    outlooks: [{ stormName: 'Test' }],
    sources: { storms: 'fresh' },
  });
});

test("no place in another state is outside the surge area while its alerts' outlines are missing", async () => {
  const { issue, json, mirror, sources, clock } = await serverWithCenter();
  await issue(advisory(1));
  const watch = nwsAlert('HU.W', clock.now(), { number: 1014, geometry: null, zones: ['GAZ154'] });
  mirror.serve('api.weather.gov/alerts/active', { features: [watch] });
  await sources.poll('nws-alerts');
  expect((await json('/evac?lat=31.15&lon=-81.49')).surge.result).toBe('unknown');
});

test('a surge map that will not download leaves nobody outside the surge area', async () => {
  const { issue, json, mirror, sources } = await serverWithCenter();
  async function surgeInland() {
    mirror.serve('api.weather.gov/alerts/active', { features: [] });
    await sources.poll('nws-alerts');
    return (await json('/evac?lat=28.54&lon=-81.38')).surge.result;
  }
  await issue(advisory(1));
  expect(await surgeInland()).toBe('outside');
  await issue(advisory(2), { maps: false });
  expect(await surgeInland()).toBe('unknown');
});

test('a place under a warning for the storm is never told that it is distant, whatever the text', async () => {
  const { issue, json, mirror, sources, clock } = await serverWithCenter();
  const phaseInNorfolk = async () => (await json('/storms?lat=36.9&lon=-76.3')).storms[0].impact.phase;
  await issue(advisory(1));
  expect(await phaseInNorfolk()).toBe('distant');
  const geometry = boxAround({ lat: 36.9, lon: -76.3 });
  const warning = nwsAlert('TR.W', clock.now(), { number: 1014, geometry, zones: ['VAZ095'] });
  mirror.serve('api.weather.gov/alerts/active', { features: [warning] });
  await sources.poll('nws-alerts');
  expect(await phaseInNorfolk()).toBe('warned');
});

test('one odd storm never empties the list, and Atlantic storms come first', async () => {
  const { issue, json, storms } = await serverWithCenter();
  const near = advisory(1);
  const bare = { trackCone: null, peakSurgeKML: null };
  const others = [
    listed(near, { ...bare, id: 'ep092024' }),
    listed(near, { ...bare, id: 'al132024', longitudeNumeric: -40 }),
  ];
  await issue(near, { storms: [...others, listed(near)] });
  await issue(near, { storms: [null, ...others, listed(near, { intensity: '' })] });
  const reply = await json('/storms');
  expect(reply.storms.map(({ id, windKt }) => `${id} ${windKt}`)).toEqual([
    'al142024 90',
    'al132024 90',
    'ep092024 90',
  ]);
  expect([reply.freshness.state, storms.surge().freshness.state]).toEqual(['stale', 'stale']);
});

test("a page that still holds the slot's last storm is not taken for this one", async () => {
  const { issue, json, mirror } = await serverWithCenter();
  const otherFeed = feedOf(advisory(1, { stormId: 'AL042024' }));
  mirror.serve(`${NHC}/text/MIATCPAT5.shtml`, otherFeed.match(/<pre>\n000\nTCP.*?<\/pre>/s)[0]);
  await issue(advisory(1), { feed: otherFeed });
  expect((await json(AT_TAMPA)).storms).toMatchObject([{ advisoryText: '', trackPoints: [], impact: null }]);
});

test('unchanged maps are downloaded once, and an unchanged reply is a 304', async () => {
  const { issue, poll, get, mirror, clock } = await serverWithCenter();
  await issue(advisory(1));
  const { etag } = (await get('/storms')).headers;
  clock.advance(HOUR);
  await poll();
  expect((await get('/storms', { 'if-none-match': etag })).statusCode).toBe(304);
  expect(mirror.requests.filter(({ address }) => address.includes('/maps/'))).toHaveLength(3);
});

test('texts are kept for three days, and a correction replaces its text', async () => {
  const { issue, storms, clock } = await serverWithCenter();
  const titles = () =>
    storms
      .texts()
      .texts.filter(({ kind }) => kind === 'advisory')
      .map(({ title }) => title);
  await issue(advisory(1), { maps: false });
  await issue(advisory(2), { maps: false });
  await issue(advisory(2), {
    maps: false,
    feed: feedOf(advisory(2)).replace('Advisory Number  2', '$&...Corrected'),
  });
  expect(titles()).toEqual([
    'Hurricane Drill Advisory Number 2...Corrected',
    'Hurricane Drill Advisory Number 1',
  ]);
  expect(storms.all()[0].advisoryText).toMatch(/^Hurricane Drill Advisory Number +2\.\.\.Corrected/);
  clock.advance(3 * DAY);
  await issue(advisory(3), { maps: false });
  expect(titles()).toEqual(['Hurricane Drill Advisory Number 3']);
});

test("the storm center's note shows until it expires", async () => {
  const { issue, json, storms, clock } = await serverWithCenter();
  await issue(advisory(1), { maps: false });
  const times = { writtenAt: toInstant(clock.now()), expiresAt: toInstant(clock.now() + HOUR) };
  const note = { stormId: 'al142024', text: 'Wobbling south.', author: 'Night shift', ...times };
  const edit = { ...note, kind: 'storm', subjectId: note.stormId, note: note.text, editedAt: note.writtenAt };
  await storms.readStaffRecords(staffRecords({ edit: [edit, { ...edit, subjectId: 'al012024' }] }));
  expect((await json('/storms')).storms[0].notes).toEqual([note]);
  clock.advance(HOUR);
  expect((await json('/storms')).storms[0].notes).toEqual([]);
});

test("the drill's hurricane crosses the same adapters", async () => {
  const { sources, json, storms, logs } = await testServer({ drill: true, mirror: '' });
  await sources.poll('nhc-storms');
  const [storm] = StormsReply.parse(await json(AT_TAMPA)).storms;
  expect(storm).toMatchObject({
    title: 'Hurricane Drill',
    category: 3,
    impact: { isInCone: true, winds: { 64: { isForecast: true } } },
  });
  expect(storm.coastalAlerts).toHaveLength(3);
  expect(storm.discussion.keyMessages).toHaveLength(3);
  expect(storms.surge()).toMatchObject({
    peaks: { 0: { name: 'Tampa Bay', highFt: 12 } },
    freshness: { state: 'fresh' },
  });
  expect(logs.filter(({ msg }) => msg === 'Left out records')).toEqual([]);
});

test("the drill's second advisory brings the storm closer and sooner", async () => {
  const { issue, storms, clock } = await serverWithCenter();
  const scene = createScene(clock.now(), clock.now);
  await issue(advisoryOf(scene), { maps: false });
  clock.advance(3 * MINUTE);
  await issue(advisoryOf(scene), { maps: false });
  const { change } = storms.at({ lat: 27.95, lon: -82.46 })[0].impact;
  expect(change.closerKm).toBeGreaterThan(16);
  expect(change.soonerHours).toBeGreaterThan(1);
});

test('with the center down for days, an old forecast does not say that the winds have passed', async () => {
  const { issue, json, clock } = await serverWithCenter();
  await issue(advisory(1));
  clock.set(clock.now() + 3 * DAY);
  expect((await json(AT_TAMPA)).storms[0].impact.phase).toBe('outdated');
});

test.each([
  [{ movementDir: 90, movementSpeed: 0 }, 'Stationary'],
  [{ movementDir: 90, movementSpeed: 12 }, 'East at 12 mph'],
  [{ movementDir: null, movementSpeed: 12 }, 'Movement not known'],
  [{ movementDir: 'n/a', movementSpeed: -999 }, 'Movement not known'],
  [{}, 'Movement not known'],
  // Two nulls are the center's way to say stationary, but here its advisory has the storm moving.
  [{ movementDir: null, movementSpeed: null }, 'Movement not known'],
])('a storm listed with %j reads "%s"', async (changes, movement) => {
  const { issue, json } = await serverWithCenter();
  await issue(advisory(1), { storms: [listed(advisory(1), changes)] });
  expect((await json('/storms')).storms[0].movement).toBe(movement);
});
