import { levelOfVelocity } from '@storm/core/radar/levels';
import { shapesOf } from '@storm/core/radar/sketch';
import { contains } from '@storm/core/geo/geometry';
import { HOUR, MINUTE, toInstant } from '@storm/core/time';
import { describe, expect, test } from 'vitest';
import { testMirror } from '../../test/mirror.ts';
import { failingStore } from '../../test/outage.ts';
import {
  DRY,
  forecastFile,
  mosaicFile,
  mosaicKey,
  RAINY,
  scanFile,
  scanKey,
  serveBucket,
  UNSEEN,
} from '../../test/radar/files.ts';
import { emptyStore, fakeClock, testServer } from '../../test/server.ts';
import { tileAt, tilePath } from '../../test/tiles.ts';
import { MODELS } from './models/catalogue.ts';

// Just after midnight UTC, so that the hour's files are under two days' keys.
const NOW = Date.parse('2024-10-10T00:21:00Z');
const minutesAgo = (minutes) => NOW - minutes * MINUTE;
const at = ({ lat, lon }) => `lat=${lat}&lon=${lon}`;

async function start(given = {}) {
  const mirror = await testMirror();
  const server = await testServer({ mirror: mirror.url, clock: fakeClock(toInstant(NOW)), ...given });
  const framesOf = async (layer, query = '') =>
    (await server.json(`/radar?${query}`)).frames.filter((frame) => frame.layer === layer);
  return { ...server, mirror, framesOf };
}

const agesOf = (frames) => frames.map(({ validTime }) => (NOW - Date.parse(validTime)) / MINUTE);

describe('national radar', () => {
  async function withAnHour(given) {
    const server = await start(given);
    const files = serveBucket(server.mirror, 'noaa-mrms-pds');
    const post = (time, file = mosaicFile(time)) => files.set(mosaicKey(time), file);
    for (let minutes = 3; minutes < 80; minutes += 2) post(minutesAgo(minutes));
    const downloads = () => server.mirror.requests.filter(({ address }) => address.endsWith('.gz')).length;
    return { ...server, post, downloads };
  }

  test('13 frames cover the hour, and a new file is the only new download', async () => {
    const server = await withAnHour();
    expect(await server.json('/radar')).toMatchObject({ frames: [], freshness: { state: 'unavailable' } });
    await server.sources.poll('mrms');
    const before = await server.framesOf('national');
    expect(agesOf(before)).toEqual([63, 57, 51, 47, 41, 37, 31, 27, 21, 17, 11, 7, 3]);
    expect(server.downloads()).toBe(13);

    server.post(minutesAgo(1));
    await server.sources.poll('mrms');
    const after = await server.framesOf('national');
    expect(after.slice(1, -1)).toEqual(before.slice(1, -1));
    // In the first hour the loop's new start is fetched too. Later it is a frame that was once the newest.
    expect([agesOf(after)[0], agesOf(after)[12], server.downloads()]).toEqual([61, 1, 15]);
  });

  test('new frames come while the database is away, and every process has them afterwards', async () => {
    const { store, fail, mend } = await failingStore();
    fail();
    const server = await withAnHour({ store });
    await server.sources.poll('mrms');
    const rainAt = async (process) => (await process.json(`/radar/point?${at(RAINY)}`)).national?.dbz;
    expect([server.sources.health().mrms.state, await rainAt(server)]).toEqual(['fresh', 40]);

    mend();
    await server.store.check();
    server.mirror.fail('noaa-mrms-pds');
    await server.jobs.run('poll-sources');
    expect(await rainAt(await start({ store }))).toBe(40);
  });

  test('a point reads as rain, no echo or no coverage, and so does the offline sketch', async () => {
    const server = await withAnHour();
    await server.sources.poll('mrms');
    const read = async (point) => (await server.json(`/radar/point?${at(point)}`)).national;
    const validTime = toInstant(minutesAgo(3));
    expect([await read(RAINY), await read(DRY), await read(UNSEEN)]).toEqual([
      { dbz: 40, validTime },
      { dbz: null, validTime },
      null,
    ]);

    const shapes = shapesOf((await server.json('/radar/sketch')).sketch);
    const under = (point) => shapes.filter(({ area }) => contains(area, point)).map(({ dbz }) => dbz);
    expect([RAINY, DRY, { ...UNSEEN, lat: 27.55 }, { lat: 40, lon: -100 }].map(under)).toEqual([
      [40],
      [],
      [null],
      [null],
    ]);
  });

  test('a bad file costs only its frame, and a bad newest file makes the radar stale until it is whole', async () => {
    const server = await withAnHour();
    server.post(minutesAgo(3), mosaicFile(minutesAgo(3)).subarray(0, 100));
    server.post(minutesAgo(31), '<html>Busy</html>');
    server.post(minutesAgo(41), mosaicFile(minutesAgo(600)));
    await server.sources.poll('mrms');
    expect(agesOf(await server.framesOf('national'))).toEqual([
      65, 61, 57, 51, 47, 43, 37, 33, 27, 21, 17, 11, 5,
    ]);
    expect((await server.json('/radar')).freshness.state).toBe('stale');

    server.post(minutesAgo(3));
    await server.sources.poll('mrms');
    expect((await server.json('/radar')).freshness.state).toBe('fresh');
  });

  test.each([
    ['fails', (server) => server.mirror.fail('noaa-mrms-pds.s3.amazonaws.com/', 503)],
    [
      'sends a web page',
      (server) => server.mirror.serve('noaa-mrms-pds.s3.amazonaws.com/', '<html><p>Hello</p></html>'),
    ],
    ['stops posting', (server) => server.clock.advance(18 * MINUTE)],
  ])('when the bucket %s, the loop stays and is stale', async (_, spoil) => {
    const server = await withAnHour();
    await server.sources.poll('mrms');
    const { frames } = await server.json('/radar');
    spoil(server);
    await server.sources.poll('mrms');
    expect(await server.json('/radar')).toMatchObject({ frames, freshness: { state: 'stale' } });
  });

  test('another process serves the same immutable tile, and refuses wrong ones', async () => {
    const store = await emptyStore();
    const poller = await withAnHour({ store });
    await poller.sources.poll('mrms');
    const other = await start({ store });
    const [frame] = await other.framesOf('national');
    const path = tilePath(frame, tileAt(RAINY, 7));
    const tile = await other.get(path);
    expect(tile.headers).toMatchObject({
      'content-type': 'image/png',
      'cache-control': 'public, max-age=86400, immutable',
    });
    expect(tile.rawPayload).toEqual((await poller.get(path)).rawPayload);
    expect(tile.rawPayload).not.toEqual((await other.get(`${path}?palette=colorblind`)).rawPayload);

    for (const [wrong, field] of [
      ['7/128/0', 'x'],
      ['7/0/128', 'y'],
      ['17/0/0', 'z'],
      ['7/-1/0', 'x'],
      ['7/1.5/0', 'x'],
      ['1e1/0/0', 'z'],
    ]) {
      const reply = await other.get(frame.tileUrlTemplate.replace('{z}/{x}/{y}', wrong));
      expect([reply.statusCode, reply.json().message.split(':')[0]]).toEqual([400, field]);
    }
    expect((await other.get('/radar/tiles/national-0/0/0/0.png')).statusCode).toBe(404);
    expect((await other.get('/radar/point?lat=&lon=-82')).json().message).toMatch(/^lat:/);
  });

  test('a frame that left the loop is kept a while for open apps, then deleted', async () => {
    const store = await emptyStore();
    const server = await withAnHour({ store });
    await server.sources.poll('mrms');
    const path = tilePath((await server.framesOf('national'))[0], tileAt(RAINY, 5));
    for (const status of [200, 404]) {
      server.clock.advance(16 * MINUTE);
      server.post(server.clock.now());
      await server.sources.poll('mrms');
      expect((await (await start({ store })).get(path)).statusCode).toBe(status);
    }
  });
});

test('local radar is the nearest site, a chosen one, or the next when that is down', async () => {
  const server = await start();
  const files = serveBucket(server.mirror, 'unidata-nexrad-level3');
  for (const [site, minutes] of [
    ['TBW', 2],
    ['TBW', 7],
    ['MLB', 2],
    ['AMX', 35],
  ]) {
    files.set(scanKey(site, minutesAgo(minutes)), scanFile(site, minutesAgo(minutes)));
  }
  files.set(scanKey('MLB', minutesAgo(4), 'N0G'), scanFile('MLB', minutesAgo(4), 'N0G', levelOfVelocity(20)));
  await server.sources.poll('nexrad');

  const local = async (query) =>
    (await server.framesOf('local', query)).map(
      (frame) => `${frame.site} ${frame.product} ${agesOf([frame])}`,
    );
  expect(await local(at(RAINY))).toEqual(['TBW reflectivity 7', 'TBW reflectivity 2']);
  expect(await local(`${at(RAINY)}&site=MLB&product=velocity`)).toEqual(['MLB velocity 4']);
  expect(await local('lat=26.7&lon=-80.05')).toEqual(['MLB reflectivity 2']);
  expect(await server.json('/radar?site=AMX')).toMatchObject({ site: 'MLB', workingSites: ['MLB', 'TBW'] });
  expect((await server.json(`/radar/point?${at(RAINY)}`)).local).toEqual({
    dbz: 33,
    site: 'TBW',
    validTime: toInstant(minutesAgo(2)),
  });
  expect((await server.json(`/radar/point?${at(DRY)}`)).local).toBeNull();
  expect((await server.get('/radar?site=XYZ')).statusCode).toBe(400);
  expect(await local('only=local,future')).toEqual(await local(''));
  expect(await local('only=national,nowcast')).toEqual([]);
  expect((await server.get('/radar?only=snow')).statusCode).toBe(400);
});

test('with the database down, the newest scan still gives readings and tiles', async () => {
  const server = await start();
  const files = serveBucket(server.mirror, 'unidata-nexrad-level3');
  files.set(scanKey('TBW', minutesAgo(2)), scanFile('TBW', minutesAgo(2)));
  await server.sources.poll('nexrad');
  await server.store.close();
  expect((await server.json(`/radar/point?${at(RAINY)}`)).local).toMatchObject({ dbz: 33 });
  const [frame] = await server.framesOf('local');
  expect((await server.get(tilePath(frame, tileAt(RAINY, 7)))).statusCode).toBe(200);
});

test.each([
  [17, 2],
  [16, 3],
])('each hour ahead comes from the newest HRRR run that has it, then RRFS, then GFS %i', async (_, gfs) => {
  const server = await start();
  const buckets = Object.fromEntries(
    [0, 1, gfs].map((at) => [at, serveBucket(server.mirror, MODELS[at].bucket)]),
  );
  function postRun(index, instant, hours, spoiled = []) {
    const [model, run] = [MODELS[index], Date.parse(instant)];
    for (let hour = 0; hour <= hours; hour++) {
      const key = model.prefix(run) + model.suffix(hour);
      buckets[index].set(key, spoiled.includes(hour) ? 'GRIB' : forecastFile(run, run + hour * HOUR));
      buckets[index].set(`${key}.idx`, `1:0:d=0:REFC:entire atmosphere:${hour} hour fcst:\n`);
    }
  }
  postRun(0, '2024-10-09T22:00Z', 18);
  postRun(0, '2024-10-09T18:00Z', 48, [30]);
  postRun(1, '2024-10-09T18:00Z', 52);
  postRun(gfs, '2024-10-09T18:00Z', 60);
  await server.sources.poll('future-radar');

  const frames = await server.framesOf('future');
  expect(frames.map(({ model }) => model[0]).join('')).toBe(`${'H'.repeat(23)}R${'H'.repeat(18)}RRRRGGG`);
  expect([frames[0].validTime, frames[48].validTime]).toEqual([
    '2024-10-10T01:00:00.000Z',
    '2024-10-12T01:00:00.000Z',
  ]);
  const fetched = () =>
    server.mirror.requests.filter(({ headers }) => headers.range).map(({ address }) => address);
  expect(fetched().filter((address) => address.includes('t22z'))).toHaveLength(16);

  server.mirror.requests.length = 0;
  postRun(0, '2024-10-09T18:00Z', 48);
  await server.sources.poll('future-radar');
  expect(fetched()).toEqual([
    'noaa-hrrr-bdp-pds.s3.amazonaws.com/hrrr.20241009/conus/hrrr.t18z.wrfsfcf30.grib2',
  ]);
});
