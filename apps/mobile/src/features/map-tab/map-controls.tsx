import type { SavedLocation } from '@storm/core/places/place';
import { SPACE } from '@storm/design/tokens';
import { atom, useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cameraAtom } from '@/features/map-state/selection.ts';
import { TimeBar } from '@/features/radar/time-bar.tsx';
import { ZoomButtons } from '@/map/zoom-buttons.tsx';
import { useColors } from '@/ui/theme.ts';
import { ForecastHandle } from './forecast-handle.tsx';
import {
  LayersButton,
  MapShortcuts,
  RecentreButton,
  StormButton,
  zoomBy,
  type MapFrame,
} from './map-buttons.tsx';
import { useMapLayout } from './map-layout.ts';
import { PlaceChip } from './place-chip.tsx';
import { PlaceSign } from './place-sign.tsx';
import { LoopSwitch, RadarNotes, RadarTimeTag } from './radar-notes.tsx';

const hasCameraAtom = atom((get) => !!get(cameraAtom));

interface MapControlsProps {
  place: SavedLocation;
  frame: MapFrame;
  isUnderSheet: boolean;
  /** The map has left the view that it opens on. */
  isAway: boolean;
  /** The tags of layers that could not be checked. */
  unchecked: ReactNode;
  onMeasured: (heights: { top: number } | { bottom: number }) => void;
}

/** What lies over the map: the sign above, the time and the forecast below, and as little as will do between. */
export function MapControls({
  place,
  frame,
  isUnderSheet,
  isAway,
  unchecked,
  onMeasured,
}: MapControlsProps): ReactNode {
  const { beside, tight } = useMapLayout();
  const { surface, rule } = useColors();
  const isMapDrawn = useAtomValue(hasCameraAtom);
  return (
    <View style={styles.controls}>
      <View
        style={styles.top}
        onLayout={({ nativeEvent }) => isUnderSheet || onMeasured({ top: nativeEvent.layout.height })}
      >
        {!beside && !(isUnderSheet && tight) && <PlaceSign place={place} />}
        <View style={[styles.row, isUnderSheet && styles.hidden]}>
          <View style={styles.chip}>{!beside && <PlaceChip place={place} />}</View>
          <MapShortcuts />
        </View>
      </View>
      {/* Hidden and not removed, so that the loop plays on above a sheet, and the keyboard has its way back. */}
      <View style={[styles.bottom, isUnderSheet && styles.hidden]}>
        <View style={[styles.row, styles.overDock]}>
          <View style={styles.notes}>
            {!isUnderSheet && unchecked}
            {!isUnderSheet && <RadarNotes />}
            <LoopSwitch />
          </View>
          <View style={tight ? styles.row : styles.column}>
            {beside && !tight && <ZoomButtons onZoom={zoomBy} />}
            {isMapDrawn && <StormButton place={place} frame={frame} />}
            {(isAway || place.isCurrentGps) && <RecentreButton place={place} />}
            <LayersButton />
          </View>
        </View>
        <View
          style={[styles.dock, { backgroundColor: surface, borderColor: rule }]}
          onLayout={({ nativeEvent }) => onMeasured({ bottom: nativeEvent.layout.height })}
        >
          <TimeBar />
          {!beside && <ForecastHandle place={place} />}
        </View>
      </View>
      {isUnderSheet && (
        <View style={[styles.aboveSheet, { bottom: frame.insets.bottom }]}>
          {unchecked}
          <RadarTimeTag />
        </View>
      )}
    </View>
  );
}

// Only the controls themselves take touches. The gaps between them belong to the map.
const clear = { pointerEvents: 'box-none' } as const;
const GAP = SPACE.xs;

const styles = StyleSheet.create({
  controls: { ...clear, flex: 1 },
  top: { ...clear, gap: GAP, padding: GAP },
  row: { ...clear, flexDirection: 'row', alignItems: 'flex-start', gap: GAP },
  column: { ...clear, gap: GAP },
  chip: { ...clear, flex: 1, alignItems: 'flex-start' },
  bottom: { ...clear, position: 'absolute', right: 0, bottom: 0, left: 0 },
  overDock: { alignItems: 'flex-end', margin: GAP },
  // The base map's credit keeps the corner.
  notes: { ...clear, flex: 1, alignItems: 'flex-start', gap: GAP, marginBottom: SPACE.l },
  dock: { borderTopWidth: 1 },
  hidden: { display: 'none' },
  aboveSheet: {
    position: 'absolute',
    right: 0,
    left: 0,
    alignItems: 'flex-end',
    gap: GAP,
    padding: GAP,
    pointerEvents: 'none',
  },
});
