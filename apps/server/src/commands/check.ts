import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Freshness } from '@storm/core/freshness';
import pg from 'pg';
import pLimit from 'p-limit';
import { createApp, type App } from '../app.ts';
import type { ServerOptions } from '../open-context.ts';
import { ROLLBAR_URL } from '../runtime/log.ts';
import { reasonOf } from '../runtime/polling/source.ts';
import { readSettings, type Env } from '../runtime/settings.ts';
import { readiness, readinessLines } from './readiness.ts';

/** Resolves with what the service gave, or throws why it gave nothing. */
type Check = () => Promise<string>;

const AT_ONCE = 4;
const JSON_BODY = { method: 'POST', headers: { 'content-type': 'application/json' } } as const;

function describe(value: unknown): string {
  if (Array.isArray(value)) return `${value.length} records`;
  const counts = Object.entries(value ?? {}).flatMap(([name, field]) =>
    Array.isArray(field) ? `${field.length} ${name}` : name === 'count' ? `${field} records` : [],
  );
  return counts.join(', ') || 'answered';
}

function sourceChecks({ sources }: App, leftOut: ReadonlyMap<string, string>): [string, Check][] {
  return Object.keys(sources.health()).map((id) => [
    id,
    async () => {
      await sources.poll(id);
      const { problem } = sources.health()[id]!;
      if (problem) throw new Error(problem);
      return describe(sources.latest(id)) + (leftOut.get(id) ?? '');
    },
  ]);
}

/** Services that are called only when someone asks are tried through the routes that use them. */
function onDemandChecks({ api }: App): [string, Check][] {
  async function ask<Reply>(url: string, payload?: object): Promise<Reply> {
    const reply = (await api.inject({ method: payload ? 'POST' : 'GET', url, payload })).json<
      Reply & { freshness: Freshness }
    >();
    if (reply.freshness.state !== 'fresh') throw new Error('gave no usable answer');
    return reply;
  }
  return [
    [
      'nws-observations',
      async () =>
        `${(await ask<{ temperatureF: number }>('/conditions?lat=27.95&lon=-82.46')).temperatureF} °F in Tampa`,
    ],
    ['nws-forecast', async () => describe(await ask('/forecast?lat=27.95&lon=-82.46'))],
    [
      'census-geocoder',
      async () => describe(await ask('/addresses', { address: '400 S Monroe St, Tallahassee, FL 32399' })),
    ],
  ];
}

function streamChecks({ radio, upstream }: App): [string, Check][] {
  const partners = radio.stations().filter(({ isRepeater }) => !isRepeater);
  return partners.map(({ id, streamUrl }) => [
    `stream-${id}`,
    async () => {
      const { status, headers } = await upstream.request(streamUrl, { headersOnly: true });
      const type = headers.get('content-type') ?? 'no type';
      if (status !== 200 || !/audio|mpegurl|ogg/i.test(type))
        throw new Error(`answered ${status} with ${type}`);
      return type;
    },
  ]);
}

function operatorChecks(
  { upstream }: App,
  { DATABASE_URL, OPERATOR_WEBHOOK, ROLLBAR_TOKEN }: Env,
): [string, Check][] {
  const text = 'Storm Radar Alert: this is the source check. Nothing is wrong.';
  async function post(url: string, body: object): Promise<string> {
    await upstream.bytes(url, { ...JSON_BODY, body: JSON.stringify(body) });
    return 'took a test message';
  }
  async function connect(connectionString: string): Promise<string> {
    const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
    await client.connect();
    await client.end();
    return 'connected';
  }
  const item = {
    access_token: ROLLBAR_TOKEN,
    data: { environment: 'check', level: 'info', body: { message: { body: text } } },
  };
  const checks: [string, Check | '' | undefined][] = [
    ['database', DATABASE_URL && (() => connect(DATABASE_URL))],
    [
      'operator-webhook',
      OPERATOR_WEBHOOK && (() => post(OPERATOR_WEBHOOK, { text, status: 'ok', problems: [] })),
    ],
    ['rollbar', ROLLBAR_TOKEN && (() => post(ROLLBAR_URL, item))],
  ];
  return checks.filter((entry): entry is [string, Check] => Boolean(entry[1]));
}

/** Runs on a throwaway store, which has no phones to notify. Resolves to whether every service answered. */
export async function checkSources(options: ServerOptions, print: (line: string) => void): Promise<boolean> {
  readSettings(options.env);
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'storm-check-'));
  const env = {
    ...options.env,
    DATA_DIR,
    DATABASE_URL: undefined,
    ROLLBAR_TOKEN: undefined,
    LOG_LEVEL: 'warn',
  };
  // A source that has changed in part still answers, and only the log says what it lost.
  const leftOut = new Map<string, string>();
  function write(line: string): void {
    const { source, count, first } = JSON.parse(line) as { source: string; count?: number; first?: string };
    if (first) leftOut.set(source, `, but left out ${count}, such as ${first}`);
  }
  const outcomes = new Map<string, boolean>();
  function note(name: string, ok: boolean, detail: string): void {
    outcomes.set(name, ok);
    print(`${ok ? 'ok    ' : 'FAILED'} ${name.padEnd(26)} ${detail}`);
  }
  try {
    const app = await createApp({ ...options, env, logTo: { write } });
    const checks = [
      ...sourceChecks(app, leftOut),
      ...onDemandChecks(app),
      ...streamChecks(app),
      ...operatorChecks(app, options.env),
    ];
    await pLimit(AT_ONCE).map(checks, ([name, check]) =>
      check().then(
        (detail) => note(name, true, detail),
        (error: unknown) => note(name, false, reasonOf(error)),
      ),
    );
    const providers = await app.push.checkProviders();
    for (const { provider, ok, detail } of providers) note(`push-${provider}`, ok, detail);
    print(`${[...outcomes.values()].filter(Boolean).length} of ${outcomes.size} services answered.`);
    for (const line of readinessLines(await readiness(app, options.env, outcomes))) print(line);
    await app.close();
  } finally {
    rmSync(DATA_DIR, { recursive: true, force: true });
  }
  return [...outcomes.values()].every(Boolean);
}
