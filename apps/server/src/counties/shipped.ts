import type { CountyContacts } from '@storm/core/county/contacts';

/** A wrong number is worse than the state's, so only those that several sources agree on. docs/credits.md names them. */
export const SHIPPED_CONTACTS: CountyContacts[] = [
  { county: 'Miami-Dade', phone: '305-468-5400', website: 'https://www.miamidade.gov/emergency/' },
  { county: 'Pinellas', phone: '727-464-3800', website: 'https://pinellas.gov/emergency-management/' },
];
