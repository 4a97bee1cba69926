import type { SavedLocation } from '@storm/core/places/place';
import { RADIUS, SPACE } from '@storm/design/tokens';
import { eventName } from '@storm/strings/alert-events';
import { alertStrings } from '@storm/strings/alerts';
import { formatWhen, type Reader } from '@storm/strings/format';
import { orderLine } from '@storm/strings/order-wording';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlaceAlerts } from '@/features/alerts/status.ts';
import { useIsGpsLost } from '@/features/places/gps-state.ts';
import { Icon } from '@/ui/icon.tsx';
import { InkContext, Text } from '@/ui/text.tsx';
import { useColors, useScreenLayout } from '@/ui/theme.ts';
import { Touchable } from '@/ui/touchable.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { openSituation } from './open-situation.ts';
import { useSituation, type KnownSituation } from './use-situation.ts';
import { leadingAlert, signWords, type SignWords } from './words.ts';

type Line = string | false | null | undefined;

const asSentences = (lines: Line[]): string =>
  [...new Set(lines.flatMap((line) => (line ? line.replace(/\.?$/, '.') : [])))].join(' ');

/** Why the headline is what it is. Whatever leads, an order that may be for this place is always named. */
function reasonsOf(situation: KnownSituation, words: SignWords, reader: Reader): Line[] {
  const { action, reasons, order, alert, isTooLateToDrive } = situation;
  const mayBeOrdered = reasons.includes('order') && order.result !== 'elsewhere';
  return [
    // "Leave by" has the deadline already, and a forecast's deadline names its storm.
    action === 'prepare' ? words.deadline : words.reasons[0],
    mayBeOrdered && orderLine(situation, reader),
    // An order "for others" may be for this home, if its kind is not known. The advice then opens with that.
    order.alsoOrdered.length > 0 && !isTooLateToDrive && words.advice[0],
    !mayBeOrdered && !leadingAlert(situation) && alert && eventName(alert, reader.language),
    action !== 'take-cover' && words.reasons[reasons.indexOf('update')],
  ];
}

/** A place's situation, on a plate that leaves the map its room. It is absent only when fresh answers say that there is nothing to do. */
export function MapSign({ place }: { place: SavedLocation }): ReactNode {
  const t = useStrings(alertStrings);
  const reader = useReader(place.timeZone);
  const [{ signs }, { cramped }] = [useColors(), useScreenLayout()];
  const known = useSituation(place);
  const { freshness, isForEarlierSpot } = usePlaceAlerts(place) ?? {};
  const isGpsLost = useIsGpsLost(place.isCurrentGps ? place : undefined);
  if (known.action === 'none' && !isGpsLost) return null;

  // Nothing to do where the phone last was says nothing of where it is.
  const situation =
    known.action === 'none'
      ? { ...known, action: 'unchecked' as const, unchecked: ['alerts' as const] }
      : known;
  const words = signWords(situation, reader);
  const oldAsOf = freshness?.state === 'stale' && !situation.awaited.length && freshness.checkedAt;
  const details = asSentences([
    ...reasonsOf(situation, words, reader),
    (isGpsLost || isForEarlierSpot) && t.forEarlierSpot,
    oldAsOf && t.asOf(formatWhen(oldAsOf, reader)),
    ...words.unchecked,
  ]);
  const { face, ink } = signs[words.tone];
  return (
    <Touchable
      testID="map-sign"
      onPress={() => void openSituation(situation, place)}
      style={[styles.plate, { backgroundColor: face }]}
    >
      <View style={[styles.keyline, { borderColor: ink }]}>
        <InkContext value={ink}>
          <View style={styles.title}>
            {!cramped && <Icon glyph={words.glyph} size={20} />}
            <Text variant="heading" maxFontSizeMultiplier={1.3} style={styles.headline}>
              {words.headline}
            </Text>
            {!cramped && <Icon glyph={ChevronRight} size={20} />}
          </View>
          {details !== '' && (
            <Text variant="caption" maxFontSizeMultiplier={1.15}>
              {details}
            </Text>
          )}
        </InkContext>
      </View>
    </Touchable>
  );
}

const KEYLINE_INSET = 2;

const styles = StyleSheet.create({
  plate: { padding: KEYLINE_INSET, borderRadius: RADIUS.sign },
  keyline: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.s,
    paddingBottom: 2,
    borderWidth: 1.5,
    borderRadius: RADIUS.sign - KEYLINE_INSET,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  headline: { flex: 1 },
});
