import { z } from 'zod';
import { Instant } from './time.ts';

/**
 * How far an answer can be trusted. `stale` is the last good data of a source that has since failed;
 * `unavailable` means there is none, so an empty list beside it says nothing about the weather.
 */
export const Freshness = z
  .object({
    state: z.enum(['fresh', 'stale', 'unavailable']),
    checkedAt: Instant.nullable().describe('When the source last gave a usable answer'),
  })
  .meta({ id: 'Freshness' });
export type Freshness = z.infer<typeof Freshness>;

export const UNAVAILABLE: Freshness = { state: 'unavailable', checkedAt: null };

/** The freshness of an answer drawn from several sources: fresh only if all are, and as old as the oldest. */
export function combineFreshness(parts: readonly Freshness[]): Freshness {
  if (parts.length === 1) return parts[0]!;
  let checkedAt: Instant | null = null;
  for (const part of parts)
    if (part.checkedAt && (!checkedAt || part.checkedAt < checkedAt)) checkedAt = part.checkedAt;
  if (!checkedAt) return UNAVAILABLE;
  return { state: parts.every((part) => part.state === 'fresh') ? 'fresh' : 'stale', checkedAt };
}
