import { toPosition } from '@storm/core/geo/geometry';
import { COLORS } from '@storm/design/tokens';
import { geoJsonSource, type Expression, type Overlay } from '@storm/map-style/overlay';
import { useMemo } from 'react';
import { usePlaces } from '@/data/saved-places.ts';

const { face, ink } = COLORS.light.signs.service;
const ifActive = (active: number, other: number): Expression => ['case', ['get', 'isActive'], active, other];

/** The user's places, as dots that no radar colour can be mistaken for. */
export function usePlaceMarks(): Overlay {
  const places = usePlaces();
  return useMemo(() => {
    const marks = places.map((place) => ({
      geometry: { type: 'Point' as const, coordinates: toPosition(place) },
      properties: { isActive: place.isActive },
    }));
    const shared = { source: 'places', level: 'places' } as const;
    return {
      sources: { places: geoJsonSource(marks) },
      layers: [
        {
          ...shared,
          id: 'places-edge',
          type: 'circle',
          paint: {
            'circle-radius': ifActive(10.5, 7),
            'circle-color': COLORS.light.ink,
            'circle-opacity': 0.55,
          },
        },
        {
          ...shared,
          id: 'places-dot',
          type: 'circle',
          paint: {
            'circle-radius': ifActive(6.5, 4),
            'circle-color': face,
            'circle-stroke-color': ink,
            'circle-stroke-width': ifActive(3, 2),
          },
        },
        // Circles take no part in the placing of names, so an unseen symbol keeps the town's name off the dot.
        {
          ...shared,
          id: 'places-room',
          type: 'symbol',
          layout: { 'icon-image': 'square', 'icon-size': 0.3, 'icon-padding': 0, 'icon-allow-overlap': true },
          paint: { 'icon-opacity': 0 },
        },
      ],
    };
  }, [places]);
}
