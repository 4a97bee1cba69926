import { fireEvent, screen } from 'expo-router/testing-library';
import { openApp } from '../../../test/app.tsx';

test('choosing Creole changes the whole screen', async () => {
  await openApp('/settings');
  fireEvent.press(await screen.findByRole('radio', { name: 'Kreyòl' }));
  expect(await screen.findByRole('heading', { name: 'Paramèt' })).toBeOnTheScreen();
});
