import { CellsReply } from '@storm/core/cells/cell';
import { centreAt } from '@storm/core/cells/path';
import { pathsOf } from '@storm/core/geo/geometry';
import { distanceKm } from '@storm/core/geo/point';
import { MINUTE, toInstant } from '@storm/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { recordedJson, recording, startUpstream } from '../../test/recordings.ts';
import { testServer } from '../../test/server.ts';
import { mutationsOf } from '../../test/storm-signs.ts';
import { parseProbSevere } from './probsevere/parse.ts';
import { decodeNmd, decodeNst } from './storm-tracking/decode.ts';

const truthOf = (part) =>
  Object.entries(recordedJson('radar/truth.json').files).filter(([name]) => name.includes(part));
const kmFrom = ([lat, lon], point) => distanceKm({ lat, lon }, point);

test.each(truthOf('_NST_'))('%s agrees with MetPy', (name, truth) => {
  const { scannedAt, cells } = decodeNst(recording(`radar/${name}`));
  expect(scannedAt).toBe(Date.parse(truth.validTime));
  expect(cells.map(({ id, motion }) => ({ id, motion }))).toEqual(
    truth.cells.map(({ id, fromDeg, speedKt }) => ({
      id,
      motion: fromDeg === null ? null : { headingDegrees: (fromDeg + 180) % 360, speedKt },
    })),
  );
  truth.cells.forEach(({ latLon, forecastLatLon }, at) => {
    expect(kmFrom(latLon, cells[at])).toBeLessThan(0.15);
    forecastLatLon.forEach((forecast, step) => {
      const cell = { ...cells[at], observedAt: toInstant(scannedAt) };
      expect(kmFrom(forecast, centreAt(cell, scannedAt + (step + 1) * 15 * MINUTE))).toBeLessThan(2.5);
    });
  });
});

test("each cell's strongest echo is read from the summary, on every page", () => {
  const peaksOf = (name) => decodeNst(recording(`radar/level3/${name}`)).cells.map(({ maxDbz }) => maxDbz);
  expect(peaksOf('AMX_NST_2026_07_10_04_57_17')).toEqual([53, 51, 52, 47, 43]);
  expect(peaksOf('TBW_NST_2021_04_19_19_02')).not.toContain(null);
});

test.each(truthOf('_NMD_'))('%s agrees with MetPy', (name, truth) => {
  const { scannedAt, circulations } = decodeNmd(recording(`radar/${name}`));
  expect([scannedAt, circulations.length]).toEqual([Date.parse(truth.validTime), truth.count]);
  truth.cells.forEach(({ latLon }, at) => expect(kmFrom(latLon, circulations[at])).toBeLessThan(0.15));
});

test("a circulation's rank and storm come from the table", () => {
  expect(
    decodeNmd(recording('radar/level3/ICT_NMD_2026_07_10_05_07_19')).circulations.slice(0, 2),
  ).toMatchObject([
    { cellId: 'Y9', strengthRank: 6, hasTornadoSignature: false },
    { cellId: 'E1', strengthRank: 5, hasTornadoSignature: false },
  ]);
});

test.each(truthOf('probsevere/'))('%s is read whole', (name, truth) => {
  const { observedAt, cells, nationwide } = parseProbSevere(recording(`radar/${name}`));
  expect(observedAt.replace(/\D/g, '').slice(0, 14)).toBe(truth.validTime.replace(/\D/g, ''));
  expect(nationwide).toBe(truth.features);
  const corners = cells.map(({ outline }) => pathsOf(outline)[0][0]);
  const inBox = corners.filter(([lon, lat]) => lat >= 24 && lat <= 31.5 && lon >= -88 && lon <= -79.5);
  expect(inBox).toHaveLength(truth.firstVertexInFloridaBox);
});

test('a version 2 storm has its motion, hail and chances', () => {
  const { cells } = parseProbSevere(recording('radar/probsevere/MRMS_PROBSEVERE_20220720_000000.json'));
  expect(cells.find(({ id }) => id === 'ps-355966')).toMatchObject({
    motion: { headingDegrees: 93, speedKt: 16 },
    hailInches: 0.38,
    flashesPerMinute: 29,
    maxDbz: null,
    chances: { severe: 1, hail: 0, wind: 1, tornado: 0 },
  });
});

test.each([
  ['level3/TBW_NST_2021_04_19_19_02', 2000, (bytes) => decodeNst(bytes).cells],
  ['level3/ICT_NMD_2026_07_10_05_07_19', 2000, (bytes) => decodeNmd(bytes).circulations],
  ['probsevere/MRMS_PROBSEVERE_20220720_000000.json', 60, (bytes) => parseProbSevere(bytes).cells],
])('damage to %s gives an error or a bounded list of real positions', (name, rounds, decode) => {
  let refused = 0;
  for (const damaged of mutationsOf(recording(`radar/${name}`), rounds)) {
    let found = [];
    try {
      found = decode(damaged);
    } catch {
      refused++;
    }
    expect(found.length).toBeLessThanOrEqual(200);
    expect(found.filter(({ lat, lon }) => !Number.isFinite(lat + lon))).toEqual([]);
  }
  expect(refused).toBeGreaterThanOrEqual(rounds / 5);
});

test('the recorded trackers make one list in which no storm is lost or doubled', async () => {
  const upstream = await startUpstream();
  onTestFinished(upstream.close);
  const server = await testServer({ mirror: upstream.url });
  await Promise.all([server.sources.poll('probsevere'), server.sources.poll('storm-tracking')]);
  const { cells, freshness } = CellsReply.parse(await server.json('/cells'));
  const ids = cells.flatMap(({ id, otherIds }) => [id, ...otherIds]);
  expect(freshness.state).toBe('fresh');
  expect(new Set(ids).size).toBe(ids.length);
  expect(ids.filter((id) => id.startsWith('TBW-'))).toHaveLength(24);
  expect(ids).toContain('ps-355966');
});
