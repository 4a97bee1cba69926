// The first download holds only the screens that a warning opens. The rest of the app follows it at once.
import { MINUTE, SECOND } from '@storm/core/time';
import { Suspense, use, type ComponentType, type ReactNode } from 'react';
import { Loading } from '@/ui/message.tsx';
import type * as LaterCode from './later-code.ts';

type Code = typeof LaterCode;

const RETRY_MS = { first: 2 * SECOND, most: MINUTE };

/** Pushes and the GPS place need it too, so a failed fetch is tried until it works. */
function fetchCode(retryMs = RETRY_MS.first): Promise<Code> {
  return import('./later-code.ts').catch(async () => {
    await new Promise((resolve) => setTimeout(resolve, retryMs));
    return fetchCode(Math.min(2 * retryMs, RETRY_MS.most));
  });
}

let loading: Promise<Code> | undefined;
let loaded: Code | undefined;

export const loadLaterCode = (): Promise<Code> => (loading ??= fetchCode().then((code) => (loaded = code)));

/** Unlike `lazy`, this does not wait a turn for code that is already here. */
function Part({ name }: { name: keyof Code }): ReactNode {
  const Component: ComponentType = (loaded ?? use(loadLaterCode()))[name];
  return <Component />;
}

/** A component of `later-code.ts`. */
export function later(name: keyof Code, fallback: ReactNode = <Loading />): () => ReactNode {
  return function Later() {
    return (
      <Suspense fallback={fallback}>
        <Part name={name} />
      </Suspense>
    );
  };
}
