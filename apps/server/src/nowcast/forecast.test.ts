import { dbzOfLevel, levelOfDbz, NO_COVERAGE, NO_ECHO } from '@storm/core/radar/levels';
import { MINUTE } from '@storm/core/time';
import { expect, test } from 'vitest';
import { forecast } from './forecast.ts';
import { historyOf } from './history.ts';

const [WIDTH, HEIGHT] = [384, 256];

/** Round storms, each `{ x, y, right, down }` in cells and cells a minute, with a peak of 50 dBZ. */
function pictureOf(storms, minutes) {
  const levels = Uint8Array.from({ length: WIDTH * HEIGHT }, (_, at) => {
    const away = storms.map(({ x, y, right, down }) =>
      Math.hypot((at % WIDTH) - x - right * minutes, Math.floor(at / WIDTH) - y - down * minutes),
    );
    const dbz = 50 - 2.5 * Math.min(...away);
    return dbz > 5 ? levelOfDbz(dbz) : NO_ECHO;
  });
  return { width: WIDTH, height: HEIGHT, levels };
}

const observe = (storms) =>
  [20, 10, 5, 0].map((minutesAgo) => ({ raster: pictureOf(storms, -minutesAgo), minutesAgo }));
const dbzAt = ({ levels }, x, y) => dbzOfLevel(levels[Math.round(y) * WIDTH + Math.round(x)]);

test.each([
  ['a drifting storm', [{ x: 150, y: 120, right: 0.2, down: 0.1 }]],
  ['a storm at 110 km/h', [{ x: 150, y: 150, right: 1.5, down: -1 }]],
  [
    'storms that move opposite ways',
    [
      { x: 70, y: 130, right: 0, down: 0.6 },
      { x: 310, y: 130, right: 0, down: -0.6 },
    ],
  ],
])('the core of %s is where it will be in 30 minutes', (_, storms) => {
  const [future] = forecast(observe(storms), [30]);
  for (const { x, y, right, down } of storms) {
    expect(dbzAt(future, x + 30 * right, y + 30 * down)).toBeGreaterThanOrEqual(44);
  }
  expect(future.levels.reduce((a, b) => Math.max(a, b))).toBeLessThanOrEqual(levelOfDbz(50));
});

test('a dry sky stays dry', () => {
  expect(new Set(forecast(observe([]), [60])[0].levels)).toEqual(new Set([NO_ECHO]));
});

test('air that comes from where no radar sees has no coverage', () => {
  const observations = observe([{ x: 200, y: 128, right: 1, down: 0 }]);
  for (const { raster } of observations) raster.levels.fill(NO_COVERAGE, 0, 20 * WIDTH);
  const [{ levels }] = forecast(observations, [30]);
  expect([levels[128 * WIDTH + 10], levels[5 * WIDTH + 200], levels[200 * WIDTH + 100]]).toEqual([
    NO_COVERAGE,
    NO_COVERAGE,
    NO_ECHO,
  ]);
});

test.each([
  [
    [0, 5, 10, 15, 20, 25, 30],
    [10, 15, 20, 25, 30],
  ],
  [[0, 28, 30], []],
  [[], []],
])('of frames at minutes %j, motion is read from %j', (minutes, used) => {
  const frames = minutes.map((minute) => ({ validAt: minute * MINUTE }));
  expect(historyOf(frames).map(({ validAt }) => validAt / MINUTE)).toEqual(used);
});
