import { ECDH, generateKeyPairSync } from 'node:crypto';
import { HOUR } from '@storm/core/time';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Store } from '../../runtime/store/store.ts';
import {
  GONE,
  LONGEST_TTL_SECONDS,
  SENT,
  unanswered,
  type Outcome,
  type Outgoing,
  type Provider,
} from './provider.ts';
import type { Transport } from './transports.ts';

const PREFIX = 'webpush:';
/** The client names the address, so any other host would let a stranger aim the server's requests. */
const KNOWN_HOSTS =
  /^(fcm\.googleapis\.com|updates\.push\.services\.mozilla\.com|[a-z0-9-]+\.(push\.apple\.com|notify\.windows\.com))$/;

export interface WebPushKeys {
  publicKey: string;
  privateKey: string;
}

export interface WebPushSettings {
  contact: string;
  perSecond: number;
}

export function createWebPushKeys(): WebPushKeys {
  const { x, y, d } = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({ format: 'jwk' });
  const point = Buffer.concat([Buffer.of(4), Buffer.from(x!, 'base64url'), Buffer.from(y!, 'base64url')]);
  return { publicKey: point.toString('base64url'), privateKey: d! };
}

/** They are made on first need and read once, so a process can start while its database is away. */
export function storedWebPushKeys(store: Store): () => Promise<WebPushKeys> {
  let keys: WebPushKeys | undefined;
  const create = (): string => JSON.stringify(createWebPushKeys());
  return async () => (keys ??= JSON.parse(await store.fact('web-push-keys', create)) as WebPushKeys);
}

const Subscription = z.object({
  endpoint: z.url(),
  keys: z.object({ p256dh: z.string(), auth: z.string() }),
});
type Subscription = z.infer<typeof Subscription>;

const subscriptionOf = (token: string): Subscription =>
  Subscription.parse(JSON.parse(token.slice(PREFIX.length)));

function isUsable(token: string): boolean {
  try {
    const { endpoint, keys } = subscriptionOf(token);
    const { hostname, href } = new URL(endpoint);
    const point = Buffer.from(keys.p256dh, 'base64url');
    // Throws for a point that is not on the curve.
    ECDH.convertKey(point, 'prime256v1');
    const keysFit = point.length === 65 && Buffer.from(keys.auth, 'base64url').length === 16;
    return keysFit && KNOWN_HOSTS.test(hostname) && href.startsWith(`https://${hostname}/`);
  } catch {
    return false;
  }
}

export function webPushProvider(
  transport: Transport,
  settings: WebPushSettings,
  keysOf: () => Promise<WebPushKeys>,
): Provider {
  // Apple asks that a signature be reused for at least an hour. Each is valid for twelve.
  const signatures = new LRUCache<string, string>({ max: 1000, ttl: 6 * HOUR });

  async function signatureFor(origin: string): Promise<string> {
    const { getVapidHeaders } = await import('web-push');
    const { publicKey, privateKey } = await keysOf();
    const signature =
      signatures.get(origin) ??
      getVapidHeaders(origin, settings.contact, publicKey, privateKey, 'aes128gcm').Authorization;
    signatures.set(origin, signature, { noUpdateTTL: true });
    return signature;
  }

  async function sendOne({
    to,
    title,
    body,
    data,
    tone,
    collapseId,
    ttlSeconds,
  }: Outgoing): Promise<Outcome> {
    const { encrypt } = await import('web-push');
    const { endpoint, keys } = subscriptionOf(to);
    const { origin, href } = new URL(endpoint);
    const payload = JSON.stringify({ title, body, data, tone, tag: collapseId });
    const headers = {
      authorization: await signatureFor(origin),
      'content-encoding': 'aes128gcm',
      'content-type': 'application/octet-stream',
      ttl: String(Math.min(ttlSeconds, LONGEST_TTL_SECONDS)),
      urgency: tone === 'quiet' ? 'normal' : 'high',
      topic: collapseId,
    };
    const { cipherText } = encrypt(keys.p256dh, keys.auth, payload, 'aes128gcm');
    const { status, retryAfterMs } = await transport.post(href, headers, cipherText);
    if (status < 300) return SENT;
    if (status === 404 || status === 410) return GONE;
    const reason = `HTTP ${status}`;
    return status === 429 || status >= 500
      ? { result: 'retry', reason, afterMs: retryAfterMs }
      : { result: 'refused', reason, isOurFault: status === 401 || status === 403 };
  }

  return {
    name: 'webpush',
    perSecond: settings.perSecond,
    accepts: (token) => token.startsWith(PREFIX) && isUsable(token),
    send: (pushes) => Promise.all(pushes.map((push) => sendOne(push).catch(unanswered))),
    async check() {
      await signatureFor('https://fcm.googleapis.com');
      return 'signed with the stored key (Web Push has no account to check)';
    },
  };
}
