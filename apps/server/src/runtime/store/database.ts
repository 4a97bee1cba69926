import type { Dialect } from 'kysely';

/**
 * How an error shows that the database is at fault, and not the statement or the settings.
 * - `unreachable`: this connection failed. Others may work.
 * - `locked`: every write would wait, and hold up the statements behind it.
 * - `unwritable`: reads still work, as on a full disk.
 */
export type Trouble = 'unreachable' | 'locked' | 'unwritable';

/** What the store needs of an engine. */
export interface Database {
  dialect: Dialect;
  troubleOf(error: unknown): Trouble | undefined;
  /** Rejects within seconds unless the database can be used. Resolves with how many processes are using it. */
  ping(): Promise<number>;
  /** Drops the connections, which a database that hangs would never give back. */
  hangUp(): void;
  close(): Promise<void>;
}
