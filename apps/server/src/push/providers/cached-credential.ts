import type { Clock } from '../../runtime/clock.ts';

/** A credential that is made on first need, shared by everyone who waits for it, and made again when it ages. */
export class CachedCredential {
  readonly #make: () => Promise<string>;
  readonly #lifetimeMs: number;
  readonly #clock: Clock;
  #value: Promise<string> | undefined;
  #madeAt = 0;

  constructor(lifetimeMs: number, clock: Clock, make: () => Promise<string>) {
    this.#make = make;
    this.#lifetimeMs = lifetimeMs;
    this.#clock = clock;
  }

  get(): Promise<string> {
    this.dropIfOlderThan(this.#lifetimeMs);
    if (!this.#value) {
      this.#madeAt = this.#clock.wallNow();
      this.#value = this.#make();
      this.#value.catch(() => (this.#value = undefined));
    }
    return this.#value;
  }

  /** For when the provider refuses it. The age keeps a thousand refusals from making a thousand new ones. */
  dropIfOlderThan(ageMs: number): void {
    if (this.#clock.wallNow() - this.#madeAt >= ageMs) this.#value = undefined;
  }
}
