import { activeWorker } from './service-worker.web.ts';

/** Downloads the rest of the app for offline use, unless it is kept already. */
export function keepAppOffline(): void {
  activeWorker().then(
    ({ active }) => active?.postMessage({ type: 'keep-app' }),
    () => {},
  );
}
