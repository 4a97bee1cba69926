import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { testMirror } from '../../test/mirror.ts';
import { emptyStore, testServer } from '../../test/server.ts';

const GEOCODER = 'geocoding.geo.census.gov/geocoder/locations/onelineaddress';
const FOUND = {
  result: {
    addressMatches: [
      { matchedAddress: '100 NW 2ND ST, MIAMI, FL, 33128', coordinates: { x: -80.197, y: 25.776 } },
    ],
  },
};

describe('GET /places', () => {
  test('finds a town with its county and time zone', async () => {
    const server = await testServer();
    const { places, freshness } = await server.json('/places?q=panama+city,+fl');
    expect(freshness.state).toBe('fresh');
    expect(places[0]).toEqual({
      name: 'Panama City',
      county: 'Bay',
      lat: 30.1595,
      lon: -85.6598,
      timeZone: 'America/Chicago',
    });
  });

  test('names q when it is missing or too long', async () => {
    const server = await testServer();
    expect((await server.json('/places')).message).toBe('q: expected a town or a ZIP code');
    expect((await server.json(`/places?q=${'a'.repeat(101)}`)).message).toBe(
      'q: expected at most 100 characters',
    );
  });
});

describe('POST /addresses', () => {
  async function withGeocoder(answer, options) {
    const mirror = await testMirror();
    mirror.serve(GEOCODER, answer);
    const server = await testServer({ mirror: mirror.url, ...options });
    return { mirror, server, lookUp: (address) => server.post('/addresses', { address }) };
  }

  test('finds an address, in Florida unless it says otherwise', async () => {
    const { mirror, lookUp } = await withGeocoder(FOUND);
    expect((await lookUp(' 100 nw 2nd st, miami ')).json()).toEqual({
      matches: [{ address: '100 NW 2nd St, Miami, FL 33128', lat: 25.776, lon: -80.197 }],
      freshness: { state: 'fresh', checkedAt: '2024-10-09T20:50:00.000Z' },
    });
    for (const address of ['1 Elm St 33128', '1 Elm St, Macon GA', '1 Elm St, Austin, TX'])
      await lookUp(address);
    expect(mirror.requests.map(({ query }) => query.get('address'))).toEqual([
      '100 nw 2nd st, miami, FL',
      '1 Elm St 33128',
      '1 Elm St, Macon GA',
      '1 Elm St, Austin, TX',
    ]);
  });

  test('a broken geocoder is "unavailable", and the address is in no log or file', async () => {
    const store = await emptyStore();
    const { mirror, server, lookUp } = await withGeocoder(FOUND, { store });
    await lookUp('9 Quahog Ln, Miami');
    mirror.serve(GEOCODER, '9 Quahog Ln: <html>');
    expect((await lookUp('9 Quahog Ln, Miami')).json()).toEqual({
      matches: [],
      freshness: { state: 'unavailable', checkedAt: null },
    });
    mirror.fail(GEOCODER, 503);
    expect((await lookUp('9 Quahog Ln, Miami')).json().freshness.state).toBe('unavailable');

    expect(server.logs.filter(({ source }) => source === 'census-geocoder')).toHaveLength(2);
    const files = readdirSync(store.DATA_DIR, { withFileTypes: true }).filter((entry) => entry.isFile());
    const kept = files.map(({ name }) => readFileSync(join(store.DATA_DIR, name), 'latin1'));
    expect(JSON.stringify(server.logs) + kept.join()).not.toMatch(/quahog/i);
  });

  test('refuses a blank address, and serves a crowd behind one network address', async () => {
    const { mirror, lookUp } = await withGeocoder({ result: { addressMatches: [] } });
    expect((await lookUp('  ')).json().message).toBe('address: expected a street address');
    for (let count = 0; count < 70; count++) await lookUp('1 Elm St');
    expect(mirror.requests).toHaveLength(70);
  });

  test('with 24 look-ups under way, the next is told to try again', async () => {
    let release;
    const held = new Promise((resolve) => (release = resolve));
    const { mirror, lookUp } = await withGeocoder(() => held);
    const underWay = Array.from({ length: 24 }, () => lookUp('1 Elm St'));
    await expect.poll(() => mirror.requests.length, { timeout: 30_000 }).toBe(24);
    const { statusCode, headers } = await lookUp('1 Elm St');
    release(FOUND);
    expect([statusCode, headers['retry-after']]).toEqual([503, '5']);
    await Promise.all(underWay);
    expect((await lookUp('1 Elm St')).statusCode).toBe(200);
  });
});

describe('GET /base-map', () => {
  test('names no outside host behind a mirror', async () => {
    const server = await testServer({ env: { MAP_TILES_URL: 'https://tiles.example/planet' } });
    expect(await server.json('/base-map')).toEqual({ tilesUrl: null });
  });

  test('a wrong address stops start-up', async () => {
    await expect(testServer({ env: { MAP_TILES_URL: 'openfreemap' } })).rejects.toThrow(
      'MAP_TILES_URL is not valid',
    );
  });
});
