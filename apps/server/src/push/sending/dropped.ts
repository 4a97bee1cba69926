// The outcomes of a push that was never handed to its provider.

/** Its alert ended, it was stopped, or its place is gone. The phone does not count as told. */
export const WITHDRAWN = { result: 'withdrawn' } as const;

/** A graver message of its event is on its way, and this one would replace that on the phone. */
export const OVERTAKEN = { result: 'overtaken' } as const;

export type Dropped = typeof WITHDRAWN | typeof OVERTAKEN;
