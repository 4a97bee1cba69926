/** One 32-bit read must hold a value wherever in a byte it starts. */
export const WIDEST_BITS = 25;

/** Reads whole numbers of up to `WIDEST_BITS` bits, highest bit first. */
export class BitReader {
  readonly #view: DataView;
  readonly #end: number;
  #at = 0;

  constructor(data: Uint8Array) {
    const padded = new Uint8Array(data.length + 4);
    padded.set(data);
    this.#view = new DataView(padded.buffer);
    this.#end = data.length * 8;
  }

  read(bits: number): number {
    const at = this.#at;
    if ((this.#at += bits) > this.#end) throw new Error('the values are cut off');
    return bits === 0 ? 0 : (this.#view.getInt32(at >> 3) << (at & 7)) >>> (32 - bits);
  }

  skipToWholeByte(): void {
    this.#at = (this.#at + 7) & ~7;
  }
}
