import { containsIndexed } from '@storm/core/geo/banded-area';
import { boundsAround, edgesIn, nearestOn, toPosition } from '@storm/core/geo/geometry';
import { distanceKm } from '@storm/core/geo/point';
import { mainLegs } from '@storm/core/roads/itinerary';
import { milestonesAlong } from '@storm/core/roads/milestones';
import { Router } from '@storm/core/roads/router';
import { positionAt } from '@storm/core/roads/ways';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { baseMapFeatures } from './base-map.ts';
import { CITIES_BEYOND } from './cities-beyond.ts';
import { highways, highwaysForFewDrives } from './highways.ts';
import { INLAND_TOWNS } from './inland-towns.ts';
import { TOWNS } from './towns.ts';

const PLACES = [...TOWNS, ...CITIES_BEYOND];
const town = (name) => PLACES.find((each) => each.name === name);
const drive = (from, to, closures = []) =>
  new Router(highways(), closures).drive(town(from), town(to)).itinerary;
const named = (itinerary) =>
  mainLegs(itinerary)
    .map(({ road, heading }) => `${road} ${heading}`)
    .join(', ');

// The miles are those of the road, to within a twentieth.
test.each([
  ['St. Petersburg', 'Orlando', 'I-275 north, I-4 east', 106],
  ['Orlando', 'St. Petersburg', 'I-4 west, I-275 south', 106],
  ['Tampa', 'Fort Lauderdale', 'I-75 south, I-595 east', 264],
  ['Tampa', 'Tallahassee', 'I-275 north, I-75 north, I-10 west', 275],
  [
    'Key West',
    'Atlanta, GA',
    'US 1 north, Florida’s Turnpike north, I-75 north, I-475 north, I-75 north',
    820,
  ],
  ['Jacksonville', 'New Orleans, LA', 'I-10 west', 546],
  ['Jacksonville', 'Charlotte, NC', 'I-95 north, I-26 west, I-77 north', 385],
  ['Cedar Key', 'Gainesville', 'SR 24 east', 57],
])('%s to %s is %s', (from, to, roads, miles) => {
  const itinerary = drive(from, to);
  expect(named(itinerary)).toBe(roads);
  expect(Math.abs(itinerary.distanceKm / 1.609 / miles - 1)).toBeLessThan(0.05);
});

test('every town reaches Atlanta, with no great detour, from a highway within 20 km of it', () => {
  const [router, atlanta] = [new Router(highways(), []), town('Atlanta, GA')];
  const failing = PLACES.filter((each) => {
    const { line, roads, offHighwayKm, distanceKm: km } = router.drive(each, atlanta).itinerary;
    const [lon, lat] = line.coordinates.at(-1);
    const arrives = distanceKm({ lat, lon }, atlanta) < 1 && (roads.length > 0 || each === atlanta);
    const isDetour = TOWNS.includes(each) && km > 1.6 * distanceKm(each, atlanta);
    return !arrives || offHighwayKm > 20 || isDetour;
  });
  expect(failing.map(({ name }) => name)).toEqual([]);
});

const areasOf = (kind) =>
  baseMapFeatures().flatMap(({ geometry, properties }) => (properties.kind === kind ? geometry : []));
const [LAND, LAKES] = [areasOf('land'), areasOf('lake')];
const OPEN_WATER_KM = 1;

function isOpenWater(point) {
  const isIn = (area) => containsIndexed(area, point);
  if (LAND.some(isIn) && !LAKES.some(isIn)) return false;
  const shores = [...LAND, ...LAKES].flatMap((area) => edgesIn(area, boundsAround(point, OPEN_WATER_KM)));
  return nearestOn({ type: 'MultiLineString', coordinates: shores }, point).distanceKm > OPEN_WATER_KM;
}

/** Each from one shore to the other. */
// prettier-ignore
const BRIDGES = {
  'Sunshine Skyway': [[-82.679, 27.706], [-82.677, 27.652], [-82.63, 27.586], [-82.585, 27.583]],
  'Howard Frankland': [[-82.635, 27.907], [-82.55, 27.943]],
  'Gandy': [[-82.61, 27.87], [-82.54, 27.893]],
  'Courtney Campbell': [[-82.7, 27.96], [-82.58, 27.971]],
  'Seven Mile': [[-81.236, 24.681], [-81.124, 24.707]],
  'Long Key': [[-80.91, 24.777], [-80.85, 24.803]],
  'Pensacola Bay': [[-87.193, 30.419], [-87.177, 30.373]],
  'Escambia Bay': [[-87.165, 30.511], [-87.125, 30.527]],
  'Buckman': [[-81.7, 30.192], [-81.64, 30.185]],
  'Twin Span': [[-89.86, 30.152], [-89.785, 30.218]],
  'Channel Five': [[-80.785, 24.836], [-80.762, 24.84]],
  'Lignumvitae and Indian Key': [[-80.692, 24.88], [-80.665, 24.896]],
  'John Gorrie': [[-84.98, 29.724], [-84.9, 29.735]],
  'Choctawhatchee Bay': [[-86.175, 30.39], [-86.153, 30.43]],
  'Shands': [[-81.635, 29.975], [-81.61, 29.99]],
  'Mobile Bayway': [[-88.03, 30.69], [-87.92, 30.657]],
};
const isOnBridge = (point) =>
  nearestOn({ type: 'MultiLineString', coordinates: Object.values(BRIDGES) }, point).distanceKm < 1.5;

const swims = (path) =>
  milestonesAlong(path, 0.5).filter((point) => isOpenWater(point) && !isOnBridge(point));

// The straight line between each pair crosses a bay, a lake or the sea.
const ACROSS_WATER = `
  Key West > Naples; Key West > Miami; Marathon > Fort Myers; Key West > Pensacola; Big Pine Key > Homestead;
  Tampa > Pensacola; Tampa > Tallahassee; Naples > Panama City; St. Petersburg > Apalachicola; Sarasota > Destin;
  Clearwater > New Orleans, LA; Miami > Mobile, AL; Cedar Key > Carrabelle; Crystal River > Port St. Joe;
  St. Petersburg > Bradenton; St. Petersburg > Ruskin; Clearwater > Tampa; Anna Maria > St. Petersburg;
  Apollo Beach > Gulfport; Belle Glade > Okeechobee; Clewiston > Indiantown; Pahokee > Sebring;
  Punta Gorda > Rotonda; Sanibel > Marco Island; Gulf Breeze > Milton; Destin > Freeport;
  Miami > Charleston, SC; Fort Lauderdale > Savannah, GA; Green Cove Springs > St. Augustine; Merritt Island > Titusville
`
  .split(';')
  .map((pair) => pair.split('>').map((name) => name.trim()));

test('over 30 pairs of towns, no drive crosses open water off a bridge', () => {
  expect(ACROSS_WATER).toHaveLength(30);
  const straight = (names) => names.map(town).map(({ lat, lon }) => [lon, lat]);
  const crosses = (names) => milestonesAlong(straight(names), 0.5).some(isOpenWater);
  expect(ACROSS_WATER.filter((names) => !crosses(names))).toEqual([]);
  const wet = ACROSS_WATER.map(([from, to]) => [from, to, swims(drive(from, to).line.coordinates)[0]]);
  expect(wet.filter(([, , point]) => point)).toEqual([]);
});

test('no town is sent across open water to reach its highway', () => {
  const cutOff = TOWNS.filter((each) => {
    const { way, km } = highways().nearestSpot(each);
    return milestonesAlong([toPosition(each), positionAt(way, km)], 0.5).filter(isOpenWater).length > 1;
  });
  expect(cutOff.map(({ name }) => name)).toEqual([]);
});

test("the server's search with landmarks finds drives as quick as a phone's without", () => {
  const [guided, plain] = [highways(), highwaysForFewDrives()].map((network) => new Router(network, []));
  const place = fc.constantFrom(...PLACES);
  fc.assert(
    fc.property(place, place, (from, to) => {
      expect(guided.drive(from, to).itinerary.hours).toBe(plain.drive(from, to).itinerary.hours);
    }),
    { seed: 18, numRuns: 60 },
  );
});

const closure = (road, lat, lon, direction = null) => ({
  id: `${road} ${lat}`,
  kind: 'closure',
  road,
  lat,
  lon,
  direction,
});
const effectsOf = ({ closures }) => closures.map(({ effect }) => effect);
const ALLEY = [26.168, -80.95];

test('a closure on Alligator Alley sends Tampa to Fort Lauderdale another way', () => {
  const itinerary = drive('Tampa', 'Fort Lauderdale', [closure('I-75', ...ALLEY)]);
  expect(effectsOf(itinerary)).toEqual(['avoided']);
  expect(nearestOn(itinerary.line, { lat: ALLEY[0], lon: ALLEY[1] }).distanceKm).toBeGreaterThan(20);
});

test.each([
  ['I-75', 'Southbound', ['avoided']],
  ['I-75', 'Northbound', ['near']],
  // The signs say north and south there, so a report that goes by the compass could mean either side.
  ['I-75', 'Westbound', ['avoided']],
  ['I-75', 'Both Directions', ['avoided']],
  ['Alligator Alley', null, ['avoided']],
  [null, null, ['avoided']],
  ['Snake Rd', null, ['near']],
])('a closure of %s, %s, is %s for Naples to Weston', (road, direction, effects) => {
  const { point } = nearestOn(drive('Naples', 'Weston').line, { lat: ALLEY[0], lon: ALLEY[1] });
  expect(effectsOf(drive('Naples', 'Weston', [closure(road, point.lat, point.lon, direction)]))).toEqual(
    effects,
  );
});

test('the Keys have one road, and its closure blocks only those who must pass it', () => {
  const sevenMile = [closure('US 1', 24.7, -81.18)];
  expect(drive('Key West', 'Miami', sevenMile)).toMatchObject({
    roads: expect.arrayContaining(['US 1']),
    closures: [{ effect: 'blocks', alongKm: expect.closeTo(68, -1) }],
  });
  expect(drive('Islamorada', 'Miami', sevenMile).closures).toEqual([]);
});

test('a trip round the corner takes no highway', () => {
  const from = town('Flagler Estates');
  const { itinerary } = new Router(highways(), []).drive(from, { lat: from.lat + 0.01, lon: from.lon });
  expect(itinerary).toMatchObject({ roads: [], distanceKm: 1.1, offHighwayKm: 1.1 });
});

test('the towns that can be suggested are inland', () => {
  const names = INLAND_TOWNS.map(({ name }) => name);
  expect(names).toEqual(expect.arrayContaining(['Lakeland', 'Orlando', 'Ocala', 'Atlanta, GA']));
  for (const name of ['St. Petersburg', 'Miami Beach', 'Key West', 'New Orleans, LA'])
    expect(names).not.toContain(name);
});
