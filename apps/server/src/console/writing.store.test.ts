import { fillBlanks, blanksIn, versionOfTemplate } from '@storm/core/console/template';
import { NewUpdate } from '@storm/core/console/bulletin';
import { polygonThrough } from '@storm/core/console/target';
import { centreAt } from '@storm/core/cells/path';
import { contains } from '@storm/core/geo/geometry';
import { HOUR } from '@storm/core/time';
import { expect, test } from 'vitest';
import { pushServer, TAMPA } from '../../test/phones.ts';
import { emptyStore, testServer } from '../../test/server.ts';
import { signedIn, updateDraft } from '../../test/staff.ts';

const failure = (response) => [response.statusCode, response.json().code];

test('the team edits its templates, nobody undoes a colleague, and a removed starter stays away', async () => {
  const store = await emptyStore();
  const [ana, bo] = [
    await signedIn(await testServer({ store })),
    await signedIn(await testServer({ store }), 'bo', 'Bo Pierre'),
  ];
  const find = async (tab, id) => (await tab.json('/templates')).find((template) => template.id === id);
  const starter = await find(ana, 'street-flooding');
  const basis = versionOfTemplate(starter);
  const en = { title: 'High water in {place}', body: 'Turn around.' };
  const change = { ...starter, basis, content: { ...starter.content, en } };

  for (const _retry of [1, 2])
    expect((await ana.put('/templates/street-flooding', change)).statusCode).toBe(204);
  const stale = await bo.put('/templates/street-flooding', { ...starter, basis, name: 'Floods' });
  expect(stale.json().differences.map(({ label }) => label)).toEqual(['Title', 'Text', 'Saved by']);
  expect(failure(await bo.call('DELETE', '/templates/street-flooding', { basis }))).toEqual([
    409,
    'outdated',
  ]);

  // Only its English was changed, so an update from it has no Spanish.
  const changed = await find(bo, 'street-flooding');
  const { content } = fillBlanks(changed, new Map([['place', 'Tampa']]));
  const { notifications } = (await bo.review(updateDraft({ content }))).push;
  expect(notifications.es.title).toBe('High water in Tampa');

  await bo.call('DELETE', '/templates/street-flooding', { basis: versionOfTemplate(changed) });
  await bo.put('/templates/own', { name: 'Fog', lastsHours: 3, content: { en, severity: 'minor' } });
  expect([await find(ana, 'street-flooding'), (await find(ana, 'own')).saved.by]).toEqual([
    undefined,
    'Bo Pierre',
  ]);
  expect(
    (await ana.json('/audit')).entries.slice(0, 3).map(({ actor, action }) => `${actor}: ${action}`),
  ).toEqual(['bo: Added a template', 'bo: Removed a template', 'ana: Changed a template']);
});

test('every starter, once filled in, is a whole update in three languages that a push does not cut', async () => {
  const ana = await signedIn(await testServer());
  const templates = await ana.json('/templates');
  expect(templates).not.toEqual([]);
  for (const template of templates) {
    const values = new Map(blanksIn(template.content).map((name) => [name, 'New Smyrna Beach']));
    const { content } = fillBlanks(template, values);
    const { notifications } = (await ana.review(updateDraft({ content }))).push;
    for (const language of ['en', 'es', 'ht'])
      expect(content[language]).toMatchObject(notifications[language]);
    expect(JSON.stringify(notifications)).not.toMatch(/\{\w+\}/);
  }
});

test("an update starts from a warning's polygon or counties, in its words, until the warning is gone", async () => {
  const server = await pushServer();
  const ana = await signedIn(server);
  const watch = server.alert('TO.A', { geometry: null, zones: ['FLC057', 'FLC103'] });
  await server.issue([server.alert('TO.W'), watch]);
  const [tornado, counties] = await ana.json('/occasions');
  const open = ({ occasion }) => ana.call('GET', `/opening?${new URLSearchParams(occasion)}`);

  const opening = (await open(tornado)).json();
  expect(opening.content).toMatchObject({
    severity: 'severe',
    en: { title: 'Update: Tornado Warning', body: expect.stringMatching(/Until \d:\d\d PM EDT\.$/) },
    es: { title: 'Novedad: Aviso de tornado' },
  });
  expect(contains(polygonThrough(opening.target.corners), TAMPA)).toBe(true);
  expect(counties.detail).toBe('Hillsborough, Pinellas');
  expect((await open(counties)).json().target).toEqual({ kind: 'counties', counties: ['12057', '12103'] });

  server.clock.advance(24 * HOUR);
  expect(failure(await open(tornado))).toEqual([404, 'not_found']);
  expect(failure(await open({ occasion: {} }))).toEqual([400, 'invalid_request']);
});

test("an update starts from a hurricane's counties, or from the ground ahead of a cell", async () => {
  const server = await testServer({ drill: true });
  await Promise.all(['probsevere', 'nhc-storms'].map((id) => server.sources.poll(id)));
  const ana = await signedIn(server);
  const [storm] = (await server.json('/storms')).storms;
  const ofStorm = await ana.json(`/opening?storm=${storm.id}`);
  expect(ofStorm).toMatchObject({ content: { en: { title: storm.title } }, blanks: { storm: storm.name } });
  expect(ofStorm.target.counties).toContain('12057');

  const { cells } = await server.json('/cells');
  expect(cells).not.toEqual([]);
  for (const cell of cells) {
    const opening = await ana.json(`/opening?cell=${cell.id}`);
    const area = polygonThrough(NewUpdate.parse({ ...updateDraft(), ...opening }).target.corners);
    expect([contains(area, cell), contains(area, centreAt(cell, server.clock.now() + HOUR))]).toEqual([
      true,
      true,
    ]);
  }
});
