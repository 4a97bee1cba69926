import { gunzipSync, gzipSync } from 'node:zlib';
import { dbzOfLevel, levelOfDbz, NO_COVERAGE, NO_ECHO, velocityOfLevel } from '@storm/core/radar/levels';
import { HOUR } from '@storm/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { mutationsOf, refusalsOf } from '../../test/radar/files.ts';
import { recordedJson, recording, startUpstream } from '../../test/recordings.ts';
import { testServer } from '../../test/server.ts';
import { unpackField } from '../formats/grib/field.ts';
import { readGrib } from '../formats/grib/message.ts';
import { cellAt } from '../formats/projection.ts';
import { PackedFrame, packFrame } from './grid/packed-frame.ts';
import { decodeModel } from './models/decode.ts';
import { findReflectivity } from './models/record.ts';
import { decodeMrms } from './mrms/decode.ts';
import { decodeScan } from './nexrad/decode.ts';

const truths = Object.entries(recordedJson('radar/truth.json').files);
const named = (pattern) => truths.filter(([name]) => pattern.test(name));
const file = (name) => recording(`radar/${name}`);
const unzipped = (name) => (name.endsWith('.gz') ? gunzipSync(file(name)) : file(name));

function sumOf(values) {
  let sum = 0;
  for (let at = 0; at < values.length; at++) sum += values[at];
  return sum;
}

const room = new Float32Array(7000 * 3500);

test.each(named(/\.grib2(\.gz)?$/))('%s has the values that ecCodes reads', async (name, truth) => {
  const message = readGrib(unzipped(name), room.length);
  const values = room.subarray(0, truth.rows * truth.cols);
  await unpackField(message, (value) => value, values);
  expect(message).toMatchObject({
    parameter: truth.parameter,
    validAt: Date.parse(truth.validTime),
    width: truth.cols,
  });
  expect(Math.abs(sumOf(values) - truth.sum)).toBeLessThan(0.5);
  for (const [place, lat, lon, row, col, value] of truth.points.filter((point) => point[5] !== null)) {
    expect(cellAt(message.projection, { lat, lon }), place).toEqual({ row, col });
    expect(values[row * truth.cols + col], place).toBeCloseTo(value, 3);
  }
});

test.each(named(/^mrms\/.*Reflectivity|refc\.grib2$|000000\.grib2\.gz$/))(
  '%s is stored to half a dBZ',
  async (name, truth) => {
    const frame = new PackedFrame(
      packFrame(await (name.startsWith('model') ? decodeModel : decodeMrms)(file(name))),
    );
    const codes = new Map([
      [null, NO_COVERAGE],
      [-999, NO_COVERAGE],
      [-99, NO_ECHO],
      ...(name.startsWith('model') ? [[-10, NO_ECHO]] : []),
    ]);
    for (const [place, lat, lon, , , value] of truth.points) {
      expect(frame.levelAt({ lat, lon }), place).toBe(codes.get(value) ?? levelOfDbz(value));
    }
  },
);

test.each(named(/level3.*N0/))('%s has the values that MetPy reads', async (name, truth) => {
  const grid = await decodeScan(file(name));
  expect(grid).toMatchObject({
    validAt: Date.parse(truth.validTime),
    width: truth.gates,
    height: truth.radials,
    projection: { site: { lat: truth.siteLat, lon: truth.siteLon }, gateM: truth.gateMetres },
  });
  const valueOf = truth.unit === 'dBZ' ? dbzOfLevel : velocityOfLevel;
  const count = (level) => grid.levels.filter((each) => each === level).length;
  expect([count(NO_ECHO), count(NO_COVERAGE)]).toEqual([truth.countRaw0, truth.countRaw1]);
  const frame = new PackedFrame(packFrame(grid));
  for (const [place, lat, lon, , , , , raw, value] of truth.points) {
    const level = frame.levelAt({ lat, lon });
    if (value === null) expect(level, place).toBe(raw === 1 ? NO_COVERAGE : NO_ECHO);
    // Velocity is kept to a whole m/s.
    else expect(valueOf(level), place).toBe(truth.unit === 'dBZ' ? value : Math.round(value + 127) - 127);
  }
});

test.each(named(/\.idx$/))(
  '%s gives the range of composite reflectivity',
  (name, { refc: [{ firstByte, lastByte }] }) => {
    expect(findReflectivity(String(file(name)))).toEqual({ firstByte, lastByte });
  },
);

test.each([
  [
    'mrms/MRMS_MergedReflectivityQCComposite_00.50_20260821-000039.grib2.gz',
    (bytes) => decodeMrms(gzipSync(bytes, { level: 0 })),
    25,
  ],
  ['model/hrrr.20260820.t00z.wrfsfcf01.refc.grib2', decodeModel, 150],
  ['level3/AMX_N0G_2026_07_10_05_03_18', decodeScan, 150],
])('damage to %s is refused or gives a whole grid', async (name, decode, count) => {
  expect(await refusalsOf(decode, mutationsOf(unzipped(name), count))).toBeGreaterThan(count / 4);
});

test("Milton's afternoon has an hour of national and local radar, and 48 hours ahead", async () => {
  const upstream = await startUpstream();
  onTestFinished(() => upstream.close());
  const server = await testServer({ mirror: upstream.url });
  await Promise.all(['mrms', 'nexrad', 'future-radar'].map((id) => server.sources.poll(id)));

  const { frames, freshness } = await server.json('/radar?lat=27.95&lon=-82.46');
  const [national, local, future] = ['national', 'local', 'future'].map((layer) =>
    frames.filter((frame) => frame.layer === layer),
  );
  const hoursOf = (loop) =>
    Math.round((Date.parse(loop.at(-1).validTime) - Date.parse(loop[0].validTime)) / HOUR);
  expect([national, local, future].map((loop) => [loop.length, hoursOf(loop)])).toEqual([
    [13, 1],
    [13, 1],
    [49, 48],
  ]);
  expect(future.slice(-4).map(({ model }) => model)).toEqual(['HRRR', 'RRFS', 'RRFS', 'RRFS']);
  expect(freshness.state).toBe('fresh');
  expect((await server.json('/radar/point?lat=27.9526&lon=-82.4572')).local).toMatchObject({
    site: 'TBW',
    dbz: 30.5,
  });
});
