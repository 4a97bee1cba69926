import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chmodSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function program(name) {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a) : [];
  return versions.map((version) => join(DEBIAN_VERSIONS, version, 'bin', name)).find(existsSync) ?? name;
}

/** PostgreSQL refuses to run as root. */
function run(name, args) {
  const [command, ...rest] = [
    ...(process.getuid() === 0 ? ['runuser', '-u', 'postgres', '--'] : []),
    program(name),
  ];
  execFileSync(command, [...rest, ...args], { cwd: tmpdir(), stdio: ['ignore', 'ignore', 'inherit'] });
}

export async function freePort() {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** A throwaway cluster on loopback. `settings` are PostgreSQL's own. */
export async function startPostgres(settings = {}, { password } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'storm-postgres-'));
  chmodSync(folder, 0o777);
  const [data, port] = [join(folder, 'data'), await freePort()];
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    ...settings,
  })
    .map(([name, value]) => `-c ${name}=${String(value)}`)
    .join(' ');
  const start = () =>
    run('pg_ctl', ['start', '--wait', '-D', data, '-l', join(folder, 'log'), '-o', options]);
  const halt = () => run('pg_ctl', ['stop', '--wait', '-D', data, '-m', 'immediate']);
  const passwordFile = join(folder, 'password');
  if (password) writeFileSync(passwordFile, password);
  const auth = password ? ['--auth=scram-sha-256', `--pwfile=${passwordFile}`] : ['--auth=trust'];
  run('initdb', ['-D', data, '-U', 'postgres', ...auth, '--encoding=UTF8', '--no-sync']);
  start();
  return {
    url: `postgres://postgres${password ? `:${password}` : ''}@127.0.0.1:${port}/postgres`,
    halt,
    resume: start,
    remove() {
      if (existsSync(join(data, 'postmaster.pid'))) halt();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

/** Adds an empty database to a cluster and returns its address. */
export async function createDatabase(clusterUrl) {
  const name = `storm_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(name, clusterUrl).href;
}
