import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { ProviderName } from '@storm/core/push/registration';
import pLimit from 'p-limit';
import { workerData } from 'piscina';
import { clockFrom } from '../../runtime/clock.ts';
import { packOutcomes, pushesIn, type PackedOutcomes, type PackedPushes } from './packing.ts';
import type { Outcome, Provider } from './provider.ts';
import { servicesOf } from './services.ts';
import type { WebPushKeys } from './web-push.ts';

interface ProviderCall {
  name: ProviderName;
  keys?: WebPushKeys;
}

let webPushKeys: WebPushKeys | undefined;
const services = servicesOf(workerData, async () => webPushKeys!, clockFrom());
const turns = new Map(services.map(({ name }) => [name, pLimit(1)]));

function serviceFor({ name, keys }: ProviderCall): Provider {
  webPushKeys ??= keys;
  return services.find((service) => service.name === name)!;
}

/** Starting the thread and loading this take a fifth of a second, which the first warning should not wait for. */
export async function warmUp(): Promise<void> {
  await import('undici');
}

/**
 * A provider starts one batch in each turn of the event loop, so that answers are read in between. Otherwise a busy
 * thread would open thousands of requests before it finished one, and spend its time on collecting garbage.
 */
export async function send(call: ProviderCall & { packed: PackedPushes }): Promise<PackedOutcomes> {
  await turns.get(call.name)!(yieldToEventLoop);
  return serviceFor(call).send(pushesIn(call.packed)).then(packOutcomes);
}

export const check = (call: ProviderCall): Promise<string> => serviceFor(call).check();

export const receiptsFor = (call: ProviderCall & { tickets: string[] }): Promise<Map<string, Outcome>> =>
  serviceFor(call).receiptsFor!(call.tickets);
