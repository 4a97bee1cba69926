import type { StormCell } from '@storm/core/cells/cell';
import { CELL_LIFETIME_MS, centreAt, circleAround, isCurrent } from '@storm/core/cells/path';
import { boundsAround, boundsOf, distanceToKm, type Bounds } from '@storm/core/geo/geometry';
import { distanceKm } from '@storm/core/geo/point';
import { siteById, type SiteId } from '@storm/core/radar/sites';
import { HOUR, toInstant } from '@storm/core/time';
import { KM_PER_NAUTICAL_MILE } from '@storm/core/units';
import type { Circulation, TrackedCell } from './storm-tracking/decode.ts';
import type { SiteTracking } from './storm-tracking/source.ts';

/** A radar gives a cell's centre only. This is a typical core. */
const CORE_RADIUS_KM = 4;
/** How far outside a storm's outline another tracker may put the same storm. */
const SAME_STORM_KM = 5;
/** Rotation sits at a storm's edge, away from its heaviest rain. */
const ROTATION_REACH_KM = 12;
const MESOCYCLONE_RANK = 5;

function cellFrom(site: SiteId, scannedAt: number, { id, ...tracked }: TrackedCell): StormCell {
  return {
    ...tracked,
    id: `${site}-${id}`,
    otherIds: [],
    trackedBy: [site],
    observedAt: toInstant(scannedAt),
    outline: circleAround(tracked, CORE_RADIUS_KM),
    hailInches: null,
    flashesPerMinute: null,
    chances: null,
    rotation: null,
    reviews: [],
  };
}

/** Storms so far, which other sightings join. */
class Storms {
  readonly #known: { storm: StormCell; bounds: Bounds; observedAt: number }[] = [];

  get all(): StormCell[] {
    return this.#known.map(({ storm }) => storm);
  }

  add(cell: StormCell): StormCell {
    const storm = { ...cell };
    this.#known.push({ storm, bounds: boundsOf(cell.outline), observedAt: Date.parse(cell.observedAt) });
    return storm;
  }

  /** The storm nearest to where a sighting was at that storm's own time, since scans are minutes apart. */
  nearest(
    sighting: StormCell,
    withinKm: number,
    isEligible: (storm: StormCell) => boolean = () => true,
  ): StormCell | undefined {
    const driftKm = ((sighting.motion?.speedKt ?? 0) * KM_PER_NAUTICAL_MILE * CELL_LIFETIME_MS) / HOUR;
    const [west, south, east, north] = boundsAround(sighting, withinKm + driftKm);
    let [best, leastKm]: [StormCell | undefined, number] = [undefined, withinKm];
    for (const { storm, bounds, observedAt } of this.#known) {
      if (bounds[0] > east || bounds[1] > north || bounds[2] < west || bounds[3] < south) continue;
      const km = isEligible(storm) ? distanceToKm(storm.outline, centreAt(sighting, observedAt)) : Infinity;
      if (km < leastKm) [best, leastKm] = [storm, km];
    }
    return best;
  }
}

function addTracked(storms: Storms, site: SiteId, cell: StormCell): void {
  // Two cells of one radar are two storms, unless ProbSevere draws one outline around both.
  const isEligible = ({ trackedBy }: StormCell) => trackedBy[0] === 'ProbSevere' || !trackedBy.includes(site);
  const storm = storms.nearest(cell, SAME_STORM_KM, isEligible);
  if (!storm) return void storms.add(cell);
  storm.otherIds = [...storm.otherIds, cell.id];
  storm.trackedBy = [...new Set([...storm.trackedBy, site])];
  storm.motion ??= cell.motion;
  storm.maxDbz = Math.max(storm.maxDbz ?? 0, cell.maxDbz ?? 0) || null;
}

function addRotation(storms: Storms, site: SiteId, scannedAt: number, circulation: Circulation): void {
  const { lat, lon, cellId, strengthRank, hasTornadoSignature } = circulation;
  if (strengthRank < MESOCYCLONE_RANK && !hasTornadoSignature) return;
  const sighting = cellFrom(site, scannedAt, { id: `${lat},${lon}`, lat, lon, motion: null, maxDbz: null });
  const isNamed = ({ id, otherIds }: StormCell) => [id, ...otherIds].includes(`${site}-${cellId}`);
  const storm =
    storms.nearest(sighting, ROTATION_REACH_KM, isNamed) ??
    storms.nearest(sighting, ROTATION_REACH_KM) ??
    // Alone, rotation is often a glitch. A tornado signature is too grave to leave out.
    (hasTornadoSignature ? storms.add(sighting) : undefined);
  if (storm && storm.rotation !== 'tornadoSignature') {
    storm.rotation = hasTornadoSignature ? 'tornadoSignature' : 'mesocyclone';
  }
}

/** One cell for each storm: ProbSevere's where it has one, and otherwise that of the nearest radar. */
export function mergeCells(
  outlined: readonly StormCell[],
  sites: readonly SiteTracking[],
  now: number,
): StormCell[] {
  const storms = new Storms();
  for (const cell of outlined) if (isCurrent(cell, now)) storms.add(cell);

  const tracked = sites.flatMap(({ site, tracks }) =>
    (tracks?.cells ?? []).map((cell) => ({
      site,
      cell: cellFrom(site, tracks!.scannedAt, cell),
      rangeKm: distanceKm(siteById(site), cell),
    })),
  );
  for (const { site, cell } of tracked.sort((a, b) => a.rangeKm - b.rangeKm)) {
    if (isCurrent(cell, now)) addTracked(storms, site, cell);
  }

  for (const { site, rotation } of sites) {
    if (!rotation || !isCurrent({ observedAt: toInstant(rotation.scannedAt) }, now)) continue;
    for (const circulation of rotation.circulations)
      addRotation(storms, site, rotation.scannedAt, circulation);
  }
  return storms.all;
}
