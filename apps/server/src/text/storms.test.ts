import { expect, test } from 'vitest';
import { testServer } from '../../test/server.ts';

test("five days out, a page has the strength to come, the center's chances and times, and the outlook", async () => {
  const { sources, get } = await testServer({ drill: true, mirror: '', env: { DRILL_STAGE: 'five-days' } });
  for (const id of ['storms', 'likely-arrival', 'outlook']) await sources.poll(`nhc-${id}`);
  const { body } = await get('/text?lat=27.95&lon=-82.46&lang=en');
  expect(body).toMatch(/Forecast as it nears here: (Up to )?Category 3, 125 mph/);
  expect(body).toContain('Official wind chances (Tampa): 39 mph 40%, 58 mph 38%, 74 mph 29%');
  expect(body).toMatch(/the hurricane center expects them (between|after) /);
  expect(body).toContain('1 area to watch. Highest chance of a storm forming within 7 days: 40%.');
});
