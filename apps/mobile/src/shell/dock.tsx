import { useSegments } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { playerAtom } from '@/features/radio/playing.ts';
import { useScreenLayout } from '@/ui/theme.ts';
import { ToastHost, useHasToast } from '@/ui/toast.tsx';
import { later } from './later.tsx';

const MiniPlayer = later('MiniPlayer', null);

/**
 * The toasts and the radio's player, under whatever screen shows. It has two places and shows in one:
 * above the tab bar while that is along the bottom, and otherwise at the bottom of the window.
 */
export function Dock({ at }: { at: 'tab-bar' | 'window' }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [{ wide }, [group]] = [useScreenLayout(), useSegments() as string[]];
  const isUsed = [useHasToast(), useAtomValue(playerAtom)].some(Boolean);
  if (!isUsed || at !== (group === '(tabs)' && !wide ? 'tab-bar' : 'window')) return null;
  return (
    <View style={at === 'window' && { paddingBottom: bottom }}>
      <ToastHost />
      <MiniPlayer />
    </View>
  );
}
