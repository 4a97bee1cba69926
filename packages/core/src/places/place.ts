import { z } from 'zod';
import { LatLon } from '../geo/point.ts';
import { Instant } from '../time.ts';
import { Household } from './household.ts';

export const MOST_SAVED_LOCATIONS = 10;

/** A town, or the area of a ZIP code, as search finds it. */
export const Place = LatLon.extend({ name: z.string(), county: z.string(), timeZone: z.string() });
export type Place = z.infer<typeof Place>;

/** Where a device says that it is. */
export const Fix = LatLon.extend({
  /** The radius within which it really is, if the device says. */
  accuracyM: z.number().optional(),
});
export type Fix = z.infer<typeof Fix>;

export const SavedLocation = Fix.extend({
  id: z.string(),
  name: z.string(),
  /** A city's point is its centre and not anyone's home, so its evacuation zone is not the user's. */
  kind: z.enum(['gps', 'city', 'pin', 'address']),
  /** Without the word "County". Null outside Florida. */
  county: z.string().nullable(),
  timeZone: z.string(),
  /** It stays on the phone, which is why it is not the name: names go to the server, for pushes. */
  streetAddress: z.string().optional(),
  /** It stays on the phone too, but for the kind of home. */
  household: Household.optional(),
  isCurrentGps: z.boolean(),
  isActive: z.boolean(),
  createdAt: Instant,
  /** When the point was last set. Only the GPS place moves. */
  locatedAt: Instant,
});
export type SavedLocation = z.infer<typeof SavedLocation>;

/** Zones change from street to street. With precise location off, or on a desktop, a fix is kilometres wide. */
const HOME_ACCURACY_M = 200;

/** Whether the point stands only for an area, so that its evacuation zone is nobody's own. */
export function isGeneralArea({ kind, accuracyM = 0 }: SavedLocation): boolean {
  return kind === 'city' || accuracyM > HOME_ACCURACY_M;
}
