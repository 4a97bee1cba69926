import type { Freshness } from '@storm/core/freshness';
import type { Geometry } from '@storm/core/geo/geometry';
import type { Tone } from '@storm/design/tokens';
import type { Overlay, Properties } from '@storm/map-style/overlay';
import type { UseQueryResult } from '@tanstack/react-query';

/** One thing that the map draws, as its list tells of it. */
export interface Thing {
  /** From `thingKey`. */
  key: string;
  /** Tells it from the others of its group. */
  where: string;
  detail: string;
  /** What the map moves to and rings when it is chosen. */
  shapes: Geometry[];
  /** Its phones are those `near` a point, or `under` an area. An area with no outline has no count. */
  counted: 'under' | 'near' | false;
  action?: { label: string; href: string };
}

/** Things that look the same on the map. */
export interface Kind {
  name: string;
  tone: Tone;
  /** Of the count of the phones under them all, if there is one. */
  key?: string;
  things: Thing[];
}

export interface Layer {
  name: string;
  /** The shape of its things on the map, which makes the list the map's key. */
  mark: 'area' | 'cone' | 'dashes' | 'house' | 'cross' | 'triangle';
  state: Freshness['state'] | 'loading';
  /** Said only of a fresh layer. */
  empty: string;
  kinds: Kind[];
  overlay: Overlay;
  /** The key of the thing that a pressed feature belongs to. */
  keyOf: (hit: Properties) => string;
}

/** An answer that could not be renewed is stale, whatever it says of itself. */
export function stateOf({
  data,
  error,
}: UseQueryResult<{ freshness: Pick<Freshness, 'state'> }>): Layer['state'] {
  if (!data) return error ? 'unavailable' : 'loading';
  return error && data.freshness.state === 'fresh' ? 'stale' : data.freshness.state;
}

export const joined = (...overlays: Overlay[]): Overlay => ({
  sources: Object.assign({}, ...overlays.map(({ sources }) => sources)),
  layers: overlays.flatMap(({ layers }) => layers),
});
