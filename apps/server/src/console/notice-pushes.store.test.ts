import { versionOfNotices } from '@storm/core/console/versions';
import { HOUR, MINUTE } from '@storm/core/time';
import { expect, test } from 'vitest';
import { countyServer, POINTS } from '../../test/county.ts';
import { titles } from '../../test/phones.ts';
import { signedIn } from '../../test/staff.ts';

test("staff's notice is pushed once to its zones after a review, and not once a later one has taken its place", async () => {
  const server = await countyServer();
  const ana = await signedIn(server);
  const prefs = [{ locationId: 'home', source: 'emergency_mgmt', quietStart: '16:00', quietEnd: '18:00' }];
  await server.live('a', POINTS.A, 'house', { language: 'es' });
  await server.live('asleep', POINTS.A, 'house', { prefs });
  await server.live('c', POINTS.C);
  async function post(noticeId, reentry) {
    server.clock.advance(MINUTE);
    const basis = versionOfNotices(await ana.json('/public-notices'));
    const words = { text: 'By order of the sheriff.', spanish: 'Por orden del alguacil.' };
    const entry = { basis, countyFips: '12115', zones: ['A'], topic: 're-entry', reentry, lastsHours: 24 };
    await ana.put(`/public-notices/${noticeId}`, { ...entry, ...words });
    return { kind: 'notice', noticeId };
  }

  const closed = await post('re-entry-closed', 'closed');
  expect((await ana.review(closed)).push).toMatchObject({
    phones: 1,
    notifications: { en: { title: 'Sarasota County: Re-entry: Zone A' } },
  });
  for (const _press of [1, 2]) await ana.submit(closed);
  expect(await server.delivered()).toMatchObject([
    { phone: 'a', body: expect.stringMatching(/\. Por orden del alguacil\.$/), data: { kind: 'notice' } },
  ]);

  await post('re-entry-open', 'open');
  expect((await ana.submit(closed)).json().code).toBe('notice_over');
  server.clock.advance(2 * HOUR);
  expect(await server.delivered()).toEqual([]);
});

test("a county's own notice is pushed under the name of what it is about", async () => {
  const server = await countyServer();
  await server.live('a', POINTS.A);
  const message = { code: 'CEM', event: 'Civil Emergency Message', severity: 'Severe' };
  await server.send('A curfew is in effect from 8 PM to 6 AM.', message);
  expect(titles(await server.delivered())).toEqual(['a: Curfew: Home']);
});

test("a notice gives way to any later word on its topic for its ground, the county's included", async () => {
  const server = await countyServer();
  const ana = await signedIn(server);
  async function post(noticeId, zones, reentry) {
    server.clock.advance(MINUTE);
    const basis = versionOfNotices(await ana.json('/public-notices'));
    const entry = { basis, countyFips: '12115', zones, topic: 're-entry', reentry, lastsHours: 24 };
    await ana.put(`/public-notices/${noticeId}`, { ...entry, text: 'By order of the sheriff.', spanish: '' });
    return { kind: 'notice', noticeId };
  }
  const refusalOf = async (draft) => (await ana.review(draft)).code;

  const [openA, openC] = [await post('open-zone-a', ['A'], 'open'), await post('open-zone-c', ['C'], 'open')];
  await post('closed-a-and-b', ['A', 'B'], 'closed');
  expect([await refusalOf(openA), await refusalOf(openC)]).toEqual(['notice_over', undefined]);
  await server.send('Re-entry is not yet allowed.', { code: 'CEM', event: 'Civil Emergency Message' });
  expect(await refusalOf(openC)).toBe('notice_over');
});
