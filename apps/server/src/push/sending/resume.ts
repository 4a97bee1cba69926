import type { PushContext } from '../context.ts';

/**
 * Makes phones due a recheck that have been waiting for their provider: all of them once it has taken a push, and
 * until then one row at a time, whose retries find out when it is back. Resolves to whether it made any due.
 */
export async function resumeAfterOutage({ db, providerHealth }: PushContext): Promise<boolean> {
  const outages = await db
    .selectFrom('push_rechecks')
    .select(({ fn }) => ['awaits', fn.min('id').as('first'), fn.min('due_at').as('since')])
    .where('awaits', 'is not', null)
    .groupBy('awaits')
    .execute();
  let resumed = 0n;
  for (const { awaits, first, since } of outages) {
    const provider = awaits!;
    const workedAt = providerHealth.lastWorkedAt(provider);
    const waiting = db.updateTable('push_rechecks').set({ awaits: null }).where('awaits', '=', provider);
    const beingTried = db.selectFrom('push_batches').select('id').where('provider', '=', provider);
    const resuming =
      workedAt > since
        ? waiting.where('due_at', '<', workedAt)
        : waiting.where('id', '=', first).where(({ not, exists }) => not(exists(beingTried)));
    resumed += (await resuming.executeTakeFirst()).numUpdatedRows;
  }
  return resumed > 0n;
}
