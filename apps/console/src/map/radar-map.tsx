import type { Geometry } from '@storm/core/geo/geometry';
import { COLORS } from '@storm/design/tokens';
import { alertOverlay, isStormBased } from '@storm/map-style/layers/alerts';
import type { Overlay } from '@storm/map-style/overlay';
import { useMemo, type ReactNode } from 'react';
import { useShapes } from '../data/queries.ts';
import { useScheme } from '../ui/theme.ts';
import { MapFrame } from './map-frame.tsx';
import { chosenOverlay, linesOverlay } from './overlays.ts';
import { usePicture } from './pictures.ts';
import type { RendererProps } from './renderer.tsx';

interface RadarMapProps extends Omit<RendererProps, 'overlays'> {
  chosen: readonly Geometry[];
  /** What could be chosen instead. */
  others?: readonly Geometry[];
  /** Faint lines to find one's way by. */
  guides?: readonly Geometry[];
  /** Coloured areas, which take the radar's place since they share its colours. */
  filled?: Overlay[];
}

/** The latest radar and the storm warnings, under whatever is being worked on. */
export function RadarMap({ chosen, others, guides, filled, ...renderer }: RadarMapProps): ReactNode {
  const scheme = useScheme();
  const radar = usePicture('radar', { isShown: !filled });
  const shapes = useShapes().data?.shapes;
  // The outlines of a hurricane's warnings would bury what is being worked on.
  const warnings = useMemo(
    () => alertOverlay(shapes?.filter(isStormBased) ?? [], scheme, 'en'),
    [shapes, scheme],
  );
  const overlays = useMemo(
    () => [
      ...(filled ?? [radar.overlay]),
      linesOverlay('guides', guides ?? [], COLORS[scheme].outline, 0.6),
      linesOverlay('others', others ?? [], COLORS[scheme].ink, 1.25),
      warnings,
      chosenOverlay(chosen, scheme),
    ],
    [radar.overlay, warnings, chosen, others, guides, filled, scheme],
  );
  return (
    <figure className="map">
      <MapFrame overlays={overlays} {...renderer} />
      <figcaption className="quiet">
        {!filled && `Radar: ${radar.trouble ?? radar.age}.`} Red and magenta outlines are official storm
        warnings.
      </figcaption>
    </figure>
  );
}
