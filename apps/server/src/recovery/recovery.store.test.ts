import { DAY, HOUR, MINUTE } from '@storm/core/time';
import { phraseSituation } from '@storm/strings/situation-wording';
import { expect, test } from 'vitest';
import { countyServer, POINTS } from '../../test/county.ts';
import { boxAround } from '../../test/phones.ts';
import { emptyStore, testServer } from '../../test/server.ts';

const NOTICE = { code: 'CEM', event: 'Civil Emergency Message', severity: 'Severe' };
const HOUSE = { isGeneralArea: false, household: { home: 'house' } };

function reading(server) {
  const at = (point) => server.situations.at(point, HOUSE);
  return {
    ...server,
    at,
    issue: (list) => server.issue(list),
    tell: (words, more) => server.send(words, { ...NOTICE, ...more }),
    topics: (point) => at(point).notices.flatMap(({ topics }) => topics),
    headline: (point) => phraseSituation(at(point), { language: 'en', now: server.clock.now() }).headline,
  };
}

/** Zones A and B were ordered out, and the hurricane has come and gone. */
async function afterTheStorm(given) {
  const server = reading(await countyServer(given));
  await server.send('A mandatory evacuation is ordered for Zones A and B.');
  expect(server.headline(POINTS.A)).toBe('Leave now');
  await server.passHurricane();
  return server;
}

test('after the storm an order says not to go back, until the county lifts it for that zone', async () => {
  const { at, headline, tell, clock } = await afterTheStorm();
  const answers = () => Object.values(POINTS).map((point) => at(point).goingBack?.answer);
  expect(headline(POINTS.A)).toBe('Do not go back yet');
  expect(answers()).toEqual(['no', 'no', 'unknown', 'unknown']);
  await tell('The evacuation order is lifted for Zone B. Zone A remains under the mandatory order.');
  expect(answers()).toEqual(['no', 'yes', 'unknown', 'unknown']);
  expect(headline(POINTS.B)).toBe('You may go back');
  await tell('Bring your re-entry pass to the checkpoint.');
  expect(answers()).toEqual(['read', 'read', 'read', 'read']);
  clock.advance(4 * DAY);
  expect(answers()).toEqual(['no', undefined, undefined, undefined]);
});

test('an order that comes after the storm, as for a river, says to leave', async () => {
  const { send, headline } = await afterTheStorm();
  await send('A mandatory evacuation is ordered for Zone C.');
  expect([headline(POINTS.A), headline(POINTS.C)]).toEqual(['Do not go back yet', 'Leave now']);
  const shape = '<polygon>27.19,-82.47 27.22,-82.47 27.22,-82.45 27.19,-82.45 27.19,-82.47</polygon>';
  await send('The river is rising. Everyone in this area must evacuate now.', { shape });
  expect([headline(POINTS.A), headline(POINTS.B)]).toEqual(['Leave now', 'Do not go back yet']);
});

test('notices lead after the storm, within their area and until their end', async () => {
  const { tell, topics, at, clock } = await afterTheStorm();
  const shape = '<polygon>27.19,-82.32 27.22,-82.32 27.22,-82.29 27.19,-82.29 27.19,-82.32</polygon>';
  await tell('Boil your water before you drink it.', { shape });
  clock.advance(HOUR);
  await tell('A curfew is in effect from 8 PM to 6 AM.');
  expect([topics(POINTS.inland), topics(POINTS.C)]).toEqual([['curfew', 'boil-water'], ['curfew']]);
  expect(at(POINTS.inland)).toMatchObject({ action: 'recover', reasons: ['going-back', 'notice'] });
  clock.advance(HOUR);
  expect(topics(POINTS.inland)).toEqual(['curfew']);
  await tell('The curfew has been lifted.');
  expect(topics(POINTS.inland)).toEqual([]);
});

test('a notice sent twice is one, and a cancel takes it away', async () => {
  const { tell, topics } = await afterTheStorm();
  await tell('The island bridges are closed.');
  await tell('The island bridges are closed.', { id: 'again' });
  expect(topics(POINTS.A)).toEqual(['bridge']);
  await tell('', { type: 'Cancel', replaces: 'again' });
  expect(topics(POINTS.A)).toEqual([]);
});

test('a danger to life is never filed as a notice, and a tornado outranks them all', async () => {
  const { tell, at, topics, issue, alert } = await afterTheStorm();
  await tell('A chemical tank has burst. The bridge is closed.');
  expect([at(POINTS.inland).action, topics(POINTS.inland)]).toEqual(['heed-alert', []]);
  await issue([alert('TO.W', { geometry: boxAround(POINTS.A), zones: ['FLC115'] })]);
  expect(at(POINTS.A).action).toBe('take-cover');
});

test('on a day with no storm, a notice to boil water is the answer and nothing is said of going back', async () => {
  const { tell, at, headline } = reading(await countyServer());
  await tell('Boil your water before you drink it.');
  expect([headline(POINTS.A), at(POINTS.A).goingBack]).toEqual(['Boil water', undefined]);
});

test('talk of re-entry before the storm does not soften an order to leave', async () => {
  const { send, tell, headline, issue } = reading(await countyServer());
  await issue([]);
  await send('A mandatory evacuation is ordered for Zone A.');
  await tell('Re-entry is not allowed.');
  expect(headline(POINTS.A)).toBe('Leave now');
});

test('that the storm has passed outlives a restart', async () => {
  const store = await emptyStore();
  const first = await afterTheStorm({ store });
  await first.jobs.run('storm-ends');
  await first.close();
  first.clock.advance(MINUTE);
  const second = reading(await testServer({ store, clock: first.clock }));
  expect(second.headline(POINTS.A)).toBe('Do not go back yet');
});
