import type { SavedLocation } from '@storm/core/places/place';
import { SPACE } from '@storm/design/tokens';
import { formatAge, type Reader } from '@storm/strings/format';
import { radarStrings } from '@storm/strings/radar';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useLayerShown } from '@/features/map-state/layers.ts';
import { NearbySummary } from '@/features/nearby/nearby-summary.tsx';
import { RadarLegend } from '@/features/radar/radar-legend.tsx';
import {
  frameStatusAtom,
  useRadarView,
  type FrameStatus,
  type RadarView,
} from '@/features/radar/radar-view.ts';
import { describeMissing, describeStep } from '@/features/radar/step-words.ts';
import { TimeBar } from '@/features/radar/time-bar.tsx';
import { useColors } from '@/ui/theme.ts';
import { useReader } from '@/ui/wording.ts';
import { useMapLayout } from './map-layout.ts';
import { MapPanel } from './map-panel.tsx';
import { MapTag } from './map-tag.tsx';

/** What is coming for the place in words, the radar's time, and what the colours mean. */
export function RadarPanel({ place, ...rest }: ViewProps & { place: SavedLocation }): ReactNode {
  const { rule } = useColors();
  const { tight, scant } = useMapLayout();
  const hasRadar = [useLayerShown('nationalRadar'), useLayerShown('localRadar')].includes(true);
  return (
    <MapPanel {...rest}>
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
    </MapPanel>
  );
}

function describeView(view: RadarView, status: FrameStatus, reader: Reader): string | undefined {
  const t = radarStrings[reader.language];
  switch (view.kind) {
    case 'off':
      return undefined;
    case 'low-data':
      return t.lowData;
    case 'loading':
      return t.loading;
    case 'unavailable':
      return `${t.unavailable}. ${t.unavailableDetail}`;
    case 'sketch':
      return `${t.savedPicture}, ${formatAge(view.sketch.validTime, reader)}`;
    case 'frames': {
      if (!view.step) return `${t.unavailable}. ${t.unavailableDetail}`;
      const { when, detail } = describeStep(view.step, reader);
      return describeMissing(status, reader) ?? `${when}, ${detail}`;
    }
  }
}

/** While a sheet hides the time bar, a forecast, an old picture or a missing one must still not pass for now. */
export function RadarTimeTag(): ReactNode {
  const text = describeView(useRadarView(), useAtomValue(frameStatusAtom), useReader());
  return text ? <MapTag text={text} /> : null;
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACE.m },
  radar: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s },
  ruled: { borderBottomWidth: 1 },
});
