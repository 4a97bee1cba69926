// The files of deploy/one-server, through the real Caddy and systemd's own check.
import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Agent, fetch } from 'undici';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from './postgres.ts';
import { testServer } from './server.ts';

const shipped = (name) => join(import.meta.dirname, '../../../deploy/one-server', name);

/** For `localhost` Caddy signs with its own authority. Only its ports, and trusting that authority, are changed. */
async function startCaddy(serverAddress) {
  const folder = mkdtempSync(join(tmpdir(), 'storm-caddy-'));
  const port = await freePort();
  const url = `https://localhost:${port}`;
  const env = {
    PATH: process.env.PATH,
    HOME: folder,
    XDG_DATA_HOME: folder,
    PUBLIC_URL: url,
    SERVER_ADDRESS: serverAddress,
  };
  const config = JSON.parse(execFileSync('caddy', ['adapt', '--config', shipped('Caddyfile')], { env }));
  config.apps.http.http_port = await freePort();
  config.apps.http.servers.srv0.listen = [`127.0.0.1:${port}`];
  config.apps.pki = { certificate_authorities: { local: { install_trust: false } } };
  writeFileSync(join(folder, 'caddy.json'), JSON.stringify(config));

  const caddy = spawn('caddy', ['run', '--config', join(folder, 'caddy.json')], { env });
  let log = '';
  caddy.stderr.on('data', (text) => (log += text));
  onTestFinished(async () => {
    caddy.kill('SIGKILL');
    await once(caddy, 'close');
    rmSync(folder, { recursive: true });
  });
  const root = join(folder, 'caddy/pki/authorities/local/root.crt');
  await expect.poll(() => existsSync(root), { timeout: 30_000 }).toBe(true);
  const dispatcher = new Agent({ connect: { ca: readFileSync(root) } });
  const ask = (path, options) => fetch(url + path, { ...options, dispatcher });
  await expect.poll(async () => (await ask('/live')).status, { timeout: 30_000 }).toBe(200);
  return { url, ask, plainUrl: `http://localhost:${config.apps.http.http_port}`, log: () => log };
}

test('Caddy serves the server over TLS, hides its metrics and logs no place', async () => {
  const server = await testServer({ env: { TRUST_PROXY: 'loopback' } });
  let sender;
  server.api.get('/sender', (request) => ({ ip: (sender = request.ip) }));
  const caddy = await startCaddy(new URL(await server.api.listen({ host: '127.0.0.1', port: 0 })).host);

  expect(await (await caddy.ask('/alerts?lat=27.951&lon=-82.457')).json()).toMatchObject({ alerts: [] });
  expect((await caddy.ask('/metrics')).status).toBe(404);
  const plain = await fetch(`${caddy.plainUrl}/app/`, { redirect: 'manual' });
  expect(plain.headers.get('location')).toMatch(/^https:\/\/localhost\b.*\/app\/$/);

  await caddy.ask('/sender', { headers: { 'x-forwarded-for': '203.0.113.9' } });
  expect(sender).toBe('127.0.0.1');

  server.api.server.on('request', (request) => request.method === 'POST' && request.socket.destroy());
  expect((await caddy.ask('/status?lat=27.951&lon=-82.457', { method: 'POST', body: '{}' })).status).toBe(
    502,
  );
  await expect.poll(caddy.log).toContain('"status":502');
  expect(caddy.log()).not.toContain('27.951');
});

test('systemd finds no fault in the unit', () => {
  const { status, stderr } = spawnSync('systemd-analyze', ['verify', shipped('storm-radar-alert.service')], {
    encoding: 'utf8',
  });
  expect([status, stderr.split('\n').filter((line) => line.includes('storm-radar-alert'))]).toEqual([0, []]);
});
