import { MINUTE } from '@storm/core/time';
import { shellStrings } from '@storm/strings/shell';
import { getDefaultStore } from 'jotai';
import { deviceNow } from '@/data/clock.ts';
import { fetchFailureAtom } from '@/data/fetch-failure.ts';
import { language } from '@/data/preferences.ts';
import { failedSaveAtom } from '@/data/saved-value.ts';
import { showToast } from '@/ui/toast.tsx';

/** Failures closer together than this are one outage. */
const OUTAGE_GAP_MS = 6 * MINUTE;

/** One toast for each outage, however many requests fail in it, and one for every failed save. */
export function toastFailures(): () => void {
  const store = getDefaultStore();
  const lastSeenAt = { server: -Infinity, source: -Infinity };
  const stops = [
    store.sub(failedSaveAtom, () => {
      const { saveHeld, saveFailed } = shellStrings[language.get()];
      showToast(store.get(failedSaveAtom)!.isHeld ? saveHeld : saveFailed);
    }),
    store.sub(fetchFailureAtom, () => {
      const { kind } = store.get(fetchFailureAtom)!;
      if (deviceNow() - lastSeenAt[kind] > OUTAGE_GAP_MS)
        showToast(shellStrings[language.get()].fetchFailures[kind]);
      lastSeenAt[kind] = deviceNow();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
