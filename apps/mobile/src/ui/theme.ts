import { COLORS, type Colors, type Scheme } from '@storm/design/tokens';
import { atom } from 'jotai';
import { Appearance, Platform, useWindowDimensions } from 'react-native';
import { hookFor } from '@/data/atom-hook.ts';
import { appearance, textScale } from '@/data/preferences.ts';

// One listener for the app. With one in each component, a browser's change of scheme can reach only some of them.
const systemSchemeAtom = atom(Appearance.getColorScheme());
systemSchemeAtom.onMount = (set) => {
  set(Appearance.getColorScheme());
  const watching = Appearance.addChangeListener(({ colorScheme }) => set(colorScheme));
  return () => watching.remove();
};

const schemeAtom = atom((get): Scheme => {
  const chosen = get(appearance.atom);
  if (chosen !== 'system') return chosen;
  return get(systemSchemeAtom) === 'dark' ? 'dark' : 'light';
});

export const useScheme = hookFor(schemeAtom);

export function useColors(): Colors {
  return COLORS[useScheme()];
}

// Phones apply the system's text size themselves. Browsers leave pixel sizes alone.
const BROWSER_SCALE =
  Platform.OS === 'web' ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : 1;

/** What the app multiplies its font sizes by. */
export const useTextScale = hookFor(atom((get) => get(textScale.atom) * BROWSER_SCALE));

export interface ScreenLayout {
  /** A desktop or a tablet on its side. */
  wide: boolean;
  /** There is room for a map or a text beside a list, as also on an upright tablet. */
  split: boolean;
  /** Text is large for this screen, so what would sit side by side should stack. */
  cramped: boolean;
  /** A small phone, where ornament would push the main action out of sight. */
  short: boolean;
}

export function useScreenLayout(): ScreenLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const room = width / (fontScale * useTextScale());
  return { wide: width >= 900, split: width >= 760 && room >= 560, cramped: room < 280, short: height < 700 };
}
