import type { Shelter } from '@storm/core/evac/features';
import { shelterState } from '@storm/core/evac/shelters';
import { toPosition } from '@storm/core/geo/geometry';
import { toInstant } from '@storm/core/time';
import { stableId } from '../formats/arcgis/values.ts';
import type { LiveList, Reference } from './arcgis-sources.ts';
import type { ShelterSite } from './fdem/shelters.ts';
import { isSameSite } from './same-site.ts';
import type { ZoneIndex } from './shapes/zone-index.ts';
import type { ListedShelter, ShelterRow } from './shelter-rows.ts';
import type { StaffStatus } from './staff.ts';

export interface OpenList extends LiveList<ListedShelter> {
  by: 'state' | 'fema';
}

/** A site with what the lists say of it, the most trusted first. */
export interface Site extends Omit<ShelterSite, 'county'> {
  listings: { row: ListedShelter; list: OpenList }[];
}

/** Joins the live lists to the inventory. Two rows of one list are never taken for one site. */
export function joinSites(inventory: Reference<ShelterSite> | undefined, lists: OpenList[]): Site[] {
  const sites = (inventory?.items ?? []).map((site): Site => ({ ...site, listings: [] }));
  for (const list of lists) {
    const isTaken = ({ listings }: Site): boolean => listings.some((listing) => listing.list === list);
    for (const row of list.items) {
      const alike = sites.filter((site) => isSameSite(site, row) && !isTaken(site));
      const site = alike.find(({ listings }) => listings[0]?.row.name === row.name) ?? alike[0];
      const id = stableId('s', row.name, row.lat.toFixed(3), row.lon.toFixed(3));
      if (site) site.listings.push({ row, list });
      else if (!sites.some((other) => other.id === id))
        sites.push({ ...row, id, zoneLetter: undefined, listings: [{ row, list }] });
    }
  }
  return sites;
}

type Status = Pick<Shelter, 'status' | 'statusBy' | 'updatedAt' | 'note' | 'isFull'>;

/** Staff's "open" does not cover a closing or filling that a list reports after it. */
function isOvertaken(staff: StaffStatus, row: ListedShelter | undefined): boolean {
  return staff.status === 'open' && !!row && row.status !== 'open' && row.since > Date.parse(staff.updatedAt);
}

function statusOf({ listings: [listing] }: Site, staff: StaffStatus | undefined): Status | undefined {
  if (staff && !isOvertaken(staff, listing?.row))
    return {
      status: staff.status,
      statusBy: 'storm_center',
      updatedAt: staff.updatedAt,
      note: staff.note || undefined,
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
  now: number;
}

/** What a live list says is what is shown: the name on the door, the address, and whether pets may come this time. */
export function toShelter(site: Site, { zones, staff, surveyedAt, now }: ShelterInputs): Shelter {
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
    ...(statusOf(site, staff.get(site.id)) ?? { status: 'unknown', updatedAt: surveyedAt }),
  };
  return shelterState(shelter, now) === 'was-open' ? { ...shelter, status: 'unknown' } : shelter;
}
