import { containsIndexed } from '@storm/core/geo/banded-area';
import {
  boundsAround,
  boundsOf,
  nearestOn,
  pathsOf,
  type Area,
  type Position,
} from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import { BoxIndex } from './box-index.ts';

const EDGES_PER_PIECE = 16;

interface Piece {
  type: 'LineString';
  coordinates: Position[];
}

/** An area's whole outline, as short lines. */
export function piecesOf(area: Area): Piece[] {
  return pathsOf(area).flatMap((ring) => {
    const closed = [...ring, ...ring.slice(0, 1)];
    return Array.from({ length: Math.ceil(ring.length / EDGES_PER_PIECE) }, (_, piece) => ({
      type: 'LineString' as const,
      coordinates: closed.slice(piece * EDGES_PER_PIECE, (piece + 1) * EDGES_PER_PIECE + 1),
    }));
  });
}

const indexes = new WeakMap<Area, BoxIndex<Piece>>();

/**
 * Infinity if the outline is further than `reachKm`. It measures only the few pieces that matter, since a coastal
 * zone has thousands of islets, and a warning asks about every phone along it.
 */
export function outlineDistanceKm(area: Area, point: LatLon, reachKm: number): number {
  let index = indexes.get(area);
  if (!index) indexes.set(area, (index = new BoxIndex(piecesOf(area), boundsOf)));
  const nearestOf = (pieces: Piece[]): number =>
    nearestOn({ type: 'MultiLineString', coordinates: pieces.map(({ coordinates }) => coordinates) }, point)
      .distanceKm;
  // The piece with the nearest box need not be the nearest, but nothing beyond it can be.
  const boundKm = Math.min(reachKm, nearestOf(index.nearest(point)));
  const km = nearestOf(index.touching(boundsAround(point, 1.001 * boundKm)));
  return km <= reachKm ? km : Infinity;
}

export function isWithin(km: number, area: Area, point: LatLon): boolean {
  return containsIndexed(area, point) || outlineDistanceKm(area, point, km) <= km;
}
