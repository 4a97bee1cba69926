import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { report, shelter } from '../../../../../packages/core/test/evac.mjs';
import { openApp } from '../../../test/app.tsx';
import { SIESTA_KEY } from '../../../test/places.mjs';

const OPEN = { status: 'open', statusBy: 'state' };

const open = (facts, household) =>
  openApp('/evacuation', { places: [{ ...SIESTA_KEY, household }], routes: { '/evac': report(facts) } });

test('the list leads with the nearest that takes the dog, and one tap leads to none that is ruled out', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const shelters = [
    ['Surveyed Hall', { inventoryYear: 2022 }],
    ['Full Hall', { ...OPEN, takesPets: true, isFull: true }],
    ['Ordered Hall', { ...OPEN, takesPets: true, isOrderedOut: true }],
    ['Pet Hall', { ...OPEN, takesPets: true }],
  ].map(([name, more], km) => shelter(name, [-82.5, 27.3], { distanceKm: km, ...more }));
  await open({ shelters }, { pets: 1 });
  const directions = await screen.findAllByRole('button', { name: /^Directions to .* Hall/ });
  expect(directions[0]).toHaveAccessibleName('Directions to Pet Hall');
  expect(screen.getByText('In an ordered zone')).toBeOnTheScreen();
  expect(screen.getByText('From the state’s shelter inventory of 2022.')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Directions to Ordered Hall' }));
  expect(openURL).not.toHaveBeenCalled();
});

test('under "do not go", directions are not the main action', async () => {
  await open({ shelters: [shelter('Surveyed Hall', [-82.5, 27.3], { distanceKm: 1 })] });
  fireEvent.press(await screen.findByText('Surveyed Hall'));
  expect(await screen.findByRole('button', { name: 'Directions anyway' })).toBeOnTheScreen();
});

test.each([
  [null, '1-800-342-3557', 'tel:18003423557'],
  [{ county: 'Sarasota', phone: '941-555-0100 ext. 2' }, '941-555-0100 ext. 2', 'tel:9415550100,2'],
])('with the contacts %j, the county section calls %s', async (contacts, phone, url) => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await open({ contacts });
  fireEvent.press(await screen.findByRole('link', { name: new RegExp(`^Call ${phone}`) }));
  expect(openURL).toHaveBeenLastCalledWith(url);
});
