import type { RoadEvent, Shelter } from '@storm/core/evac/features';
import { combineFreshness, type Freshness } from '@storm/core/freshness';
import type { Order } from '@storm/core/orders/order';
import { floorTo, MINUTE, toInstant } from '@storm/core/time';
import type { Context } from '../runtime/context.ts';
import { derived } from '../runtime/derived.ts';
import { readAddresses } from './addresses.ts';
import type { LiveList, Reference } from './arcgis-sources.ts';
import { shelterInventory, stateOpenShelters, type ShelterSite } from './fdem/shelters.ts';
import { femaOpenShelters } from './fema/open-shelters.ts';
import { eachOnce, stateRoadEvents, transportationRoadEvents } from './roads/road-events.ts';
import { RouteStatuses } from './route-statuses.ts';
import type { RouteIndex } from './shapes/route-index.ts';
import type { ZoneIndex } from './shapes/zone-index.ts';
import { joinSites, toShelter, type OpenList, type Site } from './shelter-directory.ts';
import type { ListedShelter } from './shelter-rows.ts';
import type { StaffStatuses, StaffStatus } from './staff.ts';
import { watchStoredLayers, type StoredLayer } from './stored-layers.ts';

/** The state's and FEMA's layers, joined. Each result is the same object for as long as nothing changes. */
export interface Layers {
  zones: StoredLayer<ZoneIndex>;
  routes: StoredLayer<RouteIndex>;
  shelters(): Shelter[];
  /** The inventory alone, with nothing live in it. */
  surveyedShelters(): Shelter[];
  roadEvents(): RoadEvent[];
  routeStatuses(): RouteStatuses;
  inventoryFreshness(): Freshness;
  openSheltersFreshness(): Freshness;
  roadsFreshness(): Freshness;
  /** Orders are read against the zones, so they come later. `read` gives the same array until one changes. */
  followOrders(read: () => readonly Order[]): void;
}

type Listed = LiveList<ListedShelter> | undefined;
type Events = LiveList<RoadEvent> | undefined;
type Inventory = Reference<ShelterSite> | undefined;
type Staff = ReadonlyMap<string, StaffStatus>;

const NO_STAFF: Staff = new Map();
const NO_ORDERS: readonly Order[] = [];
/** A feed that has been silent for this long no longer closes a road. */
const ROAD_EVENTS_HOLD_MS = 12 * 60 * MINUTE;

/** Where the lists disagree the state's wins, since it hears from the counties first, unless it has fallen behind. */
function inOrderOfTrust(state: Listed, fema: Listed): OpenList[] {
  const lists = [state && { ...state, by: 'state' as const }, fema && { ...fema, by: 'fema' as const }];
  const isStateBehind = state && fema && fema.readAt - state.readAt > 10 * MINUTE;
  return (isStateBehind ? lists.reverse() : lists).filter((list) => list !== undefined);
}

function toShelters(
  sites: Site[],
  inventory: Inventory,
  zones: ZoneIndex | undefined,
  staff: Staff,
  orders: readonly Order[],
  now: number,
): Shelter[] {
  const surveyedAt = inventory?.changedAt ?? toInstant(now);
  const inventoryYear = inventory?.editedAt && new Date(inventory.editedAt).getUTCFullYear();
  const surroundings = { zones, staff, orders, now, surveyedAt, inventoryYear };
  return sites.map((site) => toShelter(site, surroundings));
}

export async function watchLayers(context: Context, staff: StaffStatuses): Promise<Layers> {
  const { sources, clock, env } = context;
  const addresses = readAddresses(env);
  const { zones, routes } = await watchStoredLayers(context, addresses);
  const inventory = await sources.watch(shelterInventory(addresses.SHELTER_INVENTORY_URL));
  const stateList = await sources.watch(stateOpenShelters(addresses.STATE_OPEN_SHELTERS_URL));
  const femaList = await sources.watch(femaOpenShelters(addresses.FEMA_OPEN_SHELTERS_URL));
  const stateRoads = await sources.watch(stateRoadEvents(addresses.STATE_ROAD_EVENTS_URL));
  const fdotRoads = await sources.watch(transportationRoadEvents(addresses.FDOT_ROAD_EVENTS_URL));

  let orders = (): readonly Order[] => NO_ORDERS;
  const sites = derived((surveyed: Inventory, state: Listed, fema: Listed) =>
    joinSites(surveyed, inOrderOfTrust(state, fema)),
  );
  const shelters = derived(toShelters);
  const surveyed = derived((value: Inventory, index: ZoneIndex | undefined) =>
    toShelters(joinSites(value, []), value, index, NO_STAFF, NO_ORDERS, clock.now()),
  );
  const events = derived((...feeds: Events[]) => eachOnce(feeds.flatMap((feed) => feed?.items ?? [])));
  const statuses = derived(
    (...inputs: ConstructorParameters<typeof RouteStatuses>) => new RouteStatuses(...inputs),
  );

  const unlessSilent = (feed: Events): Events =>
    feed && clock.now() - feed.readAt < ROAD_EVENTS_HOLD_MS ? feed : undefined;
  const roadEvents = (): RoadEvent[] => events(unlessSilent(fdotRoads.value), unlessSilent(stateRoads.value));

  return {
    zones,
    routes,
    shelters() {
      const joined = sites(inventory.value, stateList.value, femaList.value);
      return shelters(
        joined,
        inventory.value,
        zones.loaded?.index,
        staff.statuses(),
        orders(),
        floorTo(clock.now(), MINUTE),
      );
    },
    surveyedShelters: () => surveyed(inventory.value, zones.loaded?.index),
    roadEvents,
    routeStatuses: () => statuses(routes.loaded?.index, roadEvents(), staff.statuses()),
    inventoryFreshness: () => inventory.freshness(),
    openSheltersFreshness: () => combineFreshness([stateList.freshness(), femaList.freshness()]),
    roadsFreshness: () => combineFreshness([stateRoads.freshness(), fdotRoads.freshness()]),
    followOrders: (read) => void (orders = read),
  };
}
