import { SECOND } from '@storm/core/time';
import { deviceOf } from '../devices/grid.ts';
import type { PushContext } from '../context.ts';
import type { Recipient } from '../matching/rechecks.ts';
import type { StoredNotice } from '../notices.ts';
import type { Undelivered } from './undelivered.ts';

/** The pushes of one notice whose tokens a provider did not accept. */
export interface Rejections {
  /** Undefined once it has been cleared away. */
  notice: StoredNotice | undefined;
  gone: Recipient[];
  refused: Recipient[];
}

const devicesOf = (recipients: Recipient[]): number[] => recipients.map(({ place }) => deviceOf(place));

/**
 * Forgets the tokens that are gone and marks those that were refused. A phone that has registered since `sentAt` may
 * have a new token, so it is spared and is still owed its push: the result tells which of some rejections those are.
 */
export async function heedRejections(
  { devices, clock }: PushContext,
  all: Rejections[],
  sentAt: number,
): Promise<(rejections: Rejections) => Undelivered[]> {
  const gone = devicesOf(all.flatMap((rejections) => rejections.gone));
  const refused = devicesOf(all.flatMap((rejections) => rejections.refused));
  await devices.remove(gone, sentAt);
  await devices.markRefused(refused, sentAt);
  const spared = await devices.seenAfter([...gone, ...refused], sentAt);
  return ({ notice, ...rejected }) => {
    const recipients = [...rejected.gone, ...rejected.refused].filter(({ place }) =>
      spared.has(deviceOf(place)),
    );
    return notice && recipients.length ? [{ notice, recipients, recheckAt: clock.now() + SECOND }] : [];
  };
}
