import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import { Linking, Share } from 'react-native';
import { report } from '../../../../../packages/core/test/evac.mjs';
import { NOW, openApp } from '../../../test/app.tsx';
import { ORLANDO, SIESTA_KEY } from '../../../test/places.mjs';

jest.mock('expo-sms', () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));

const HOME = { ...SIESTA_KEY, name: '948 Beach Rd', streetAddress: '948 Beach Rd, Sarasota' };
const PEOPLE = [
  { name: 'Aunt Rosa', phone: '(404) 555-0142' },
  { name: 'Jean', phone: '+509 2812 3456' },
];
const item = (label, checked, position) => ({
  id: label,
  label,
  checked,
  position,
  quantity: 1,
  updatedAt: NOW,
});
const saved = {
  'drive-destination': { name: 'Orlando', lat: ORLANDO.lat, lon: ORLANDO.lon, isCityCentre: true },
  'family-contacts': PEOPLE,
  checklist: [item('Water', true, 0), item('Cash $1,500', false, 1), item('Insulin', false, 2)],
};
const SAFE = /^I'm safe as of .*\. My phone may lose signal or power/;
const FAILED = 'This device could not share it.';

let sheet;
beforeEach(() => {
  sheet = jest.spyOn(Share, 'share').mockReset().mockResolvedValue({ action: Share.sharedAction });
  isAvailableAsync.mockReset().mockResolvedValue(true);
  sendSMSAsync.mockReset().mockResolvedValue({ result: 'sent' });
});

const press = async (name) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};

test('with no server, the plan has its route, and is shared as text whose link names only the town', async () => {
  await openApp('/plan', { places: [HOME], saved });
  expect(
    await screen.findByText(/^I-75 north, I-4 east \(13\d mi\)\.$/, {}, { timeout: 20_000 }),
  ).toBeOnTheScreen();
  await press('Share the plan');
  const [[{ message }]] = sheet.mock.calls;
  expect(message.split('\n')).toEqual([
    'Our storm plan, 4:50 PM EDT',
    'Where we go: Orlando',
    expect.stringMatching(/^Route: I-75 north, I-4 east/),
    'Who to call: Aunt Rosa (404) 555-0142; Jean +509 2812 3456; State help line 1-800-342-3557',
    'Left to pack: Cash $1,500; Insulin',
    expect.stringMatching(/^Latest for home: http\S+\/text\?q=Siesta\+Key&county=Sarasota&lang=en$/),
  ]);
  expect(message).not.toMatch(/Beach Rd|27\.2|82\.5/);
});

test("someone to call is checked, kept, dialled and brought back by Undo, beside the county's own line", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const contacts = { county: 'Sarasota', phone: '941-555-0100' };
  await openApp('/plan', { places: [HOME], routes: { '/evac': report({ contacts }) } });
  await press('Add someone to call');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Aunt Rosa');
  fireEvent.changeText(screen.getByLabelText('Phone'), '555-0142');
  await press('Save');
  expect(screen.getByText('Enter a number with its area code.')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Phone'), '(404) 555-0142');
  await act(async () => fireEvent(screen.getByLabelText('Phone'), 'submitEditing'));
  await press('Remove Aunt Rosa');
  await press('Undo');
  await press(/^Aunt Rosa/);
  await press(/^Sarasota County emergency line/);
  expect(openURL.mock.calls.flat()).toEqual(['tel:4045550142', 'tel:9415550100']);
});

describe('"I\'m safe"', () => {
  const open = () => openApp('/plan', { places: [HOME], saved });

  test("is a text to the plan's people, and one that is cancelled is left at that", async () => {
    sendSMSAsync.mockResolvedValue({ result: 'cancelled' });
    await open();
    await press(/^I'm safe/);
    expect(sendSMSAsync.mock.calls).toEqual([[['4045550142', '+50928123456'], expect.stringMatching(SAFE)]]);
    expect(sheet).not.toHaveBeenCalled();
  });

  test.each([
    ['has no messaging', () => isAvailableAsync.mockResolvedValue(false)],
    ['cannot open it', () => sendSMSAsync.mockRejectedValue(new Error('No messaging application'))],
  ])('goes to the share sheet on a device that %s', async (_, arrange) => {
    arrange();
    await open();
    await press(/^I'm safe/);
    await waitFor(() => expect(sheet.mock.calls).toEqual([[{ message: expect.stringMatching(SAFE) }]]));
  });

  test('says nothing of a share sheet that is cancelled, and says so when there is none', async () => {
    sheet.mockResolvedValue({ action: Share.dismissedAction });
    await open();
    await press('Share “I’m safe” another way');
    expect(sheet.mock.calls).toEqual([[{ message: expect.stringMatching(SAFE) }]]);
    expect(screen.queryByText(FAILED)).toBeNull();

    sheet.mockRejectedValue(new Error('No activity found'));
    await press('Share “I’m safe” another way');
    expect(await screen.findByText(FAILED)).toBeOnTheScreen();
    expect(sendSMSAsync).not.toHaveBeenCalled();
  });
});
