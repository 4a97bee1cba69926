import type { Bulletin } from '@storm/core/console/bulletin';
import type { EditRecords } from '@storm/core/console/edit';
import type { Template } from '@storm/core/console/template';
import type { CountyRecords } from '../counties/index.ts';
import type { UpdateRecords } from '../feeds/staff.ts';
import type { OrderRecords } from '../orders/index.ts';
import type { RecoveryRecords } from '../recovery/index.ts';
import type { PlannedPush } from './bulletins/plan.ts';

export type RecordKinds = UpdateRecords &
  OrderRecords &
  RecoveryRecords &
  CountyRecords &
  EditRecords & {
    bulletin: Bulletin;
    /** One that comes with the server would return if its removal were not kept. */
    template: Template | 'removed';
    /** A push that is released but not yet with the gateway. They are handed over by `position`. */
    outgoing: PlannedPush & { position: number };
  };

export function newestFirst<Item>(items: Item[], timeOf: (item: Item) => string): Item[] {
  return items.toSorted((a, b) => timeOf(b).localeCompare(timeOf(a)));
}
