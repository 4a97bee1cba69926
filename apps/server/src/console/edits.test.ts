import { versionOfEdit } from '@storm/core/console/versions';
import { HOUR, MINUTE } from '@storm/core/time';
import { expect, test } from 'vitest';
import { fakeClock, testServer } from '../../test/server.ts';
import { registerPhone, signedIn } from '../../test/staff.ts';

const failure = (response) => [response.statusCode, response.json().code];

async function drillWith(sourceIds, given) {
  const server = await testServer({ drill: true, ...given });
  await Promise.all(sourceIds.map((id) => server.sources.poll(id)));
  return { server, ana: await signedIn(server) };
}

test('edits show in the app with name and time, are listed for the next shift, and expire', async () => {
  const clock = fakeClock();
  const sources = ['probsevere', 'nhc-storms', 'nws-alerts', 'fdem-shelter-inventory', 'fdem-open-shelters'];
  const { server, ana } = await drillWith(sources, { clock });
  const [steered, hidden] = await ana.json('/cells');
  const [storm] = (await server.json('/storms')).storms;
  const [shelter] = await ana.json('/features?q=tampa%20shelter');
  const warnings = (await server.json('/alerts')).alerts;
  const motion = { headingDegrees: 90, speedKt: 12 };
  const cell = { kind: 'cell', note: '', motion: null, hidden: false, lastsHours: 0.25 };

  expect((await ana.put('/edits', { ...cell, subjectId: steered.id })).json().message).toContain(
    'Write a note',
  );
  expect(
    failure(await ana.put('/edits', { ...cell, subjectId: steered.id, hidden: true, lastsHours: 48 })),
  ).toEqual([400, 'invalid_request']);
  expect(failure(await ana.put('/edits', { ...cell, subjectId: warnings[0].id, hidden: true }))).toEqual([
    404,
    'not_found',
  ]);
  await ana.put('/edits', { ...cell, subjectId: steered.id, note: 'Turning right.', motion });
  const hiding = (await ana.put('/edits', { ...cell, subjectId: hidden.id, hidden: true })).json();
  await ana.put('/edits', { kind: 'storm', subjectId: storm.id, note: 'Wobbling north.', lastsHours: 1 });
  await ana.put('/edits', {
    kind: 'status',
    subjectId: shelter.id,
    status: 'closed',
    note: 'Roof leak.',
    lastsHours: 1,
  });

  const shownCell = async ({ id }) => (await server.json('/cells')).cells.find((each) => each.id === id);
  const shownNotes = async () => (await server.json('/storms')).storms[0].notes;
  const signed = { author: 'Ana Ruiz', editedAt: '2024-10-09T20:50:00.000Z' };
  expect(await shownCell(steered)).toMatchObject({
    motion,
    reviews: [{ ...signed, note: 'Turning right.', correctedTrack: true }],
  });
  expect(await shownCell(hidden)).toBeUndefined();
  expect(await shownNotes()).toMatchObject([{ text: 'Wobbling north.', author: 'Ana Ruiz' }]);
  expect(server.evac.feature(shelter.id).status).toBe('closed');
  expect((await server.json('/alerts')).alerts).toEqual(warnings);
  expect((await ana.json('/desk')).edits).toMatchObject(Array(4).fill(signed));

  await ana.call('DELETE', '/edits', { id: hiding.id, basis: versionOfEdit(hiding) });
  expect(await shownCell(hidden)).toMatchObject({ reviews: [] });
  clock.advance(HOUR + MINUTE);
  expect(await shownNotes()).toEqual([]);
  expect(server.evac.feature(shelter.id).status).not.toBe('closed');
  expect((await ana.json('/desk')).edits).toEqual([]);
});

test('staff cannot stop the push of an official warning', async () => {
  const { server, ana } = await drillWith([]);
  await registerPhone(server, 'tampa', { lat: 27.95, lon: -82.46 });
  await server.sources.poll('nws-alerts');
  await server.push.drain();
  const { id } = (await ana.json('/pushes')).find(({ kind }) => kind === 'alert');
  expect(failure(await ana.post('/pushes/stop', { id }))).toEqual([403, 'not_ours']);
});
