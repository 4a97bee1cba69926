// What stands between a server that runs and one that the public can rely on.
import { existsSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { DAY, HOUR, SECOND } from '@storm/core/time';
import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { z } from 'zod';
import { RecentTraffic } from '../runtime/http/traffic.ts';
import { reasonOf } from '../runtime/polling/source.ts';
import type { Context } from '../runtime/context.ts';
import { readSettings, type Env } from '../runtime/settings.ts';
import { sqliteFileIn } from '../runtime/store/store.ts';
import { ageOfFileMs, dailyBackups } from './daily-backups.ts';

export interface Step {
  name: string;
  isReady: boolean;
  /** How it stands, or what to do. */
  detail: string;
}

const ready = (name: string, detail: string): Step => ({ name, isReady: true, detail });
const toDo = (name: string, detail: string): Step => ({ name, isReady: false, detail });
const couldNotCheck =
  (name: string) =>
  (error: unknown): Step =>
    toDo(name, `Could not check: ${reasonOf(error)}.`);

const FAILED_ABOVE = 'It failed. See its line above.';

/** A reply's date is in whole seconds, and takes a while to arrive. */
const CLOCK_TOLERANCE_MS = 30 * SECOND;

/** The server looks each hour whether today's is missing. */
const BACKUP_OVERDUE_MS = DAY + 2 * HOUR;

const RunningServer = z.object({ requests: RecentTraffic });

/** Asks the running server as a phone would. That request is among those that it then reports on. */
async function fromOutside({ settings: { publicUrl }, upstream }: Context, env: Env): Promise<Step[]> {
  const unchecked = (name: string): Step => toDo(name, 'Could not check without the public address.');
  const failing = (detail: string): Step[] => [
    toDo('Public address', detail),
    unchecked('TLS'),
    unchecked('Proxy trust'),
  ];
  if (!publicUrl) return failing('Set PUBLIC_URL to the address that people will use.');
  try {
    const { requests } = RunningServer.parse(await upstream.json(`${publicUrl}/health`));
    return [
      ready('Public address', `${publicUrl} answers.`),
      publicUrl.startsWith('https:')
        ? ready('TLS', 'Its certificate is trusted.')
        : toDo('TLS', 'Use an https:// address. Without it, browsers allow no GPS, push or offline start.'),
      requests.throughUntrustedProxy
        ? toDo('Proxy trust', 'Name your proxy in TRUST_PROXY, or all its users share one rate limit.')
        : ready('Proxy trust', 'Each user has their own rate limit.'),
    ];
  } catch (error) {
    const reason = error instanceof z.ZodError ? 'it is another site' : reasonOf(error);
    // Caddy serves only the path in its address, even if that is a lone slash.
    const advice = /\/\/.*\//.test(env.PUBLIC_URL ?? '')
      ? `Write PUBLIC_URL as ${new URL(publicUrl).origin}, with nothing after it.`
      : 'Start it, and check the name and ports 80 and 443.';
    return failing(`${publicUrl} did not answer as this server (${reason}). ${advice}`);
  }
}

async function clockStep({ upstream, clock }: Context): Promise<Step> {
  const reply = await upstream
    .request('https://api.weather.gov/', { headersOnly: true })
    .catch(() => undefined);
  const aheadMs = clock.wallNow() - Date.parse(reply?.headers.get('date') ?? '');
  if (Number.isNaN(aheadMs)) return toDo('Clock', 'Could not check: the weather service did not answer.');
  if (Math.abs(aheadMs) <= CLOCK_TOLERANCE_MS) return ready('Clock', "It agrees with the weather service's.");
  const offset = `${Math.round(Math.abs(aheadMs) / SECOND)} s ${aheadMs > 0 ? 'fast' : 'slow'}`;
  return toDo('Clock', `It is ${offset}, which moves the end of every warning. Turn on NTP.`);
}

/** The other two need no key, so are always set up. */
const KEYS = { fcm: 'FCM_SERVICE_ACCOUNT_FILE', apns: 'the four APNS_ settings' };
const PROVIDERS = {
  webpush: 'Web app pushes',
  fcm: 'Android app pushes',
  apns: 'iPhone app pushes',
  expo: "Expo's pushes",
};

const providerSteps = (working: ReadonlyMap<string, boolean>): Step[] =>
  Object.entries(PROVIDERS).map(([provider, name]) => {
    if (working.get(`push-${provider}`)) return ready(name, 'Set up.');
    if (working.has(`push-${provider}`)) return toDo(name, FAILED_ABOVE);
    return toDo(name, `Set ${KEYS[provider as keyof typeof KEYS]} before the store apps have 36,000 users.`);
  });

/** Reads the real store without opening it as a server does, which would migrate it ahead of an upgrade. */
async function countStaff(env: Env): Promise<number> {
  const { databaseUrl, dataDir } = readSettings(env);
  const query = 'select username from staff_accounts where disabled = 0 and password_hash is not null';
  if (databaseUrl) {
    const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
    await client.connect();
    return (await client.query(query).finally(() => client.end())).rows.length;
  }
  const store = new Sqlite(sqliteFileIn(dataDir), { readonly: true });
  try {
    return store.prepare(query).all().length;
  } finally {
    store.close();
  }
}

async function staffStep(env: Env): Promise<Step> {
  const name = 'Console staff';
  const { databaseUrl, dataDir } = readSettings(env);
  if (!databaseUrl && !existsSync(sqliteFileIn(dataDir)))
    return toDo(name, `There is no store in ${resolve(dataDir)}. Start the server, or give its DATA_DIR.`);
  return countStaff(env).then(
    (count) =>
      count
        ? ready(name, `${count} can sign in.`)
        : toDo(name, "Nobody can confirm a county's order. Run `accounts add`, and open its link."),
    couldNotCheck(name),
  );
}

async function backupStep(env: Env): Promise<Step> {
  const name = 'Backups';
  const backups = dailyBackups(env);
  if (!backups) return toDo(name, 'Set BACKUP_DIR.');
  const advice = 'The running server makes one each day, or logs why not under daily-backup.';
  const newest = backups.at(-1);
  if (!newest) return toDo(name, `BACKUP_DIR has none. ${advice}`);
  const ageMs = ageOfFileMs(newest);
  if (ageMs < BACKUP_OVERDUE_MS) return ready(name, `The newest is ${basename(newest)}.`);
  const age = ageMs < 2 * DAY ? 'over a day' : `${Math.floor(ageMs / DAY)} days`;
  return toDo(name, `The newest, ${basename(newest)}, is ${age} old. ${advice}`);
}

function alarmStep(working: ReadonlyMap<string, boolean>): Step {
  if (!working.has('operator-webhook'))
    return toDo('Alarm', 'Set OPERATOR_WEBHOOK, or nobody is told when warnings stop getting through.');
  return working.get('operator-webhook') ? ready('Alarm', 'Set up.') : toDo('Alarm', FAILED_ABOVE);
}

function policyStep({ OPERATOR_NAME, CONTACT }: Env): Step {
  const name = 'Privacy policy';
  if (!OPERATOR_NAME || !CONTACT)
    return toDo(name, 'Set OPERATOR_NAME and CONTACT, so that /privacy says who runs the service.');
  return /\bexample\.(org|com|net)\b/.test(CONTACT)
    ? toDo(name, `CONTACT is still ${CONTACT}. Give an address that you read.`)
    : ready(name, `/privacy names ${OPERATOR_NAME}.`);
}

/** `env` is the operator's own, and `working` says of each service that was called, by its line's name, whether it answered. */
export async function readiness(
  context: Context,
  env: Env,
  working: ReadonlyMap<string, boolean>,
): Promise<Step[]> {
  return [
    ...(await fromOutside(context, env)),
    await clockStep(context),
    ...providerSteps(working),
    await staffStep(env),
    await backupStep(env).catch(couldNotCheck('Backups')),
    alarmStep(working),
    policyStep(env),
    toDo(
      'IPAWS agreement',
      "We cannot check this. FEMA's IPAWS office asks users of its feed to sign a free memorandum of agreement.",
    ),
  ];
}

export function readinessLines(steps: readonly Step[]): string[] {
  const part = (heading: string, isReady: boolean): string[] => {
    const own = steps.filter((step) => step.isReady === isReady);
    return own.length
      ? ['', heading, ...own.map(({ name, detail }) => `  ${name.padEnd(20)} ${detail}`)]
      : [];
  };
  return [...part('Ready', true), ...part('To do', false)];
}
