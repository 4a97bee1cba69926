// The first download holds only what the app opens on. The rest follows it at once.
import { MINUTE, SECOND } from '@storm/core/time';
import { atom, getDefaultStore, useAtomValue } from 'jotai';
import type { ComponentType, ReactNode } from 'react';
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

/** State and not Suspense, because React leaves a fallback up for at least 300 ms. */
const codeAtom = atom<Code | undefined>(undefined);
codeAtom.onMount = () => void loadLaterCode();

let loading: Promise<void> | undefined;

export function loadLaterCode(): Promise<void> {
  return (loading ??= fetchCode().then((code) => getDefaultStore().set(codeAtom, code)));
}

/** A component of `later-code.ts`. */
export function later<Name extends keyof Code>(name: Name, fallback: ReactNode = <Loading />): Code[Name] {
  function Later(props: object): ReactNode {
    const Part = useAtomValue(codeAtom)?.[name] as ComponentType | undefined;
    return Part ? <Part {...props} /> : fallback;
  }
  return Later as Code[Name];
}
