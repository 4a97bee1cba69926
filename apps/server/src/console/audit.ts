import type { AuditPage } from '@storm/core/console/staff';
import { DAY, toInstant } from '@storm/core/time';
import type { Db } from './tables.ts';

const PAGE_SIZE = 100;
/** Long enough to review last season after this one. */
const KEPT_MS = 730 * DAY;

/** Give it the transaction of the change, so that nothing happens unrecorded. */
export async function audit(db: Db, actor: string, action: string, detail = ''): Promise<void> {
  await db.insertInto('staff_audit').values({ at: Date.now(), actor, action, detail }).execute();
}

export async function readAudit(db: Db, before: number | undefined): Promise<AuditPage> {
  const rows = await db
    .selectFrom('staff_audit')
    .selectAll()
    .$if(before !== undefined, (query) => query.where('id', '<', before!))
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const entries = rows.slice(0, PAGE_SIZE).map((row) => ({ ...row, at: toInstant(row.at) }));
  return { entries, next: rows.length > PAGE_SIZE ? entries.at(-1)!.id : null };
}

export async function pruneAudit(db: Db): Promise<void> {
  await db
    .deleteFrom('staff_audit')
    .where('at', '<', Date.now() - KEPT_MS)
    .execute();
}
