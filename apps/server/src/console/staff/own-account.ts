import { PasswordChange, PasswordProof, SecondFactorSetup } from '@storm/core/console/staff';
import type { FastifyReply } from 'fastify';
import type { Updateable } from 'kysely';
import type { Api } from '../../runtime/http/api.ts';
import { HttpError } from '../../runtime/http/errors.ts';
import { audit } from '../audit.ts';
import type { AccountRow, Db } from '../tables.ts';
import { changeAccount } from './accounts.ts';
import type { Attempt } from './attempts.ts';
import { hashPassword, isPasswordOf, offerSecondFactor, spendCode } from './credentials.ts';
import { accountOf, sessionTokenOf } from './sessions.ts';
import { revokeTokensOf } from './tokens.ts';

/** What staff change for themselves: their password and their second factor. */
export function serveOwnAccount(api: Api, db: Db, attempt: Attempt): void {
  /** A desk left signed in must not be enough to take the account over. */
  function provePassword(reply: FastifyReply, password: string): Promise<void> {
    return attempt(reply, async () => {
      if (await isPasswordOf(accountOf(reply.request), password)) return;
      throw new HttpError(400, 'wrong_credentials', 'That is not your current password.');
    });
  }

  /** Also ends the account's other sessions. */
  async function save(reply: FastifyReply, change: Updateable<AccountRow>, action: string): Promise<void> {
    const { username } = accountOf(reply.request);
    await db.transaction().execute(async (transaction) => {
      await changeAccount(transaction, username, change);
      await revokeTokensOf(transaction, username, sessionTokenOf(reply.request));
      await audit(transaction, username, action);
    });
    reply.code(204);
  }

  api.put('/account/password', { schema: { body: PasswordChange } }, async (request, reply) => {
    if (accountOf(request).password_hash) await provePassword(reply, request.body.current);
    await save(reply, { password_hash: await hashPassword(request.body.password) }, 'Set a password');
  });

  api.get('/account/second-factor', async (request) => offerSecondFactor(accountOf(request).username));

  api.put('/account/second-factor', { schema: { body: SecondFactorSetup } }, async (request, reply) => {
    const { password, secret, code } = request.body;
    await provePassword(reply, password);
    if (!(await spendCode(db, accountOf(request).username, secret, code))) {
      throw new HttpError(
        400,
        'wrong_code',
        "That code is wrong. Check the phone's clock and try the next one.",
      );
    }
    await save(reply, { totp_secret: secret }, 'Turned on the second factor');
  });

  api.delete('/account/second-factor', { schema: { body: PasswordProof } }, async (request, reply) => {
    await provePassword(reply, request.body.password);
    await save(reply, { totp_secret: null }, 'Turned off the second factor');
  });
}
