import type { Bulletin, Draft } from '@storm/core/console/bulletin';
import type { Version } from '@storm/core/console/version';
import { versionOfUpdate } from '@storm/core/console/versions';
import type { Orders } from '../../orders/index.ts';
import type { Clock } from '../../runtime/clock.ts';
import { mattersTo, versionOfOrders } from '../county-orders.ts';
import { requireCurrent } from '../outdated.ts';
import type { StaffRecords } from '../staff-records.ts';
import { groupsOf } from './plan-orders.ts';
import { requireCounty } from './reach.ts';

interface Stores {
  records: StaffRecords;
  orders: Orders;
  clock: Clock;
}

/** The present version of what a draft would change. */
function presentFor(draft: Draft, { records, orders }: Stores): Version | undefined {
  if ('countyFips' in draft) return versionOfOrders(requireCounty(draft.countyFips), records, orders);
  const update = 'updateId' in draft ? records.get('update', draft.updateId) : undefined;
  return update && versionOfUpdate(update);
}

export function requireCurrentDraft(draft: Draft, stores: Stores): void {
  const present = presentFor(draft, stores);
  if (!present || draft.kind === 'update' || draft.kind === 'notice') return;
  const groups = 'countyFips' in draft ? groupsOf(draft, stores.clock.now()) : [];
  requireCurrent(draft.basis, present, { matters: groups.length ? mattersTo(groups) : undefined });
}

/** Release 0.1.0 stored no basis with a bulletin. It was made from whatever dates from before it. */
export function withBasis({ draft, submittedAt }: Bulletin, stores: Stores): Draft {
  if (draft.kind === 'update' || draft.kind === 'notice' || draft.basis) return draft;
  return { ...draft, basis: presentFor(draft, stores)?.filter(({ at }) => !at || at <= submittedAt) };
}
