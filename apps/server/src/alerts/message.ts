import type { WarningAlert } from '@storm/core/alerts/alert';
import { classify, type Unclassified } from '@storm/core/alerts/classify';
import type { EndReason } from '@storm/core/alerts/status';
import type { LocalMessage } from '@storm/core/orders/local-message';
import { COUNTIES } from '@storm/florida/counties';
import { digestOf } from '../digest.ts';
import { countyZone, type ZoneKey } from '../zones/zone.ts';
import { evacuationIn, liftIn, type Lift } from './evacuation-wording.ts';

/** How the messages about one event are recognised. */
export type Series =
  /** A VTEC code without its year, which the code does not carry. */
  | { kind: 'numbered'; name: string; isNew: boolean }
  /** An office's statements of one kind, where each takes over from the last. */
  | { kind: 'reissued'; name: string }
  /** Linked to others by references alone. */
  | { kind: 'single' };

/** What a local authority's message says beside its words. */
export type Coding = Pick<LocalMessage, 'codes' | 'responses' | 'phoneTexts'>;

/** One message as any source gives it, before it is tied to an event. */
export interface Message {
  /** `geometry` is only its own polygon. */
  alert: Omit<WarningAlert, 'eventKey'>;
  /** Of all that it says. */
  digest: string;
  series: Series;
  /** Set on a message that announces the end of an event instead of warning of it. */
  ends: EndReason | null;
  references: string[];
  zones: ZoneKey[];
  /** Five-digit FIPS codes. Too wide for matching, since a county can hold several zones. */
  counties: string[];
  coding?: Coding;
  /** Set on each info block of a message but the first, which has the message's own id. It counts from 2. */
  block?: { of: string; number: number };
  evacuation: 'order' | 'lifted' | null;
  /** How far it goes, if it lifts an evacuation. */
  lift?: Lift;
}

export interface Draft extends Pick<
  Message,
  'series' | 'ends' | 'references' | 'zones' | 'coding' | 'block'
> {
  alert: Omit<Message['alert'], keyof ReturnType<typeof classify>> & Pick<Unclassified, 'severity'>;
  /** Six-digit SAME or five-digit FIPS codes. */
  countyCodes: string[];
  /** The sender coded it as an evacuation, whatever its words say. */
  codedAsEvacuation?: boolean;
}

const ALL_OF_FLORIDA = ['12000', '00000'];

/** Ranks a source's message and settles its area. */
export function toMessage({ countyCodes, codedAsEvacuation = false, ...draft }: Draft): Message {
  const counties = countyCodes
    .map((code) => code.slice(-5))
    .flatMap((fips) => (ALL_OF_FLORIDA.includes(fips) ? COUNTIES.map((county) => county.fips) : [fips]));
  const zones = draft.zones.length ? draft.zones : counties.flatMap((fips) => countyZone(fips) ?? []);
  const isCivil = draft.alert.source === 'emergency_mgmt' && !draft.ends;
  const evacuation = isCivil ? evacuationIn(draft.alert, codedAsEvacuation) : null;
  const hazard = evacuation ? ({ order: 'evacuation', lifted: 'civil' } as const)[evacuation] : undefined;
  return {
    ...draft,
    alert: { ...draft.alert, ...classify({ ...draft.alert, hazard }) },
    digest: digestOf(JSON.stringify(draft)),
    zones: [...new Set(zones)],
    counties: [...new Set(counties)],
    evacuation,
    ...(evacuation === 'lifted' && { lift: liftIn(draft.alert) }),
  };
}
