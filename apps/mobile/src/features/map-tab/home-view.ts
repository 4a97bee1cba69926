import { distanceKm, type LatLon } from '@storm/core/geo/point';
import type { SavedLocation } from '@storm/core/places/place';
import type { Storm } from '@storm/core/storms/storm';
import { ZOOM, type MapView } from '@storm/map-style/camera';
import { useState } from 'react';
import { placeKeyOf } from '@/features/map-state/selection.ts';
import { useStorms } from '@/features/storms/storms.ts';

/** A storm this close has its rain bands over the place, and is why the app was opened. */
const CLOSE_STORM_KM = 400;
const PAST_THE_EYE_DEGREES = 0.8;

export function useNearestStorm(place: LatLon): Storm | undefined {
  const storms = useStorms().data?.storms.filter(({ basin }) => basin === 'atlantic');
  return storms?.sort((a, b) => distanceKm(place, a.position) - distanceKm(place, b.position))[0];
}

function homeViewOf(place: LatLon, eye: LatLon | undefined): MapView {
  if (!eye || distanceKm(place, eye) > CLOSE_STORM_KM) return { centre: place, zoom: ZOOM.region };
  const reach = (axis: keyof LatLon): number => Math.abs(eye[axis] - place[axis]) + PAST_THE_EYE_DEGREES;
  const [east, north] = [reach('lon'), reach('lat')];
  return {
    bounds: [place.lon - east, place.lat - north, place.lon + east, place.lat + north],
    mostZoom: ZOOM.region,
  };
}

/**
 * The place in the middle, from far enough out to show the eye of a storm that is close. Once the map has
 * been `touched`, only another place changes it: news of a storm must not pull the map from under a finger.
 */
export function useHomeView(place: SavedLocation, touched: boolean): MapView {
  const storm = useNearestStorm(place);
  const next = {
    placeKey: placeKeyOf(place),
    stormId: storm?.id,
    view: homeViewOf(place, storm?.position),
  };
  const [home, setHome] = useState(next);
  if (home.placeKey !== next.placeKey || (!touched && home.stormId !== next.stormId)) setHome(next);
  return home.view;
}
