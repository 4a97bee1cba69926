import { digestOf } from '../digest.ts';
import { LeaseLost, type SourceTable } from './source-table.ts';
import type { Copies } from './source.ts';
import type { Outcome, SourceRow } from './tables.ts';
import type { WatchedSource } from './watched-source.ts';

/**
 * Keeps one process's copy of a source in step with the stored one. Normally the copy follows the store. What is
 * polled while the store cannot take it puts the copy ahead, until the two have been merged and saved.
 */
export class SharedSource {
  readonly watched: WatchedSource<unknown>;
  /** Of the stored value that the copy is built on. */
  #storedDigest: string | null = null;
  #storedDueAt = 0;
  /** Set while the copy is ahead. */
  #ownDueAt: number | undefined;

  constructor(watched: WatchedSource<unknown>) {
    this.watched = watched;
  }

  get id(): string {
    return this.watched.source.id;
  }

  get isAhead(): boolean {
    return this.#ownDueAt !== undefined;
  }

  /** By the wall clock. */
  get dueAt(): number {
    return Math.max(this.#storedDueAt, this.#ownDueAt ?? 0);
  }

  /** Takes in what is stored. A copy that is ahead loses nothing by it. */
  async follow(table: SourceTable, row: SourceRow): Promise<void> {
    const { watched } = this;
    const stored = row.digest && row.digest !== this.#storedDigest ? await table.value(this.id) : undefined;
    const storedReadAt = row.checked_at ?? 0;
    const isOwnNewer = this.isAhead && (watched.outcome.checked_at ?? 0) >= storedReadAt;
    if (stored && stored.digest !== this.#storedDigest) {
      const theirs: unknown = JSON.parse(stored.value);
      const value = this.isAhead
        ? this.#merge({ stored: theirs, own: watched.value, isOwnNewer, storedReadAt })
        : theirs;
      const digest = value === theirs ? stored.digest : digestOf(JSON.stringify(value));
      this.#storedDigest = stored.digest;
      // Not awaited: one source's slow listener must not hold up the schedule of the others.
      if (digest !== watched.digest) void watched.replace(value, digest);
    }
    if (!isOwnNewer) watched.record(row);
    if (!row.holder || !this.isAhead) this.#storedDueAt = row.due_at;
  }

  /**
   * Returns how one poll hands in its values. `table` is undefined for a poll without a lease. Those are
   * told to this process even if they cannot be stored.
   */
  publisher(
    table: SourceTable | undefined,
    onUnsaved: (error: unknown) => void,
  ): (value: unknown, outcome: Outcome) => Promise<void> {
    const { watched } = this;
    const builtOn = this.#storedDigest;
    return async (polled, outcome) => {
      // The database may have come back during a poll that began without it.
      const isOvertaken = !table && builtOn !== this.#storedDigest;
      const value = isOvertaken
        ? this.#merge({ stored: watched.value, own: polled, isOwnNewer: true, storedReadAt: 0 })
        : polled;
      const json = value === watched.value ? undefined : JSON.stringify(value);
      const digest = json ? digestOf(json) : watched.digest;
      if (table && digest && digest !== this.#storedDigest) {
        await this.#save(table, digest, json ?? JSON.stringify(value), outcome).catch((error: unknown) => {
          if (error instanceof LeaseLost) throw error;
          onUnsaved(error);
        });
      }
      if (!table || digest !== this.#storedDigest) this.#ownDueAt ??= 0;
      watched.record(outcome);
      if (digest && digest !== watched.digest) await watched.replace(value, digest);
    };
  }

  /** Ends a poll, and its lease if it had one. */
  async finish(table: SourceTable | undefined, dueAt: number): Promise<void> {
    const { digest, outcome } = this.watched;
    if (!table || digest !== this.#storedDigest) {
      this.#ownDueAt = dueAt;
      // The others must not take the old value for a fresh one. They poll for themselves.
      return table?.release(this.id, (this.#storedDueAt = 0));
    }
    try {
      await table.release(this.id, dueAt, outcome);
      [this.#storedDueAt, this.#ownDueAt] = [dueAt, undefined];
    } catch (error) {
      [this.#storedDueAt, this.#ownDueAt] = [0, dueAt];
      throw error;
    }
  }

  /** Stores a copy that is ahead. Under the lease, or another process's poll would write over it. */
  async catchUp(table: SourceTable): Promise<void> {
    const dueAt = this.dueAt;
    const row = await table.lease(this.id, { early: true });
    if (!row) return;
    try {
      await this.follow(table, row);
      const { value, digest, outcome } = this.watched;
      if (digest && digest !== this.#storedDigest)
        await this.#save(table, digest, JSON.stringify(value), outcome);
    } catch (error) {
      await table.release(this.id, this.#storedDueAt);
      throw error;
    }
    await this.finish(table, dueAt);
  }

  /** A poll that failed for want of its tables need not sit out its back-off. */
  forgiveFailures(): void {
    if (this.isAhead && this.watched.outcome.failures) this.#ownDueAt = 0;
  }

  async #save(table: SourceTable, digest: string, value: string, outcome: Outcome): Promise<void> {
    await this.watched.source.beforeSaving?.();
    await table.save({ id: this.id, digest, value }, outcome);
    this.#storedDigest = digest;
  }

  #merge(copies: Copies<unknown>): unknown {
    const { stored, own, isOwnNewer } = copies;
    if (own === undefined || stored === undefined) return own ?? stored;
    return this.watched.source.merge?.(copies) ?? (isOwnNewer ? own : stored);
  }
}
