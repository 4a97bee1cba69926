import { scrubError } from '@storm/core/scrub';
import type { ServerInfo } from '@storm/core/server-info';
import { getRandomValues } from 'expo-crypto';
import { useSegments } from 'expo-router';
import { getDefaultStore } from 'jotai';
import { useEffect } from 'react';
import type Rollbar from 'rollbar';
import { fetchFailureAtom } from '@/data/fetch-failure.ts';
import { lowData } from '@/data/preferences.ts';
import { useServerInfo } from '@/data/server-info.ts';
import { onUncaughtError } from '@/platform/uncaught-errors';

const MOST_REPORTS = 20;

let server: ServerInfo | undefined;
let screen = '';
let client: Promise<Rollbar> | undefined;
const seen = new Set<string>();
const waiting: { error: Error; source: string; screen: string }[] = [];

export async function openClient({ errorReports, mode }: ServerInfo): Promise<Rollbar> {
  // Rollbar makes its ids with this, and Hermes has none.
  globalThis.crypto ??= { getRandomValues } as Crypto;
  const { default: Client } = await import('rollbar');
  return new Client({
    ...errorReports,
    environment: mode,
    autoInstrument: false,
    captureIp: false,
    // The page's address can hold a position.
    transform: (payload) => {
      delete payload.request;
    },
  });
}

/** Reports wait until the server has said where they go. One that fails is forgotten. */
function sendWaiting(): void {
  if (!server?.errorReports || !waiting.length || lowData.get()) return;
  const reports = waiting.splice(0);
  (client ??= openClient(server))
    .then((rollbar) => reports.forEach(({ error, ...tags }) => rollbar.error(error, tags, () => {})))
    .catch(() => (client = undefined));
}

export function reportError(thrown: unknown, source = 'app'): void {
  const error = scrubError(thrown);
  const key = `${source} ${error.message}`;
  if (seen.has(key) || seen.size >= MOST_REPORTS) return;
  seen.add(key);
  waiting.push({ error, source, screen });
  sendWaiting();
}

/** Sends uncaught errors and failed fetches to Rollbar, if the server names an account. */
export function useErrorReports(): void {
  const info = useServerInfo();
  // Segments are the route's pattern, with no values in it.
  const route = `/${useSegments().join('/')}`;
  useEffect(() => {
    [server, screen] = [info, route];
    sendWaiting();
  }, [info, route]);
  useEffect(() => onUncaughtError(reportError), []);
  useEffect(() => {
    const store = getDefaultStore();
    return store.sub(fetchFailureAtom, () => {
      const { error, route: source } = store.get(fetchFailureAtom)!;
      if (error) reportError(error, source);
    });
  }, []);
}
