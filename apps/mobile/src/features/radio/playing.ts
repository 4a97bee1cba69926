// Apart from the player, so that the shell can tell whether the radio is on without the audio library.
import type { Station } from '@storm/core/radio/station';
import { atom } from 'jotai';

export type PlayerState = 'connecting' | 'playing' | 'paused' | 'reconnecting' | 'no-connection';

/** Undefined while the radio is off. */
export const playerAtom = atom<{ station: Station; state: PlayerState } | undefined>(undefined);
