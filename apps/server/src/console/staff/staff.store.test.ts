import { DAY, HOUR, MINUTE } from '@storm/core/time';
import { TOTP } from 'otpauth';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { DIST_DIR } from '../../../test/process.ts';
import { emptyStore, testServer } from '../../../test/server.ts';
import { consoleTab, signedIn, updateDraft } from '../../../test/staff.ts';
import { accountCommands } from '../commands.ts';
import { consoleTables } from '../tables.ts';

const PASSWORD = 'heron señal overpass';

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

const later = (ms) => vi.setSystemTime(Date.now() + ms);
const failure = (response) => [response.statusCode, response.json().code];

/** Runs `accounts ...` and returns what it prints. */
async function accounts(store, ...words) {
  const print = vi.spyOn(console, 'log').mockImplementation(() => {});
  const command = accountCommands({
    env: { ...store, UPSTREAM_MIRROR: 'http://127.0.0.1:9' },
    distDir: DIST_DIR,
  });
  await command.parseAsync(words, { from: 'user' });
  return print.mock.lastCall[0];
}

async function withPassword(given) {
  const server = await testServer(given);
  const ana = await signedIn(server);
  await ana.put('/account/password', { current: '', password: PASSWORD });
  return { server, ana };
}

async function signIn(server, values, from) {
  const tab = await consoleTab(server, from);
  return tab.post('/session', { username: 'ana', password: PASSWORD, ...values });
}

describe('accounts', () => {
  test("the command says when it makes a store, which may not be the server's", async () => {
    const { DATA_DIR } = await emptyStore();
    const warn = vi.spyOn(console, 'warn').mockImplementation(() => {});
    await accounts({ DATA_DIR }, 'add', 'ana', '--name', 'Ana Ruiz');
    await accounts({ DATA_DIR }, 'list');
    expect(warn).toHaveBeenCalledExactlyOnceWith(expect.stringContaining(`no store in ${DATA_DIR}`));
  });

  test('the command adds, disables and resets an account, and its links work once', async () => {
    const store = await emptyStore();
    const server = await testServer({ store });
    const tokenIn = (output) => output.match(/\/console\/#link=(\S+)/)[1];
    expect(await accounts(store, 'list')).toContain('no accounts yet');

    const token = tokenIn(await accounts(store, 'add', ' Ana ', '--name', 'Ana Ruiz'));
    await expect(accounts(store, 'add', 'ana', '--name', 'Another')).rejects.toThrow('ana exists already');
    expect(failure(await signIn(server, { password: 'anything' }))).toEqual([401, 'wrong_credentials']);
    const tab = await consoleTab(server);
    expect((await tab.post('/session/link', { token })).json().staff).toMatchObject({
      name: 'Ana Ruiz',
      hasPassword: false,
    });
    expect(failure(await (await consoleTab(server)).post('/session/link', { token }))).toEqual([
      401,
      'link_spent',
    ]);
    await tab.put('/account/password', { current: '', password: PASSWORD });
    expect(await accounts(store, 'list')).toBe('ana\tAna Ruiz\tpassword');

    await accounts(store, 'disable', 'ana');
    expect(failure(await tab.call('GET', '/desk'))).toEqual([401, 'signed_out']);
    expect(failure(await signIn(server))).toEqual([401, 'wrong_credentials']);

    const next = tokenIn(await accounts(store, 'reset', 'ana'));
    expect(failure(await signIn(server))).toEqual([401, 'wrong_credentials']);
    later(DAY + MINUTE);
    expect(failure(await (await consoleTab(server)).post('/session/link', { token: next }))).toEqual([
      401,
      'link_spent',
    ]);
    await expect(accounts(store, 'reset', 'nobody')).rejects.toThrow('no account named nobody');
  });

  test('a password is stored hashed, and works however the name and accents were typed', async () => {
    const { server, ana } = await withPassword();
    const db = await consoleTables(server.store);
    const stored = JSON.stringify([
      await db.selectFrom('staff_accounts').selectAll().execute(),
      await db.selectFrom('staff_tokens').selectAll().execute(),
    ]);
    expect(stored).toContain('$argon2id$');
    expect(stored).not.toContain('heron');
    expect(stored).not.toContain(ana.cookies.storm_session);
    expect(
      (await signIn(server, { username: ' ANA ', password: PASSWORD.normalize('NFD') })).statusCode,
    ).toBe(200);
    expect(failure(await signIn(server, { username: 'a\0b' }))).toEqual([401, 'wrong_credentials']);
  });

  test('changing a password takes the current one and ends the other sessions', async () => {
    const { server, ana } = await withPassword();
    const other = await consoleTab(server);
    await other.post('/session', { username: 'ana', password: PASSWORD });
    const change = (values) =>
      ana.put('/account/password', { current: PASSWORD, password: 'a new long password', ...values });
    expect(failure(await change({ current: 'guess' }))).toEqual([400, 'wrong_credentials']);
    expect((await change({ password: 'short' })).json().message).toBe(
      'password: Use at least 12 characters.',
    );
    expect((await change()).statusCode).toBe(204);
    expect((await other.call('GET', '/desk')).statusCode).toBe(401);
    expect((await ana.call('GET', '/desk')).statusCode).toBe(200);
  });

  test('with a second factor, signing in takes a code, and each code works once', async () => {
    const { server, ana } = await withPassword();
    const { secret } = await ana.json('/account/second-factor');
    const code = (afterMs = 0) => new TOTP({ secret }).generate({ timestamp: Date.now() + afterMs });
    const turnOn = (given) => ana.put('/account/second-factor', { secret, password: PASSWORD, code: given });
    expect(failure(await turnOn(code(HOUR)))).toEqual([400, 'wrong_code']);
    expect((await turnOn(code())).statusCode).toBe(204);

    later(2 * MINUTE);
    const current = code();
    expect(failure(await signIn(server))).toEqual([401, 'code_needed']);
    expect(failure(await signIn(server, { code: 'ééé' }))).toEqual([401, 'wrong_code']);
    expect((await signIn(server, { code: current.replace(/^.../, '$& ') })).statusCode).toBe(200);
    expect(failure(await signIn(server, { code: current }))).toEqual([401, 'wrong_code']);
  });
});

describe('sessions', () => {
  test('the cookie is hidden from scripts and other sites, and ends after 16 hours or a sign-out', async () => {
    const { server, ana } = await withPassword({ env: { PUBLIC_URL: 'https://storm.example' } });
    const { cookies } = await signIn(server);
    expect(cookies.find(({ name }) => name === 'storm_session')).toMatchObject({
      httpOnly: true,
      secure: true,
      sameSite: 'Strict',
      path: '/console',
    });
    const leaving = await signedIn(server, 'bo', 'Bo');
    const copied = await consoleTab(server, { cookies: { ...leaving.cookies } });
    await leaving.call('DELETE', '/session');
    expect((await copied.call('GET', '/desk')).statusCode).toBe(401);

    later(15 * HOUR);
    expect((await ana.call('GET', '/desk')).statusCode).toBe(200);
    later(2 * HOUR);
    expect((await ana.call('GET', '/desk')).statusCode).toBe(401);
  });

  test('without a session nothing is read or written, and without its CSRF token nothing is written', async () => {
    const server = await testServer();
    const [ana, bo, stranger] = [
      await signedIn(server),
      await signedIn(server, 'bo', 'Bo'),
      await consoleTab(server),
    ];
    const id = 'a'.repeat(20);
    const writes = [
      ...[
        '/bulletins',
        `/bulletins/${id}/approve`,
        `/bulletins/${id}/decline`,
        '/reviews',
        '/tests',
        '/clips',
        '/pushes/stop',
      ].map((path) => ['POST', path]),
      ...['/edits', '/account/password', '/account/second-factor'].map((path) => ['PUT', path]),
      ...['/edits', '/account/second-factor', '/session'].map((path) => ['DELETE', path]),
    ];
    const reads = [
      '/desk',
      '/updates',
      '/pushes',
      '/audit',
      '/cells',
      '/features?q=a',
      '/zones/12103',
      `/clips/${id}`,
    ];
    const body = { id, draft: updateDraft({ push: false }) };
    for (const path of reads)
      expect([path, (await stranger.call('GET', path)).statusCode]).toEqual([path, 401]);
    for (const [method, path] of writes) {
      const statuses = [
        await stranger.call(method, path, body),
        await ana.call(method, path, body, { 'x-csrf-token': '' }),
        await ana.call(method, path, body, { 'x-csrf-token': bo.csrfToken }),
      ].map(({ statusCode }) => statusCode);
      expect([path, ...statuses]).toEqual([path, 401, 403, 403]);
    }
    expect(await ana.json('/updates')).toEqual([]);
  });

  test('five failures block an address from an account in every process, for 15 minutes', async () => {
    const store = await emptyStore();
    const { server, ana } = await withPassword({ store });
    const second = await testServer({ store });
    const guesses = await Promise.all(
      [server, second, server, second, server, second, server].map((each) =>
        signIn(each, { password: 'guess' }),
      ),
    );
    expect(guesses.map(({ statusCode }) => statusCode).sort()).toEqual([401, 401, 401, 401, 401, 429, 429]);
    expect((await signIn(second)).json().message).toBe('Too many failed attempts. Try again in 15 min.');
    expect((await signIn(server, {}, { remoteAddress: '127.0.0.2' })).statusCode).toBe(200);

    later(16 * MINUTE);
    for (let times = 0; times < 6; times++) expect((await signIn(server)).statusCode).toBe(200);
    const { entries } = await ana.json('/audit');
    expect(entries.filter(({ action }) => action === 'Failed to sign in')).toHaveLength(5);
    expect(JSON.stringify(entries)).not.toContain('guess');
  });
});
