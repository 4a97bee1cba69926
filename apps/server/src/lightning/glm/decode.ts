import type { LatLon } from '@storm/core/geo/point';
import { SECOND } from '@storm/core/time';
import type { File } from 'h5wasm';
import { z } from 'zod';
import { readNetcdf, variableIn } from '../../formats/netcdf.ts';

export interface Flash extends LatLon {
  /** Unique only within its file. */
  id: number;
  time: number;
  /** 0 is good. */
  quality: number;
}

/** The instrument reports at most 600 flashes a second. */
const MOST_FLASHES = 12_600;
const TIME_UNITS = /^(milli)?seconds since (\d{4}-\d\d-\d\d) ([\d:.]+)$/;

const Numbers = z.union([z.instanceof(Float32Array), z.instanceof(Int16Array), z.instanceof(Uint16Array)]);

function column(file: File, name: string) {
  const dataset = variableIn(file, name);
  const { shape, size } = dataset.metadata;
  if (shape?.length !== 1 || shape[0]! > MOST_FLASHES || size > 4) throw new Error(`${name} is too large`);
  const { attrs } = dataset;
  const attribute = (key: string): unknown => attrs[key]?.value;
  const stored = Numbers.parse(dataset.value);
  // netCDF-4's classic model has no unsigned types, so they are marked by an attribute.
  const values = attribute('_Unsigned') === 'true' ? Uint16Array.from(stored) : stored;
  return { values, attribute };
}

function flashesIn(file: File): Flash[] {
  const offsets = column(file, 'flash_time_offset_of_first_event');
  const [, milli, date, clock] = TIME_UNITS.exec(String(offsets.attribute('units'))) ?? [];
  const startedAt = Date.parse(`${date}T${clock}Z`);
  const [scale, shift] = [Number(offsets.attribute('scale_factor')), Number(offsets.attribute('add_offset'))];
  if (!Number.isFinite(startedAt + scale + shift)) throw new Error('the times of the flashes cannot be read');
  const [ids, lats, lons, qualities] = ['flash_id', 'flash_lat', 'flash_lon', 'flash_quality_flag'].map(
    (name) => {
      const { values } = column(file, name);
      if (values.length !== offsets.values.length) throw new Error(`${name} has the wrong length`);
      return values;
    },
  );
  return Array.from(offsets.values, (offset, at) => ({
    id: ids![at]!,
    lat: lats![at]!,
    lon: lons![at]!,
    time: Math.round(startedAt + (offset * scale + shift) * (milli ? 1 : SECOND)),
    quality: qualities![at]!,
  }));
}

/** Every flash in one 20-second file of the Geostationary Lightning Mapper. */
export const decodeGlm = (bytes: Uint8Array): Flash[] => readNetcdf(bytes, 'GLM', flashesIn);
