// What lies over the map, arranged for a phone and for a wide screen, and how much of the map each covers.
import type { SavedLocation } from '@storm/core/places/place';
import { SPACE, TOUCH } from '@storm/design/tokens';
import type { Insets } from '@storm/map-style/camera';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OpenSheet } from '@/features/map-state/selection.ts';
import { AfterStorm } from '@/features/prepare/after-storm.tsx';
import { MapSign } from '@/features/situation/map-sign.tsx';
import { useSituation } from '@/features/situation/use-situation.ts';
import { ZoomButtons } from '@/map/zoom-buttons.tsx';
import { SHEET_SHARES } from '@/ui/bottom-sheet-props.ts';
import { Shortcuts } from '@/ui/header.tsx';
import { LayersButton, RecentreButton, StormButton } from './map-buttons.tsx';
import { useMapLayout } from './map-layout.ts';
import { MapSheet } from './map-sheet.tsx';
import { PlaceChip } from './place-chip.tsx';
import { RadarPanel, RadarTimeTag } from './radar-panel.tsx';
import { UncheckedLayers } from './unchecked-layers.tsx';

const GAP = SPACE.s;
const PANEL_WIDTH = 380;

export type Heights = Record<'map' | 'top' | 'bottom', number>;

interface ControlsProps {
  place: SavedLocation;
  sheet: OpenSheet | null;
  heights: Heights;
  onMeasured: (part: keyof Heights, height: number) => void;
  onZoom: (step: number) => void;
}

function Signs({ place }: { place: SavedLocation }): ReactNode {
  const { tight } = useMapLayout();
  const hasSign = useSituation(place).level !== undefined;
  return (
    <>
      <MapSign place={place} />
      {/* Two signs would cover all of a small map. */}
      {!(tight && hasSign) && <AfterStorm compact />}
    </>
  );
}

export function narrowInsets({ map, top, bottom }: Heights, hasSheet: boolean): Insets {
  return hasSheet ? { top: TOUCH + 2 * GAP, bottom: map * SHEET_SHARES.low } : { top, bottom };
}

export function NarrowControls({ place, sheet, heights, onMeasured }: ControlsProps): ReactNode {
  const { tight } = useMapLayout();
  return (
    <>
      <View
        style={[styles.stack, styles.top]}
        onLayout={({ nativeEvent }) => sheet || onMeasured('top', nativeEvent.layout.height)}
      >
        <View style={styles.row}>
          <PlaceChip place={place} />
          <Shortcuts raised />
        </View>
        {!sheet && <Signs place={place} />}
      </View>
      {/* Hidden and not removed, so that the loop plays on above the sheet. */}
      <View style={[styles.bottom, sheet && styles.hidden]}>
        <View style={[styles.row, styles.overPanel]}>
          <View style={styles.notes}>{!sheet && <UncheckedLayers place={place} />}</View>
          <View style={tight ? styles.row : styles.stack}>
            <StormButton place={place} />
            <RecentreButton place={place} />
            <LayersButton />
          </View>
        </View>
        <RadarPanel
          place={place}
          style={styles.docked}
          onLayout={({ nativeEvent }) => onMeasured('bottom', nativeEvent.layout.height)}
        />
      </View>
      {sheet && (
        <>
          <View style={[styles.aboveSheet, { bottom: heights.map * SHEET_SHARES.low + GAP }]}>
            <UncheckedLayers place={place} />
            <RadarTimeTag />
          </View>
          <MapSheet key={sheet.kind} sheet={sheet} room={heights.map} />
        </>
      )}
    </>
  );
}

export const WIDE_INSETS: Insets = { left: PANEL_WIDTH + GAP };

export function WideControls({ place, sheet, heights, onZoom }: ControlsProps): ReactNode {
  const { tight } = useMapLayout();
  return (
    <View style={styles.wide}>
      <View style={[styles.stack, styles.panel]}>
        <View style={styles.row}>
          <PlaceChip place={place} />
        </View>
        {sheet ? <MapSheet key={sheet.kind} sheet={sheet} room={heights.map} /> : <Signs place={place} />}
        <RadarPanel place={place} style={[styles.last, sheet && tight && styles.hidden]} />
      </View>
      <View style={[styles.stack, styles.side]}>
        <View style={styles.row}>
          <Shortcuts raised />
        </View>
        <View style={[styles.stack, styles.last, styles.atRight]}>
          <UncheckedLayers place={place} />
          {sheet && tight && <RadarTimeTag />}
          {!tight && <ZoomButtons onZoom={onZoom} />}
          <StormButton place={place} />
          <RecentreButton place={place} />
          <LayersButton />
        </View>
      </View>
    </View>
  );
}

// Only the controls themselves take touches. The gaps between them belong to the map.
const clear = { pointerEvents: 'box-none' } as const;

const styles = StyleSheet.create({
  stack: { ...clear, gap: GAP },
  row: { ...clear, flexDirection: 'row', gap: GAP },
  top: { padding: GAP },
  bottom: { ...clear, position: 'absolute', right: 0, bottom: 0, left: 0 },
  overPanel: { alignItems: 'flex-end', margin: GAP },
  notes: { flex: 1, pointerEvents: 'none' },
  docked: { borderWidth: 0, borderTopWidth: 1, borderRadius: 0 },
  hidden: { display: 'none' },
  aboveSheet: { position: 'absolute', right: GAP, left: GAP, gap: GAP, pointerEvents: 'none' },
  wide: { ...clear, flex: 1, flexDirection: 'row', justifyContent: 'space-between', padding: GAP },
  panel: { width: PANEL_WIDTH },
  side: { flex: 1, alignItems: 'flex-end', marginLeft: GAP },
  last: { marginTop: 'auto' },
  atRight: { alignSelf: 'flex-end', alignItems: 'flex-end' },
});
