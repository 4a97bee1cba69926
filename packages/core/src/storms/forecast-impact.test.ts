import fc from 'fast-check';
import { expect, test } from 'vitest';
import { contains } from '../geo/geometry.ts';
import { travel } from '../geo/point.ts';
import { HOUR, toInstant } from '../time.ts';
import { couldAffect, forecastImpact } from './forecast-impact.ts';
import { categoryOf, windMph } from './strength.ts';
import { timelineOf } from './timeline.ts';
import { windField } from './wind-field.ts';

const START = Date.parse('2030-09-01T00:00Z');
const at = (hours) => START + hours * HOUR;
const all = (nm) => [nm, nm, nm, nm];
const NM_PER_DEGREE = 60.0405;

/** Goes north along 80 W from 20 N at 10 knots, for three days. */
function track({
  lon = -80,
  lateHours = 0,
  windKt = 100,
  radiiNm = { 34: all(100), 50: all(50), 64: all(20) },
} = {}) {
  return [0, 24, 48, 72].map((hours) => ({
    time: toInstant(at(hours)),
    lat: 20 + (10 * (hours - lateHours)) / NM_PER_DEGREE,
    lon,
    windKt,
    radiiNm,
  }));
}
const storm = (given) => ({ windMph: 115, trackPoints: track(), conePolygon: null, ...given });
const reachedAfter = (hours) => ({ lat: 20 + (10 * hours) / NM_PER_DEGREE + 1e-4, lon: -80 });
const HOME = reachedAfter(40);

test.each([
  [63, 1, 70],
  [82, 1, 95],
  [83, 2, 95],
  [96, 3, 110],
  [113, 4, 130],
  [136, 4, 155],
  [137, 5, 160],
])('a hurricane of %i knots is category %i at %i mph', (kt, category, mph) => {
  expect([categoryOf('HU', kt), windMph(kt), categoryOf('PTC', kt)]).toEqual([category, mph, null]);
});

test('winds begin as their radius reaches the place, and preparing ends well before', () => {
  const impact = forecastImpact(storm(), HOME, START);
  expect(impact.winds[34].from).toBe('2030-09-02T06:01:00.000Z');
  expect(impact.winds[64]).toEqual({
    from: '2030-09-02T14:01:00.000Z',
    until: '2030-09-02T18:00:00.000Z',
    isUnderWay: false,
    isForecast: true,
  });
  expect(impact.closestApproach).toMatchObject({
    time: '2030-09-02T16:00:00.000Z',
    distanceKm: 0,
    when: 'ahead',
  });
  // The 43 nm of track error at that range take 4.3 hours, and six more allow for an early storm.
  expect(impact.prepareBy).toBe('2030-09-01T19:00:00.000Z');
});

test('the phase follows the clock, and the deadline goes once winds may have begun', () => {
  const phases = [18, 19, 31, 55, 57].map((hours) => forecastImpact(storm(), HOME, at(hours)));
  expect(phases.map(({ phase, prepareBy }) => [phase, !!prepareBy])).toEqual([
    ['prepare', true],
    ['hurry', true],
    ['winds', false],
    ['winds', false],
    ['passed', false],
  ]);
});

test('an advisory that is out early does not send people back onto the road', () => {
  expect(forecastImpact(storm(), reachedAfter(2), at(-0.25)).phase).toBe('winds');
});

test('a near miss is still told to prepare, and a far one is not', () => {
  const [near, far] = [250, 450].map((km) => forecastImpact(storm(), travel(HOME, 90, km), START));
  expect([near.phase, near.winds[34], couldAffect(near)]).toEqual(['prepare', null, true]);
  expect([far.phase, far.prepareBy, couldAffect(far)]).toEqual(['distant', null, false]);
});

test("a depression's cone counts though it has no storm winds", () => {
  const trackPoints = track({ windKt: 30, radiiNm: { 34: all(0), 50: all(0), 64: all(0) } });
  const impact = forecastImpact(storm({ trackPoints, conePolygon: windField(HOME, all(60)) }), HOME, START);
  expect([impact.phase, impact.isInCone, couldAffect(impact)]).toEqual(['distant', true, true]);
});

test('winds of unknown size are not ruled out, unless the slower winds miss too', () => {
  const unsized = storm({ trackPoints: track({ radiiNm: { 34: all(100), 50: all(50), 64: null } }) });
  expect(forecastImpact(unsized, travel(HOME, 90, 60), START).winds[64].isForecast).toBe(false);
  expect(forecastImpact(unsized, travel(HOME, 90, 120), START).winds[64]).toBeNull();
});

test('a closest approach at either end of the track says so', () => {
  const whenAt = (hours) => forecastImpact(storm(), reachedAfter(hours), START).closestApproach.when;
  expect([whenAt(-20), whenAt(100)]).toEqual(['moving_away', 'beyond_forecast']);
});

test('a track crosses the date line the short way', () => {
  const trackPoints = track()
    .slice(0, 2)
    .map((point, index) => ({ ...point, lat: 20, lon: index ? 178 : -178 }));
  expect(
    forecastImpact(storm({ trackPoints }), { lat: 20, lon: 180 }, START).closestApproach.distanceKm,
  ).toBe(0);
  expect(forecastImpact(storm({ trackPoints }), { lat: 20, lon: -80 }, START).phase).toBe('distant');
});

test('a storm with no forecast has no impact, which is not a harmless one', () => {
  expect(forecastImpact(storm({ trackPoints: [] }), HOME, START)).toBeNull();
});

test('a change is stronger, closer and sooner, or too small to mention', () => {
  const changeFrom = (earlier) =>
    forecastImpact(storm({ previousForecast: { advisory: '7', trackPoints: track(earlier) } }), HOME, START)
      .change;
  expect(changeFrom({ windKt: 85, lon: -80.4, lateHours: 4 })).toEqual({
    sinceAdvisory: '7',
    strongerMph: 15,
    closerKm: 40,
    soonerHours: 4,
  });
  expect(changeFrom({ lon: -80.1, lateHours: 1 })).toMatchObject({
    strongerMph: null,
    closerKm: null,
    soonerHours: null,
  });
});

test("wind chances are the nearest listed city's, if one is near", () => {
  const site = (name, km) => ({ name, ...travel(HOME, 0, km), percent: { 34: 80, 50: 40, 64: null } });
  const chancesAmong = (...sites) => forecastImpact(storm({ windChances: { sites } }), HOME, START).chances;
  expect(chancesAmong(site('Far', 50), site('Near', 20))).toMatchObject({ name: 'Near', distanceKm: 20 });
  expect(chancesAmong(site('Far', 70))).toBeNull();
});

test('the timeline puts the present among the milestones', () => {
  const timeline = timelineOf(forecastImpact(storm(), HOME, at(20)), at(20));
  expect(timeline.map(({ what, windsKt }) => [what, windsKt])).toEqual([
    ['prepare', undefined],
    ['now', undefined],
    ['winds-begin', 34],
    ['winds-begin', 50],
    ['winds-begin', 64],
    ['closest', 64],
    ['winds-end', undefined],
  ]);
});

test('anywhere, the deadline is six hours or more before the winds, and the drawn field agrees with them', () => {
  const radii = fc.tuple(...all(0).map(() => fc.integer({ min: 10, max: 200 })));
  const place = fc.tuple(fc.integer({ min: 0, max: 71 }), fc.integer({ min: 1, max: 900 }));
  fc.assert(
    fc.property(radii, place, (radiiNm, [step, km]) => {
      const trackPoints = track({ radiiNm: { 34: radiiNm, 50: all(0), 64: all(0) } });
      const point = travel(trackPoints[1], 5 * step + 2, km);
      const { winds, prepareBy } = forecastImpact(storm({ trackPoints }), point, START);
      if (contains(windField(trackPoints[1], radiiNm), point)) {
        expect(Date.parse(winds[34].from)).toBeLessThanOrEqual(at(24));
      }
      if (winds[34] && prepareBy)
        expect(Date.parse(winds[34].from) - Date.parse(prepareBy)).toBeGreaterThanOrEqual(6 * HOUR);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('a near miss gives way to the official chances of the same advisory', () => {
  const place = travel(HOME, 90, 250);
  const phaseWith = (advisory, chance) => {
    const windChances = { advisory, sites: [{ ...place, percent: { 34: chance } }] };
    return forecastImpact(storm({ forecast: { advisory: '8' }, windChances }), place, START).phase;
  };
  expect([phaseWith('8', 4), phaseWith('8', 5), phaseWith('7', 4)]).toEqual([
    'distant',
    'prepare',
    'prepare',
  ]);
});

test('a forecast that has missed its renewal still warns, and no longer reassures', () => {
  const issued = storm({ forecast: { advisory: '1', issuedAt: toInstant(START) } });
  const [behind, aside, farAway] = [reachedAfter(-8), { lat: 25, lon: -88 }, { lat: 20, lon: -130 }];
  const phases = (hours) =>
    [HOME, behind, aside].map((place) => forecastImpact(issued, place, at(hours)).phase);
  expect(phases(11)).toEqual(['prepare', 'passed', 'distant']);
  expect(phases(31)).toEqual(['winds', 'outdated', 'outdated']);
  expect(phases(57)).toEqual(['outdated', 'outdated', 'outdated']);
  expect([HOME, farAway].map((place) => couldAffect(forecastImpact(issued, place, at(57))))).toEqual([
    true,
    false,
  ]);
});
