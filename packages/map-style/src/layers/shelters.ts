import type { Shelter } from '@storm/core/evac/features';
import { shelterState } from '@storm/core/evac/shelters';
import type { Scheme } from '@storm/design/tokens';
import { geoJsonSource, type Expression, type Overlay } from '../overlay.ts';
import { byZoom, captionOf, inksFor, labelPaint, selectionRing } from './look.ts';

const ID = 'evac-shelters';

/** An open shelter is a house at every zoom. Any other is a small ring, and only from nearby. */
export function sheltersOverlay(
  scheme: Scheme,
  {
    shelters,
    selectedId,
    now,
  }: { shelters: readonly Shelter[]; selectedId: string | undefined; now: number },
): Overlay {
  const { open, quiet, halo } = inksFor(scheme);
  const isOpen: Expression = ['==', ['get', 'state'], 'open'];
  const from = { source: ID, level: 'marks' as const };
  const features = shelters.map((shelter) => ({
    geometry: shelter.geometry,
    properties: { id: shelter.id, name: shelter.name, state: shelterState(shelter, now) },
  }));
  return {
    sources: { [ID]: geoJsonSource(features) },
    layers: [
      selectionRing(ID, selectedId, scheme),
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
        layout: captionOf('name', 1.9),
        paint: labelPaint(scheme),
      },
    ],
  };
}
