import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inject, onTestFinished } from 'vitest';
import { createApp } from '../src/app.ts';
import { openContext } from '../src/open-context.ts';
import { createDatabase } from './postgres.ts';
import { DIST_DIR, UNPACED } from './process.ts';

/** Nothing listens here, so a test that gives no mirror finds every source down. */
const DEAD_MIRROR = 'http://127.0.0.1:9';

export function fakeClock(start = '2024-10-09T20:50:00Z') {
  let time = Date.parse(start);
  return {
    now: () => time,
    wallNow: () => Date.now(),
    advance: (ms) => void (time += ms),
    set: (instant) => void (time = new Date(instant).getTime()),
  };
}

/** Settings for an empty store: SQLite, or PostgreSQL under `test:postgres`. Reuse them to play a restart. */
export async function emptyStore() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'storm-test-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true, force: true }));
  const cluster = inject('postgresUrl');
  return { DATA_DIR, ...(cluster && { DATABASE_URL: await createDatabase(cluster) }) };
}

async function optionsFor({ mirror = DEAD_MIRROR, store, env, clock = fakeClock(), drill } = {}) {
  const logs = [];
  const logTo = { write: (line) => logs.push(JSON.parse(line)) };
  const settings = { ...UNPACED, UPSTREAM_MIRROR: mirror, ...(store ?? (await emptyStore())), ...env };
  return { env: settings, distDir: DIST_DIR, clock, logTo, logs, drill };
}

/**
 * The whole server in this process, closed when the test ends. No timer runs: move `clock`, then call
 * `sources.poll(id)` or `jobs.run(name)`. Takes `{ mirror, store, env, clock, drill }`, all optional.
 */
export async function testServer(given = {}) {
  const options = await optionsFor(given);
  const app = await createApp(options);
  onTestFinished(() => app.close());
  return {
    ...app,
    logs: options.logs,
    get: (url, headers) => app.api.inject({ url, headers }),
    post: (url, payload, headers) => app.api.inject({ method: 'POST', url, payload, headers }),
    json: async (url) => (await app.api.inject(url)).json(),
  };
}

/** Like `testServer`, but with no subject on it. */
export async function testContext(given = {}) {
  const options = await optionsFor(given);
  const context = await openContext(options);
  onTestFinished(() => context.jobs.stop());
  return { ...context, logs: options.logs };
}

/** Stands in for the console's records, given as lists by kind. */
export const staffRecords = (byKind) => ({ all: (kind) => byKind[kind] ?? [] });
