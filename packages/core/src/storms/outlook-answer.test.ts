import { expect, test } from 'vitest';
import { HOUR, toInstant } from '../time.ts';
import { outlookAnswer } from './outlook-answer.ts';

const NOW = Date.parse('2026-08-19T20:00Z');
const FRESH = { state: 'fresh' };
const UNREAD = { issuedAt: null, areas: [], freshness: { state: 'unavailable' } };
const map = (hoursAgo, areas = [], state = 'fresh') => ({
  issuedAt: toInstant(NOW - hoursAgo * HOUR),
  areas,
  freshness: { state },
});
const written = (text, disturbances = []) => ({
  outlook: { issuedAt: toInstant(NOW - 2 * HOUR), text, disturbances },
  freshness: FRESH,
});
const WAVE = { name: 'Gulf', chances: [{ days: 7, percent: 60 }] };

test.each([
  ['a current, empty map', map(2), undefined, 'nothing'],
  ['the same, offline', map(2, [], 'stale'), undefined, 'was-nothing'],
  ['a map that has missed two turns', map(14), undefined, 'was-nothing'],
  ['an old map with an area', map(30, [{}], 'stale'), undefined, 'areas'],
  ['no map', UNREAD, undefined, 'unknown'],
  ['no reply', undefined, undefined, 'unknown'],
  ['no map, and a quiet text', UNREAD, written('formation is not\nexpected'), 'nothing'],
  ['no map, and a text that we cannot read', UNREAD, written('Chance: high'), 'unknown'],
])('%s', (_, mapped, text, kind) => {
  expect(outlookAnswer(mapped, text, NOW).kind).toBe(kind);
});

test('a current text stands in for an old map, without inventing a chance', () => {
  expect(outlookAnswer(map(14), written('', [WAVE]), NOW)).toMatchObject({
    kind: 'areas',
    areas: [{ name: 'Gulf', chance2Day: null, chance7Day: 60, geometry: null }],
  });
});

test("in winter, November's last areas are not shown as today's", () => {
  const last = { issuedAt: '2026-11-30T23:20:00.000Z', areas: [{}], freshness: FRESH };
  const kindAt = (time) => outlookAnswer(last, undefined, Date.parse(time)).kind;
  expect(['2026-12-01T06:00Z', '2027-01-10T12:00Z', '2027-05-15T06:00Z'].map(kindAt)).toEqual([
    'areas',
    'off-season',
    'off-season',
  ]);
});

test('out of season, a special outlook stands until the next day brings another', () => {
  const special = { issuedAt: '2022-12-05T14:00:00.000Z', areas: [{ chance7Day: 50 }], freshness: FRESH };
  const kindAt = (time) => outlookAnswer(special, undefined, Date.parse(time)).kind;
  expect(['2022-12-06T13:00Z', '2022-12-09T13:00Z'].map(kindAt)).toEqual(['areas', 'off-season']);
});

test('a quiet map does not hide an area that a later text has', () => {
  expect(outlookAnswer(map(8), written('', [WAVE]), NOW).kind).toBe('areas');
  expect(outlookAnswer(map(1), written('', [WAVE]), NOW).kind).toBe('nothing');
});
