import type { ProviderName } from '@storm/core/push/registration';
import { sql, type ColumnDefinitionBuilder, type Generated, type Kysely } from 'kysely';
import type { Migration } from '../runtime/store/store.ts';

// Leases, retries and rates follow the wall clock (`Clock.wallNow`). Those columns say so.
export interface PushTables {
  push_devices: {
    id: Generated<number>;
    token_hash: string;
    provider: ProviderName;
    record: string;
    seen_at: number;
    /** Whether a provider has refused its token, so that it missed pushes which the ledger notes. */
    refused: Generated<number>;
  };
  push_profiles: { id: Generated<number>; digest: string; profile: string; used_at: number };
  /** All three columns are the key, so matching reads nothing but the index. */
  push_places: { cell: number; place: number; entry: string };
  push_notices: {
    id: Generated<number>;
    name: string;
    kind: string;
    event_key: string;
    source: string;
    label: string;
    priority: number;
    content: string;
    created_at: number;
    expires_at: number;
    /** Wall clock: when a process may take up the matching. Null once it is done. */
    match_due_at: number | null;
    stopped: Generated<number>;
    matched: Generated<number>;
    sent: Generated<number>;
    failed: Generated<number>;
    /** Phones that quiet hours keep from it, and the last time at which one of them is to get it. */
    held: Generated<number>;
    held_until: Generated<number>;
    passed_over: Generated<string>;
  };
  push_events: {
    key: string;
    /** Tells an event from a later one that reuses its key. */
    edition: string;
    round: number;
    /** With `round`, its `Spread`. */
    areas: Generated<string>;
    pages: number;
    active_at: number;
    /** When a push of it was last dropped, whose phone now waits for an update. */
    given_up_at: Generated<number>;
  };
  push_ledger: { event_key: string; page: number; entries: Uint8Array };
  push_batches: {
    id: Generated<number>;
    notice_id: number;
    provider: ProviderName;
    priority: number;
    size: number;
    recipients: string;
    attempts: Generated<number>;
    /** Wall clock. */
    first_tried_at: number | null;
    /** Wall clock: the next attempt, or the end of the lease while a process is sending it. */
    due_at: Generated<number>;
    lease: Generated<number>;
    /** Null in rows from before this column. */
    queued_at: number | null;
  };
  /** Wall clock: when a provider's rate allows the next batch. */
  push_budgets: { provider: ProviderName; next_at: number };
  /** Phones to recheck: for one notice, or with none for every active alert. */
  push_rechecks: {
    id: Generated<number>;
    due_at: number;
    notice_id: number | null;
    entries: string;
    /** The provider that failed these phones at `due_at`. They are not due until it is back. */
    awaits: ProviderName | null;
  };
  push_receipts: { id: Generated<number>; sent_at: number; due_at: number; tickets: string };
  push_mailbox: { id: Generated<number>; token_hash: string; expires_at: number; message: string };
}

export type PushDb = Kysely<PushTables>;

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();
const counter = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull().defaultTo(0);
const unique = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull().unique();
const key = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.primaryKey();

export const PUSH_MIGRATIONS: Migration<PushTables>[] = [
  async (db, types) => {
    const { schema } = db;
    const isSqlite = types.serial === 'integer';
    // SQLite would otherwise give a deleted row's id to the next one, which would inherit its ledger entries.
    const numbered = (name: string) =>
      schema
        .createTable(name)
        .addColumn('id', types.serial, (id) => (isSqlite ? key(id).autoIncrement() : key(id)));
    const steps = [
      numbered('push_devices')
        .addColumn('token_hash', 'text', unique)
        .addColumn('provider', 'text', required)
        .addColumn('seen_at', 'bigint', required)
        .addColumn('record', 'text', required),
      schema.createIndex('push_devices_seen').on('push_devices').columns(['provider', 'seen_at']),
      numbered('push_profiles')
        .addColumn('digest', 'text', unique)
        .addColumn('profile', 'text', required)
        .addColumn('used_at', 'bigint', required),
      schema
        .createTable('push_places')
        .addColumn('cell', 'integer')
        .addColumn('place', 'bigint')
        .addColumn('entry', 'text')
        .addPrimaryKeyConstraint('push_places_key', ['cell', 'place', 'entry'])
        .modifyEnd(isSqlite ? sql`without rowid` : sql``),
      numbered('push_notices')
        .addColumn('name', 'text', unique)
        .addColumn('kind', 'text', required)
        .addColumn('event_key', 'text', required)
        .addColumn('source', 'text', required)
        .addColumn('label', 'text', required)
        .addColumn('priority', 'integer', required)
        .addColumn('created_at', 'bigint', required)
        .addColumn('expires_at', 'bigint', required)
        .addColumn('match_due_at', 'bigint')
        .addColumn('stopped', 'integer', counter)
        .addColumn('matched', 'integer', counter)
        .addColumn('sent', 'integer', counter)
        .addColumn('failed', 'integer', counter)
        .addColumn('passed_over', 'text', (column) => column.notNull().defaultTo('{}'))
        .addColumn('content', 'text', required),
      schema.createIndex('push_notices_due').on('push_notices').column('match_due_at'),
      schema.createIndex('push_notices_event').on('push_notices').column('event_key'),
      schema
        .createTable('push_events')
        .addColumn('key', 'text', key)
        .addColumn('edition', 'text', required)
        .addColumn('round', 'integer', required)
        .addColumn('pages', 'integer', required)
        .addColumn('active_at', 'bigint', required),
      schema
        .createTable('push_ledger')
        .addColumn('event_key', 'text', (column) => column.references('push_events.key').onDelete('cascade'))
        .addColumn('page', 'integer')
        .addColumn('entries', types.bytes, required)
        .addPrimaryKeyConstraint('push_ledger_key', ['event_key', 'page']),
      numbered('push_batches')
        .addColumn('notice_id', 'integer', required)
        .addColumn('provider', 'text', required)
        .addColumn('priority', 'integer', required)
        .addColumn('size', 'integer', required)
        .addColumn('attempts', 'integer', counter)
        .addColumn('first_tried_at', 'bigint')
        .addColumn('due_at', 'bigint', counter)
        .addColumn('recipients', 'text', required),
      schema.createIndex('push_batches_order').on('push_batches').columns(['provider', 'priority', 'id']),
      schema
        .createTable('push_budgets')
        .addColumn('provider', 'text', key)
        .addColumn('next_at', 'bigint', required),
      numbered('push_rechecks')
        .addColumn('due_at', 'bigint', required)
        .addColumn('notice_id', 'integer')
        .addColumn('entries', 'text', required),
      schema.createIndex('push_rechecks_due').on('push_rechecks').columns(['due_at', 'id']),
      numbered('push_receipts')
        .addColumn('sent_at', 'bigint', required)
        .addColumn('due_at', 'bigint', required)
        .addColumn('tickets', 'text', required),
      numbered('push_mailbox')
        .addColumn('token_hash', 'text', required)
        .addColumn('expires_at', 'bigint', required)
        .addColumn('message', 'text', required),
      schema.createIndex('push_mailbox_owner').on('push_mailbox').column('token_hash'),
    ];
    for (const step of steps) await step.execute();
    if (isSqlite) return;
    // These hardly compress, and PostgreSQL would spend part of every send trying.
    await sql`alter table push_receipts alter tickets set storage external`.execute(db);
    await sql`alter table push_ledger alter entries set storage external`.execute(db);
  },
  async (db) => {
    await db.schema.alterTable('push_events').addColumn('given_up_at', 'bigint', counter).execute();
  },
  async ({ schema }) => {
    const steps = [
      schema.alterTable('push_devices').addColumn('refused', 'integer', counter),
      schema.alterTable('push_batches').addColumn('lease', 'bigint', counter),
      schema.alterTable('push_batches').addColumn('queued_at', 'bigint'),
      schema.alterTable('push_rechecks').addColumn('awaits', 'text'),
      schema
        .createIndex('push_rechecks_awaiting')
        .on('push_rechecks')
        .columns(['awaits', 'due_at'])
        .where('awaits', 'is not', null),
    ];
    for (const step of steps) await step.execute();
  },
  async ({ schema }) => {
    await schema
      .alterTable('push_events')
      .addColumn('areas', 'text', (column) => column.notNull().defaultTo('{}'))
      .execute();
  },
  async ({ schema }) => {
    const steps = [
      schema.alterTable('push_notices').addColumn('held', 'integer', counter),
      schema.alterTable('push_notices').addColumn('held_until', 'bigint', counter),
      schema
        .createIndex('push_rechecks_notice')
        .on('push_rechecks')
        .column('notice_id')
        .where('notice_id', 'is not', null),
    ];
    for (const step of steps) await step.execute();
  },
];
