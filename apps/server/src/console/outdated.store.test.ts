import { versionOfContacts, versionOfEdit, versionOfNotices } from '@storm/core/console/versions';
import { HOUR, MINUTE } from '@storm/core/time';
import { expect, test } from 'vitest';
import { addressOf, arcgisLayer, pointRow } from '../../test/arcgis.ts';
import { countyServer, POINTS } from '../../test/county.ts';
import { pushServer } from '../../test/phones.ts';
import { emptyStore } from '../../test/server.ts';
import { signedIn, updateDraft } from '../../test/staff.ts';

const countyFips = '12115';
const order = (zones, level, more) => ({
  kind: 'order',
  countyFips,
  zones,
  level,
  text: 'Go inland.',
  ...more,
});
const lifting = (zones, more) => ({ kind: 'lifting', countyFips, zones, ...more });
const phraseOf = ({ kind }) => (kind === 'order' ? 'REPLAY EVACUATE' : 'REPLAY LIFT ORDER');

/** "label: before → now" for each difference of a refusal. */
function refusalOf(response) {
  expect([response.statusCode, response.json().code]).toEqual([409, 'outdated']);
  const texts = (facts) => facts.map(({ text }) => text).join(' ');
  return response.json().differences.map(({ label, was, now }) => `${label}: ${texts(was)} → ${texts(now)}`);
}

/** Ana works on one process and Bo on another, which hears of nothing by itself: no timer runs. */
async function twoDesks(env) {
  const store = await emptyStore();
  const server = await countyServer({ store, env });
  const other = await pushServer({ store, env, after: server });
  const [ana, bo] = [await signedIn(server), await signedIn(other, 'bo', 'Bo Pierre')];
  /** Gives the way to approve it. */
  async function ask(author, draft) {
    const { id } = (await author.submit(draft, { confirmation: phraseOf(draft) })).json();
    return (approver) => approver.post(`/bulletins/${id}/approve`, { confirmation: phraseOf(draft) });
  }
  async function results() {
    await server.jobs.run('console-sync');
    return ['A', 'B', 'C'].map((zone) => server.situations.reportAt(POINTS[zone]).order.result);
  }
  return { server, ana, bo, ask, results };
}

const APPROVED = { CONSOLE_SECOND_APPROVER: 'critical' };

test('a lifting or a voluntary order that waited is refused after a newer mandatory order', async () => {
  const { ana, bo, ask, results } = await twoDesks(APPROVED);
  await (
    await ask(ana, order(['A'], 'voluntary'))
  )(bo);
  const waiting = [lifting(['A']), lifting([], { everything: true }), order(['A', 'B'], 'voluntary')];
  const older = [];
  for (const draft of waiting) older.push(await ask(ana, draft));
  const unrelated = await ask(ana, order(['C'], 'voluntary'));
  await (
    await ask(bo, order(['A'], 'mandatory'))
  )(ana);

  for (const approve of older)
    expect(refusalOf(await approve(bo))).toEqual([
      'Zone A: Voluntary evacuation: Zone A. Ana Ruiz → Mandatory evacuation: Zone A. Bo Pierre',
    ]);
  expect((await unrelated(bo)).statusCode).toBe(200);
  expect(await results()).toEqual(['mandatory', 'elsewhere', 'voluntary']);
});

test('so is one that a county message has overtaken, though only the other process has polled it', async () => {
  const { server, ana, bo, ask, results } = await twoDesks(APPROVED);
  await server.send('A mandatory evacuation is ordered for Zone A.');
  const approve = await ask(ana, lifting(['A']));
  // Neither our reading being confirmed nor a message that orders nothing is a change.
  const [{ order: read, version: basis }] = await ana.json('/inbox');
  await ana.put('/readings', { messageId: read.id, basis, directives: read.directives, isIncident: false });
  await server.send('Sandbags are available.', { code: 'LAE', event: 'Local Area Emergency' });
  const [{ draft }] = (await bo.json('/desk')).waiting;
  expect((await bo.post('/reviews', draft)).statusCode).toBe(200);

  await server.send('A mandatory evacuation is ordered for Zone B.');
  expect(refusalOf(await approve(bo))).toEqual([
    expect.stringMatching(/latest message: .*Zone A.* → .*Zone B/),
  ]);
  expect(await results()).toEqual(['mandatory', 'mandatory', 'elsewhere']);
});

test('an order that waited does not bring back one that was given and lifted meanwhile', async () => {
  const { ana, bo, ask } = await twoDesks(APPROVED);
  const approve = await ask(ana, order(['A'], 'mandatory'));
  await (
    await ask(bo, order(['A'], 'voluntary'))
  )(ana);
  await (
    await ask(bo, lifting([], { everything: true }))
  )(ana);
  expect(refusalOf(await approve(bo))).toEqual(['everyone:  → Order lifted: everyone. Bo Pierre']);
});

const BLANK = { website: '', transportPhone: '', registryPhone: '', registryUrl: '', reentryRules: '' };

async function shelterOf({ server, ana }) {
  const row = pointRow([-82.3, 27.2], { Name: 'Booker HS', COUNTY: 'SARASOTA' });
  server.mirror.serve(addressOf('SHELTER_INVENTORY_URL'), arcgisLayer([row]));
  await server.sources.poll('fdem-shelter-inventory');
  const [{ id }] = await ana.json('/features?q=booker');
  return (tab, note, basis) =>
    tab.put('/edits', { kind: 'status', subjectId: id, status: 'open', note, lastsHours: 1, basis });
}

/** Each opens a form, and gives the way to save it with a word that then shows in the difference. */
const WRITES = {
  async order({ ana }) {
    const { basis } = await ana.opened(order(['A']));
    const levels = { First: 'mandatory', Second: 'voluntary' };
    return (tab, word, from = basis) =>
      tab.submit(order(['A'], levels[word], { basis: from }), { confirmation: 'REPLAY EVACUATE' });
  },
  async correction({ ana }) {
    const { id: updateId } = (await ana.submit(updateDraft())).json();
    const { basis } = await ana.opened({ updateId });
    return (tab, title, from = basis) =>
      tab.submit({ ...updateDraft({ title }), kind: 'correction', updateId, basis: from });
  },
  async reading({ server, ana }) {
    await server.send('Everyone west of US 41 must evacuate.');
    const [{ version }] = await ana.json('/inbox');
    return (tab, place, basis = version) =>
      tab.put('/readings', {
        messageId: 'm1',
        basis,
        directives: [{ action: 'mandatory', place }],
        isIncident: false,
      });
  },
  status: shelterOf,
  async notice() {
    const notice = { countyFips, zones: [], topic: 'curfew', reentry: null, spanish: '', lastsHours: 2 };
    return (tab, text, basis) => tab.put(`/public-notices/notice-${text}`, { ...notice, text, basis });
  },
  async contacts() {
    return (tab, reentryRules, basis) =>
      tab.put('/counties', { entries: [{ ...BLANK, county: 'Lee', phone: '', reentryRules, basis }] });
  },
};

test('of two people who save the same thing at once one is refused, sees the other, and can go on', async () => {
  const desks = await twoDesks();
  for (const [name, open] of Object.entries(WRITES)) {
    const save = await open(desks);
    const people = [
      { tab: desks.ana, word: 'First' },
      { tab: desks.bo, word: 'Second' },
    ];
    const replies = await Promise.all(people.map(({ tab, word }) => save(tab, word)));
    const statuses = replies.map(({ statusCode }) => (statusCode < 300 ? 'saved' : statusCode));
    expect([name, ...statuses.toSorted()]).toEqual([name, 409, 'saved']);

    const [winner, loser] = [statuses.indexOf('saved'), statuses.indexOf(409)];
    const shown = name === 'order' ? ['Ana Ruiz', 'Bo Pierre'][winner] : people[winner].word;
    expect(refusalOf(replies[loser]).join()).toContain(shown);
    const again = await save(people[loser].tab, people[loser].word, replies[loser].json().now);
    expect([name, again.statusCode < 300]).toEqual([name, true]);
  }
});

test('a retraction, a removal, an ending and an import from an older version are refused too', async () => {
  const desks = await twoDesks();
  const { ana, bo } = desks;
  const { id: updateId } = (await ana.submit(updateDraft())).json();
  const retraction = await bo.opened({ kind: 'retraction', updateId, reason: 'Wrong bridge.' });
  await ana.submit({ ...updateDraft({ body: 'Stay off the Skyway.' }), kind: 'correction', updateId });
  expect(refusalOf(await bo.submit(retraction))).toContain(
    'Text: Stay off the bridges. → Stay off the Skyway.',
  );

  const setStatus = await shelterOf(desks);
  const first = (await setStatus(ana, 'Has room.')).json();
  await setStatus(ana, 'Nearly full.', versionOfEdit(first));
  const removal = await bo.call('DELETE', '/edits', { id: first.id, basis: versionOfEdit(first) });
  expect(refusalOf(removal)).toEqual(['Note: Has room. → Nearly full.']);

  const post = await WRITES.notice();
  await post(ana, 'Curfew');
  const basis = versionOfNotices(await bo.json('/public-notices'));
  const reworded = { countyFips, zones: ['A'], topic: 'curfew', reentry: null, text: 'At 8.', spanish: '' };
  await ana.put('/public-notices/notice-Curfew', { ...reworded, lastsHours: 1, basis });
  expect(refusalOf(await bo.call('DELETE', '/public-notices/notice-Curfew', { basis }))).toEqual([
    'curfew: “Curfew” Ana Ruiz → Zones A: “At 8.” Ana Ruiz',
  ]);

  const file = Buffer.from('County,Transport phone\nLee,311\nCollier,311\n');
  const preview = await bo.call('POST', '/counties/preview', file, { 'content-type': 'text/csv' });
  await ana.put('/counties', { entries: [{ ...BLANK, county: 'Lee', phone: '211' }] });
  const entries = preview.json().changes.map(({ entry }) => entry);
  expect(refusalOf(await bo.put('/counties', { entries }))).toEqual(['Lee: Phone:  → 211']);
  const saved = (await bo.json('/counties')).filter(({ updatedAt }) => updatedAt);
  expect(saved.flatMap(versionOfContacts)).toMatchObject([{ label: 'Lee: Phone' }]);
});

test('a status names who set it, a retry is no conflict, and a removal is undone unless overtaken', async () => {
  const desks = await twoDesks();
  const { server, ana, bo } = desks;
  const setStatus = await shelterOf(desks);
  await setStatus(ana, 'Has room.');
  server.clock.advance(MINUTE);
  const edit = (await setStatus(ana, 'Has room.')).json();
  expect((await server.ask(POINTS.A)).shelters).toMatchObject([{ status: 'open', setBy: 'Ana Ruiz' }]);
  expect((await server.get('/text?lat=27.205&lon=-82.455')).body).toContain('the storm center (Ana Ruiz)');

  const remove = () => bo.call('DELETE', '/edits', { id: edit.id, basis: versionOfEdit(edit) });
  const undo = () => bo.post('/edits/restore', { id: edit.id, editedAt: edit.editedAt });
  await remove();
  expect((await ana.json('/desk')).edits).toEqual([]);
  server.clock.advance(MINUTE);
  await undo();
  expect((await ana.json('/desk')).edits).toEqual([edit]);
  expect((await ana.json('/audit')).entries[0]).toMatchObject({ actor: 'bo', action: 'Restored an edit' });

  await remove();
  await setStatus(ana, 'Full.');
  expect(refusalOf(await undo())).toContain('Note:  → Full.');
  server.clock.advance(HOUR);
  expect((await undo()).json().message).toBe('That edit has expired.');
});
