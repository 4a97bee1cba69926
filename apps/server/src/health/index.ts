import { Freshness } from '@storm/core/freshness';
import { Mode, ServerInfo } from '@storm/core/server-info';
import { SECOND, toInstant } from '@storm/core/time';
import { Gauge } from 'prom-client';
import { z } from 'zod';
import type { Context } from '../context.ts';

const Health = z.object({
  mode: Mode,
  sources: z.record(z.string(), Freshness.extend({ problem: z.string().nullable() })),
});

export function serveHealth({ api, settings: { mode }, clock, sources, metrics, jobs, log }: Context): void {
  function reachesSources(): boolean {
    const all = Object.values(sources.health());
    return all.some(({ state }) => state === 'fresh') || all.every(({ problem }) => problem === null);
  }

  let reached = true;
  jobs.every('notice-isolation', 5 * SECOND, async () => {
    const before = reached;
    reached = reachesSources();
    if (before && !reached) {
      log.warn(
        'No weather source can be reached. Check the network, or run `npm run demo` for a drill that needs none.',
      );
    }
  });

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

  api.get(
    '/info',
    { schema: { summary: "The server's mode and clock", response: { 200: ServerInfo } } },
    (_, reply) =>
      void reply
        .header('cache-control', 'no-store')
        .send({ mode, now: toInstant(clock.now()), reachesSources: reachesSources() }),
  );
  api.get(
    '/health',
    { schema: { summary: 'The freshness of every source', response: { 200: Health } } },
    (_, reply) => void reply.header('cache-control', 'no-store').send({ mode, sources: sources.health() }),
  );
  api.get('/metrics', { schema: { summary: 'Prometheus metrics' } }, async (_, reply) =>
    reply.type(metrics.contentType).send(await metrics.metrics()),
  );
}
