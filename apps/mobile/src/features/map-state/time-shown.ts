import type { Cursor } from '@storm/core/radar/timeline';
import { atom, useAtomValue } from 'jotai';

/** Where the time bar stands. Null follows the newest frame. */
export const cursorAtom = atom<Cursor | null>(null);

const timeShownAtom = atom((get) => get(cursorAtom)?.validAt);

/** The time that the Map tab shows, for the layers that follow it. Undefined is now. */
export function useTimeShown(): number | undefined {
  return useAtomValue(timeShownAtom);
}
