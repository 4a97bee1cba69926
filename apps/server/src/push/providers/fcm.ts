import type { KeyObject } from 'node:crypto';
import { MINUTE, SECOND } from '@storm/core/time';
import { z } from 'zod';
import type { Clock } from '../../runtime/clock.ts';
import type { Upstream } from '../../runtime/upstream/upstream.ts';
import {
  GONE,
  LONGEST_TTL_SECONDS,
  SENT,
  unanswered,
  type Answer,
  type Outcome,
  type Outgoing,
  type Provider,
} from './provider.ts';
import { CachedCredential } from './cached-credential.ts';
import type { Transport } from './transports.ts';

const TOKEN_URL = 'https://oauth2.googleapis.com/token';
const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
/** Google asks senders to wait this long before any retry. */
const LEAST_WAIT_MS = 10 * SECOND;
const PREFIX = 'fcm:';
const TOKEN_FAULTS = ['INVALID_ARGUMENT', 'SENDER_ID_MISMATCH'];

export interface FcmSettings {
  projectId: string;
  clientEmail: string;
  privateKey: KeyObject;
  perSecond: number;
}

const Grant = z.object({ access_token: z.string() });
const Failure = z.object({
  error: z.object({
    status: z.string(),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

async function fetchAccessToken(
  upstream: Upstream,
  { clientEmail, privateKey }: FcmSettings,
  now: number,
): Promise<string> {
  const { SignJWT } = await import('jose');
  const assertion = await new SignJWT({ scope: SCOPE, iss: clientEmail, aud: TOKEN_URL })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuedAt(new Date(now))
    .setExpirationTime(new Date(now + 60 * MINUTE))
    .sign(privateKey);
  const reply = await upstream.bytes(TOKEN_URL, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: String(
      new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
    ),
    timeoutMs: 5 * SECOND,
  });
  return Grant.parse(JSON.parse(String(reply))).access_token;
}

/**
 * A data message in the form that expo-notifications shows by itself. It has no collapse key, because an offline
 * phone keeps only the last notification message, and only four collapse keys. The tag replaces a repeat.
 */
function messageOf({ to, title, body, data, tone, collapseId, ttlSeconds }: Outgoing): object {
  return {
    token: to.slice(PREFIX.length),
    data: { title, message: body, body: JSON.stringify(data), channelId: tone, tag: collapseId },
    android: { priority: 'HIGH', ttl: `${Math.min(ttlSeconds, LONGEST_TTL_SECONDS)}s` },
  };
}

function reasonOf({ status, json }: Answer): string {
  const error = Failure.safeParse(json).data?.error;
  return error?.details.find(({ errorCode }) => errorCode)?.errorCode ?? error?.status ?? `HTTP ${status}`;
}

export function fcmProvider(
  transport: Transport,
  upstream: Upstream,
  settings: FcmSettings,
  clock: Clock,
): Provider {
  const url = `https://fcm.googleapis.com/v1/projects/${settings.projectId}/messages:send`;
  const accessToken = new CachedCredential(50 * MINUTE, clock, () =>
    fetchAccessToken(upstream, settings, clock.wallNow()),
  );

  async function post(request: object): Promise<Answer> {
    const headers = {
      authorization: `Bearer ${await accessToken.get()}`,
      'content-type': 'application/json',
    };
    return transport.post(url, headers, JSON.stringify(request));
  }

  function outcomeOf(answer: Answer): Outcome {
    const { status, retryAfterMs } = answer;
    if (status === 200) return SENT;
    const reason = reasonOf(answer);
    // A bare 404 can also be a wrong project, which says nothing about the token.
    if (reason === 'UNREGISTERED') return GONE;
    if (status === 429) return { result: 'retry', reason, afterMs: retryAfterMs ?? MINUTE, overQuota: true };
    if (reason === 'UNAUTHENTICATED') accessToken.dropIfOlderThan(LEAST_WAIT_MS);
    else if (status < 500) return { result: 'refused', reason, isOurFault: !TOKEN_FAULTS.includes(reason) };
    return { result: 'retry', reason, afterMs: Math.max(retryAfterMs ?? 0, LEAST_WAIT_MS) };
  }

  return {
    name: 'fcm',
    perSecond: settings.perSecond,
    accepts: (token) => /^fcm:[\w:.-]{1,1024}$/.test(token),
    send: (pushes) =>
      Promise.all(
        pushes.map((push) =>
          post({ message: messageOf(push) }).then(outcomeOf, (error: unknown) =>
            unanswered(error, LEAST_WAIT_MS),
          ),
        ),
      ),
    async check() {
      const answer = await post({ validate_only: true, message: { topic: 'credentials-check' } });
      if (answer.status !== 200) throw new Error(`FCM answered ${reasonOf(answer)}`);
      return `validated a message for project ${settings.projectId}`;
    },
  };
}
