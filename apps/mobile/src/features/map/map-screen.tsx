import { SPACE, TOUCH } from '@storm/design/tokens';
import type { Camera, Insets } from '@storm/map-style/camera';
import { mapStrings } from '@storm/strings/map';
import { placeStrings } from '@storm/strings/places';
import { Redirect } from 'expo-router';
import { useAtomValue } from 'jotai';
import Layers from 'lucide-react-native/icons/layers';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { refreshGpsPlace } from '@/features/places/gps-place.ts';
import { useActivePlace } from '@/features/places/saved-places.ts';
import { SHEET_SHARES } from '@/platform/map/sheet-props.ts';
import { IconButton } from '@/ui/button.tsx';
import { Shortcuts } from '@/ui/header.tsx';
import { Text } from '@/ui/text.tsx';
import { useRoom } from '@/ui/theme.ts';
import { showToast } from '@/ui/toast.tsx';
import { useStrings } from '@/ui/wording.ts';
import { MapSheet } from './map-sheet.tsx';
import { PlaceChip } from './place-chip.tsx';
import { RadarPlate, RadarTimeTag } from './radar-plate.tsx';
import { openSheetAtom, returnToPlace, selectOnMap, sendMapTo, viewAtom } from './selection.ts';
import { WeatherMap } from './weather-map.tsx';
import { ZoomButtons } from './zoom-buttons.tsx';

const PANEL_WIDTH = 400;
const TIME_BAR_WIDTH = 520;
const GAP = SPACE.s;

function useHeight(): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);
  // A hidden tab measures as nothing, and must be ready to be shown again.
  return [height, ({ nativeEvent }) => setHeight((known) => nativeEvent.layout.height || known)];
}

export function MapScreen(): ReactNode {
  const t = useStrings(mapStrings);
  const { problems } = useStrings(placeStrings);
  const { wide } = useRoom();
  const [place, view, sheet] = [useActivePlace(), useAtomValue(viewAtom), useAtomValue(openSheetAtom)];
  const [room, measureRoom] = useHeight();
  const [top, measureTop] = useHeight();
  const [bottom, measureBottom] = useHeight();
  const camera = useRef<Camera>(undefined);
  if (!place) return <Redirect href="/onboarding" />;

  const covered = sheet !== null && !wide;
  const insets: Insets = wide
    ? { left: sheet ? PANEL_WIDTH + GAP : 0, bottom: bottom + GAP }
    : { top: top + GAP, bottom: covered ? room * SHEET_SHARES.low : bottom + GAP };
  const sheetView = sheet && <MapSheet key={sheet.kind} sheet={sheet} room={room} />;

  async function recentre(): Promise<void> {
    returnToPlace();
    const problem = place?.isCurrentGps && (await refreshGpsPlace({ ask: true }));
    if (problem) showToast(problems[problem]);
  }
  const zoom = (step: number): void =>
    camera.current && sendMapTo({ exact: { ...camera.current, zoom: camera.current.zoom + step } });

  return (
    <View style={styles.screen} onLayout={measureRoom}>
      <Text level={1} style={styles.unseen}>
        {t.mapOf(place.name)}
      </Text>
      <WeatherMap
        label={t.mapOf(place.name)}
        view={view}
        insets={insets}
        onPress={(point) => selectOnMap(sheet && sheet.kind !== 'point' ? null : { kind: 'point', point })}
        onLongPress={(point) => selectOnMap({ kind: 'point', point })}
        onMoved={(moved) => (camera.current = moved)}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.controls}>
        <View style={wide ? styles.panel : styles.column}>
          <View style={styles.column} onLayout={measureTop}>
            <View style={styles.row}>
              <PlaceChip place={place} />
              {!wide && <Shortcuts raised />}
            </View>
          </View>
          {wide && sheetView}
        </View>
        {wide && (
          <View style={[styles.row, styles.corner]}>
            <Shortcuts raised />
          </View>
        )}
        <View style={[styles.lower, covered && styles.hidden]}>
          <View style={styles.buttons}>
            {wide && <ZoomButtons onZoom={zoom} />}
            <IconButton raised label={t.recentre(place.name)} icon={LocateFixed} onPress={recentre} />
            <IconButton
              raised
              label={t.layers}
              icon={Layers}
              onPress={() => selectOnMap(sheet?.kind === 'layers' ? null : { kind: 'layers' })}
            />
          </View>
          <View onLayout={measureBottom} style={wide && styles.timeBar}>
            <RadarPlate place={place} />
          </View>
        </View>
      </View>
      {covered && (
        <View style={[styles.aboveSheet, { bottom: room * SHEET_SHARES.low + GAP }]}>
          <RadarTimeTag />
        </View>
      )}
      {covered && sheetView}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
  controls: { flex: 1, margin: GAP, pointerEvents: 'box-none' },
  column: { gap: GAP, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: GAP, pointerEvents: 'box-none' },
  panel: { width: PANEL_WIDTH, maxHeight: '100%', gap: GAP, pointerEvents: 'box-none' },
  corner: { position: 'absolute', top: 0, right: 0 },
  lower: { position: 'absolute', right: 0, bottom: 0, left: 0, gap: GAP, pointerEvents: 'box-none' },
  buttons: { alignSelf: 'flex-end', gap: GAP },
  timeBar: {
    position: 'absolute',
    left: PANEL_WIDTH + GAP,
    right: TOUCH + GAP,
    bottom: 0,
    maxWidth: TIME_BAR_WIDTH,
  },
  aboveSheet: { position: 'absolute', right: GAP, left: GAP, pointerEvents: 'none' },
  hidden: { display: 'none' },
});
