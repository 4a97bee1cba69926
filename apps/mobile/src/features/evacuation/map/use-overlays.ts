import type { SavedLocation } from '@storm/core/places/place';
import { floorTo, MINUTE } from '@storm/core/time';
import { sheltersOverlay } from '@storm/map-style/layers/shelters';
import { NO_OVERLAY, type Overlay } from '@storm/map-style/overlay';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { useNow } from '@/data/clock.ts';
import { lowData } from '@/data/preferences.ts';
import { usePackAt } from '@/features/evacuation-report/offline-packs.ts';
import { useEvacuation } from '@/features/evacuation-report/use-evacuation.ts';
import { useLayerShown } from '@/features/map-state/layers.ts';
import { selectOnMap, useMapSelection } from '@/features/map-state/selection.ts';
import { useScheme } from '@/ui/theme.ts';
import { useClosures, useShelters, useSurgeAreas } from './map-data.ts';
import { radarFadeOverlay } from './radar-fade-overlay.ts';
import { routesOverlay } from './routes-overlay.ts';
import { surgeOverlay } from './surge-overlay.ts';
import { zonesOverlay } from './zones-overlay.ts';

type Shown = Record<'surge' | 'zones' | 'routes' | 'shelters', boolean>;

const openShelter: Overlay['onPress'] = ([hit]) => selectOnMap({ kind: 'shelter', id: String(hit!.id) });

/** Those that the Map tab has switched on. */
export function useEvacuationOverlays(place: SavedLocation): Overlay[] {
  const shown = {
    surge: useLayerShown('surge'),
    zones: useLayerShown('zones'),
    routes: useLayerShown('routes'),
    shelters: useLayerShown('shelters'),
  };
  const scheme = useScheme();
  const fadesRadar = shown.surge || shown.zones;
  return [
    useMemo(() => (fadesRadar ? radarFadeOverlay(scheme) : NO_OVERLAY), [fadesRadar, scheme]),
    ...useOverlaysOf(place, shown),
  ];
}

/** Surge, zones, routes and shelters, bottom to top. Offline, the place's pack stands in for the tiles. */
export function useOverlaysOf(place: SavedLocation, { surge, zones, routes, shelters }: Shown): Overlay[] {
  const scheme = useScheme();
  const selection = useMapSelection();
  const [routeId, shelterId] = ['route', 'shelter'].map((kind) =>
    selection?.kind === kind ? selection.id : undefined,
  );
  const { data: report, unanswered } = useEvacuation(place, { enabled: zones || routes || shelters });
  const [ownPack, isLowData] = [usePackAt(place), useAtomValue(lowData.atom)];
  const pack = unanswered || isLowData ? ownPack : undefined;
  const areas = useSurgeAreas(surge).data?.areas;
  const closed = useClosures(routes).data;
  const nearby = report?.routes;
  const sites = useShelters(report?.shelters, shelters && !isLowData);
  const now = floorTo(useNow(), 10 * MINUTE);
  return [
    useMemo(() => (surge && areas ? surgeOverlay(scheme, areas) : NO_OVERLAY), [surge, scheme, areas]),
    useMemo(() => (zones ? zonesOverlay(scheme, pack) : NO_OVERLAY), [zones, scheme, pack]),
    useMemo(
      () => (routes ? routesOverlay(scheme, { pack, closed, nearby, selectedId: routeId }) : NO_OVERLAY),
      [routes, scheme, pack, closed, nearby, routeId],
    ),
    useMemo(
      () =>
        shelters
          ? {
              ...sheltersOverlay(scheme, { shelters: sites, selectedId: shelterId, now }),
              onPress: openShelter,
            }
          : NO_OVERLAY,
      [shelters, scheme, sites, shelterId, now],
    ),
  ];
}
