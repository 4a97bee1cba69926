import { z } from 'zod';
import { LatLon } from '../geo/point.ts';
import { Instant } from '../time.ts';

export const MOST_SAVED_LOCATIONS = 10;

/** A town, or the area of a ZIP code, as search finds it. */
export const Place = LatLon.extend({ name: z.string(), county: z.string(), timeZone: z.string() });
export type Place = z.infer<typeof Place>;

export const SavedLocation = LatLon.extend({
  id: z.string(),
  name: z.string(),
  /** A city's point is its centre and not anyone's home, so its evacuation zone is not the user's. */
  kind: z.enum(['gps', 'city', 'pin', 'address']),
  /** Without the word "County". Null outside Florida. */
  county: z.string().nullable(),
  timeZone: z.string(),
  /** It stays on the phone, which is why it is not the name: names go to the server, for pushes. */
  streetAddress: z.string().optional(),
  isCurrentGps: z.boolean(),
  isActive: z.boolean(),
  createdAt: Instant,
  /** When the point was last set. Only the GPS place moves. */
  locatedAt: Instant,
});
export type SavedLocation = z.infer<typeof SavedLocation>;
