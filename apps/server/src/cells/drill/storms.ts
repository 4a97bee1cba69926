// The thunderstorms of the drill's outer bands, and their lightning.
import { toPosition, type Area } from '@storm/core/geo/geometry';
import { bearingDegrees, distanceKm, roundPoint, travel } from '@storm/core/geo/point';
import { isInRegion } from '@storm/core/nowcast/region';
import { floorTo, HOUR, MINUTE, SECOND, toInstant } from '@storm/core/time';
import { KM_PER_NAUTICAL_MILE } from '@storm/core/units';
import type { Scene } from '../../drill/scene.ts';
import { hurricaneAt, type Core, type Hurricane } from '../../radar/drill/hurricane.ts';
import type { DrillStorm } from './formats.ts';

const TRACKED_FROM_DBZ = 42;
const OUTLINE = { dbz: 40, leastKm: 3, mostKm: 12, corners: 20 };
const FLASH_STEP_MS = 5 * SECOND;

/** From 0 for a storm that is barely tracked to 1 for the strongest. */
const vigourOf = ({ dbz }: Core): number => Math.max(0, (dbz - TRACKED_FROM_DBZ) / (60 - TRACKED_FROM_DBZ));
const flashesPerMinuteOf = (core: Core): number => Math.round(8 * vigourOf(core) ** 2);

/** The same number from 0 up to 1 for the same inputs, so that every request sees the same flashes. */
function chance(a: number, b: number): number {
  return Math.abs(Math.sin(a * 12.9898 + b * 78.233) * 43758.5453) % 1;
}

function outlineOf(core: Core, { dbzAt }: Hurricane): Area {
  const ring = Array.from({ length: OUTLINE.corners + 1 }, (_, corner) => {
    const bearing = ((corner % OUTLINE.corners) * 360) / OUTLINE.corners;
    for (let km = OUTLINE.leastKm; ; km++) {
      const edge = travel(core, bearing, km);
      if (km === OUTLINE.mostKm || dbzAt(edge.lat, edge.lon) < OUTLINE.dbz)
        return toPosition(roundPoint(edge));
    }
  });
  return { type: 'Polygon', coordinates: [ring] };
}

export function stormsAt(scene: Scene, time: number): DrillStorm[] {
  const hurricane = hurricaneAt(scene, time);
  const earlier = hurricaneAt(scene, time - MINUTE).cores;
  return hurricane.cores.flatMap((core) => {
    const before = earlier.find(({ id }) => id === core.id);
    if (!before || core.dbz < TRACKED_FROM_DBZ) return [];
    const danger = vigourOf(core) ** 3;
    const [wind, hail, tornado] = [62 * danger, 34 * danger, 21 * danger ** 2].map(Math.round);
    return {
      number: core.id,
      lat: core.lat,
      lon: core.lon,
      outline: outlineOf(core, hurricane),
      motion: {
        headingDegrees: bearingDegrees(before, core),
        speedKt: (distanceKm(before, core) / KM_PER_NAUTICAL_MILE) * (HOUR / MINUTE),
      },
      maxDbz: core.dbz,
      hailInches: danger,
      flashesPerMinute: flashesPerMinuteOf(core),
      chances: { severe: wind!, wind: wind!, hail: hail!, tornado: tornado! },
      rotation: core.dbz >= 58 ? ('mesocyclone' as const) : null,
    };
  });
}

/** As Baron's strike report is assumed to give them for the region. One in twelve is positive, and lands farther out. */
export function strikesBetween(scene: Scene, since: number, until: number): object[] {
  const strikes: object[] = [];
  for (let time = floorTo(since, FLASH_STEP_MS); time <= until; time += FLASH_STEP_MS) {
    for (const core of hurricaneAt(scene, time).cores) {
      const roll = (purpose: number): number => chance((time / FLASH_STEP_MS) % 1e5, core.id + purpose / 7);
      if (roll(0) >= (flashesPerMinuteOf(core) * FLASH_STEP_MS) / MINUTE) continue;
      const isPositive = roll(1) < 1 / 12;
      const { lat, lon } = travel(core, 360 * roll(2), (isPositive ? 18 : 11) * roll(3));
      if (!isInRegion({ lat, lon })) continue;
      strikes.push({
        coordinates: [lon, lat],
        time: toInstant(time),
        polarity: isPositive ? 'positive' : 'negative',
        type: isPositive || roll(4) < 0.4 ? 'CG' : 'IC',
      });
    }
  }
  return strikes;
}
