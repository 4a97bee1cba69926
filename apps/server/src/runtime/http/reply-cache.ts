import { LRUCache } from 'lru-cache';
import type { PreparedReply } from './prepared-reply.ts';

/** Prepared replies by name, within a bound on their memory. Make a new one when the data behind them changes. */
export class ReplyCache {
  readonly #replies: LRUCache<string, PreparedReply>;

  constructor(megabytes: number) {
    this.#replies = new LRUCache({ maxSize: megabytes * 2 ** 20, sizeCalculation: ({ size }) => size });
  }

  get(name: string, prepare: () => PreparedReply): PreparedReply {
    let reply = this.#replies.get(name);
    if (!reply) this.#replies.set(name, (reply = prepare()));
    return reply;
  }
}

const MOST_NAMES_REMEMBERED = 5000;

/**
 * For replies to a point. Most points are one phone's, and are not asked about again before the data changes.
 * So a reply is kept only from its second request on, and the towns that many share are not crowded out.
 */
export class PointReplyCache extends ReplyCache {
  readonly #askedFor = new Set<string>();

  override get(name: string, prepare: () => PreparedReply): PreparedReply {
    if (this.#askedFor.has(name)) return super.get(name, prepare);
    if (this.#askedFor.size >= MOST_NAMES_REMEMBERED) this.#askedFor.clear();
    this.#askedFor.add(name);
    return prepare();
  }
}
