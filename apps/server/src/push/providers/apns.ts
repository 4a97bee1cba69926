import type { KeyObject } from 'node:crypto';
import { SOUND_OF_TONE } from '@storm/core/push/kinds';
import { MINUTE, SECOND } from '@storm/core/time';
import { z } from 'zod';
import type { Clock } from '../../runtime/clock.ts';
import {
  GONE,
  interruptionLevel,
  SENT,
  unanswered,
  type Answer,
  type Outcome,
  type Outgoing,
  type Provider,
} from './provider.ts';
import { CachedCredential } from './cached-credential.ts';
import type { Transport } from './transports.ts';

const HOSTS = { production: 'api.push.apple.com', sandbox: 'api.sandbox.push.apple.com' };
/** Apple refuses a provider token that is renewed sooner than this, or used for over an hour. */
const SOONEST_RENEWAL_MS = 20 * MINUTE;
const PREFIX = 'apns:';

export interface ApnsSettings {
  key: KeyObject;
  keyId: string;
  teamId: string;
  bundleId: string;
  environment: keyof typeof HOSTS;
  perSecond: number;
  criticalAlerts: boolean;
}

const Failure = z.object({ reason: z.string() });

const reasonOf = ({ status, json }: Answer): string =>
  Failure.safeParse(json).data?.reason ?? `HTTP ${status}`;

async function signProviderToken({ key, keyId, teamId }: ApnsSettings, now: number): Promise<string> {
  const { SignJWT } = await import('jose');
  return new SignJWT({ iss: teamId })
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuedAt(new Date(now))
    .sign(key);
}

function payloadOf({ title, subtitle, body, data, tone }: Outgoing, criticalAlerts: boolean): object {
  const level = interruptionLevel(tone, criticalAlerts);
  const name = SOUND_OF_TONE[tone];
  const sound = level === 'critical' ? { critical: 1, name, volume: 1 } : name;
  // expo-notifications hands the app whatever is under `body`.
  return { aps: { alert: { title, subtitle, body }, sound, 'interruption-level': level }, body: data };
}

export function apnsProvider(transport: Transport, settings: ApnsSettings, clock: Clock): Provider {
  const providerToken = new CachedCredential(2 * SOONEST_RENEWAL_MS, clock, () =>
    signProviderToken(settings, clock.wallNow()),
  );

  async function post(
    deviceToken: string,
    headers: Record<string, string>,
    payload: object,
  ): Promise<Answer> {
    const url = `https://${HOSTS[settings.environment]}/3/device/${deviceToken}`;
    const own = {
      authorization: `bearer ${await providerToken.get()}`,
      'apns-topic': settings.bundleId,
      'apns-push-type': 'alert',
    };
    return transport.post(url, { ...own, ...headers }, JSON.stringify(payload));
  }

  async function sendOne(push: Outgoing): Promise<Outcome> {
    const headers = {
      'apns-priority': '10',
      'apns-collapse-id': push.collapseId,
      'apns-expiration': String(push.ttlSeconds && Math.floor(clock.wallNow() / SECOND) + push.ttlSeconds),
    };
    const answer = await post(
      push.to.slice(PREFIX.length),
      headers,
      payloadOf(push, settings.criticalAlerts),
    );
    const { status } = answer;
    if (status === 200) return SENT;
    // BadDeviceToken is not deleted: mixing sandbox and production gives it for every phone.
    if (status === 410) return GONE;
    const reason = reasonOf(answer);
    if (reason === 'ExpiredProviderToken') providerToken.dropIfOlderThan(SOONEST_RENEWAL_MS);
    const passes =
      status >= 500 || status === 429 || reason === 'ExpiredProviderToken' || reason === 'IdleTimeout';
    if (passes) return { result: 'retry', reason };
    return {
      result: 'refused',
      reason,
      isOurFault: status === 403 || /^(BadTopic|TopicDisallowed)$/.test(reason),
    };
  }

  return {
    name: 'apns',
    perSecond: settings.perSecond,
    accepts: (token) => /^apns:[0-9a-f]{64,200}$/i.test(token),
    send: (pushes) => Promise.all(pushes.map((push) => sendOne(push).catch(unanswered))),
    async check() {
      // APNs has no dry run. It objects to a token that no phone has only after accepting the credentials.
      const reason = reasonOf(await post('0'.repeat(64), {}, { aps: {} }));
      if (reason !== 'BadDeviceToken') throw new Error(`APNs answered ${reason}`);
      return `accepted key ${settings.keyId} in ${settings.environment}`;
    },
  };
}
