import { boundsAround } from '@storm/core/geo/geometry';
import type { SavedLocation } from '@storm/core/places/place';
import { boundsOfAll, isInView, type Insets, type Size } from '@storm/map-style/camera';
import { mapStrings } from '@storm/strings/map';
import { placeStrings } from '@storm/strings/places';
import { stormTitle } from '@storm/strings/storm-wording';
import { getDefaultStore, useAtomValue } from 'jotai';
import Layers from 'lucide-react-native/icons/layers';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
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
import { IconButton } from '@/ui/button.tsx';
import { showToast } from '@/ui/toast.tsx';
import { useStrings } from '@/ui/wording.ts';
import { useNearestStorm } from './home-view.ts';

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
      label={useStrings(mapStrings).layers}
      aria-expanded={open}
      icon={Layers}
      onPress={() => selectOnMap(open ? null : { kind: 'layers' })}
    />
  );
}
