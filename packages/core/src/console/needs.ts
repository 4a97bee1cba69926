// What needs a person now. The desk, the wall screen and the handover all show this one answer.
import type { Shelter } from '../evac/features.ts';
import { shelterState } from '../evac/shelters.ts';
import type { Freshness } from '../freshness.ts';
import type { Standing } from '../orders/standing.ts';
import type { Bulletin } from './bulletin.ts';
import { byNeed, needsChecking, type InboxItem } from './order.ts';
import { isWaiting } from './safeguards.ts';

export interface NamedSource extends Freshness {
  name: string;
  /** Why the last poll failed. */
  problem: string | null;
}

/** The lists that needs are found in. */
export type Check = 'messages' | 'warnings' | 'shelters';

export interface Circumstances {
  inbox: readonly InboxItem[];
  bulletins: readonly Bulletin[];
  /** By name, each with the orders in force there. */
  underSurgeWarning: readonly { county: string; standing: readonly Standing[] }[];
  shelters: readonly Shelter[];
  sources: readonly NamedSource[];
  checks: Record<Check, Freshness['state']>;
}

export interface Needs {
  /** Doubtful ones first. */
  messages: InboxItem[];
  /** The first to lapse first. */
  approvals: Bulletin[];
  /** Under a storm surge warning, with no order that we know of. By name. */
  unorderedCounties: string[];
  fullShelters: Shelter[];
  failingSources: NamedSource[];
  /** Needs may be missing from the lists above, because these could not be read. */
  unchecked: Check[];
}

/** An order for a fire or a leak says nothing of the storm, and one that we cannot read is not yet known. */
const isStormOrder = ({ directive, order }: Standing): boolean => !order.isIncident && !directive.isDoubtful;

const byName = (a: { name: string }, b: { name: string }): number => a.name.localeCompare(b.name);

export const failingAmong = (sources: readonly NamedSource[]): NamedSource[] =>
  sources.filter(({ state }) => state !== 'fresh').sort(byName);

export function needsOf(given: Circumstances, now: number): Needs {
  const { inbox, bulletins, underSurgeWarning, shelters, sources, checks } = given;
  return {
    messages: inbox.filter(needsChecking).sort(byNeed),
    approvals: bulletins
      .filter((bulletin) => isWaiting(bulletin, now))
      .sort((a, b) => a.submittedAt.localeCompare(b.submittedAt)),
    unorderedCounties: underSurgeWarning
      .flatMap(({ county, standing }) => (standing.some(isStormOrder) ? [] : county))
      .sort(),
    fullShelters: shelters.filter((shelter) => shelterState(shelter, now) === 'full').sort(byName),
    failingSources: failingAmong(sources),
    unchecked: (Object.keys(checks) as Check[]).filter((check) => checks[check] !== 'fresh'),
  };
}

/** `urgent` is about who is told to leave, or what waits to be sent. Only `clear` may read as "nothing needs you". */
export type Verdict = 'urgent' | 'unknown' | 'routine' | 'clear';

/** `isCurrent` is false for an answer that the page has since failed to renew. */
export function verdictOn(needs: Needs, isCurrent: boolean): { verdict: Verdict; count: number } {
  const urgent = needs.messages.length + needs.approvals.length + needs.unorderedCounties.length;
  const count = urgent + needs.fullShelters.length + needs.failingSources.length;
  if (!isCurrent) return { verdict: 'unknown', count };
  if (urgent) return { verdict: 'urgent', count };
  return { verdict: needs.unchecked.length ? 'unknown' : count ? 'routine' : 'clear', count };
}
