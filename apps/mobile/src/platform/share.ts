import { Share } from 'react-native';

export type ShareOutcome = 'offered' | 'copied' | 'failed';

export function shareText(message: string): Promise<ShareOutcome> {
  return Share.share({ message }).then(
    () => 'offered',
    () => 'failed',
  );
}
