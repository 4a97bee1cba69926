import { randomBytes } from 'node:crypto';
import cookie, { type CookieSerializeOptions } from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import { LinkSignIn, SignIn, type Session } from '@storm/core/console/staff';
import { SECOND } from '@storm/core/time';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../../runtime/context.ts';
import type { Api } from '../../runtime/http/api.ts';
import { HttpError } from '../../runtime/http/errors.ts';
import { audit } from '../audit.ts';
import type { AccountRow, Db } from '../tables.ts';
import { findAccount, toStaff } from './accounts.ts';
import type { Attempt } from './attempts.ts';
import { isPasswordOf, spendCode } from './credentials.ts';
import { holderOf, issueToken, LIFETIME_MS, revokeToken } from './tokens.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Who is signed in. Only the console's routes have it. */
    account?: AccountRow;
    /** The store's secret for CSRF tokens. It is read on first use, so that a process can start without it. */
    csrfKey?: string;
  }
  interface FastifyContextConfig {
    /** Every other route of the console needs a session. */
    beforeSignIn?: boolean;
  }
}

const SESSION_COOKIE = 'storm_session';
const BEFORE_SIGN_IN = { beforeSignIn: true };

export const sessionTokenOf = (request: FastifyRequest): string => request.cookies[SESSION_COOKIE] ?? 'none';

/** The person behind a request to a route that needs a session. */
export const accountOf = (request: FastifyRequest): AccountRow => request.account!;

const csrfUserOf = ({ csrfKey }: FastifyRequest, sessionToken: string): string =>
  `${csrfKey!} ${sessionToken}`;

/** Puts every route of `api` behind a session and, unless it only reads, a CSRF token bound to that session. */
export async function guard(api: Api, db: Db, { store, settings }: Context): Promise<void> {
  const cookieOpts: CookieSerializeOptions = {
    path: '/console',
    httpOnly: true,
    sameSite: 'strict',
    secure: settings.publicUrl?.startsWith('https:') || 'auto',
  };
  await api.register(cookie, { parseOptions: cookieOpts });
  await api.register(csrfProtection, {
    cookieKey: 'storm_csrf',
    cookieOpts,
    getUserInfo: (request) => csrfUserOf(request, sessionTokenOf(request)),
    // Only a label: the secret is in the user info, which the token signs.
    csrfOpts: { hmacKey: 'console-csrf' },
  });
  api.decorateRequest('account');
  api.decorateRequest('csrfKey');
  let csrfKey: string | undefined;
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    request.csrfKey = csrfKey ??= await store.fact('console-csrf-key', () => randomBytes(32).toString('hex'));
    request.account = await holderOf(db, 'session', sessionTokenOf(request));
    if (!request.account && !request.routeOptions.config.beforeSignIn) {
      throw new HttpError(401, 'signed_out', 'Sign in first.');
    }
  });
  api.addHook('onRequest', (request, reply, done) =>
    ['GET', 'HEAD'].includes(request.method) ? done() : api.csrfProtection(request, reply, done),
  );
}

function sessionFor(reply: FastifyReply, account: AccountRow | undefined, token: string): Session {
  return {
    staff: account ? toStaff(account) : null,
    csrfToken: reply.generateCsrf({ userInfo: csrfUserOf(reply.request, token) }),
  };
}

export function serveSessions(api: Api, db: Db, attempt: Attempt): void {
  async function begin(reply: FastifyReply, account: AccountRow, how: string): Promise<Session> {
    const token = await issueToken(db, 'session', account.username);
    await audit(db, account.username, 'Signed in', how);
    reply.setCookie(SESSION_COOKIE, token, { maxAge: LIFETIME_MS.session / SECOND });
    return sessionFor(reply, account, token);
  }

  async function checkCredentials({ username, password, code }: SignIn): Promise<AccountRow> {
    const account = await findAccount(db, username);
    if (!(await isPasswordOf(account, password)) || !account || account.disabled) {
      // An unknown username stays out of the log: it is often a password typed in the wrong box.
      if (account) await audit(db, username, 'Failed to sign in', 'Wrong password or disabled account');
      throw new HttpError(401, 'wrong_credentials', 'The username or password is wrong.');
    }
    if (account.totp_secret && code && !(await spendCode(db, username, account.totp_secret, code))) {
      await audit(db, username, 'Failed to sign in', 'Wrong code');
      throw new HttpError(401, 'wrong_code', 'That code is wrong or was already used. Enter the next one.');
    }
    return account;
  }

  api.get('/session', { config: BEFORE_SIGN_IN }, async (request, reply) =>
    sessionFor(reply, request.account, sessionTokenOf(request)),
  );

  api.post('/session', { config: BEFORE_SIGN_IN, schema: { body: SignIn } }, async ({ body }, reply) => {
    const account = await attempt(reply, () => checkCredentials(body));
    if (account.totp_secret && !body.code) {
      throw new HttpError(401, 'code_needed', 'Enter the code from your authenticator app.');
    }
    return begin(reply, account, account.totp_secret ? 'Password and code' : 'Password');
  });

  api.post(
    '/session/link',
    { config: BEFORE_SIGN_IN, schema: { body: LinkSignIn } },
    async ({ body }, reply) => {
      const account = await attempt(reply, async () => {
        const holder = await holderOf(db, 'link', body.token);
        if (holder && (await revokeToken(db, body.token))) return holder;
        throw new HttpError(
          401,
          'link_spent',
          'This link was already used or has expired. Ask for a new one.',
        );
      });
      return begin(reply, account, 'One-time link');
    },
  );

  api.delete('/session', async (request, reply) => {
    await revokeToken(db, sessionTokenOf(request));
    await audit(db, accountOf(request).username, 'Signed out');
    return reply.clearCookie(SESSION_COOKIE).code(204).send();
  });
}
