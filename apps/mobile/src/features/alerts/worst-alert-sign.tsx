import type { SavedLocation } from '@storm/core/places/place';
import { eventName, eventPeriod } from '@storm/strings/alert-events';
import { alertStrings } from '@storm/strings/alerts';
import { formatWhen } from '@storm/strings/format';
import { shellStrings } from '@storm/strings/shell';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { LapsedOrderSign, useHasLapsedOrder } from '@/features/evacuation/lapsed-order.tsx';
import { useIsGpsLost } from '@/features/places/gps-state.ts';
import { PointerSign } from '@/ui/pointer-sign.tsx';
import { SignTitle } from '@/ui/sign-title.tsx';
import { Sign } from '@/ui/sign.tsx';
import { Text } from '@/ui/text.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { GLYPHS, TONES } from './look.ts';
import { openAlert } from './open-alert.ts';
import { useStatus } from './status.ts';

const openList = (): void => router.navigate('/alerts');

/** For the map: a place's most urgent alert. Shows nothing only when a fresh answer says that there is none. */
export function WorstAlertSign({ place }: { place: SavedLocation }): ReactNode {
  const t = useStrings(alertStrings);
  const { tabs, couldNotCheck } = useStrings(shellStrings);
  const reader = useReader(place.timeZone);
  const { places, loading } = useStatus();
  const held = places.find((each) => each.place.id === place.id);
  const { alerts = [], freshness } = held ?? {};
  const isElsewhere = useIsGpsLost(place.isCurrentGps ? place : undefined) || held?.isForEarlierSpot;
  const hasLapsedOrder = useHasLapsedOrder(place);
  const [worst, ...rest] = alerts;
  if (!worst) {
    if (freshness?.state === 'fresh' && !isElsewhere)
      return hasLapsedOrder && <LapsedOrderSign place={place} />;
    return (
      <PointerSign
        tone="unknown"
        glyph={CloudOff}
        title={loading ? t.checking : `${tabs.alerts}: ${couldNotCheck}`}
        onPress={openList}
      />
    );
  }
  const oldAsOf = freshness?.state === 'stale' && freshness.checkedAt;
  const details = [
    eventPeriod(worst, reader),
    rest.length > 0 && t.more(rest.length),
    isElsewhere && t.forEarlierSpot,
    oldAsOf && t.asOf(formatWhen(oldAsOf, reader)),
  ];
  return (
    <Sign compact tone={TONES[worst.level]} onPress={() => openAlert(worst.eventKey, place.id)}>
      <SignTitle
        variant="heading"
        mostScale={1.3}
        glyph={GLYPHS[worst.hazard]}
        title={eventName(worst, reader.language)}
        leads
      />
      <Text variant="small" maxFontSizeMultiplier={1.3}>
        {details.filter(Boolean).join('. ')}
      </Text>
    </Sign>
  );
}
