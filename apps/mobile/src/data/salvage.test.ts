import fc from 'fast-check';
import { z } from 'zod';
import { salvage } from './salvage.ts';

const Place = z.object({ name: z.string(), lat: z.number(), note: z.string().optional() });
const HOME = { name: 'Home', lat: 28 };

test('a record outlives a field that it can do without', () => {
  expect(salvage([{ ...HOME, note: 7 }], z.array(Place), [])).toEqual({ value: [HOME], lost: [7] });
});

test('one bad choice goes back to its default, and the others stay', () => {
  const Choices = z.object({
    level: z.enum(['low', 'high']),
    isQuiet: z.boolean(),
    muted: z.array(z.enum(['heat', 'fog'])),
    byPlace: z.record(z.string(), Place),
  });
  const initial = { level: 'low', isQuiet: false, muted: [], byPlace: {} };
  const stored = { level: 'loud', isQuiet: true, muted: ['snow', 'fog'], byPlace: { a: HOME, b: {} } };
  expect(salvage(stored, Choices, initial).value).toEqual({
    level: 'low',
    isQuiet: true,
    muted: ['fog'],
    byPlace: { a: HOME },
  });
});

test('whatever stands between good records, all of them are kept, in order', () => {
  const good = fc.record({ name: fc.string(), lat: fc.integer() }, { noNullPrototype: true });
  fc.assert(
    fc.property(fc.array(fc.oneof(good, fc.jsonValue())), (stored) => {
      const readable = stored.flatMap((record) => Place.safeParse(record).data ?? []);
      expect(salvage(stored, z.array(Place), []).value).toEqual(readable);
    }),
    { seed: 14 },
  );
});
