import { MINUTE } from '@storm/core/time';
import { router } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { database } from '@/data/database.ts';
import { serve } from '../../../test/app.tsx';
import RELEASED from '../../../test/replies-0.1.0.json';

// The fixture is what release 0.1.0 stored in a browser during its drill: a pin in zone A under an order, a kit's
// household and a drive to Tampa. Never write it again with newer code.
test('offline, the replies that release 0.1.0 saved still give their order, zone, shelters and drive', async () => {
  const { saved, cache } = await database();
  await saved.bulkUpsert(RELEASED.saved);
  await cache.bulkUpsert(RELEASED.cache);
  const report = JSON.parse(RELEASED.cache.find(({ key }) => key.startsWith('evac ')).json);
  delete serve().routes['/info'];
  renderRouter('./src/app', { initialUrl: '/evacuation' });
  jest.setSystemTime(RELEASED.cache[0].stamp + 5 * MINUTE);

  expect(await screen.findByText('Zone A', {}, { timeout: 30_000 })).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(11_000));
  expect(screen.getByRole('heading', { name: 'Read the evacuation order' })).toBeOnTheScreen();
  expect(screen.getByText(report.orders[0].text)).toBeOnTheScreen();
  expect(screen.getByText('In surge area')).toBeOnTheScreen();
  expect(screen.getByText(report.shelters[0].name)).toBeOnTheScreen();
  expect(screen.getByText('2 people, 1 pet')).toBeOnTheScreen();

  act(() => router.navigate('/alerts'));
  expect(await screen.findByText('Hurricane Warning')).toBeOnTheScreen();

  act(() => router.push('/drive'));
  expect(await screen.findByText('At the destination')).toBeOnTheScreen();
  expect(screen.getByText('An evacuation order may still stand')).toBeOnTheScreen();
  expect(screen.getByText('Storm surge: In surge area')).toBeOnTheScreen();
});
