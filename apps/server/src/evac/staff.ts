import type { Instant } from '@storm/core/time';

/** A shelter's or route's status as the storm center set it. It outranks the public lists until it expires. */
export interface StaffStatus {
  featureId: string;
  status: 'open' | 'closed';
  note?: string | null;
  updatedAt: Instant;
  expiresAt: Instant;
}

/** A county's order that the storm center entered by hand. */
export interface StaffOrder {
  id: string;
  countyFips: string;
  zones: string[];
  kind: 'mandatory' | 'voluntary';
  text: string;
  issuedAt: Instant;
  liftedAt: Instant | null;
}
