import type { ZoneAnswer } from './findings.ts';

/** Rounding moves a point by up to 75 m, and GPS adds its own error. A zone this close is worth a mention. */
export const ZONE_EDGE_KM = 0.12;

const NOT_A_ZONE = /^(none|n\/?a|null|no zone|not in .*|non[- ]?evac.*)?$/i;

/** "ZONE L" is "L". Undefined for the ways in which a layer says that land is in no zone. */
export function zoneName(written: string): string | undefined {
  const name = written.trim().replace(/\s+/g, ' ');
  if (NOT_A_ZONE.test(name)) return undefined;
  const bare = name.replace(/^(evacuation )?(zone|level) | zone$/gi, '');
  return bare.length <= 2 ? bare.toUpperCase() : bare;
}

/** 0 for the zones that leave first, up to 5. Some counties join letters (BC) or count (1 to 5). */
export function zoneRank(name: string): number {
  if (/^(tropical storm|TS$)/i.test(name)) return 0;
  const rank = /^\d$/.test(name) ? Number(name) - 1 : /^[A-F]{1,2}$/.test(name) ? name.charCodeAt(0) - 65 : 5;
  return Math.max(0, Math.min(5, rank));
}

/** The zone that leaves first sorts first. Where zones overlap, that one counts. */
export function compareZones(a: string, b: string): number {
  return zoneRank(a) - zoneRank(b) || (a < b ? -1 : a > b ? 1 : 0);
}

export interface ZoneFinding {
  /** The first to leave, where a rounded point's cell has several. */
  zone: string | undefined;
  /** The cell's other zones. Two counties' zones of one name count once. */
  alsoIn?: string[];
  /** The first to leave of the zones whose outline is within `ZONE_EDGE_KM`. */
  closeBy: string | undefined;
  /** Whether the map has any zone in the point's county. Undefined outside Florida. */
  isCountyMapped: boolean | undefined;
}

/** Being in no polygon means "outside" only in a county that the map covers. */
export function zoneAnswer(finding: ZoneFinding | undefined): ZoneAnswer {
  if (!finding) return { result: 'unknown', zoneLetter: null, because: 'not-loaded' };
  const { zone, closeBy, isCountyMapped } = finding;
  const edge = closeBy && (!zone || compareZones(closeBy, zone) < 0) ? { edgeOf: closeBy } : {};
  const alsoIn = [...new Set(finding.alsoIn)].filter((name) => name !== zone);
  if (zone) return { result: 'in', zoneLetter: zone, ...(alsoIn.length ? { alsoIn } : {}), ...edge };
  if (isCountyMapped) return { result: 'outside', zoneLetter: null, ...edge };
  const because = isCountyMapped === undefined ? 'outside-florida' : 'no-county-data';
  return { result: 'unknown', zoneLetter: null, because, ...edge };
}
