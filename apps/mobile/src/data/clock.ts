import { Mode } from '@storm/core/server-info';
import { MINUTE, SECOND } from '@storm/core/time';
import { atom } from 'jotai';
import { z } from 'zod';
import { hookFor } from './atom-hook.ts';
import { savedValue } from './saved-value.ts';

/** What the server last said of itself. It is kept, so that offline a drill is still marked as one. */
export const knownServer = savedValue({
  key: 'server',
  schema: z.object({ mode: Mode, clockOffsetMs: z.number() }).nullable(),
  initial: null,
});

/** The device's own time. Use it only to measure how long ago something happened on this device. */
export const deviceNow = (): number => new Date().getTime();

/** A stamp from before the device's clock was put back. What bears it may be of any age. */
export const isAhead = (stamp: number, time = deviceNow()): boolean => stamp - time > MINUTE;

/** The server's time, which decides what has expired even when the phone's clock is wrong. */
export function now(): number {
  return deviceNow() + (knownServer.get()?.clockOffsetMs ?? 0);
}

const tickAtom = atom(deviceNow());
tickAtom.onMount = (tick) => {
  tick(deviceNow());
  const timer = setInterval(() => tick(deviceNow()), 10 * SECOND);
  return () => clearInterval(timer);
};

/** `deviceNow()` as of the last tick. */
export const useDeviceTick = hookFor(tickAtom);

const nowAtom = atom((get) => get(tickAtom) + (get(knownServer.atom)?.clockOffsetMs ?? 0));

/** `now()` for a component, which then renders again every ten seconds. */
export const useNow = hookFor(nowAtom);
