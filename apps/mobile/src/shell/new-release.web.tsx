import { SECOND } from '@storm/core/time';
import { shellStrings } from '@storm/strings/shell';
import { getDefaultStore } from 'jotai';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { hasUnsavedChanges } from '@/data/saved-value.ts';
import { useServerInfo } from '@/data/server-info.ts';
import { playerAtom } from '@/features/radio/playing.ts';
import { findNewRelease, isThisRelease, watchPage, type ReleaseSource } from '@/platform/release.web.ts';
import { Button } from '@/ui/button.tsx';
import { useStrings } from '@/ui/wording.ts';
import { Notice } from './notice.tsx';

/** A place that is half added, such as a pin that was dragged, is not saved anywhere yet. */
const wouldLoseWork = (): boolean =>
  hasUnsavedChanges() ||
  getDefaultStore().get(playerAtom) !== undefined ||
  location.pathname.includes('/places/');

/** A look costs four requests, so there is one only when the server or the service worker has another release. */
function useNewRelease(): ReleaseSource | undefined {
  const [found, setFound] = useState<ReleaseSource>();
  const look = useCallback(() => void findNewRelease().then(setFound, () => {}), []);
  const info = useServerInfo();
  useEffect(() => {
    if (info && !isThisRelease(info.appRelease)) look();
  }, [info, look]);
  useEffect(() => {
    navigator.serviceWorker?.addEventListener('controllerchange', look);
    return () => navigator.serviceWorker?.removeEventListener('controllerchange', look);
  }, [look]);
  return found;
}

/** Reloads into a new release at the first moment when that costs the user nothing, and offers it until then. */
export function NewRelease(): ReactNode {
  const t = useStrings(shellStrings).newRelease;
  const found = useNewRelease();
  const page = useRef<ReturnType<typeof watchPage>>(undefined);
  const [isOffered, setOffered] = useState(false);
  useEffect(() => {
    const watching = new AbortController();
    page.current = watchPage(watching.signal);
    return () => watching.abort();
  }, []);
  useEffect(() => {
    let retry: ReturnType<typeof setTimeout> | undefined;
    function take(): void {
      // On a weak signal, a reload that needs the network could leave no app at all.
      if (found === 'kept' && !page.current?.isInUse() && !wouldLoseWork()) return location.reload();
      setOffered(found !== undefined);
      if (found === 'kept') retry = setTimeout(take, SECOND);
    }
    take();
    return () => clearTimeout(retry);
  }, [found]);

  return (
    isOffered && (
      <Notice role="status" title={t.title} detail={t.detail}>
        <Button label={t.update} onPress={() => location.reload()} />
      </Notice>
    )
  );
}
