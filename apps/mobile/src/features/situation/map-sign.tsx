import type { SavedLocation } from '@storm/core/places/place';
import { eventName } from '@storm/strings/alert-events';
import { alertStrings } from '@storm/strings/alerts';
import { formatWhen } from '@storm/strings/format';
import type { ReactNode } from 'react';
import { usePlaceAlerts } from '@/features/alerts/status.ts';
import { useIsGpsLost } from '@/features/places/gps-state.ts';
import { useReader, useStrings } from '@/ui/wording.ts';
import { openSituation } from './open-situation.ts';
import { SituationSign } from './situation-sign.tsx';
import { useSituation } from './use-situation.ts';
import { leadingAlert } from './words.ts';

/** A place's situation in a few lines. It is absent only when fresh answers say that there is nothing to do. */
export function MapSign({ place }: { place: SavedLocation }): ReactNode {
  const t = useStrings(alertStrings);
  const reader = useReader(place.timeZone);
  const known = useSituation(place);
  const { alerts = [], freshness, isForEarlierSpot } = usePlaceAlerts(place) ?? {};
  const isGpsLost = useIsGpsLost(place.isCurrentGps ? place : undefined);
  if (known.action === 'none' && !isGpsLost) return null;

  // Nothing to do where the phone last was says nothing of where it is.
  const situation =
    known.action === 'none'
      ? { ...known, action: 'unchecked' as const, unchecked: ['alerts' as const] }
      : known;
  const leading = leadingAlert(situation);
  const others = alerts.filter(({ eventKey, isOrder }) => eventKey !== leading?.eventKey && !isOrder);
  const [worst, ...rest] = others;
  const oldAsOf = freshness?.state === 'stale' && !situation.awaited.length && freshness.checkedAt;
  return (
    <SituationSign
      form="compact"
      situation={situation}
      timeZone={place.timeZone}
      notes={[
        worst &&
          (leading ? t.more(others.length) : t.andMore(eventName(worst, reader.language), rest.length)),
        (isGpsLost || isForEarlierSpot) && t.forEarlierSpot,
        oldAsOf && t.asOf(formatWhen(oldAsOf, reader)),
      ]}
      onPress={() => openSituation(situation, place)}
    />
  );
}
