import { store, type Store } from './store.ts';

export const openStore = (): Store => store;
