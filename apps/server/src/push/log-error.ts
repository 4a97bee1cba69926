import { MINUTE } from '@storm/core/time';
import type { Logger } from 'pino';
import type { Clock } from '../runtime/clock.ts';
import { StoreUnavailable } from '../runtime/store/unavailable.ts';

export type LogError = (details: { err: unknown; [more: string]: unknown }, message: string) => void;

/** Logs an error, and the same message not again for a minute. The store logs its outages itself. */
export function logErrorsTo(log: Logger, clock: Clock): LogError {
  const quietUntil = new Map<string, number>();
  return (details, message) => {
    if (details.err instanceof StoreUnavailable || clock.wallNow() < (quietUntil.get(message) ?? 0)) return;
    quietUntil.set(message, clock.wallNow() + MINUTE);
    log.error(details, message);
  };
}
