import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const DIST_DIR = join(import.meta.dirname, '../../../dist');

/** A mirror has no rate limit unless a test plays one. */
export const UNPACED = { NWS_REQUESTS_PER_SECOND: '100000' };

/** Runs the built server as its own process on a free port: `start` behind a mirror, or `demo`. */
export async function spawnServer(command, settings = {}, distDir = DIST_DIR) {
  if (command !== 'demo' && !settings.UPSTREAM_MIRROR) throw new Error('A test server needs UPSTREAM_MIRROR');
  const scratch = mkdtempSync(join(tmpdir(), 'storm-process-'));
  const env = { PATH: process.env.PATH, PORT: '0', DATA_DIR: scratch, ...UNPACED, ...settings };
  const child = spawn(join(distDir, 'cli.js'), [command], { env });
  const exited = once(child, 'close').then(() => rmSync(scratch, { recursive: true, force: true }));
  let output = '';
  const url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (text) => resolveOnAddress((output += text), resolve));
    }
    void exited.then(() => reject(new Error(`The server ended: ${output}`)));
  });
  async function untilSources(are) {
    let sources;
    for (let tries = 0; tries < 1200; tries++) {
      ({ sources } = await (await fetch(`${url}/health`)).json());
      if (are(sources)) return;
      await sleep(100);
    }
    throw new Error(`The sources never got there: ${JSON.stringify(sources)}\n${output}`);
  }
  return {
    url,
    env,
    pid: child.pid,
    output: () => output,
    /** Resolves once each of these sources has answered. */
    sourcesReady: (...ids) => untilSources((sources) => ids.every((id) => sources[id]?.state === 'fresh')),
    /** Resolves once every source has answered or failed. */
    settled: () =>
      untilSources((sources) =>
        Object.values(sources).every(({ checkedAt, problem }) => checkedAt ?? problem),
      ),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}

function resolveOnAddress(output, resolve) {
  const [, address] = output.match(/App: (http:\S+)\/app\//) ?? [];
  if (address) resolve(address);
}
