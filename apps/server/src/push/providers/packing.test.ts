import fc from 'fast-check';
import { expect, test } from 'vitest';
import { outcomesIn, packOutcomes, packPushes, pushesIn } from './packing.ts';

const text = fc.oneof(fc.constantFrom('Tampa', 'a\tb\n', ''), fc.string({ unit: 'grapheme' }));
const oneLine = fc.string({ unit: 'grapheme' });
const push = fc
  .record({ to: oneLine, locationId: oneLine, title: text, body: text, alertId: text, ttlSeconds: fc.nat(2) })
  .map(({ locationId, alertId, ...rest }) => ({
    ...rest,
    tone: 'warning',
    collapseId: 'thread',
    data: { locationId, alertId, kind: 'alert', eventKey: 'event', pushId: 'push' },
  }));

test('every push reaches the other thread with its own token, place and words', () => {
  const isKept = (pushes) => {
    expect(pushesIn(structuredClone(packPushes(pushes)))).toEqual(pushes);
  };
  fc.assert(fc.property(fc.array(push, { maxLength: 100 }), isKept), { seed: 3 });
});

test('outcomes come back in their order', () => {
  const outcomes = [
    { result: 'gone' },
    { result: 'sent', ticket: 'a' },
    { result: 'retry', reason: 'HTTP 429', afterMs: 5 },
  ];
  expect(outcomesIn(packOutcomes(outcomes))).toEqual(outcomes);
});
