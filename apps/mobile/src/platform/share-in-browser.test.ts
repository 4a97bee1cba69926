import { Linking } from 'react-native';
import { shareText } from './share.web.ts';
import { composeMessage } from './sms.web.ts';

const refusing = (name) => jest.fn().mockRejectedValue(Object.assign(new Error(name), { name }));

test.each([
  ['opens', jest.fn(), true, 'offered'],
  ['is cancelled', refusing('AbortError'), true, 'offered'],
  ['is refused', refusing('NotAllowedError'), true, 'copied'],
  ['is missing', undefined, true, 'copied'],
  ['is missing, and the clipboard too', undefined, false, 'failed'],
])("when a browser's share sheet %s", async (_, share, hasClipboard, outcome) => {
  const writeText = jest.fn();
  const value = { share, clipboard: hasClipboard ? { writeText } : undefined };
  Object.defineProperty(globalThis, 'navigator', { value, configurable: true });
  expect(await shareText("I'm safe")).toBe(outcome);
  expect(share?.mock.calls).toEqual(share && [[{ text: "I'm safe" }]]);
  expect(writeText.mock.calls).toEqual(outcome === 'copied' ? [["I'm safe"]] : []);
});

test("a browser's text message is an sms: link that keeps the words whole", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await composeMessage(['4045550142', '+50928123456'], 'Safe & dry?');
  expect(openURL).toHaveBeenCalledWith('sms:4045550142,+50928123456?body=Safe%20%26%20dry%3F');
});
