import { MINUTE } from '@storm/core/time';
import type { Logger } from 'pino';

export type Complain = (details: object, message: string) => void;

/** Logs an error, and the same message not again for a minute. A database outage fails work many times a second. */
export function complainTo(log: Logger): Complain {
  const quietUntil = new Map<string, number>();
  return (details, message) => {
    if (Date.now() < (quietUntil.get(message) ?? 0)) return;
    quietUntil.set(message, Date.now() + MINUTE);
    log.error(details, message);
  };
}
