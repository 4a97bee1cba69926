import { distanceKm, travel } from '@storm/core/geo/point';
import { HOUR } from '@storm/core/time';
import { expect, test } from 'vitest';
import { createScene } from '../../drill/scene.ts';
import { hurricaneAt } from './hurricane.ts';

const START = Date.parse('2027-01-06T12:00:00Z');
const scene = createScene(START, () => START);

test.each([-1, 0, 6, 11])(
  '%i hours into the drill, a dry eye in an unbroken wall is at the centre',
  (hours) => {
    const { centre, dbzAt } = hurricaneAt(scene, START + hours * HOUR);
    expect(distanceKm(centre, scene.centreAt(START + hours * HOUR))).toBe(0);
    expect(dbzAt(centre.lat, centre.lon)).toBe(0);
    const wall = Array.from({ length: 36 }, (_, step) => travel(centre, 10 * step, 28));
    expect(Math.min(...wall.map(({ lat, lon }) => dbzAt(lat, lon)))).toBeGreaterThan(40);
  },
);
