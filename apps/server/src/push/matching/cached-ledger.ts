import type { EventLedger, LedgerEntry } from './once.ts';

const BLOCK_BITS = 12;
const BLOCK = 2 ** BLOCK_BITS;
/** About what an array, or an entry of a map, takes besides its content. */
const OVERHEAD_BYTES = { block: 200, entry: 50 };

/**
 * One process's copy of an event's pages. A million phones have a few dozen different entries between them, so each
 * phone holds only the number of its entry, in one byte while that fits. A block of phones that were never told is absent.
 */
export class CachedLedger implements EventLedger {
  pages = 0;
  bytes = OVERHEAD_BYTES.block;
  readonly #blocks: (Uint8Array | Uint32Array | undefined)[] = [];
  readonly #entries: LedgerEntry[] = [0];
  readonly #numbers = new Map<LedgerEntry, number>([[0, 0]]);

  get(device: number): LedgerEntry {
    return this.#entries[this.#blocks[device >> BLOCK_BITS]?.[device & (BLOCK - 1)] ?? 0]!;
  }

  set(device: number, entry: LedgerEntry): void {
    const [index, number] = [device >> BLOCK_BITS, this.#numberOf(entry)];
    // Filling the gap keeps the array from turning into a slow dictionary.
    while (this.#blocks.length <= index) this.#blocks.push(undefined);
    let block = this.#blocks[index] ?? this.#keep(index, new Uint8Array(BLOCK));
    if (number > 0xff && block instanceof Uint8Array) block = this.#keep(index, new Uint32Array(block));
    block[device & (BLOCK - 1)] = number;
  }

  /** Every phone that has an entry. */
  *[Symbol.iterator](): Generator<[device: number, entry: LedgerEntry]> {
    for (const [index, block = []] of this.#blocks.entries()) {
      for (let offset = 0; offset < block.length; offset++)
        if (block[offset]) yield [index * BLOCK + offset, this.#entries[block[offset]!]!];
    }
  }

  #numberOf(entry: LedgerEntry): number {
    let number = this.#numbers.get(entry);
    if (number === undefined) {
      this.#numbers.set(entry, (number = this.#entries.push(entry) - 1));
      this.bytes += OVERHEAD_BYTES.entry;
    }
    return number;
  }

  #keep(index: number, block: Uint8Array | Uint32Array): Uint8Array | Uint32Array {
    this.bytes += block.byteLength - (this.#blocks[index]?.byteLength ?? -OVERHEAD_BYTES.block);
    return (this.#blocks[index] = block);
  }
}
