import { NO_COVERAGE } from '@storm/core/radar/levels';
import { levelOfCelsius } from '@storm/core/satellite/infrared';
import type { Dataset, File } from 'h5wasm';
import { readNetcdf, variableIn } from '../formats/netcdf.ts';
import type { GeostationaryProjection } from '../formats/projection.ts';
import type { TimedGrid } from '../radar/grid/grid.ts';

/** The picture of the continent is 2500 by 1500. */
const MOST_CELLS_EACH_WAY = 3000;
const ZERO_CELSIUS_K = 273.15;
/** No cloud top or desert is outside these. */
const PLAUSIBLE_K = { least: 150, most: 350 };

export interface Picture {
  validAt: number;
  width: number;
  height: number;
  projection: GeostationaryProjection;
  /** North row first. */
  counts: Uint16Array;
  /** NaN where the instrument saw nothing. */
  kelvinOf: (count: number) => number;
}

function numbersOn<Name extends string>({ attrs }: Dataset, ...names: Name[]): Record<Name, number> {
  const entries = names.map((name) => {
    const value = Number(attrs[name]?.value);
    if (!Number.isFinite(value)) throw new Error(`${name} is not a number`);
    return [name, value];
  });
  return Object.fromEntries(entries);
}

/** The scan angle of the first cell and the step to the next, in radians. */
function axisOf(file: File, name: 'x' | 'y'): { first: number; step: number } {
  const axis = variableIn(file, name);
  const { scale_factor: step, add_offset: offset } = numbersOn(axis, 'scale_factor', 'add_offset');
  const [first, second] = axis.slice([[0, 2]]) as Int16Array;
  if (second! - first! !== 1 || !step) throw new Error(`${name} does not count cells`);
  return { first: first! * step + offset, step };
}

function projectionOf(file: File): GeostationaryProjection {
  const imager = variableIn(file, 'goes_imager_projection');
  if (imager.attrs.sweep_angle_axis?.value !== 'x') throw new Error('the imager does not sweep as GOES does');
  const view = numbersOn(imager, 'longitude_of_projection_origin', 'perspective_point_height');
  return {
    kind: 'geostationary',
    lon: view.longitude_of_projection_origin,
    heightM: view.perspective_point_height,
    x: axisOf(file, 'x'),
    y: axisOf(file, 'y'),
  };
}

function pictureIn(file: File): Picture {
  const image = variableIn(file, 'CMI');
  const { shape, size } = image.metadata;
  const [height = 0, width = 0] = shape ?? [];
  if (shape?.length !== 2 || size !== 2 || Math.max(width, height) > MOST_CELLS_EACH_WAY)
    throw new Error('the picture is out of bounds');
  if (image.attrs.units?.value !== 'K') throw new Error('the picture is not infrared');
  const validAt = Date.parse(String(file.attrs.time_coverage_start?.value as string));
  if (Number.isNaN(validAt)) throw new Error('the picture has no time');
  const { scale_factor: scale, add_offset: offset } = numbersOn(image, 'scale_factor', 'add_offset');
  const stored = image.value as Int16Array;
  return {
    validAt,
    width,
    height,
    projection: projectionOf(file),
    counts: new Uint16Array(stored.buffer, stored.byteOffset, stored.length),
    kelvinOf(count) {
      // The fill value, -1, falls far outside.
      const kelvin = count * scale + offset;
      return kelvin >= PLAUSIBLE_K.least && kelvin <= PLAUSIBLE_K.most ? kelvin : NaN;
    },
  };
}

/** One infrared band of the imager's Cloud and Moisture Imagery. */
export const readPicture = (bytes: Uint8Array): Picture => readNetcdf(bytes, 'satellite', pictureIn);

/** It stays on the satellite's own grid. Each tile is reprojected from there. */
export function decodeSatellite(bytes: Uint8Array): TimedGrid {
  const { counts, kelvinOf, ...where } = readPicture(bytes);
  const table = new Uint8Array(2 ** 16);
  for (let count = 0; count < table.length; count++) {
    const kelvin = kelvinOf(count);
    table[count] = Number.isNaN(kelvin) ? NO_COVERAGE : levelOfCelsius(kelvin - ZERO_CELSIUS_K);
  }
  const levels = new Uint8Array(counts.length);
  for (let at = 0; at < levels.length; at++) levels[at] = table[counts[at]!]!;
  return { product: 'infrared', ...where, levels };
}
