import type { Tone } from '@storm/core/push/kinds';
import type { PushMessage } from '@storm/core/push/message';
import type { ProviderName } from '@storm/core/push/registration';
import { DAY, SECOND } from '@storm/core/time';

export interface Outgoing extends PushMessage {
  to: string;
  tone: Tone;
  /** A push replaces an earlier one with the same id, on its way and on the phone. */
  collapseId: string;
  /** With 0 it is tried once and not stored, so it takes no other push's place. */
  ttlSeconds: number;
  /** A line under the title, which only an iPhone shows. */
  subtitle?: string;
}

export type Outcome =
  | { result: 'sent'; ticket?: string }
  /** The token is not registered any more. */
  | { result: 'gone' }
  /** `isOurFault` means wrong credentials, which the operator can mend. */
  | { result: 'refused'; reason: string; isOurFault?: boolean }
  /** `overQuota` holds back all of the provider's batches, not only this one. */
  | { result: 'retry'; reason: string; afterMs?: number; overQuota?: boolean };

/** The gateway's view of a push service. */
export interface Provider {
  name: ProviderName;
  perSecond: number;
  accepts(token: string): boolean;
  /** One outcome for each push, in order. It never throws, and no reason holds a token. */
  send(pushes: Outgoing[]): Promise<Outcome[]>;
  /** Proves the credentials without notifying anyone. Throws when they are wrong. */
  check(): Promise<string>;
  /** Leaves out the receipts that are not ready. */
  receiptsFor?(tickets: string[]): Promise<Map<string, Outcome>>;
}

/** Of a token that was accepted. All but Expo's start with their provider's name. */
export const providerOfToken = (token: string): ProviderName =>
  token.startsWith('Expo') ? 'expo' : (token.slice(0, token.indexOf(':')) as ProviderName);

/** Expo takes 100 in a request. Web Push encrypts each push, so its batches are small. */
export const BATCH_SIZES: Record<ProviderName, number> = {
  expo: 100,
  fcm: 100,
  apns: 100,
  webpush: 10,
  mailbox: 100,
};

export const TIMEOUT_MS = 10 * SECOND;
/** FCM refuses more, and no provider keeps a push longer. */
export const LONGEST_TTL_SECONDS = (28 * DAY) / SECOND;

export const SENT: Outcome = { result: 'sent' };
export const GONE: Outcome = { result: 'gone' };

export interface Answer {
  status: number;
  retryAfterMs: number | undefined;
  /** Undefined unless the body is JSON. */
  json: unknown;
}

export function answerOf(status: number, retryAfter: unknown, body: string, now: number): Answer {
  const retryAfterMs = Number(retryAfter) * SECOND || Date.parse(String(retryAfter)) - now || undefined;
  try {
    return { status, retryAfterMs, json: body ? JSON.parse(body) : undefined };
  } catch {
    return { status, retryAfterMs, json: undefined };
  }
}

/** For a request that got no answer. An error's own message could quote the address, and so a token. */
export function unanswered(error: unknown, afterMs?: number): Outcome {
  const { code, name } = error as NodeJS.ErrnoException;
  return { result: 'retry', reason: `no answer (${typeof code === 'string' ? code : name})`, afterMs };
}

/** How far a push may break through an iPhone's Focus. Critical needs an entitlement from Apple. */
export function interruptionLevel(tone: Tone, criticalAlerts: boolean): string {
  if (tone === 'emergency' && criticalAlerts) return 'critical';
  return tone === 'quiet' ? 'passive' : tone === 'watch' ? 'active' : 'time-sensitive';
}
