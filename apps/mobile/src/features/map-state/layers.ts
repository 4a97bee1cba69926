import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { z } from 'zod';
import { savedValue } from '@/data/saved-value.ts';

/** Every layer that can be switched, and whether it starts on. */
const DEFAULTS = {
  nationalRadar: true,
  localRadar: false,
  lightning: true,
  cells: true,
  warnings: true,
  stormTracks: true,
  surge: false,
  zones: false,
  shelters: false,
  routes: false,
};
export type LayerId = keyof typeof DEFAULTS;

/** Only what the user has changed, so that a layer added later takes its default. */
const choices = savedValue({ key: 'map-layers', schema: z.record(z.string(), z.boolean()), initial: {} });

export function useLayerShown(id: LayerId): boolean {
  return useAtomValue(useMemo(() => atom((get) => get(choices.atom)[id] ?? DEFAULTS[id]), [id]));
}

export function showLayer(id: LayerId, shown = true): Promise<boolean> {
  return choices.update((chosen) => ({ ...chosen, [id]: shown }));
}
