import { z } from 'zod';

/** The weather service's words, in rising order. `action` is high water short of a flood. `unknown` is not safe. */
export const FloodCategory = z.enum(['unknown', 'no_flooding', 'action', 'minor', 'moderate', 'major']);
export type FloodCategory = z.infer<typeof FloodCategory>;

export const rankOf = (category: FloodCategory): number => FloodCategory.options.indexOf(category);

export const isHighWater = (category: FloodCategory): boolean => rankOf(category) >= rankOf('action');

/** Gauges fail in floods. So an old reading still shows a flood, but no longer shows that there is none. */
export const onceOld = (category: FloodCategory): FloodCategory =>
  isHighWater(category) ? category : 'unknown';
