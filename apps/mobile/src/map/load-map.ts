import { loadBundledBase } from '@storm/map-style/bundled-base';
import type { Source } from '@storm/map-style/overlay';
import type { LoadedMap } from './loaded-map.tsx';

/** The renderer and the base map, which are downloads of their own. */
export async function loadMap(): Promise<{ LoadedMap: typeof LoadedMap; base: Source }> {
  const [code, base] = await Promise.all([import('./loaded-map.tsx'), loadBundledBase()]);
  return { LoadedMap: code.LoadedMap, base };
}
