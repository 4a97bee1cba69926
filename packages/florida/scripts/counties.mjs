import { boundsOf, polygonsOf } from '@storm/core/geo/geometry';
import { round, sourcePackage, writeModule } from './sources.mjs';

const atlas = sourcePackage('us-atlas/counties-10m.json');
const { feature } = sourcePackage('topojson-client');
const { find: timeZonesAt } = sourcePackage('geo-tz');

const counties = feature(atlas, atlas.objects.counties)
  .features.filter(({ id }) => id.startsWith('12'))
  .sort((a, b) => a.properties.name.localeCompare(b.properties.name));

function centreOf(geometry) {
  const [west, south, east, north] = boundsOf(geometry);
  return { lat: round((south + north) / 2, 3), lon: round((west + east) / 2, 3) };
}

/** A county's box can have its middle at sea, as Monroe's does, so its largest piece stands for it. */
function mainlandOf(geometry) {
  const [coordinates] = polygonsOf(geometry).toSorted((a, b) => b[0].length - a[0].length);
  return { type: 'Polygon', coordinates };
}

const isCentral = (lat, lon) => timeZonesAt(lat, lon)[0] === 'America/Chicago';

/** Central Time in Gulf County, the only one that the time line cuts: everything north of the waterway. */
function centralPartOf({ geometry }) {
  const [west, south, east, north] = boundsOf(geometry);
  const line = [];
  for (let lon = west - 0.02; lon < east + 0.02; lon += 0.01) {
    let lat = north;
    while (lat > south && !isCentral(lat, lon)) lat -= 0.002;
    while (lat > south && isCentral(lat, lon)) lat -= 0.002;
    if (lat > south) line.push([round(lon, 3), round(lat, 3)]);
  }
  const top = round(north + 0.1, 3);
  return { type: 'Polygon', coordinates: [[[line[0][0], top], ...line, [round(east + 0.1, 3), top]]] };
}

const credit =
  'US Census Bureau, through us-atlas. Time zones: timezone-boundary-builder (ODbL), through geo-tz.';
const GULF = '12045';

writeModule('counties', {
  credit,
  type: 'CountyTable',
  value: counties.map(({ id, properties, geometry }) => {
    const centre = centreOf(mainlandOf(geometry));
    // Gulf County's seat and most of its people keep Eastern Time.
    const central = id !== GULF && isCentral(centre.lat, centre.lon);
    const timeZone = central ? 'America/Chicago' : 'America/New_York';
    return { fips: id, name: properties.name, ...centre, timeZone };
  }),
});

const rounded = (geometry) =>
  JSON.parse(JSON.stringify(geometry, (_, value) => (typeof value === 'number' ? round(value, 3) : value)));

writeModule('county-outlines', {
  credit,
  type: 'OutlineTable',
  value: {
    counties: Object.fromEntries(counties.map(({ id, geometry }) => [id, rounded(geometry)])),
    centralTimeInGulf: centralPartOf(counties.find(({ id }) => id === GULF)),
  },
});
