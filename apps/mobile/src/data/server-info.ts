import { ServerInfo } from '@storm/core/server-info';
import { MINUTE, SECOND } from '@storm/core/time';
import { useQuery } from '@tanstack/react-query';
import { callServer } from './api.ts';
import { deviceNow, knownServer } from './clock.ts';
import { queryClient } from './query-client.ts';
import { forgetReplies } from './reply-cache.ts';
import { forgetWeather } from './weather-memory.ts';

async function followServer(): Promise<ServerInfo> {
  const askedAt = deviceNow();
  const info = await callServer({ path: '/info', schema: ServerInfo });
  const roundTripMs = deviceNow() - askedAt;
  const clockOffsetMs = Math.round(Date.parse(info.now) - askedAt - roundTripMs / 2);
  const known = knownServer.get();
  // One address can serve the drill today and live weather tomorrow. Neither may pass for the other.
  if (known && known.mode !== info.mode) {
    await forgetReplies();
    const isData = ({ queryKey }: { queryKey: readonly unknown[] }): boolean => queryKey[1] !== '/info';
    for (const query of queryClient.getQueryCache().getAll().filter(isData)) {
      query.setState({ data: undefined, dataUpdatedAt: 0, status: 'pending' });
    }
    await forgetWeather();
    void queryClient.invalidateQueries({ predicate: isData });
  }
  const drifted = !known || Math.abs(known.clockOffsetMs - clockOffsetMs) > 2 * SECOND + roundTripMs;
  if (drifted || known.mode !== info.mode) await knownServer.set({ mode: info.mode, clockOffsetMs });
  return info;
}

/** Keeps `knownServer` current, and tells whether the server reaches any source. */
export function useServerInfo(): ServerInfo | undefined {
  return useQuery({
    queryKey: ['server', '/info'],
    queryFn: followServer,
    refetchInterval: ({ state }) =>
      state.data?.reachesSources && !state.error && state.dataUpdateCount > 1 ? 5 * MINUTE : 15 * SECOND,
  }).data;
}
