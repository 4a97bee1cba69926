import { HOUR, toInstant } from '@storm/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { grid } from '../../../test/forecast.ts';
import { hoursOf, readGrid } from './grid.ts';

const interval = fc.record({
  hours: fc.integer({ min: 1, max: 36 }),
  mm: fc.option(fc.integer({ min: 0, max: 300 })),
});

test('however an office merges its hours, they add up to its totals, and a null stays unknown', () => {
  const anyHour = fc.integer({ min: 400_000, max: 600_000 }).map((hour) => hour * HOUR);
  const holds = fc.property(anyHour, fc.array(interval, { maxLength: 5 }), (start, intervals) => {
    let end = start;
    const values = intervals.map(({ hours, mm }) => {
      const length = `P${hours >= 24 ? '1D' : ''}${hours % 24 ? `T${hours % 24}H` : ''}`;
      return [`${toInstant((end += hours * HOUR) - hours * HOUR)}/${length}`, mm];
    });
    const reply = grid(toInstant(start), { quantitativePrecipitation: ['mm', Object.fromEntries(values)] });
    const rain = hoursOf(readGrid(reply, start), start, 192).map(({ rainInches }) => rainInches);
    for (const { hours, mm } of intervals) {
      const own = rain.splice(0, hours);
      if (mm === null) expect(new Set(own)).toEqual(new Set([null]));
      else expect(own.reduce((sum, inches) => sum + (inches ?? NaN), 0)).toBeCloseTo(mm / 25.4, 2);
    }
    expect(new Set(rain)).toEqual(new Set([null]));
  });
  fc.assert(holds, { seed: 16 });
});
