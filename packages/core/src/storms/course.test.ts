import { expect, test } from 'vitest';
import { HOUR, toInstant } from '../time.ts';
import { centreAt, courseOf, peakAhead, strengthAround } from './course.ts';

const at = (hours) => toInstant(hours * HOUR);
const point = (hours, lon, windKt, isPostTropical = false) => ({
  time: at(hours),
  lat: 25,
  lon,
  windKt,
  isPostTropical,
});
const STORM = {
  pastTrack: [point(-6, -91), point(0, -90)],
  position: { lat: 26, lon: -88 },
  observedAt: at(6),
  windKt: 60,
  trackPoints: [point(3, -89, 45), point(12, -86, 110), point(24, -82, 70), point(36, -78, 120, true)],
};

test('the centre goes through its last report, and stays at the ends of its course', () => {
  const centres = [-20, -3, 3, 6, 9, 99].map((hours) => centreAt(courseOf(STORM), hours * HOUR));
  expect(centres.map(({ lat, lon }) => `${lat} ${lon}`)).toEqual([
    '25 -91',
    '25 -90.5',
    '25.5 -89',
    '26 -88',
    '25.5 -87',
    '25 -78',
  ]);
});

test('a course crosses the date line the short way', () => {
  const storm = { ...STORM, pastTrack: [], position: { lat: 25, lon: -179 } };
  expect(centreAt(courseOf({ ...storm, trackPoints: [point(12, 177)] }), 9 * HOUR).lon).toBe(-181);
});

test('strength at a landfall is not averaged with the weakening after it', () => {
  expect(strengthAround(STORM, at(22))).toEqual({ fromKt: 110, toKt: 70, isPostTropical: false });
  expect(strengthAround(STORM, at(24))).toMatchObject({ fromKt: 70, toKt: 70 });
  expect(strengthAround(STORM, at(8))).toMatchObject({ fromKt: 60, toKt: 110 });
});

test('the peak is the strongest tropical point still to come, if it is a class higher', () => {
  expect(peakAhead(STORM, 6 * HOUR).windKt).toBe(110);
  expect(peakAhead(STORM, 13 * HOUR).windKt).toBe(70);
  expect(peakAhead({ ...STORM, windKt: 100 }, 6 * HOUR)).toBeUndefined();
});
