/** Both times are in milliseconds. */
export interface Clock {
  /** The time of the weather. In a replay or a test it is not the time on the wall. */
  now(): number;
  /** Real time, for leases, retries, rates and credentials. Processes and outside services share it even in a replay. */
  wallNow(): number;
}

export function clockFrom(start?: number): Clock {
  const offset = start === undefined ? 0 : start - Date.now();
  return { now: () => Date.now() + offset, wallNow: () => Date.now() };
}
