import { MailboxReply } from '@storm/core/push/registration';
import { SECOND } from '@storm/core/time';
import { randomUUID } from 'expo-crypto';
import { callServer } from '@/data/api.ts';
import type { PushChannel } from '@/platform/push/channel.ts';

const COLLECT_EVERY_MS = 2 * SECOND;

/** No push service can be reached from a drill or a replay, so the open app collects its pushes from the server. */
export function mailboxChannel(registeredToken: () => string | undefined): PushChannel {
  const mailbox = (): string | undefined =>
    registeredToken()?.startsWith('mailbox:') ? registeredToken() : undefined;
  return {
    register: async () => mailbox() ?? `mailbox:${randomUUID()}`,
    onMessage(handler) {
      async function collect(): Promise<void> {
        const pushToken = mailbox();
        if (!pushToken) return;
        const { messages } = await callServer({
          path: '/devices/mailbox',
          body: { pushToken },
          schema: MailboxReply,
        });
        for (const message of messages) handler(message);
      }
      // What could not be collected now waits in the mailbox.
      const timer = setInterval(() => void collect().catch(() => {}), COLLECT_EVERY_MS);
      return () => clearInterval(timer);
    },
  };
}
