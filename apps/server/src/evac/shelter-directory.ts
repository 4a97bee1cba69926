import type { Shelter } from '@storm/core/evac/features';
import { shelterState } from '@storm/core/evac/shelters';
import { toPosition } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import { orderAt } from '@storm/core/orders/answer';
import type { Order } from '@storm/core/orders/order';
import { MINUTE, toInstant } from '@storm/core/time';
import { countyAt } from '@storm/florida/county-outlines';
import { stableId } from '../formats/arcgis/values.ts';
import type { LiveList, Reference } from './arcgis-sources.ts';
import type { ShelterSite } from './fdem/shelters.ts';
import { isSurelySame, isSameSite } from './same-site.ts';
import type { ZoneIndex } from './shapes/zone-index.ts';
import type { ListedShelter, ShelterRow } from './shelter-rows.ts';
import type { StaffStatus } from './staff.ts';

export interface OpenList extends LiveList<ListedShelter> {
  by: 'state' | 'fema';
}

/** A site with what the lists say of it, the most trusted first. */
export interface Site extends Omit<ShelterSite, 'county'> {
  /** Under which staff may have set its status: its own, and those that its rows would have alone. */
  ids: string[];
  listings: { row: ListedShelter; list: OpenList }[];
}

const MOST_ROOM_FIRST: ListedShelter['status'][] = ['open', 'full', 'closed'];

function bySite<Row extends ShelterRow>(rows: readonly Row[]): [Row, ...Row[]][] {
  const groups: [Row, ...Row[]][] = [];
  for (const row of rows) {
    const group = groups.find(([first]) => isSurelySame(first, row));
    if (group) group.push(row);
    else groups.push([row]);
  }
  return groups;
}

/** A list may have a row for a school and another for its pet wing. The site takes those whom its open rows take. */
function onePerSite(rows: readonly ListedShelter[]): ListedShelter[] {
  return bySite(rows).map((group) => {
    const status = MOST_ROOM_FIRST.find((wanted) => group.some((row) => row.status === wanted));
    const best = group.filter((row) => row.status === status);
    const flag = (name: 'takesPets' | 'specialNeeds'): boolean | undefined =>
      group.some((row) => row[name]) ? best.some((row) => row[name]) : best[0]![name];
    const specialNeeds = flag('specialNeeds');
    const isAlsoGeneral = (specialNeeds && best.some((row) => !row.specialNeeds)) || undefined;
    return { ...best[0]!, takesPets: flag('takesPets'), specialNeeds, isAlsoGeneral };
  });
}

const idOf = ({ name, lat, lon }: ShelterRow): string => stableId('s', name, lat.toFixed(3), lon.toFixed(3));

/** Joins the live lists to the inventory. Two rows of one list are one site only if they surely are. */
export function joinSites(inventory: Reference<ShelterSite> | undefined, lists: OpenList[]): Site[] {
  const sites = bySite(inventory?.items ?? []).map((group): Site => ({
    ...group[0],
    takesPets: group.some(({ takesPets }) => takesPets) || group[0].takesPets,
    ids: group.map(({ id }) => id),
    listings: [],
  }));
  for (const list of lists) {
    const isTaken = ({ listings }: Site): boolean => listings.some((listing) => listing.list === list);
    for (const row of onePerSite(list.items)) {
      const alike = sites.filter((site) => isSameSite(site, row) && !isTaken(site));
      const site =
        alike.find(({ listings }) => listings[0]?.row.name === row.name) ??
        alike.find((each) => isSurelySame(each, row)) ??
        alike[0];
      const id = idOf(row);
      if (site) {
        site.listings.push({ row, list });
        site.ids.push(id);
      } else if (!sites.some((other) => other.id === id))
        sites.push({ ...row, id, ids: [id], zoneLetter: undefined, listings: [{ row, list }] });
    }
  }
  return sites;
}

type Status = Pick<Shelter, 'status' | 'statusBy' | 'updatedAt' | 'note' | 'setBy' | 'isFull'>;

/** Staff's "open" does not cover a closing or filling that a list reports after it. */
function isOvertaken(staff: StaffStatus, row: ListedShelter | undefined): boolean {
  return staff.status === 'open' && !!row && row.status !== 'open' && row.since > Date.parse(staff.updatedAt);
}

/** Lists that were read this close together are equally current. */
const AS_CURRENT_MS = 10 * MINUTE;

/** The most trusted, unless it has room where another is full: few lists count heads, and a wasted trip is worse. */
function decidingListing({ listings }: Site): Site['listings'][number] | undefined {
  const [first] = listings;
  if (first?.row.status !== 'open') return first;
  const full = listings.find(
    ({ row, list }) => row.status === 'full' && list.readAt >= first.list.readAt - AS_CURRENT_MS,
  );
  return full ?? first;
}

function statusOf(site: Site, statuses: ShelterInputs['staff']): Status | undefined {
  const listing = decidingListing(site);
  const [staff] = site.ids
    .flatMap((id) => statuses.get(id) ?? [])
    .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));
  if (staff && !isOvertaken(staff, listing?.row))
    return {
      status: staff.status,
      statusBy: 'storm_center',
      updatedAt: staff.updatedAt,
      note: staff.note || undefined,
      setBy: staff.author,
    };
  if (!listing) return undefined;
  const { row, list } = listing;
  const status = row.status === 'closed' ? 'closed' : 'open';
  return {
    status,
    statusBy: list.by,
    updatedAt: toInstant(list.readAt),
    isFull: row.status === 'full' || undefined,
  };
}

export interface ShelterInputs {
  zones: ZoneIndex | undefined;
  staff: ReadonlyMap<string, StaffStatus>;
  /** The date of a site that no list mentions. */
  surveyedAt: string;
  inventoryYear: number | undefined;
  orders: readonly Order[];
  now: number;
}

/** Words that we cannot place count against a shelter only if it stands in some zone. */
function isOrderedOut(
  { zoneLetter, isApproximate }: Shelter,
  point: LatLon,
  { orders, now }: ShelterInputs,
): boolean {
  const county = orders.length ? countyAt(point) : undefined;
  if (!county) return false;
  const zones = zoneLetter ? [zoneLetter] : [];
  const building = {
    point,
    counties: [county.name],
    zones,
    isGeneralArea: !!isApproximate,
    kind: 'house' as const,
  };
  const { result } = orderAt(orders, building, now);
  return result === 'mandatory' || (result === 'unclear' && zones.length > 0);
}

/** What a live list says is what is shown: the name on the door, the address, and whether pets may come this time. */
export function toShelter(site: Site, inputs: ShelterInputs): Shelter {
  const { zones, staff, surveyedAt, inventoryYear, now } = inputs;
  const rows: ShelterRow[] = [...site.listings.map(({ row }) => row), site];
  const first = <Key extends keyof ShelterRow>(key: Key): ShelterRow[Key] | undefined =>
    rows.find((row) => row[key] !== undefined)?.[key];
  const placed = rows.find(({ isApproximate }) => !isApproximate) ?? site;
  const shelter: Shelter = {
    id: site.id,
    kind: 'shelter',
    name: rows[0]!.name,
    geometry: { type: 'Point', coordinates: toPosition(placed) },
    isApproximate: placed.isApproximate,
    address: first('address'),
    zoneLetter: placed.isApproximate ? undefined : (zones?.zoneAt(placed)?.name ?? site.zoneLetter),
    takesPets: first('takesPets') || undefined,
    specialNeeds: first('specialNeeds') || undefined,
    isAlsoGeneral: rows.find(({ specialNeeds }) => specialNeeds !== undefined)?.isAlsoGeneral,
    ...(statusOf(site, staff) ?? { status: 'unknown', updatedAt: surveyedAt, inventoryYear }),
  };
  if (isOrderedOut(shelter, placed, inputs)) shelter.isOrderedOut = true;
  return shelterState(shelter, now) === 'was-open' ? { ...shelter, status: 'unknown' } : shelter;
}
