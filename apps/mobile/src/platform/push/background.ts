import type { Language } from '@storm/core/language';
import type { Fix } from '@storm/core/places/place';
import { MINUTE } from '@storm/core/time';
import { followMeStrings } from '@storm/strings/follow-me';
import * as BackgroundTask from 'expo-background-task';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { fixOf } from '@/platform/location';

const [REFRESH_TASK, FOLLOW_TASK] = ['refresh-alerts', 'follow-me'];

export interface BackgroundWork {
  refresh(): Promise<void>;
  moved(to: Fix): Promise<void>;
}

/** Call it while the bundle loads, since the system starts the app for a task without any screen. */
export function defineBackgroundWork({ refresh, moved }: BackgroundWork): void {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(REFRESH_TASK, () =>
    refresh().then(
      () => Success,
      () => Failed,
    ),
  );
  TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(FOLLOW_TASK, async ({ data }) => {
    const latest = data?.locations?.at(-1);
    if (latest) await moved(fixOf(latest));
  });
}

/** Fifteen minutes is the least that can be asked for. The system decides when it really runs. */
export async function scheduleRefresh(): Promise<void> {
  await BackgroundTask.registerTaskAsync(REFRESH_TASK, { minimumInterval: 15 });
}

export const canFollow: boolean = true;

/** The permission can be taken away in the system's settings while the task stays. */
export async function isFollowing(): Promise<boolean> {
  return (
    (await Location.getBackgroundPermissionsAsync()).granted &&
    Location.hasStartedLocationUpdatesAsync(FOLLOW_TASK)
  );
}

/** Asks for permission if need be, and does nothing if it is refused. */
export async function startFollowing(language: Language): Promise<void> {
  if (!(await Location.requestForegroundPermissionsAsync()).granted) return;
  if ((await Location.requestBackgroundPermissionsAsync()).granted) await startUpdates(language);
}

/**
 * After a reboot or an update, Android brings the task back without its foreground service, which only an app that is
 * in front may start. The task still counts as started, and starting it again mends it.
 */
export async function resumeFollowing(language: Language): Promise<void> {
  if (await isFollowing()) await startUpdates(language);
}

async function startUpdates(language: Language): Promise<void> {
  const { title, running } = followMeStrings[language];
  await Location.startLocationUpdatesAsync(FOLLOW_TASK, {
    accuracy: Location.Accuracy.Balanced,
    distanceInterval: 1000,
    timeInterval: MINUTE,
    // iOS would not resume by itself after a pause.
    pausesUpdatesAutomatically: false,
    // Without this, Android gives a closed app only a few fixes an hour.
    foregroundService: { notificationTitle: title, notificationBody: running },
  });
}

export async function stopFollowing(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(FOLLOW_TASK))
    await Location.stopLocationUpdatesAsync(FOLLOW_TASK);
}
