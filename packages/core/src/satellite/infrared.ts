// An infrared picture shows how cold the cloud tops are. Cold means high cloud, which need not be raining.
import type { ColorStop } from '../radar/frame.ts';
import { NO_ECHO } from '../radar/levels.ts';

/** Anything warmer is the ground, the sea or the lowest cloud, and is left clear. */
const WARMEST_CLOUD_CELSIUS = 12;
const COLDEST_CELSIUS = -110;

/** Two levels to a degree, as the radar has two to a dBZ. Colder is greater, so zooming out loses no storm. */
export function levelOfCelsius(celsius: number): number {
  const colder = Math.round(WARMEST_CLOUD_CELSIUS - Math.max(celsius, COLDEST_CELSIUS));
  return colder > 0 ? 2 * colder : NO_ECHO;
}

export const celsiusOfLevel = (level: number): number => WARMEST_CLOUD_CELSIUS - level / 2;

/**
 * By degrees Celsius, coldest first. It is drawn beneath the radar, so it keeps clear of the colours of rain, and it
 * reads by lightness alone.
 */
export const INFRARED_COLORS: readonly ColorStop[] = [
  { value: -88, color: '#120A33F5' },
  { value: -76, color: '#33217AF0' },
  { value: -66, color: '#6650B8EB' },
  { value: -56, color: '#A99BE0E6' },
  { value: -44, color: '#EEEEFAE0' },
  { value: -28, color: '#C3CAD4C7' },
  { value: -8, color: '#939EAB94' },
  { value: WARMEST_CLOUD_CELSIUS, color: '#7C889400' },
];
