import { zonesIn, type EvacPack } from '@storm/core/situation/offline-pack';
import { zoneRank } from '@storm/core/evac/zones';
import type { Scheme } from '@storm/design/tokens';
import { tileSource } from '@storm/map-style/layers/evac-tiles';
import { labelPaint, ZONE_COLORS } from '@storm/map-style/layers/look';
import { geoJsonSource, type Expression, type Overlay } from '@storm/map-style/overlay';
import { SERVER_URL } from '@/data/api.ts';
import { selectOnMap } from '@/features/map-state/selection.ts';

const [FIRST, ...LATER] = ZONE_COLORS;
const COLOR: Expression = [
  'step',
  ['get', 'rank'],
  FIRST!,
  ...LATER.flatMap((color, index) => [index + 1, color]),
];

/** From the server's tiles, or from an offline pack if one is given. */
export function zonesOverlay(scheme: Scheme, pack: EvacPack | undefined): Overlay {
  const id = pack ? 'evac-saved-zones' : 'evac-zones';
  const from = { source: id, ...(!pack && { 'source-layer': 'zones' }) };
  const saved =
    pack &&
    zonesIn(pack).map(({ name, area }) => ({ geometry: area, properties: { name, rank: zoneRank(name) } }));
  return {
    sources: { [id]: saved ? geoJsonSource(saved.reverse()) : tileSource(SERVER_URL, 'zones') },
    layers: [
      {
        ...from,
        id: `${id}-fill`,
        type: 'fill',
        level: 'radar',
        pressable: true,
        paint: { 'fill-color': COLOR, 'fill-opacity': 0.7, 'fill-antialias': false },
      },
      {
        ...from,
        id: `${id}-letters`,
        type: 'symbol',
        level: 'lines',
        minzoom: 10,
        layout: { 'text-field': ['get', 'name'], 'text-size': 16, 'text-padding': 22 },
        paint: labelPaint(scheme),
      },
    ],
    onPress(hits) {
      // Where a county's zones are nested, the one that leaves first counts.
      const [zone] = [...hits].sort((a, b) => Number(a.rank) - Number(b.rank));
      selectOnMap({ kind: 'zone', id: String(zone!.name), properties: zone });
    },
  };
}
