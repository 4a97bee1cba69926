import { isAhead, knownServer } from './clock.ts';
import { cachedReply } from './reply-cache.ts';

/** When the reply in an offline slot arrived, by the server's clock. Zero if that is not known. */
export function receivedAt(slot: string): number {
  const stamp = cachedReply(slot)?.stamp;
  return stamp === undefined || isAhead(stamp) ? 0 : stamp + (knownServer.get()?.clockOffsetMs ?? 0);
}
