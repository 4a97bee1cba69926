import { boundsAround } from '@storm/core/geo/geometry';
import type { SavedLocation } from '@storm/core/places/place';
import { boundsOfAll, isInView, type Insets, type Size } from '@storm/map-style/camera';
import { mapStrings } from '@storm/strings/map';
import { placeStrings } from '@storm/strings/places';
import { shellStrings } from '@storm/strings/shell';
import { stormTitle } from '@storm/strings/storm-wording';
import { router } from 'expo-router';
import { getDefaultStore, useAtomValue } from 'jotai';
import Backpack from 'lucide-react-native/icons/backpack';
import Layers from 'lucide-react-native/icons/layers';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { language } from '@/data/preferences.ts';
import { HurricaneGlyph } from '@/features/map-state/hurricane-glyph.tsx';
import {
  cameraAtom,
  openSheetAtom,
  returnToPlace,
  selectOnMap,
  sendMapTo,
  showOnMap,
} from '@/features/map-state/selection.ts';
import { refreshGpsPlace } from '@/features/places/gps-place.ts';
import { SLIM } from '@/map/zoom-buttons.tsx';
import { IconButton, LabelledButton } from '@/ui/button.tsx';
import { showToast } from '@/ui/toast.tsx';
import { useStrings } from '@/ui/wording.ts';
import { useNearestStorm } from './nearest-storm.ts';

const AROUND_STORM_KM = 160;
const AROUND_PLACE_KM = 70;

/** The map's size, and how much of it is covered. */
export interface MapFrame {
  size: Size;
  insets: Insets;
}

export function zoomBy(step: number): void {
  const camera = getDefaultStore().get(cameraAtom);
  if (camera) sendMapTo({ exact: { ...camera, zoom: camera.zoom + step } });
}

/** While the nearest hurricane is out of view, this frames it together with the place. */
export function StormButton({ place, frame }: { place: SavedLocation; frame: MapFrame }): ReactNode {
  const t = useStrings(mapStrings);
  const chosen = useAtomValue(language.atom);
  const [storm, camera] = [useNearestStorm(place), useAtomValue(cameraAtom)];
  if (!storm || !camera || isInView(storm.position, camera, frame.size, frame.insets)) return null;
  const view = {
    bounds: boundsOfAll([
      boundsAround(storm.position, AROUND_STORM_KM),
      boundsAround(place, AROUND_PLACE_KM),
    ]),
  };
  return (
    <IconButton
      raised
      style={SLIM}
      label={t.show(stormTitle(storm, chosen))}
      icon={HurricaneGlyph}
      onPress={() => showOnMap({ view, layer: 'stormTracks' })}
    />
  );
}

export function RecentreButton({ place }: { place: SavedLocation }): ReactNode {
  const { problems } = useStrings(placeStrings);
  async function recentre(): Promise<void> {
    returnToPlace();
    const problem = place.isCurrentGps && (await refreshGpsPlace({ ask: true }));
    if (problem) showToast(problems[problem]);
  }
  return (
    <IconButton
      raised
      style={SLIM}
      label={useStrings(mapStrings).recentre(place.name)}
      icon={LocateFixed}
      onPress={recentre}
    />
  );
}

export function LayersButton(): ReactNode {
  const open = useAtomValue(openSheetAtom)?.kind === 'layers';
  return (
    <IconButton
      raised
      style={SLIM}
      label={useStrings(mapStrings).layers}
      aria-expanded={open}
      icon={Layers}
      onPress={() => selectOnMap(open ? null : { kind: 'layers' })}
    />
  );
}

/** Those of every tab's header, in less room. A cog needs no word, and a backpack does. */
export function MapShortcuts(): ReactNode {
  const t = useStrings(shellStrings);
  return (
    <>
      <LabelledButton
        raised
        style={SLIM}
        label={t.prepare}
        icon={Backpack}
        onPress={() => router.push('/prepare')}
      />
      <IconButton
        raised
        style={SLIM}
        label={t.settings}
        icon={Settings}
        onPress={() => router.push('/settings')}
      />
    </>
  );
}
