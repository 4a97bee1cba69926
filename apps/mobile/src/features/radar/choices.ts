import type { RadarProduct } from '@storm/core/radar/frame';
import { Palette } from '@storm/core/radar/palette';
import type { SiteId } from '@storm/core/radar/sites';
import { atom } from 'jotai';
import { lowData } from '@/data/preferences.ts';
import { savedValue } from '@/data/saved-value.ts';

export const radarPalette = savedValue<Palette>({
  key: 'radar-palette',
  schema: Palette,
  initial: 'standard',
});

// These three last until the app closes. Opening it in a storm must show the rain nearby, not last month's wind.
/** Null is the radar nearest the active place. */
export const siteAtom = atom<SiteId | null>(null);
export const productAtom = atom<RadarProduct>('reflectivity');
export const askedForRadarAtom = atom(false);

export const mayLoadRadarAtom = atom((get) => !get(lowData.atom) || get(askedForRadarAtom));
