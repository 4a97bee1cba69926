// The database is a fifth of the app's code. In a worker it opens while the page is still starting.
import { proxy, wrap } from 'comlink';
import type { Store } from './store.ts';

function inWorker(): Store {
  const worker = new Worker(new URL('./store.worker.ts', window.location.href));
  const remote = wrap<Store>(worker);
  // A worker that did not load would never answer.
  let failure: Error | undefined;
  const waiting = new Set<(error: Error) => void>();
  worker.addEventListener('error', (event) => {
    if (event instanceof ErrorEvent) return;
    failure = new Error("The database's code did not load");
    for (const reject of waiting) reject(failure);
  });
  const unlessFailed = <Result>(call: Promise<Result>): Promise<Result> =>
    new Promise((resolve, reject) => {
      if (failure) return reject(failure);
      waiting.add(reject);
      void call.then(resolve, reject).finally(() => waiting.delete(reject));
    });
  return {
    watchSaved: (listener) => unlessFailed(remote.watchSaved(proxy(listener))),
    changeSaved: (key, change) => unlessFailed(remote.changeSaved(key, proxy(change))),
    replies: () => unlessFailed(remote.replies()),
    putReply: (entry) => unlessFailed(remote.putReply(entry)),
    removeReplies: (keys) => unlessFailed(remote.removeReplies(keys)),
  };
}

let store: Store | undefined;

export const openStore = (): Store => (store ??= inWorker());
