import type { Generated, Kysely } from 'kysely';
import type { Migration, Store } from '../runtime/store/store.ts';
import { migrateZoneOrders } from './zone-orders-migration.ts';

export interface AccountRow {
  username: string;
  name: string;
  password_hash: string | null;
  totp_secret: string | null;
  /** The 30-second step of the last code accepted, so that no code works twice. */
  totp_step: number;
  test_phone: string | null;
  disabled: 0 | 1;
}

interface ConsoleTables {
  staff_accounts: AccountRow;
  /** Sessions and one-time links. Their times, like the log's, are by the wall clock even in a replay. */
  staff_tokens: { digest: string; kind: 'session' | 'link'; username: string; expires_at: number };
  staff_attempts: { digest: string; count: number; resets_at: number };
  staff_audit: { id: Generated<number>; at: number; actor: string; action: string; detail: string };
  staff_revision: { revision: number };
  staff_records: { kind: string; id: string; revision: number; keep_until: number | null; value: string };
  staff_clips: { id: string; bytes: Uint8Array; uploaded_at: number };
}

export type Db = Kysely<ConsoleTables>;

const MIGRATIONS: Migration<ConsoleTables>[] = [
  async (db, types) => {
    await db.schema
      .createTable('staff_accounts')
      .addColumn('username', 'text', (column) => column.primaryKey())
      .addColumn('name', 'text', (column) => column.notNull())
      .addColumn('password_hash', 'text')
      .addColumn('totp_secret', 'text')
      .addColumn('totp_step', 'bigint', (column) => column.notNull())
      .addColumn('test_phone', 'text')
      .addColumn('disabled', 'integer', (column) => column.notNull())
      .execute();
    await db.schema
      .createTable('staff_tokens')
      .addColumn('digest', 'text', (column) => column.primaryKey())
      .addColumn('kind', 'text', (column) => column.notNull())
      .addColumn('username', 'text', (column) => column.notNull())
      .addColumn('expires_at', 'bigint', (column) => column.notNull())
      .execute();
    await db.schema
      .createTable('staff_attempts')
      .addColumn('digest', 'text', (column) => column.primaryKey())
      .addColumn('count', 'integer', (column) => column.notNull())
      .addColumn('resets_at', 'bigint', (column) => column.notNull())
      .execute();
    await db.schema
      .createTable('staff_audit')
      .addColumn('id', types.serial, (column) => column.primaryKey())
      .addColumn('at', 'bigint', (column) => column.notNull())
      .addColumn('actor', 'text', (column) => column.notNull())
      .addColumn('action', 'text', (column) => column.notNull())
      .addColumn('detail', 'text', (column) => column.notNull())
      .execute();
    await db.schema
      .createTable('staff_revision')
      .addColumn('revision', 'integer', (column) => column.notNull())
      .execute();
    await db.insertInto('staff_revision').values({ revision: 0 }).execute();
    await db.schema
      .createTable('staff_records')
      .addColumn('kind', 'text')
      .addColumn('id', 'text')
      .addColumn('revision', 'integer', (column) => column.notNull())
      .addColumn('keep_until', 'bigint')
      .addColumn('value', 'text', (column) => column.notNull())
      .addPrimaryKeyConstraint('staff_records_key', ['kind', 'id'])
      .execute();
    await db.schema
      .createTable('staff_clips')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('uploaded_at', 'bigint', (column) => column.notNull())
      .addColumn('bytes', types.bytes, (column) => column.notNull())
      .execute();
  },
  migrateZoneOrders,
];

export function consoleTables(store: Store): Promise<Db> {
  return store.tables('console', MIGRATIONS);
}
