import { UNAVAILABLE, type Freshness } from '@storm/core/freshness';
import { MINUTE, SECOND, toInstant } from '@storm/core/time';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { createContext, use, useMemo } from 'react';
import { callServer, type ApiRequest } from './api.ts';
import { deviceNow, deviceNowAtom, now } from './clock.ts';
import { queryClient } from './query-client.ts';
import { cachedReply, cacheReply } from './reply-cache.ts';
import { noteTrouble } from './trouble.ts';

export interface ServerQuery<Reply> extends ApiRequest<Reply> {
  refreshMs: number;
  /** Coming back to the app or the screen asks again only once `refreshMs` has passed. Never for warnings. */
  seldomChanges?: true;
  /**
   * The slot of the offline copy, the path by default. Requests that share a slot show each other's last reply
   * until their own arrives, so share one only where that cannot mislead. False keeps no copy.
   */
  cacheAs?: string | false;
}

export interface ServerData<Reply> {
  /** The latest reply, from the offline copy if need be. */
  data: Reply | undefined;
  /**
   * The reply's own freshness, lowered to `stale` when the phone's copy is old or cannot be renewed.
   * Say that nothing is in effect only when it is `fresh`.
   */
  freshness: Freshness;
  /** The last attempt did not reach the server. */
  offline: boolean;
  /** A request is under way and there is nothing current to show yet. */
  loading: boolean;
  refresh(): Promise<unknown>;
}

const OFFLINE_RETRY_MS = 15 * SECOND;
const SOURCE_RETRY_MS = 30 * SECOND;
/** A server that has just started has its data within moments. */
const FIRST_DATA_RETRY_MS = 3 * SECOND;

const freshnessIn = (reply: unknown): Freshness | undefined =>
  (reply as { freshness?: Freshness })?.freshness;

function optionsFor<Reply>({ refreshMs, seldomChanges, cacheAs, ...request }: ServerQuery<Reply>) {
  const slot = cacheAs ?? request.path;
  const copy = (): ReturnType<typeof cachedReply> => (slot ? cachedReply(slot) : undefined);
  const currentForMs = seldomChanges ? refreshMs : Math.min(refreshMs, 30 * SECOND);
  return queryOptions({
    queryKey: ['server', request.path, request.body],
    async queryFn(): Promise<Reply> {
      const reply = await callServer(request).catch((error: unknown) => {
        noteTrouble('server', request.path, error);
        throw error;
      });
      const state = freshnessIn(reply)?.state;
      if (state === 'stale') noteTrouble('source', request.path);
      // A server with nothing must not wipe out what this phone already knows.
      const kept =
        state === 'unavailable'
          ? request.schema.safeParse(JSON.parse(copy()?.json ?? 'null')).data
          : undefined;
      if (kept && freshnessIn(kept)?.checkedAt)
        return { ...kept, freshness: { ...freshnessIn(kept), state: 'stale' } };
      if (slot) void cacheReply({ key: slot, json: JSON.stringify(reply), stamp: deviceNow() });
      return reply;
    },
    // A copy from an older release that no longer fits the schema is simply fetched again.
    initialData: () => request.schema.safeParse(JSON.parse(copy()?.json ?? 'null')).data,
    initialDataUpdatedAt: () => copy()?.stamp,
    staleTime: ({ state }) => (state.dataUpdateCount ? currentForMs : 0),
    // A warning can be issued in the few seconds that the app was away.
    refetchOnWindowFocus: refreshMs < MINUTE ? 'always' : true,
    refetchInterval({ state }) {
      if (state.status === 'error') return Math.min(refreshMs, OFFLINE_RETRY_MS);
      const source = freshnessIn(state.data)?.state ?? 'fresh';
      if (source === 'unavailable' && state.dataUpdateCount < 10) return FIRST_DATA_RETRY_MS;
      return source === 'fresh' ? refreshMs : Math.min(refreshMs, SOURCE_RETRY_MS);
    },
  });
}

/** False inside a tab that stays mounted behind another screen. */
export const InFrontContext = createContext(true);

/** Shows the offline copy at once, then keeps it current while its screen is in front. */
export function useServerData<Reply>(query: ServerQuery<Reply>, { enabled = true } = {}): ServerData<Reply> {
  const { data, dataUpdatedAt, errorUpdatedAt, isFetching, refetch } = useQuery({
    ...optionsFor(query),
    enabled: use(InFrontContext) && enabled,
  });
  const offline = errorUpdatedAt > 0 && errorUpdatedAt >= dataUpdatedAt;
  const outdated = useAtomValue(deviceNowAtom) - dataUpdatedAt > query.refreshMs + MINUTE;
  return useMemo(() => {
    const receivedAt = toInstant(dataUpdatedAt + now() - deviceNow());
    const own =
      data === undefined ? UNAVAILABLE : (freshnessIn(data) ?? { state: 'fresh', checkedAt: receivedAt });
    const freshness: Freshness =
      own.state === 'fresh' && (offline || outdated) ? { ...own, state: 'stale' } : own;
    const loading = isFetching && !offline && (data === undefined || outdated);
    return { data: data as Reply | undefined, freshness, offline, loading, refresh: refetch };
  }, [data, dataUpdatedAt, offline, outdated, isFetching, refetch]);
}

/** Renews the offline copy without a screen, unless it is younger than `refreshMs`. Never rejects. */
export function keepServerData<Reply>(query: ServerQuery<Reply>): Promise<void> {
  return queryClient.prefetchQuery({ ...optionsFor(query), staleTime: query.refreshMs });
}
