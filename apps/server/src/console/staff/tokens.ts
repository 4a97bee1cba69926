import { randomBytes } from 'node:crypto';
import { DAY, HOUR } from '@storm/core/time';
import { fullDigestOf } from '../../runtime/digest.ts';
import type { AccountRow, Db } from '../tables.ts';

/** A session outlasts a 12-hour shift and its handover. */
export const LIFETIME_MS = { session: 16 * HOUR, link: DAY } as const;
type Kind = keyof typeof LIFETIME_MS;

/** Only the digest is stored, so a copy of the database signs nobody in. */
export async function issueToken(db: Db, kind: Kind, username: string): Promise<string> {
  const token = randomBytes(24).toString('base64url');
  await db
    .insertInto('staff_tokens')
    .values({ digest: fullDigestOf(token), kind, username, expires_at: Date.now() + LIFETIME_MS[kind] })
    .execute();
  return token;
}

export function holderOf(db: Db, kind: Kind, token: string): Promise<AccountRow | undefined> {
  return db
    .selectFrom('staff_tokens')
    .innerJoin('staff_accounts', 'staff_accounts.username', 'staff_tokens.username')
    .selectAll('staff_accounts')
    .where('digest', '=', fullDigestOf(token))
    .where('kind', '=', kind)
    .where('expires_at', '>', Date.now())
    .where('disabled', '=', 0)
    .executeTakeFirst();
}

/** True for the one caller that ended it. */
export async function revokeToken(db: Db, token: string): Promise<boolean> {
  const result = await db
    .deleteFrom('staff_tokens')
    .where('digest', '=', fullDigestOf(token))
    .executeTakeFirst();
  return result.numDeletedRows > 0;
}

export async function revokeTokensOf(db: Db, username: string, except = ''): Promise<void> {
  await db
    .deleteFrom('staff_tokens')
    .where('username', '=', username)
    .where('digest', '!=', fullDigestOf(except))
    .execute();
}

export async function pruneTokens(db: Db): Promise<void> {
  await db.deleteFrom('staff_tokens').where('expires_at', '<', Date.now()).execute();
}
