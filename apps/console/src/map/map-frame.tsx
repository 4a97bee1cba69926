import { Component, lazy, Suspense, type ReactNode } from 'react';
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

/** A map, whose code is fetched when it is first shown. `children` lie over it. */
export function MapFrame({ children, ...renderer }: RendererProps & { children?: ReactNode }): ReactNode {
  return (
    <div className="map-frame">
      <UnlessBroken>
        <Suspense>
          <Renderer {...renderer} />
        </Suspense>
      </UnlessBroken>
      {children}
    </div>
  );
}
