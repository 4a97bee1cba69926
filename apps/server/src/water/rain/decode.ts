import type { Bounds } from '@storm/core/geo/geometry';
import { NO_COVERAGE } from '@storm/core/radar/levels';
import { cellAt } from '../../formats/projection.ts';
import type { TimedGrid } from '../../radar/grid/grid.ts';
import { unpackMrms } from '../../radar/mrms/decode.ts';

/** Florida, with its keys and inshore waters. */
export const RAIN_BOUNDS: Bounds = [-88, 24.2, -79.6, 31.4];
/** The category and number of the one-hour total. */
export const HOURLY_RAIN = [6, 37] as const;
/** Steps widen with the square, so that a byte holds drizzle and 160 mm alike, a downpour to within 1%. */
const STEPS_PER_ROOT_MM = 20;

/** Missing is -1 or -3. */
const levelOfMm = (mm: number): number =>
  mm >= 0 ? Math.min(255, 1 + Math.round(Math.sqrt(mm) * STEPS_PER_ROOT_MM)) : NO_COVERAGE;

export const mmOfLevel = (level: number): number => ((level - 1) / STEPS_PER_ROOT_MM) ** 2;

/** Florida's part of an hour's rain. Its time ends the hour. */
export async function decodeRain(file: Uint8Array): Promise<TimedGrid> {
  const { parameter, validAt, projection, ...whole } = await unpackMrms(file, levelOfMm);
  if (parameter[1] !== HOURLY_RAIN[0] || parameter[2] !== HOURLY_RAIN[1])
    throw new Error('not an hour of rain');
  const [west, south, east, north] = RAIN_BOUNDS;
  const { col: left, row: top } = cellAt(projection, { lat: north, lon: west });
  const last = cellAt(projection, { lat: south, lon: east });
  if (top < 0 || left > last.col || last.col >= whole.width || last.row >= whole.height)
    throw new Error('the rain does not cover Florida');

  const [width, height] = [last.col + 1 - left, last.row + 1 - top];
  const levels = new Uint8Array(width * height);
  for (let row = 0, from = top * whole.width + left; row < height; row++, from += whole.width)
    levels.set(whole.levels.subarray(from, from + width), row * width);
  const { first, latStep, lonStep } = projection;
  const corner = { lat: first.lat + top * latStep, lon: first.lon + left * lonStep };
  return { product: 'rain', validAt, projection: { ...projection, first: corner }, width, height, levels };
}
