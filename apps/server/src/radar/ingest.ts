import { DOWN_AFTER_MS, LOOP_MS, LOOP_STEP_MS, pickLoop } from '@storm/core/radar/loop';
import { MINUTE, SECOND } from '@storm/core/time';
import type { TimedFile } from '../formats/s3-listing.ts';
import { reasonOf, type Poll } from '../runtime/polling/source.ts';
import type { FrameStore, StoredFrame } from './frame-store.ts';
import type { Product } from './grid/grid.ts';
import type { FileFormat } from './radar-decode.worker.ts';

/** Frames that are stored and retired together, such as one radar's velocity scans. */
export interface Series<Format = FileFormat> {
  name: string;
  format: Format;
  product: Product;
  /** Whether a file may be this much newer than the time in its name. By default, within 2 minutes either way. */
  fitsName?: (newerByMs: number) => boolean;
}

export interface Decoded {
  product: Product;
  validAt: number;
  /** What `packFrame` made. */
  packed: Uint8Array;
}

/** Runs in a worker. */
type Decode<Format> = (task: { format: Format; file: Uint8Array }) => Promise<Decoded>;

export const FILE_LIMITS = { maxBytes: 12 * 2 ** 20, timeoutMs: 20 * SECOND };
/** A poll leaves a series alone after this many bad files in a row, since each may have cost a whole timeout. */
export const MOST_FAILURES = 4;
/** How far a file's own time may be from the time in its name. Beyond it, old weather would pass for new. */
const isCloseToName = (newerByMs: number): boolean => Math.abs(newerByMs) <= 2 * MINUTE;

/** The span of files worth listing for a loop. It allows for late files and for a clock that is a little slow. */
export const listingSpan = (now: number): { since: number; until: number } => ({
  since: now - LOOP_MS - 20 * MINUTE,
  until: now + 10 * MINUTE,
});

/** Turns downloaded files into stored frames. */
export class Ingest<Format = FileFormat> {
  readonly frames: FrameStore;
  readonly #decode: Decode<Format>;

  constructor(frames: FrameStore, decode: Decode<Format>) {
    this.frames = frames;
    this.#decode = decode;
  }

  async store(series: Series<Format>, validAt: number, file: Uint8Array): Promise<StoredFrame> {
    const { format, product, fitsName = isCloseToName } = series;
    const decoded = await this.#decode({ format, file });
    if (decoded.product !== product || !fitsName(decoded.validAt - validAt)) {
      throw new Error('a file is not what its name says');
    }
    return this.frames.put(series.name, validAt, decoded.packed);
  }

  /**
   * Fetches the files that the loop lacks, newest first, and yields the hour's frames after each. A bad file is
   * rejected and its nearest neighbour takes its place.
   */
  async *fillLoop(
    series: Series<Format>,
    files: readonly TimedFile[],
    known: readonly StoredFrame[],
    { upstream, reject }: Pick<Poll<unknown>, 'upstream' | 'reject'>,
  ): AsyncGenerator<StoredFrame[]> {
    let frames = [...known];
    let failures = 0;
    const untried = new Set(files.filter((file) => !known.some(({ validAt }) => validAt === file.validAt)));
    for (;;) {
      const file = pickLoop([...frames, ...untried]).findLast((item) => 'url' in item);
      if (!file) return;
      untried.delete(file);
      try {
        frames.push(await this.store(series, file.validAt, await upstream.bytes(file.url, FILE_LIMITS)));
      } catch (error) {
        reject(reasonOf(error));
        if (++failures === MOST_FAILURES) return;
        continue;
      }
      failures = 0;
      // Frames between the marks stay too: each becomes the start of the loop an hour later.
      const oldest = Math.max(...frames.map(({ validAt }) => validAt)) - LOOP_MS - LOOP_STEP_MS / 2;
      frames = frames.filter(({ validAt }) => validAt >= oldest).sort((a, b) => a.validAt - b.validAt);
      yield [...frames];
    }
  }

  /** The whole poll of a source that is one loop. It throws unless the loop ends with a recent picture. */
  async renewLoop(
    series: Series<Format>,
    files: readonly TimedFile[],
    poll: Poll<StoredFrame[]>,
  ): Promise<StoredFrame[]> {
    let frames = poll.previous ?? [];
    for await (frames of this.fillLoop(series, files, frames, poll)) await poll.publish(frames);
    await this.frames.retain(series.name, frames);

    const newestAt = frames.at(-1)?.validAt ?? -Infinity;
    if (files.some(({ validAt }) => validAt > newestAt)) throw new Error('the newest file could not be read');
    if (poll.now - newestAt > DOWN_AFTER_MS) throw new Error('no recent file is listed');
    return frames;
  }
}
