import { Redirect, useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useAtomValue } from 'jotai';
import { useDeferredValue, type ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import { onboarded } from '@/data/preferences.ts';
import { InFrontContext } from '@/data/server-data.ts';
import { useColors, useScreenLayout } from '@/ui/theme.ts';
import { Dock } from './dock.tsx';
import { TabBar } from './tab-bar.tsx';

/** Otherwise a browser lays out every tab, and resizes the map, on each return from another screen. */
const UNDRAWN = Platform.OS === 'web' && ({ contentVisibility: 'hidden' } as ViewStyle);

function Tab({ children }: { children: ReactNode }): ReactNode {
  const [focused, { ground }] = [useIsFocused(), useColors()];
  // The tab that opens is shown before the one that was left is told to rest.
  const isInFront = useDeferredValue(focused) || focused;
  // A browser only stacks a hidden tab behind the others, where the keyboard would still reach it.
  return (
    <View {...{ inert: !focused }} style={[{ flex: 1, backgroundColor: ground }, !focused && UNDRAWN]}>
      <InFrontContext value={isInFront}>{children}</InFrontContext>
    </View>
  );
}

export function TabsLayout(): ReactNode {
  const { wide } = useScreenLayout();
  if (!useAtomValue(onboarded.atom)) return <Redirect href="/onboarding" />;
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
      screenLayout={({ children }) => <Tab>{children}</Tab>}
      tabBar={(props) => (
        <>
          <Dock at="tab-bar" />
          <TabBar {...props} />
        </>
      )}
    />
  );
}
