import { groupBy } from '@storm/core/group-by';
import type { ProviderName } from '@storm/core/push/registration';
import type { PushContext } from '../context.ts';
import { CATCH_UP_LABEL, type Draft } from '../notices.ts';
import type { PushDb } from '../tables.ts';
import type { Recipient } from './rechecks.ts';

/** Stores a notice whose recipients are known already, and queues its pushes. */
export async function queueCatchUp(
  { notices, outbox }: PushContext,
  db: PushDb,
  draft: Draft,
  recipients: (Recipient & { provider: ProviderName })[],
): Promise<void> {
  const notice = await notices.add(db, { ...draft, label: CATCH_UP_LABEL }, recipients.length);
  await outbox.add(
    db,
    notice!,
    groupBy(recipients, ({ provider }) => provider),
  );
}
