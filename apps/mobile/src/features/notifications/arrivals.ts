import type { PushMessage } from '@storm/core/push/message';
import { MINUTE } from '@storm/core/time';
import { notificationStrings } from '@storm/strings/notifications';
import { atom, getDefaultStore } from 'jotai';
import { z } from 'zod';
import { deviceNow, now } from '@/data/clock.ts';
import { language } from '@/data/preferences.ts';
import { queryClient } from '@/data/query-client.ts';
import { savedValue } from '@/data/saved-value.ts';
import type { Status } from '@/features/alerts/status.ts';
import type { PushChannel, Unsubscribe } from '@/platform/push/channel.ts';
import { deviceChannel, tray } from '@/platform/push/device';
import { showToast } from '@/ui/toast.tsx';
import { openPush } from './open-push.ts';

const MOST_REMEMBERED = 50;
/** A list must be this much newer than a push to prove that the push's alert is over. */
const NEWER_BY_MS = 2 * MINUTE;

const store = getDefaultStore();

/** The pushes that came while the app was open, newest first. */
export const arrivalsAtom = atom<PushMessage[]>([]);

/** From a test that was lost or could not be sent until any push comes. It is kept, since a restart proves nothing. */
export const hasFailedTest = savedValue({ key: 'failed-test-push', schema: z.boolean(), initial: false });

export function receivePushes(channel: PushChannel): Unsubscribe {
  let toastedAt = 0;
  return channel.onMessage((message) => {
    const earlier = store.get(arrivalsAtom);
    if (earlier.some(({ data }) => data.pushId === message.data.pushId)) return;
    store.set(arrivalsAtom, [message, ...earlier].slice(0, MOST_REMEMBERED));
    if (hasFailedTest.get()) void hasFailedTest.set(false);
    void queryClient.invalidateQueries({ queryKey: ['server'] }, { cancelRefetch: false });
    // The system has shown a real push already.
    if (channel === deviceChannel) return;
    tray.show(message, language.get()).catch(() => {});
    // Of several that come together, the first is the most urgent.
    if (deviceNow() - toastedAt < 100) return;
    toastedAt = deviceNow();
    showToast(message.title, {
      label: notificationStrings[language.get()].open,
      onPress: () => openPush(message.data),
    });
  });
}

/** Takes the notifications of alerts that are over off the lock screen. */
export async function dismissLeftovers({ alerts, freshness, localAlerts, locations }: Status): Promise<void> {
  if (freshness.state !== 'fresh' || !freshness.checkedAt || locations.some(({ partial }) => partial)) return;
  const checkedAt = Date.parse(freshness.checkedAt) + deviceNow() - now();
  await tray.dismiss(({ kind, eventKey }, shownAt) => {
    if (shownAt + NEWER_BY_MS >= checkedAt) return false;
    // A summary does not say which events it stands for.
    if (kind === 'summary') return localAlerts === 'fresh' && !alerts.length;
    const isProven = localAlerts === 'fresh' || !eventKey.startsWith('local.');
    return kind === 'alert' && isProven && !alerts.some((alert) => alert.eventKey === eventKey);
  });
}
