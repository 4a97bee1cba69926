import { CellsReply } from '@storm/core/cells/cell';
import { HOUR, MINUTE, toInstant } from '@storm/core/time';
import { expect, test } from 'vitest';
import { testMirror } from '../../test/mirror.ts';
import { staffRecords, testServer } from '../../test/server.ts';
import { serveTrackers, stormWestOfTampa } from '../../test/storm-signs.ts';

async function start() {
  const mirror = await testMirror();
  const trackers = serveTrackers(mirror);
  const server = await testServer({ mirror: mirror.url });
  async function poll() {
    await Promise.all([server.sources.poll('probsevere'), server.sources.poll('storm-tracking')]);
    return CellsReply.parse(await server.json('/cells'));
  }
  return { server, trackers, poll, now: server.clock.now() };
}

test('one storm seen by ProbSevere and two radars, minutes apart, appears once with all that each knows', async () => {
  const { trackers, poll, now } = await start();
  const chances = { severe: 61, hail: 35, wind: 58, tornado: 9 };
  trackers.probSevere(now, [stormWestOfTampa(30, { chances, hailInches: 1.1, maxDbz: 59 })]);
  trackers.radar('TBW', now - MINUTE, [stormWestOfTampa(31, { rotation: 'mesocyclone' })]);
  trackers.radar('MLB', now - 14 * MINUTE, [stormWestOfTampa(42, { number: 7 })]);
  expect((await poll()).cells).toMatchObject([
    {
      id: 'ps-1',
      otherIds: ['TBW-B0', 'MLB-H0'],
      trackedBy: ['ProbSevere', 'TBW', 'MLB'],
      motion: { headingDegrees: 90, speedKt: 27 },
      chances,
      hailInches: 1.1,
      maxDbz: 59,
      rotation: 'mesocyclone',
    },
  ]);
});

test('without ProbSevere the nearest radar leads, neighbouring cells stay apart, and the list is not fresh', async () => {
  const { trackers, poll, now } = await start();
  trackers.radar('MLB', now, [stormWestOfTampa(19, { number: 7 })]);
  trackers.radar('TBW', now, [stormWestOfTampa(20), stormWestOfTampa(27, { number: 2 })]);
  const { cells, freshness } = await poll();
  expect(cells.map(({ id, otherIds }) => [id, ...otherIds])).toEqual([['TBW-B0', 'MLB-H0'], ['TBW-C0']]);
  expect(freshness.state).toBe('stale');
});

test('a tornado signature is shown even where no storm is tracked', async () => {
  const { trackers, poll, now } = await start();
  trackers.radar('TBW', now - MINUTE, [stormWestOfTampa(20, { rotation: 'tornadoSignature' })]);
  trackers.level3.delete('TBW_NST_2024_10_09_20_49_00');
  trackers.radar('MLB', now, []);
  expect((await poll()).cells).toMatchObject([{ trackedBy: ['TBW'], rotation: 'tornadoSignature' }]);
});

test('a damaged file costs only itself, and a malformed storm only that storm', async () => {
  const { trackers, poll, now } = await start();
  const broken = stormWestOfTampa(90, { number: 3, outline: null });
  trackers.probSevere(now - 2 * MINUTE, [broken, stormWestOfTampa(30)]);
  trackers.mrms.set(trackers.probSevere(now, []), '{"validTime":"20241009_205000 UTC","feat');
  trackers.radar('MLB', now, [stormWestOfTampa(-90, { number: 7 })]);
  trackers.level3.set('TBW_NST_2024_10_09_20_50_00', Buffer.alloc(2 ** 20));
  const { cells, freshness } = await poll();
  expect([cells.map(({ id }) => id), freshness.state]).toEqual([['ps-1', 'MLB-H0'], 'fresh']);
});

test('when the files stop, the storms go and the empty list is stale', async () => {
  const { server, trackers, poll, now } = await start();
  expect((await poll()).freshness.state).toBe('unavailable');
  trackers.probSevere(now, [stormWestOfTampa(30)]);
  await poll();
  server.clock.advance(21 * MINUTE);
  expect(await poll()).toMatchObject({ cells: [], freshness: { state: 'stale' } });
});

test('an edit shows at once and ends by itself', async () => {
  const { server, trackers, poll, now } = await start();
  trackers.probSevere(now, [stormWestOfTampa(30)]);
  const [cell] = (await poll()).cells;
  const signed = { author: 'Author', editedAt: toInstant(now) };
  await server.cells.readStaffRecords(
    staffRecords({
      edit: [
        {
          kind: 'cell',
          subjectId: cell.id,
          position: cell,
          ...signed,
          expiresAt: toInstant(now + HOUR / 12),
          hidden: true,
        },
      ],
    }),
  );
  expect(await server.json('/cells')).toMatchObject({ cells: [], dismissed: [{ review: signed }] });
  expect(server.cells.detected()).toEqual([cell]);
  server.clock.advance(HOUR / 12);
  expect((await server.json('/cells')).cells).toEqual([cell]);
});

test('the strong cells can be asked for alone', async () => {
  const { server, trackers, poll, now } = await start();
  trackers.probSevere(now, [stormWestOfTampa(30), stormWestOfTampa(90, { number: 2, hailInches: 1 })]);
  expect((await poll()).cells).toHaveLength(2);
  expect(await server.json('/cells?only=strong')).toMatchObject({
    cells: [{ id: 'ps-2' }],
    freshness: { state: 'fresh' },
  });
});

test("the drill's storms and lightning lie on its heavy rain", async () => {
  const server = await testServer({ drill: true });
  await Promise.all(
    ['probsevere', 'storm-tracking', 'baron-lightning', 'mrms'].map((id) => server.sources.poll(id)),
  );
  const { cells } = await server.json('/cells');
  expect(cells.length).toBeGreaterThanOrEqual(4);
  for (const { lat, lon, trackedBy } of cells) {
    expect(trackedBy[0]).toBe('ProbSevere');
    expect((await server.json(`/radar/point?lat=${lat}&lon=${lon}`)).national.dbz).toBeGreaterThan(40);
  }
  const { strikes } = await server.json('/lightning');
  expect(new Set(strikes.map(({ polarity }) => polarity))).toEqual(new Set(['positive', 'negative']));
});
