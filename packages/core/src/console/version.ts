// Every change by staff names the version that it was made from, and is refused if that is no longer the present one.
import { z } from 'zod';
import { Instant } from '../time.ts';

/** One thing that a person sees of a record. Several may share a label. */
const Fact = z.object({
  label: z.string().max(1000),
  text: z.string().max(20_000),
  at: Instant.optional(),
  /** The form's field that holds `text`, if there is one. */
  field: z.string().max(100).optional(),
});
export type Fact = z.infer<typeof Fact>;

/**
 * A version is what the person saw, and not a counter. So it needs no storage, takes in what counties have sent,
 * and two of them are all that it takes to show the difference. What does not exist has no facts.
 */
export type Version = Fact[];

/** The version that a change was made from. Without one it was made from nothing, and can replace nothing. */
export const Basis = z.array(Fact).max(500).optional();

export interface Difference {
  label: string;
  was: Fact[];
  now: Fact[];
}

/** What a refusal with the code `outdated` adds to its message. */
export interface Outdated {
  now: Version;
  differences: Difference[];
}

export const versionOf = (facts: Fact[]): Version => facts.filter(({ text }) => text);

const keyOf = (facts: Fact[]): string =>
  facts
    .map(({ text, at }) => JSON.stringify([text, at]))
    .sort()
    .join();

export function differencesBetween(was: Version, now: Version): Difference[] {
  const under = (label: string, version: Version): Fact[] => version.filter((fact) => fact.label === label);
  return [...new Set([...now, ...was].map(({ label }) => label))]
    .map((label) => ({ label, was: under(label, was), now: under(label, now) }))
    .filter((each) => keyOf(each.was) !== keyOf(each.now));
}

/** Whether they differ in their times at most. */
export function saySame(a: Version, b: Version): boolean {
  const timeless = (version: Version): Version => version.map((fact) => ({ ...fact, at: undefined }));
  return differencesBetween(timeless(a), timeless(b)).length === 0;
}

/** What a form takes over so as not to undo a colleague: their text, in each field that is still as it began. */
export function untouchedFields(
  differences: Difference[],
  valueOf: (field: string) => unknown,
): { field: string; text: string }[] {
  return differences.flatMap(({ was: [was], now: [now] }) => {
    const field = (now ?? was)?.field;
    return field && (valueOf(field) ?? '') === (was?.text ?? '') ? { field, text: now?.text ?? '' } : [];
  });
}
