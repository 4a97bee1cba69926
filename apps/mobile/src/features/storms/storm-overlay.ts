import type { Storm } from '@storm/core/storms/storm';
import { useStormTracks } from '@storm/map-style/layers/storms';
import type { Overlay } from '@storm/map-style/overlay';
import { useColors } from '@/ui/theme.ts';
import { useReader } from '@/ui/wording.ts';

export const useOverlayOf = (storms: readonly Storm[] | undefined, time?: number): Overlay =>
  useStormTracks(storms, useColors(), useReader(), time);
