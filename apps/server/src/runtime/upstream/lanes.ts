interface Lane<Item> {
  items: Item[];
  weight: number;
  /** The lane with the lowest goes next. It rises slowly for a heavy one. */
  mark: number;
}

/** Queues that take turns by weight, so that a flood in one holds up no other. */
export class Lanes<Item> {
  readonly #lanes = new Map<string, Lane<Item>>();
  #mark = 0;

  get isEmpty(): boolean {
    return this.#lanes.size === 0;
  }

  lengthOf(name: string): number {
    return this.#lanes.get(name)?.items.length ?? 0;
  }

  add(name: string, weight: number, item: Item): void {
    const lane = this.#lanes.get(name) ?? { items: [], weight, mark: this.#mark + 1 / weight };
    lane.items.push(item);
    this.#lanes.set(name, lane);
  }

  take(): Item | undefined {
    const [next] = [...this.#lanes].sort(([, a], [, b]) => a.mark - b.mark);
    if (!next) return undefined;
    const [name, lane] = next;
    this.#mark = lane.mark;
    lane.mark += 1 / lane.weight;
    if (lane.items.length === 1) this.#lanes.delete(name);
    return lane.items.shift();
  }
}
