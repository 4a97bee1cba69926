import { SECOND } from '@storm/core/time';
import pLimit from 'p-limit';
import type { Alerts } from '../../alerts/index.ts';
import type { Machinery } from '../machinery.ts';
import { Announcer } from './announcer.ts';
import { Endings } from './endings.ts';
import { wordSummary } from './wording.ts';

/** Turns official alerts into notices. Returns the function that does so, which also runs by itself. */
export function pushAlerts(
  machinery: Machinery,
  alerts: Alerts,
  stop: (eventKey: string) => Promise<void>,
): () => Promise<void> {
  const announcer = new Announcer(machinery, alerts);
  const endings = new Endings(machinery, alerts);
  machinery.kinds.set('summary', { locate: () => [], word: wordSummary });

  const oneAtATime = pLimit(1);
  const announce = (): Promise<void> =>
    oneAtATime(async () => {
      await announcer.announce();
      await endings.announce(stop);
    });
  alerts.onChange(announce);
  // For what no poll announces: a restart, a failure to store, and time running out.
  machinery.jobs.every('push-announce', SECOND, announce);
  return announce;
}
