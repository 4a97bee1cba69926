/** The database is away, hanging or full. Whatever failed with this can be tried again, and a route answers so. */
export class StoreUnavailable extends Error {
  readonly statusCode = 503;
  /** In the database's own words, which may name its address. */
  readonly reason: string;

  constructor(reason: string) {
    super('The database is unavailable. Try again in a moment.');
    this.reason = reason;
  }
}

/** For `.catch()` on a step that a job repeats anyway, so that a process can start without its database. */
export function ignoreOutage(error: unknown): undefined {
  if (!(error instanceof StoreUnavailable)) throw error;
}
