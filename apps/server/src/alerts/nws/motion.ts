import type { StormMotion } from '@storm/core/alerts/alert';
import { toInstant } from '@storm/core/time';

/** Reads "2024-10-09T20:47:00-00:00...storm...190DEG...33KT...26.63,-80.32". A line of storms has more points. */
export function readMotion(description: string | undefined): StormMotion | null {
  const [, time = '', from, speedKt, points] =
    /^(\S+?)\.{3}\w+\.{3}(\d+)DEG\.{3}(\d+)KT\.{3}(.+)$/.exec(description ?? '') ?? [];
  if (!points || Number.isNaN(Date.parse(time))) return null;
  return {
    observedAt: toInstant(time),
    // The bearing given is where the storm comes from.
    headingDegrees: (Number(from) + 180) % 360,
    speedKt: Number(speedKt),
    positions: [...points.matchAll(/(-?\d+\.?\d*),(-?\d+\.?\d*)/g)].map(([, lat, lon]) => ({
      lat: Number(lat),
      lon: Number(lon),
    })),
  };
}
