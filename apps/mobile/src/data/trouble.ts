import { atom, getDefaultStore } from 'jotai';

export interface Trouble {
  /** Our server could not be reached, or it could not reach one of its sources. */
  kind: 'server' | 'source';
  /** The route, without its query. */
  route: string;
  error?: unknown;
}

/** The latest failure to get data. The shell turns these into a few toasts. */
export const troubleAtom = atom<Trouble | undefined>(undefined);

export function noteTrouble(kind: Trouble['kind'], path: string, error?: unknown): void {
  getDefaultStore().set(troubleAtom, { kind, route: path.split('?')[0]!, error });
}
