import { z } from 'zod';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** How records carry a time: ISO 8601 in UTC. Rules and clocks use milliseconds since 1970. */
export const Instant = z.iso.datetime();
export type Instant = z.infer<typeof Instant>;

export function toInstant(time: number | string | Date): Instant {
  return new Date(time).toISOString();
}

export function floorTo(time: number, stepMs: number): number {
  return Math.floor(time / stepMs) * stepMs;
}
