import { Freshness } from '@storm/core/freshness';
import { Mode, ServerInfo } from '@storm/core/server-info';
import { SECOND, toInstant } from '@storm/core/time';
import { Gauge } from 'prom-client';
import { z } from 'zod';
import type { Alerts } from '../alerts/index.ts';
import type { Push } from '../push/index.ts';
import type { Context } from '../runtime/context.ts';
import { RecentTraffic } from '../runtime/http/traffic.ts';
import { appReleaseIn } from '../runtime/http/web-apps.ts';
import { ROLLBAR_URL } from '../runtime/log.ts';
import { readEnv } from '../runtime/settings.ts';
import { Canary, startWatchdog } from './watchdog.ts';

const Health = z.object({
  status: z.enum(['ok', 'failing']).describe('Whether warnings are getting through'),
  problems: z.array(z.string()),
  canary: Canary.nullable(),
  oldestWaitingPushSeconds: z
    .number()
    .nullable()
    .describe('0 with none waiting, and null while the queue cannot be read'),
  mode: Mode,
  requests: RecentTraffic,
  unreadAlerts: z.number().describe('Records of the last polls that could not be read'),
  sources: z.record(
    z.string(),
    Freshness.extend({ name: z.string(), problem: z.string().nullable(), unread: z.number().optional() }),
  ),
});

function registerMetrics({ api, metrics, sources, clock }: Context): void {
  metrics.registerMetric(api.traffic.refusals);
  metrics.registerMetric(api.traffic.latency);
  new Gauge({
    name: 'storm_source_age_seconds',
    help: 'Time since each source last gave a usable answer',
    labelNames: ['source'],
    registers: [metrics],
    collect() {
      for (const [source, { checkedAt }] of Object.entries(sources.health())) {
        this.set({ source }, checkedAt ? (clock.now() - Date.parse(checkedAt)) / SECOND : Infinity);
      }
    },
  });
  new Gauge({
    name: 'process_resident_memory_bytes',
    help: 'Memory held by this process and its worker threads',
    registers: [metrics],
    collect() {
      this.set(process.memoryUsage.rss());
    },
  });
}

export function serveHealth(context: Context, uses: { alerts: Alerts; push: Push }): void {
  const { api, env, settings, clock, sources, metrics, jobs, upstream } = context;
  const { mode } = settings;
  const { ROLLBAR_APP_TOKEN: accessToken } = readEnv(env, { ROLLBAR_APP_TOKEN: z.string().optional() });
  const errorReports =
    accessToken && mode !== 'drill' ? { accessToken, endpoint: upstream.locate(ROLLBAR_URL) } : undefined;
  const watchdog = startWatchdog(context, uses);
  registerMetrics(context);

  let reachesSources = true;
  jobs.every('notice-isolation', SECOND, async () => {
    const all = Object.values(sources.health());
    const reached = reachesSources;
    reachesSources =
      all.some(({ state }) => state === 'fresh') ||
      all.filter(({ problem }) => problem).length < all.length / 2;
    if (reached && !reachesSources) {
      // For the person at the terminal. The log already has each source's failure.
      console.warn(
        'No weather source can be reached. Check the network, or run `npm run demo` for a drill that needs none.',
      );
    }
  });

  /** The answer of this moment, which no cache may keep. */
  function answerNow<Reply>(
    path: string,
    summary: string,
    schema: z.ZodType<Reply>,
    answer: () => Reply,
  ): void {
    const response: Record<200, z.ZodType> = { 200: schema };
    api.get(
      path,
      { schema: { summary, response } },
      (_, reply) => void reply.header('cache-control', 'no-store').send(answer()),
    );
  }

  answerNow(
    '/live',
    'Whether this process answers, whatever its sources do',
    z.object({ live: z.boolean() }),
    () => ({ live: true }),
  );
  const appRelease = appReleaseIn(context.distDir);
  answerNow('/info', "The server's mode and clock", ServerInfo, () => ({
    mode,
    now: toInstant(clock.now()),
    reachesSources,
    appRelease,
    errorReports,
  }));
  answerNow('/health', 'Whether warnings get through, and the freshness of every source', Health, () => {
    const problems = watchdog.problems();
    const unread: Record<string, number> = uses.alerts.unread();
    const status = problems.length ? ('failing' as const) : ('ok' as const);
    return {
      status,
      problems,
      canary: watchdog.canary(),
      oldestWaitingPushSeconds: uses.push.oldestWaitingSeconds(),
      mode,
      requests: api.traffic.recent(),
      unreadAlerts: Object.values(unread).reduce((sum, count) => sum + count),
      sources: Object.fromEntries(
        Object.entries(sources.health()).map(([id, health]) => [id, { ...health, unread: unread[id] }]),
      ),
    };
  });
  api.get('/metrics', { schema: { summary: 'Prometheus metrics' } }, async (_, reply) =>
    reply
      .type(metrics.contentType)
      .header('cache-control', 'no-store')
      .send(await metrics.metrics()),
  );
}
