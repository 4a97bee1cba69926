import type { ProviderName } from '@storm/core/push/registration';
import { workerData } from 'piscina';
import { packOutcomes, pushesIn, type PackedOutcomes, type Parcel } from './parcel.ts';
import type { Outcome, Provider } from './provider.ts';
import { servicesOf } from './services.ts';
import type { WebPushKeys } from './web-push.ts';

interface Errand {
  name: ProviderName;
  keys?: WebPushKeys;
}

let webPushKeys: WebPushKeys | undefined;
const services = servicesOf(workerData, async () => webPushKeys!);

function serviceFor({ name, keys }: Errand): Provider {
  webPushKeys ??= keys;
  return services.find((service) => service.name === name)!;
}

/** Starting the thread and loading this take a fifth of a second, which the first warning should not wait for. */
export async function warmUp(): Promise<void> {
  await import('undici');
}

export const send = (errand: Errand & { parcel: Parcel }): Promise<PackedOutcomes> =>
  serviceFor(errand).send(pushesIn(errand.parcel)).then(packOutcomes);

export const check = (errand: Errand): Promise<string> => serviceFor(errand).check();

export const receiptsFor = (errand: Errand & { tickets: string[] }): Promise<Map<string, Outcome>> =>
  serviceFor(errand).receiptsFor!(errand.tickets);
