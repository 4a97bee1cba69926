import { Hazard } from '@storm/core/alerts/alert';
import type { Pushable } from '@storm/core/push/decision';
import { Tone } from '@storm/core/push/kinds';

/** A notice's place in the queue: by loudness, then by hazard. Any tornado warning goes with the emergencies. */
export function priorityOf({ tone, hazard = 'other' }: Pushable): number {
  const loudness = Tone.options.indexOf(tone === 'warning' && hazard === 'tornado' ? 'emergency' : tone);
  return (Tone.options.length - 1 - loudness) * 100 + Hazard.options.indexOf(hazard);
}
