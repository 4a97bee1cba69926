import type { ReactNode } from 'react';

/** The shares of the map's height that a bottom sheet covers. It opens low, to leave the radar in view. */
export const SHEET_SHARES = { low: 0.48, high: 0.86 } as const;

export interface BottomSheetProps {
  /** The height of the map. */
  room: number;
  raised: boolean;
  onRaisedChange: (raised: boolean) => void;
  onClose: () => void;
  /** Stays in place, and is what the sheet is dragged by. */
  header: ReactNode;
  children: ReactNode;
}
