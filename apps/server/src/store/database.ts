import type { Dialect } from 'kysely';

/** What the store needs of an engine. */
export interface Database {
  dialect: Dialect;
  /** Rejects within seconds unless the database can be used. */
  ping(): Promise<void>;
  close(): Promise<void>;
}
