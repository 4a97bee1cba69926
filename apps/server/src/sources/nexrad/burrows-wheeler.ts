export const LARGEST_BLOCK = 900_000;

// Each entry is a number times 256 plus a byte. In `links` that is the next place, and in `trail` a walk.
const [links, trail] = [new Int32Array(LARGEST_BLOCK), new Int32Array(LARGEST_BLOCK)];

function link(block: Uint8Array): void {
  const starts = new Int32Array(257);
  for (let at = 0; at < block.length; at++) starts[block[at]! + 1]!++;
  for (let byte = 1; byte < 256; byte++) starts[byte]! += starts[byte - 1]!;
  for (let at = 0; at < block.length; at++) links[starts[block[at]!]!++] = (at << 8) | block[at]!;
}

interface Walks {
  lengths: Int32Array;
  /** The walk at whose start each one ended. */
  successors: Int32Array;
  steps: number;
}

/** Starts a walk at every 256th place from `first`, and leaves the bytes that they pass in `trail`. */
function walkAll(count: number, first: number): Walks {
  const walks = Math.ceil((count - first) / 256);
  const [lengths, successors] = [new Int32Array(walks), new Int32Array(walks)];
  const walking = lengths.map((_, walk) => walk);
  const places = walking.map((walk) => (walk << 8) | first);
  let steps = 0;
  for (let active = walks, length = 1; active > 0; length++) {
    let kept = 0;
    for (let index = 0; index < active; index++) {
      const walk = walking[index]!;
      const next = links[places[index]!]!;
      trail[steps++] = (walk << 8) | (next & 255);
      if (((next >> 8) & 255) === first) {
        lengths[walk] = length;
        successors[walk] = next >> 16;
      } else {
        walking[kept] = walk;
        places[kept++] = next >> 8;
      }
    }
    active = kept;
  }
  return { lengths, successors, steps };
}

/**
 * Undoes the Burrows-Wheeler sort in place. Following the links from `origin` alone would wait for memory at every
 * byte, so thousands of short walks advance together and are then joined.
 */
export function unsort(block: Uint8Array, origin: number): void {
  link(block);
  const { lengths, successors, steps } = walkAll(block.length, origin & 255);
  // A block that repeats itself has several loops of links. Those without the origin write past the end, to nowhere.
  const starts = new Int32Array(lengths.length).fill(block.length);
  let period = 0;
  for (let walk = origin >> 8; starts[walk] === block.length; walk = successors[walk]!) {
    starts[walk] = period;
    period += lengths[walk]!;
  }
  for (let step = 0; step < steps; step++) block[starts[trail[step]! >> 8]!++] = trail[step]!;
  for (; period < block.length; period *= 2) block.copyWithin(period, 0, period);
}
