import type { FeatureStatus, RoadEvent } from '@storm/core/evac/features';
import type { EvacReport } from '@storm/core/evac/report';
import { UNAVAILABLE, type Freshness } from '@storm/core/freshness';
import type { Area } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import type { Alerts } from '../alerts/index.ts';
import type { Context } from '../context.ts';
import type { Storms } from '../storms/index.ts';
import type { StaffOrder, StaffStatus } from './staff.ts';

export interface FeatureSummary {
  id: string;
  kind: 'shelter' | 'route';
  name: string;
  county: string | null;
  status: FeatureStatus;
}

export interface Evac {
  /** What `GET /evac` answers. */
  reportAt(point: LatLon): EvacReport;
  /** Current events on Florida's roads, each once. The same array for as long as nothing changes. */
  roadEvents(): { events: RoadEvent[]; freshness: Freshness };
  /** Shelters and routes whose name or county has every word of `query`, at most 25. */
  search(query: string): FeatureSummary[];
  feature(id: string): FeatureSummary | undefined;
  /** A county's zones, the first to leave first. Empty when the state's map has none. */
  zonesOf(countyFips: string): string[];
  /** Those zones as one simplified area. */
  zoneArea(countyFips: string, zones: string[]): Promise<Area | undefined>;
  /** Each replaces the whole list, in this process only. */
  setStaffStatuses(statuses: StaffStatus[]): void;
  setStaffOrders(orders: StaffOrder[]): void;
}

export async function serveEvac(_context: Context, _uses: { alerts: Alerts; storms: Storms }): Promise<Evac> {
  const unknown = 'unavailable';
  return {
    reportAt: () => ({
      county: null,
      zone: { result: 'unknown', zoneLetter: null, because: 'not-loaded' },
      surge: { result: 'unknown' },
      orders: [],
      shelterCall: null,
      winds: null,
      routes: [],
      shelters: [],
      sources: { zones: unknown, routes: unknown, closures: unknown, openShelters: unknown, orders: unknown },
      freshness: UNAVAILABLE,
    }),
    roadEvents: () => ({ events: [], freshness: UNAVAILABLE }),
    search: () => [],
    feature: () => undefined,
    zonesOf: () => [],
    zoneArea: async () => undefined,
    setStaffStatuses() {},
    setStaffOrders() {},
  };
}
