import { peakAt } from '@storm/core/evac/surge';
import type { SavedLocation } from '@storm/core/places/place';
import { SPACE } from '@storm/design/tokens';
import { formatFeet, phraseSurge, phraseZone } from '@storm/strings/evacuation-answer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SituationSign } from '@/features/situation/situation-sign.tsx';
import type { KnownSituation } from '@/features/situation/use-situation.ts';
import { Text, useInk } from '@/ui/text.tsx';
import { useScreenLayout } from '@/ui/theme.ts';
import { useReader } from '@/ui/wording.ts';
import { NextStep } from './next-step.tsx';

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

/** The situation and its one action, with the place's zone and surge result under them. */
export function AnswerSign({ place, situation, isLoading }: AnswerSignProps): ReactNode {
  const { language } = useReader();
  const { surge, zone, goingBack, isCovered } = situation;
  const peak = peakAt(surge);
  const lines = isCovered && !isLoading && !goingBack && (
    <View style={styles.lines}>
      <Line {...phraseZone(zone, language)} />
      <Line {...phraseSurge(surge, !zone, language)} figure={peak && formatFeet(peak)} />
    </View>
  );
  return (
    <SituationSign form="full" situation={situation} timeZone={place.timeZone} footer={lines}>
      <NextStep place={place} situation={situation} />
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
