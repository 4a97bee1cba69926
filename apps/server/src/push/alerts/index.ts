import { MINUTE, SECOND } from '@storm/core/time';
import pLimit from 'p-limit';
import type { Alerts } from '../../alerts/index.ts';
import type { PushContext } from '../context.ts';
import { Announcer } from './announcer.ts';
import { Endings } from './endings.ts';
import { outdatedAlert } from './outdated.ts';
import { standingAlerts } from './standing.ts';
import { wordSummary } from './wording.ts';

export interface AlertPushes {
  /** It also runs by itself. */
  announce(): Promise<void>;
  /** Whether that has failed for a minute. The canary cannot tell, since it is no official alert. */
  isFailing(): boolean;
}

/** Turns official alerts into notices. */
export function pushAlerts(
  context: PushContext,
  alerts: Alerts,
  stop: (eventKey: string) => Promise<void>,
): AlertPushes {
  const { clock } = context;
  const announcer = new Announcer(context, alerts);
  const endings = new Endings(context, alerts);
  context.standing.push(standingAlerts(alerts));
  context.kinds.set('summary', {
    locate: () => [],
    word: wordSummary,
    // Its title is its worst alert, which is the same for all its phones.
    outdated: (notice) =>
      outdatedAlert(alerts, { ...notice, eventKey: notice.parts[0]!.eventKeys![0]! }, clock.now()),
  });

  const oneAtATime = pLimit(1);
  let failingSince: number | undefined;
  const announce = (): Promise<void> =>
    oneAtATime(async () => {
      try {
        await announcer.announce().finally(() => endings.announce(stop));
        failingSince = undefined;
      } catch (error) {
        failingSince ??= clock.now();
        throw error;
      }
    });
  alerts.onChange(announce);
  // For what no poll announces: a restart, a failure to store, and time running out.
  context.jobs.every('push-announce', SECOND, announce);
  return { announce, isFailing: () => clock.now() - (failingSince ?? Infinity) >= MINUTE };
}
