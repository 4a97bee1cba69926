import { gunzipSync, gzipSync } from 'node:zlib';
import { levelOfDbz, NO_COVERAGE, NO_ECHO } from '@storm/core/radar/levels';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { DRY, mosaicFile, mutationsOf, RAINY, refusalsOf, scanFile, UNSEEN } from '../../test/radar/files.ts';
import samples from '../../test/radar/samples.json';
import { unpackField } from '../formats/grib/field.ts';
import { readGrib } from '../formats/grib/message.ts';
import { unpackPng } from '../formats/grib/png-packing.ts';
import { PackedFrame, packFrame } from './grid/packed-frame.ts';
import { decodeModel } from './models/decode.ts';
import { decodeMrms } from './mrms/decode.ts';
import { decodeScan } from './nexrad/decode.ts';

const TIME = Date.parse('2024-10-09T20:48:39Z');
const sample = (name) => Buffer.from(samples[name], 'base64');
const PACKINGS = Object.keys(samples);

test.each(PACKINGS)('a field that ecCodes packed as %s comes back exactly', async (name) => {
  const values = new Float32Array(36 * 19);
  await unpackField(readGrib(sample(name), 1000), (value) => value, values);
  const written = (at) =>
    name.endsWith('gaps') && at % 50 < 9 ? NaN : at % 200 < 90 ? -20 : ((at * at) % 281) / 4 - 5;
  expect([...values]).toEqual(Array.from(values, (_, at) => written(at)));
});

test('a world grid that starts at Greenwich is read in the western hemisphere, and its gaps are no coverage', async () => {
  const grid = await decodeModel(sample('second differences with gaps'));
  const frame = new PackedFrame(packFrame(grid));
  expect(grid.validAt).toBe(Date.parse('2024-10-09T19:00:00Z'));
  // Cells 316, 244 and 251.
  expect(frame.levelAt({ lat: 10, lon: -80 })).toBe(levelOfDbz(((316 * 316) % 281) / 4 - 5));
  expect(frame.levelAt({ lat: 30, lon: -80 })).toBe(NO_ECHO);
  expect(frame.levelAt({ lat: 30, lon: -10 })).toBe(NO_COVERAGE);
});

test('any grey PNG reads as libpng wrote it', async () => {
  const same = Float32Array.from({ length: 2 ** 16 }, (_, value) => value);
  const runs = fc.array(
    fc.tuple(fc.constantFrom(0, 1, 255, 257, 9000, 10400), fc.integer({ min: 1, max: 90 })),
    { minLength: 1, maxLength: 40 },
  );
  await fc.assert(
    fc.asyncProperty(runs, fc.integer({ min: 1, max: 45 }), fc.boolean(), async (pairs, width, isWide) => {
      const [height, pattern] = [20, pairs.flatMap(([value, count]) => Array(count).fill(value))];
      const written = (isWide ? Uint16Array : Uint8Array).from(
        { length: width * height },
        (_, at) => pattern[at % pattern.length],
      );
      const image = sharp(written, { raw: { width, height, channels: 1 } }).toColourspace(
        isWide ? 'grey16' : 'b-w',
      );
      const read = new Float32Array(written.length);
      await unpackPng(await image.png({ adaptiveFiltering: true }).toBuffer(), { width, height }, same, read);
      expect(read.join()).toBe(written.join());
    }),
    { seed: 1, numRuns: 150 },
  );
});

test('MRMS tells rain, no rain and no coverage apart', async () => {
  const frame = new PackedFrame(packFrame(await decodeMrms(mosaicFile(TIME, 47.5))));
  const levels = [RAINY, DRY, UNSEEN, { lat: 48, lon: 2 }].map((point) => frame.levelAt(point));
  expect(levels).toEqual([levelOfDbz(47.5), NO_ECHO, NO_COVERAGE, NO_COVERAGE]);
});

test('files that are too large or of another kind are refused by name', async () => {
  const huge = gunzipSync(mosaicFile(TIME));
  huge.writeUInt32BE(2_000_000, 37 + 30);
  await expect(decodeMrms(gzipSync(huge))).rejects.toThrow('out of bounds');
  await expect(decodeMrms(gzipSync(Buffer.alloc(25 * 2 ** 20)))).rejects.toThrow('larger than');
  await expect(decodeMrms(gzipSync('<html>Busy</html>'))).rejects.toThrow('not a GRIB2 message');
  await expect(decodeMrms(gzipSync(sample('simple')))).rejects.toThrow('not an MRMS product');
  await expect(decodeModel(gunzipSync(mosaicFile(TIME)))).rejects.toThrow('not a reflectivity record');

  const scan = scanFile('TBW', TIME);
  scan.writeUInt16BE(1, 30 + 100);
  scan.writeUInt32BE(2 ** 31, 30 + 102);
  await expect(decodeScan(scan)).rejects.toThrow('too large');
  await expect(decodeScan(Buffer.from('<html>Busy</html>'))).rejects.toThrow('not a Level III product');
});

test.each([
  ['MRMS', (file) => decodeMrms(gzipSync(file)), gunzipSync(mosaicFile(TIME))],
  ['Level III', decodeScan, scanFile('TBW', TIME)],
  ...PACKINGS.map((name) => [name, decodeModel, sample(name)]),
])('a damaged %s file is refused or gives a whole grid', async (_, decode, file) => {
  expect(await refusalsOf(decode, mutationsOf(file, 120))).toBeGreaterThan(15);
});
