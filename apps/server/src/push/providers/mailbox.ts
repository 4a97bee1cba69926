import type { PushMessage } from '@storm/core/push/message';
import { SECOND } from '@storm/core/time';
import type { Clock } from '../../runtime/clock.ts';
import { hashOf } from '../devices/record.ts';
import type { PushDb } from '../tables.ts';
import { SENT, unanswered, type Provider } from './provider.ts';

/** Keeps pushes in the database until their owner collects them: the canary, or an app in a drill or a replay. */
export function mailboxProvider(db: PushDb, clock: Clock, { isPublic }: { isPublic: boolean }): Provider {
  return {
    name: 'mailbox',
    perSecond: 5000,
    accepts: (token) => isPublic && /^mailbox:[\w-]{16,64}$/.test(token),
    async send(pushes) {
      const rows = pushes.map(({ to, title, body, data, ttlSeconds }) => ({
        token_hash: hashOf(to),
        expires_at: clock.now() + ttlSeconds * SECOND,
        message: JSON.stringify({ title, body, data }),
      }));
      const outcome = await db
        .insertInto('push_mailbox')
        .values(rows)
        .execute()
        .then(() => SENT, unanswered);
      return pushes.map(() => outcome);
    },
    check: async () => 'needs no credentials',
  };
}

/** Empties a mailbox, oldest first. */
export async function collect(db: PushDb, token: string, now: number): Promise<PushMessage[]> {
  const rows = await db
    .deleteFrom('push_mailbox')
    .where('token_hash', '=', hashOf(token))
    .returningAll()
    .execute();
  return rows
    .filter(({ expires_at }) => expires_at > now)
    .sort((a, b) => a.id - b.id)
    .map(({ message }) => JSON.parse(message));
}
