import type { LatLon } from '@storm/core/geo/point';
import type { SavedLocation } from '@storm/core/places/place';
import { isInView, type Insets } from '@storm/map-style/camera';
import { PALETTES } from '@storm/map-style/palette';
import type { Target } from '@storm/map-style/press';
import { mapStrings } from '@storm/strings/map';
import { Redirect } from 'expo-router';
import { getDefaultStore, useAtomValue } from 'jotai';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActivePlace } from '@/data/saved-places.ts';
import { useStatus } from '@/features/alerts/status.ts';
import {
  cameraAtom,
  openSheetAtom,
  selectOnMap,
  sendMapTo,
  sentViewAtom,
  type OpenSheet,
} from '@/features/map-state/selection.ts';
import { loadMap } from '@/map/load-map.ts';
import { FreshnessStrip } from '@/ui/strip.tsx';
import { Text } from '@/ui/text.tsx';
import { useScheme } from '@/ui/theme.ts';
import { useStrings } from '@/ui/wording.ts';
import { offerOthers } from './also-here.tsx';
import { MapControls } from './map-controls.tsx';
import { useMapLayout } from './map-layout.ts';
import { lowShareOf, MapSheet } from './map-sheet.tsx';
import type { SheetContent } from './sheet-content.tsx';
import { SideList } from './side-list.tsx';
import type { UncheckedLayers } from './unchecked-layers.tsx';
import type { WeatherMap } from './weather-map.tsx';

/** The sign and the controls do not wait for these, so the route gives them: they are not in the first download. */
export interface MapParts {
  WeatherMap: typeof WeatherMap;
  UncheckedLayers: typeof UncheckedLayers;
  SheetContent: typeof SheetContent;
}

const CLEAR_OF_SHEET_POINTS = 48;
const FORECAST = { kind: 'forecast' } as const;

/** The map's size, and the heights of the controls along its top and bottom. */
type Measures = Record<'width' | 'height' | 'top' | 'bottom', number>;

/** A hidden tab measures as nothing, and must be ready to be shown again. */
function useMeasures(): [Measures, (measured: Partial<Measures>) => void] {
  const [known, setKnown] = useState<Measures>({ width: 0, height: 0, top: 0, bottom: 0 });
  return [
    known,
    (measured) => Object.values(measured).every(Boolean) && setKnown((was) => ({ ...was, ...measured })),
  ];
}

function PlaceMap({ place, ...parts }: MapParts & { place: SavedLocation }): ReactNode {
  const t = useStrings(mapStrings);
  const { beside, tight } = useMapLayout();
  const [sentView, sheet] = [useAtomValue(sentViewAtom), useAtomValue(openSheetAtom)];
  const [isPanned, setPanned] = useState(false);
  const [{ top, bottom, ...size }, measure] = useMeasures();
  const { water } = PALETTES[useScheme()];
  // Otherwise the renderer's download would wait for that of `parts`. The map itself reports a failure.
  const isShowing = size.width > 0;
  useEffect(() => {
    if (isShowing) loadMap().catch(() => {});
  }, [isShowing]);
  const insetsUnder = (open: OpenSheet | null): Insets =>
    open && !beside ? { top: tight ? 0 : top, bottom: size.height * lowShareOf(open) } : { top, bottom };

  /** A phone's sheet opens over the lower half of the map, so what was pressed there is slid up into view. */
  function keepInView(point: LatLon): void {
    const [from, open] = [getDefaultStore().get(cameraAtom), getDefaultStore().get(openSheetAtom)];
    if (
      beside ||
      !from ||
      !open ||
      isInView(point, from, size, { bottom: insetsUnder(open).bottom! + CLEAR_OF_SHEET_POINTS })
    )
      return;
    sendMapTo({ centre: { lat: point.lat, lon: from.centre.lon }, zoom: from.zoom });
  }
  function inspect(point: LatLon): void {
    selectOnMap({ kind: 'point', point });
    keepInView(point);
  }
  function press(point: LatLon, targets: Target[]): void {
    if (targets.length > 0) {
      offerOthers(targets);
      keepInView(point);
    } else if (sheet && sheet.kind !== 'point') selectOnMap(null);
    else inspect(point);
  }

  const openSheet = sheet && (
    <MapSheet key={sheet.kind} sheet={sheet} room={size.height}>
      <parts.SheetContent sheet={sheet} />
    </MapSheet>
  );
  return (
    <View style={styles.screen}>
      <Text level={1} style={styles.unseen}>
        {t.mapOf(place.name)}
      </Text>
      {beside && (
        <SideList place={place} sheet={openSheet}>
          {sheet?.kind !== 'forecast' && <parts.SheetContent sheet={FORECAST} />}
        </SideList>
      )}
      <View
        style={styles.map}
        onLayout={({ nativeEvent: { layout } }) => measure({ width: layout.width, height: layout.height })}
      >
        <View style={[styles.canvas, { backgroundColor: water }]}>
          <parts.WeatherMap
            place={place}
            label={t.mapOf(place.name)}
            isInUse={isPanned || sheet !== null}
            coveredPoints={top + bottom}
            insets={insetsUnder(sheet)}
            onPress={press}
            onLongPress={inspect}
            onMoved={(camera, byUser) => {
              getDefaultStore().set(cameraAtom, camera);
              setPanned(byUser);
            }}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <MapControls
          place={place}
          frame={{ size, insets: insetsUnder(sheet) }}
          isUnderSheet={!!sheet && !beside}
          isAway={isPanned || !!sentView}
          onMeasured={measure}
          unchecked={<parts.UncheckedLayers place={place} />}
        />
        {!beside && openSheet}
      </View>
    </View>
  );
}

/** Only with no answer: a strip for every brief staleness would make the map jump, and the alert's sign gives its own age. */
function OfflineStrip(): ReactNode {
  const status = useStatus();
  return status.unanswered && <FreshnessStrip of={status} />;
}

export function MapScreen(parts: MapParts): ReactNode {
  const place = useActivePlace();
  if (!place) return <Redirect href="/onboarding" />;
  return (
    <>
      <OfflineStrip />
      <PlaceMap place={place} {...parts} />
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  map: { flex: 1, overflow: 'hidden' },
  canvas: { position: 'absolute', inset: 0, justifyContent: 'center' },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
