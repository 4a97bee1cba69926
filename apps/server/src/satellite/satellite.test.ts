import { channelsOf, colorAt, NO_COVERAGE_COLOR } from '@storm/core/radar/palette';
import { INFRARED_COLORS } from '@storm/core/satellite/infrared';
import { DAY, MINUTE, toInstant } from '@storm/core/time';
import { expect, test } from 'vitest';
import { testMirror } from '../../test/mirror.ts';
import { testServer } from '../../test/server.ts';
import { pixelsOf, tileAt, tilePath } from '../../test/tiles.ts';
import { countOfKelvin, pictureKey, writePicture } from './drill/write-picture.ts';

const BUCKET = 'noaa-goes19.s3.amazonaws.com/';
const FILL = 0xffff;
const TAMPA = { lat: 27.95, lon: -82.46 };
/** 40 cells of about 40 km each way, around Tampa. */
const GRID = {
  width: 40,
  height: 40,
  projection: {
    kind: 'geostationary',
    lon: -75,
    heightM: 35_786_023,
    x: { first: -0.04, step: 0.001 },
    y: { first: 0.101, step: -0.001 },
  },
};

const picture = (validAt, count = countOfKelvin(203.15)) =>
  writePicture({ ...GRID, validAt, counts: new Uint16Array(1600).fill(count) });

async function scene() {
  const mirror = await testMirror();
  const server = await testServer({ mirror: mirror.url });
  const keys = [];
  mirror.serve(BUCKET, ({ query }) => {
    const listed = keys.filter((key) => key.startsWith(query.get('prefix')));
    const contents = listed.map((key) => `<Contents><Key>${key}</Key></Contents>`).join('');
    return `<ListBucketResult><IsTruncated>false</IsTruncated>${contents}</ListBucketResult>`;
  });
  return {
    server,
    mirror,
    ago: (minutes) => server.clock.now() - minutes * MINUTE,
    post(key, file) {
      keys.push(key);
      mirror.serve(BUCKET + key, file);
    },
    async loop() {
      await server.sources.poll('satellite');
      return server.json('/satellite');
    },
    async colorAtTampa(frame, zoom = 6) {
      const tile = tileAt(TAMPA, zoom);
      return (await pixelsOf((await server.get(tilePath(frame, tile))).rawPayload))[tile.pixel];
    },
  };
}

test('the loop is band 13 in any scan mode, and no other band is fetched', async () => {
  const { post, ago, loop, mirror } = await scene();
  post(pictureKey(ago(10)), picture(ago(10)));
  post(pictureKey(ago(5)).replace('M6', 'M3'), picture(ago(5)));
  post(pictureKey(ago(0), 14), picture(ago(0)));
  const { frames, freshness } = await loop();
  expect(frames.map(({ validTime }) => validTime)).toEqual([toInstant(ago(10)), toInstant(ago(5))]);
  expect(freshness.state).toBe('fresh');
  expect(mirror.requests.filter(({ address }) => address.includes('C14'))).toEqual([]);
});

test('cloud is in its place at every zoom, even where the tile reaches behind the earth', async () => {
  const { post, ago, loop, colorAtTampa } = await scene();
  post(pictureKey(ago(5)), picture(ago(5)));
  const [frame] = (await loop()).frames;
  for (const zoom of [0, 1, 2, 3, 7])
    expect(await colorAtTampa(frame, zoom)).toEqual(colorAt(INFRARED_COLORS, -70));
});

test('warm sea is clear, and what the satellite did not see is hatched', async () => {
  const { post, ago, loop, server } = await scene();
  post(pictureKey(ago(10)), picture(ago(10), countOfKelvin(300)));
  post(pictureKey(ago(5)), picture(ago(5), FILL));
  const [sea, unseen] = await Promise.all(
    (await loop()).frames.map(async (frame) => {
      const pixels = await pixelsOf((await server.get(tilePath(frame, tileAt(TAMPA, 8)))).rawPayload);
      return pixels.filter(([, , , opacity]) => opacity);
    }),
  );
  expect(sea).toEqual([]);
  expect(unseen).toEqual(Array(256 * 32).fill(channelsOf(NO_COVERAGE_COLOR)));
});

test.each([
  ['is cut off', (time) => picture(time).subarray(0, 3000)],
  ['is a web page', () => '<html>Slow down</html>'],
  ["holds yesterday's picture", (time) => picture(time - DAY)],
])('a newest file that %s leaves the loop as it was, marked stale', async (_, fileAt) => {
  const { post, ago, loop } = await scene();
  post(pictureKey(ago(10)), picture(ago(10)));
  const before = await loop();
  post(pictureKey(ago(5)), fileAt(ago(5)));
  expect(await loop()).toMatchObject({ frames: before.frames, freshness: { state: 'stale' } });
  expect(before.frames).toHaveLength(1);
});

test('an empty bucket is unavailable, not a clear sky', async () => {
  expect(await (await scene()).loop()).toEqual({
    frames: [],
    freshness: { state: 'unavailable', checkedAt: null },
  });
});
