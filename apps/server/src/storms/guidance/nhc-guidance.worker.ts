import { gunzipSync } from 'node:zlib';
import type { ModelCycle } from '@storm/core/storms/models';
import { newestCycleOf, readDeck } from './deck.ts';

export { readArrivalKmz } from './arrival-map.ts';

/** Milton's whole deck has 13 MB. A storm can last three times as long. */
const MOST_UNPACKED_BYTES = 64 * 2 ** 20;
/** Rows are in order of cycle, and a cycle has under 1 MB. */
const NEWEST_BYTES = 4 * 2 ** 20;

export function readModelDeck(bytes: Uint8Array): ModelCycle | null {
  // It is a gzip file, unless something on the way took that for an encoding and unpacked it.
  const isPacked = bytes[0] === 0x1f && bytes[1] === 0x8b;
  const deck = isPacked ? gunzipSync(bytes, { maxOutputLength: MOST_UNPACKED_BYTES }) : bytes;
  return newestCycleOf(readDeck(new TextDecoder().decode(deck.subarray(-NEWEST_BYTES))));
}
