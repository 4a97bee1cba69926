import { expect, onTestFinished, test, vi } from 'vitest';
import { noteNewConnection, TimeSlice } from './time-slice.ts';

/** Runs loops whose every item takes a millisecond, and gives the milliseconds of a turn in their midst. */
async function turnMsOf(loops, onTurn = () => {}) {
  let now = performance.now() + 1000;
  const clock = vi.spyOn(performance, 'now').mockImplementation(() => now);
  onTestFinished(() => clock.mockRestore());
  const turnsAt = [];
  function noteTurn() {
    onTurn();
    if (turnsAt.push(now) < 4) setImmediate(noteTurn);
  }
  setImmediate(noteTurn);
  async function loop() {
    for (const slice = new TimeSlice(); turnsAt.length < 4; now++) if (slice.isOver) await slice.yield();
  }
  await Promise.all(Array.from({ length: loops }, loop));
  return turnsAt[3] - turnsAt[2];
}

test.each([1, 3, 6])('%i long loops together hold a turn for about as long as one', async (loops) => {
  const ms = await turnMsOf(loops);
  expect(ms).toBeGreaterThanOrEqual(15);
  expect(ms).toBeLessThanOrEqual(15 + loops);
});

test('turns are short while connections arrive', async () => {
  expect(await turnMsOf(1, noteNewConnection)).toBeLessThanOrEqual(4);
});
