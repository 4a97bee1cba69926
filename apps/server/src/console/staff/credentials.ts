import { hash, verify } from '@node-rs/argon2';
import type { SecondFactorOffer } from '@storm/core/console/staff';
import { TOTP } from 'otpauth';
import type { AccountRow, Db } from '../tables.ts';

/** Argon2id at the library's default cost, which is OWASP's: 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => hash(password);

export async function isPasswordOf(account: AccountRow | undefined, password: string): Promise<boolean> {
  if (account?.password_hash) return verify(account.password_hash, password);
  // The same work either way, so that the delay does not tell which usernames exist.
  await hashPassword(password);
  return false;
}

export function offerSecondFactor(username: string): SecondFactorOffer {
  const totp = new TOTP({ issuer: 'Storm Radar Alert', label: username });
  return { secret: totp.secret.base32, uri: totp.toString() };
}

/** Accepts a code once, from this 30-second step or a neighbouring one. */
export async function spendCode(db: Db, username: string, secret: string, code: string): Promise<boolean> {
  const [totp, timestamp] = [new TOTP({ secret }), Date.now()];
  const drift = /^\d{6}$/.test(code) ? totp.validate({ token: code, timestamp, window: 1 }) : null;
  if (drift === null) return false;
  const step = totp.counter({ timestamp }) + drift;
  const { numUpdatedRows } = await db
    .updateTable('staff_accounts')
    .set({ totp_step: step })
    .where('username', '=', username)
    .where('totp_step', '<', step)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}
