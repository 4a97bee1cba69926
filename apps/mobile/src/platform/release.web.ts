// The page's part in taking a new release. The service worker's part is public/sw.js.
const PAGE = '/app/index.html';

/** The build writes it into the page. */
const releaseOf = (page: Document): string | undefined =>
  page.querySelector<HTMLMetaElement>('meta[name=release]')?.content;

export const isThisRelease = (release: string | undefined): boolean => release === releaseOf(document);

/** Resolves once the worker is in charge, or has failed to get all of its files. */
function tookOver(worker: ServiceWorker): Promise<void> {
  return new Promise((resolve) => {
    function look(): void {
      if (worker.state === 'activated' || worker.state === 'redundant') resolve();
    }
    worker.addEventListener('statechange', look);
    look();
  });
}

/** Where a reload would get a newer release: `kept` needs no connection. */
export type ReleaseSource = 'kept' | 'online';

/** Fetches a newer release if there is one. Undefined when a reload would give this one again. */
export async function findNewRelease(): Promise<ReleaseSource | undefined> {
  const registration = await navigator.serviceWorker?.getRegistration('/app/');
  // Offline, another tab may have fetched it already.
  await registration?.update().catch(() => {});
  const arriving = registration?.installing ?? registration?.waiting ?? registration?.active;
  if (arriving) await tookOver(arriving);
  const page = await (await fetch(PAGE)).text();
  const release = releaseOf(new DOMParser().parseFromString(page, 'text/html'));
  if (!release || isThisRelease(release)) return undefined;
  const isKept =
    navigator.serviceWorker?.controller && (await caches.match(PAGE, { cacheName: `app-${release}` }));
  return isKept ? 'kept' : 'online';
}

/** Watches for what a reload would interrupt, until the signal aborts. */
export function watchPage(signal: AbortSignal): { isInUse(): boolean } {
  const typedIn = new Set<HTMLInputElement>();
  let isTouched = false;
  const on = (type: string, listener: (event: Event) => unknown): void =>
    document.addEventListener(type, listener, { capture: true, passive: true, signal });
  on('input', ({ target }) => typedIn.add(target as HTMLInputElement));
  for (const type of ['pointerdown', 'keydown', 'wheel']) on(type, () => (isTouched = true));
  on('visibilitychange', () => (isTouched = false));
  return {
    isInUse: () =>
      isTouched ||
      [...typedIn].some(({ isConnected, value }) => isConnected && value) ||
      // Such as the banner of a new warning, which a reload would take away unread.
      document.querySelector('[role=alert]') !== null,
  };
}
