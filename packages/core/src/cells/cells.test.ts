import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { distanceToKm } from '../geo/geometry.ts';
import { travel } from '../geo/point.ts';
import { HOUR, MINUTE, toInstant } from '../time.ts';
import { applyEdits } from './edits.ts';
import { arrivalAt, cellsAround, centreAt, circleAround, PATH_MARGIN_KM, placesInPath } from './path.ts';
import { isStrong, signsOf } from './signs.ts';

const NOW = Date.parse('2024-10-09T20:50:00Z');
const CENTRE = { lat: 28, lon: -82 };
const ONE_KM_A_MINUTE = 60 / 1.852;

const cell = (changes = {}) => ({
  id: 'ps-1',
  otherIds: ['TBW-A1'],
  observedAt: toInstant(NOW),
  ...CENTRE,
  outline: circleAround(CENTRE, 5),
  motion: { headingDegrees: 90, speedKt: ONE_KM_A_MINUTE },
  maxDbz: 45,
  hailInches: null,
  flashesPerMinute: null,
  chances: null,
  rotation: null,
  reviews: [],
  ...changes,
});

const at = (eastKm, northKm = 0) => travel(travel(CENTRE, 90, eastKm), 0, northKm);

function minutesTo(point, storm = cell(), now = NOW) {
  const time = arrivalAt(storm, point, now);
  return time && Math.round((time - now) / MINUTE);
}

describe('arrival', () => {
  test.each([
    ['the leading edge counts, not the centre', at(25), 20],
    ['a place under the storm has it now', at(-3), 0],
    ['a place just beside the outline is brushed', at(30, 7.5), 28],
    ['a place well to the side is missed', at(30, 10), undefined],
    ['a place behind has been passed', at(-10), undefined],
    ['the track ends after an hour', at(70), undefined],
  ])('%s', (_, point, minutes) => expect(minutesTo(point)).toBe(minutes));

  test('time since the scan counts', () => {
    expect(minutesTo(at(25), cell(), NOW + 8 * MINUTE)).toBe(12);
    expect(minutesTo(at(1), cell(), NOW + 8 * MINUTE)).toBeUndefined();
  });

  test('a long line reaches places far from its centre, between its corners', () => {
    const ring = [at(0, -80), at(4, -80), at(4, 80), at(0, 80), at(0, -80)].map(({ lat, lon }) => [lon, lat]);
    expect(minutesTo(at(24, 50), cell({ outline: { type: 'Polygon', coordinates: [ring] } }))).toBe(20);
  });

  test('a storm with no course is only where it is', () => {
    for (const motion of [null, { headingDegrees: 90, speedKt: 1 }]) {
      expect([at(2), at(6)].map((point) => minutesTo(point, cell({ motion })))).toEqual([0, undefined]);
    }
  });

  test('on any heading, the storm is beside the place at the time given', () => {
    const anyCase = fc.tuple(fc.nat(359), fc.integer({ min: 10, max: 50 }), fc.integer({ min: 10, max: 55 }));
    fc.assert(
      fc.property(anyCase, ([headingDegrees, speedKt, minutes]) => {
        const storm = cell({ motion: { headingDegrees, speedKt } });
        const place = centreAt(storm, NOW + minutes * MINUTE);
        const then = circleAround(centreAt(storm, arrivalAt(storm, place, NOW)), 5);
        expect(distanceToKm(then, place)).toBeLessThan(PATH_MARGIN_KM);
      }),
      { seed: 1 },
    );
  });

  test('places come soonest first, and an arriving storm before a nearer one that misses', () => {
    expect(placesInPath(cell(), [at(40), at(20, 30), at(15)], NOW).map(({ place }) => place)).toEqual([
      at(15),
      at(40),
    ]);
    const passing = cell({ id: 'passing', outline: circleAround(at(40, 15), 5) });
    const far = cell({ id: 'far', outline: circleAround(at(40, 200), 5) });
    expect(cellsAround([far, passing, cell()], at(40), NOW).map(({ id }) => id)).toEqual(['ps-1', 'passing']);
  });
});

test.each([
  [{}, [], false],
  [{ maxDbz: 58 }, [], true],
  [{ flashesPerMinute: 30 }, [], true],
  [{ hailInches: 0.8 }, ['hail'], true],
  [{ rotation: 'mesocyclone' }, ['rotation'], true],
  [{ chances: { severe: 29, hail: 29, wind: 29, tornado: 14 } }, [], false],
  [{ chances: { severe: 70, hail: 30, wind: 60, tornado: 15 } }, ['rotation', 'hail', 'wind'], true],
])('a cell with %j has the signs %j', (changes, signs, strong) => {
  expect([signsOf(cell(changes)), isStrong(cell(changes))]).toEqual([signs, strong]);
});

describe("a meteorologist's edits", () => {
  const edit = (changes) => ({
    cellId: 'ps-1',
    position: CENTRE,
    author: 'Author',
    editedAt: toInstant(NOW - MINUTE),
    expiresAt: toInstant(NOW + HOUR),
    ...changes,
  });
  const motion = { headingDegrees: 10, speedKt: 12 };

  test('each show under their own name, whichever tracker named the cell', () => {
    const edits = [
      edit({ note: 'Weakening' }),
      edit({ cellId: 'TBW-A1', motion, author: 'Other', editedAt: toInstant(NOW) }),
    ];
    const [edited] = applyEdits([cell()], edits, NOW).cells;
    expect(edited.motion).toEqual(motion);
    expect(edited.reviews).toEqual([
      { author: 'Other', editedAt: toInstant(NOW), note: null, correctedTrack: true },
      { author: 'Author', editedAt: toInstant(NOW - MINUTE), note: 'Weakening', correctedTrack: false },
    ]);
  });

  test('hide a cell until they expire', () => {
    const hidden = applyEdits([cell()], [edit({ hidden: true })], NOW);
    expect(hidden).toMatchObject({ cells: [], dismissed: [{ ...CENTRE, review: { author: 'Author' } }] });
    expect(applyEdits([cell()], [edit({ hidden: true })], NOW + HOUR)).toEqual({
      cells: [cell()],
      dismissed: [],
    });
  });

  test.each([
    ['a distant storm that inherits the id', { position: at(150) }],
    ['the larger storm that a hidden fragment has joined', { cellId: 'TBW-A1' }],
  ])('never hide %s', (_, changes) => {
    expect(applyEdits([cell()], [edit({ hidden: true, ...changes })], NOW).cells).toEqual([cell()]);
  });
});
