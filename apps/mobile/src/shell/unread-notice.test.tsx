import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { openApp } from '../../test/app.tsx';
import { ORLANDO, TAMPA } from '../../test/places.mjs';

test('a place that cannot be read is named, and the others are still checked', async () => {
  const { requests } = await openApp('/alerts', { places: [TAMPA, { ...ORLANDO, lat: 'north' }] });
  expect(await screen.findByText('Some saved places could not be read')).toBeOnTheScreen();
  expect(screen.getByText(/^Missing: Orlando\. /)).toBeOnTheScreen();
  expect(requests.find(({ path }) => path === '/status').body.locations).toEqual([
    { lat: 27.95, lon: -82.46 },
  ]);
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await waitFor(() => expect(screen.queryByText(/could not be read/)).toBeNull());
});
