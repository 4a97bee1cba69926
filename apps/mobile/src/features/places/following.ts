import { language } from '@/data/preferences.ts';
import { queryClient } from '@/data/query-client.ts';
import { isFollowing, startFollowing, stopFollowing } from '@/platform/push/background';

/** Asked of the system again on every resume, since its settings can end it. */
export const FOLLOWING = { queryKey: ['following'], queryFn: isFollowing };

export const checkFollowing = (): Promise<boolean> => queryClient.fetchQuery(FOLLOWING).catch(() => false);

/** Turns background tracking on or off. Resolves to whether it is now on. */
export async function follow(wanted: boolean): Promise<boolean> {
  await (wanted ? startFollowing(language.get()) : stopFollowing()).catch(() => {});
  return checkFollowing();
}
