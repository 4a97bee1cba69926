import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { loadStoredData } from '@/data/load.ts';
import { language } from '@/data/preferences.ts';
import { queryClient, refreshWithDevice } from '@/data/query-client.ts';
import { AboveKeyboard } from '@/ui/above-keyboard.tsx';
import { DoubleTapShield } from '@/ui/double-tap.tsx';
import { useFontsReady } from '@/ui/fonts.ts';
import { useColors, useScheme } from '@/ui/theme.ts';
import { NewWarningBanner } from './banner/new-warning-banner.tsx';
import { Dock } from './dock.tsx';
import { toastFailures } from './failure-toasts.ts';
import { later } from './later.tsx';
import { NewRelease } from './new-release';
import { useEndOfPreview } from './preview/use-preview';
import { ServerStrip } from './server-strip.tsx';
import { UnreadNotice } from './unread-notice.tsx';

const Upkeep = later('Upkeep', null);

function useStoredDataReady(): boolean {
  const [ready, setReady] = useState(false);
  // Storage that will not open must not keep anyone from a warning. Each save then reports its failure.
  useEffect(
    () =>
      void loadStoredData()
        .catch(() => {})
        .then(() => setReady(true)),
    [],
  );
  return ready;
}

function usePageLanguage(): void {
  const chosen = useAtomValue(language.atom);
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = chosen;
  }, [chosen]);
}

function Screens(): ReactNode {
  const { surface, ground } = useColors();
  const scheme = useScheme();
  useEndOfPreview();
  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View role="main" style={[styles.fill, { backgroundColor: surface }]}>
        <AboveKeyboard>
          <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
            <ServerStrip />
            <NewWarningBanner />
            <UnreadNotice />
            <NewRelease />
            <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: ground } }} />
            <Dock at="window" />
          </SafeAreaView>
        </AboveKeyboard>
        <DoubleTapShield />
        <Upkeep />
      </View>
    </>
  );
}

/** What surrounds every screen. */
export function Shell(): ReactNode {
  const ready = [useStoredDataReady(), useFontsReady()].every(Boolean);
  useEffect(() => refreshWithDevice(), []);
  useEffect(() => toastFailures(), []);
  usePageLanguage();
  return <QueryClientProvider client={queryClient}>{ready && <Screens />}</QueryClientProvider>;
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
