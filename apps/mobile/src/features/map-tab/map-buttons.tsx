import { boundsAround, boundsOf, type Position } from '@storm/core/geo/geometry';
import type { SavedLocation } from '@storm/core/places/place';
import { mapStrings } from '@storm/strings/map';
import { placeStrings } from '@storm/strings/places';
import { stormTitle } from '@storm/strings/storm-wording';
import { useAtomValue } from 'jotai';
import Layers from 'lucide-react-native/icons/layers';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { language } from '@/data/preferences.ts';
import { openSheetAtom, returnToPlace, selectOnMap, showOnMap } from '@/features/map-state/selection.ts';
import { refreshGpsPlace } from '@/features/places/gps-place.ts';
import { IconButton } from '@/ui/button.tsx';
import { showToast } from '@/ui/toast.tsx';
import { useStrings } from '@/ui/wording.ts';
import { useNearestStorm } from './home-view.ts';
import { HurricaneGlyph } from './hurricane-glyph.tsx';

const AROUND_STORM_KM = 160;
const AROUND_PLACE_KM = 70;

/** A hurricane is usually far outside the home view. This frames the nearest one together with the place. */
export function StormButton({ place }: { place: SavedLocation }): ReactNode {
  const t = useStrings(mapStrings);
  const chosen = useAtomValue(language.atom);
  const storm = useNearestStorm(place);
  if (!storm) return null;
  const corners = [
    boundsAround(storm.position, AROUND_STORM_KM),
    boundsAround(place, AROUND_PLACE_KM),
  ].flatMap(([west, south, east, north]): Position[] => [
    [west, south],
    [east, north],
  ]);
  const view = { bounds: boundsOf({ type: 'LineString', coordinates: corners }) };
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
