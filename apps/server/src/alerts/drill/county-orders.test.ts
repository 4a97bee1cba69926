import { MINUTE } from '@storm/core/time';
import { expect, test } from 'vitest';
import { emptyStore, fakeClock, testServer } from '../../../test/server.ts';
import { STEP_MS } from './county-orders.ts';

const INLAND = { lat: 28.851, lon: -82.401 };

test('one county of the drill goes from voluntary to lifted', async () => {
  const [store, clock, seen] = [await emptyStore(), fakeClock(), []];
  // The drill keeps its own time from when its server starts.
  for (let step = 0; step < 6; step++) {
    const server = await testServer({ drill: true, store, clock });
    clock.advance(MINUTE);
    for (const source of [...(step ? [] : ['fdem-zones']), 'ipaws', 'nws-alerts', 'nhc-storms'])
      await server.sources.poll(source);
    const at = (home) => server.situations.at(INLAND, { isGeneralArea: false, household: { home } });
    seen.push([at('mobile').action, at('house').order.result, at('house').mustShelter]);
    await server.close();
    clock.advance(STEP_MS - MINUTE);
  }
  expect(seen).toEqual([
    ['consider-leaving', 'elsewhere', false],
    ['leave', 'elsewhere', false],
    ['leave', 'elsewhere', false],
    ['shelter', 'elsewhere', true],
    ['leave', 'elsewhere', false],
    ['prepare-to-leave', 'none_known', false],
  ]);
});
