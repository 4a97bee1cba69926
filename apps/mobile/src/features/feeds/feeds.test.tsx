import { decide } from '@storm/core/push/decision';
import { Registration, rulesAt } from '@storm/core/push/registration';
import { DAY, MINUTE, toInstant } from '@storm/core/time';
import { phone } from 'expo-notifications';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { queryClient } from '@/data/query-client.ts';
import { FRESH, NOW, openApp } from '../../../test/app.tsx';
import { TAMPA } from '../../../test/places.mjs';

const PATIENTLY = { timeout: 60_000, interval: 250 };
const UPDATE = {
  id: 'bands',
  source: 'storm_center',
  title: 'Bands moving in',
  body: 'Stay off the bridges.',
  author: 'Storm center',
  publishedAt: NOW,
  url: null,
};

const feedOf =
  (items) =>
  ({ query }) => {
    const own = items.filter(({ source }) => source === query.get('source'));
    return { items: own.slice(0, Number(query.get('limit'))), total: own.length, freshness: FRESH };
  };

test('Acceptance 10: offline after one load, Feeds shows the saved items under the offline banner', async () => {
  const { routes } = await openApp('/feeds?source=storm_center', { routes: { '/feeds': feedOf([UPDATE]) } });
  await screen.findByText(UPDATE.title);
  expect(screen.queryByText(/offline$/)).toBeNull();

  for (const route of Object.keys(routes)) delete routes[route];
  await act(() => jest.advanceTimersByTimeAsync(5 * MINUTE + 1000));
  expect(await screen.findByText(/^Updated \d+:50\sPM, offline$/, {}, PATIENTLY)).toBeOnTheScreen();
  expect(screen.getByText(UPDATE.title)).toBeOnTheScreen();
});

test('Acceptance 12: with the storm center switched off, an update is not to be pushed but is in Feeds', async () => {
  phone.reset({ permission: 'granted' });
  let registered;
  const { routes } = await openApp(`/settings/notifications/${TAMPA.id}`, {
    routes: {
      '/devices/config': { providers: ['expo'], webPushKey: 'key' },
      '/devices': ({ body }) => ((registered = body), { phoneCode: 'AAAA-BBBB-CCCC', updatedAt: NOW }),
    },
  });
  // The server's own rule, on what this phone has sent it.
  function decision() {
    const rules = rulesAt(Registration.parse(registered), TAMPA.id, TAMPA.timeZone);
    return decide({ source: 'storm_center', severity: 'severe', tone: 'watch' }, rules, Date.parse(NOW));
  }
  await waitFor(() => expect(decision().send).toBe(true), PATIENTLY);
  fireEvent.press(await screen.findByRole('switch', { name: /^Storm center/ }));
  await waitFor(() => expect(decision()).toEqual({ send: false, because: 'source-off' }), PATIENTLY);

  routes['/feeds'] = feedOf([UPDATE]);
  act(() => router.navigate('/feeds?source=storm_center'));
  expect(await screen.findByText(UPDATE.title, {}, PATIENTLY)).toBeOnTheScreen();
});

const ago = (ms) => toInstant(Date.parse(NOW) - ms);
const itemOf = (source, title, more) => ({ ...UPDATE, id: title, source, title, ...more });
const countOn = (name) => screen.getByRole('tab', { name }).props.accessibilityHint;

test('it opens on what is new and for the public, from every source, and counts the unread of each', async () => {
  const items = [
    itemOf('nws_office', 'Item: discussion', { isBackground: true }),
    itemOf('nws_office', 'Item: old statement', { publishedAt: ago(3 * DAY) }),
    itemOf('nhc', 'Item: advisory', { publishedAt: ago(MINUTE), headline: 'MILTON GROWING.' }),
    itemOf('transport', 'Item: bridge closed', { publishedAt: ago(4 * DAY), closed: true }),
    itemOf('storm_center', 'Item: expired', { expiresAt: ago(MINUTE) }),
    itemOf('emergency_mgmt', 'Item: sandbags'),
    itemOf('emergency_mgmt', 'Item: order', { publishedAt: ago(3 * DAY), level: 'warning' }),
  ];
  await openApp('/feeds', { routes: { '/feeds': feedOf(items) } });
  await screen.findByText('MILTON GROWING.');
  await waitFor(() => expect(countOn('Latest')).toBe('4 unread'));
  expect(screen.getAllByText(/^Item: /).map(({ props }) => props.children)).toEqual([
    'Item: order',
    'Item: sandbags',
    'Item: advisory',
    'Item: bridge closed',
  ]);
  expect(countOn('Weather office')).toBe('2 unread');
});

test('"Mark all as read" marks the pages not yet shown, and an edited post is new again', async () => {
  const items = Array.from({ length: 40 }, (_, index) => itemOf('emergency_mgmt', `Post ${index}`));
  await openApp('/feeds?source=emergency_mgmt', { routes: { '/feeds': feedOf(items) } });
  await screen.findByText('Post 0');
  expect(countOn('Emergency management')).toBe('15+ unread');
  fireEvent.press(screen.getByText('Mark all as read'));
  fireEvent.press(screen.getByText('Show more'));
  await screen.findByText('Post 39');
  await waitFor(() => expect(screen.queryAllByText('New')).toHaveLength(0));

  items[3] = { ...items[3], body: 'The bridges are open.', correctedAt: NOW };
  await act(() => jest.advanceTimersByTimeAsync(5 * MINUTE + 1000));
  expect(countOn('Emergency management')).toBe('1 unread');
});

test('Feeds is there offline without ever having been opened', async () => {
  const { routes, requests } = await openApp('/settings', { routes: { '/feeds': feedOf([UPDATE]) } });
  await waitFor(() => expect(requests.filter(({ path }) => path === '/feeds')).toHaveLength(5), PATIENTLY);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  for (const route of Object.keys(routes)) delete routes[route];
  queryClient.clear();
  act(() => router.navigate('/feeds'));
  expect(await screen.findByText(UPDATE.title)).toBeOnTheScreen();
});
