import { expect, test } from 'vitest';
import { order, report, SURGE } from '../../test/evac.mjs';
import { escapeAt } from './destinations.ts';
import { DestinationFacts } from './drive.ts';

const NOW = Date.parse('2024-10-09T20:50:00Z');
const INLAND = {
  zone: { result: 'outside', zoneLetter: null },
  townZones: [],
  hasOrder: false,
  outlooks: [],
};
const inCone = { stormName: 'Milton', isInCone: true, winds: null };
const blowing = { stormName: 'Milton', mayHaveBegun: true, from: null, until: null, prepareBy: null };

test.each([
  ['nothing near it', {}, 'winds'],
  ['an order for zones that it does not reach', { orders: [order()] }, 'winds'],
  ['a storm that could reach it', { outlooks: [inCone] }, 'water'],
  ['an old forecast', { sources: { ...report().sources, storms: 'stale' } }, 'water'],
  ['an order for a part of it', { orders: [order()], townZones: ['B'] }, undefined],
  ['orders that could not be checked', { sources: { ...report().sources, orders: 'stale' } }, undefined],
  ['its centre in a zone', { zone: { result: 'in', zoneLetter: 'E' } }, undefined],
  ['surge', { surge: SURGE }, undefined],
  ['surge that could not be checked', { surge: { result: 'unknown' } }, undefined],
  ['the winds there already', { winds: blowing }, undefined],
])('a town with %s', (_, facts, escapes) => {
  expect(escapeAt(DestinationFacts.parse(report({ ...INLAND, ...facts })), NOW)).toBe(escapes);
});
