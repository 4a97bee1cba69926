import { settingsStrings } from '@storm/strings/settings';
import type { ReactNode } from 'react';
import { SERVER_URL } from '@/data/api.ts';
import { language } from '@/data/preferences.ts';
import { Button } from '@/ui/button.tsx';
import { openLink } from '@/ui/link.tsx';
import { useStrings } from '@/ui/wording.ts';

export const privacyUrl = (): string => `${SERVER_URL}/privacy?lang=${language.get()}`;

/** For a step that asks for someone's location. */
export function PrivacyLink(): ReactNode {
  const { privacyPolicy } = useStrings(settingsStrings);
  return <Button look="quiet" role="link" label={privacyPolicy} onPress={() => openLink(privacyUrl())} />;
}
