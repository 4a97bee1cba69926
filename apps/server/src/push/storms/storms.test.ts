import { HOUR, toInstant } from '@storm/core/time';
import { expect, test } from 'vitest';
import { advisory, listed, serverWithCenter } from '../../../test/hurricane-center.ts';
import { ORLANDO, TAMPA } from '../../../test/phones.ts';
import { emptyStore } from '../../../test/server.ts';
import { feedOf } from '../../storms/drill/texts.ts';

const ATLANTA = { id: 'atlanta', name: 'Atlanta', lat: 33.75, lon: -84.39 };

async function listening(given) {
  const server = await serverWithCenter(given);
  await server.register('ana', [TAMPA, ORLANDO]);
  async function pushesAfter(issued, options) {
    await server.issue(issued, { maps: false, ...options });
    return server.delivered();
  }
  return { ...server, pushesAfter };
}

test('each full advisory reaches a phone in its path once, in its language, with what changed', async () => {
  const { register, pushesAfter } = await listening();
  await register('luis', [TAMPA], { language: 'es' });
  await register('far', [ATLANTA]);
  await register('off', [TAMPA], {
    prefs: [{ locationId: 'tampa', source: 'nhc', enabled: false, minSeverity: 'moderate' }],
  });
  expect((await pushesAfter(advisory(1, { lat: 28.6 }))).map(({ phone }) => phone).sort()).toEqual([
    'ana',
    'luis',
  ]);

  const pushes = await pushesAfter(advisory(2, { windKt: 100 }));
  expect(pushes).toHaveLength(2);
  expect(pushes.find(({ phone }) => phone === 'luis').title).toBe('Huracán Test: Categoría 3, 115 mph');
  expect(pushes.find(({ phone }) => phone === 'ana')).toMatchObject({
    title: 'Hurricane Test: Category 3, 115 mph',
    body: 'Tampa: Finish preparing by Thu 8 PM EDT. Storm winds may begin around Fri 7 AM. Since advisory 1: 10 mph stronger, 42 mi closer. If officials tell you to leave, go when they say. Do not wait for this time.',
    data: { alertId: 'al142024', locationId: 'tampa' },
  });
});

test('a correction, a restart and weakening are silent, and a rise in category is pushed once', async () => {
  const store = await emptyStore();
  const first = await listening({ store });
  const issued = advisory(1);
  expect(await first.pushesAfter(issued)).toHaveLength(1);
  await first.close();

  const { pushesAfter } = await listening({ store, after: first });
  const corrected = advisory(1, { windKt: 100 });
  const feed = feedOf(corrected).replaceAll(/number {2}1/gi, '$&...CORRECTED');
  expect(await pushesAfter(corrected, { feed })).toEqual([]);

  const update = (hours, intensity) =>
    pushesAfter(issued, {
      storms: [listed(issued, { intensity, lastUpdate: toInstant(issued.issuedAt + hours * HOUR) })],
    });
  expect(await update(1, '75')).toEqual([]);
  expect(await update(2, '95')).toEqual([]);
  expect(await update(3, '115')).toMatchObject([{ title: 'Hurricane Test: Category 4, 130 mph' }]);
  expect(await update(4, '120')).toEqual([]);
  expect(await update(5, '100')).toEqual([]);
});

test('a push waits until the list has caught up with the text', async () => {
  const { pushesAfter } = await listening();
  await pushesAfter(advisory(1));
  const next = advisory(2, { windKt: 115 });
  expect(await pushesAfter(next, { storms: [listed(advisory(1))] })).toEqual([]);
  expect(await pushesAfter(next)).toMatchObject([{ title: 'Hurricane Test: Category 4, 130 mph' }]);
});

test('neither a Pacific storm nor an old advisory is pushed', async () => {
  const { pushesAfter, clock, storms } = await listening();
  expect(await pushesAfter(advisory(1, { stormId: 'EP142024' }))).toEqual([]);
  expect(storms.all()[0].trackPoints).toHaveLength(7);
  clock.advance(8 * HOUR);
  expect(await pushesAfter(advisory(1))).toEqual([]);
});
