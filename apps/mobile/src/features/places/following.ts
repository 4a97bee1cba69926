import { AppState } from 'react-native';
import { language } from '@/data/preferences.ts';
import { queryClient } from '@/data/query-client.ts';
import { isFollowing, resumeFollowing, startFollowing, stopFollowing } from '@/platform/push/background';

/** Asked of the system again on every resume, since its settings can end it. */
export const FOLLOWING = { queryKey: ['following'], queryFn: isFollowing };

export const checkFollowing = (): Promise<boolean> => queryClient.fetchQuery(FOLLOWING).catch(() => false);

/** Turns background tracking on or off. Resolves to whether it is now on. */
export async function follow(wanted: boolean): Promise<boolean> {
  await (wanted ? startFollowing(language.get()) : stopFollowing()).catch(() => {});
  return checkFollowing();
}

/** Brings tracking back to full strength whenever the app comes to the front. Returns a function that stops it. */
export function keepFollowing(): () => void {
  function resume(): void {
    if (AppState.currentState !== 'background') resumeFollowing(language.get()).catch(() => {});
  }
  const changes = AppState.addEventListener('change', (state) => state === 'active' && resume());
  resume();
  return () => changes.remove();
}
