import { z } from 'zod';
import { Freshness } from '../freshness.ts';
import { LatLon } from '../geo/point.ts';
import { Place } from './place.ts';

export const LONGEST_SEARCH = 100;

export const PlacesReply = z.object({ places: z.array(Place), freshness: Freshness });

export const AddressMatch = LatLon.extend({ address: z.string() });
export type AddressMatch = z.infer<typeof AddressMatch>;

export const AddressesReply = z.object({
  matches: z.array(AddressMatch),
  freshness: Freshness.describe('Unless it is fresh, no matches does not mean that there is no such address'),
});
export type AddressesReply = z.infer<typeof AddressesReply>;

export const BaseMapReply = z.object({
  tilesUrl: z
    .string()
    .nullable()
    .describe('TileJSON of street-level tiles. Null means the bundled map alone.'),
});

/** A house number and then a street, unlike a town or a ZIP code. */
export function looksLikeStreetAddress(typed: string): boolean {
  return /^\s*\d+[a-z]?(-\d+)?[\s,]+\S*[a-z]/i.test(typed);
}
