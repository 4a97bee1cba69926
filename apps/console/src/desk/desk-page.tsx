import { Minimize, MonitorPlay, Pentagon } from 'lucide-react';
import { useEffect, type ReactNode } from 'react';
import { Link } from 'wouter';
import { useDesk } from '../data/queries.ts';
import { Loaded, Page, Section } from '../ui/page.tsx';
import { WriteLink } from '../updates/updates-page.tsx';
import { writeAddress } from '../updates/write-address.ts';
import { Board } from './board.tsx';
import { OrdersAndEdits, OwnPushes, Unsent, UpdatesInEffect } from './standing.tsx';

/** The situation and what needs a person, above everything that the storm center has out. */
export function DeskPage(): ReactNode {
  const actions = (
    <div className="buttons">
      <Link className="button" href="/wall">
        <MonitorPlay aria-hidden /> Wall screen
      </Link>
      <Link className="button" href={writeAddress({ corners: [] })}>
        <Pentagon aria-hidden /> Draw an area
      </Link>
      <WriteLink />
    </div>
  );
  return (
    <Page title="Desk" action={actions}>
      <Board screen="desk" />
      <Loaded query={useDesk()}>
        {(desk) => (
          <div className="columns">
            <div className="stack loose">
              <Section title="Pushes of updates and orders">
                <OwnPushes hours={1} />
              </Section>
              <Unsent {...desk} />
              <UpdatesInEffect {...desk} />
            </div>
            <div className="stack loose">
              <OrdersAndEdits {...desk} />
            </div>
          </div>
        )}
      </Loaded>
    </Page>
  );
}

/** A browser drops the lock when its tab is hidden, and may refuse it or lack it. The screen then sleeps as usual. */
function useScreenKeptAwake(): void {
  useEffect(() => {
    let lock: Promise<WakeLockSentinel | undefined> | undefined;
    const request = (): void => void (lock = navigator.wakeLock?.request().catch(() => undefined));
    request();
    document.addEventListener('visibilitychange', request);
    return () => {
      document.removeEventListener('visibilitychange', request);
      void lock?.then((held) => held?.release());
    };
  }, []);
}

/** The board alone, in type that grows with the screen. */
export function WallPage(): ReactNode {
  useScreenKeptAwake();
  const leave = (
    <Link className="button" href="/">
      <Minimize aria-hidden /> Back to the desk
    </Link>
  );
  return (
    <div className="wall">
      <Page title="Wall screen" action={leave}>
        <Board screen="wall" />
      </Page>
    </div>
  );
}
