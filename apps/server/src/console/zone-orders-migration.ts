// Store version 1 kept staff's orders zone by zone. They become one entry for each order and each lifting.
import type { Area } from '@storm/core/geo/geometry';
import { groupBy } from '@storm/core/group-by';
import { ORDERS_KEPT_MS } from '@storm/core/orders/fold';
import type { OrderLevel } from '@storm/core/orders/order';
import type { RecordKinds } from './record-kinds.ts';
import type { Db } from './tables.ts';

interface ZoneOrder {
  orderId: string;
  countyFips: string;
  zone: string;
  level: OrderLevel;
  text: string;
  author: string;
  issuedAt: string;
  liftedAt: string | null;
  area: Area;
}

function toEntries(all: ZoneOrder[]): RecordKinds['entry'][] {
  const orders = [...groupBy(all, ({ orderId }) => orderId)].map(([id, zones]) => {
    const { countyFips, text, issuedAt, author } = zones[0]!;
    const directives = zones.map(({ zone, level }) => ({ action: level, zone }));
    const outlines = Object.fromEntries(zones.map(({ zone, area }) => [zone, area]));
    return { id, countyFips, text, issuedAt, author, directives, outlines };
  });
  const lifted = all.filter(({ liftedAt }) => liftedAt);
  const lifts = [...groupBy(lifted, ({ countyFips, liftedAt }) => `lift-${countyFips}-${liftedAt}`)].map(
    ([id, zones]) => {
      const { countyFips, liftedAt } = zones[0]!;
      const directives = zones.map(({ zone, level }) => ({
        action: 'lift' as const,
        zone,
        ends: level === 'voluntary' ? level : undefined,
      }));
      // Who lifted it was not kept with the order. The log has it.
      return { id, countyFips, text: '', issuedAt: liftedAt!, author: 'Staff', directives };
    },
  );
  return [...orders, ...lifts];
}

export async function migrateZoneOrders(db: Db): Promise<void> {
  const rows = await db.deleteFrom('staff_records').where('kind', '=', 'order').returning('value').execute();
  for (const entry of toEntries(rows.map(({ value }) => JSON.parse(value)))) {
    const keep_until = Date.parse(entry.issuedAt) + ORDERS_KEPT_MS;
    await db
      .insertInto('staff_records')
      .values({ kind: 'entry', id: entry.id, revision: 0, keep_until, value: JSON.stringify(entry) })
      .execute();
  }
}
