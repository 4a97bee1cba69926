import type { ReactNode } from 'react';

/** The share of the map's height that a raised sheet covers. */
export const HIGH_SHARE = 0.88;

export interface BottomSheetProps {
  /** The height of the map. */
  room: number;
  /** The share that it covers until it is raised. */
  lowShare: number;
  raised: boolean;
  onRaisedChange: (raised: boolean) => void;
  onClose: () => void;
  /** Stays in place, and is what the sheet is dragged by. */
  header: ReactNode;
  children: ReactNode;
}
