import { readFileSync } from 'node:fs';
import { HOUR } from '@storm/core/time';
import { expect, test } from 'vitest';
import { alertServer, NOW } from '../../test/alerts.ts';
import { TAMPA } from '../../test/nws-alert.ts';
import { emptyStore } from '../../test/server.ts';
import { SOURCE_MIGRATIONS } from '../runtime/polling/tables.ts';

/** The two sources' values, as a server of commit f0baa09 stored them. */
const RELEASED = JSON.parse(
  readFileSync(new URL('../../test/released-alerts.json', import.meta.url), 'utf8'),
);

test('what the released server stored is listed, ranked anew, and still an order after later polls', async () => {
  const store = await emptyStore();
  const first = await alertServer({ store, outlines: false });
  const db = await first.store.tables('sources', SOURCE_MIGRATIONS);
  for (const [id, value] of Object.entries(RELEASED)) {
    await db
      .insertInto('source_values')
      .values({ id, digest: id, value: JSON.stringify(value) })
      .execute();
    await db
      .insertInto('sources')
      .values({ id, digest: id, checked_at: NOW, failures: 0, due_at: 0 })
      .execute();
  }
  await first.close();

  const server = await alertServer({ store, outlines: false });
  expect(server.alerts.at(TAMPA)).toMatchObject([
    { id: 'order', level: 'emergency', isOrder: true, senderName: 'Hillsborough County' },
    { id: 'watch', eventKey: 'TO.A.0690.2024' },
    { id: 'water', severity: 'moderate' },
  ]);
  await server.ipaws();
  expect(server.alerts.localGapUntil()).toBeNull();
  server.clock.advance(24 * HOUR);
  await server.ipaws();
  expect(server.orders.standingIn('Hillsborough')).toMatchObject([{ order: { id: 'order' } }]);
});
