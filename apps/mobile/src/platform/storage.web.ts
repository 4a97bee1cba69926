import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';
import type { StorageOptions } from './storage';

export function openStorage(): StorageOptions {
  return { storage: getRxStorageDexie(), multiInstance: true };
}
