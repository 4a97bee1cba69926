import type { PushKind, PushSource } from '@storm/core/push/kinds';
import type { PushProgress } from '@storm/core/push/progress';
import type { PushContext } from './context.ts';
import { CATCH_UP_LABEL } from './notices.ts';
import type { PushDb } from './tables.ts';

const LATEST_LISTED = 50;
/** A summer afternoon makes one for every storm cell. */
const LATEST_RADAR_LISTED = 5;
/** Each is for a few phones, and they would crowd out the pushes that staff want to follow. */
const UNLISTED: PushKind[] = ['summary', 'test', 'canary'];

function noticeRows(db: PushDb, names: readonly string[] | undefined) {
  const all = db
    .selectFrom('push_notices')
    .select(['name', 'kind', 'source', 'label', 'created_at', 'expires_at', 'match_due_at', 'stopped'])
    .select(['matched', 'sent', 'failed', 'held', 'held_until', 'passed_over'])
    // In the same query, so that no phone is missed on its way from the rechecks to the queue.
    .select(({ exists, selectFrom }) =>
      exists(
        selectFrom('push_rechecks').select('notice_id').whereRef('notice_id', '=', 'push_notices.id'),
      ).as('has_rechecks'),
    )
    .orderBy('id', 'desc');
  if (names) return all.where('name', 'in', names).execute();
  const latestRadar = db
    .selectFrom('push_notices')
    .select('id')
    .where('source', '=', 'radar')
    .where('matched', '>', 0)
    .orderBy('id', 'desc')
    .limit(LATEST_RADAR_LISTED);
  return all
    .where('kind', 'not in', UNLISTED)
    .where('label', '!=', CATCH_UP_LABEL)
    .where((row) => row.or([row('matched', '>', 0), row('held', '>', 0)]))
    .where((row) => row.or([row('source', '!=', 'radar'), row('id', 'in', latestRadar)]))
    .limit(LATEST_LISTED)
    .execute();
}

type NoticeRow = Awaited<ReturnType<typeof noticeRows>>[number];

function stateOf(row: NoticeRow, now: number): PushProgress['state'] {
  if (row.stopped) return 'stopped';
  const isCurrent = row.expires_at > now;
  if (isCurrent && row.match_due_at !== null) return 'matching';
  if (row.sent + row.failed < row.matched) return 'sending';
  return isCurrent && row.held > 0 && (row.has_rechecks || row.held_until > now) ? 'held' : 'done';
}

/** Of the notices with these names, or of the latest ones of every kind. Newest first. */
export async function progressOf(
  { db, clock }: PushContext,
  names?: readonly string[],
): Promise<PushProgress[]> {
  if (names?.length === 0) return [];
  return (await noticeRows(db, names)).map((row) => {
    const { name, label, matched, sent, failed, held } = row;
    return {
      id: name,
      kind: row.kind as PushKind,
      source: row.source as PushSource,
      label,
      startedAt: row.created_at,
      state: stateOf(row, clock.now()),
      matched,
      sent,
      failed,
      waiting: matched - sent - failed,
      // A notice that was matched before the column existed has released phones that it never counted.
      held: Math.max(0, held),
      passedOver: JSON.parse(row.passed_over),
    };
  });
}
