import { travel } from '@storm/core/geo/point';
import { levelOfDbz, levelOfVelocity, NO_ECHO } from '@storm/core/radar/levels';
import { channelsOf, colorAt, NO_COVERAGE_COLOR, PALETTES } from '@storm/core/radar/palette';
import { siteById } from '@storm/core/radar/sites';
import { expect, test } from 'vitest';
import { DRY, mosaicFile, RAINY, scanFile, UNSEEN } from '../../../test/radar/files.ts';
import { pixelsOf, tileAt } from '../../../test/tiles.ts';
import { PackedFrame, packFrame } from '../grid/packed-frame.ts';
import { decodeMrms } from '../mrms/decode.ts';
import { decodeScan } from '../nexrad/decode.ts';
import { renderTile } from './render.ts';

const TIME = Date.parse('2024-10-09T20:48:00Z');
const CLEAR = [0, 0, 0, 0];
const frameOf = (grid) => new PackedFrame(packFrame(grid));
const draw = (frame, point, zoom, palette = 'standard') =>
  pixelsOf(renderTile(frame, tileAt(point, zoom), palette));
const colorsIn = (pixels) => [...new Set(pixels.map(String))].sort();

test.each(['standard', 'colorblind'])('rain has the colour of the %s legend', async (palette) => {
  const pixels = await draw(frameOf(await decodeMrms(mosaicFile(TIME, 44))), RAINY, 7, palette);
  expect(pixels[tileAt(RAINY, 7).pixel]).toEqual(colorAt(PALETTES.reflectivity[palette], 44));
});

test('no rain is clear, and no coverage is hatched, also beyond the grid', async () => {
  const frame = frameOf(await decodeMrms(mosaicFile(TIME)));
  expect(colorsIn(await draw(frame, DRY, 10))).toEqual([String(CLEAR)]);
  for (const point of [UNSEEN, { lat: 48, lon: 2 }, { lat: -40, lon: -120 }]) {
    expect(colorsIn(await draw(frame, point, 10))).toEqual(
      [CLEAR, channelsOf(NO_COVERAGE_COLOR)].map(String),
    );
  }
});

test('the edge of an echo fades through the weaker colours', async () => {
  const pixels = await draw(frameOf(await decodeMrms(mosaicFile(TIME, 40))), RAINY, 8);
  expect(colorsIn(pixels)).toEqual(
    expect.arrayContaining([10, 20, 30].map((dbz) => String(colorAt(PALETTES.reflectivity.standard, dbz)))),
  );
});

test('a storm of one cell can be seen at every zoom', async () => {
  const [width, height] = [2800, 600];
  const levels = new Uint8Array(width * height).fill(NO_ECHO);
  levels[205 * width + 1754] = levelOfDbz(60);
  const projection = { kind: 'latlon', first: { lat: 29.995, lon: -99.995 }, latStep: -0.01, lonStep: 0.01 };
  const frame = frameOf({ product: 'reflectivity', projection, width, height, levels });
  for (const zoom of [3, 4, 5, 6, 7, 8, 9]) {
    const pixels = await draw(frame, { lat: 27.945, lon: -82.455 }, zoom);
    expect(
      pixels.some(([, , , opacity]) => opacity > 100),
      `zoom ${zoom}`,
    ).toBe(true);
  }
});

test('a scan is drawn all the way round, at the radar and due north of it, and ends at its range', async () => {
  const site = siteById('TBW');
  const frame = frameOf(await decodeScan(scanFile('TBW', TIME, 'N0G', levelOfVelocity(-33))));
  const toward = [String(colorAt(PALETTES.velocity.standard, -33))];
  for (const point of [site, ...[0, 90, 180, 359].map((bearing) => travel(site, bearing, 20))]) {
    expect(colorsIn(await draw(frame, point, 11))).toEqual(toward);
  }
  expect(colorsIn(await draw(frame, travel(site, 0, 80), 11))).toContain(
    String(channelsOf(NO_COVERAGE_COLOR)),
  );
});
