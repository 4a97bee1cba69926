import type { Clock } from '../../runtime/clock.ts';
import { Upstream } from '../../runtime/upstream/upstream.ts';
import { apnsProvider } from './apns.ts';
import { expoProvider } from './expo.ts';
import { fcmProvider } from './fcm.ts';
import { http2 } from './http2.ts';
import type { Provider } from './provider.ts';
import type { ServiceSettings } from './settings.ts';
import { http1 } from './transports.ts';
import { webPushProvider, type WebPushKeys } from './web-push.ts';

/** The outside push services that this server is set up for. None connects before its first request. */
export function servicesOf(
  { expo, webPush, fcm, apns, ...settings }: ServiceSettings,
  webPushKeys: () => Promise<WebPushKeys>,
  clock: Clock,
): Provider[] {
  const upstream = new Upstream(settings.upstream, new AbortController().signal);
  return [
    expoProvider(http1(upstream, clock), expo),
    webPushProvider(http1(upstream, clock), webPush, webPushKeys),
    ...(fcm ? [fcmProvider(http2(upstream, 16, clock), upstream, fcm, clock)] : []),
    ...(apns ? [apnsProvider(http2(upstream, 4, clock), apns, clock)] : []),
  ];
}
