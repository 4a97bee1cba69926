/** Downloads the rest of the app for offline use. Browsers allow that only over HTTPS and on localhost. */
export function keepAppOffline(): void {
  if (!__DEV__) navigator.serviceWorker?.register('/app/sw.js').catch(() => {});
}
