import { channelsOf, colorAt, NO_COVERAGE_COLOR } from '@storm/core/radar/palette';
import { SatelliteReply } from '@storm/core/satellite/frame';
import { celsiusOfLevel, INFRARED_COLORS } from '@storm/core/satellite/infrared';
import { expect, onTestFinished, test } from 'vitest';
import { recording, startUpstream } from '../../test/recordings.ts';
import { fakeClock, testServer } from '../../test/server.ts';
import { pixelsOf, tileAt, tilePath } from '../../test/tiles.ts';
import { cellAt } from '../formats/projection.ts';
import { PackedFrame, packFrame } from '../radar/grid/packed-frame.ts';
import { decodeSatellite, readPicture } from './decode.ts';

const MICHAEL = recording(
  'forecast/goes/derived/OR_ABI-L2-CMIPM1-M6C13_G19_s20242832048282_e20242832048350_c20242832048420.nc',
);
const TAMPA = { lat: 27.95, lon: -82.46 };

test('Tampa is in the cell that pyproj finds, at the temperature that netCDF4 reads', () => {
  const { projection, counts, width, kelvinOf, validAt } = readPicture(MICHAEL);
  expect(validAt).toBe(Date.parse('2024-10-09T20:48:28.2Z'));
  expect(cellAt(projection, TAMPA)).toEqual({ col: 434, row: 132 });
  const millionths = { first: 0, step: 1e-6 };
  expect(cellAt({ ...projection, x: millionths, y: millionths }, TAMPA)).toEqual({
    col: -19_947,
    row: 81_072,
  });
  expect(counts[132 * width + 434]).toBe(2498);
  expect(kelvinOf(2498)).toBeCloseTo(243.13, 2);
  expect(celsiusOfLevel(new PackedFrame(packFrame(decodeSatellite(MICHAEL))).levelAt(TAMPA))).toBe(-30);
});

test('a window of a real file is placed by its first cell, not by the offset alone', () => {
  const { projection, counts, kelvinOf } = readPicture(
    recording('forecast/goes/CMIPM1-C13-G16-2023-01-01-window.nc'),
  );
  expect(projection.x.first).toBeCloseTo(-0.000644, 6);
  expect(projection.y.first).toBeCloseTo(0.106484, 6);
  expect(kelvinOf(counts[0])).toBeCloseTo(286.885, 2);
});

test('radiances are refused, since they are no temperatures', () => {
  const name = 'OR_ABI-L1b-RadM1-M3C13_G16_s20182822019282_e20182822019350_c20182822019384.nc';
  expect(() => readPicture(recording(`forecast/goes/${name}`))).toThrow('not a readable satellite file');
});

test('the loop is served as tiles, hatched beyond the picture', async () => {
  const upstream = await startUpstream();
  onTestFinished(() => upstream.close());
  const server = await testServer({ mirror: upstream.url, clock: fakeClock(upstream.now) });
  await server.sources.poll('satellite');
  const { frames, freshness } = SatelliteReply.parse(await server.json('/satellite'));
  expect(freshness.state).toBe('fresh');
  expect(frames).toHaveLength(12);
  expect(frames.at(-1).validTime).toBe('2024-10-09T20:46:17.000Z');

  const pixelsAt = async (tile) => pixelsOf((await server.get(tilePath(frames.at(-1), tile))).rawPayload);
  const overTampa = tileAt(TAMPA, 9);
  const nearMinus30 = [-32, -31, -30, -29, -28].map((celsius) => colorAt(INFRARED_COLORS, celsius));
  expect(nearMinus30).toContainEqual((await pixelsAt(overTampa))[overTampa.pixel]);
  const overAtlantic = await pixelsAt(tileAt({ lat: 27, lon: -70 }, 7));
  expect(overAtlantic.filter(([, , , opacity]) => opacity)).toEqual(
    Array(256 * 32).fill(channelsOf(NO_COVERAGE_COLOR)),
  );
});
