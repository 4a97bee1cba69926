import { Redirect, useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { onboarded } from '@/data/preferences.ts';
import { InFrontContext } from '@/data/server-data.ts';
import { MiniPlayer } from '@/features/radio/mini-player.tsx';
import { useRoom } from '@/ui/theme.ts';
import { TabBar } from './tab-bar.tsx';

function Tab({ children }: { children: ReactNode }): ReactNode {
  return <InFrontContext value={useIsFocused()}>{children}</InFrontContext>;
}

export function TabsLayout(): ReactNode {
  const { wide } = useRoom();
  if (!useAtomValue(onboarded.atom)) return <Redirect href="/onboarding" />;
  return (
    <>
      <Tabs
        screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
        screenLayout={({ children }) => <Tab>{children}</Tab>}
        tabBar={(props) => (
          <>
            {!wide && <MiniPlayer />}
            <TabBar {...props} />
          </>
        )}
      />
      {wide && <MiniPlayer />}
    </>
  );
}
