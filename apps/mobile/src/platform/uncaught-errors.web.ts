export function onUncaughtError(listener: (error: unknown) => void): () => void {
  const stop = new AbortController();
  addEventListener('error', (event) => listener(event.error ?? event.message), stop);
  addEventListener('unhandledrejection', (event) => event.defaultPrevented || listener(event.reason), stop);
  return () => stop.abort();
}
