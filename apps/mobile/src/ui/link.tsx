import { shellStrings } from '@storm/strings/shell';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { language } from '@/data/preferences.ts';
import { Icon } from './icon.tsx';
import { Row, type RowProps } from './row.tsx';
import { showToast } from './toast.tsx';

/** Hands an address to another app, and says so when there is none for it, as on a tablet that cannot dial. */
export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showToast(shellStrings[language.get()].couldNotOpen));
}

export interface LinkRowProps extends Pick<RowProps, 'title' | 'detail' | 'icon'> {
  url: string;
}

/** A row that leads out of the app. */
export function LinkRow({ url, ...row }: LinkRowProps): ReactNode {
  const marker = <Icon glyph={ExternalLink} size={20} ink="link" />;
  return <Row {...row} role="link" marker={marker} onPress={() => openLink(url)} />;
}
