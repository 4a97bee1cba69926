/** Starts the service worker if need be, which downloads nothing. Browsers allow it only over HTTPS and on localhost. */
export async function activeWorker(): Promise<ServiceWorkerRegistration> {
  if (!__DEV__) await navigator.serviceWorker.register('/app/sw.js');
  return navigator.serviceWorker.ready;
}
