import { DAY, MINUTE, SECOND } from '@storm/core/time';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { lowData, onboarded } from '@/data/preferences.ts';
import { saveHeldValues } from '@/data/saved-value.ts';
import { keepServerData } from '@/data/server-data.ts';
import { useEvacuationPacks } from '@/features/evacuation-report/offline-packs.ts';
import { keepFeeds } from '@/features/feeds/feed-data.ts';
import { keepForecasts } from '@/features/forecast/use-forecast.ts';
import { usePushes } from '@/features/notifications/use-pushes.ts';
import { followGps } from '@/features/places/gps-place.ts';
import { useHurricaneMemory } from '@/features/prepare/hurricane-memory.ts';
import { keepLastRadar } from '@/features/radar/radar-data.ts';
import { STATIONS } from '@/features/radio/stations.ts';
import { keepWater } from '@/features/water/water-data.ts';
import { keepAppOffline } from '@/platform/install';
import { useErrorReports } from './error-reports.ts';
import { useKeptPreview } from './preview/use-preview';

const FIRST_PACK_AFTER_MS = 2 * SECOND;
const PACK_EVERY_MS = 5 * MINUTE;
const LOW_DATA_STATIONS_MS = 7 * DAY;

function keepForOffline(): void {
  void keepServerData({ ...STATIONS, ...(lowData.get() && { refreshMs: LOW_DATA_STATIONS_MS }) });
  if (!lowData.get()) keepAppOffline();
  if (!lowData.get()) keepFeeds();
  if (!lowData.get()) keepForecasts();
  void keepLastRadar();
  void keepWater();
}

/** What the app does without being asked. It shows nothing, and loads after the first screen. */
export function Upkeep(): null {
  const [isOnboarded, isLowData] = [useAtomValue(onboarded.atom), useAtomValue(lowData.atom)];
  useErrorReports();
  useKeptPreview();
  usePushes();
  useEvacuationPacks();
  useHurricaneMemory();
  useEffect(() => followGps(), []);
  useEffect(() => {
    // Freeing space means leaving the app and coming back.
    const watching = AppState.addEventListener('change', () => void saveHeldValues());
    return () => watching.remove();
  }, []);
  useEffect(() => {
    if (!isOnboarded) return;
    const timers = [
      setTimeout(keepForOffline, FIRST_PACK_AFTER_MS),
      setInterval(keepForOffline, PACK_EVERY_MS),
    ];
    return () => timers.forEach(clearInterval);
  }, [isOnboarded, isLowData]);
  return null;
}
