import { RadarProduct } from '@storm/core/radar/frame';
import { Palette } from '@storm/core/radar/palette';
import { SiteId } from '@storm/core/radar/sites';
import { atom } from 'jotai';
import { z } from 'zod';
import { lowData } from '@/data/preferences.ts';
import { savedValue } from '@/data/saved-value.ts';

export const radarPalette = savedValue<Palette>({
  key: 'radar-palette',
  schema: Palette,
  initial: 'standard',
});

/** Null is the radar nearest the active place. */
export const radarSite = savedValue<SiteId | null>({
  key: 'radar-site',
  schema: SiteId.nullable(),
  initial: null,
});

export const radarProduct = savedValue<RadarProduct>({
  key: 'radar-product',
  schema: RadarProduct,
  initial: 'reflectivity',
});

/** Whether the key gives the radar's own numbers beside its words. */
export const showsDbz = savedValue({ key: 'radar-dbz', schema: z.boolean(), initial: false });

/** In low-data mode. It lasts until the app closes. */
export const askedForRadarAtom = atom(false);

export const mayLoadRadarAtom = atom((get) => !get(lowData.atom) || get(askedForRadarAtom));
