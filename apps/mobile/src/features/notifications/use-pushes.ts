import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { useStatus } from '@/features/alerts/status.ts';
import { keepFollowing } from '@/features/places/following.ts';
import { scheduleRefresh } from '@/platform/push/background';
import { tray } from '@/platform/push/device';
import { dismissLeftovers, receivePushes } from './arrivals.ts';
import { channelAtom } from './channels.ts';
import { openPush } from './open-push.ts';
import { keepRegistered } from './registration.ts';

/** Keeps the device registered and acts on its pushes. */
export function usePushes(): void {
  const channel = useAtomValue(channelAtom);
  const { data: status } = useStatus();
  useEffect(() => keepRegistered(), []);
  useEffect(() => keepFollowing(), []);
  useEffect(() => channel && receivePushes(channel), [channel]);
  useEffect(() => tray.onTap((data) => void openPush(data)), []);
  // A phone may forbid background work or reading its tray. Pushes depend on neither.
  useEffect(() => void scheduleRefresh().catch(() => {}), []);
  useEffect(() => void (status && dismissLeftovers(status).catch(() => {})), [status]);
}
