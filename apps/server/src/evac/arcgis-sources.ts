import { DAY, floorTo, HOUR, MINUTE, toInstant, type Instant } from '@storm/core/time';
import { ArcgisLayer, firstThatAnswers, type LayerOptions } from '../formats/arcgis/layer.ts';
import type { Poll, Source } from '../runtime/polling/source.ts';

/** A map that changes a few times a year. */
export interface Reference<Item> {
  items: Item[];
  changedAt: Instant;
  /** By the service's own word, where `changedAt` is only when we noticed. */
  editedAt?: number;
  edition: string;
  readAt: number;
}

interface ReferenceRules<Item> extends Pick<Source<unknown>, 'id' | 'name'> {
  addresses: readonly string[];
  options?: LayerOptions;
  read(layer: ArcgisLayer, poll: Poll<Reference<Item>>): Promise<Item[]>;
}

/** Downloads a large layer only when it has been edited, or after a week in case an edit did not show. */
export function referenceSource<Item>({
  id,
  name,
  addresses,
  options,
  read,
}: ReferenceRules<Item>): Source<Reference<Item>> {
  return {
    id,
    name,
    pollEveryMs: HOUR,
    staleAfterMs: DAY,
    poll: (poll) =>
      firstThatAnswers(addresses, async (address) => {
        const { upstream, previous, now } = poll;
        const layer = new ArcgisLayer(upstream, address, options);
        const [edition, editedAt] = [await layer.edition(), await layer.editedAt()];
        const isLarge = previous !== undefined && previous.items.length > 1;
        if (isLarge && previous.edition === edition && now - previous.readAt < 7 * DAY)
          return previous.editedAt === editedAt ? previous : { ...previous, editedAt };
        const items = await read(layer, poll);
        if (!items.length) throw new Error('the layer is empty');
        const isSame = JSON.stringify(items) === JSON.stringify(previous?.items);
        return {
          items,
          edition,
          editedAt,
          readAt: now,
          changedAt: isSame ? previous!.changedAt : toInstant(now),
        };
      }),
  };
}

/** A list that changes by the minute, and is rightly empty on most days. */
export interface LiveList<Item> {
  items: Item[];
  /** About when it was read. Rounded, so that a list that has not changed is not stored again at every poll. */
  readAt: number;
}

interface LiveRules<Item> extends Pick<Source<unknown>, 'id' | 'name'> {
  /** A list that had entries and suddenly has none counts as a failure for this long. */
  doubtEmptyForMs: number;
  read(poll: Poll<LiveList<Item>>): Promise<Item[]>;
}

const READ_AT_STEP_MS = 10 * MINUTE;

export function liveSource<Item>({
  id,
  name,
  doubtEmptyForMs,
  read,
}: LiveRules<Item>): Source<LiveList<Item>> {
  return {
    id,
    name,
    pollEveryMs: 2 * MINUTE,
    staleAfterMs: 10 * MINUTE,
    async poll(poll) {
      const { previous, now } = poll;
      const items = await read(poll);
      if (!items.length && previous?.items.length && now - previous.readAt < doubtEmptyForMs) {
        throw new Error('the list is suddenly empty');
      }
      return { items, readAt: floorTo(now, READ_AT_STEP_MS) };
    },
  };
}
