import { createRxDatabase, type RxCollection, type RxJsonSchema } from 'rxdb/plugins/core';
import { openStorage } from '@/platform/storage';

/** A value as JSON, under a name. */
export interface Entry {
  key: string;
  json: string;
  /** For saved values, how many upgrades the JSON has had. For cached replies, when they came. */
  stamp: number;
}

export interface Database {
  /** What the user made: places, preferences, the checklist. */
  saved: RxCollection<Entry>;
  /** The server's last replies. Losing these loses nothing of the user's. */
  cache: RxCollection<Entry>;
}

const schema: RxJsonSchema<Entry> = {
  version: 0,
  type: 'object',
  primaryKey: 'key',
  properties: {
    key: { type: 'string', maxLength: 200 },
    json: { type: 'string' },
    stamp: { type: 'number' },
  },
  required: ['key', 'json', 'stamp'],
};

let opening: Promise<Database> | undefined;

export async function database(): Promise<Database> {
  opening ??= createRxDatabase({ name: 'storm', ...openStorage() }).then((db) =>
    db.addCollections({ saved: { schema }, cache: { schema } }),
  );
  return opening;
}
