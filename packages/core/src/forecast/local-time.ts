export interface LocalTime {
  /** The calendar day, as that date's midnight in UTC. */
  day: number;
  /** From 0 to 23. */
  hour: number;
}

const calendars = new Map<string | undefined, Intl.DateTimeFormat>();

/** What a wall clock shows in a time zone, or without one in the device's own. */
export function localTime(time: number, timeZone: string | undefined): LocalTime {
  if (!calendars.has(timeZone)) {
    const parts = { year: 'numeric', month: 'numeric', day: 'numeric', hour: 'numeric' } as const;
    calendars.set(timeZone, new Intl.DateTimeFormat('en-US', { ...parts, hour12: false, timeZone }));
  }
  const [month, day, year, hour] = calendars.get(timeZone)!.format(time).match(/\d+/g)!.map(Number);
  // Some platforms write midnight as 24.
  return { day: Date.UTC(year!, month! - 1, day), hour: hour! % 24 };
}
