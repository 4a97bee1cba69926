// What the app remembers of the weather besides the server's replies. None of it may outlive a drill.
import { LatLon } from '@storm/core/geo/point';
import { z } from 'zod';
import { savedValue } from './saved-value.ts';

/** When a current list last had a hurricane warning for a place, and where the place was at first and then. */
const Warned = z.object({ at: z.number(), first: LatLon, latest: LatLon });
export type Warned = z.infer<typeof Warned>;

export const hurricaneWarned = savedValue<Record<string, Warned>>({
  key: 'hurricane-warned-at',
  schema: z.record(z.string(), Warned),
  initial: {},
});

export const readMarks = savedValue<string[]>({
  key: 'read-feed-items',
  schema: z.array(z.string()),
  initial: [],
});

export async function forgetWeather(): Promise<void> {
  await Promise.all([hurricaneWarned.set({}), readMarks.set([])]);
}
