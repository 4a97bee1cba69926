import { notificationStrings } from '@storm/strings/notifications';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { permissionAtom } from '@/features/notifications/registration.ts';
import { Strip } from '@/ui/strip.tsx';
import { useScreenLayout } from '@/ui/theme.ts';
import { useStrings } from '@/ui/wording.ts';

/** Whoever watches over a place must know when no warning for it can arrive. It leads to what to do about that. */
export function NotificationsOff(): ReactNode {
  const { title, unasked } = useStrings(notificationStrings).off;
  const permission = useAtomValue(permissionAtom);
  const { cramped } = useScreenLayout();
  if (!permission || permission === 'granted') return null;
  return (
    <Strip
      tone="unknown"
      icon={BellOff}
      text={cramped ? title : `${title}. ${unasked}`}
      onPress={() => router.push('/settings/notifications')}
    />
  );
}
