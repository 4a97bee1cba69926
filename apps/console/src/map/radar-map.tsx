import type { ShapesReply } from '@storm/core/alerts/status';
import type { Geometry } from '@storm/core/geo/geometry';
import type { RadarReply } from '@storm/core/radar/frame';
import { SECOND } from '@storm/core/time';
import { COLORS } from '@storm/design/tokens';
import type { Overlay } from '@storm/map-style/overlay';
import { formatAge } from '@storm/strings/format';
import { Component, lazy, Suspense, useMemo, type ReactNode } from 'react';
import { useNow, usePolled } from '../data/queries.ts';
import { useScheme } from '../ui/theme.ts';
import { chosenOverlay, linesOverlay, radarOverlay, warningsOverlay } from './overlays.ts';
import type { RendererProps } from './renderer.tsx';

const Renderer = lazy(() => import('./renderer.tsx'));

/** A browser without WebGL must still be able to publish. */
class UnlessBroken extends Component<{ children: ReactNode }, { isBroken: boolean }> {
  override state = { isBroken: false };

  static getDerivedStateFromError(): { isBroken: boolean } {
    return { isBroken: true };
  }

  override render(): ReactNode {
    if (!this.state.isBroken) return this.props.children;
    return (
      <p className="empty">The map could not be drawn. Everything but drawing an area works without it.</p>
    );
  }
}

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
  const now = useNow();
  const frame = usePolled<RadarReply>('/radar', 30 * SECOND).data?.frames.findLast(
    ({ layer }) => layer === 'national',
  );
  const shapes = usePolled<ShapesReply>('/alerts/shapes', 30 * SECOND).data?.shapes;
  const overlays = useMemo(
    () => [
      ...(filled ?? [radarOverlay(frame)]),
      linesOverlay('guides', guides ?? [], COLORS[scheme].outline, 0.6),
      linesOverlay('others', others ?? [], COLORS[scheme].ink, 1.25),
      warningsOverlay(shapes ?? [], scheme),
      chosenOverlay(chosen, scheme),
    ],
    [frame, shapes, chosen, others, guides, filled, scheme],
  );
  return (
    <figure className="map">
      <div className="map-frame">
        <UnlessBroken>
          <Suspense>
            <Renderer overlays={overlays} {...renderer} />
          </Suspense>
        </UnlessBroken>
      </div>
      <figcaption className="quiet">
        {!filled &&
          (frame
            ? `Radar: ${formatAge(frame.validTime, { language: 'en', now })}.`
            : 'No radar picture.')}{' '}
        Red outlines are official storm warnings.
      </figcaption>
    </figure>
  );
}
