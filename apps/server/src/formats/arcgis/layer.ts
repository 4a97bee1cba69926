import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { SECOND } from '@storm/core/time';
import { z } from 'zod';
import { convertEach, type Poll } from '../../runtime/polling/source.ts';
import { LONGEST_WAIT_MS } from '../../runtime/upstream/pace-table.ts';
import { isRateLimit } from '../../runtime/upstream/upstream-error.ts';
import type { Upstream } from '../../runtime/upstream/upstream.ts';
import { fieldsOf, readPage, readReply, refuseRateLimit, type Fields, type Page } from './page.ts';

const MEGABYTE = 2 ** 20;
const LARGEST_PAGE_BYTES = 40 * MEGABYTE;
/** Parsing takes over ten times a page's size, so a larger one is asked for again in parts if it has any. */
const LARGEST_DIVISIBLE_PAGE_BYTES = 6 * MEGABYTE;
const GOOD_PAGE_BYTES = 2 * MEGABYTE;
const LARGEST_LAYER_BYTES = 600 * MEGABYTE;
const MOST_ROWS = 300_000;
const DEFAULT_PAGE_ROWS = 2000;
/** Requests are answered between batches of this many. */
const ROWS_PER_TURN = 100;
/** After each refusal of one request, unless the service names a wait. Its quota is by the minute. */
const RATE_LIMIT_WAITS_MS = [5, 10, 20, 40, 60].map((seconds) => seconds * SECOND);

const Count = z.object({ count: z.number() });
const Description = z.object({
  objectIdField: z.string().nullish(),
  maxRecordCount: z.number().positive().nullish(),
  editingInfo: z.object({ lastEditDate: z.number().nullish() }).nullish(),
});

export interface LayerOptions {
  where?: string;
  timeoutMs?: number;
  /** Of each request. */
  tries?: number;
  /** For a layer whose rows may be huge. Later pages grow or shrink with the size of the last. */
  firstPageRows?: number;
}

/** One layer of an ArcGIS REST service, for the length of one poll. */
export class ArcgisLayer {
  readonly #upstream: Upstream;
  readonly #address: string;
  readonly #options: LayerOptions;
  #description: z.infer<typeof Description> | undefined;
  #count: number | undefined;

  constructor(upstream: Upstream, address: string, options: LayerOptions = {}) {
    this.#upstream = upstream;
    this.#address = address;
    this.#options = options;
  }

  /** Changes when the layer is edited, as far as that can be told without reading it. */
  async edition(): Promise<string> {
    const { editingInfo } = await this.#describe();
    return [this.#address, await this.#countRows(), editingInfo?.lastEditDate].join(' ');
  }

  /** When its owner last edited it, if the service says. */
  async editedAt(): Promise<number | undefined> {
    return (await this.#describe()).editingInfo?.lastEditDate || undefined;
  }

  /** Reads every page through `read`. Throws unless the pages add up to the whole layer. */
  async pages<Content>(read: (bytes: Buffer) => Page<Content> | Promise<Page<Content>>): Promise<Content[]> {
    const contents: Content[] = [];
    let [rowsRead, bytesRead, pageRows] = [0, 0, this.#options.firstPageRows];
    for (;;) {
      const bytes = await this.#download(rowsRead, pageRows);
      const { content, rowCount, hasMore } = await read(bytes);
      contents.push(content);
      rowsRead += rowCount;
      bytesRead += bytes.length;
      // A page that we cut short ourselves is not the whole layer just because nothing says that there is more.
      if (!hasMore && !pageRows) return contents;

      const expected = await this.#countRows();
      if (rowsRead === expected) return contents;
      if (!hasMore || !rowCount || rowsRead > expected)
        throw new Error(`read ${rowsRead} of ${expected} rows`);
      if (bytesRead > LARGEST_LAYER_BYTES) throw new Error(`the layer is over ${LARGEST_LAYER_BYTES} bytes`);
      const most = (await this.#describe()).maxRecordCount ?? DEFAULT_PAGE_ROWS;
      pageRows = Math.min(most, 2 * rowCount, Math.ceil((rowCount * GOOD_PAGE_BYTES) / bytes.length));
    }
  }

  /** Every row, converted. If none can be, the layer's fields have changed, and that is a failure. */
  async rows<Converted>(
    convert: (fields: Fields) => Converted | undefined,
    reject: Poll<unknown>['reject'],
  ): Promise<Converted[]> {
    const rows = (await this.pages(readPage)).flat();
    const reasons: string[] = [];
    const converted: Converted[] = [];
    for (let from = 0; from < rows.length; from += ROWS_PER_TURN) {
      const some = rows.slice(from, from + ROWS_PER_TURN);
      converted.push(
        ...convertEach(
          some,
          (row) => convert(fieldsOf(row)),
          (reason) => reasons.push(reason),
        ),
      );
      await yieldToEventLoop();
    }
    if (rows.length > 1 && reasons.length === rows.length) throw new Error(`no row is usable: ${reasons[0]}`);
    reasons.forEach((reason) => reject(reason));
    return converted;
  }

  async #download(offset: number, rows: number | undefined): Promise<Buffer> {
    const orderByFields = this.#description?.objectIdField;
    const query = {
      outFields: '*',
      outSR: '4326',
      geometryPrecision: '6',
      f: 'geojson',
      ...(rows && { resultOffset: String(offset), resultRecordCount: String(rows) }),
      ...(orderByFields && { orderByFields }),
    };
    if (!this.#options.firstPageRows || !rows || rows === 1) return this.#query(query);
    try {
      return await this.#query(query, LARGEST_DIVISIBLE_PAGE_BYTES);
    } catch (error) {
      if (isRateLimit(error)) throw error;
      // Rows range from a house lot to a whole county, so a page can be too large or too slow to send.
      return this.#download(offset, Math.ceil(rows / 4));
    }
  }

  async #countRows(): Promise<number> {
    this.#count ??= Count.parse(readReply(await this.#query({ returnCountOnly: 'true', f: 'json' }))).count;
    if (this.#count > MOST_ROWS) throw new Error(`the layer has over ${MOST_ROWS} rows`);
    return this.#count;
  }

  async #describe(): Promise<z.infer<typeof Description>> {
    return (this.#description ??= Description.parse(readReply(await this.#get('?f=json', GOOD_PAGE_BYTES))));
  }

  #query(query: Record<string, string>, maxBytes = LARGEST_PAGE_BYTES): Promise<Buffer> {
    return this.#get(
      `/query?${new URLSearchParams({ where: this.#options.where ?? '1=1', ...query }).toString()}`,
      maxBytes,
    );
  }

  async #get(rest: string, maxBytes: number): Promise<Buffer> {
    const { timeoutMs = 20 * SECOND, tries = 1 } = this.#options;
    const waits = [...RATE_LIMIT_WAITS_MS];
    for (let failures = 0; ;) {
      try {
        const bytes = await this.#upstream.bytes(this.#address + rest, { timeoutMs, maxBytes });
        refuseRateLimit(this.#address, bytes);
        return bytes;
      } catch (error) {
        if (isRateLimit(error) ? !waits.length : ++failures >= tries) throw error;
        if (!isRateLimit(error)) continue;
        const usualMs = waits.shift()!;
        await this.#upstream.wait(Math.min(error.retryAfterMs ?? usualMs, LONGEST_WAIT_MS));
      }
    }
  }
}

/** Services move and are renamed, so a layer can have several addresses. Throws the first one's error. */
export async function firstThatAnswers<Result>(
  addresses: readonly string[],
  read: (address: string) => Promise<Result>,
): Promise<Result> {
  const errors: unknown[] = [];
  for (const address of addresses) {
    try {
      return await read(address);
    } catch (error) {
      // The layer is there, and the next address may hold an older edition.
      if (isRateLimit(error)) throw error;
      errors.push(error);
    }
  }
  throw errors[0];
}
