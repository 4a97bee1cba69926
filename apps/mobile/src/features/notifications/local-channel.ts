import type { Pushable } from '@storm/core/push/decision';
import type { PushMessage } from '@storm/core/push/message';
import { notificationStrings } from '@storm/strings/notifications';
import { deviceNow } from '@/data/clock.ts';
import { language } from '@/data/preferences.ts';
import type { PushChannel } from '@/platform/push/channel.ts';

export const LOCAL_TOKEN = 'local-test-token';

const BUNDLED = {
  moderate: { source: 'nws', severity: 'moderate', tone: 'quiet', hazard: 'heat' },
  extreme: { source: 'nws', severity: 'extreme', tone: 'warning', hazard: 'tornado' },
} satisfies Record<string, Pushable>;

/**
 * A channel that needs no push service and no server. It replays the bundled test messages, each for the place that
 * `placeWanting` names, so preferences and quiet hours can be tried anywhere.
 */
export function localChannel(placeWanting: (pushable: Pushable) => string | undefined): PushChannel {
  const handlers = new Set<(message: PushMessage) => void>();
  return {
    register: async () => LOCAL_TOKEN,
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    replay() {
      const { localTitles, localBody } = notificationStrings[language.get()];
      for (const name of ['moderate', 'extreme'] as const) {
        const [locationId, alertId] = [placeWanting(BUNDLED[name]), `local:${name}`];
        if (locationId === undefined) continue;
        const data = {
          alertId,
          locationId,
          kind: 'test' as const,
          eventKey: alertId,
          pushId: `${alertId}:${deviceNow()}`,
        };
        for (const handler of handlers) handler({ title: localTitles[name], body: localBody, data });
      }
    },
  };
}
