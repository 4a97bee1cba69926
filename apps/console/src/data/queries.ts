import type { ShapesReply } from '@storm/core/alerts/status';
import type { Desk, TrackedCell } from '@storm/core/console/desk';
import type { Needs, NamedSource } from '@storm/core/console/needs';
import type { InboxItem } from '@storm/core/console/order';
import type { PushProgress } from '@storm/core/push/progress';
import type { Session, Staff } from '@storm/core/console/staff';
import type { Update } from '@storm/core/console/update';
import type { Mode, ServerInfo } from '@storm/core/server-info';
import type { StormsReply } from '@storm/core/storms/storm';
import { MINUTE, SECOND } from '@storm/core/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { request, SESSION_PATH } from './api.ts';

export interface Health {
  /** Why warnings are not getting through, in sentences. */
  problems: string[];
  sources: Record<string, NamedSource>;
}

export function usePolled<Reply>(path: string, everyMs: number): UseQueryResult<Reply> {
  return useQuery({
    queryKey: [path],
    queryFn: () => request<Reply>(path),
    staleTime: everyMs,
    refetchInterval: everyMs,
    // A bulletin that waits for approval shows in the title of a tab that is not in front.
    refetchIntervalInBackground: true,
  });
}

export const useInfo = (): UseQueryResult<ServerInfo> => usePolled('/info', 15 * SECOND);
export const useSession = (): UseQueryResult<Session> => usePolled(SESSION_PATH, MINUTE);
export const useDesk = (): UseQueryResult<Desk> => usePolled('/console/api/desk', 3 * SECOND);
export const useNeeds = (): UseQueryResult<Needs> => usePolled('/console/api/needs', 3 * SECOND);
export const useInbox = (): UseQueryResult<InboxItem[]> => usePolled('/console/api/inbox', 5 * SECOND);
export const useUpdates = (): UseQueryResult<Update[]> => usePolled('/console/api/updates', 15 * SECOND);
export const usePushes = (): UseQueryResult<PushProgress[]> => usePolled('/console/api/pushes', SECOND);
export const useCells = (): UseQueryResult<TrackedCell[]> => usePolled('/console/api/cells', 15 * SECOND);
export const useHealth = (): UseQueryResult<Health> => usePolled('/health', 5 * SECOND);
export const useShapes = (): UseQueryResult<ShapesReply> => usePolled('/alerts/shapes', 15 * SECOND);
export const useStorms = (): UseQueryResult<StormsReply> => usePolled('/storms', 30 * SECOND);

/** For the pages behind the sign-in, which are not shown until the mode and the session are known. */
export const useMode = (): Mode => useInfo().data!.mode;
export const useStaff = (): Staff => useSession().data!.staff!;

/** For how long a query has failed to renew its data. */
export const unansweredMs = ({ dataUpdatedAt, errorUpdatedAt }: UseQueryResult): number =>
  Math.max(0, errorUpdatedAt - dataUpdatedAt);

/** By the server's clock, which in a replay is not the browser's. It goes on while the server is silent, so ages grow. */
export function useNow(): number {
  const info = useInfo();
  return Date.parse(info.data!.now) + unansweredMs(info);
}
