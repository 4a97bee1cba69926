import type { SavedLocation } from '@storm/core/places/place';
import { SPACE } from '@storm/design/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { NearbySummary } from '@/features/nowcast/nearby-summary.tsx';
import { RadarLegend } from '@/features/radar/radar-legend.tsx';
import { useRadarView } from '@/features/radar/radar-view.ts';
import { describeStep } from '@/features/radar/step-words.ts';
import { TimeBar } from '@/features/radar/time-bar.tsx';
import { Text } from '@/ui/text.tsx';
import { useColors } from '@/ui/theme.ts';
import { useReader } from '@/ui/wording.ts';
import { useLayerShown } from './layers.ts';
import { useMapRoom } from './map-room.ts';
import { Plate } from './plate.tsx';

/** What is coming for the place in words, the radar's time, and what the colours mean. */
export function RadarPlate({ place, ...rest }: ViewProps & { place: SavedLocation }): ReactNode {
  const { rule } = useColors();
  const { tight, scant } = useMapRoom();
  const hasRadar = [useLayerShown('nationalRadar'), useLayerShown('localRadar')].includes(true);
  return (
    <Plate {...rest}>
      {!(tight && hasRadar) && (
        <View style={[styles.summary, hasRadar && styles.ruled, { borderColor: rule }]}>
          <NearbySummary place={place} />
        </View>
      )}
      {hasRadar && (
        <View style={styles.radar}>
          <TimeBar folds={scant} />
          {!tight && <RadarLegend />}
        </View>
      )}
    </Plate>
  );
}

/** While a sheet hides the time bar, a forecast or an old frame must still not pass for now. */
export function RadarTimeTag(): ReactNode {
  const [view, reader] = [useRadarView(), useReader()];
  if (view.kind !== 'frames' || !view.step) return null;
  const { when, detail } = describeStep(view.step, reader);
  return (
    <Plate style={styles.tag}>
      <Text variant="small" maxFontSizeMultiplier={1.2}>{`${when}, ${detail}`}</Text>
    </Plate>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACE.m },
  radar: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s },
  ruled: { borderBottomWidth: 1 },
  tag: { alignSelf: 'flex-end', paddingHorizontal: SPACE.s, paddingVertical: 2 },
});
