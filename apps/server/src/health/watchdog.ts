import { Instant, MINUTE, SECOND, toInstant } from '@storm/core/time';
import { z } from 'zod';
import type { Alerts } from '../alerts/index.ts';
import type { Push } from '../push/index.ts';
import type { Context } from '../runtime/context.ts';
import { reasonOf } from '../runtime/polling/source.ts';
import { StoreUnavailable } from '../runtime/store/unavailable.ts';
import { Alarm } from './alarm.ts';

const CANARY_EVERY_MS = 5 * MINUTE;
/** So that an outage is not reported for minutes after it is over. */
const CANARY_RETRY_MS = 5 * SECOND;
const CANARY_PATIENCE_MS = MINUTE;
/** One failed poll is ordinary. Four in a row mean that warnings are being missed. */
const ALERTS_LATE_AFTER_MS = 2 * MINUTE;

export const Canary = z.object({ ok: z.boolean(), at: Instant, delayMs: z.number().nullable() });

export interface Watchdog {
  /** Null until the first one has come back. */
  canary(): z.infer<typeof Canary> | null;
  /** What keeps warnings from reaching people now. */
  problems(): string[];
}

/** Proves again and again that a warning would get through, and calls the operator when it would not. */
export function startWatchdog(context: Context, { alerts, push }: { alerts: Alerts; push: Push }): Watchdog {
  const { clock, jobs, log, store } = context;
  const alarm = new Alarm(context);
  const startedAt = clock.now();
  let canary: ReturnType<Watchdog['canary']> = null;

  function problems(): string[] {
    const { checkedAt } = alerts.freshness();
    const alertsAreLate =
      clock.now() - (checkedAt ? Date.parse(checkedAt) : startedAt) > ALERTS_LATE_AFTER_MS;
    const storeProblem = store.problem();
    return [
      ...(storeProblem ? [storeProblem] : []),
      ...(alertsAreLate ? ['Weather service alerts are stale.'] : []),
      ...alerts.problems(),
      ...(canary?.ok === false ? ['The canary alert did not get through the push pipeline.'] : []),
      ...push.problems(),
    ];
  }

  jobs.every('canary', CANARY_RETRY_MS, async () => {
    if (canary?.ok && Math.abs(clock.now() - Date.parse(canary.at)) < CANARY_EVERY_MS) return;
    const giveUp = new AbortController();
    const abort = (): void => giveUp.abort();
    const timer = setTimeout(abort, CANARY_PATIENCE_MS);
    jobs.signal.addEventListener('abort', abort);
    try {
      canary = { ok: true, delayMs: await push.canary(giveUp.signal), at: toInstant(clock.now()) };
    } catch (error) {
      if (jobs.signal.aborted) return;
      if (canary?.ok !== false && !(error instanceof StoreUnavailable))
        log.error({ source: 'canary', problem: reasonOf(error) }, 'The canary alert did not get through');
      canary = { ok: false, delayMs: null, at: toInstant(clock.now()) };
    } finally {
      clearTimeout(timer);
      jobs.signal.removeEventListener('abort', abort);
    }
  });

  jobs.every('call-operator', 10 * SECOND, async () => {
    // After a restart the stored alerts are old until the first poll.
    if (clock.now() - startedAt >= 30 * SECOND) await alarm.tell(problems());
  });

  return { canary: () => canary, problems };
}
