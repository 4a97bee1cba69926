import { createHmac } from 'node:crypto';
import { SECOND } from '@storm/core/time';
import { z } from 'zod';
import { httpUrl, readEnv, type Env } from '../runtime/settings.ts';
import { StartupError } from '../runtime/startup-error.ts';

export interface BaronAccount {
  url: string;
  key: string;
  secret: string;
}

const SETTINGS = {
  BARON_KEY: z.string().optional(),
  BARON_SECRET: z.string().optional(),
  BARON_URL: httpUrl.default('https://api.velocityweather.com/v1'),
};

/** Undefined unless the operator has a contract with Baron. */
export function readBaronAccount(env: Env): BaronAccount | undefined {
  const { BARON_KEY: key, BARON_SECRET: secret, BARON_URL: url } = readEnv(env, SETTINGS);
  if (key && secret) return { url, key, secret };
  if (key || secret) throw new StartupError('BARON_KEY and BARON_SECRET must be set together.');
  return undefined;
}

/**
 * The address of `path`, signed. It opens the whole account for about 15 minutes, so it must never reach the app
 * or a log. Baron checks it against the time on the wall, whatever the weather's clock says.
 */
export function signedUrl(
  { url, key, secret }: BaronAccount,
  path: string,
  query: Record<string, string> = {},
  wallTime = Date.now(),
): string {
  const ts = String(Math.floor(wallTime / SECOND));
  // Node's base64url drops the padding, which Baron expects.
  const sig = `${createHmac('sha1', secret).update(`${key}:${ts}`).digest('base64url')}=`;
  return `${url}/${encodeURIComponent(key)}${path}?${new URLSearchParams({ ...query, ts, sig }).toString()}`;
}
