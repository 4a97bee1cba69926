import type { ForecastImpact } from '@storm/core/storms/forecast-impact';
import { WIND_THRESHOLD_MPH } from '@storm/core/storms/strength';
import { timelineOf, type Milestone } from '@storm/core/storms/timeline';
import { SPACE } from '@storm/design/tokens';
import { WIND_COLORS } from '@storm/map-style/layers/storm-look';
import { formatClock, formatDirection, formatMiles, type Reader } from '@storm/strings/format';
import { stormImpactStrings } from '@storm/strings/storm-impact';
import { formatHour } from '@storm/strings/storm-wording';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui/text.tsx';
import { useColors, useScreenLayout } from '@/ui/theme.ts';

function wordsFor(
  milestone: Milestone,
  { closestApproach }: ForecastImpact,
  reader: Reader,
): [title: string, detail?: string] {
  const t = stormImpactStrings[reader.language];
  switch (milestone.what) {
    case 'now':
      return [t.now, closestApproach.when === 'moving_away' ? t.movingAway : undefined];
    case 'prepare':
      return [t.finishPreparing, t.finishPreparingWhy];
    case 'winds-begin':
      return milestone.isForecast
        ? [t.mayBegin(t.windNames[milestone.kt]), t.orMore(WIND_THRESHOLD_MPH[milestone.kt])]
        : [t.notRuledOut(t.windNames[milestone.kt]), t.sizeUnknown];
    case 'winds-under-way':
      return [t.windNames[milestone.kt], t.alreadyThen];
    case 'closest':
      return [
        closestApproach.when === 'ahead' ? t.closest : t.closestAtEnd,
        `${formatMiles(closestApproach.distanceKm)} ${formatDirection(closestApproach.bearingDegrees, reader)}`,
      ];
    case 'winds-end':
      return [t.mayEnd];
  }
}

/** A road from top to bottom, which widens and reddens as the winds rise. */
export function ImpactTimeline({ impact, reader }: { impact: ForecastImpact; reader: Reader }): ReactNode {
  const t = stormImpactStrings[reader.language];
  const { surface, ink, outline, link } = useColors();
  const { cramped } = useScreenLayout();
  const milestones = timelineOf(impact, reader.now);
  const roadAfter = (index: number): { width: number; backgroundColor: string } | undefined => {
    if (index < 0 || index === milestones.length - 1) return undefined;
    const { windsKt } = milestones[index]!;
    return windsKt
      ? { width: ROAD_WIDTHS[windsKt], backgroundColor: WIND_COLORS[windsKt] }
      : { width: 2, backgroundColor: outline };
  };
  return (
    <View role="list" style={[styles.list, { backgroundColor: surface }]}>
      {milestones.map((milestone, index) => {
        const [title, detail] = wordsFor(milestone, impact, reader);
        const isNow = milestone.what === 'now';
        const wordInk = isNow ? 'link' : Date.parse(milestone.time) < reader.now ? 'quietInk' : 'ink';
        return (
          <View key={title} role="listitem" style={styles.milestone}>
            <View style={styles.road}>
              <View style={[styles.roadAbove, roadAfter(index - 1)]} />
              <View style={[styles.roadBelow, roadAfter(index)]} />
              <View
                style={[
                  styles.stop,
                  { backgroundColor: isNow ? link : surface, borderColor: isNow ? link : ink },
                ]}
              />
            </View>
            <View style={[styles.words, !cramped && styles.sideBySide]}>
              <View style={!cramped && styles.filling}>
                <Text variant="strong" ink={wordInk}>
                  {title}
                </Text>
                {detail && (
                  <Text variant="small" ink="quietInk">
                    {detail}
                  </Text>
                )}
              </View>
              <View style={!cramped && styles.time}>
                <Text variant="heading" ink={wordInk}>
                  {isNow
                    ? formatClock(milestone.time, reader, { zone: true })
                    : formatHour(milestone.time, reader)}
                </Text>
                {!isNow && milestone.what !== 'prepare' && (
                  <Text variant="small" ink="quietInk">
                    {t.roughly}
                  </Text>
                )}
              </View>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const ROAD_WIDTHS = { 34: 6, 50: 10, 64: 14 };
const STOP_SIZE = 18;
const STOP_CENTRE = 22;

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  milestone: { flexDirection: 'row', gap: SPACE.m },
  road: { width: STOP_SIZE, alignItems: 'center' },
  roadAbove: { height: STOP_CENTRE },
  roadBelow: { flex: 1 },
  stop: {
    position: 'absolute',
    top: STOP_CENTRE - STOP_SIZE / 2,
    width: STOP_SIZE,
    height: STOP_SIZE,
    borderWidth: 3,
    borderRadius: STOP_SIZE / 2,
  },
  words: { flex: 1, paddingVertical: 10 },
  sideBySide: { flexDirection: 'row', gap: SPACE.m },
  filling: { flex: 1 },
  time: { alignItems: 'flex-end' },
});
