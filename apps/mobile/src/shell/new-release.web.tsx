import { MINUTE, SECOND } from '@storm/core/time';
import { shellStrings } from '@storm/strings/shell';
import { getDefaultStore } from 'jotai';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { hasUnsavedChanges } from '@/data/saved-value.ts';
import { playerAtom } from '@/features/radio/player.ts';
import { findNewRelease, watchPage } from '@/platform/release.web.ts';
import { Button } from '@/ui/button.tsx';
import { useStrings } from '@/ui/wording.ts';
import { Notice } from './notice.tsx';

/** For a page that is never left. */
const LOOK_EVERY_MS = 30 * MINUTE;

/** A place that is half added, such as a pin that was dragged, is not saved anywhere yet. */
const wouldLoseWork = (): boolean =>
  hasUnsavedChanges() ||
  getDefaultStore().get(playerAtom) !== undefined ||
  location.pathname.includes('/places/');

/** Reloads into a new release at the first moment when that costs the user nothing, and offers it until then. */
export function NewRelease(): ReactNode {
  const t = useStrings(shellStrings).newRelease;
  const [isOffered, setOffered] = useState(false);
  useEffect(() => {
    const watching = new AbortController();
    const page = watchPage(watching.signal);
    let found: Awaited<ReturnType<typeof findNewRelease>>;
    let retry: ReturnType<typeof setTimeout> | undefined;

    function take(): void {
      clearTimeout(retry);
      // On a weak signal, a reload that needs the network could leave no app at all.
      if (found === 'kept' && !page.isInUse() && !wouldLoseWork()) return location.reload();
      setOffered(found !== undefined);
      if (found === 'kept') retry = setTimeout(take, SECOND);
    }
    async function look(): Promise<void> {
      found = await findNewRelease().catch(() => found);
      if (!watching.signal.aborted) take();
    }

    // Otherwise the page has only just come from the server.
    if (navigator.serviceWorker?.controller) void look();
    const resuming = AppState.addEventListener('change', (state) => state === 'active' && void look());
    const timer = setInterval(() => void look(), LOOK_EVERY_MS);
    return () => {
      watching.abort();
      resuming.remove();
      clearInterval(timer);
      clearTimeout(retry);
    };
  }, []);

  return (
    isOffered && (
      <Notice role="status" title={t.title} detail={t.detail}>
        <Button label={t.update} onPress={() => location.reload()} />
      </Notice>
    )
  );
}
