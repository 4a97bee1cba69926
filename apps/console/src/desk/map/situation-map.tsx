import { boundsAround, boundsOf, type Bounds, type Geometry } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import { FLORIDA_BOUNDS } from '@storm/florida/counties';
import { boundsOfAll } from '@storm/map-style/camera';
import { pinOverlay } from '@storm/map-style/layers/pin';
import { NO_OVERLAY, type Overlay } from '@storm/map-style/overlay';
import { Scan } from 'lucide-react';
import { useMemo, type ReactNode } from 'react';
import { MapFrame } from '../../map/map-frame.tsx';
import { Tag } from '../../ui/signs.tsx';
import { useScheme } from '../../ui/theme.ts';
import { STATE_WORDS } from './layer-list.tsx';
import type { Layer, Thing } from './layer.ts';
import { LoopBar } from './loop-bar.tsx';
import { useLoop } from './loop.ts';
import { ringOverlay } from './overlays.ts';
import { isNearFlorida, useAtlanticStorms } from './weather-layers.ts';

const PICTURES = ['Radar', 'Satellite'];
const AROUND_STORM_KM = 120;

/** Where somebody has sent the map. Without `shapes`, it follows Florida and the storms near it. */
export interface View {
  visit: number;
  shapes?: Geometry[];
}

interface SituationMapProps {
  layers: Layer[];
  hidden: readonly string[];
  onToggle: (name: string) => void;
  view: View;
  onViewAll: () => void;
  chosen: Thing | undefined;
  pin: LatLon | undefined;
  /** With the key of the thing that lies there, if one does. */
  onPick: (point: LatLon, key: string | undefined) => void;
}

function useBounds({ shapes }: View): Bounds {
  const storms = useAtlanticStorms().filter(isNearFlorida);
  if (shapes?.length) return boundsOfAll(shapes.map(boundsOf));
  // In whole degrees, or each advisory would move a map that somebody is using.
  const around = storms.map(({ position: { lat, lon } }) =>
    boundsAround({ lat: Math.round(lat), lon: Math.round(lon) }, AROUND_STORM_KM),
  );
  return boundsOfAll([FLORIDA_BOUNDS, ...around]);
}

/** Clouds cover a whole hurricane, so here they lie faint and beneath everything else. */
const asBackdrop = (clouds: Overlay): Overlay => ({
  ...clouds,
  layers: clouds.layers.map((layer) =>
    layer.type === 'raster'
      ? {
          ...layer,
          level: 'ground',
          paint: { ...layer.paint, 'raster-opacity': layer.paint?.['raster-opacity'] ? 0.45 : 0 },
        }
      : layer,
  ),
});

const listed = (trouble: string, layers: Layer[]): string | undefined =>
  layers.length ? `${trouble}: ${layers.map(({ name }) => name).join(', ')}` : undefined;

export function SituationMap({
  layers,
  hidden,
  onToggle,
  view,
  onViewAll,
  chosen,
  pin,
  onPick,
}: SituationMapProps): ReactNode {
  const scheme = useScheme();
  const loop = useLoop({ radar: !hidden.includes('Radar'), satellite: !hidden.includes('Satellite') });
  const shown = layers.filter(({ name }) => !hidden.includes(name));
  const overlays = [
    asBackdrop(loop.satellite.overlay),
    loop.radar.overlay,
    ...shown.map(({ overlay, keyOf }): Overlay => ({ ...overlay, nameOf: ([hit]) => keyOf(hit!) })),
    useMemo(() => (chosen ? ringOverlay(chosen.shapes, scheme) : NO_OVERLAY), [chosen, scheme]),
    useMemo(() => (pin ? pinOverlay(pin) : NO_OVERLAY), [pin]),
  ];
  const troubles = [
    loop.radar.trouble && `Radar: ${loop.radar.trouble}`,
    loop.satellite.trouble && `Satellite: ${loop.satellite.trouble}`,
    listed(
      STATE_WORDS.unavailable,
      shown.filter(({ state }) => state === 'unavailable'),
    ),
    listed(
      STATE_WORDS.stale,
      shown.filter(({ state }) => state === 'stale'),
    ),
    listed(
      'Hidden',
      layers.filter((layer) => !shown.includes(layer)),
    ),
  ].filter((trouble) => typeof trouble === 'string');
  return (
    <section className="situation-map" aria-label="Situation map">
      <MapFrame
        label="Map of the situation"
        overlays={overlays}
        bounds={useBounds(view)}
        visit={view.visit}
        onPick={(point, [target]) => onPick(point, target?.name)}
      >
        <button type="button" className="view-all" onClick={onViewAll}>
          <Scan aria-hidden /> Florida
        </button>
        <ul className="map-troubles" aria-label="Missing from the map">
          {troubles.map((trouble) => (
            <li key={trouble}>
              <Tag tone="unknown">{trouble}</Tag>
            </li>
          ))}
        </ul>
      </MapFrame>
      <LoopBar loop={loop}>
        {PICTURES.map((name) => (
          <label key={name}>
            <input type="checkbox" checked={!hidden.includes(name)} onChange={() => onToggle(name)} /> {name}
          </label>
        ))}
      </LoopBar>
    </section>
  );
}
