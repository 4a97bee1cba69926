import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { PUSH_KINDS, PushKind } from '@storm/core/push/kinds';
import { ProviderName } from '@storm/core/push/registration';
import { DAY, HOUR } from '@storm/core/time';
import type { PushContext } from './context.ts';

/** A phone may sleep through the winter and must still be warned in the next hurricane season. */
export const SILENT_DEVICE_MS = 550 * DAY;
/** Long enough for a correction to find its recipients, and over before an event's number is used again. */
export const LEDGER_MS = 14 * DAY;
/** Radar notices are bulky and come every minute, and nothing refers back to them. */
const CAPPED_KINDS = PushKind.options.filter((kind) => PUSH_KINDS[kind].frequencyCap);
const LONGEST_EXPO_SECONDS = 60;

export async function clearOld({ db, devices, clock, jobs }: PushContext): Promise<void> {
  const now = clock.now();
  const silent = db
    .selectFrom('push_devices')
    .select('id')
    .where('provider', 'in', ProviderName.options)
    .where('seen_at', '<', now - SILENT_DEVICE_MS)
    .limit(100);
  for (let rows; (rows = await silent.execute()).length; await yieldToEventLoop()) {
    if (jobs.signal.aborted) return;
    await devices.remove(
      rows.map(({ id }) => id),
      now - SILENT_DEVICE_MS,
    );
  }
  // Every registration marks its profiles as used, so these belonged to phones that are gone.
  await db
    .deleteFrom('push_profiles')
    .where('used_at', '<', now - SILENT_DEVICE_MS - DAY)
    .execute();
  await db.deleteFrom('push_mailbox').where('expires_at', '<', now).execute();

  const longAgo = now - LEDGER_MS;
  const recent = db.selectFrom('push_notices').select('event_key').where('expires_at', '>=', longAgo);
  await db
    .deleteFrom('push_events')
    .where('active_at', '<', longAgo)
    .where('key', 'not in', recent)
    .execute();
  await db
    .deleteFrom('push_notices')
    .where((is) =>
      is.or([
        is('expires_at', '<', longAgo),
        is('kind', 'in', CAPPED_KINDS).and('expires_at', '<', now - HOUR),
        // A summary holds the names of people's places.
        is('kind', '=', 'summary').and('created_at', '<', now - HOUR),
      ]),
    )
    .where('id', 'not in', db.selectFrom('push_batches').select('notice_id'))
    .where(
      'id',
      'not in',
      db.selectFrom('push_rechecks').select('notice_id').where('notice_id', 'is not', null),
    )
    .execute();
}

export async function weighExpoAudience({ db, providers, metrics, log }: PushContext): Promise<void> {
  const { phones } = await db
    .selectFrom('push_devices')
    .select(({ fn }) => fn.countAll<number>().as('phones'))
    .where('provider', '=', 'expo')
    .executeTakeFirstOrThrow();
  const seconds = Math.ceil(phones / providers.get('expo')!.perSecond);
  metrics.expoAudienceSeconds.set(seconds);
  if (seconds <= LONGEST_EXPO_SECONDS) return;
  log.warn(
    { phones, seconds },
    "A warning to every Expo token would take over a minute at Expo's rate. Set up FCM and APNs.",
  );
}
