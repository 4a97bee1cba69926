import { nearestOn } from '@storm/core/geo/geometry';
import { baseMapFeatures } from '../src/base-map.ts';
import { TOWNS } from '../src/towns.ts';
import { writeModule } from './sources.mjs';

const LEAST_PEOPLE = 10_000;
const LEAST_KM_FROM_SEA = 8;

const shores = baseMapFeatures().filter(({ properties }) => properties.kind === 'land');
const isInland = (town) =>
  shores.every(({ geometry }) => nearestOn(geometry, town).distanceKm >= LEAST_KM_FROM_SEA);

writeModule('inland-towns', {
  credit: 'From the towns and the base map.',
  type: 'InlandTownTable',
  value: TOWNS.flatMap((town, row) => (town.population >= LEAST_PEOPLE && isInland(town) ? row : [])),
});
