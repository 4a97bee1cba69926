import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR, MINUTE, toInstant } from '../time.ts';
import { futureHours, pickLoop } from './loop.ts';
import { colorAt, PALETTES } from './palette.ts';
import { buildTimeline, loopOf, stepAt, stepNear, stepsAfter } from './timeline.ts';

const NOW = Date.parse('2024-10-09T20:20:00Z');
const frames = (...minutes) => minutes.map((offset) => ({ validTime: toInstant(NOW + offset * MINUTE) }));
const minutesOf = (steps) => steps.map(({ validAt }) => (validAt - NOW) / MINUTE);

test('files every 2 minutes give 13 frames over exactly an hour, whenever the newest was made', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 10 * MINUTE }), (offset) => {
      const loop = pickLoop(
        Array.from({ length: 40 }, (_, age) => ({ validAt: NOW + offset - age * 2 * MINUTE })),
      );
      expect([loop.length, loop[12].validAt - loop[0].validAt, loop[12].validAt]).toEqual([
        13,
        HOUR,
        NOW + offset,
      ]);
    }),
    { seed: 1 },
  );
});

test('missing frames are skipped, not filled with a neighbour', () => {
  const items = [-90, -40, -10, -5, 0].map((minutes) => ({ validAt: NOW + minutes * MINUTE }));
  expect(minutesOf(pickLoop(items))).toEqual([-40, -10, -5, 0]);
  expect(pickLoop([])).toEqual([]);
});

const timeline = buildTimeline(
  {
    past: frames(-12, -7, -2),
    nowcast: frames(-1, 3, 58),
    hourly: futureHours(NOW).map((time) => ({ validTime: toInstant(time) })),
  },
  NOW,
);

test('the bar runs in order through the nowcast to 48 hours, with no hour that the nowcast covers', () => {
  const minutes = minutesOf(timeline.steps);
  expect([...minutes.slice(0, 6), Math.round(minutes.at(-1) / 60)]).toEqual([-12, -7, -2, 3, 58, 100, 48]);
  expect(timeline.steps.every((step, at) => step.position > (timeline.steps[at - 1]?.position ?? -1))).toBe(
    true,
  );
  expect([-1, timeline.nowPosition, 2].map((position) => stepNear(timeline, position))).toEqual(
    [0, 2, -1].map((at) => timeline.steps.at(at)),
  );
});

test('each loop starts over within itself, and a forecast never stands in for the present', () => {
  expect(minutesOf(stepsAfter(timeline, stepAt(timeline, null), 12))).toEqual([-12, -7]);
  expect(minutesOf(stepsAfter(timeline, loopOf(timeline, 'future').at(-1), 1))).toEqual([3]);
  expect(stepAt(buildTimeline({ past: [], nowcast: frames(3, 58), hourly: [] }, NOW), null)).toBeUndefined();
});

test('without red against green, the colour-blind scale still parts light rain from heavy and orders each half', () => {
  const seen = (dbz) => {
    const [red, green, blue] = colorAt(PALETTES.reflectivity.colorblind, dbz);
    return { lightness: (red + green) / 2, blueness: blue - (red + green) / 2 };
  };
  for (const [half, sign] of [
    [[10, 15, 20, 25, 30, 34], 1],
    [[38, 44, 50, 55, 60], -1],
  ]) {
    const colors = half.map(seen);
    expect(colors.filter(({ blueness }) => blueness * sign < 25)).toEqual([]);
    expect(colors.slice(1).filter(({ lightness }, at) => colors[at].lightness - lightness < 10)).toEqual([]);
  }
});
