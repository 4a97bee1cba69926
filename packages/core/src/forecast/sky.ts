/** What the sky does, mildest first. */
export const SKIES = [
  'clear',
  'partly-cloudy',
  'cloudy',
  'fog',
  'rain',
  'wintry',
  'storms',
  'tropical-storm',
  'hurricane',
] as const;
export type Sky = (typeof SKIES)[number];

export type WetSky = Exclude<Sky, 'clear' | 'partly-cloudy' | 'cloudy' | 'fog'>;

export const isWet = (sky: Sky | null): sky is WetSky => !!sky && SKIES.indexOf(sky) >= SKIES.indexOf('rain');

export const isTropical = (sky: Sky | null): sky is 'tropical-storm' | 'hurricane' =>
  sky === 'tropical-storm' || sky === 'hurricane';

/** Forecasters call a storm's conditions either possible or expected, and only their words say which. */
export function isExpected(
  sky: 'tropical-storm' | 'hurricane',
  periods: readonly { text: string }[],
): boolean {
  const words = new RegExp(`${sky.replace('-', ' ')} conditions( are| also)* (expected|likely)`, 'i');
  return periods.some(({ text }) => words.test(text));
}

export function worstOf(skies: readonly (Sky | null)[]): Sky | null {
  return SKIES.filter((sky) => skies.includes(sky)).at(-1) ?? null;
}

/** Of the values that are known. */
export function highestOf(values: readonly (number | null)[]): number | null {
  const known = values.filter((value) => value !== null);
  return known.length ? Math.max(...known) : null;
}

/** The weather service's own steps, in percent. Under the first, its words speak of a "slight chance". */
export const RAIN_POSSIBLE = 25;
export const RAIN_LIKELY = 55;

/** To tens, as in the forecaster's words, so that a row and the text under it agree. */
export const roundChance = (percent: number): number => Math.round(percent / 10) * 10;

export interface Weather {
  sky: Sky | null;
  rainChance: number | null;
}

/** A day and its night in one: the worse of them if either is wet, and otherwise the first. */
export function joinPeriods(periods: readonly Weather[]): Weather {
  const worst = worstOf(periods.map(({ sky }) => sky));
  return {
    sky: isWet(worst) ? worst : (periods[0]?.sky ?? null),
    rainChance: highestOf(periods.map(({ rainChance }) => rainChance)),
  };
}
