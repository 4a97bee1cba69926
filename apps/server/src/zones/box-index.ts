import type { Bounds } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import Flatbush from 'flatbush';

/** A list, searched by its items' bounds. Results keep the list's order. */
export class BoxIndex<Item> {
  readonly items: readonly Item[];
  readonly #tree: Flatbush | undefined;

  constructor(items: readonly Item[], boundsOf: (item: Item) => Bounds) {
    this.items = items;
    if (!items.length) return;
    this.#tree = new Flatbush(items.length);
    for (const item of items) this.#tree.add(...boundsOf(item));
    this.#tree.finish();
  }

  touching([west, south, east, north]: Bounds): Item[] {
    const found = this.#tree?.search(west, south, east, north) ?? [];
    return found.sort((a, b) => a - b).map((at) => this.items[at]!);
  }

  around({ lat, lon }: LatLon): Item[] {
    return this.touching([lon, lat, lon, lat]);
  }

  /** The item with the nearest box, if there is any. */
  nearest({ lat, lon }: LatLon): Item[] {
    return this.#tree?.neighbors(lon, lat, 1).map((at) => this.items[at]!) ?? [];
  }
}
