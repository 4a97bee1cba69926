import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { Context } from '../../runtime/context.ts';
import { readEnv, wholeNumber, type Settings } from '../../runtime/settings.ts';
import { StartupError } from '../../runtime/startup-error.ts';
import type { UpstreamSettings } from '../../runtime/upstream/upstream.ts';
import type { ApnsSettings } from './apns.ts';
import type { ExpoSettings } from './expo.ts';
import type { FcmSettings } from './fcm.ts';
import type { WebPushSettings } from './web-push.ts';

/** Plain data, which can be handed to another thread. */
export interface ServiceSettings {
  upstream: UpstreamSettings;
  expo: ExpoSettings;
  webPush: WebPushSettings;
  fcm: FcmSettings | undefined;
  apns: ApnsSettings | undefined;
}

const rate = wholeNumber(1, 100_000_000);

/** The error quotes neither the file nor its path, where a key may have been pasted. */
function secretFile<Secret>(expected: string, read: (text: string) => Secret): z.ZodType<Secret, string> {
  return z.string().transform((path, context) => {
    try {
      return read(readFileSync(path, 'utf8'));
    } catch (error) {
      const { syscall, code } = error as NodeJS.ErrnoException;
      const found = syscall
        ? `user ${process.getuid?.()} cannot read that (${code})`
        : 'that file holds something else';
      context.addIssue({ code: 'custom', message: `expected the path of ${expected}, but ${found}` });
      return z.NEVER;
    }
  });
}

const ServiceAccount = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
});

const SETTINGS = {
  EXPO_ACCESS_TOKEN: z.string().optional(),
  EXPO_PUSHES_PER_SECOND: rate.default(600),
  FCM_SERVICE_ACCOUNT_FILE: secretFile("a service account's JSON key", (text) => {
    const { project_id, client_email, private_key } = ServiceAccount.parse(JSON.parse(text));
    return { projectId: project_id, clientEmail: client_email, privateKey: createPrivateKey(private_key) };
  }).optional(),
  FCM_PUSHES_PER_SECOND: rate.default(10_000),
  APNS_KEY_FILE: secretFile('a .p8 key', createPrivateKey).optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_BUNDLE_ID: z.string().optional(),
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
  APNS_PUSHES_PER_SECOND: rate.default(10_000),
  WEB_PUSHES_PER_SECOND: rate.default(1000),
  IOS_CRITICAL_ALERTS: z.stringbool().default(false),
};

/** Push services want a way to reach the sender, as a mailto: or https: address. */
function contactOf({ contact, publicUrl }: Settings): string {
  if (contact && z.email().safeParse(contact).success) return `mailto:${contact}`;
  const usable = [contact, publicUrl].find((address) => address && /^(https:\/\/|mailto:)\S+$/.test(address));
  return usable ?? 'mailto:operator@example.org';
}

function apnsOf(env: z.infer<z.ZodObject<typeof SETTINGS>>): ApnsSettings | undefined {
  const { APNS_KEY_FILE: key, APNS_KEY_ID: keyId, APNS_TEAM_ID: teamId, APNS_BUNDLE_ID: bundleId } = env;
  if (!(key ?? keyId ?? teamId ?? bundleId)) return undefined;
  if (!(key && keyId && teamId && bundleId))
    throw new StartupError('APNs needs all of APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID and APNS_BUNDLE_ID.');
  return {
    key,
    keyId,
    teamId,
    bundleId,
    environment: env.APNS_ENVIRONMENT,
    perSecond: env.APNS_PUSHES_PER_SECOND,
    criticalAlerts: env.IOS_CRITICAL_ALERTS,
  };
}

export function readServiceSettings(context: Context): ServiceSettings {
  const { mode, mirror, contact, publicUrl } = context.settings;
  // A drill never holds real credentials.
  const env = readEnv(mode === 'drill' ? {} : context.env, SETTINGS);
  const account = env.FCM_SERVICE_ACCOUNT_FILE;
  return {
    upstream: { mirror, contact, publicUrl },
    expo: {
      accessToken: env.EXPO_ACCESS_TOKEN,
      perSecond: env.EXPO_PUSHES_PER_SECOND,
      criticalAlerts: env.IOS_CRITICAL_ALERTS,
    },
    webPush: { contact: contactOf(context.settings), perSecond: env.WEB_PUSHES_PER_SECOND },
    fcm: account && { ...account, perSecond: env.FCM_PUSHES_PER_SECOND },
    apns: apnsOf(env),
  };
}
