import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { DAY, HOUR, MINUTE } from '@storm/core/time';
import { describe, expect, test, vi } from 'vitest';
import { emptyStore, fakeClock, testServer } from '../../test/server.ts';
import { registerPhone, signedIn, takePushes, updateDraft, wavClip } from '../../test/staff.ts';
import { PUSH_MIGRATIONS } from '../push/tables.ts';

const PLACES = {
  tampa: { lat: 27.95, lon: -82.46 },
  stPete: { lat: 27.77, lon: -82.64 },
  skyway: { lat: 27.62, lon: -82.655 },
  orlando: { lat: 28.54, lon: -81.38 },
  atlanta: { lat: 33.75, lon: -84.39 },
};

const failure = (response) => [response.statusCode, response.json().code];
const feed = async (server) => (await server.json('/feeds?source=storm_center')).items;

/** A server with one phone at each place, named after it. */
async function stormCenter(given) {
  const server = await testServer(given);
  const phones = { ...PLACES };
  const codes = {};
  for (const [name, point] of Object.entries(PLACES)) codes[name] = await registerPhone(server, name, point);
  return {
    server,
    codes,
    ana: await signedIn(server),
    async addPhone(name, point, more) {
      phones[name] = point;
      await registerPhone(server, name, point, more);
    },
    /** The titles that each phone got since the last call. */
    pushed: () => takePushes(server, Object.keys(phones)),
  };
}

describe('publishing', () => {
  test('Acceptance 12: with the storm center switched off, an update makes no push but is in the feed', async () => {
    const { server, ana, addPhone, pushed } = await stormCenter();
    const prefs = [{ locationId: 'home', source: 'storm_center', enabled: false, minSeverity: 'moderate' }];
    await addPhone('switchedOff', PLACES.tampa, { prefs });
    const draft = updateDraft();
    expect(await ana.review(draft)).toMatchObject({
      areaDesc: 'Hillsborough and Pinellas counties',
      push: { phones: 3, to: 'area', tone: 'watch' },
      phrase: null,
    });
    expect(await feed(server)).toEqual([]);

    await ana.submit(draft);
    const titles = ['Bands moving in'];
    expect(await pushed()).toEqual({ tampa: titles, stPete: titles, skyway: titles });
    expect(await feed(server)).toMatchObject([
      {
        title: 'Bands moving in',
        body: 'Stay off the bridges.',
        author: 'Ana Ruiz',
        expiresAt: '2024-10-10T02:50:00.000Z',
      },
    ]);
  });

  test('a drawn area reaches the phones inside it, each in its language', async () => {
    const { ana, addPhone, pushed } = await stormCenter();
    await addPhone('spanish', PLACES.orlando, { language: 'es' });
    await addPhone('creole', PLACES.orlando, { language: 'ht' });
    const corners = [
      [28.5, -81.45],
      [28.5, -81.3],
      [28.58, -81.38],
    ].map(([lat, lon]) => ({ lat, lon }));
    const draft = updateDraft({
      target: { kind: 'polygon', corners },
      content: { es: { title: 'Llegan las bandas', body: 'Evite los puentes.' } },
    });
    expect((await ana.review(draft)).areaDesc).toBe('Parts of Orange County');
    await ana.submit(draft);
    expect(await pushed()).toEqual({
      orlando: ['Bands moving in'],
      spanish: ['Llegan las bandas'],
      creole: ['Bands moving in'],
    });
  });

  test('an empty or unknown area is refused, and the whole state has to be confirmed however it is chosen', async () => {
    const { ana, pushed } = await stormCenter();
    for (const target of [
      null,
      {},
      { kind: 'counties', counties: [] },
      { kind: 'counties', counties: ['12999'] },
      { kind: 'polygon', corners: [] },
    ]) {
      expect(failure(await ana.submit(updateDraft({ target })))).toEqual([400, 'invalid_request']);
    }
    const corners = [
      [24, -88],
      [24, -79],
      [31.5, -79],
      [31.5, -88],
    ].map(([lat, lon]) => ({ lat, lon }));
    for (const target of [{ kind: 'state' }, { kind: 'polygon', corners }]) {
      expect((await ana.submit(updateDraft({ target }), { confirmation: 'yes' })).json().message).toBe(
        'Type REPLAY STATEWIDE to send this.',
      );
    }
    expect(failure(await ana.submit(updateDraft({ content: { severity: 'extreme' } })))).toEqual([
      400,
      'not_confirmed',
    ]);
    expect(await pushed()).toEqual({});

    await ana.submit(updateDraft({ target: { kind: 'state' } }), { confirmation: 'replay statewide' });
    expect(Object.keys(await pushed())).toEqual(['tampa', 'stPete', 'skyway', 'orlando']);
  });

  test('a double click and a retry publish once, and changed words under the same id are refused', async () => {
    const { server, ana, pushed } = await stormCenter();
    const id = randomUUID();
    const replies = await Promise.all([1, 2, 3].map(() => ana.submit(updateDraft(), { id })));
    replies.push(await ana.submit(updateDraft(), { id }));
    expect(replies.map((reply) => reply.json().state)).toEqual(Array(4).fill('released'));
    expect(failure(await ana.submit(updateDraft({ title: 'Other' }), { id }))).toEqual([
      409,
      'already_submitted',
    ]);
    expect(await feed(server)).toHaveLength(1);
    expect((await pushed()).tampa).toHaveLength(1);
    expect((await ana.json('/audit')).entries.filter(({ action }) => action === 'Published')).toMatchObject([
      {
        actor: 'ana',
        detail: `Bands moving in (update, moderate push, Hillsborough and Pinellas counties, id ${id})`,
      },
    ]);
  });

  test('the longest text arrives whole, and markup stays text', async () => {
    const { server, ana } = await stormCenter();
    const long = { title: '<img src=x> & ñ', body: '🌀'.repeat(5000) };
    await ana.submit(
      updateDraft({
        push: false,
        title: 'A\0B',
        body: 'Línea 1\r\n\r\n“Dos”',
        content: { es: long, ht: long },
      }),
    );
    expect(await feed(server)).toMatchObject([
      { title: 'AB', body: 'Línea 1\n\n“Dos”', translations: { es: long, ht: long } },
    ]);
    expect((await ana.submit(updateDraft({ body: 'x'.repeat(5001) }))).json().message).toBe(
      'draft.content.en.body: Shorten it to 5000 characters.',
    );
  });

  test('a test goes to one phone, marked, and publishes nothing', async () => {
    const { server, ana, codes, pushed } = await stormCenter();
    expect(failure(await ana.post('/tests', { draft: updateDraft(), phoneCode: 'ZZZZ-ZZZZ' }))).toEqual([
      404,
      'unknown_phone',
    ]);
    await ana.post('/tests', { draft: updateDraft(), phoneCode: codes.atlanta });
    expect(await pushed()).toEqual({ atlanta: ['TEST: Bands moving in'] });
    expect(await feed(server)).toEqual([]);
    expect((await ana.json('/session')).staff.testPhone).toBe(codes.atlanta);
  });

  test('a stopped push reaches nobody more, and its correction does not start it again', async () => {
    const { ana, pushed } = await stormCenter();
    const { id } = (await ana.submit(updateDraft())).json();
    expect(await ana.json('/pushes')).toMatchObject([{ id, state: 'matching', sent: 0 }]);
    await ana.post('/pushes/stop', { id });
    expect(await ana.json('/pushes')).toMatchObject([{ id, state: 'stopped', sent: 0 }]);
    await ana.submit({ kind: 'correction', updateId: id, content: updateDraft().content, lastsHours: null });
    expect(await pushed()).toEqual({});
  });
});

describe('corrections and retractions', () => {
  const correction = (updateId, title) => ({
    kind: 'correction',
    updateId,
    content: updateDraft({ title }).content,
    lastsHours: null,
  });

  test('they go to the phones that got the original, wherever those are now', async () => {
    const { server, ana, addPhone, pushed } = await stormCenter();
    const { id } = (await ana.submit(updateDraft())).json();
    await pushed();
    await addPhone('tampa', PLACES.atlanta);
    await addPhone('newcomer', PLACES.tampa);

    expect((await ana.review(correction(id, 'Bands at 6'))).push).toMatchObject({
      phones: 3,
      to: 'earlier-recipients',
    });
    await ana.submit(correction(id, 'Bands at 6'));
    const corrected = ['Correction: Bands at 6'];
    expect(await pushed()).toEqual({ tampa: corrected, stPete: corrected, skyway: corrected });
    // The original had reached everybody, so there was nothing of it to stop.
    expect(await server.push.progress([id])).toMatchObject([{ state: 'done', sent: 3 }]);

    await ana.submit({ kind: 'retraction', updateId: id, reason: 'The bands weakened.' });
    const retracted = ['Retracted: Bands at 6'];
    expect(await pushed()).toEqual({ tampa: retracted, stPete: retracted, skyway: retracted });
    expect(await feed(server)).toMatchObject([{ id, retraction: { reason: 'The bands weakened.' } }]);
    expect(failure(await ana.submit(correction(id, 'Again')))).toEqual([409, 'retracted']);
  });

  test('phones that the original has not reached get the corrected words instead', async () => {
    const { ana, pushed } = await stormCenter();
    const { id } = (await ana.submit(updateDraft())).json();
    await ana.submit(correction(id, 'Bands at 6'));
    expect((await pushed()).tampa).toEqual(['Bands at 6']);
    await ana.submit({ kind: 'retraction', updateId: id, reason: 'Wrong day.' });
    expect((await pushed()).tampa).toEqual(['Retracted: Bands at 6']);
  });

  test('phones that quiet hours hold get the corrected words when those end', async () => {
    const { server, ana, addPhone, pushed } = await stormCenter();
    const prefs = [{ locationId: 'home', source: 'storm_center', quietStart: '16:00', quietEnd: '18:00' }];
    await addPhone('asleep', PLACES.tampa, { prefs });
    const { id } = (await ana.submit(updateDraft())).json();
    await pushed();
    for (const title of ['Bands at 6', 'Bands at 7']) {
      await ana.submit(correction(id, title));
      const corrected = [`Correction: ${title}`];
      expect(await pushed()).toEqual({ tampa: corrected, stPete: corrected, skyway: corrected });
    }
    server.clock.advance(2 * HOUR);
    expect(await pushed()).toEqual({ asleep: ['Bands at 7'] });
  });

  test('a translation that the English has left behind is neither pushed nor shown, until it is checked', async () => {
    const { server, ana, addPhone, pushed } = await stormCenter();
    await addPhone('spanish', PLACES.tampa, { language: 'es' });
    const es = { title: 'Bandas a las 6', body: 'Evite los puentes.' };
    const { id } = (await ana.submit(updateDraft({ title: 'Bands at 6', content: { es } }))).json();
    await pushed();
    async function correct(content) {
      await ana.submit({ ...correction(id), content: updateDraft({ title: 'Bands at 4', content }).content });
      return [(await pushed()).spanish, (await feed(server))[0].translations];
    }
    expect(await correct({ es })).toEqual([['Corrección: Bands at 4'], {}]);
    // A second correction that leaves both as they are does not make it current.
    expect(await correct({ es, severity: 'minor' })).toEqual([['Corrección: Bands at 4'], {}]);
    const translates = { title: ' Bands at 4 ', body: 'Stay off the bridges.' };
    expect(await correct({ es: { ...es, translates } })).toEqual([['Corrección: Bandas a las 6'], { es }]);
    const reworded = { ...es, title: 'Bandas a las 4' };
    expect(await correct({ es: reworded })).toEqual([['Corrección: Bandas a las 4'], { es: reworded }]);
  });

  test.each([
    ['severe', 'the correction is matched first'],
    ['extreme', 'the area is matched first'],
  ])(
    'a severity raised to %s warns the phones that now qualify, and nobody twice, when %s',
    async (severity) => {
      const { server, ana, addPhone, pushed } = await stormCenter();
      const prefs = [{ locationId: 'home', source: 'storm_center', minSeverity: 'severe' }];
      await addPhone('strict', PLACES.tampa, { prefs });
      const { id } = (await ana.submit(updateDraft())).json();
      expect(await pushed()).not.toHaveProperty('strict');

      const raise = { ...correction(id), content: updateDraft({ content: { severity } }).content };
      expect((await ana.review(raise)).push).toMatchObject({ phones: 4, to: 'both' });
      const raised = (await ana.submit(raise, { confirmation: 'REPLAY EXTREME' })).json();
      if (severity === 'extreme') {
        // As when two processes take one each.
        const db = await server.store.tables('push', PUSH_MIGRATIONS);
        await db.updateTable('push_notices').set({ priority: 999 }).where('name', '=', raised.id).execute();
      }
      const corrected = ['Correction: Bands moving in'];
      expect(await pushed()).toEqual({
        tampa: corrected,
        stPete: corrected,
        skyway: corrected,
        strict: ['Bands moving in'],
      });

      await ana.submit({ kind: 'retraction', updateId: id, reason: 'Wrong day.' });
      expect((await pushed()).strict).toEqual(['Retracted: Bands moving in']);
    },
  );

  test('an update for the feed alone is corrected without a push', async () => {
    const { server, ana, pushed } = await stormCenter();
    const { id } = (await ana.submit(updateDraft({ push: false }))).json();
    await ana.submit(correction(id, 'Bands at 6'));
    expect(await feed(server)).toMatchObject([
      { title: 'Bands at 6', correctedAt: '2024-10-09T20:50:00.000Z' },
    ]);
    expect(await pushed()).toEqual({});
  });
});

test('with a second approver, an extreme push waits for someone else, and not for ever', async () => {
  const clock = fakeClock();
  const { server, ana, pushed } = await stormCenter({ clock, env: { CONSOLE_SECOND_APPROVER: 'critical' } });
  const bo = await signedIn(server, 'bo', 'Bo Pierre');
  const confirmed = { confirmation: 'REPLAY EXTREME' };
  const ask = async (title) =>
    (await ana.submit(updateDraft({ title, content: { severity: 'extreme' } }), confirmed)).json().id;
  const [approved, declined, forgotten] = [
    await ask('Approved'),
    await ask('Declined'),
    await ask('Forgotten'),
  ];
  expect([await feed(server), await pushed()]).toEqual([[], {}]);

  expect(failure(await ana.post(`/bulletins/${approved}/approve`, confirmed))).toEqual([403, 'own_bulletin']);
  expect(failure(await bo.post(`/bulletins/${approved}/approve`))).toEqual([400, 'not_confirmed']);
  await Promise.all([1, 2].map(() => bo.post(`/bulletins/${approved}/approve`, confirmed)));
  await bo.post(`/bulletins/${declined}/decline`);
  expect(failure(await bo.post(`/bulletins/${declined}/approve`, confirmed))).toEqual([409, 'not_waiting']);
  clock.advance(31 * MINUTE);
  expect(failure(await bo.post(`/bulletins/${forgotten}/approve`, confirmed))).toEqual([409, 'not_waiting']);

  expect((await pushed()).tampa).toEqual(['Approved']);
  expect(await feed(server)).toMatchObject([{ title: 'Approved', author: 'Ana Ruiz' }]);
  const { waiting, unsent } = await ana.json('/desk');
  expect([waiting, unsent.map(({ summary }) => summary).sort()]).toEqual([[], ['Declined', 'Forgotten']]);
});

test('a declined update that is reworked takes the state of its rework, of which there is one', async () => {
  const { server, ana, pushed } = await stormCenter({ env: { CONSOLE_SECOND_APPROVER: 'all' } });
  const bo = await signedIn(server, 'bo', 'Bo Pierre');
  async function desk() {
    const { waiting, unsent, updates } = await ana.json('/desk');
    return [waiting, unsent].map((list) => list.map(({ summary }) => summary)).concat(updates.length);
  }
  const first = (await ana.submit(updateDraft({ title: 'First' }))).json();
  await bo.post(`/bulletins/${first.id}/decline`);
  expect(await desk()).toEqual([[], ['First'], 0]);

  const second = (await ana.submit(updateDraft({ title: 'Second', reworks: first.id }))).json();
  expect(await desk()).toEqual([['Second'], [], 0]);
  expect(failure(await bo.submit(updateDraft({ reworks: first.id })))).toEqual([409, 'already_reworked']);
  expect(await bo.review(second.draft)).toMatchObject({ summary: 'Second' });
  await bo.post(`/bulletins/${second.id}/approve`);
  expect([await desk(), (await pushed()).tampa]).toEqual([[[], [], 1], ['Second']]);
});

describe('the store', () => {
  test('an update reaches another process and a restart, and leaves 30 days after it expires', async () => {
    const [store, clock] = [await emptyStore(), fakeClock()];
    const { ana } = await stormCenter({ store, clock });
    const other = await testServer({ store, clock });
    await ana.submit(updateDraft());
    await other.jobs.run('console-sync');
    expect(await feed(other)).toHaveLength(1);
    expect(await feed(await testServer({ store, clock }))).toHaveLength(1);

    clock.advance(7 * HOUR);
    await other.jobs.run('console-retention');
    expect([(await ana.json('/desk')).updates.length, (await ana.json('/updates')).length]).toEqual([0, 1]);
    clock.advance(30 * DAY);
    await other.jobs.run('console-retention');
    expect(await ana.json('/updates')).toEqual([]);
  });

  test('a subject that fails to take an update stops nothing, and is given it again', async () => {
    const { server, ana, pushed } = await stormCenter();
    vi.spyOn(server.feeds, 'readStaffRecords').mockImplementation(() => {
      throw new Error('Out of order');
    });
    expect((await ana.submit(updateDraft())).statusCode).toBe(200);
    expect((await pushed()).tampa).toHaveLength(1);
    vi.restoreAllMocks();
    await server.jobs.run('console-sync');
    expect(await feed(server)).toHaveLength(1);
  });

  test('a push that one process could not hand over is sent by the next', async () => {
    const store = await emptyStore();
    const { server, ana, pushed } = await stormCenter({ store });
    const { id } = (await ana.submit(updateDraft())).json();
    await pushed();
    vi.spyOn(server.push, 'stop').mockRejectedValue(new Error('The database went away'));
    expect((await ana.submit({ kind: 'retraction', updateId: id, reason: 'Wrong day.' })).statusCode).toBe(
      500,
    );
    await (await testServer({ store })).jobs.run('console-sync');
    expect((await pushed()).tampa).toEqual(['Retracted: Bands moving in']);
  });
});

test('a clip is checked by its bytes and size, and is public only while its update stands', async () => {
  const { server, ana } = await stormCenter();
  const upload = (bytes) => ana.call('POST', '/clips', bytes, { 'content-type': 'application/octet-stream' });
  expect(failure(await upload(Buffer.from('<html>not audio</html>')))).toEqual([415, 'unsupported_clip']);
  expect(failure(await upload(wavClip(700)))).toEqual([413, 'too_large']);
  const { clipId } = (await upload(wavClip())).json();
  expect((await server.get(`/clips/${clipId}`)).statusCode).toBe(404);
  expect(failure(await ana.submit(updateDraft({ content: { clipId: `${'a'.repeat(43)}.mp3` } })))).toEqual([
    400,
    'unknown_clip',
  ]);

  const { id } = (await ana.submit(updateDraft({ content: { clipId } }))).json();
  await server.jobs.run('console-retention');
  const [{ audioUrl }] = await feed(server);
  expect((await server.get(audioUrl)).rawPayload).toEqual(wavClip());
  const part = await server.get(audioUrl, { range: 'bytes=0-3' });
  expect([part.statusCode, part.headers['content-type'], part.body]).toEqual([206, 'audio/wav', 'RIFF']);

  await ana.submit({ kind: 'retraction', updateId: id, reason: 'Wrong clip.' });
  expect((await server.get(audioUrl)).statusCode).toBe(404);
});

// Each is one second of a tone: ffmpeg -f lavfi -i sine=frequency=440:duration=1:sample_rate=8000 <file>
test.each([
  ['bare.mp3', 'audio/mpeg'],
  ['tagged.mp3', 'audio/mpeg'],
  ['tone.m4a', 'audio/mp4'],
  ['marked-as-mp4.m4a', 'audio/mp4'],
  ['tone.wav', 'audio/wav'],
])('the clip %s is served whole and in ranges, as %s', async (file, type) => {
  const server = await testServer();
  const ana = await signedIn(server);
  const bytes = await readFile(new URL(`../../test/clips/${file}`, import.meta.url));
  const upload = await ana.call('POST', '/clips', bytes, { 'content-type': 'application/octet-stream' });
  await ana.submit(updateDraft({ push: false, content: upload.json() }));
  const [{ audioUrl }] = await feed(server);

  const whole = await server.get(audioUrl);
  expect(whole.headers).toMatchObject({ 'content-type': type, 'accept-ranges': 'bytes' });
  expect(whole.rawPayload).toEqual(bytes);
  const end = await server.get(audioUrl, { range: 'bytes=500-' });
  expect([end.statusCode, end.headers['content-range']]).toEqual([
    206,
    `bytes 500-${bytes.length - 1}/${bytes.length}`,
  ]);
  expect(end.rawPayload).toEqual(bytes.subarray(500));
});
