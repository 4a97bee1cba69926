import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { boundsAround } from '@storm/core/geo/geometry';
import { Registration } from '@storm/core/push/registration';
import { defineKind } from './define.ts';
import { LAYERS } from './devices/grid.ts';
import type { PushContext } from './context.ts';
import type { Push } from './notice.ts';
import { collect } from './providers/mailbox.ts';

const PERCH = { id: 'canary', name: 'Canary', lat: 27.95, lon: -82.46 };
const LOOK_EVERY_MS = 50;

/** The canary is a phone on a layer of the grid that only its own kind of notice reads, and it reads no other. */
export function canaryOf(context: PushContext): Push['canary'] {
  const { db, devices, clock } = context;
  const send = defineKind<null>(context, 'canary', {
    locate: () => ({ nearby: { boxes: [boundsAround(PERCH, 1)], covers: () => true } }),
    word: () => ({ title: 'Canary', body: 'The push pipeline works.' }),
  });
  return async (signal) => {
    // One for each run, so that two processes never empty each other's mailbox. No route accepts such a token.
    const id = `canary:${randomUUID()}`;
    const pushToken = `mailbox:${id}`;
    await devices.save(Registration.parse({ pushToken, locations: [PERCH] }), 'mailbox', LAYERS.canary);
    try {
      const startedAt = performance.now();
      await send({ id, about: null, label: 'Canary' });
      while (!(await collect(db, pushToken, clock.now())).some(({ data }) => data.alertId === id)) {
        await sleep(LOOK_EVERY_MS, undefined, { signal });
      }
      return performance.now() - startedAt;
    } finally {
      await devices.removeToken(pushToken);
    }
  };
}
