import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';
import pLimit from 'p-limit';
import type { RxDatabaseCreator } from 'rxdb/plugins/core';
import { getRxStorageLocalstorage } from 'rxdb/plugins/storage-localstorage';

export type StorageOptions = Pick<RxDatabaseCreator, 'storage' | 'multiInstance' | 'hashFunction'>;

/** RxDB's free key-value storage, on one SQLite table. */
function keyValueTable(db: SQLiteDatabase): Pick<Storage, 'getItem' | 'setItem' | 'removeItem'> {
  db.execSync('PRAGMA journal_mode = WAL; CREATE TABLE IF NOT EXISTS kv (key TEXT PRIMARY KEY, value TEXT)');
  const write = (sql: string, ...values: string[]): void => void db.runSync(sql, ...values);
  return {
    getItem: (key) =>
      db.getFirstSync<{ value: string }>('SELECT value FROM kv WHERE key = ?', key)?.value ?? null,
    setItem: (key, value) => write('REPLACE INTO kv VALUES (?, ?)', key, value),
    removeItem: (key) => write('DELETE FROM kv WHERE key = ?', key),
  };
}

export function openStorage(): StorageOptions {
  // React Native has a `window` without events, and RxDB listens to it.
  window.addEventListener ??= () => {};
  window.removeEventListener ??= () => {};
  const db = openDatabaseSync('storm-radar-alert.db');
  const storage = getRxStorageLocalstorage({ localStorage: keyValueTable(db) as Storage });
  const createInstance = storage.createStorageInstance.bind(storage);

  // A document and its indexes are separate keys. Without a transaction around each change, a kill or a full
  // disk between them leaves a document that no query finds, or an index that names one that is gone.
  const inTurn = pLimit(1);
  function inTransaction<Result>(change: () => Promise<Result>): Promise<Result> {
    return inTurn(async () => {
      db.execSync('BEGIN');
      try {
        const result = await change();
        db.execSync('COMMIT');
        return result;
      } finally {
        if (db.isInTransactionSync()) db.execSync('ROLLBACK');
      }
    });
  }
  storage.createStorageInstance = async (parameters) => {
    const instance = await createInstance(parameters);
    const [bulkWrite, cleanup] = [instance.bulkWrite.bind(instance), instance.cleanup.bind(instance)];
    instance.bulkWrite = (rows, context) => inTransaction(() => bulkWrite(rows, context));
    instance.cleanup = (minimumAgeMs) => inTransaction(() => cleanup(minimumAgeMs));
    return instance;
  };
  return {
    storage,
    multiInstance: false,
    hashFunction: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text as string),
  };
}
