import { peakAt } from '@storm/core/evac/surge';
import type { SavedLocation } from '@storm/core/places/place';
import { SPACE } from '@storm/design/tokens';
import { evacuationStrings } from '@storm/strings/evacuation';
import { formatFeet, phraseSurge, phraseZone } from '@storm/strings/evacuation-answer';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { startAdding } from '@/features/places/adding.ts';
import { SituationSign } from '@/features/situation/situation-sign.tsx';
import type { KnownSituation } from '@/features/situation/use-situation.ts';
import { Button } from '@/ui/button.tsx';
import { openLink } from '@/ui/link.tsx';
import { Text, useInk } from '@/ui/text.tsx';
import { useScreenLayout } from '@/ui/theme.ts';
import { useReader, useStrings } from '@/ui/wording.ts';
import { LINKS } from './links.ts';

/** One line of a mileage sign: what it is on the left, and the answer on the right. */
function Line({ label, value, figure }: { label: string; value: string; figure?: string }): ReactNode {
  const { cramped } = useScreenLayout();
  return (
    <View style={[styles.line, !cramped && styles.across, { borderColor: useInk() }]}>
      <Text>{label}</Text>
      <View style={!cramped && styles.values}>
        <Text variant="heading" style={!cramped && styles.value}>
          {value}
        </Text>
        {figure && <Text variant="heading">{figure}</Text>}
      </View>
    </View>
  );
}

export interface AnswerSignProps {
  place: SavedLocation;
  situation: KnownSituation;
  /** The zone and the surge result are on their way. */
  isLoading: boolean;
}

/** The situation, with the place's zone and surge result under it. */
export function AnswerSign({ place, situation, isLoading }: AnswerSignProps): ReactNode {
  const t = useStrings(evacuationStrings);
  const { language } = useReader();
  const { surge, zone, isTooLateToDrive, isCovered } = situation;
  const peak = peakAt(surge);
  return (
    <SituationSign form="full" situation={situation} timeZone={place.timeZone}>
      {isTooLateToDrive && (
        <Button icon={Phone} label={t.call911} onPress={() => openLink(LINKS.emergency)} />
      )}
      {isCovered && !isLoading && (
        <View style={styles.lines}>
          <Line {...phraseZone(zone, language)} />
          <Line {...phraseSurge(surge, !zone, language)} figure={peak && formatFeet(peak)} />
        </View>
      )}
      {!zone && !isTooLateToDrive && <Button icon={MapPin} label={t.findZone} onPress={startAdding} />}
    </SituationSign>
  );
}

const styles = StyleSheet.create({
  lines: { marginTop: SPACE.xs },
  line: { paddingVertical: SPACE.s, borderTopWidth: 1 },
  across: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.m },
  values: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' },
  value: { textAlign: 'right' },
});
