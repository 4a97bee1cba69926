import { SPACE } from '@storm/design/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RadarLegend } from '@/features/radar/radar-legend.tsx';
import { useRadarView } from '@/features/radar/radar-view.ts';
import { describeStep } from '@/features/radar/step-words.ts';
import { TimeBar } from '@/features/radar/time-bar.tsx';
import { Text } from '@/ui/text.tsx';
import { useReader } from '@/ui/wording.ts';
import { useLayerShown } from './layers.ts';
import { Plate } from './plate.tsx';

export function RadarPlate(): ReactNode {
  const shown = [useLayerShown('nationalRadar'), useLayerShown('localRadar')].includes(true);
  return (
    shown && (
      <Plate style={styles.plate}>
        <TimeBar />
        <RadarLegend />
      </Plate>
    )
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
  plate: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s },
  tag: { alignSelf: 'flex-end', paddingHorizontal: SPACE.s, paddingVertical: 2 },
});
