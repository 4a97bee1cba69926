import regular from '@expo-google-fonts/overpass/400Regular/Overpass_400Regular.ttf';
import bold from '@expo-google-fonts/overpass/700Bold/Overpass_700Bold.ttf';
import extraBold from '@expo-google-fonts/overpass/800ExtraBold/Overpass_800ExtraBold.ttf';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';

const face = (uri: number) => ({ uri, display: FontDisplay.SWAP });
const FACES = { Overpass400: face(regular), Overpass700: face(bold), Overpass800: face(extraBold) };

export function fontFamily(weight: 400 | 700 | 800): string {
  return Platform.OS === 'web' ? `Overpass${weight}, system-ui, sans-serif` : `Overpass${weight}`;
}

/** A browser draws text at once and swaps the typeface in later, so it never waits. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(FACES);
  return Platform.OS === 'web' || loaded || error !== null;
}
