import { atom, getDefaultStore } from 'jotai';

export interface FetchFailure {
  /** Our server could not be reached, or it could not reach one of its sources. */
  kind: 'server' | 'source';
  /** The route, without its query. */
  route: string;
  error?: unknown;
}

/** The latest failure to get data. The shell turns these into a few toasts. */
export const fetchFailureAtom = atom<FetchFailure | undefined>(undefined);

export function noteFetchFailure(kind: FetchFailure['kind'], path: string, error?: unknown): void {
  getDefaultStore().set(fetchFailureAtom, { kind, route: path.split('?')[0]!, error });
}
