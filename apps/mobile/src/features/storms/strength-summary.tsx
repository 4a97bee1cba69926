import type { SavedLocation } from '@storm/core/places/place';
import type { ClosestApproach, PassingStrength } from '@storm/core/storms/impact';
import type { Storm } from '@storm/core/storms/storm';
import { SPACE } from '@storm/design/tokens';
import { markOf, plateOfWind, strengthNow, type Strength } from '@storm/map-style/layers/storm-look';
import { formatWhen } from '@storm/strings/format';
import { stormImpactStrings } from '@storm/strings/storm-impact';
import {
  passingSentences,
  passingStrength,
  peakSentence,
  stormMovement,
  stormStrength,
} from '@storm/strings/storm-wording';
import { stormStrings } from '@storm/strings/storms';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Block } from '@/ui/layout.tsx';
import { Text } from '@/ui/text.tsx';
import { useColors, useScreenLayout } from '@/ui/theme.ts';
import { useReader, useStrings } from '@/ui/wording.ts';
import { MarkPlate } from './mark-plate.tsx';

interface SummaryProps {
  strength: Strength;
  legend: string;
  title: string;
  children: ReactNode;
}

function Summary({ strength, legend, title, children }: SummaryProps): ReactNode {
  const { surface, rule } = useColors();
  const { cramped } = useScreenLayout();
  return (
    <Block style={[styles.summary, { backgroundColor: surface, borderColor: rule }]}>
      <View style={styles.headline}>
        {!cramped && <MarkPlate large mark={markOf(strength)} look={plateOfWind(strength.windKt)} />}
        <View style={styles.words}>
          <Text variant="legend" ink="quietInk">
            {legend}
          </Text>
          <Text variant="title">{title}</Text>
        </View>
      </View>
      {children}
    </Block>
  );
}

/** The storm as it was last reported. */
export function StrengthNow({ storm }: { storm: Storm }): ReactNode {
  const [t, { now }] = [useStrings(stormStrings), useStrings(stormImpactStrings)];
  const reader = useReader();
  const motion = [stormMovement(storm, reader.language), storm.pressureMb && `${storm.pressureMb} mb`];
  const source = [
    t.center,
    storm.advisory && t.advisory(storm.advisory),
    formatWhen(storm.observedAt, reader, { zone: true }),
  ];
  const peak = peakSentence(storm, reader);
  return (
    <Summary strength={strengthNow(storm)} legend={now} title={stormStrength(storm, reader.language)}>
      {peak && <Text variant="strong">{peak}</Text>}
      <Text>{motion.filter(Boolean).join(', ')}</Text>
      <Text variant="small" ink="quietInk">
        {source.filter(Boolean).join(', ')}
      </Text>
    </Summary>
  );
}

interface OnArrivalProps {
  place: SavedLocation;
  strength: PassingStrength;
  closestApproach: ClosestApproach;
}

/** The storm as it is forecast to be when it comes nearest a place. */
export function StrengthOnArrival({ place, strength, closestApproach }: OnArrivalProps): ReactNode {
  const t = useStrings(stormImpactStrings);
  const reader = useReader(place.timeZone);
  const { cramped } = useScreenLayout();
  return (
    <Summary
      strength={{ ...strength, windKt: Math.max(strength.fromKt, strength.toKt) }}
      legend={t.forecastNear(place.name)}
      title={passingStrength(strength, reader.language)}
    >
      {/* In large text this would push the sign off the screen, and the timeline has it too. */}
      {!cramped && <Text>{passingSentences(strength, closestApproach, reader).join(' ')}</Text>}
    </Summary>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.xs, paddingVertical: SPACE.m, borderBottomWidth: 1 },
  headline: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, marginBottom: SPACE.xs },
  words: { flex: 1, gap: 2 },
});
