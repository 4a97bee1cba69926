import type { Session } from '@storm/core/console/staff';
import type { Outdated } from '@storm/core/console/version';
import { ApiError } from '@storm/core/server-info';
import { SECOND } from '@storm/core/time';
import { QueryClient, useMutation, type UseMutationResult } from '@tanstack/react-query';

const TIMEOUT_MS = { request: 30 * SECOND, upload: 300 * SECOND };

class ApiFailure extends Error {
  readonly code: string;
  readonly outdated: Outdated | undefined;

  constructor({ code, message }: ApiError, outdated?: Outdated) {
    super(message);
    this.code = code;
    this.outdated = outdated;
  }
}

export const codeOf = (error: Error | null): string | undefined =>
  error instanceof ApiFailure ? error.code : undefined;

export const outdatedOf = (error: Error | null): Outdated | undefined =>
  error instanceof ApiFailure ? error.outdated : undefined;

// By default the library holds a request while offline and sends it later, when nobody is looking.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
});

export const SESSION_PATH = '/console/api/session';

function readAgain(): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => String(queryKey[0]).startsWith('/console/api/'),
  });
}

export async function request<Reply>(path: string, init: RequestInit = {}): Promise<Reply> {
  const signal = AbortSignal.timeout(init.body instanceof Blob ? TIMEOUT_MS.upload : TIMEOUT_MS.request);
  const noAnswer = new ApiFailure({ code: 'no_answer', message: 'The server did not answer. Try again.' });
  const response = await fetch(path, { ...init, signal }).catch(() => Promise.reject(noAnswer));
  if (response.status === 204) return undefined as Reply;
  const body = await response.json().catch(() => Promise.reject(noAnswer));
  if (response.ok) return body;
  const failure = ApiError.safeParse(body).data ?? noAnswer;
  // The session has ended, or another tab has begun a new one with its own CSRF token.
  if (['signed_out', 'forbidden'].includes(failure.code))
    void queryClient.invalidateQueries({ queryKey: [SESSION_PATH] });
  if (failure.code !== 'outdated') throw new ApiFailure(failure);
  // What the page shows must not be older than the version that the refusal offers to go on from.
  await readAgain();
  throw new ApiFailure(failure, body);
}

/** Sends JSON, or a file's bytes, to one of the console's own routes. */
export function send<Reply = void>(
  method: 'POST' | 'PUT' | 'DELETE',
  path: string,
  body: object = {},
): Promise<Reply> {
  const isFile = body instanceof Blob;
  return request(`/console/api${path}`, {
    method,
    headers: {
      'content-type': isFile ? 'application/octet-stream' : 'application/json',
      'x-csrf-token': queryClient.getQueryData<Session>([SESSION_PATH])?.csrfToken ?? '',
    },
    body: isFile ? body : JSON.stringify(body),
  });
}

/** A change on the server. Every list on the page is read again before `onDone` runs. */
export function useChange<Input = void, Reply = void>(
  change: (input: Input) => Promise<Reply>,
  onDone?: (reply: Reply) => void,
): UseMutationResult<Reply, Error, Input> {
  return useMutation({
    mutationFn: change,
    async onSuccess(reply) {
      await readAgain();
      onDone?.(reply);
    },
  });
}
