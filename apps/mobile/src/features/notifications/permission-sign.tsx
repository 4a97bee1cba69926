import { notificationStrings } from '@storm/strings/notifications';
import { useAtomValue } from 'jotai';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { tray } from '@/platform/push/device';
import { Button } from '@/ui/button.tsx';
import { Block } from '@/ui/layout.tsx';
import { useStrings } from '@/ui/wording.ts';
import { askForNotifications, permissionAtom } from './registration.ts';
import { VerdictSign } from './verdict-sign.tsx';

/** Says that no warning can arrive, and what to do about it. Shows nothing while notifications are allowed. */
export function PermissionSign(): ReactNode {
  const t = useStrings(notificationStrings).off;
  const permission = useAtomValue(permissionAtom);
  if (!permission || permission === 'granted') return null;
  const advice = {
    unasked: t.unasked,
    unsupported: t.unsupported,
    denied: tray.openSettings ? t.denied : t.deniedInBrowser,
  };
  return (
    <Block>
      <VerdictSign tone="watch" icon={BellOff} title={t.title} detail={advice[permission]}>
        {permission === 'unasked' && <Button label={t.allow} onPress={askForNotifications} />}
        {permission === 'denied' && tray.openSettings && (
          <Button label={t.openSettings} onPress={tray.openSettings} />
        )}
      </VerdictSign>
    </Block>
  );
}
