import type { FeatureMatch } from '@storm/core/console/desk';
import type { EditRecords } from '@storm/core/console/edit';
import type { RoadEvent, Shelter } from '@storm/core/evac/features';
import type { Freshness } from '@storm/core/freshness';
import type { Area } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import type { Location } from '@storm/core/situation/findings';
import { countyByFips } from '@storm/florida/counties';
import type { Alerts } from '../alerts/index.ts';
import type { Context } from '../runtime/context.ts';
import { derived } from '../runtime/derived.ts';
import type { FollowsStaff } from '../runtime/staff-records.ts';
import type { Storms } from '../storms/index.ts';
import { addPackRoute, addTileRoute, type Cutter } from './cut-routes.ts';
import { searchSummaries, summariesOf } from './directory.ts';
import { watchLayers, type Layers } from './layers.ts';
import { locate } from './locate.ts';
import type { RouteStatuses } from './route-statuses.ts';
import { addListRoutes } from './routes.ts';
import type { Zone } from './shapes/zone-index.ts';
import { StaffStatuses } from './staff.ts';
import { Surge } from './surge.ts';

export interface Evac extends FollowsStaff<EditRecords> {
  layers: Layers;
  surge: Surge;
  locate(point: LatLon): Location;
  /** Current events on Florida's roads, each once. The same array for as long as nothing changes. */
  roadEvents(): { events: RoadEvent[]; freshness: Freshness };
  /** Shelters and routes whose name or county has every word of `query`, at most 25. */
  search(query: string): FeatureMatch[];
  feature(id: string): FeatureMatch | undefined;
  /** A county's zones, the first to leave first. Empty when the state's map has none. */
  zonesOf(countyFips: string): string[];
  /** Those zones as one area, true to about 40 m. */
  zoneArea(countyFips: string, zones: string[]): Promise<Area | undefined>;
}

export async function serveEvac(
  context: Context,
  { alerts, storms }: { alerts: Alerts; storms: Storms },
): Promise<Evac> {
  const { api, clock, workers } = context;
  const staff = new StaffStatuses(clock);
  const layers = await watchLayers(context, staff);
  const surge = new Surge(alerts, storms);
  const cutter: Cutter = workers('evac-cut', { maxQueue: 500 });
  addListRoutes(api, layers, surge);
  addTileRoute(api, layers, cutter);
  addPackRoute(api, layers, cutter);

  const summarise = derived((shelters: Shelter[], statuses: RouteStatuses) =>
    summariesOf(shelters, layers.routes.loaded?.index.shapes.labels ?? [], statuses.all()),
  );
  const summaries = (): FeatureMatch[] => summarise(layers.shelters(), layers.routeStatuses());
  const zonesIn = (fips: string): Zone[] =>
    layers.zones.loaded?.index.shapes.labels.filter(({ county }) => county === countyByFips(fips)?.name) ??
    [];

  return {
    layers,
    surge,
    locate: (point) => locate(layers.zones.loaded?.index, point),
    roadEvents: () => ({ events: layers.roadEvents(), freshness: layers.roadsFreshness() }),
    search: (query) => searchSummaries(summaries(), query),
    feature: (id) => summaries().find((summary) => summary.id === id),
    zonesOf: (countyFips) => zonesIn(countyFips).map(({ name }) => name),
    async zoneArea(countyFips, names) {
      const shapes = layers.zones.loaded?.index.shapes;
      const wanted = zonesIn(countyFips).filter(({ name }) => names.includes(name));
      if (!shapes || !wanted.length) return undefined;
      return cutter.run('areaOfZones', { shapes, labels: wanted.map((zone) => shapes.labels.indexOf(zone)) });
    },
    readStaffRecords: (records) => staff.read(records.all('edit')),
  };
}
