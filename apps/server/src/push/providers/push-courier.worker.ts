import type { ProviderName } from '@storm/core/push/registration';
import { workerData } from 'piscina';
import { packOutcomes, pushesIn, type PackedOutcomes, type Parcel } from './parcel.ts';
import type { Outcome, Provider } from './provider.ts';
import { servicesOf } from './services.ts';

const services = servicesOf(workerData);
const serviceOf = (name: ProviderName): Provider => services.find((service) => service.name === name)!;

/** Starting the thread and loading this take a fifth of a second, which the first warning should not wait for. */
export async function warmUp(): Promise<void> {
  await import('undici');
}

export const send = ({ name, parcel }: { name: ProviderName; parcel: Parcel }): Promise<PackedOutcomes> =>
  serviceOf(name).send(pushesIn(parcel)).then(packOutcomes);

export const check = (name: ProviderName): Promise<string> => serviceOf(name).check();

export const receiptsFor = (asked: {
  name: ProviderName;
  tickets: string[];
}): Promise<Map<string, Outcome>> => serviceOf(asked.name).receiptsFor!(asked.tickets);
