import { HOUR } from '@storm/core/time';
import { expect, test } from 'vitest';
import { bandZip } from '../../../test/band-zip.ts';
import { advisory, listed, NHC, serverWithCenter } from '../../../test/hurricane-center.ts';
import { feedOf } from '../drill/texts.ts';
import { readBandZip } from './band-map.ts';

// prettier-ignore
const box = (south, north) => [[-91, south], [-77, south], [-77, north], [-91, north], [-91, south]];
const band = (PERCENTAGE, ...rings) => ({
  properties: { PERCENTAGE },
  geometry: { type: 'Polygon', coordinates: rings },
});
const ALONG_28N = { 34: [band('60-70%', box(26, 29))], 50: [band('5-10%', box(27, 29))], 64: [] };
const CYCLE = '2024100918';
const SEBRING = 'lat=27.5&lon=-81.44';

/** Two storms' feeds as one. */
const withItemsOf = (feed, other) =>
  feed.replace('</channel>', () => `${other.match(/<item>.*<\/item>/s)[0]}</channel>`);

async function center(file, { other } = {}) {
  const server = await serverWithCenter();
  async function issue(number, zip) {
    const path = `${NHC}/bands/${number}.zip`;
    if (zip) server.mirror.serve(path, zip);
    const link = { windSpeedProbabilitiesGIS: { zipFile5km: `https://${path}` } };
    const own = advisory(number);
    const storms = [own, other].filter(Boolean).map((storm) => listed(storm, link));
    await server.issue(own, { storms, feed: other ? withItemsOf(feedOf(own), feedOf(other)) : feedOf(own) });
    await server.sources.poll('nhc-wind-bands');
  }
  await issue(1, file);
  const at = async (point) => (await server.json(`/storms/chances?${point}`)).storms;
  return { ...server, issue, at };
}

test("a storm is not credited with another's swath, and outside all swaths each is under 5 percent", async () => {
  const other = advisory(1, { stormId: 'AL152024', lat: 21 });
  const { at } = await center(bandZip(CYCLE, ALONG_28N), { other });
  const percent = { 34: { from: 60, to: 70 }, 50: { from: 5, to: 10 }, 64: { from: 0, to: 5 } };
  expect(await at(SEBRING)).toMatchObject([{ stormId: 'al142024', bands: { percent, isShared: false } }]);
  const low = { bands: { percent: { 34: { from: 0, to: 5 } } } };
  expect(await at('lat=31&lon=-85')).toMatchObject([low, low]);
  expect(await at('lat=18.4&lon=-66.1')).toEqual([]);
});

test('where two storms share a swath, the chances are said to be of both', async () => {
  const other = advisory(1, { stormId: 'AL152024', lat: 26.5 });
  const { at, get } = await center(bandZip(CYCLE, ALONG_28N), { other });
  expect(await at(SEBRING)).toMatchObject([{ bands: { isShared: true } }, { bands: { isShared: true } }]);
  expect((await get(`/text?${SEBRING}&lang=en`)).body).toContain(
    'Official wind chances (all storms together): 39 mph 60–70%, 58 mph 5–10%, 74 mph under 5%',
  );
});

test('a hole in a band that no other band fills is unknown', async () => {
  const layers = {
    ...ALONG_28N,
    64: [
      band(
        '30-40%',
        box(26, 29),
        box(27, 28).map(([x, y]) => [x / 2 - 42, y]),
      ),
    ],
  };
  const { at } = await center(bandZip(CYCLE, layers));
  expect(await at(SEBRING)).toEqual([]);
  expect(await at('lat=28.5&lon=-81.44')).toHaveLength(1);
});

test('a storm that formed after the map was drawn has no bands', async () => {
  const { at } = await center(bandZip('2024100912', ALONG_28N));
  expect(await at('lat=31&lon=-85')).toEqual([]);
});

test.each([
  ['missing', undefined],
  ['broken', Buffer.from('<html>')],
])('a %s file leaves the chances unknown and the storms fresh', async (_, file) => {
  const { at, json } = await center(file);
  expect(await at('lat=31&lon=-85')).toEqual([]);
  expect(await json(`/storms?${SEBRING}`)).toMatchObject({
    storms: [{ impact: { phase: 'prepare', bands: null } }],
    freshness: { state: 'fresh' },
  });
});

test('when the next file fails, the last one serves under its own advisory for 12 hours', async () => {
  const { at, issue, clock } = await center(bandZip(CYCLE, ALONG_28N));
  await issue(2, Buffer.from('<html>'));
  expect(await at(SEBRING)).toMatchObject([{ bands: { advisory: '1' } }]);
  clock.set(advisory(1).issuedAt + 13 * HOUR);
  expect(await at(SEBRING)).toEqual([]);
});

test.each([
  ['a speed is missing', { 34: ALONG_28N[34], 50: [] }, /no 64 kt/],
  ['nothing is drawn', { 34: [], 50: [], 64: [] }, /no 34 kt/],
  ['a band has no percentage', { ...ALONG_28N, 64: [band('high', box(27, 28))] }, /no percentage/],
])('a file is refused if %s', async (_, layers, reason) => {
  await expect(readBandZip(bandZip(CYCLE, layers))).rejects.toThrow(reason);
});
