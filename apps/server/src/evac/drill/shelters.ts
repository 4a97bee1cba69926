import { contains, nearestOn, toPosition, type Area } from '@storm/core/geo/geometry';
import { distanceKm, travel, type LatLon } from '@storm/core/geo/point';
import { countyNamed } from '@storm/florida/counties';
import { outlineOf } from '@storm/florida/county-outlines';
import { TOWNS } from '@storm/florida/towns';
import type { Feature } from 'geojson';
import { STORM } from '../../drill/scene.ts';

const OPEN_WITHIN_KM = 150;

/** Clear of the made-up zones that the drill orders out. */
const isWellInland = (county: Area, point: LatLon): boolean =>
  contains(county, point) && nearestOn(county, point).distanceKm > 2.5;

/** One on the east side of each larger town. Their names say that they are made up. */
function sites() {
  return TOWNS.filter(({ population }) => population > 12_000)
    .map((town) => ({ town, point: travel(town, 80, 4) }))
    .filter(({ town, point }) => isWellInland(outlineOf(countyNamed(town.county)!), point))
    .map(({ town, point }, index) => ({
      name: `${town.name} Drill Shelter`,
      street: `${100 + index} Practice Way`,
      town,
      geometry: { type: 'Point' as const, coordinates: toPosition(point) },
      pets: index % 3 === 0 ? 'Yes' : ' ',
      specialNeeds: index % 5 === 1 ? 'Yes' : ' ',
      isOpen: distanceKm(point, STORM.landfall) < OPEN_WITHIN_KM && index % 4 !== 3,
    }));
}

export function inventoryRows(): Feature[] {
  return sites().map(({ name, street, town, geometry, pets }) => ({
    type: 'Feature',
    geometry,
    properties: {
      Name: name,
      Address: street,
      City: town.name,
      COUNTY: town.county.toUpperCase(),
      Pet_Friendly: pets,
    },
  }));
}

const openSites = (): ReturnType<typeof sites> => sites().filter(({ isOpen }) => isOpen);

export function stateOpenRows(): Feature[] {
  return openSites().map(({ name, street, town, geometry, pets, specialNeeds }, index) => ({
    type: 'Feature',
    geometry,
    properties: {
      label: name,
      street,
      city: town.name,
      status: 'OPEN',
      gen_capacity: 500,
      gen_occupancy: index === 4 ? 520 : 180,
      pet_friendly: pets,
      special_needs: specialNeeds,
    },
  }));
}

/** FEMA's list lags the state's. */
export function femaOpenRows(): Feature[] {
  return openSites()
    .filter((_, index) => index % 2)
    .map(({ name, street, town, geometry }) => ({
      type: 'Feature',
      geometry,
      properties: {
        shelter_name: name,
        address: street,
        city: town.name,
        state: 'FL',
        shelter_status: 'OPEN',
      },
    }));
}
