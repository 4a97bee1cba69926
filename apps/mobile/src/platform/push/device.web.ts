// public/push-worker.js receives the pushes, also while no page is open, and passes them on to any that is.
import { PushData, PushMessage } from '@storm/core/push/message';
import { z } from 'zod';
import { activeWorker } from '@/platform/service-worker.web.ts';
import type { Permission, PushChannel, Tray, Unsubscribe } from './channel.ts';

const PERMISSIONS: Record<NotificationPermission, Permission> = {
  granted: 'granted',
  denied: 'denied',
  default: 'unasked',
};

const isSupported = (): boolean =>
  'Notification' in window && 'PushManager' in window && 'serviceWorker' in navigator;

function hear<Content>(
  type: string,
  schema: z.ZodType<Content>,
  handler: (content: Content) => void,
): Unsubscribe {
  if (!isSupported()) return () => {};
  function listener({ data }: MessageEvent): void {
    const content = data?.type === type ? schema.safeParse(data.content).data : undefined;
    if (content) handler(content);
  }
  navigator.serviceWorker.addEventListener('message', listener);
  return () => navigator.serviceWorker.removeEventListener('message', listener);
}

export const tray: Tray = {
  permission: async () => (isSupported() ? PERMISSIONS[Notification.permission] : 'unsupported'),
  mutesWarnings: async () => false,
  ask: async () => (isSupported() ? PERMISSIONS[await Notification.requestPermission()] : 'unsupported'),
  async show(message) {
    (await activeWorker()).active?.postMessage({ type: 'show-push', content: message });
  },
  onTap: (handler) => hear('push-tapped', PushData, handler),
  async dismiss(isOver) {
    const worker = isSupported() ? await navigator.serviceWorker.getRegistration() : undefined;
    for (const notification of (await worker?.getNotifications()) ?? []) {
      const data = PushData.safeParse(notification.data).data;
      if (data && isOver(data, notification.data.shownAt)) notification.close();
    }
  },
};

export const deviceChannel: PushChannel = {
  async register(config) {
    const options = { userVisibleOnly: true, applicationServerKey: (await config()).webPushKey };
    const { pushManager } = await activeWorker();
    const subscription = await pushManager.subscribe(options).catch(async (error: DOMException) => {
      // The subscription was made for a server with another key.
      if (error.name !== 'InvalidStateError') throw error;
      await (await pushManager.getSubscription())?.unsubscribe();
      return pushManager.subscribe(options);
    });
    const { endpoint, keys } = subscription.toJSON();
    return `webpush:${JSON.stringify({ endpoint, keys })}`;
  },
  onMessage: (handler) => hear('push-received', PushMessage, handler),
  onNewToken: (handler) => hear('push-token-changed', z.literal(true), handler),
  async keepRecord(copy) {
    // Without the copy, a new subscription is still registered when the app next opens.
    try {
      if (copy) await (await caches.open('push')).put('/app/push-record', new Response(JSON.stringify(copy)));
      else await caches.delete('push');
    } catch {}
  },
};
