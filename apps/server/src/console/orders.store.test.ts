import { HOUR } from '@storm/core/time';
import { expect, test } from 'vitest';
import { countyServer, POINTS } from '../../test/county.ts';
import { boxAround, titles } from '../../test/phones.ts';
import { emptyStore } from '../../test/server.ts';
import { signedIn } from '../../test/staff.ts';

const { A, B, C, inland } = POINTS;
const countyFips = '12115';
const OTHERS = 'Evacuation order for others nearby: Home';
const failure = (response) => [response.statusCode, response.json().code];

async function desk(given) {
  const server = await countyServer(given);
  const ana = await signedIn(server);
  const draft = (zones, level = 'mandatory', text = 'Leave by 8 PM.') => ({
    kind: 'order',
    countyFips,
    zones,
    level,
    text,
  });
  for (const [name, point] of Object.entries({ a: A, b: B, c: C })) await server.live(name, point, 'house');
  return {
    server,
    ana,
    draft,
    order: (...parts) => ana.submit(draft(...parts), { confirmation: 'REPLAY EVACUATE' }),
    lift: (zones, more) =>
      ana.submit({ kind: 'lifting', countyFips, zones, ...more }, { confirmation: 'REPLAY LIFT ORDER' }),
    pushed: async () => titles(await server.delivered()).sort(),
    results: () => Promise.all([A, B, C].map(async (point) => (await server.ask(point)).order.result)),
  };
}

test('entering, widening and lifting an order tells each phone what is news to it, and outlives a restart', async () => {
  const store = await emptyStore();
  const { server, ana, draft, order, lift, pushed } = await desk({ store });
  expect(failure(await ana.submit(draft(['A'])))).toEqual([400, 'not_confirmed']);
  expect((await order(['Q'])).json().message).toBe('zones: Sarasota County has no zone Q.');
  expect((await ana.review(draft(['A']))).push).toMatchObject({
    phones: 3,
    notifications: { en: { title: 'Leave by 8 PM EDT: Home' } },
  });

  await order(['A']);
  expect(await pushed()).toEqual(['a: Leave by 8 PM EDT: Home', `b: ${OTHERS}`, `c: ${OTHERS}`]);
  expect((await server.ask(A)).orders).toMatchObject([
    { zones: ['A'], kind: 'mandatory', text: 'Leave by 8 PM.', lifts: false },
  ]);
  await order(['A', 'B']);
  expect(await pushed()).toEqual(['b: Leave by 8 PM EDT: Home', `c: ${OTHERS}`]);
  expect(failure(await order(['A', 'B']))).toEqual([409, 'no_change']);
  expect(failure(await lift(['C']))).toEqual([409, 'no_order']);
  await lift(['A']);
  expect(await pushed()).toEqual(['a: Evacuation order lifted: Home']);

  const restarted = await countyServer({ store, after: server });
  const headlinesAt = (point) => restarted.alerts.at(point).map(({ headline }) => headline);
  expect([A, B].map(headlinesAt)).toEqual([[], ['Mandatory evacuation: Sarasota County, Zone B']]);
});

test('mobile homes in the instructions are part of the order', async () => {
  const { server, order } = await desk();
  const reply = await order(['A'], 'mandatory', 'Everyone in a mobile home must also leave.');
  expect(reply.json().summary).toBe('Mandatory evacuation: Sarasota County, Zone A; mobile homes and RVs');
  expect((await server.ask(inland, '&home=mobile')).order.result).toBe('mandatory');
});

test("the form's deadline, mobile homes and translations reach each reader, and homes are lifted alone", async () => {
  const { server, ana, draft, lift } = await desk();
  for (const language of ['en', 'es', 'ht']) await server.live(language, inland, 'mobile', { language });
  const send = (more) =>
    ana.submit({ ...draft([]), homes: ['mobile'], ...more }, { confirmation: 'REPLAY EVACUATE' });
  for (const deadline of ['2024-10-09T12:00:00.000Z', '2025-10-09T12:00:00.000Z'])
    expect((await send({ deadline })).json().message).toMatch(/^deadline/);

  await send({ deadline: '2024-10-09T23:00:00.000Z', spanish: 'Vaya al este.', creole: 'Ale nan lès.' });
  const pushes = Object.fromEntries((await server.delivered()).map((push) => [push.phone, push]));
  expect(pushes).toMatchObject({
    en: { title: 'Leave by 7 PM EDT: Home', body: expect.stringContaining('“Leave by 8 PM.”') },
    es: { body: expect.stringMatching(/casas móviles.*“Vaya al este.”/) },
    ht: { body: expect.stringMatching(/kay mobil.*“Ale nan lès.”/) },
  });

  await send({ zones: ['A'], spanish: 'Vaya al este.' });
  expect(server.alerts.at(A)).toMatchObject([{ spanish: { description: 'Vaya al este.' } }]);
  await lift([], { homes: ['mobile'] });
  const results = [await server.ask(inland, '&home=mobile'), await server.ask(A)];
  expect(results.map(({ order }) => order.result)).toEqual(['elsewhere', 'mandatory']);
});

test("staff's copy of a county's order sounds on no phone again", async () => {
  const { server, order, pushed } = await desk();
  await server.send('A mandatory evacuation is ordered for Zone A.');
  await pushed();
  await order(['A'], 'mandatory', 'Leave.');
  expect(await pushed()).toEqual([]);
});

test("staff can lower their own order, but a voluntary one leaves the county's mandatory", async () => {
  const { server, order, results } = await desk();
  await server.send('A mandatory evacuation is ordered for Zone A.');
  await order(['B']);
  expect(failure(await order(['A'], 'voluntary'))).toEqual([409, 'no_change']);
  await order(['A', 'B', 'C'], 'voluntary');
  expect(await results()).toEqual(['mandatory', 'voluntary', 'voluntary']);
});

test("after staff lift a county's order it is not listed, pushed to a new phone, or back days later", async () => {
  const { server, lift, pushed, results } = await desk();
  await server.send('A mandatory evacuation is ordered for Zones A and B and all mobile homes.');
  await pushed();
  await lift([], { everything: true });
  await server.live('new', A, 'mobile');
  expect(await pushed()).toEqual(['a: Evacuation order lifted: Home', 'b: Evacuation order lifted: Home']);
  expect(server.alerts.at(A)).toEqual([]);
  server.clock.advance(9 * 24 * HOUR);
  await server.serve();
  await server.jobs.run('console-retention');
  expect(await results()).toEqual(Array(3).fill('none_known'));
});

test('the inbox has doubtful messages first, and a correction wins, is pushed and is logged', async () => {
  const { server, ana, pushed, results } = await desk();
  await server.send('Everyone west of US 41 must evacuate.');
  await server.send('A voluntary evacuation is recommended for Zone C.');
  await server.send('Sandbags are available at the fairground.', {
    code: 'LAE',
    event: 'Local Area Emergency',
  });
  await pushed();
  const inbox = async () =>
    (await ana.json('/inbox')).map(({ order, checked }) => `${order.id} ${checked?.author}`);
  expect(await inbox()).toEqual(['m1 undefined', 'm2 undefined', 'm3 undefined']);
  expect(await results()).toEqual(Array(3).fill('unclear'));

  const [{ version: basis }] = await ana.json('/inbox');
  const read = (messageId, ...directives) =>
    ana.put('/readings', { messageId, basis, directives, isIncident: false });
  expect(failure(await read('gone'))).toEqual([404, 'not_found']);
  expect(failure(await read('m1', { action: 'mandatory', zone: 'Q' }))).toEqual([400, 'invalid_request']);
  await read('m1', { action: 'mandatory', zone: 'A' });
  expect(await results()).toEqual(['mandatory', 'elsewhere', 'voluntary']);
  expect(await pushed()).toEqual(['a: Leave now: Home', 'c: Consider leaving: Home']);
  expect(await inbox()).toEqual(['m2 undefined', 'm3 undefined', 'm1 Ana Ruiz']);
  expect((await ana.json('/desk')).messagesToCheck).toBe(1);
  expect((await ana.json('/audit')).entries[0]).toMatchObject({
    actor: 'ana',
    action: 'Corrected a reading',
  });
});

test('a declined order or lifting is reworked once, and its rework takes its place', async () => {
  const { server, ana, draft, results } = await desk({ env: { CONSOLE_SECOND_APPROVER: 'critical' } });
  const bo = await signedIn(server, 'bo', 'Bo Pierre');
  async function rework(first, second, confirmation) {
    const { id: reworks } = (await ana.submit(first, { confirmation })).json();
    await bo.post(`/bulletins/${reworks}/decline`);
    const { id } = (await ana.submit({ ...second, reworks }, { confirmation })).json();
    expect((await ana.json('/desk')).unsent).toEqual([]);
    expect(failure(await bo.submit({ ...first, reworks }, { confirmation }))).toEqual([
      409,
      'already_reworked',
    ]);
    await bo.post(`/bulletins/${id}/approve`, { confirmation });
    return results();
  }
  const lifting = (zones) => ({ kind: 'lifting', countyFips, zones });
  expect(await rework(draft(['C']), draft(['A', 'B']), 'REPLAY EVACUATE')).toEqual([
    'mandatory',
    'mandatory',
    'elsewhere',
  ]);
  expect(await rework(lifting(['A']), lifting(['B']), 'REPLAY LIFT ORDER')).toEqual([
    'mandatory',
    'elsewhere',
    'elsewhere',
  ]);
});

test("an order's review has the words that its phones get in the weather of the hour", async () => {
  const { server, ana, draft, order } = await desk();
  await server.issue([server.alert('TO.W', { zones: ['FLC115'], geometry: boxAround(A) })]);
  const { en } = (await ana.review(draft(['A']))).push.notifications;
  await order(['A']);
  const { title, body } = (await server.delivered()).find(({ phone }) => phone === 'a');
  expect(title).toMatch(/take cover/i);
  expect(en).toEqual({ title, body });
});

test('a lifting does not speak of going out to a home that must take cover', async () => {
  const { server, ana, order, lift } = await desk();
  await order(['A']);
  await server.issue([server.alert('TO.W', { zones: ['FLC115'], geometry: boxAround(A) })]);
  await server.delivered();
  const { en } = (await ana.review({ kind: 'lifting', countyFips, zones: ['A'] })).push.notifications;
  await lift(['A']);
  const { title, body } = (await server.delivered()).find(({ phone }) => phone === 'a');
  expect(title).toMatch(/take cover/i);
  expect(body).toMatch(/^Evacuation order lifted\. /);
  expect(body).not.toMatch(/before you return/);
  expect(en).toEqual({ title, body });
});
