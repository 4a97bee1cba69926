// The graph that drives are routed on: Natural Earth's roads, cut at their junctions and simplified between them.
import { encodePath } from '@storm/core/evac/path-codec';
import { boundsOf, pathsOf, toLatLon } from '@storm/core/geo/geometry';
import { distanceKm } from '@storm/core/geo/point';
import { WAY_STEPS_PER_DEGREE } from '@storm/core/roads/ways';
import { ISLAND_ROADS } from './island-roads.mjs';
import { sourcePackage, sourcePath, writeModule } from './sources.mjs';

const SHAPEFILE = 'cartopy/share/cartopy/shapefiles/natural_earth/cultural/ne_10m_roads_north_america.shp';
const NEIGHBOURS = { Georgia: 'GA', Alabama: 'AL' };
const FURTHER = ['Mississippi', 'Louisiana', 'South Carolina', 'North Carolina', 'Tennessee'];
/** In degrees. */
const TOLERANCE = { florida: 0.001, elsewhere: 0.005 };
const WELD_DEGREES = 0.0008;
/** Lights and towns included. They also keep a drive on the large roads, which have the fuel and the patrols. */
const KPH = { Freeway: 105, Tollway: 105, Primary: 70, Secondary: 60, 'Other Paved': 50 };
const KPH_WITHOUT_NUMBER = 40;

/** Detail falls off with distance from Florida. */
function isWanted({ state, class: rank, type }) {
  if (!(type in KPH) || rank === 'U/C') return false;
  if (state === 'Florida') return true;
  if (state in NEIGHBOURS) return rank === 'Interstate' || rank === 'Federal' || KPH[type] >= KPH.Primary;
  return (
    FURTHER.includes(state) && (rank === 'Interstate' || (rank === 'Federal' && KPH[type] >= KPH.Primary))
  );
}

const TURNPIKE = 'Florida’s Turnpike';
/** Where the signs differ from the data. */
const SIGNED_AS = {
  'SR 91': TURNPIKE,
  'SR 821': TURNPIKE,
  'SR 441': 'US 441',
  'SR 9A': 'I-295',
  'US 30': 'SR 30',
  'US 500': 'SR 500',
};

function nameOf({ prefix, number, class: rank, type, state }) {
  // It is Florida's only toll road that the data gives no number.
  if (!number && state === 'Florida' && rank === 'State' && type === 'Tollway') return TURNPIKE;
  if (!number || rank === 'Other') return '';
  const sign = { I: 'I-', US: 'US ' }[prefix] ?? `${NEIGHBOURS[state] ?? 'SR'} `;
  const name = sign + number.replace(/^ALT(\d+)/, '$1 Alt');
  return (state === 'Florida' && SIGNED_AS[name]) || name;
}

async function readLines() {
  const source = await sourcePackage('shapefile').open(sourcePath(SHAPEFILE));
  const lines = [];
  for (let next = await source.read(); !next.done; next = await source.read()) {
    const { geometry, properties } = next.value;
    if (!geometry || !isWanted(properties)) continue;
    const road = nameOf(properties);
    const kph = road || KPH[properties.type] > KPH.Primary ? KPH[properties.type] : KPH_WITHOUT_NUMBER;
    const isInFlorida = properties.state === 'Florida';
    for (const path of pathsOf(geometry)) lines.push({ road, kph, isInFlorida, path: path.map(onGrid) });
  }
  return lines;
}

const onGrid = (position) =>
  position.map((degrees) => Math.round(degrees * WAY_STEPS_PER_DEGREE) / WAY_STEPS_PER_DEGREE);
const endsOf = ({ path }) => [String(path[0]), String(path.at(-1))];
const lengthOf = ({ path }) =>
  path.reduce(
    (km, position, at) => km + distanceKm(toLatLon(path[at - 1] ?? position), toLatLon(position)),
    0,
  );

function grouped(items, keysOf) {
  const groups = new Map();
  for (const item of items)
    for (const key of keysOf(item)) groups.set(key, [...(groups.get(key) ?? []), item]);
  return groups;
}

function withIslandRoads(lines) {
  return ISLAND_ROADS.reduce((all, [road, [start, ...rest]]) => {
    const kmTo = (position) => distanceKm(toLatLon(position), toLatLon(start));
    const corners = all.flatMap((line) => (line.isInFlorida ? line.path : []));
    const joint = corners.reduce((nearest, corner) => (kmTo(corner) < kmTo(nearest) ? corner : nearest));
    return [...all, { road, kph: KPH['Other Paved'], isInFlorida: true, path: [joint, ...rest] }];
  }, lines);
}

/** Each state's lines stop a few metres short of the next one's, so ends that all but touch become one. */
function welded(lines) {
  const [kept, movedTo] = [[], new Map()];
  for (const end of lines.flatMap(({ path }) => [path[0], path.at(-1)])) {
    const twin = kept.find(([x, y]) => Math.abs(x - end[0]) + Math.abs(y - end[1]) < WELD_DEGREES);
    if (twin) movedTo.set(String(end), twin);
    else kept.push(end);
  }
  return lines.map((line) => ({ ...line, path: line.path.map((each) => movedTo.get(String(each)) ?? each) }));
}

/** Lines meet at the corners that they share. */
function cutAtJunctions(lines) {
  const linesAt = grouped(lines, ({ path }) => new Set(path.map(String)));
  // These two cross several times with no ramp between them.
  const isFlyover = (meeting) =>
    String(meeting.map(({ road }) => road).sort()) === String([TURNPIKE, 'I-95']);
  const isJunction = (meeting) => meeting.length > 1 && !isFlyover(meeting);
  return lines.flatMap((line) => {
    const cuts = line.path.flatMap((position, at) =>
      at === 0 || at === line.path.length - 1 || isJunction(linesAt.get(String(position))) ? at : [],
    );
    return cuts
      .slice(1)
      .map((end, at) => ({ ...line, path: line.path.slice(cuts[at], end + 1) }))
      .filter((way) => new Set(endsOf(way)).size === 2);
  });
}

/** The ways that can be reached from a junction, and how far each junction is from it. */
function spread(from, waysAt) {
  const [ways, kmTo] = [new Set(), new Map([[from, 0]])];
  for (const waiting = [from]; waiting.length;) {
    const junction = waiting.shift();
    for (const way of waysAt.get(junction)) {
      ways.add(way);
      const other = endsOf(way).find((end) => end !== junction);
      const km = kmTo.get(junction) + (way.km ??= lengthOf(way));
      if (km >= (kmTo.get(other) ?? Infinity)) continue;
      kmTo.set(other, km);
      waiting.push(other);
    }
  }
  return { ways: [...ways], kmTo };
}

function networksOf(ways) {
  const [waysAt, left, networks] = [grouped(ways, endsOf), new Set(ways), []];
  for (const first of left) {
    networks.push(spread(endsOf(first)[0], waysAt).ways);
    for (const way of networks.at(-1)) left.delete(way);
  }
  return networks;
}

/** Odd numbers are signed north and south, even ones east and west, and spurs as they lie. */
function signedOf(ways) {
  const [west, south, east, north] = boundsOf({
    type: 'MultiLineString',
    coordinates: ways.map(({ path }) => path),
  });
  const { road } = ways[0];
  const number = road.match(/\d+/)?.[0];
  const isUS98OnPeninsula = road === 'US 98' && west > -83.7;
  if (isUS98OnPeninsula || road === TURNPIKE) return 'north';
  if (number?.length <= 2) return number % 2 ? 'north' : 'east';
  return north - south > east - west ? 'north' : 'east';
}

/** Turns each way of one road to lead away from the road's southern or western end. */
function oriented(ways) {
  const signed = signedOf(ways);
  const waysAt = grouped(ways, endsOf);
  const along = (junction) => junction.split(',')[signed === 'north' ? 1 : 0];
  const tips = [...waysAt.keys()].filter((junction) => waysAt.get(junction).length === 1);
  const [origin] = (tips.length > 1 ? tips : [...waysAt.keys()]).sort((a, b) => along(a) - along(b));
  const { kmTo } = spread(origin, waysAt);
  const [farEnd] = [...kmTo.keys()].sort((a, b) => kmTo.get(b) - kmTo.get(a));
  const kmLeft = spread(farEnd, waysAt).kmTo;
  const progressAt = (junction) => kmTo.get(junction) - kmLeft.get(junction);
  return ways.map((way) => {
    const [start, end] = endsOf(way);
    const progress = progressAt(end) - progressAt(start);
    // A branch leads to neither end, so it goes by the compass.
    const isForward = Math.abs(progress) > 0.001 ? progress > 0 : along(end) - along(start) >= 0;
    return { ...way, signed, path: isForward ? way.path : way.path.toReversed() };
  });
}

/** One way in place of two that are alike and meet no third. */
function joined(ways) {
  const [waysAt, all] = [grouped(ways, endsOf), new Set(ways)];
  for (const [junction, meeting] of waysAt) {
    const [before, after] = [1, 0].map((end) => meeting.find((way) => endsOf(way)[end] === junction));
    if (meeting.length !== 2 || !before || !after || endsOf(before)[0] === endsOf(after)[1]) continue;
    if (['road', 'signed', 'kph', 'isInFlorida'].some((key) => before[key] !== after[key])) continue;
    before.path = [...before.path, ...after.path.slice(1)];
    const beyond = waysAt.get(endsOf(after)[1]);
    beyond[beyond.indexOf(after)] = before;
    all.delete(after);
  }
  return [...all];
}

function simplified({ path, isInFlorida }) {
  const points = path.map(([x, y]) => ({ x, y }));
  const tolerance = isInFlorida ? TOLERANCE.florida : TOLERANCE.elsewhere;
  return sourcePackage('simplify-js')(points, tolerance, true).map(({ x, y }) => [x, y]);
}

// What is cut off from the rest, such as an island's roads without their ferry, leads nowhere.
const [network] = networksOf(cutAtJunctions(withIslandRoads(welded(await readLines())))).sort(
  (a, b) => b.length - a.length,
);
const roads = [...grouped(network, ({ road }) => [road]).values()].flatMap(networksOf);

writeModule('highways', {
  credit: 'Natural Earth (public domain), with the roads of scripts/island-roads.mjs.',
  type: 'HighwayTable',
  value: joined(roads.flatMap(oriented)).map((way) => [
    way.road,
    way.signed,
    way.kph,
    encodePath(simplified(way), WAY_STEPS_PER_DEGREE),
  ]),
});
