// The first download holds only what the app opens on. The rest follows it at once.
import { MINUTE, SECOND } from '@storm/core/time';
import { shellStrings } from '@storm/strings/shell';
import { router } from 'expo-router';
import { atom, getDefaultStore, useAtomValue } from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ComponentType, ReactNode } from 'react';
import { Button } from '@/ui/button.tsx';
import { Loading, Message } from '@/ui/message.tsx';
import { useStrings } from '@/ui/wording.ts';
import type * as LaterCode from './later-code.ts';

type Code = typeof LaterCode;

const RETRY_MS = { first: 2 * SECOND, most: MINUTE };

const hasFailedAtom = atom(false);

/** Pushes and the GPS place need it too, so a failed fetch is tried until it works. */
function fetchCode(retryMs = RETRY_MS.first): Promise<Code> {
  return import('./later-code.ts').catch(async () => {
    getDefaultStore().set(hasFailedAtom, true);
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

function OnItsWay(): ReactNode {
  const { notArrived, tabs } = useStrings(shellStrings);
  if (!useAtomValue(hasFailedAtom)) return <Loading />;
  return (
    <Message icon={CloudOff} {...notArrived}>
      <Button label={tabs.alerts} onPress={() => router.navigate('/alerts')} />
    </Message>
  );
}

/** A component of `later-code.ts`. */
export function later<Name extends keyof Code>(name: Name, fallback: ReactNode = <OnItsWay />): Code[Name] {
  function Later(props: object): ReactNode {
    const Part = useAtomValue(codeAtom)?.[name] as ComponentType | undefined;
    return Part ? <Part {...props} /> : fallback;
  }
  return Later as Code[Name];
}
