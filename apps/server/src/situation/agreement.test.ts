import { StatusReply } from '@storm/core/situation/status';
import { DriveReport } from '@storm/core/situation/drive';
import { EvacReport } from '@storm/core/situation/report';
import { savedSituation } from '@storm/core/situation/saved';
import { DAY, MINUTE } from '@storm/core/time';
import { phraseSituation } from '@storm/strings/situation-wording';
import escapeHtml from 'escape-html';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countyServer, POINTS } from '../../test/county.ts';
import { boxAround } from '../../test/phones.ts';

const zones = fc.subarray(['A', 'B', 'C'], { minLength: 1 }).map((names) => `Zones ${names.join(' and ')}`);
const message = fc.oneof(
  zones.map((named) => [`A mandatory evacuation is ordered for ${named}.`]),
  zones.map((named) => [`${named} and all mobile homes must evacuate by 11 PM.`]),
  zones.map((named) => [`A voluntary evacuation is recommended for ${named}.`, { code: 'CEM' }]),
  zones.map((named) => [`The evacuation order is lifted for ${named}.`, { code: 'CEM' }]),
  fc.constantFrom(
    ['Everyone west of US 41 must evacuate.'],
    ['It is now too late to evacuate. Shelter in place.', { code: 'SPW' }],
    ['All evacuation orders are lifted.', { code: 'CEM' }],
  ),
);
const notice = fc
  .constantFrom(
    'A curfew is in effect from 8 PM to 6 AM.',
    'Boil your water before you drink it.',
    'Re-entry is not yet allowed.',
    'Residents with a pass can re-enter from 8 AM.',
  )
  .map((words) => [words, { code: 'CEM', severity: 'Severe' }]);
const scene = fc.record({
  messages: fc.array(message, { minLength: 1, maxLength: 3 }),
  // What the county says once a hurricane warning has come and gone, if one does.
  afterward: fc.option(fc.array(fc.oneof(message, notice), { maxLength: 2 }), { freq: 2 }),
  warning: fc.constantFrom(undefined, undefined, 'TO.W', 'SV.W'),
  point: fc.constantFrom(...Object.values(POINTS)),
  home: fc.constantFrom(undefined, 'house', 'mobile'),
});

function statusOf({
  alerts,
  locations: [own],
  orders,
  recovery,
  localAlerts,
  localMissingBefore,
  freshness,
}) {
  return {
    isCovered: own.isCovered,
    alerts: own.alerts.map((index) => alerts[index]),
    orders,
    recovery,
    ordersMissingBefore: localMissingBefore,
    sources: { alerts: freshness.state, orders: localAlerts },
  };
}

test('in any scene the app, its offline copy, the drive, the push and /text give one answer', async () => {
  const server = await countyServer();
  let [count, pushesSeen] = [0, 0];
  const answersSeen = new Set();
  async function check({ messages, afterward, warning, point, home }) {
    // Long enough for the last scene's orders to lapse.
    server.clock.advance(11 * DAY);
    await server.serve();
    const { lat, lon } = point;
    const earlier = EvacReport.parse(await server.ask(point));
    await server.live('phone', point, home);
    const area = { number: ++count, geometry: boxAround(point), zones: ['FLC115'] };
    const list = warning ? [server.alert(warning, area)] : [];
    let pushes = await server.issue(list);
    async function hear(all) {
      for (const words of all) pushes = await server.send(...words).then(() => server.issue(list));
    }
    await hear(messages);
    if (afterward) {
      await server.passHurricane(list);
      pushes = [];
      await hear(afterward);
    }

    const asker = { isGeneralArea: false, household: { home } };
    const words = (situation) => {
      const { headline, reasons, deadline, notices } = phraseSituation(situation, {
        language: 'en',
        timeZone: 'America/New_York',
        now: server.clock.now(),
      });
      return {
        headline,
        reasons,
        deadline,
        notices,
        goingBack: situation.goingBack?.answer,
        result: situation.order.result,
        mustShelter: situation.mustShelter,
      };
    };
    const onPhone = (saved) =>
      words(savedSituation({ ...point, county: 'Sarasota' }, saved, asker, server.clock.now()));
    const truth = words(server.situations.at(point, asker));

    const query = `lat=${lat}&lon=${lon}${home ? `&home=${home}` : ''}`;
    const report = EvacReport.parse(await server.json(`/evac?${query}`));
    const status = statusOf(StatusReply.parse((await server.post('/status', { locations: [point] })).json()));
    const drive = DriveReport.parse(
      await server.json(`/evac/drive?lat=28&lon=-82&toLat=${lat}&toLon=${lon}`),
    );
    expect([report.order.result, report.mustShelter]).toEqual([truth.result, truth.mustShelter]);
    expect(onPhone({ report: { facts: report, ageMs: 0 } })).toEqual(truth);
    expect(onPhone({ report: { facts: drive.destination, ageMs: 0 } })).toEqual(truth);
    const beforeTheOrders = { facts: earlier, ageMs: 10 * MINUTE };
    expect(onPhone({ report: beforeTheOrders, status: { ...status, ageMs: 0, isLive: true } })).toEqual(
      truth,
    );
    const offline = onPhone({
      report: beforeTheOrders,
      status: { ...status, ageMs: 5 * MINUTE, isLive: false },
    });
    expect(offline).toEqual({ ...truth, result: truth.result.replace('none_known', 'unknown') });
    const page = (await server.get(`/text?${query}&lang=en`)).body;
    for (const said of [truth.headline, ...truth.notices.map(({ text }) => text)])
      expect(page).toContain(escapeHtml(said));
    answersSeen.add(truth.goingBack);
    for (const { title } of pushes.filter(({ data }) => data.kind === 'order')) {
      expect(title).toBe(`${truth.headline}: Home`);
      pushesSeen++;
    }
  }
  await fc.assert(fc.asyncProperty(scene, check), { seed: 13, numRuns: 80 });
  expect(pushesSeen).toBeGreaterThan(20);
  expect(answersSeen).toEqual(new Set([undefined, 'yes', 'no', 'read', 'unknown']));
});
