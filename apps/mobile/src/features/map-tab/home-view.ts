import type { AlertShape } from '@storm/core/alerts/status';
import { boundsAround, boundsOf, distanceToKm } from '@storm/core/geo/geometry';
import { distanceKm, type LatLon } from '@storm/core/geo/point';
import type { SavedLocation } from '@storm/core/places/place';
import { boundsOfAll, ZOOM, type MapView } from '@storm/map-style/camera';
import { isStormBased } from '@storm/map-style/layers/alerts';
import { useAtomValue } from 'jotai';
import { useMemo, useState } from 'react';
import { scopeAround, useShapes } from '@/features/alerts/alerts-layer.ts';
import { useLayerShown } from '@/features/map-state/layers.ts';
import { homecomingsAtom, placeKeyOf } from '@/features/map-state/selection.ts';
import { useSituation } from '@/features/situation/use-situation.ts';
import { leadingAlert } from '@/features/situation/words.ts';
import { useNearestStorm } from './nearest-storm.ts';

/** A storm this close has its rain bands over the place, and is why the app was opened. */
const CLOSE_STORM_KM = 400;
/** Any closer, and the storm that is on its way is off the screen. */
const CLOSEST_ZOOM = 8.6;
const AROUND_KM = { place: 15, eye: 50 };

/** The outline of the place's worst warning, and whether that is what its sign is about. */
function useWarning(place: SavedLocation): { shape: AlertShape | undefined; leads: boolean } {
  const situation = useSituation(place);
  const shapes = useShapes(scopeAround(place), useLayerShown('warnings'));
  const leading = leadingAlert(situation);
  const { eventKey } =
    [leading, ...situation.alerts].find(
      (alert) => alert?.level === 'warning' || alert?.level === 'emergency',
    ) ?? {};
  // One event can have a message for each county.
  const shape = useMemo(() => {
    const parts = shapes.filter((each) => each.eventKey === eventKey);
    const distances = parts.map(({ geometry }) => distanceToKm(geometry, place));
    return parts[distances.indexOf(Math.min(...distances))];
  }, [shapes, eventKey, place]);
  return { shape, leads: eventKey === leading?.eventKey };
}

function viewOf(place: LatLon, warning: AlertShape | undefined, eye: LatLon | undefined): MapView {
  if (!warning && !eye) return { centre: place, zoom: ZOOM.region };
  const bounds = boundsOfAll([
    boundsAround(place, AROUND_KM.place),
    ...(warning ? [boundsOf(warning.geometry)] : []),
    ...(eye ? [boundsAround(eye, AROUND_KM.eye)] : []),
  ]);
  return { bounds, mostZoom: warning ? CLOSEST_ZOOM : ZOOM.region };
}

/**
 * The place with its worst warning and the eye of a storm that is close. A warning that leaves minutes has the
 * frame to itself. While the map `isInUse`, news does not change the view: it must not pull the map from under a
 * finger. `coveredPoints` is how much of the map the controls take, which a new sign changes.
 */
export function useHomeView(place: SavedLocation, isInUse: boolean, coveredPoints: number): MapView {
  const [storm, { shape, leads }] = [useNearestStorm(place), useWarning(place)];
  const isClose = storm && distanceKm(place, storm.position) <= CLOSE_STORM_KM;
  const framedStorm = isClose && !(shape && leads && isStormBased(shape)) ? storm : undefined;
  const asked = `${placeKeyOf(place)} ${useAtomValue(homecomingsAtom)}`;
  const news = `${framedStorm?.id} ${shape?.id} ${Math.round(coveredPoints)}`;
  const next = () => ({ asked, news, view: viewOf(place, shape, framedStorm?.position) });
  const [home, setHome] = useState(next);
  if (home.asked !== asked || (!isInUse && home.news !== news)) setHome(next());
  return home.view;
}
