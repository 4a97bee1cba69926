import type { LatLon } from '@storm/core/geo/point';
import type { SavedLocation } from '@storm/core/places/place';
import { pointsAboveCentre, type Camera } from '@storm/map-style/camera';
import { mapStrings } from '@storm/strings/map';
import { Redirect } from 'expo-router';
import { getDefaultStore, useAtomValue } from 'jotai';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActivePlace } from '@/data/saved-places.ts';
import { useStatus } from '@/features/alerts/status.ts';
import { openSheetAtom, selectOnMap, sendMapTo, sentViewAtom } from '@/features/map-state/selection.ts';
import { FreshnessStrip } from '@/ui/strip.tsx';
import { Text } from '@/ui/text.tsx';
import { useStrings } from '@/ui/wording.ts';
import { useHomeView } from './home-view.ts';
import { NarrowControls, narrowInsets, WideControls, WIDE_INSETS, type Heights } from './map-controls.tsx';
import { useMapLayout } from './map-layout.ts';
import { WeatherMap } from './weather-map.tsx';

const CLEAR_OF_SHEET_POINTS = 80;

function PlaceMap({ place }: { place: SavedLocation }): ReactNode {
  const t = useStrings(mapStrings);
  const { beside } = useMapLayout();
  const [sentView, sheet] = [useAtomValue(sentViewAtom), useAtomValue(openSheetAtom)];
  const [touched, setTouched] = useState(false);
  const homeView = useHomeView(place, touched || sheet !== null);
  const [heights, setHeights] = useState<Heights>({ map: 0, top: 0, bottom: 0 });
  const camera = useRef<Camera>(undefined);

  // A hidden tab measures as nothing, and must be ready to be shown again.
  const measure = (part: keyof Heights, height: number): void =>
    setHeights((known) => (height ? { ...known, [part]: height } : known));
  const insets = beside ? WIDE_INSETS : narrowInsets(heights, sheet !== null);
  const Controls = beside ? WideControls : NarrowControls;

  /** A phone's sheet opens over the lower half of the map, so what was pressed there is slid up into view. */
  function keepInView({ lat }: LatLon): void {
    const from = camera.current;
    if (beside || !from || !getDefaultStore().get(openSheetAtom)) return;
    if (pointsAboveCentre(from, lat) > CLEAR_OF_SHEET_POINTS) return;
    sendMapTo({ centre: { lat, lon: from.centre.lon }, zoom: from.zoom });
  }
  function inspect(point: LatLon): void {
    selectOnMap({ kind: 'point', point });
    keepInView(point);
  }
  function press(point: LatLon, taken: boolean): void {
    if (taken) keepInView(point);
    else if (sheet && sheet.kind !== 'point') selectOnMap(null);
    else inspect(point);
  }
  function zoom(step: number): void {
    if (camera.current) sendMapTo({ exact: { ...camera.current, zoom: camera.current.zoom + step } });
  }

  return (
    <View style={styles.screen} onLayout={({ nativeEvent }) => measure('map', nativeEvent.layout.height)}>
      <Text level={1} style={styles.unseen}>
        {t.mapOf(place.name)}
      </Text>
      <WeatherMap
        place={place}
        label={t.mapOf(place.name)}
        view={sentView ?? homeView}
        insets={insets}
        onPress={press}
        onLongPress={inspect}
        onMoved={(moved, byUser) => {
          camera.current = moved;
          if (byUser) setTouched(true);
        }}
        style={StyleSheet.absoluteFill}
      />
      <Controls place={place} sheet={sheet} heights={heights} onMeasured={measure} onZoom={zoom} />
    </View>
  );
}

/** Only with no answer: a strip for every brief staleness would make the map jump, and the alert's sign gives its own age. */
function OfflineStrip(): ReactNode {
  const status = useStatus();
  return status.unanswered && <FreshnessStrip of={status} />;
}

export function MapScreen(): ReactNode {
  const place = useActivePlace();
  if (!place) return <Redirect href="/onboarding" />;
  return (
    <>
      <OfflineStrip />
      <PlaceMap place={place} />
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
