import { SPACE, type Tone } from '@storm/design/tokens';
import { whatToDo } from '@storm/strings/alert-advice';
import { eventName } from '@storm/strings/alert-events';
import { alertStrings } from '@storm/strings/alerts';
import { pushStrings } from '@storm/strings/pushes';
import { usePathname } from 'expo-router';
import { useAtomValue } from 'jotai';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { knownServer } from '@/data/clock.ts';
import { usePlaces } from '@/data/saved-places.ts';
import { GLYPHS, toneOf } from '@/features/alerts/look.ts';
import { openAlert } from '@/features/alerts/open-alert.ts';
import { openSituation } from '@/features/situation/open-situation.ts';
import { situationsAtom, SituationWatchers } from '@/features/situation/situations.tsx';
import type { KnownSituation } from '@/features/situation/use-situation.ts';
import { leadingAlert, outranks, signWords } from '@/features/situation/words.ts';
import { IconButton } from '@/ui/button.tsx';
import { Icon, type Glyph } from '@/ui/icon.tsx';
import { InkContext, Text } from '@/ui/text.tsx';
import { useColors, useScreenLayout } from '@/ui/theme.ts';
import { Touchable } from '@/ui/touchable.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';
import { useNewOrders, type NewOrder } from './new-orders.ts';
import { useNewWarnings, type NewWarning } from './new-warnings.ts';

interface BannerProps {
  tone: Tone;
  glyph: Glyph;
  news: string;
  title: string;
  advice: string;
  /** The screen in front already shows it. */
  isBeingRead: boolean;
  onOpen: () => unknown;
  onSeen: () => void;
}

function Banner({ tone, glyph, news, title, advice, isBeingRead, onOpen, onSeen }: BannerProps): ReactNode {
  const t = useStrings(alertStrings);
  const { cramped } = useScreenLayout();
  const { face, ink } = useColors().signs[tone];
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(`${news}: ${title}. ${advice}`),
    [news, title, advice],
  );
  useEffect(() => {
    if (isBeingRead) onSeen();
  }, [isBeingRead, onSeen]);

  return (
    <View role="alert" style={[styles.banner, { backgroundColor: face }]}>
      <InkContext value={ink}>
        <Touchable onPress={onOpen} style={styles.main}>
          {!cramped && <Icon glyph={glyph} size={32} />}
          <View style={styles.words}>
            <Text variant="legend" maxFontSizeMultiplier={1.3} numberOfLines={2}>
              {news}
            </Text>
            <Text variant="title" maxFontSizeMultiplier={1.2}>
              {title}
            </Text>
            {!cramped && <Text variant="small">{advice}</Text>}
          </View>
        </Touchable>
        <IconButton label={t.dismiss} icon={X} onPress={onSeen} />
      </InkContext>
    </View>
  );
}

interface WarningBannerProps extends Pick<BannerProps, 'onSeen'> {
  /** One event, for each place that it has reached. */
  warnings: NewWarning[];
  situation: KnownSituation | undefined;
}

function WarningBanner({ warnings, situation, onSeen }: WarningBannerProps): ReactNode {
  const t = useStrings(alertStrings);
  const { alert, place, escalated } = warnings[0]!;
  const reader = useReader(place.timeZone);
  const { language } = reader;
  const names = warnings.map(({ alert: { isPartOfTown }, place: { name } }) =>
    isPartOfTown ? pushStrings[language].partOf(name) : name,
  );
  const isOutranked = situation && outranks(situation, alert);
  return (
    <Banner
      tone={toneOf(alert)}
      glyph={GLYPHS[alert.hazard]}
      news={(escalated ? t.worseFor : t.newFor)(names.join(', '))}
      title={eventName(alert, language)}
      advice={isOutranked ? signWords(situation, reader).headline : whatToDo(alert, language)}
      isBeingRead={usePathname() === `/alert/${encodeURIComponent(alert.eventKey)}`}
      onOpen={() => openAlert(alert.eventKey, place.id)}
      onSeen={onSeen}
    />
  );
}

function OrderBanner({ place, situation, onSeen }: NewOrder & Pick<BannerProps, 'onSeen'>): ReactNode {
  const { tone, glyph, headline, reasons, unchecked } = signWords(situation, useReader(place.timeZone));
  return (
    <Banner
      tone={tone}
      glyph={glyph}
      news={useStrings(alertStrings).newFor(place.name)}
      title={headline}
      advice={[reasons[0], ...unchecked].join(' ')}
      isBeingRead={usePathname() === '/evacuation' && place.isActive}
      onOpen={() => openSituation(situation, place)}
      onSeen={onSeen}
    />
  );
}

function News(): ReactNode {
  const situations = useAtomValue(situationsAtom);
  const { warnings, markSeen } = useNewWarnings();
  const { orders, markSeen: markOrderSeen } = useNewOrders(usePlaces(), situations);
  const [worst] = warnings;
  const first = warnings.filter(({ alert }) => alert.eventKey === worst?.alert.eventKey);
  const situation = worst && situations[worst.place.id];
  // An order waits for a warning only if that warning is the one thing to act on at its place.
  const isWarningFirst = situation && leadingAlert(situation)?.eventKey === worst.alert.eventKey;
  const order = isWarningFirst ? undefined : orders.find((each) => !leadingAlert(each.situation));
  if (order) return <OrderBanner {...order} onSeen={() => markOrderSeen([order])} />;
  return worst && <WarningBanner warnings={first} situation={situation} onSeen={() => markSeen(first)} />;
}

/** Above every screen until it is read, dismissed or over. Several pieces of news show one after another. */
export function NewWarningBanner(): ReactNode {
  // A drill's events can have the keys of real ones, so what was seen in one mode counts for nothing in another.
  const mode = useAtomValue(knownServer.atom)?.mode;
  const [{ seenIn, changes }, setModes] = useState({ seenIn: mode, changes: 0 });
  if (seenIn !== mode) setModes({ seenIn: mode, changes: seenIn ? changes + 1 : changes });
  return (
    <>
      <SituationWatchers />
      <News key={changes} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'flex-start' },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.m, padding: SPACE.m },
  words: { flex: 1 },
});
