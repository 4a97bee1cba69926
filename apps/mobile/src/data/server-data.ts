import { UNAVAILABLE, type Freshness } from '@storm/core/freshness';
import { MINUTE, SECOND, toInstant } from '@storm/core/time';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { createContext, use, useMemo } from 'react';
import { callServer, type ApiRequest } from './api.ts';
import { busyForMs, ServerBusy } from './busy.ts';
import { deviceNow, isAhead, now, useDeviceTick } from './clock.ts';
import { noteFetchFailure } from './fetch-failure.ts';
import { queryClient } from './query-client.ts';
import { cachedReply, cacheReply, readReply } from './reply-cache.ts';

export interface ServerQuery<Reply> extends ApiRequest<Reply> {
  refreshMs: number;
  /** Coming back to the app or the screen asks again only once `refreshMs` has passed. Never for warnings. */
  seldomChanges?: true;
  /** No warning rests on its source, so a failure there raises no toast. Say so where the data is shown. */
  isEveryday?: true;
  /** Whether a reply that has no data is the answer all the same, as for a place that no source covers. */
  isSettled?: (reply: Reply) => boolean;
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
  /** The server turned the last attempt away for now. It is asked again as soon as it allows. */
  busy: boolean;
  /** One or the other, so make do with what the device holds. */
  unanswered: boolean;
  /** The data is the server's present answer and no saved copy, so what it says of its own sources holds. */
  isLive: boolean;
  /** A request is under way and there is nothing current to show yet. */
  loading: boolean;
  refresh(): Promise<unknown>;
}

const OFFLINE_RETRY_MS = 15 * SECOND;
const SOURCE_RETRY_MS = 30 * SECOND;
/** A server that has just started has its data within moments. */
const FIRST_DATA_RETRY_MS = 3 * SECOND;
const FIRST_DATA_TRIES = 10;
/** For a copy that no screen waits for. After these it is left to the next round of upkeep. */
const BUSY_RETRIES = 5;

const freshnessIn = (reply: unknown): Freshness | undefined =>
  (reply as { freshness?: Freshness })?.freshness;

/** In a copy that stands in for an answer, no part is fresh any more. */
const noLongerFresh = (_key: string, value: unknown): unknown => (value === 'fresh' ? 'stale' : value);

/** The query library would take a reply stamped in the future for current until that time came. */
const staleAfter = (ms: number, receivedAt: number): number => (isAhead(receivedAt) ? -Infinity : ms);

function optionsFor<Reply>(query: ServerQuery<Reply>) {
  const { refreshMs, seldomChanges, isEveryday, isSettled, cacheAs, ...request } = query;
  const sourceState = (reply: Reply | undefined): Freshness['state'] =>
    (reply && isSettled?.(reply) ? undefined : freshnessIn(reply)?.state) ?? 'fresh';
  const slot = cacheAs ?? request.path;
  const copy = (): ReturnType<typeof cachedReply> => (slot ? cachedReply(slot) : undefined);
  const currentForMs = seldomChanges ? refreshMs : Math.min(refreshMs, 30 * SECOND);
  return queryOptions({
    queryKey: ['server', request.path, request.body],
    async queryFn({ queryKey }): Promise<Reply> {
      const reply = await callServer(request).catch((error: unknown) => {
        if (!(error instanceof ServerBusy)) noteFetchFailure('server', request.path, error);
        throw error;
      });
      const state = sourceState(reply);
      const hasLasted = (queryClient.getQueryState(queryKey)?.dataUpdateCount ?? 0) >= FIRST_DATA_TRIES - 1;
      if (!isEveryday && (state === 'stale' || (state === 'unavailable' && hasLasted)))
        noteFetchFailure('source', request.path);
      // A server with nothing must not wipe out what this phone already knows.
      const kept =
        state === 'unavailable'
          ? request.schema.safeParse(JSON.parse(copy()?.json ?? 'null', noLongerFresh)).data
          : undefined;
      if (kept && freshnessIn(kept)?.checkedAt)
        return { ...kept, isKept: true, freshness: { ...freshnessIn(kept), state: 'stale' } };
      if (slot) void cacheReply({ key: slot, json: JSON.stringify(reply), stamp: deviceNow() });
      return reply;
    },
    // A copy from an older release that no longer fits the schema is simply fetched again.
    initialData: () => (slot ? readReply(slot, request.schema) : undefined),
    initialDataUpdatedAt: () => copy()?.stamp,
    staleTime: ({ state }) => staleAfter(state.dataUpdateCount ? currentForMs : 0, state.dataUpdatedAt),
    // A warning can be issued in the few seconds that the app was away.
    refetchOnWindowFocus: refreshMs < MINUTE ? 'always' : true,
    refetchInterval({ state }) {
      // An interval of 0 would never fire.
      if (state.status === 'error')
        return (busyForMs(request.path) ?? Math.min(refreshMs, OFFLINE_RETRY_MS)) || 1;
      const source = sourceState(state.data);
      if (source === 'unavailable' && state.dataUpdateCount < FIRST_DATA_TRIES) return FIRST_DATA_RETRY_MS;
      return source === 'fresh' ? refreshMs : Math.min(refreshMs, SOURCE_RETRY_MS);
    },
  });
}

/** False inside a tab that stays mounted behind another screen. */
export const InFrontContext = createContext(true);

/** Shows the offline copy at once, then keeps it current while its screen is in front. */
export function useServerData<Reply>(query: ServerQuery<Reply>, { enabled = true } = {}): ServerData<Reply> {
  const result = useQuery({ ...optionsFor(query), enabled: use(InFrontContext) && enabled });
  const { data, dataUpdatedAt, isError, errorUpdateCount, refetch } = result;
  // With no data, each new attempt clears the error. Times are not compared, because a clock can go back.
  const unanswered = isError || (data === undefined && errorUpdateCount > 0);
  const busy = unanswered && busyForMs(query.path) !== undefined;
  // The last tick is old just after a resume.
  const time = Math.max(useDeviceTick(), deviceNow());
  const outdated = time - dataUpdatedAt > query.refreshMs + MINUTE || isAhead(dataUpdatedAt, time);
  // Read last: the library renders again only for what was read, and most fetches change nothing as they start.
  const loading = !unanswered && (data === undefined || outdated) && result.isFetching;
  return useMemo(() => {
    const receivedAt = toInstant(dataUpdatedAt + now() - deviceNow());
    const own =
      data === undefined ? UNAVAILABLE : (freshnessIn(data) ?? { state: 'fresh', checkedAt: receivedAt });
    const freshness: Freshness =
      own.state === 'fresh' && (unanswered || outdated) ? { ...own, state: 'stale' } : own;
    const isLive = data !== undefined && !unanswered && !outdated && !(data as { isKept?: true }).isKept;
    const offline = unanswered && !busy;
    return {
      data: data as Reply | undefined,
      freshness,
      offline,
      busy,
      unanswered,
      isLive,
      loading,
      refresh: refetch,
    };
  }, [data, dataUpdatedAt, unanswered, busy, outdated, loading, refetch]);
}

/** Renews the offline copy without a screen, unless it is younger than `refreshMs`. Never rejects. */
export async function keepServerData<Reply>(
  query: ServerQuery<Reply>,
  retries = BUSY_RETRIES,
): Promise<void> {
  await queryClient.prefetchQuery({
    ...optionsFor(query),
    staleTime: ({ state }) => staleAfter(query.refreshMs, state.dataUpdatedAt),
  });
  const waitMs = busyForMs(query.path);
  if (waitMs && retries) setTimeout(() => void keepServerData(query, retries - 1), waitMs);
}
