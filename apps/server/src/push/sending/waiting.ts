// Which push waits for an iPhone that is offline. It is worked out from what is in effect, so nothing is stored.
import type { LatLon } from '@storm/core/geo/point';
import type { Language } from '@storm/core/language';
import type { HomeKind } from '@storm/core/places/household';
import { decide, type Pushable } from '@storm/core/push/decision';
import type { ProviderName } from '@storm/core/push/registration';
import { givesWayTo, isWarning } from '@storm/core/push/waiting';
import { pushStrings } from '@storm/strings/pushes';
import type { PushContext } from '../context.ts';
import { deviceOf } from '../devices/grid.ts';
import { placesIn, type DevicePlace } from '../devices/record.ts';
import type { Recipient } from '../matching/rechecks.ts';
import { priorityOf, type StoredNotice } from '../notices.ts';
import type { Outgoing } from '../providers/provider.ts';

/** An alert or an order that is in effect. */
export interface Standing extends Pushable {
  name(language: Language): string;
  covers(place: LatLon, home: HomeKind | undefined): boolean;
}

type Deference = Pick<Partial<Outgoing>, 'ttlSeconds' | 'subtitle'>;

/** An Expo token does not say which kind of phone it is for. */
const THROUGH_APPLE: ProviderName[] = ['apns', 'expo'];

/**
 * What to change in a notice's push, for a phone that wanted to hear of something graver which still stands. A warning
 * may take that one's place, and so names it. Anything else is delivered now or never.
 */
export async function deferenceOf(
  { standing, profiles, clock }: PushContext,
  notice: StoredNotice,
  through: ProviderName,
  recipients: Recipient[],
  records: Map<number, string>,
): Promise<((device: number, language: Language) => Deference | undefined) | undefined> {
  if (!THROUGH_APPLE.includes(through)) return undefined;
  const graver = standing
    .flatMap((source) => source())
    .filter((other) => (isWarning(notice) ? priorityOf(other) < notice.priority : givesWayTo(notice, other)))
    .sort((a, b) => priorityOf(a) - priorityOf(b));
  if (!graver.length) return undefined;

  const places = new Map<number, DevicePlace[]>();
  for (const { place } of recipients)
    places.set(deviceOf(place), placesIn(records.get(deviceOf(place)) ?? ''));
  const rulesById = await profiles.load([...places.values()].flat().map(({ profile }) => profile));
  const now = clock.now();
  return (device, language) => {
    const own = places.get(device)!;
    for (const other of graver) {
      for (const place of own) {
        const rules = rulesById.get(place.profile)!;
        if (!other.covers(place, rules.home) || !decide(other, rules, now).send) continue;
        return isWarning(notice)
          ? { subtitle: pushStrings[language].stillInEffect(other.name(language), place.name) }
          : { ttlSeconds: 0 };
      }
    }
    return undefined;
  };
}
