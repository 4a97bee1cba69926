import { EventReply } from '@storm/core/alerts/status';
import type { LatLon } from '@storm/core/geo/point';
import { pointQuery } from '@/data/api.ts';
import { useServerData, type ServerData } from '@/data/server-data.ts';
import { ALERTS_REFRESH_MS } from '@/features/alerts/status.ts';

export interface EventWanted {
  eventKey: string;
  point: LatLon | undefined;
  /** The message that was tapped on the map, in case the finger was just outside its edge. */
  messageId?: string;
}

/** An event's present message with its outline, or how it ended. */
export function useEvent(
  { eventKey, point, messageId }: EventWanted,
  enabled = true,
): ServerData<EventReply> {
  const query = [
    `key=${encodeURIComponent(eventKey)}`,
    point && pointQuery(point),
    messageId && `id=${encodeURIComponent(messageId)}`,
  ];
  const path = `/alerts/event?${query.filter(Boolean).join('&')}`;
  return useServerData(
    { path, schema: EventReply, refreshMs: ALERTS_REFRESH_MS, cacheAs: false },
    { enabled },
  );
}
