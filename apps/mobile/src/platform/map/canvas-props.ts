import type { LatLon } from '@storm/core/geo/point';
import type { Scheme } from '@storm/design/tokens';
import type { Camera, Insets } from '@storm/map-style/camera';
import type { Query } from '@storm/map-style/press';
import type { Drawing } from '@storm/map-style/style';

/** What the three renderers take: `map-canvas.tsx` (MapLibre), `.mapbox.tsx` and `.web.tsx`. */
export interface CanvasProps {
  label: string;
  scheme: Scheme;
  /** Sources and layers that have not changed are the same objects as before. */
  drawing: Drawing;
  /** The map goes there whenever this is a new object, and is otherwise the user's to move. */
  camera: Camera;
  glideMs: number;
  /** Where a renderer's own logo must not go. */
  insets: Insets;
  onPress: (point: LatLon, query: Query) => void;
  onLongPress: (point: LatLon) => void;
  onMoved: (camera: Camera) => void;
  /** These two are as an overlay's. */
  onSettled: (sourceId?: string) => void;
  onTilesFailed: (sourceId: string) => void;
}
