/** A credential that is made on first need, shared by everyone who waits for it, and made again when it ages. */
export class Renewed {
  readonly #make: () => Promise<string>;
  readonly #lifetimeMs: number;
  #value: Promise<string> | undefined;
  #madeAt = 0;

  constructor(lifetimeMs: number, make: () => Promise<string>) {
    this.#make = make;
    this.#lifetimeMs = lifetimeMs;
  }

  get(): Promise<string> {
    this.dropIfOlderThan(this.#lifetimeMs);
    if (!this.#value) {
      this.#madeAt = Date.now();
      this.#value = this.#make();
      this.#value.catch(() => (this.#value = undefined));
    }
    return this.#value;
  }

  /** For when the provider refuses it. The age keeps a thousand refusals from making a thousand new ones. */
  dropIfOlderThan(ageMs: number): void {
    if (Date.now() - this.#madeAt >= ageMs) this.#value = undefined;
  }
}
