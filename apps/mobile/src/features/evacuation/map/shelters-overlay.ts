import type { Shelter } from '@storm/core/evac/features';
import { shelterState } from '@storm/core/evac/shelters';
import type { Scheme } from '@storm/design/tokens';
import { geoJsonSource, type Expression, type Overlay } from '@storm/map-style/overlay';
import { selectOnMap } from '@/features/map-state/selection.ts';
import { byZoom, inksFor, labelPaint } from './look.ts';

const ID = 'evac-shelters';

/** An open shelter is a house at every zoom. Any other is a small ring, and only from nearby. */
export function sheltersOverlay(
  scheme: Scheme,
  { shelters, selectedId, now }: { shelters: Shelter[]; selectedId: string | undefined; now: number },
): Overlay {
  const { open, quiet, halo, route } = inksFor(scheme);
  const isOpen: Expression = ['==', ['get', 'state'], 'open'];
  const from = { source: ID, level: 'marks' as const };
  const features = shelters.map((shelter) => ({
    geometry: shelter.geometry,
    properties: { id: shelter.id, name: shelter.name, state: shelterState(shelter, now) },
  }));
  return {
    sources: { [ID]: geoJsonSource(features) },
    layers: [
      {
        ...from,
        id: `${ID}-selected`,
        type: 'circle',
        filter: ['==', ['get', 'id'], selectedId ?? ''],
        paint: {
          'circle-radius': 20,
          'circle-color': halo,
          'circle-stroke-color': route,
          'circle-stroke-width': 3,
        },
      },
      {
        ...from,
        id: `${ID}-others`,
        type: 'circle',
        minzoom: 8,
        pressable: true,
        filter: ['!', isOpen],
        paint: {
          'circle-radius': byZoom(2, 6),
          'circle-color': halo,
          'circle-stroke-color': quiet,
          'circle-stroke-width': 2,
        },
      },
      {
        ...from,
        id: `${ID}-open`,
        type: 'symbol',
        pressable: true,
        filter: isOpen,
        layout: {
          'icon-image': 'shelter',
          'icon-size': byZoom(0.6, 1.3),
          'icon-allow-overlap': ['step', ['zoom'], false, 9, true],
          'icon-padding': 0,
        },
        paint: { 'icon-color': open, 'icon-halo-color': halo, 'icon-halo-width': 1.5 },
      },
      {
        ...from,
        id: `${ID}-names`,
        type: 'symbol',
        minzoom: 11.5,
        layout: {
          'text-field': ['get', 'name'],
          'text-size': 12,
          'text-anchor': 'top',
          'text-offset': [0, 1.9],
        },
        paint: labelPaint(scheme),
      },
    ],
    onPress: ([hit]) => selectOnMap({ kind: 'shelter', id: String(hit!.id) }),
  };
}
