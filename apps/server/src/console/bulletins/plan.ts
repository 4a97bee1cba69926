import type { Target } from '@storm/core/console/target';
import type { Area } from '@storm/core/geo/geometry';
import { Language } from '@storm/core/language';
import type { Wording } from '@storm/core/push/message';
import type { Severity } from '@storm/core/severity';
import type { Write } from '../staff-records.ts';
import type { StaffRecords } from '../staff-records.ts';
import type { Reach } from './reach.ts';

export interface PlannedPush {
  id: string;
  /** Pushes with the same key reach a phone once. */
  eventKey?: string;
  /** How often its update has been corrected. */
  edition?: number;
  kind: 'storm-center' | 'notice' | 'order' | 'order-lifted';
  severity: Severity;
  wordings: Record<Language, Wording>;
  /** What a tap opens. */
  subjectId: string;
  expiresAt?: number;
  audience:
    Target | { kind: 'zones'; area: Area } | { kind: 'earlier-recipients'; of: string; pushIds: string[] };
  /** Earlier pushes whose words this one makes wrong. What is left of them is dropped first. */
  supersedes: string[];
}

/** The console only previews the push of an order, which goes out in words for each place as a county's does. */
export const isOurs = ({ kind }: PlannedPush): boolean => kind === 'storm-center' || kind === 'notice';

/** What releasing a draft does. The review shows the same plan that the release then carries out. */
export interface Plan {
  summary: string;
  reach: Reach;
  writes: Write[];
  /** None for the feed alone. The first is the one that the review shows. */
  pushes: PlannedPush[];
}

export interface PlanInputs {
  records: StaffRecords;
  /** The bulletin's id, which is also that of its push and of the update or order that it makes. */
  id: string;
  author: string;
  now: number;
}

export function inEachLanguage(word: (language: Language) => Wording): Record<Language, Wording> {
  const entries = Language.options.map((language) => [language, word(language)]);
  return Object.fromEntries(entries);
}
