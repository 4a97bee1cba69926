import { MINUTE } from '@storm/core/time';
import type { Context } from '../../context.ts';
import { outcomesIn, packPushes } from './parcel.ts';
import { unanswered, type Provider } from './provider.ts';
import { servicesOf } from './services.ts';
import type { ServiceSettings } from './settings.ts';

/** The outside services, reached from another thread. Requests and encryption would otherwise compete with readers. */
export function throughCourier({ workers, jobs }: Context, settings: ServiceSettings): Provider[] {
  const courier = workers<typeof import('./push-courier.worker.ts')>('push-courier', {
    idleMs: Infinity,
    waitsOnNetwork: true,
    workerData: settings,
  });
  // It is asked again in case the thread has died.
  jobs.every('push-courier', MINUTE, () => courier.run('warmUp', undefined));

  return servicesOf(settings).map(({ name, perSecond, accepts, receiptsFor }) => ({
    name,
    perSecond,
    accepts,
    send(pushes) {
      const count = pushes.length;
      return courier
        .run('send', { name, parcel: packPushes(pushes) })
        .then(outcomesIn, (error: unknown) => Array(count).fill(unanswered(error)));
    },
    check: () => courier.run('check', name),
    receiptsFor: receiptsFor && ((tickets) => courier.run('receiptsFor', { name, tickets })),
  }));
}
