import { kmToMiles, knotsToMph } from '@storm/core/units';

/** Something that the weather service measures, in the unit that we keep it in. */
export interface Quantity {
  /** By the unit's code. The first is taken where a reply names none. */
  from: Record<string, (value: number) => number>;
  /** Anything beyond is a code for "missing", or a fault. */
  range: [least: number, most: number];
}

const same = (value: number): number => value;

export const DEGREES_F: Quantity = {
  from: { degC: (celsius) => celsius * 1.8 + 32, degF: same },
  range: [-110, 160],
};
export const MPH: Quantity = {
  from: { 'km_h-1': kmToMiles, 'm_s-1': (speed) => kmToMiles(speed * 3.6), kt: knotsToMph },
  range: [0, 300],
};
export const INCHES: Quantity = {
  from: { mm: (mm) => mm / 25.4, cm: (cm) => cm / 2.54, in: same },
  range: [0, 100],
};
export const PERCENT: Quantity = { from: { percent: same }, range: [0, 100] };
export const BEARING: Quantity = { from: { 'degree_(angle)': same }, range: [0, 360] };

/** Null if the value is missing, impossible or in a unit that we do not know. A code is like `wmoUnit:degC`. */
export function measure(
  { from, range: [least, most] }: Quantity,
  value: unknown,
  unitCode?: string,
): number | null {
  const unit = unitCode?.replace(/^.*:/, '') ?? Object.keys(from)[0]!;
  if (typeof value !== 'number' || !Object.hasOwn(from, unit)) return null;
  const converted = from[unit]!(value);
  return converted >= least && converted <= most ? converted : null;
}
