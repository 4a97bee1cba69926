interface Lane<Item> {
  items: Item[];
  weight: number;
  /** The lane with the lowest goes next. It rises with each turn, slowly for a heavy lane. */
  mark: number;
}

/** A few queues that take turns by weight, so that a flood in one holds up no other. */
export class WeightedQueue<Item> {
  readonly #lanes = new Map<string, Lane<Item>>();
  #mark = 0;

  get isEmpty(): boolean {
    return !this.#busy().length;
  }

  lengthOf(name: string): number {
    return this.#lanes.get(name)?.items.length ?? 0;
  }

  add(name: string, weight: number, item: Item): void {
    const lane = this.#lanes.get(name) ?? { items: [], weight, mark: 0 };
    // A lane that was quiet goes next, but has saved up no turns.
    lane.mark = Math.max(lane.mark, this.#mark);
    lane.items.push(item);
    this.#lanes.set(name, lane);
  }

  take(): Item | undefined {
    const [lane] = this.#busy().sort((a, b) => a.mark - b.mark);
    if (!lane) return undefined;
    this.#mark = lane.mark;
    lane.mark += 1 / lane.weight;
    return lane.items.shift();
  }

  #busy(): Lane<Item>[] {
    return [...this.#lanes.values()].filter(({ items }) => items.length);
  }
}
