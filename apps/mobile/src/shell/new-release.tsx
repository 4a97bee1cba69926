/** A phone gets new releases from its store. */
export const NewRelease = (): null => null;
