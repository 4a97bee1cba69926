import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { language } from '@/data/preferences.ts';
import { changeHousehold } from '@/features/household/households.ts';
import { NOW, openApp } from '../../../test/app.tsx';
import { TAMPA } from '../../../test/places.mjs';
import { changeItem, checklist } from './checklist.ts';

async function addWater() {
  await openApp('/prepare/checklist');
  expect(await screen.findByText('Add your first supply item.')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('New item'), 'Water, 3');
  fireEvent.press(screen.getByRole('button', { name: 'Add' }));
}

test('Acceptance 9: with no server, "Water, 3" is added, outlasts a restart, and is deleted and restored by undo', async () => {
  await addWater();
  expect(await screen.findByRole('checkbox', { name: 'Water' })).toHaveTextContent('Water3');
  const onDisk = globalThis.phoneSqlite
    .prepare("select value ->> 'json' from kv where value like '%Water%'")
    .pluck()
    .get();
  screen.unmount();
  await openApp('/prepare/checklist', { saved: { checklist: JSON.parse(onDisk) } });
  fireEvent.press(await screen.findByLabelText('Delete Water'));
  const undo = await screen.findByText('Undo');
  expect(screen.queryByRole('checkbox', { name: 'Water' })).toBeNull();
  fireEvent.press(undo);
  expect(await screen.findByRole('checkbox', { name: 'Water' })).toHaveTextContent('Water3');
});

test('undo is offered for five seconds', async () => {
  await addWater();
  fireEvent.press(await screen.findByLabelText('Delete Water'));
  await screen.findByText('Undo');
  await act(() => jest.advanceTimersByTimeAsync(4500));
  expect(screen.getByText('Undo')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(600));
  expect(screen.queryByText('Undo')).toBeNull();
});

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const labels = () => checklist.get().map(({ label }) => label);
const listOf = (...rows) =>
  rows.map(([label, quantity = 1], position) => ({
    id: label,
    label,
    quantity,
    checked: false,
    position,
    updatedAt: NOW,
  }));

test('a double tap deletes one item, and Undo brings back every deleted one in its place', async () => {
  await openApp('/prepare/checklist', { saved: { checklist: listOf(['Rope'], ['Tarp'], ['Ice'], ['Gas']) } });
  async function tapDelete(label) {
    fireEvent.press(await screen.findByLabelText(`Delete ${label}`), {
      nativeEvent: { pageX: 350, pageY: 300 },
    });
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
  await tapDelete('Tarp');
  await tapDelete('Ice');
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(labels()).toEqual(['Rope', 'Ice', 'Gas']);

  await tapDelete('Ice');
  await screen.findByText('Deleted Ice and 1 more');
  await press('Undo');
  await waitFor(() => expect(labels()).toEqual(['Rope', 'Tarp', 'Ice', 'Gas']));
});

test('the kit doubles nothing after a rename or in another language, and follows the household', async () => {
  // As release 0.1.0 saved a kit's items: by name alone.
  await openApp('/prepare/checklist', {
    saved: { checklist: listOf(['Water, in gallons', 14], ['Flashlights', 2]) },
  });
  await act(() => changeItem('Flashlights', { label: 'Headlamps' }));
  await press('Add a seven-day kit');
  expect(await screen.findByText('Not counting infants')).toBeOnTheScreen();
  await press('Add to my checklist');
  await screen.findByText('0 of 16 ready');

  await act(() => language.set('es'));
  await press(/kit/i);
  await press(/^Añadir a mi lista/);
  await screen.findByText(/^El kit/);
  expect(labels()).toHaveLength(16);

  await act(() => changeHousehold(TAMPA.id, () => ({ people: 3, infants: 1 })));
  await screen.findByText('0 de 18 listos');
  expect(screen.getByRole('checkbox', { name: /^Agua/ })).toHaveTextContent(/28$/);
  expect(screen.getByRole('checkbox', { name: 'Headlamps' })).toHaveTextContent('Headlamps3');
});

test('phone numbers dial', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openApp('/prepare');
  fireEvent.press(await screen.findByText('Generators and carbon monoxide'));
  fireEvent.press(await screen.findByText('Call 1-800-222-1222'));
  expect(openURL).toHaveBeenCalledWith('tel:18002221222');
});
