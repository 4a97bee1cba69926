// Florida's local messages of the last days, whole and each once, for the subject that reads orders from them.
import { isDeepStrictEqual } from 'node:util';
import { addTo } from '@storm/core/group-by';
import { ORDERS_KEPT_MS } from '@storm/core/orders/fold';
import type { LocalMessage } from '@storm/core/orders/local-message';
import { isCopy, isLocal, toLocalMessage } from './civil.ts';
import type { Entry } from './ledger.ts';

/** The entries that carry one message, the fullest first. */
type Copies = [Entry, ...Entry[]];

function copiesIn(ipaws: readonly Entry[], nws: readonly Entry[]): Copies[] {
  const originals = ipaws.filter(({ message }) => isLocal(message)).map((entry): Copies => [entry]);
  const relayedOnly: Copies[] = [];
  for (const relayed of nws.filter(({ message }) => isLocal(message))) {
    const copies = originals.find(([original]) => isCopy(original.message, relayed.message));
    if (copies) copies.push(relayed);
    else relayedOnly.push([relayed]);
  }
  return [...originals, ...relayedOnly];
}

export class LocalMessages {
  /** Oldest first. */
  readonly all: readonly LocalMessage[];
  readonly #idOf = new Map<Entry, string>();

  constructor(ipaws: readonly Entry[], nws: readonly Entry[], now: number, previous?: LocalMessages) {
    const blocksOf = new Map<string, LocalMessage[]>();
    const byId = new Map<string, LocalMessage>();
    for (const copies of copiesIn(ipaws, nws)) {
      const [{ message, eventKey, firstId }] = copies;
      const local = toLocalMessage(message, eventKey);
      // One relayed copy can stand for both of a message that the county sent twice.
      if (firstId && !byId.has(firstId)) local.id = firstId;
      byId.set(local.id, local);
      for (const entry of copies) {
        this.#idOf.set(entry, local.id);
        addTo(blocksOf, entry.message.alert.id, local);
      }
      if (message.block) addTo(blocksOf, message.block.of, local);
    }

    const messages = [...byId.values()].sort((a, b) => a.sent.localeCompare(b.sent));
    for (const message of messages) {
      const cited = message.references.flatMap<Pick<LocalMessage, 'id' | 'counties'>>(
        (id) => blocksOf.get(id) ?? { id, counties: [] },
      );
      message.references = [...new Set(cited.map(({ id }) => id))].filter((id) => id !== message.id);
      if (!message.counties.length)
        message.counties = [...new Set(cited.flatMap(({ counties }) => counties))];
    }

    const before = new Map(previous?.all.map((message) => [message.id, message]));
    const all = messages
      .filter(({ counties, sent }) => counties.length && now < Date.parse(sent) + ORDERS_KEPT_MS)
      .map((message) =>
        isDeepStrictEqual(before.get(message.id), message) ? before.get(message.id)! : message,
      );
    const isSame =
      all.length === previous?.all.length && all.every((message, at) => message === previous.all[at]);
    this.all = isSame ? previous.all : all;
  }

  /** The id under which an entry's message is in `all`, whichever source carried it. */
  idOf(entry: Entry): string | undefined {
    return this.#idOf.get(entry);
  }
}
