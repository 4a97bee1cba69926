import { isLifted } from '@storm/core/evac/orders';
import { countyByFips } from '@storm/florida/counties';
import { expect, test } from 'vitest';
import { at, NOW } from '../../test/alerts.ts';
import { ordersFor } from './orders.ts';

const message = (minutes, headline, more) => ({
  alert: { id: headline, headline, description: '', sent: at(minutes), expires: at(600) },
  coversPoint: true,
  lapsed: false,
  ...more,
});
const entry = (kind, minutes, liftedAt = null) => ({
  id: kind,
  countyFips: '12057',
  zones: ['A'],
  kind,
  text: '',
  issuedAt: at(minutes),
  liftedAt,
});

function standingInZoneA({ messages = [], staff = [] }) {
  const all = ordersFor(countyByFips('12057'), { messages, staff }, NOW);
  return all.filter((order) => !order.lifts && !isLifted(order, all, 'A')).map(({ id }) => id);
}

test('an evacuation that is lifted elsewhere in the county lifts nothing here', () => {
  const lifting = (coversPoint) => [
    message(-5, 'Evacuation lifted', { lift: { zones: ['A'] }, coversPoint }),
    message(-60, 'Leave zone A'),
  ];
  expect(standingInZoneA({ messages: lifting(false) })).toEqual(['Leave zone A']);
  expect(standingInZoneA({ messages: lifting(true) })).toEqual([]);
});

test('a lift ends no order that came after it', () => {
  const messages = [message(-5, 'Leave zone A'), message(-60, 'Lifted', { lift: { zones: ['A'] } })];
  expect(standingInZoneA({ messages, staff: [entry('mandatory', -10)] })).toEqual([
    'Leave zone A',
    'mandatory',
  ]);
});

test('later messages about other zones do not crowd an order out', () => {
  const later = [1, 2, 3, 4, 5, 6, 7].map((count) => message(-count, 'Leave zone B'));
  expect(standingInZoneA({ messages: [...later, message(-60, 'Leave zone A')] })).toEqual([
    ...Array(6).fill('Leave zone B'),
    'Leave zone A',
  ]);
});

test("staff who lift a voluntary order leave the mandatory one, and the county's, standing", () => {
  const messages = [message(-30, 'Leave zone A')];
  const staff = [entry('voluntary', -60, at(-5)), entry('mandatory', -10)];
  expect(standingInZoneA({ messages, staff })).toEqual(['mandatory', 'Leave zone A']);
  expect(standingInZoneA({ messages, staff: [entry('mandatory', -10, at(-5))] })).toEqual([]);
});
