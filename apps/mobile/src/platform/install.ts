/** A phone has the whole app already. */
export function keepAppOffline(): void {}
