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
