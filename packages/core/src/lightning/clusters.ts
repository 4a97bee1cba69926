import type { LatLon } from '../geo/point.ts';
import type { LightningStrike } from './strike.ts';
import { squareOf } from './thin.ts';

export interface StrikeCluster extends LatLon {
  count: number;
  newest: LightningStrike;
}

/** One cluster for each square that has strikes, at their mean. Positive strikes cluster only with each other. */
export function clusterStrikes(newestFirst: readonly LightningStrike[], degrees: number): StrikeCluster[] {
  const clusters = new Map<number, StrikeCluster>();
  for (const strike of newestFirst) {
    const square = squareOf(strike, degrees);
    const cluster = clusters.get(square) ?? { lat: 0, lon: 0, count: 0, newest: strike };
    cluster.count++;
    cluster.lat += (strike.lat - cluster.lat) / cluster.count;
    cluster.lon += (strike.lon - cluster.lon) / cluster.count;
    clusters.set(square, cluster);
  }
  return [...clusters.values()];
}
