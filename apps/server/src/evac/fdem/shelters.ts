import { countyNamed } from '@storm/florida/counties';
import { ArcgisLayer, firstThatAnswers } from '../../formats/arcgis/layer.ts';
import type { Fields } from '../../formats/arcgis/page.ts';
import { stableId } from '../../formats/arcgis/values.ts';
import type { Source } from '../../runtime/polling/source.ts';
import { liveSource, referenceSource, type LiveList, type Reference } from '../arcgis-sources.ts';
import {
  DOUBT_NO_SHELTERS_FOR_MS,
  toListedShelter,
  toShelterRow,
  type ListedShelter,
  type ShelterRow,
} from '../shelter-rows.ts';

/** A place that the state has surveyed as a shelter. That says nothing about its being open. */
export interface ShelterSite extends ShelterRow {
  id: string;
  county: string | null;
  zoneLetter: string | undefined;
}

function toSite(fields: Fields): ShelterSite {
  const row = toShelterRow(fields, {
    name: 'Name',
    street: 'Address',
    pets: 'Pet_Friendly',
    specialNeeds: 'SPECIAL_NEEDS',
  });
  const county = countyNamed(fields.text('COUNTY') ?? '')?.name ?? null;
  const zoneLetter = fields.text('Evacuation_Zone')?.match(/^[A-FL]{1,2}$/)?.[0];
  return { ...row, id: stableId('s', county, row.name), county, zoneLetter };
}

/** The inventory has a row for each building of a campus. */
function onePerSite(buildings: ShelterSite[]): ShelterSite[] {
  const sites = new Map<string, ShelterSite>();
  for (const building of buildings) {
    const site = sites.get(building.id) ?? building;
    site.takesPets ||= building.takesPets;
    site.specialNeeds ||= building.specialNeeds;
    site.zoneLetter ??= building.zoneLetter;
    sites.set(site.id, site);
  }
  return [...sites.values()];
}

export function shelterInventory(addresses: readonly string[]): Source<Reference<ShelterSite>> {
  return referenceSource({
    id: 'fdem-shelter-inventory',
    name: 'State shelter inventory',
    addresses,
    read: async (layer, { reject }) => onePerSite(await layer.rows(toSite, reject)),
  });
}

const OPEN_FIELDS = {
  name: 'label',
  street: 'street',
  pets: 'pet_friendly',
  specialNeeds: 'special_needs',
  status: 'status',
  capacity: ['gen_capacity'],
  occupancy: 'gen_occupancy',
};

export function stateOpenShelters(addresses: readonly string[]): Source<LiveList<ListedShelter>> {
  return liveSource({
    id: 'fdem-open-shelters',
    name: 'State list of open shelters',
    doubtEmptyForMs: DOUBT_NO_SHELTERS_FOR_MS,
    read: (poll) =>
      firstThatAnswers(addresses, (address) =>
        new ArcgisLayer(poll.upstream, address).rows(
          (row) => toListedShelter(row, OPEN_FIELDS, poll),
          poll.reject,
        ),
      ),
  });
}
