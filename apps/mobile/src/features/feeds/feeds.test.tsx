import { decide } from '@storm/core/push/decision';
import { Registration, rulesAt } from '@storm/core/push/registration';
import { MINUTE } from '@storm/core/time';
import { phone } from 'expo-notifications';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { router } from 'expo-router';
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
    return { items: own, total: own.length, freshness: FRESH };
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
