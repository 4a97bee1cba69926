import { z } from 'zod';

/** Least to most severe. */
export const Severity = z.enum(['minor', 'moderate', 'severe', 'extreme']);
export type Severity = z.infer<typeof Severity>;

export function isAtLeast(severity: Severity, threshold: Severity): boolean {
  return Severity.options.indexOf(severity) >= Severity.options.indexOf(threshold);
}
