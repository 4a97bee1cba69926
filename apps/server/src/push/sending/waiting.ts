// Which push waits for an iPhone that is offline. It is worked out from what is in effect, so nothing is stored.
import { isInBounds, type Bounds } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import { addTo } from '@storm/core/group-by';
import type { Language } from '@storm/core/language';
import type { HomeKind } from '@storm/core/places/household';
import { decide, type Pushable } from '@storm/core/push/decision';
import type { ProviderName } from '@storm/core/push/registration';
import { givesWayTo, isWarning } from '@storm/core/push/waiting';
import { SECOND } from '@storm/core/time';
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
  /** They hold every covered place, and rule out most of the country's alerts cheaply. */
  boxes: Bounds[];
  /** The key of its event, if it covers the place. */
  eventAt(place: LatLon, home: HomeKind | undefined): string | undefined;
}

interface Match {
  other: Standing;
  place: DevicePlace;
  eventKey: string;
}

type Deference = Pick<Partial<Outgoing>, 'ttlSeconds' | 'subtitle'>;

const isNear = ({ boxes }: Standing, place: LatLon): boolean => boxes.some((box) => isInBounds(place, box));

/** An Expo token does not say which kind of phone it is for. */
const THROUGH_APPLE: ProviderName[] = ['apns', 'expo'];

/**
 * What to change in a notice's push, for a phone that wanted to hear of something graver which still stands. A warning
 * may take that one's place, and so names it. So does the ending of a warning that has taken it. Anything else is
 * delivered now or never.
 */
export async function deferenceOf(
  { standing, profiles, notices, clock }: PushContext,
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
  const profileIds = new Set<number>();
  for (const device of recipients.map(({ place }) => deviceOf(place))) {
    for (const place of placesIn(records.get(device) ?? '')) {
      if (!graver.some((other) => isNear(other, place))) continue;
      addTo(places, device, place);
      profileIds.add(place.profile);
    }
  }
  const rulesById = await profiles.load(profileIds);
  const now = clock.now();

  /** The gravest first. */
  function matchesOf(own: DevicePlace[], most = Infinity): Match[] {
    const matches: Match[] = [];
    for (const other of graver) {
      for (const place of own) {
        const rules = rulesById.get(place.profile)!;
        const eventKey = isNear(other, place) && other.eventAt(place, rules.home);
        if (!eventKey || !decide(other, rules, now).send) continue;
        if (matches.push({ other, place, eventKey }) === most) return matches;
      }
    }
    return matches;
  }

  async function displacedByEnded(): Promise<Map<string, number>> {
    const eventKeys = new Set(matchesOf([...places.values()].flat()).map(({ eventKey }) => eventKey));
    return eventKeys.size ? notices.pushedBefore(notice.thread, [...eventKeys]) : new Map();
  }
  const displaced = notice.kind === 'ended' ? await displacedByEnded() : undefined;

  return (device, language) => {
    const own = places.get(device);
    const gravest = own && matchesOf(own, 1)[0];
    if (!gravest) return undefined;
    const subtitle = (): string =>
      pushStrings[language].stillInEffect(gravest.other.name(language), gravest.place.name);
    if (isWarning(notice)) return { subtitle: subtitle() };
    const leftMs = (displaced?.get(gravest.eventKey) ?? 0) - now;
    // A warning that came after the ended one may itself be waiting, with its sound.
    const mayWait = leftMs > 0 && matchesOf(own).every(({ eventKey }) => displaced?.has(eventKey));
    return mayWait ? { subtitle: subtitle(), ttlSeconds: Math.ceil(leftMs / SECOND) } : { ttlSeconds: 0 };
  };
}
