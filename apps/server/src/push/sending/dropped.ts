// The outcomes of a push that was never handed to its provider.
import type { ProviderName } from '@storm/core/push/registration';

/** Its alert ended, it was stopped, or its place is gone. The phone does not count as told. */
export const WITHDRAWN = { result: 'withdrawn' } as const;

/** A graver message of its event is on its way, and this one would replace that on the phone. */
export const OVERTAKEN = { result: 'overtaken' } as const;

/** It is not yet known to be still true. It stays queued, and is looked at again in a second. */
export const HELD = { result: 'held' } as const;

/** Its phone has changed to another provider, whose queue it joins. */
interface Moved {
  result: 'moved';
  provider: ProviderName;
}

export type Dropped = typeof WITHDRAWN | typeof OVERTAKEN | typeof HELD | Moved;
