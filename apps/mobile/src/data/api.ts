import { roundPoint, type LatLon } from '@storm/core/geo/point';
import { ApiError } from '@storm/core/server-info';
import { SECOND } from '@storm/core/time';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { z } from 'zod';
import { fetchRead } from './batch.ts';
import { unlessBusy } from './busy.ts';

/** The web app is served by its server. A phone in development looks on the computer that runs Expo. */
export const SERVER_URL: string =
  process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '') ??
  (Platform.OS === 'web'
    ? location.origin
    : `http://${Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost'}:8080`);

/** Long enough for one bar of signal, short enough that a silent server soon reads as offline. */
const TIMEOUT_MS = 12 * SECOND;

export interface ApiRequest<Reply> {
  path: string;
  schema: z.ZodType<Reply>;
  /** POST when there is a body. */
  method?: 'GET' | 'POST' | 'DELETE';
  body?: unknown;
  timeoutMs?: number;
}

/** `lat=…&lon=…`, rounded so that no exact position leaves the phone. */
export function pointQuery(point: LatLon): string {
  const { lat, lon } = roundPoint(point);
  return `lat=${lat}&lon=${lon}`;
}

/** Platforms revalidate a GET by themselves, but never a POST. This is each route's last reply that had an ETag. */
const lastPosted = new Map<string, { etag: string; reply: object }>();

export async function callServer<Reply>({
  path,
  schema,
  body,
  ...options
}: ApiRequest<Reply>): Promise<Reply> {
  const exchange = new AbortController();
  const timer = setTimeout(() => exchange.abort(), options.timeoutMs ?? TIMEOUT_MS);
  const known = lastPosted.get(path);
  const method = options.method ?? (body === undefined ? 'GET' : 'POST');
  try {
    const response = await unlessBusy(path, () =>
      method === 'GET'
        ? fetchRead(SERVER_URL, path, exchange.signal)
        : fetch(SERVER_URL + path, {
            method,
            signal: exchange.signal,
            ...(body !== undefined && {
              body: JSON.stringify(body),
              headers: { 'content-type': 'application/json', ...(known && { 'if-none-match': known.etag }) },
            }),
          }),
    );
    const isUnchanged = response.status === 304;
    const reply = isUnchanged ? known?.reply : response.status === 204 ? undefined : await response.json();
    if (response.status >= 500) throw new Error(`The server answered ${response.status}`);
    if (!response.ok && !isUnchanged) throw new Error(ApiError.parse(reply).message);
    const etag = response.headers.get('etag');
    if (etag && body !== undefined) lastPosted.set(path, { etag, reply });
    // After a 304 the body is the old one, and only the headers are new.
    const checkedAt = response.headers.get('x-freshness-checked-at');
    return schema.parse(checkedAt ? { ...reply, freshness: { ...reply.freshness, checkedAt } } : reply);
  } finally {
    clearTimeout(timer);
  }
}
