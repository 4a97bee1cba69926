import { pinOverlay } from '@storm/map-style/layers/pin';
import { NO_OVERLAY, type Overlay } from '@storm/map-style/overlay';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { openSheetAtom } from '@/features/map-state/selection.ts';

/** A pin on the spot whose sheet is open. */
export function usePointMark(): Overlay {
  const sheet = useAtomValue(openSheetAtom);
  return useMemo(() => (sheet?.kind === 'point' ? pinOverlay(sheet.point) : NO_OVERLAY), [sheet]);
}
