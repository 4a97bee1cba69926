import { OutlookArea } from '@storm/core/storms/tropics';
import { expect, test } from 'vitest';
import { recording } from '../../../test/recordings.ts';
import { readOutlookKmz } from './nhc-outlook.worker.ts';

const summaryOf = ({ name, chance2Day, chance7Day, geometry, position }) => [
  name,
  chance2Day,
  chance7Day,
  geometry.type,
  position?.coordinates,
];

test('the captions of a quiet outlook are no areas', () => {
  expect(readOutlookKmz(recording('forecast/nhc/gtwo_atl-2026-08-19-none.kmz'))).toEqual({
    issuedAt: '2026-08-19T17:36:58.000Z',
    areas: [],
  });
});

test('a point and its polygon are one area', () => {
  const { issuedAt, areas } = readOutlookKmz(recording('forecast/nhc/gtwo_atl-2026-08-21-two-areas.kmz'));
  expect(issuedAt).toBe('2026-08-21T17:40:18.000Z');
  expect(areas.map((area) => summaryOf(OutlookArea.parse(area)))).toEqual([
    ['Northeastern Atlantic', 20, 20, 'Polygon', [-21.7052, 43.3249]],
    ['Central Subtropical Atlantic', 10, 20, 'Polygon', [-55.9324, 29.4929]],
  ]);
  expect(areas[1].text).toContain('east-southeast of Bermuda is producing an area of disorganized showers');
});

test('a wave that is still over Africa has no position, and a chance of 0', () => {
  const { areas } = readOutlookKmz(recording('nhc/gis-originals/gtwo_atl.kmz'));
  expect(areas).toHaveLength(3);
  expect(summaryOf(areas[2])).toEqual(['Eastern Tropical Atlantic', 0, 40, 'Polygon', undefined]);
});
