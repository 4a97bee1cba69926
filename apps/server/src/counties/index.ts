import type { CountyContacts } from '@storm/core/county/contacts';
import { areSame } from '../runtime/derived.ts';
import type { FollowsStaff } from '../runtime/staff-records.ts';
import { SHIPPED_CONTACTS } from './shipped.ts';

/** By the county's name. Staff's record takes the place of a shipped one whole. */
export type CountyRecords = { county: CountyContacts };

export interface Counties extends FollowsStaff<CountyRecords> {
  /** By name, for those that have any. The same map until staff change a record. */
  all(): ReadonlyMap<string, CountyContacts>;
}

export function serveCounties(): Counties {
  const byName = (saved: CountyContacts[]): Map<string, CountyContacts> =>
    new Map([...SHIPPED_CONTACTS, ...saved].map((contacts) => [contacts.county, contacts]));
  let all = byName([]);
  return {
    all: () => all,
    readStaffRecords(records) {
      const latest = byName(records.all('county'));
      if (!areSame([...latest.values()], [...all.values()])) all = latest;
    },
  };
}
