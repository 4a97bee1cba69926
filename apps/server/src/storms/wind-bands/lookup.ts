import { NEAR_FLORIDA } from '@storm/core/alerts/status';
import { containsIndexed } from '@storm/core/geo/banded-area';
import { isInBounds, polygonsOf, type Area } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import type { ChanceBand } from '@storm/core/storms/impact';
import type { Edition, Storm } from '@storm/core/storms/storm';
import { WIND_THRESHOLDS_KT } from '@storm/core/storms/strength';
import type { WindBandsReply } from '@storm/core/storms/wind-bands';
import { HOUR } from '@storm/core/time';
import type { BandArea, BandMap } from './band-map.ts';

export type BandsAt = (place: LatLon) => WindBandsReply['storms'];

/** The center draws nothing where the chance is next to none. */
const LOWEST: ChanceBand = { from: 0, to: 5 };

/** A cycle's advisories come three hours after it, or sooner when they are special. */
const CYCLE_TO_ADVISORY_MS = 4 * HOUR;

/** The storm's advisory that went into the map. A storm that formed since has none, and is not on it. */
function editionIn({ cycle }: BandMap, { forecast, previousForecast }: Storm): Edition | undefined {
  const edition = [forecast, previousForecast].find((own) => {
    const afterMs = own && Date.parse(own.issuedAt) - Date.parse(cycle);
    return afterMs !== null && afterMs >= 0 && afterMs <= CYCLE_TO_ADVISORY_MS;
  });
  return edition ? { advisory: edition.advisory, issuedAt: edition.issuedAt } : undefined;
}

/** All the ground within the outer edge of each band of 5 percent or more. Bands ring the storms that cause them. */
function swathsOf(areas: BandArea[]): Area[] {
  return areas
    .filter(({ band }) => band.from > 0)
    .map(({ area }) => ({ type: 'Polygon', coordinates: [polygonsOf(area)[0]![0]!] }));
}

/** A gap between two bands is unknown, unlike the calm outside them all. */
function layerLookup(areas: BandArea[]): (place: LatLon) => ChanceBand | undefined {
  const swaths = swathsOf(areas);
  return (place) =>
    areas.find(({ area }) => containsIndexed(area, place))?.band ??
    (swaths.some((swath) => containsIndexed(swath, place)) ? undefined : LOWEST);
}

/** The map names no storm, so a place's chances go to the storms whose tracks run through the swath that it is in. */
export function bandsLookup(map: BandMap | undefined, storms: Storm[]): BandsAt {
  if (!map) return () => [];
  const mapped = storms.flatMap((storm) => {
    const edition = storm.basin === 'atlantic' && editionIn(map, storm);
    return edition ? { storm, edition } : [];
  });
  const layers = WIND_THRESHOLDS_KT.map((kt) => layerLookup(map.areas[kt]));
  const swaths = swathsOf(map.areas[34]).map((area) => ({
    area,
    causes: storms.filter(({ position, trackPoints }) =>
      [position, ...trackPoints].some((point) => containsIndexed(area, point)),
    ),
  }));

  return (place) => {
    if (!isInBounds(place, NEAR_FLORIDA)) return [];
    const [at34, at50, at64] = layers.map((bandAt) => bandAt(place));
    if (!at34 || !at50 || !at64) return [];
    const percent = { 34: at34, 50: at50, 64: at64 };
    // What is under 5 percent for all storms together is so for each.
    const isLow = percent[34].from === 0;
    const causes = new Set(
      swaths.flatMap((swath) => (containsIndexed(swath.area, place) ? swath.causes : [])),
    );
    return mapped
      .filter(({ storm }) => isLow || causes.has(storm))
      .map(({ storm, edition }) => ({
        stormId: storm.id,
        bands: { ...edition, percent, isShared: !isLow && causes.size > 1 },
      }));
  };
}
