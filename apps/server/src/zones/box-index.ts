import type { Bounds } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import Flatbush from 'flatbush';

const CELLS_PER_DEGREE = 8;
/** More than all of the United States has. */
const MOST_CELLS_KEPT = 100_000;

/** A list, searched by its items' bounds. Results keep the list's order. */
export class BoxIndex<Item> {
  readonly items: readonly Item[];
  readonly #tree: Flatbush | undefined;
  readonly #bounds: Bounds[];
  /** The items that touch each cell which has been asked about. A point then needs no search and no sort. */
  readonly #cells = new Map<number, number[]>();

  constructor(items: readonly Item[], boundsOf: (item: Item) => Bounds) {
    this.items = items;
    this.#bounds = items.map((item) => boundsOf(item));
    if (!items.length) return;
    this.#tree = new Flatbush(items.length);
    for (const bounds of this.#bounds) this.#tree.add(...bounds);
    this.#tree.finish();
  }

  #search([west, south, east, north]: Bounds): number[] {
    return this.#tree?.search(west, south, east, north).sort((a, b) => a - b) ?? [];
  }

  touching(bounds: Bounds): Item[] {
    return this.#search(bounds).map((at) => this.items[at]!);
  }

  around({ lat, lon }: LatLon): Item[] {
    const found: Item[] = [];
    for (const at of this.#cell(Math.floor(lon * CELLS_PER_DEGREE), Math.floor(lat * CELLS_PER_DEGREE))) {
      const box = this.#bounds[at]!;
      if (lon >= box[0] && lat >= box[1] && lon <= box[2] && lat <= box[3]) found.push(this.items[at]!);
    }
    return found;
  }

  #cell(x: number, y: number): number[] {
    const key = y * 1000 * CELLS_PER_DEGREE + x;
    let cell = this.#cells.get(key);
    if (!cell) {
      cell = this.#search([x, y, x + 1, y + 1].map((side) => side / CELLS_PER_DEGREE) as Bounds);
      if (this.#cells.size < MOST_CELLS_KEPT) this.#cells.set(key, cell);
    }
    return cell;
  }

  /** The item with the nearest box, if there is any. */
  nearest({ lat, lon }: LatLon): Item[] {
    return this.#tree?.neighbors(lon, lat, 1).map((at) => this.items[at]!) ?? [];
  }
}
