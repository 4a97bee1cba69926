import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { openApp } from '../../../test/app.tsx';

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

test('phone numbers dial, and "I\'m safe" opens a written message', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openApp('/prepare');
  fireEvent.press(await screen.findByText("I'm safe"));
  fireEvent.press(screen.getByText('Generators and carbon monoxide'));
  fireEvent.press(await screen.findByText('Call 1-800-222-1222'));
  const [message, call] = openURL.mock.calls.map(([url]) => decodeURIComponent(url));
  expect(message).toMatch(/^sms:[?&]body=I'm safe as of \d/);
  expect(call).toBe('tel:18002221222');
});
