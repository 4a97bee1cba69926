import { expose } from 'comlink';
import { database } from './database.ts';
import { store } from './store.ts';

expose(store);
// A failure is reported by the first call that needs the database.
database().catch(() => {});
