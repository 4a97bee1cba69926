import { expect, test } from 'vitest';
import { addressOf, arcgisLayer, arcgisMirror, boxRing, zoneRow } from '../../../test/arcgis.ts';
import { testServer } from '../../../test/server.ts';

const ZONES = ['A', 'B', 'C', 'D', 'E'].map((letter, index) =>
  zoneRow(letter, [boxRing(-82.56 + index / 50, 27.2, -82.54 + index / 50, 27.3)]),
);
const tooMany = (seconds) => ({
  error: {
    code: 429,
    message: 'Unable to perform query. Too many requests.',
    details: [`API calls quota exceeded. Retry after ${seconds} sec.`],
  },
});

/** The first address refuses its second page so often, and the second address has other zones. */
async function pollRefused(times, refuse) {
  const mirror = await arcgisMirror();
  const layer = arcgisLayer(ZONES);
  mirror.serve(addressOf('EVAC_ZONES_URL'), (request, response) =>
    request.query.get('resultOffset') === '2' && times-- > 0 ? refuse(response) : layer(request),
  );
  mirror.serve(addressOf('EVAC_ZONES_URL', 1), arcgisLayer([zoneRow('OLD', [boxRing(-83, 27, -82, 28)])]));
  const server = await testServer({ mirror: mirror.url });
  await server.sources.poll('fdem-zones');
  const pages = mirror.requests
    .filter(({ query }) => query.has('resultOffset'))
    .map(({ query }) => `${query.get('resultOffset')}+${query.get('resultRecordCount')}`);
  return { server, pages };
}

test.each([
  ['inside an HTTP 200', () => tooMany(1)],
  ['as a status', (response) => response.writeHead(429, { 'retry-after': '1' }).end()],
])('after a 429 %s, reading waits and goes on from the same page of the same layer', async (_, refuse) => {
  const began = performance.now();
  const { server, pages } = await pollRefused(1, refuse);
  expect(performance.now() - began).toBeGreaterThan(990);
  expect(pages).toEqual(['0+8', '2+2', '2+2', '4+2']);
  expect(server.evac.zonesOf('12115')).toEqual(['A', 'B', 'C', 'D', 'E']);
});

test('a limit that does not lift fails the poll, and no other layer is taken instead', async () => {
  const { server, pages } = await pollRefused(Infinity, () => tooMany(0));
  expect(new Set(pages)).toEqual(new Set(['0+8', '2+2']));
  expect(server.sources.health()['fdem-zones']).toMatchObject({
    state: 'unavailable',
    problem: expect.stringContaining('too many requests'),
  });
});
