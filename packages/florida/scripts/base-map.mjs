import { execFileSync } from 'node:child_process';
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { pathsOf, polygonsOf } from '@storm/core/geo/geometry';
import { distanceKm, KM_PER_DEGREE, RADIANS_PER_DEGREE } from '@storm/core/geo/point';
import { STEPS_PER_DEGREE } from '../src/tables.ts';
import { TOWNS } from '../src/towns.ts';
import { gazetteer, round, sourcePackage, sourcePath, worldCities, writeModule } from './sources.mjs';

// Detail falls off with distance from Florida. Each box is west, south, east, north.
const FLORIDA = [-88.4, 24.2, -79.6, 31.4];
const SOUTHEAST = [-95, 24, -75, 37];
const BASIN = [-98.5, 9, -58, 38];
const AMERICAS = [-170, 0, -10, 60];
const WORLD = [-180, -85, 180, 85];

const WORK = sourcePath('work.sqlite');
const shapefile = (name) => sourcePath(`cartopy/share/cartopy/shapefiles/${name}.shp`);
const box = (bounds) => `BuildMbr(${bounds.join()}, 4326)`;
const ogr2ogr = (...args) => execFileSync('ogr2ogr', args.flat().map(String), { maxBuffer: 2 ** 28 });

function load(table, file, bounds) {
  const options = [
    '-f',
    'SQLite',
    ...(existsSync(WORK) ? ['-update'] : ['-dsco', 'SPATIALITE=YES']),
    '-nlt',
    'GEOMETRY',
    '-nln',
    table,
  ];
  ogr2ogr(options, '-a_srs', 'EPSG:4326', '-spat', bounds, WORK, file);
}

const select = (sql) => JSON.parse(ogr2ogr('-f', 'GeoJSON', '-sql', sql, '/vsistdout/', WORK)).features;

function loadBorders(table, object, isWanted) {
  const atlas = sourcePackage('us-atlas/counties-10m.json');
  const mesh = sourcePackage('topojson-client').mesh(
    atlas,
    atlas.objects[object],
    (a, b) => a !== b && isWanted(a, b),
  );
  writeFileSync(sourcePath(`${table}.geojson`), JSON.stringify(mesh));
  load(table, sourcePath(`${table}.geojson`), WORLD);
}

rmSync(WORK, { force: true });
load('near_land', shapefile('gshhs/f/GSHHS_f_L1'), FLORIDA);
load('near_lakes', shapefile('gshhs/f/GSHHS_f_L2'), FLORIDA);
load('basin_land', shapefile('natural_earth/physical/ne_10m_land'), BASIN);
load('far_land', shapefile('natural_earth/physical/ne_50m_land'), WORLD);
load('far_lakes', shapefile('natural_earth/physical/ne_50m_lakes'), AMERICAS);
load('countries', shapefile('natural_earth/cultural/ne_50m_admin_0_boundary_lines_land'), AMERICAS);
load('roads', shapefile('natural_earth/cultural/ne_10m_roads_north_america'), SOUTHEAST);
loadBorders('states', 'states', () => true);
loadBorders('counties', 'counties', (a, b) => a.id.startsWith('12') && b.id.startsWith('12'));

/** The land of `table` inside one box and outside the next, to within `tolerance` degrees. */
function land(table, inside, outside, tolerance) {
  const clipped = `ST_Intersection(ST_Buffer(SimplifyPreserveTopology(geometry, ${tolerance}), 0), ${box(inside)})`;
  return `SELECT ${outside ? `ST_Difference(${clipped}, ${box(outside)})` : clipped} AS shape FROM ${table}`;
}
const allLand = [
  `${land('near_land', FLORIDA, undefined, 0.0007)} WHERE area > 0.12`,
  land('basin_land', BASIN, FLORIDA, 0.012),
  land('far_land', AMERICAS, BASIN, 0.06),
  `${land('far_land', WORLD, AMERICAS, 0.6)} WHERE ST_Area(geometry) > 3`,
].join(' UNION ALL ');

const lakes = [
  'SELECT SimplifyPreserveTopology(geometry, 0.0015) FROM near_lakes WHERE area > 8',
  `SELECT SimplifyPreserveTopology(geometry, 0.04) FROM far_lakes
   WHERE ST_Area(geometry) > 0.14 AND NOT Intersects(geometry, ${box(FLORIDA)})`,
].flatMap(select);

const roads = select(`
  SELECT CASE WHEN prefix = 'I' THEN 'I-' || number WHEN prefix = 'US' THEN 'US ' || number ELSE '' END AS name,
         class = 'Interstate' OR type IN ('Freeway', 'Tollway') AS major,
         Simplify(LineMerge(Collect(geometry)), CASE state WHEN 'Florida' THEN 0.0008 ELSE 0.008 END)
  FROM roads
  WHERE class = 'Interstate' OR state = 'Florida' AND (class = 'Federal' OR class = 'State' AND type != 'Other Paved')
  GROUP BY 1, 2, state = 'Florida'`);

/** Each point is given as its distance from the one before, which takes a third of the room. */
function pack(path) {
  const steps = path.flat().map((degrees) => Math.round(degrees * STEPS_PER_DEGREE));
  return steps.map((step, index) => step - (steps[index - 2] ?? 0));
}
const packedPolygons = (features) =>
  features.flatMap(({ geometry }) => polygonsOf(geometry).map((rings) => rings.map(pack)));
const linesOf = (sql) => select(sql).flatMap(({ geometry }) => (geometry ? pathsOf(geometry).map(pack) : []));

/** People find their way by these, though each has a neighbour with more residents. */
const LANDMARKS = [
  'Miami',
  'Tampa',
  'Pensacola',
  'Fort Myers',
  'Naples',
  'Sarasota',
  'Daytona Beach',
  'Melbourne',
  'St. Augustine',
  'Destin',
  'Vero Beach',
  'Cedar Key',
  'Apalachicola',
  'Lakeland',
  'Ocala',
  'Crystal River',
  'Punta Gorda',
  'Venice',
  'Clearwater',
];
const descriptions = new Set(gazetteer('places').map(({ description }) => description));

/** Few people know a place that has no government by its name, however many live there. */
function weighted(town) {
  const isIncorporated = ['city', 'town', 'village'].some((kind) =>
    descriptions.has(`${town.name} ${kind}, FL`),
  );
  if (LANDMARKS.includes(town.name)) return { ...town, population: town.population * 5 + 10_000 };
  return isIncorporated ? town : { ...town, population: town.population / 5 };
}

/** Gives each town the first zoom at which it has room, so that Key West is named before Miami's suburbs. */
function labels() {
  const within = ([west, south, east, north], { lat, lon }) =>
    lon > west && lon < east && lat > south && lat < north;
  const leastPeople = (city) => (within(SOUTHEAST, city) ? 25_000 : within(BASIN, city) ? 120_000 : 200_000);
  const elsewhere = worldCities()
    .filter((city) => within(AMERICAS, city) && city.state !== 'US-FL' && !city.isDistrict)
    .filter((city) => /^[ -ÿ]+$/.test(city.name) && (city.isCapital || city.population > leastPeople(city)));
  let waiting = [...TOWNS.map(weighted), ...elsewhere].sort((a, b) => b.population - a.population);
  const named = [];
  for (let zoom = 3; zoom <= 11; zoom++) {
    const kmPerPoint = (360 * KM_PER_DEGREE * Math.cos(28 * RADIANS_PER_DEGREE)) / (512 * 2 ** zoom);
    const leastPopulation = { 3: 500_000, 4: 150_000, 5: 20_000, 6: 6000, 7: 2000, 8: 400 }[zoom] ?? 0;
    waiting = waiting.filter((town) => {
      const isCrowded = zoom < 11 && named.some((other) => distanceKm(other, town) < 60 * kmPerPoint);
      if (isCrowded || town.population < leastPopulation) return zoom < 8 || 'county' in town;
      named.push({ ...town, zoom });
      return false;
    });
  }
  return named.map(({ name, lat, lon, zoom }) => [name, round(lat, 3), round(lon, 3), zoom]);
}

writeModule('base-map', {
  credit: 'GSHHG (LGPL), Natural Earth, US Census Bureau and GeoNames (CC BY 4.0).',
  type: 'BaseMapTable',
  value: {
    land: packedPolygons(select(`SELECT ST_Union(CollectionExtract(shape, 3)) FROM (${allLand})`)),
    lakes: packedPolygons(lakes),
    states: [
      `SELECT Simplify(ST_Intersection(geometry, ${box(FLORIDA)}), 0.001) FROM states`,
      `SELECT Simplify(ST_Difference(geometry, ${box(FLORIDA)}), 0.02) FROM states`,
      'SELECT Simplify(geometry, 0.03) FROM countries',
    ].flatMap(linesOf),
    counties: linesOf('SELECT geometry FROM counties'),
    roads: roads.map(({ properties, geometry }) => [
      properties.name,
      properties.major,
      pathsOf(geometry).map(pack),
    ]),
    towns: labels(),
  },
});
