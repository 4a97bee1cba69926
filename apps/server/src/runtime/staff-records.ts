/** What staff have put out, by kind. A subject names the kinds that are its own. */
export interface StaffRecordReader<Kinds> {
  all<Kind extends keyof Kinds & string>(kind: Kind): Kinds[Kind][];
}

/** A subject that staff can say something about. It keeps their word in memory, and lets it expire. */
export interface FollowsStaff<Kinds> {
  /** The console calls it in every process whenever a record has changed. */
  readStaffRecords(records: StaffRecordReader<Kinds>): void | Promise<void>;
}
