import { ProviderName } from '@storm/core/push/registration';
import { Counter, Gauge, Histogram, type Registry } from 'prom-client';
import type { PushDb } from './tables.ts';

export interface PushMetrics {
  delay: Histogram<'kind'>;
  pushes: Counter<'provider' | 'result'>;
  passedOver: Counter<'because'>;
  expoAudienceSeconds: Gauge;
}

export function pushMetrics(registry: Registry, db: PushDb): PushMetrics {
  const registers = [registry];
  new Gauge({
    name: 'storm_push_queue_depth',
    help: 'Pushes that no provider has accepted yet',
    labelNames: ['provider'],
    registers,
    async collect() {
      const query = db
        .selectFrom('push_batches')
        .select(({ fn }) => ['provider', fn.sum<number>('size').as('depth')]);
      // The other metrics are most wanted while the database is down.
      const rows = await query
        .groupBy('provider')
        .execute()
        .catch(() => undefined);
      this.reset();
      for (const provider of rows ? ProviderName.options : []) {
        this.set({ provider }, rows?.find((row) => row.provider === provider)?.depth ?? 0);
      }
    },
  });
  return {
    delay: new Histogram({
      name: 'storm_push_delay_seconds',
      help: 'From learning of an alert to a provider accepting a batch of its pushes',
      labelNames: ['kind'],
      buckets: [0.1, 0.25, 0.5, 1, 2.5, 5, 10, 30, 60, 180, 600, 1800],
      registers,
    }),
    pushes: new Counter({
      name: 'storm_pushes_total',
      help: 'Pushes by what became of them',
      labelNames: ['provider', 'result'],
      registers,
    }),
    passedOver: new Counter({
      name: 'storm_push_passed_over_total',
      help: 'Covered places that were not notified, by reason',
      labelNames: ['because'],
      registers,
    }),
    expoAudienceSeconds: new Gauge({
      name: 'storm_push_expo_audience_seconds',
      help: "How long one push to every Expo token would take at Expo's rate",
      registers,
    }),
  };
}
