import { versionOfNotices } from '@storm/core/console/versions';
import { HOUR } from '@storm/core/time';
import { expect, test } from 'vitest';
import { countyServer, POINTS } from '../../test/county.ts';
import { consoleTab, signedIn } from '../../test/staff.ts';

const BLANK = {
  phone: '',
  website: '',
  transportPhone: '',
  registryPhone: '',
  registryUrl: '',
  reentryRules: '',
};
const HOUSE = { isGeneralArea: false, household: {} };

test("a county's contacts reach the app from the form or a file, and a bad one saves nothing", async () => {
  const server = await countyServer();
  const ana = await signedIn(server);
  const save = (...entries) => ana.put('/counties', { entries });
  const shown = async () => (await server.ask(POINTS.A)).contacts;
  const sarasota = { ...BLANK, county: 'Sarasota', phone: '(941) 555 0100', website: 'example.gov/em' };
  expect((await save(sarasota, { ...BLANK, county: 'Lee', website: 'javascript:alert(1)' })).statusCode).toBe(
    400,
  );
  expect((await (await consoleTab(server)).put('/counties', { entries: [sarasota] })).statusCode).toBe(401);
  expect(await shown()).toBeNull();

  await save(sarasota);
  const file = Buffer.from('County,Phone,Transport phone\nSarasota,,311\n');
  const preview = await ana.call('POST', '/counties/preview', file, {
    'content-type': 'application/octet-stream',
  });
  expect(await shown()).not.toHaveProperty('transportPhone');
  await save(...preview.json().changes.map(({ entry }) => entry));
  expect(await shown()).toEqual({
    county: 'Sarasota',
    phone: '941-555-0100',
    website: 'https://example.gov/em',
    transportPhone: '311',
    updatedAt: '2024-10-09T20:50:00.000Z',
  });
  expect((await server.get('/text?lat=27.205&lon=-82.455')).body).toContain('tel:9415550100');
});

test("staff's notice answers for its zones until it ends, and sent twice it is one", async () => {
  const server = await countyServer();
  const ana = await signedIn(server);
  await server.passHurricane();
  const answers = () =>
    [POINTS.A, POINTS.B].map((point) => server.situations.at(point, HOUSE).goingBack.answer);
  const notice = {
    countyFips: '12115',
    zones: ['A'],
    topic: 're-entry',
    reentry: 'closed',
    text: 'Not yet.',
    spanish: '',
    lastsHours: 2,
  };
  expect((await ana.put('/public-notices/bad-zone', { ...notice, zones: ['Q'] })).json().message).toContain(
    'no zone Q',
  );
  expect((await ana.put('/public-notices/no-answer', { ...notice, reentry: null })).statusCode).toBe(400);

  for (const _ of [1, 2]) await ana.put('/public-notices/first-one', notice);
  expect(await ana.json('/public-notices')).toMatchObject([{ author: 'Ana Ruiz', counties: ['Sarasota'] }]);
  expect(answers()).toEqual(['no', 'unknown']);
  const status = (await server.post('/status', { locations: [POINTS.A] })).json();
  expect(status.recovery.flatMap(({ notices }) => notices)).toMatchObject([{ text: 'Not yet.' }]);

  server.clock.advance(HOUR);
  const basis = versionOfNotices(await ana.json('/public-notices'));
  await ana.put('/public-notices/second-one', { ...notice, basis, zones: [], reentry: 'open' });
  expect(answers()).toEqual(['yes', 'yes']);
  const [second] = await ana.json('/public-notices');
  await ana.call('DELETE', '/public-notices/second-one', { basis: versionOfNotices([second]) });
  expect(answers()).toEqual(['no', 'unknown']);
  server.clock.advance(HOUR);
  expect(answers()).toEqual(['unknown', 'unknown']);
});
