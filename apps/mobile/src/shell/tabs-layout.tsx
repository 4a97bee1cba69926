import { Redirect, useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { onboarded } from '@/data/preferences.ts';
import { InFrontContext } from '@/data/server-data.ts';
import { MiniPlayer } from '@/features/radio/mini-player.tsx';
import { useColors, useRoom } from '@/ui/theme.ts';
import { TabBar } from './tab-bar.tsx';

function Tab({ children }: { children: ReactNode }): ReactNode {
  const [focused, { ground }] = [useIsFocused(), useColors()];
  // A browser only stacks a hidden tab behind the others, where the keyboard would still reach it.
  return (
    <View {...{ inert: !focused }} style={{ flex: 1, backgroundColor: ground }}>
      <InFrontContext value={focused}>{children}</InFrontContext>
    </View>
  );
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
