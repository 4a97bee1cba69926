import { decide, type Pushable } from '@storm/core/push/decision';
import { rulesAt } from '@storm/core/push/registration';
import { Instant } from '@storm/core/time';
import { atom } from 'jotai';
import { Platform } from 'react-native';
import { z } from 'zod';
import { knownServer, now } from '@/data/clock.ts';
import { savedPlaces } from '@/data/saved-places.ts';
import { savedValue } from '@/data/saved-value.ts';
import type { PushChannel } from '@/platform/push/channel.ts';
import { deviceChannel } from '@/platform/push/device';
import { registrationOf } from './choices.ts';
import { LOCAL_TOKEN, localChannel } from './local-channel.ts';
import { mailboxChannel } from './mailbox-channel.ts';

/** What the server last confirmed. */
export const registered = savedValue({
  key: 'registration',
  schema: z
    .object({
      pushToken: z.string(),
      locationIds: z.array(z.string()),
      prefsHash: z.string(),
      updatedAt: Instant,
      phoneCode: z.string(),
      /** The phone that registered. Release 0.1.0 did not note it. */
      deviceId: z.string().optional(),
    })
    .nullable(),
  initial: null,
});

function placeWanting(pushable: Pushable): string | undefined {
  const registration = registrationOf(LOCAL_TOKEN);
  return savedPlaces
    .get()
    .find(({ id, timeZone }) => decide(pushable, rulesAt(registration, id, timeZone), now()).send)?.id;
}

const local = localChannel(placeWanting);
const mailbox = mailboxChannel(() => registered.get()?.pushToken);

/** Undefined until the app has heard what kind of server it has. */
export const channelAtom = atom((get): PushChannel | undefined => {
  const mode = get(knownServer.atom)?.mode;
  if (process.env.EXPO_PUBLIC_PUSH_CHANNEL === 'local') return local;
  if (mode === 'drill' || (mode === 'replay' && Platform.OS === 'web')) return mailbox;
  return mode && deviceChannel;
});
