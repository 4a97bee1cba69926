import { z } from 'zod';

/** Checking a zone builds a formatter, which costs more than the rest of a registration. */
const canonicalZones = new Map<string, string>();

export const TimeZone = z
  .string()
  .max(64)
  .transform((name, context) => {
    const key = name.toLowerCase();
    try {
      if (!canonicalZones.has(key)) {
        canonicalZones.set(
          key,
          new Intl.DateTimeFormat('en-US', { timeZone: name }).resolvedOptions().timeZone,
        );
      }
    } catch {
      context.addIssue({ code: 'custom', message: 'expected a time zone like America/New_York' });
    }
    return canonicalZones.get(key) ?? z.NEVER;
  });
