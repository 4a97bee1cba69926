import { getDefaultStore, type Atom } from 'jotai';
import { useSyncExternalStore } from 'react';

/** A hook for an atom that nearly every component reads. `useAtomValue` would render each twice as it mounts. */
export function hookFor<Value>(source: Atom<Value>): () => Value {
  const watch = (onChange: () => void): (() => void) => getDefaultStore().sub(source, onChange);
  const read = (): Value => getDefaultStore().get(source);
  return () => useSyncExternalStore(watch, read);
}
