/** The time of the weather, in milliseconds. In a replay or a test it is not the time on the wall. */
export interface Clock {
  now(): number;
}

export function clockFrom(start: number | undefined): Clock {
  const offset = start === undefined ? 0 : start - Date.now();
  return { now: () => Date.now() + offset };
}
