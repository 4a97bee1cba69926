import { ModelsReply } from '@storm/core/storms/models';
import { StormsReply } from '@storm/core/storms/storm';
import { HOUR, toInstant } from '@storm/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { advisory, listed, NHC, serverWithCenter } from '../../../test/hurricane-center.ts';
import { testServer } from '../../../test/server.ts';
import { extendedData, kml, kmz, line } from '../drill/kml.ts';
import { readArrivalKmz, timeOfLabel } from './arrival-map.ts';
import { newestCycleOf, pastTrackOf, readDeck } from './deck.ts';

const AT_TAMPA = '/storms?lat=27.95&lon=-82.46';
const DECKS = 'ftp.nhc.noaa.gov/atcf';
const BEST_ROW = 'AL, 14, 2024100912,   , BEST,   0, 250N,  848W, 135,  920, HU,\n';

test('odd rows of a past track cost only themselves, and a wind of 0 is unknown', () => {
  const deck = `AL, 09, 2022092812,   , BEST,   0, 260N,  827W, 140,  937, HU,  34\r
AL, 09, 2022092819, 05, BEST,   0, 267N,  822W, 130,  941, HU
AL, 09, 2022092818,   , BEST,   0, 266N,  824W,   0
AL, 09, 2022092900,   , BEST,   0,   0N,    0W, 100
AL, 09, 2022092906,   , BEST,   0, 999N,  811W,  60
AL, 09, 2022139912,   , BEST,   0, 284N,  806W,  60
<html>
AL, 09, 2022100100,   , BEST,   0, 501N,   12E
AL, 09, 2022100106,   , BEST,   0, 353N,  7`;
  expect(pastTrackOf(readDeck(deck))).toEqual([
    { time: '2022-09-28T12:00:00.000Z', lat: 26, lon: -82.7, windMph: 160 },
    { time: '2022-09-28T18:00:00.000Z', lat: 26.6, lon: -82.4, windMph: null },
    { time: '2022-09-28T19:05:00.000Z', lat: 26.7, lon: -82.2, windMph: 150 },
    { time: '2022-10-01T00:00:00.000Z', lat: 50.1, lon: 1.2, windMph: null },
  ]);
});

test('a model is drawn once, from its newer run, and no farther than five days', () => {
  const rows = ['AVN2', 'AVNI', 'UKX2', 'XTRP'].flatMap((id) =>
    [0, 120, 132].map((hours) => `AL, 14, 2024100912, 03, ${id}, ${hours}, 250N, 848W, 0`),
  );
  expect(newestCycleOf(readDeck(rows.join('\n'))).tracks).toMatchObject([
    { id: 'AVNI', name: 'GFS', points: { length: 2 } },
    { id: 'UKX2' },
  ]);
});

test('a label without a date is found in any zone, across any month or year', () => {
  const ZONES = { 'Atlantic/Cape_Verde': 1, 'America/Puerto_Rico': 4, 'America/Jamaica': 5, UTC: 0 };
  const check = (issuedHour, hoursAhead, [timeZone, hoursBehind]) => {
    const time = (issuedHour + hoursAhead) * HOUR;
    const label = new Date(time).toLocaleString('en-US', { timeZone, weekday: 'short', hour: 'numeric' });
    expect(timeOfLabel(label.replace(/,?\s/g, ' '), issuedHour * HOUR, hoursBehind)).toBe(time);
  };
  const hours = [fc.integer({ min: 420_000, max: 520_000 }), fc.integer({ min: -5, max: 120 })];
  fc.assert(fc.property(...hours, fc.constantFrom(...Object.entries(ZONES)), check), { seed: 16 });
});

// prettier-ignore
const CONTOUR = [[-92, 24], [-76, 24], [-76, 32], [-92, 32], [-92, 24]];

/** Lines that run north and south, by their label and longitude. */
function arrivalFile(lines, about = {}) {
  const marks = [
    ...Object.entries(lines).map(([label, lon]) => [label, [24, 32].map((lat) => [lon, lat])]),
    ['Wind Speed Probability 5% contour', CONTOUR],
  ].map(([label, path]) => `<description><![CDATA[<td>${label}</td>]]></description>${line(path)}`);
  const pubAdvTime = '400 PM CDT Wed Oct 09 2024';
  const fields = { timezone: 'CDT', atcfid: 'AL142024', advisoryNum: 1, pubAdvTime, ...about };
  return kmz(kml('Time of Arrival', marks, extendedData(fields)));
}

test.each([
  ['another storm', { atcfid: 'AL132024' }, /not this storm/],
  ['an unknown zone', { timezone: 'XYZ' }, /zone/],
  ['no date', { pubAdvTime: '' }, /date line/],
])('arrival times for %s are refused', (_, about, reason) => {
  const bytes = arrivalFile({ 'Thu 7 am': -84 }, about);
  expect(() => readArrivalKmz({ bytes, stormId: 'al142024' })).toThrow(reason);
});

async function serverWithArrival() {
  const server = await serverWithCenter();
  async function impactAfter(number, file) {
    const issued = advisory(number);
    const product = { advNum: String(number), kmzFile: `https://${NHC}/toa/${number}.kmz` };
    server.mirror.serve(`${NHC}/toa/${number}`, file);
    await server.issue(issued, { storms: [listed(issued, { earliestArrivalTimeTSWindsGIS: product })] });
    await server.sources.poll('nhc-earliest-arrival');
    return StormsReply.parse(await server.json(AT_TAMPA)).storms[0].impact;
  }
  return { ...server, impactAfter };
}

test("the center's earliest time brings the deadline forward, until a new forecast supersedes it", async () => {
  const { impactAfter } = await serverWithArrival();
  const after = '2024-10-10T12:00:00.000Z';
  expect(await impactAfter(1, arrivalFile({ 'Thu 7 am': -84, 'Thu 7 pm': -81 }))).toMatchObject({
    arrival: { advisory: '1', earliest: { after, before: '2024-10-11T00:00:00.000Z' }, mostLikely: null },
    prepareBy: after,
  });
  const next = await impactAfter(2, 'not a map');
  expect(next.arrival).toBeNull();
  expect(next.prepareBy > after).toBe(true);
});

test('a late official time never puts the deadline off, and a file with only its contour gives no time', async () => {
  const ours = await (await serverWithArrival()).impactAfter(1, arrivalFile({}));
  expect(ours).toMatchObject({ arrival: null, phase: 'prepare' });
  const late = await (await serverWithArrival()).impactAfter(1, arrivalFile({ 'Sun 7 am': -84 }));
  expect(late).toMatchObject({
    arrival: { earliest: { after: '2024-10-13T12:00:00.000Z', before: null } },
    prepareBy: ours.prepareBy,
  });
});

test('decks that break keep their last tracks, and leave the storm fresh', async () => {
  const { issue, mirror, sources, json } = await serverWithCenter();
  await issue(advisory(1));
  const modelRows = [0, 12].map((hours) => `AL, 14, 2024100912, 03, HFAI, ${hours}, 250N, 848W, 90\n`);
  for (const [past, models] of [
    [BEST_ROW, modelRows.join('')],
    ['<html>Sorry</html>', Buffer.from([0x1f, 0x8b, 0])],
  ]) {
    mirror.serve(`${DECKS}/btk/bal142024.dat`, past);
    mirror.serve(`${DECKS}/aid_public/aal142024.dat.gz`, models);
    await sources.poll('nhc-past-tracks');
    await sources.poll('nhc-models');
  }
  expect(await json('/storms')).toMatchObject({
    storms: [{ pastTrack: [{ lat: 25, lon: -84.8, windMph: 155 }] }],
    freshness: { state: 'fresh' },
  });
  expect(await json('/storms/models')).toMatchObject({
    storms: [{ stormId: 'al142024', tracks: [{ name: 'HAFS-A' }] }],
    freshness: { state: 'stale' },
  });
});

test('five days out, the drill is a tropical storm that Tampa should expect as a major hurricane', async () => {
  const { sources, json, clock } = await testServer({
    drill: true,
    mirror: '',
    env: { DRILL_STAGE: 'five-days' },
  });
  for (const id of ['storms', 'past-tracks', 'earliest-arrival', 'likely-arrival', 'models', 'outlook'])
    await sources.poll(`nhc-${id}`);
  const [{ category, pastTrack, impact }] = StormsReply.parse(await json(AT_TAMPA)).storms;
  expect(category).toBeNull();
  expect(pastTrack.length).toBeGreaterThan(3);
  expect(impact.strength.toKt).toBe(110);
  const { earliest, mostLikely } = impact.arrival;
  expect(earliest.after > toInstant(clock.now() + 72 * HOUR)).toBe(true);
  expect(mostLikely.after >= earliest.after).toBe(true);
  expect(ModelsReply.parse(await json('/storms/models')).storms[0].tracks).toHaveLength(8);
  expect((await json('/tropics')).areas).toMatchObject([{ chance2Day: 10, chance7Day: 40 }]);
});
