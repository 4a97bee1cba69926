import { nearestShelterFor } from '@storm/core/evac/shelters-first';
import { HOUR, MINUTE, toInstant } from '@storm/core/time';
import { describe, expect, test } from 'vitest';
import { addressOf, arcgisLayer, arcgisMirror, pointRow, routeRow } from '../../test/arcgis.ts';
import { countyServer, POINTS } from '../../test/county.ts';
import { staffRecords, testServer } from '../../test/server.ts';

async function setUp() {
  const mirror = await arcgisMirror();
  const server = await testServer({ mirror: mirror.url });
  return {
    mirror,
    server,
    async load(source, setting, rows) {
      mirror.layer(setting, rows);
      await server.sources.poll(source);
    },
    report: () => server.json('/evac?lat=27.3&lon=-82.55'),
    staffStatus(subjectId, status, note) {
      const [editedAt, expiresAt] = [0, HOUR].map((ms) => toInstant(server.clock.now() + ms));
      void server.evac.readStaffRecords(
        staffRecords({ edit: [{ kind: 'status', subjectId, status, note, editedAt, expiresAt }] }),
      );
    },
  };
}

describe('shelters', () => {
  const building = (Name, position, more) =>
    pointRow(position, { Name, COUNTY: 'SARASOTA', Address: ' ', Pet_Friendly: ' ', ...more });
  const INVENTORY = [
    building('Booker HS', [-82.538, 27.364]),
    building('Booker HS', [-82.5382, 27.3641], { Pet_Friendly: 'Yes', Evacuation_Zone: 'E' }),
    building('Booker MS', [-82.536, 27.366], { Evacuation_Zone: 'No' }),
  ];
  const BOOKER = pointRow([-82.5365, 27.3655], {
    SHELTER_NAME: 'Booker High School',
    ADDRESS: '3201 N Orange Ave',
    SHELTER_STATUS: 'OPEN',
    LATITUDE: null,
  });

  async function withShelters() {
    const world = await setUp();
    await world.load('fdem-shelter-inventory', 'SHELTER_INVENTORY_URL', INVENTORY);
    const listed = (rows) => world.load('fema-open-shelters', 'FEMA_OPEN_SHELTERS_URL', rows);
    const statuses = async () =>
      (await world.report()).shelters.map(({ name, status }) => `${name}: ${status}`);
    await listed([BOOKER]);
    return { ...world, listed, statuses };
  }

  test('a campus is one row, and only the school that a list names is open', async () => {
    const { report, load, statuses } = await withShelters();
    expect((await report()).shelters).toMatchObject([
      {
        name: 'Booker High School',
        status: 'open',
        statusBy: 'fema',
        takesPets: true,
        zoneLetter: 'E',
        updatedAt: '2024-10-09T20:50:00.000Z',
      },
      { name: 'Booker MS', status: 'unknown' },
    ]);
    await load('fdem-open-shelters', 'STATE_OPEN_SHELTERS_URL', [
      pointRow([-82.538, 27.364], { label: 'Booker High Special Needs', status: 'Full', pet_friendly: 'No' }),
      pointRow([-82.536, 27.366], { label: 'Booker Middle', status: 'Standby' }),
    ]);
    expect(await statuses()).toEqual(['Booker High Special Needs: open', 'Booker MS: unknown']);
    const [shelter] = (await report()).shelters;
    expect([shelter.isFull, shelter.specialNeeds, shelter.takesPets]).toEqual([true, true, undefined]);
  });

  const booker = (more) => ({ ...BOOKER, properties: { ...BOOKER.properties, ...more } });

  test.each([
    [{ EVACUATION_CAPACITY: 500, TOTAL_POPULATION: 520 }, true],
    [{ EVACUATION_CAPACITY: 500, TOTAL_POPULATION: 500 }, true],
    [{ EVACUATION_CAPACITY: 500, TOTAL_POPULATION: 499 }, undefined],
    [{ EVACUATION_CAPACITY: 0, POST_IMPACT_CAPACITY: 100, TOTAL_POPULATION: 161 }, true],
    // Pinellas gave every shelter a capacity of 1 for Hurricane Ian.
    [{ EVACUATION_CAPACITY: 1, POST_IMPACT_CAPACITY: 0, TOTAL_POPULATION: 243 }, undefined],
    [{ EVACUATION_CAPACITY: null, TOTAL_POPULATION: 30 }, undefined],
  ])('one listed as open with %o is full: %s', async (counts, isFull) => {
    const { listed, report, load } = await withShelters();
    await listed([booker(counts)]);
    await load('fdem-open-shelters', 'STATE_OPEN_SHELTERS_URL', [
      pointRow([-82.538, 27.364], { label: 'Booker High', status: 'Open' }),
    ]);
    expect((await report()).shelters[0].isFull).toBe(isFull);
  });

  test('a school is one row however it is spelled and placed, so staff close all of it', async () => {
    const { server, listed, report, statuses, staffStatus } = await withShelters();
    const upTheRoad = (SHELTER_NAME, SHELTER_STATUS) =>
      pointRow([-82.549, 27.366], { SHELTER_NAME, SHELTER_STATUS, ADDRESS: '3340 N Orange Ave' });
    await listed([upTheRoad('Booker High School - Pets', 'FULL'), upTheRoad('Booker HS', 'OPEN')]);
    expect((await statuses()).sort()).toEqual(['Booker HS: open', 'Booker MS: unknown']);
    const open = (await report()).shelters.find(({ status }) => status === 'open');
    expect([open.isFull, open.takesPets]).toEqual([undefined, undefined]);
    staffStatus(server.evac.search('booker hs')[0].id, 'closed');
    expect((await statuses()).sort()).toEqual(['Booker HS: closed', 'Booker MS: unknown']);
  });

  test.each([
    ['OPEN', 'OPEN', [true, true]],
    ['FULL', 'OPEN', [false, true]],
    ['OPEN', 'CLOSED', [true, false]],
  ])(
    'a site whose general row is %s and special needs row %s takes whom they take',
    async (general, special, takes) => {
      const { server, listed, report } = await withShelters();
      const row = (SHELTER_NAME, SHELTER_STATUS) =>
        pointRow([-82.5365, 27.3655], { SHELTER_NAME, SHELTER_STATUS });
      await listed([row('Booker HS - Special Needs', special), row('Booker HS', general)]);
      const { shelters } = await report();
      const households = [{}, { medicalPower: true }];
      expect(households.map((each) => !!nearestShelterFor(each, shelters, server.clock.now()))).toEqual(
        takes,
      );
    },
  );

  test('of the statuses that staff gave a site under its several ids, the newest counts', async () => {
    const { server, load, statuses } = await withShelters();
    await load('fdem-shelter-inventory', 'SHELTER_INVENTORY_URL', INVENTORY.slice(2));
    const [asListed] = server.evac.search('booker high');
    await load('fdem-shelter-inventory', 'SHELTER_INVENTORY_URL', INVENTORY);
    const [asSurveyed] = server.evac.search('booker high');
    expect(asSurveyed.id).not.toBe(asListed.id);
    const edit = ({ id }, status, ago) => {
      const [editedAt, expiresAt] = [-ago, HOUR].map((ms) => toInstant(server.clock.now() + ms));
      return { kind: 'status', subjectId: id, status, editedAt, expiresAt };
    };
    for (const [older, newer] of [
      [asListed, asSurveyed],
      [asSurveyed, asListed],
    ]) {
      await server.evac.readStaffRecords(
        staffRecords({ edit: [edit(older, 'open', MINUTE), edit(newer, 'closed', 0)] }),
      );
      expect(await statuses()).toContain('Booker High School: closed');
    }
  });

  test('one that stands in an ordered zone says so, for as long as the order stands', async () => {
    const server = await countyServer();
    const rows = Object.entries(POINTS).map(([zone, { lat, lon }]) =>
      pointRow([lon, lat], { shelter_name: `Hall ${zone}`, shelter_status: 'OPEN' }),
    );
    server.mirror.serve(addressOf('FEMA_OPEN_SHELTERS_URL'), arcgisLayer(rows));
    await server.sources.poll('fema-open-shelters');
    const orderedOut = async () =>
      (await server.ask(POINTS.A)).shelters
        .filter(({ isOrderedOut }) => isOrderedOut)
        .map(({ name }) => name);
    await server.send('A mandatory evacuation is ordered for Zones A and B and all mobile homes.');
    expect(await orderedOut()).toEqual(['Hall A', 'Hall B']);
    await server.send('The evacuation order is lifted for Zone B.', { code: 'CEM' });
    expect(await orderedOut()).toEqual(['Hall A']);
  });

  test('a site that only the inventory has gives the year in which that was last edited', async () => {
    const { mirror, server, report } = await setUp();
    mirror.layer('SHELTER_INVENTORY_URL', INVENTORY, { lastEditDate: Date.parse('2022-12-05') });
    await server.sources.poll('fdem-shelter-inventory');
    expect((await report()).shelters[0].inventoryYear).toBe(2022);
  });

  test('a list that goes empty is doubted for an hour, and then means unknown, not closed', async () => {
    const { server, listed, statuses } = await withShelters();
    server.clock.advance(25 * MINUTE);
    await listed([]);
    expect((await statuses())[0]).toBe('Booker High School: open');
    server.clock.advance(40 * MINUTE);
    await listed([]);
    expect(await statuses()).toEqual(['Booker HS: unknown', 'Booker MS: unknown']);
  });

  test('a list that stops answering stops vouching after six hours', async () => {
    const { server, statuses } = await withShelters();
    server.clock.advance(6 * HOUR + MINUTE);
    expect((await statuses())[0]).toBe('Booker High School: unknown');
  });

  test("FEMA's server gets three tries, and a shelter that it misplaces stays listed", async () => {
    const { mirror, server, report } = await withShelters();
    const inIdaho = pointRow([-116.25, 46.48], {
      shelter_name: 'Civic Hall',
      address: '1 Main St',
      city: 'Venice',
      shelter_status: 'OPEN',
    });
    let dropped = 0;
    mirror.serve(addressOf('FEMA_OPEN_SHELTERS_URL'), (request, response) =>
      dropped++ < 2 ? void response.destroy() : arcgisLayer([inIdaho])(request),
    );
    await server.sources.poll('fema-open-shelters');
    expect((await report()).shelters.at(-1)).toMatchObject({
      name: 'Civic Hall',
      status: 'open',
      isApproximate: true,
      address: '1 Main St, Venice',
    });
  });

  test('staff outrank the lists until their entry expires', async () => {
    const { server, report, staffStatus } = await withShelters();
    const [found] = server.evac.search('booker high sarasota');
    staffStatus(found.id, 'closed', 'Roof damage');
    expect((await report()).shelters[0]).toMatchObject({
      status: 'closed',
      statusBy: 'storm_center',
      note: 'Roof damage',
    });
    server.clock.advance(HOUR);
    expect(server.evac.feature(found.id).status).toBe('open');
  });

  test(`staff's "open" covers what a list said before it, and not what it says later`, async () => {
    const { server, report, listed, staffStatus } = await withShelters();
    async function shownAfter(SHELTER_STATUS) {
      server.clock.advance(11 * MINUTE);
      await listed([{ ...BOOKER, properties: { ...BOOKER.properties, SHELTER_STATUS } }]);
      const [{ status, statusBy, isFull }] = (await report()).shelters;
      return `${isFull ? 'full' : status} by ${statusBy}`;
    }
    expect(await shownAfter('CLOSED')).toBe('closed by fema');
    staffStatus(server.evac.search('booker high sarasota')[0].id, 'open');
    expect(await shownAfter('CLOSED')).toBe('open by storm_center');
    expect(await shownAfter('OPEN')).toBe('open by storm_center');
    expect(await shownAfter('FULL')).toBe('full by fema');
    expect(await shownAfter('CLOSED')).toBe('closed by fema');
  });
});

describe('routes', () => {
  const ROUTES = [
    routeRow('S US HIGHWAY 41', [
      [-82.54, 27.1],
      [-82.54, 27.5],
    ]),
    routeRow('US HIGHWAY 41 N', [
      [-82.54, 27.6],
      [-82.54, 27.5],
    ]),
    routeRow('E CLARK RD', [
      [-82.6, 27.27],
      [-82.4, 27.27],
    ]),
    routeRow('W I-75/CLARK EXIT RAMP', [
      [-82.55, 27.3],
      [-82.551, 27.301],
    ]),
    routeRow('NOWHERE ST', [
      [-82.5, 27.3],
      [-82.5, 27.3],
    ]),
  ];
  const event = (position, highway, descriptionen, type = 'closure') =>
    pointRow(position, { highway, descriptionen, type, status: 'active' });

  test('are grouped by road, measured to the line, and closed only by a closure that lies on them', async () => {
    const { server, load, report, staffStatus } = await setUp();
    const statuses = async () => (await report()).routes.map(({ name, status }) => `${name}: ${status}`);
    const events = (...rows) => load('fdot-road-events', 'FDOT_ROAD_EVENTS_URL', rows);
    await load('fdem-routes', 'EVAC_ROUTES_URL', ROUTES);
    expect((await report()).routes).toMatchObject([
      { name: 'US 41', distanceKm: 0.99 },
      { name: 'Clark Rd', distanceKm: 3.34 },
    ]);

    await events(
      event([-82.54, 27.2], 'US-41', 'Right lane closed.'),
      event([-82.54, 27.21], 'US-41', 'Crash. Left lane blocked.', 'crash'),
      event([-82.53, 27.2], 'Oak St', 'Road closed for flooding.'),
    );
    expect(await statuses()).toEqual(['US 41: unknown', 'Clark Rd: unknown']);

    await events(event([-82.5402, 27.27], 'US-41 N', 'Crash. All lanes closed.', 'crash'));
    expect(await statuses()).toEqual(['US 41: closed', 'Clark Rd: unknown']);

    server.clock.advance(MINUTE);
    staffStatus(server.evac.search('US Highway 41')[0].id, 'open');
    expect(await statuses()).toEqual(['US 41: open', 'Clark Rd: unknown']);

    server.clock.advance(MINUTE);
    await events(event([-82.54, 27.4], 'Tamiami Trail', 'Bridge closed.'));
    expect((await report()).routes[0]).toMatchObject({
      status: 'closed',
      closure: { description: 'Bridge closed.' },
    });
    expect((await server.json('/evac/closures')).routes).toMatchObject([{ status: 'closed' }]);
  });

  test('road events are read from a moved service, and listed once across feeds', async () => {
    const { mirror, server } = await setUp();
    mirror.serve(addressOf('FDOT_ROAD_EVENTS_URL'), { error: { code: 400, message: 'Invalid URL' } });
    mirror.serve(
      addressOf('FDOT_ROAD_EVENTS_URL', 1),
      arcgisLayer([
        pointRow([-82.65, 27.62], {
          DescriptionEn: 'High winds on the Skyway.',
          Type: 'weather',
          Highway: 'INTERSTATE 275 S',
          DataLastUpdatedAt: 1728500000000,
        }),
        pointRow([-80.07, 26.68], { DescriptionEn: 'Cleared.', Status: 'resolved' }),
      ]),
    );
    mirror.layer('STATE_ROAD_EVENTS_URL', []);
    mirror.serve(
      `${addressOf('STATE_ROAD_EVENTS_URL')}/0`,
      arcgisLayer([pointRow([-82.651, 27.62], { REMARKS: 'High winds on the Skyway.' })]),
    );
    await Promise.all(['fdot-road-events', 'fdem-road-events'].map((id) => server.sources.poll(id)));
    expect(server.evac.roadEvents()).toMatchObject({
      events: [{ kind: 'closure', road: 'I-275', updatedAt: '2024-10-09T18:53:20.000Z' }],
      freshness: { state: 'fresh' },
    });
  });
});
