// Two server processes on one PostgreSQL, with Ana signed in at one and Bo at the other.
import { IPAWS } from '../apps/server/test/alerts.ts';
import { boxRing, pointRow, zoneRow } from '../apps/server/test/arcgis.ts';
import { cap, feedOf } from '../apps/server/test/cap.ts';
import { startPostgres } from '../apps/server/test/postgres.ts';
import { spawnServer } from '../apps/server/test/process.ts';
import { startUpstream } from '../apps/server/test/recordings.ts';
import { DESKTOP } from './browser.ts';
import { joinStaff, phoneAt, quieten, skipMaps } from './console.ts';
import { expect, test as base } from './fixtures.ts';

const NORTH_EDGES = { SARASOTA: 27.22, LEE: 26.62 };

/** Each of the two counties has zones A, B and C side by side. */
export const pointIn = (county, zone) =>
  `lat=${NORTH_EDGES[county.toUpperCase()] - 0.015}&lon=${(county === 'Lee' ? -81.855 : -82.455) + 'ABC'.indexOf(zone) / 50}`;

const ZONES = Object.entries(NORTH_EDGES).flatMap(([county, north]) =>
  ['A', 'B', 'C'].map((zone, index) => {
    const west = (county === 'LEE' ? -81.865 : -82.465) + index / 50;
    return zoneRow(zone, [boxRing(west, north - 0.03, west + 0.02, north)], county);
  }),
);

const messageFrom = (id, county, name, description) =>
  cap({ id, county, sent: -10, headline: '', description, extra: `<senderName>${name} County</senderName>` });

/** Milton, with no radar or warnings, and with the least of the evacuation layers that the rows need. */
async function startSmallMilton() {
  const upstream = await startUpstream();
  quieten(upstream);
  // The storm cells lie in the radar's bucket.
  upstream.clear('noaa-mrms-pds.s3.amazonaws.com/CONUS');
  for (const bulky of ['noaa-goes', 'noaa-hrrr', 'noaa-rrfs', 'noaa-gfs', 'noaa-ndfd', 'unidata-'])
    upstream.fail(bulky, {});
  upstream.setLayer('zones', ZONES);
  upstream.setLayer('shelterInventory', [pointRow([-82.3, 27.2], { Name: 'Booker HS', COUNTY: 'SARASOTA' })]);
  for (const layer of ['routes', 'openSheltersState', 'openSheltersFema']) upstream.setLayer(layer, []);
  upstream.put(
    IPAWS,
    feedOf(
      messageFrom('lee-1', '012071', 'Lee', 'A mandatory evacuation is ordered for Zones A and B.'),
      messageFrom('collier-1', '012021', 'Collier', 'Everyone west of US 41 must evacuate.'),
    ),
  );
  return upstream;
}

async function openRoom({ browser, playwright }, provide) {
  const [database, upstream] = await Promise.all([startPostgres({ fsync: 'off' }), startSmallMilton()]);
  const settings = {
    DATABASE_URL: database.url,
    UPSTREAM_MIRROR: upstream.url,
    CLOCK_START: upstream.now,
    CONSOLE_SECOND_APPROVER: 'critical',
  };
  const started = await Promise.allSettled([1, 2].map(() => spawnServer('start', settings)));
  const servers = started.flatMap(({ value }) => value ?? []);
  try {
    expect(started.flatMap(({ reason }) => reason ?? [])).toEqual([]);
    const crashes = [];
    async function seat(server, username, name) {
      const page = await browser.newPage({ ...DESKTOP, baseURL: server.url });
      page.on('pageerror', (error) => crashes.push(error.message));
      await skipMaps(page);
      await joinStaff(page, server, username, name);
      await server.sourcesReady('nhc-storms', 'probsevere', 'fdem-zones', 'fdem-shelter-inventory', 'ipaws');
      return page;
    }
    const [server, other] = servers;
    const [ana, bo] = await Promise.all([seat(server, 'ana', 'Ana Ruiz'), seat(other, 'bo', 'Bo Pierre')]);
    const request = await playwright.request.newContext({ baseURL: server.url });
    await provide({
      ana,
      bo,
      server,
      request,
      crashes,
      phoneAt: (...phone) => phoneAt(request, server, ...phone),
    });
    await Promise.all([ana.close(), bo.close(), request.dispose()]);
  } finally {
    await Promise.all(servers.map((server) => server.stop()));
    await upstream.close();
    database.remove();
  }
}

export const test = base.extend({ room: [openRoom, { scope: 'worker', timeout: 180_000 }] });
