import { expect, test } from 'vitest';
import { order, report } from '../../test/evac.mjs';
import { MINUTE } from '../time.ts';
import { savedSituation } from './saved.ts';

const NOW = Date.parse('2024-10-09T20:50:00Z');
const HOME = { lat: 27.26785, lon: -82.54526, county: 'Sarasota' };

const reportOf = (minutes, facts = {}) => ({ facts: report(facts), ageMs: minutes * MINUTE });
const statusOf = (minutes, more = {}) => ({
  isCovered: true,
  alerts: [],
  orders: [],
  ordersMissingBefore: null,
  sources: { alerts: 'fresh', orders: 'fresh' },
  ageMs: minutes * MINUTE,
  isLive: minutes < 1,
  ...more,
});
const at = (saved) => savedSituation(HOME, saved, { isGeneralArea: false, household: {} }, NOW);

test('a status brings an order before any report does, even a report that came just after it', () => {
  const status = statusOf(0.4, { orders: [order()] });
  expect(at({ status }).action).toBe('read-order');
  expect(at({ status, report: reportOf(20) }).action).toBe('leave');
  expect(at({ status, report: reportOf(0) }).action).toBe('leave');
});

test("an old status takes nothing from a newer report's order", () => {
  expect(at({ status: statusOf(60), report: reportOf(0, { orders: [order()] }) })).toMatchObject({
    action: 'leave',
    unchecked: [],
  });
});

const UPDATE = { id: 'bands', severity: 'moderate', expiresAt: '2024-10-09T23:00:00Z' };

test('an update stays offline until it expires, leaves with a newer status, and never leads an order', () => {
  const offline = (update) => at({ status: statusOf(90, { updates: [{ ...UPDATE, ...update }] }) });
  expect(offline()).toMatchObject({
    action: 'read-update',
    level: 'advisory',
    unchecked: ['alerts', 'orders', 'storms'],
  });
  expect(offline({ severity: 'severe' }).level).toBe('warning');
  expect(offline({ severity: 'minor' })).toMatchObject({ action: 'unchecked', updates: [{ id: 'bands' }] });
  expect(offline({ expiresAt: '2024-10-09T20:50:00Z' }).updates).toEqual([]);
  expect(at({ status: statusOf(0), report: reportOf(5, { updates: [UPDATE] }) }).updates).toEqual([]);

  const updates = [{ ...UPDATE, severity: 'extreme' }];
  expect(at({ report: reportOf(0, { updates, orders: [order()] }) })).toMatchObject({
    action: 'leave',
    reasons: ['order', 'update'],
  });
});

test('losing the signal does not bring back an order that the last status had dropped', () => {
  expect(at({ status: statusOf(5), report: reportOf(20, { orders: [order()] }) })).toMatchObject({
    action: 'unchecked',
    unchecked: ['alerts', 'orders'],
  });
});

test('only a live answer and a recent forecast say that there is nothing', () => {
  expect(at({ status: statusOf(0), report: reportOf(20) }).action).toBe('none');
  expect(at({ status: statusOf(0), report: reportOf(40) }).unchecked).toEqual(['storms']);
  expect(at({ report: reportOf(10) }).unchecked).toEqual(['alerts', 'orders']);
  expect(at({}).unchecked).toEqual(['alerts', 'orders', 'storms']);
});

test("an order's polygon is tested against the exact point, which the report does not have", () => {
  const west = (east) => [-82.55, east, east, -82.55, -82.55].map((lon, i) => [lon, i & 2 ? 27.27 : 27.26]);
  const area = { type: 'Polygon', coordinates: [west(-82.5451)] };
  const orders = [order({ area, directives: [{ action: 'mandatory' }] })];
  expect(at({ report: reportOf(0, { orders }) }).action).toBe('leave');
});
