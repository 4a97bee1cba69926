import type { LatLon } from '@storm/core/geo/point';
import { z } from 'zod';
import { HttpError } from './errors.ts';

const DECIMAL = /^\s*[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?\s*$/i;

/** A number in a query or path. Unlike `z.coerce.number()`, it does not read an empty value as 0. */
export function numberParam(min: number, max: number): z.ZodType<number, string> {
  const error = `expected a number from ${min} to ${max}`;
  return z
    .string({ error })
    .meta({ type: 'number', minimum: min, maximum: max })
    .transform((text, { issues }) => {
      const value = DECIMAL.test(text) ? Number(text) : NaN;
      if (!(value >= min && value <= max)) issues.push({ code: 'custom', message: error, input: text });
      return value;
    });
}

export const PointQuery = z.object({ lat: numberParam(-90, 90), lon: numberParam(-180, 180) });
export const OptionalPointQuery = PointQuery.partial();

/** The point of an `OptionalPointQuery`. Half a point is a mistake, not a request for everything. */
export function pointOf({ lat, lon }: Partial<LatLon>): LatLon | undefined {
  if (lat !== undefined && lon !== undefined) return { lat, lon };
  if (lat === undefined && lon === undefined) return undefined;
  throw new HttpError(400, 'invalid_request', `${lat === undefined ? 'lat' : 'lon'}: give both lat and lon`);
}
