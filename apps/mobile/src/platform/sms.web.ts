import { Linking } from 'react-native';

/** An `sms:` link, as RFC 5724 has it. A browser does not say whether any app took it. */
export function composeMessage(numbers: string[], text: string): Promise<boolean> {
  return Linking.openURL(`sms:${numbers.join()}?body=${encodeURIComponent(text)}`).then(
    () => true,
    () => false,
  );
}
