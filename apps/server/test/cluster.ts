import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Agent, fetch, request } from 'undici';
import { freePort } from './postgres.ts';

const TEMPLATE = join(import.meta.dirname, '../../../deploy/nginx.conf.template');
const COMPOSE = join(import.meta.dirname, '../../../compose.yaml');

/** A process as compose.yaml names one to nginx, with the same options. */
function serverLine({ url }) {
  const [, options] = readFileSync(COMPOSE, 'utf8').match(/server server-1:8080([^;]*);/);
  return `server ${new URL(url).host}${options};`;
}

/** nginx on loopback with the shipped configuration and a throwaway certificate, in front of `servers`. */
export async function startProxy(servers) {
  // In memory, as compose.yaml has it. On the database's disk, nginx would wait for each of its commits.
  const folder = mkdtempSync('/dev/shm/storm-proxy-');
  chmodSync(folder, 0o755);
  const inFolder = (name) => join(folder, name);
  const certify = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...certify.split(' '), '-keyout', 'privkey.pem', '-out', 'fullchain.pem'], {
    cwd: folder,
    stdio: 'ignore',
  });

  const values = {
    HTTP_LISTEN: `127.0.0.1:${await freePort()}`,
    HTTPS_LISTEN: `127.0.0.1:${await freePort()}`,
    SERVERS: servers.map(serverLine).join(' '),
    CERTIFICATES: folder,
    CACHE: folder,
    WORKERS: 'auto',
    ACCESS_LOG: inFolder('access.log'),
  };
  const config = readFileSync(TEMPLATE, 'utf8').replace(/\$\{(\w+)\}/g, (_, name) => values[name]);
  writeFileSync(inFolder('nginx.conf'), config);

  const nginx = spawn('/usr/sbin/nginx', ['-e', 'stderr', '-g', 'daemon off;', '-c', inFolder('nginx.conf')]);
  let errors = '';
  nginx.stderr.on('data', (text) => (errors += text));
  const url = `https://${values.HTTPS_LISTEN}`;
  const dispatcher = new Agent({ connect: { ca: readFileSync(inFolder('fullchain.pem')) } });
  const ask = (path, options) => fetch(url + path, { ...options, dispatcher });
  while (!(await ask('/live').catch(() => false))) {
    if (nginx.exitCode !== null) throw new Error(`nginx ended: ${errors}`);
    await sleep(50);
  }
  return {
    url,
    certificate: inFolder('fullchain.pem'),
    ask,
    /** Reads a compressed reply without unpacking it, which leaves the machine to the servers. */
    async statusOf(path, { headers, ...options }) {
      const reply = await request(url + path, {
        ...options,
        headers: { ...headers, 'accept-encoding': 'gzip' },
        dispatcher,
      });
      await reply.body.dump({ limit: 2 ** 24 });
      return reply.statusCode;
    },
    logs: () => readFileSync(values.ACCESS_LOG, 'utf8') + errors,
    async stop() {
      await dispatcher.destroy();
      nginx.kill();
      await once(nginx, 'close');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
