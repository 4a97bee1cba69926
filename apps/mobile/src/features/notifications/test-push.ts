import { SECOND } from '@storm/core/time';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getDefaultStore } from 'jotai';
import { z } from 'zod';
import { callServer } from '@/data/api.ts';
import { ServerBusy } from '@/data/busy.ts';
import { deviceNow } from '@/data/clock.ts';
import { arrivalsAtom, hasFailedTest } from './arrivals.ts';
import { channelAtom, registered } from './channels.ts';
import { syncRegistration } from './registration.ts';

const TIMEOUT_MS = 30 * SECOND;

export type TestResult =
  { outcome: 'arrived'; afterMs: number } | { outcome: 'lost' | 'unsent' | 'too-often' | 'replayed' };

const store = getDefaultStore();

/** The push can overtake the reply to the request for it. */
function arrivalOf(alertId: string): Promise<boolean> {
  return new Promise((resolve) => {
    function finish(arrived: boolean): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(arrived);
    }
    function look(): void {
      if (store.get(arrivalsAtom).some(({ data }) => data.alertId === alertId)) finish(true);
    }
    const timer = setTimeout(() => finish(false), TIMEOUT_MS);
    const unsubscribe = store.sub(arrivalsAtom, look);
    look();
  });
}

async function sendTestPush(): Promise<TestResult> {
  const replay = store.get(channelAtom)?.replay;
  replay?.();
  if (replay) return { outcome: 'replayed' };
  if (!(await syncRegistration({ force: true }))) return { outcome: 'unsent' };
  const startedAt = deviceNow();
  try {
    const body = { pushToken: registered.get()?.pushToken };
    const { alertId } = await callServer({
      path: '/devices/test',
      body,
      schema: z.object({ alertId: z.string() }),
    });
    return (await arrivalOf(alertId))
      ? { outcome: 'arrived', afterMs: deviceNow() - startedAt }
      : { outcome: 'lost' };
  } catch (error) {
    return { outcome: error instanceof ServerBusy && error.status === 429 ? 'too-often' : 'unsent' };
  }
}

/** A real round trip: through the server's queue and the push service, back to this device. */
export function useTestPush(): UseMutationResult<TestResult, Error, void> {
  return useMutation({
    mutationFn: sendTestPush,
    onSuccess: ({ outcome }) => (outcome === 'lost' || outcome === 'unsent') && hasFailedTest.set(true),
  });
}
