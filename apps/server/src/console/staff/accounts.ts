import type { Staff } from '@storm/core/console/staff';
import type { Updateable } from 'kysely';
import { audit } from '../audit.ts';
import type { AccountRow, Db } from '../tables.ts';
import { issueToken, revokeTokensOf } from './tokens.ts';

const OPERATOR = '(command line)';
const NO_CREDENTIALS = { password_hash: null, totp_secret: null, totp_step: 0, disabled: 0 } as const;

export function toStaff(account: AccountRow): Staff {
  return {
    username: account.username,
    name: account.name,
    hasPassword: account.password_hash !== null,
    hasSecondFactor: account.totp_secret !== null,
    testPhone: account.test_phone,
  };
}

export function findAccount(db: Db, username: string): Promise<AccountRow | undefined> {
  return db.selectFrom('staff_accounts').selectAll().where('username', '=', username).executeTakeFirst();
}

export function listAccounts(db: Db): Promise<AccountRow[]> {
  return db.selectFrom('staff_accounts').selectAll().orderBy('username').execute();
}

export async function changeAccount(db: Db, username: string, change: Updateable<AccountRow>): Promise<void> {
  await db.updateTable('staff_accounts').set(change).where('username', '=', username).execute();
}

/** An account starts without a password. Returns the token of its one-time link. */
export function addAccount(db: Db, username: string, name: string): Promise<string> {
  return db.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('staff_accounts')
      .values({ username, name, test_phone: null, ...NO_CREDENTIALS })
      .execute();
    await audit(transaction, OPERATOR, 'Added an account', `${username} (${name})`);
    return issueToken(transaction, 'link', username);
  });
}

/** Signs it out everywhere and clears its password and second factor. Returns the token of a new link. */
export function resetAccount(db: Db, username: string): Promise<string> {
  return db.transaction().execute(async (transaction) => {
    await changeAccount(transaction, username, NO_CREDENTIALS);
    await revokeTokensOf(transaction, username);
    await audit(transaction, OPERATOR, 'Reset an account', username);
    return issueToken(transaction, 'link', username);
  });
}

export function disableAccount(db: Db, username: string): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await changeAccount(transaction, username, { disabled: 1 });
    await revokeTokensOf(transaction, username);
    await audit(transaction, OPERATOR, 'Disabled an account', username);
  });
}

/** The token rides in the fragment, which browsers do not send, so no log holds it. */
export const signInLink = (origin: string, token: string): string => `${origin}/console/#link=${token}`;
