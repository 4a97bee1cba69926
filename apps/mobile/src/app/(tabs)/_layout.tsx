import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { onboarded } from '@/data/preferences.ts';
import { TabBar } from '@/shell/tab-bar.tsx';
import { useRoom } from '@/ui/theme.ts';

export default function TabsLayout(): ReactNode {
  const { wide } = useRoom();
  if (!useAtomValue(onboarded.atom)) return <Redirect href="/onboarding" />;
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
    />
  );
}
