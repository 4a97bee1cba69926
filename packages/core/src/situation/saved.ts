// The situation from what a phone holds. Online too, those are two replies of different ages.
import type { LatLon } from '../geo/point.ts';
import { MINUTE } from '../time.ts';
import type { Facts } from './facts.ts';
import type { Asker } from './findings.ts';
import { aged, nothingKnown, withStatus, type Status } from './known.ts';
import { situationOf, type Situation } from './situation.ts';

export interface Saved {
  /** With the exact zone, if a pack has decided it. */
  report?: { facts: Facts; ageMs: number };
  /** Only one that is for this spot. Its `sources` are as the server gave them. */
  status?: Status & {
    ageMs: number;
    /** It is still the server's answer: the phone has not since failed to renew it. */
    isLive: boolean;
  };
}

/** Its exact point, which the server is never told. */
export type SavedSpot = LatLon & { county: string | null };

/** A report may have waited this long in a cache on its way, so one that came just after a status is not newer. */
const REPORT_DELAY_MS = MINUTE;
/** Warnings come in minutes, so a report stands in for a live status only this long. */
const REPORT_IS_LIVE_MS = 2 * MINUTE;

const lowered = (state: Facts['sources']['alerts']): typeof state => (state === 'fresh' ? 'stale' : state);

function savedFacts({ lat, lon, county }: SavedSpot, { report, status }: Saved): Facts {
  const point = { lat, lon };
  const reported = report ? { ...aged(report.facts, report.ageMs), point } : nothingKnown(point, county);
  const reportAgeMs = report?.ageMs ?? Infinity;
  const isStatusNewer = status && status.ageMs <= reportAgeMs + REPORT_DELAY_MS;
  const facts = isStatusNewer ? withStatus(reported, status) : reported;
  if (isStatusNewer ? status.isLive : reportAgeMs <= REPORT_IS_LIVE_MS) return facts;
  const { alerts, orders, storms } = facts.sources;
  return { ...facts, sources: { alerts: lowered(alerts), orders: lowered(orders), storms } };
}

export function savedSituation(spot: SavedSpot, saved: Saved, asker: Asker, now: number): Situation {
  return situationOf(savedFacts(spot, saved), asker, now);
}
