import type { ProviderName } from '@storm/core/push/registration';
import { MINUTE } from '@storm/core/time';
import type { Context } from '../../runtime/context.ts';
import { outcomesIn, packPushes, type PackedOutcomes, type PackedPushes } from './packing.ts';
import { unanswered, type Outcome, type Provider } from './provider.ts';
import { servicesOf } from './services.ts';
import type { ServiceSettings } from './settings.ts';
import type { WebPushKeys } from './web-push.ts';

/** Made apart from the pushes, so that they need not be kept while their answer is awaited. */
const allUnanswered =
  (count: number) =>
  (error: unknown): Outcome[] =>
    Array(count).fill(unanswered(error));

/** The outside services, reached from another thread. Requests and encryption would otherwise compete with readers. */
export function providersInThread(
  { workers, jobs, clock }: Context,
  settings: ServiceSettings,
  webPushKeys: () => Promise<WebPushKeys>,
): Provider[] {
  const thread = workers<typeof import('./push-providers.worker.ts')>('push-providers', {
    idleMs: Infinity,
    waitsOnNetwork: true,
    workerData: settings,
  });
  // It is asked again in case the thread has died.
  jobs.every('push-courier', MINUTE, () => thread.run('warmUp', undefined));

  /** The thread has no database to read them from. */
  const keysFor = async (name: ProviderName): Promise<WebPushKeys | undefined> =>
    name === 'webpush' ? webPushKeys() : undefined;

  const send = async (name: ProviderName, packed: PackedPushes): Promise<PackedOutcomes> =>
    thread.run('send', { name, keys: await keysFor(name), packed });

  return servicesOf(settings, webPushKeys, clock).map(({ name, perSecond, accepts, receiptsFor }) => ({
    name,
    perSecond,
    accepts,
    send: (pushes) => send(name, packPushes(pushes)).then(outcomesIn, allUnanswered(pushes.length)),
    check: async () => thread.run('check', { name, keys: await keysFor(name) }),
    receiptsFor: receiptsFor && ((tickets) => thread.run('receiptsFor', { name, tickets })),
  }));
}
