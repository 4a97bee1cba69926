import type { EndReason } from '@storm/core/alerts/status';
import { toInstant, type Instant } from '@storm/core/time';

export interface Vtec {
  isOperational: boolean;
  /** The event's name, the same in every message about it. */
  name: string;
  isNew: boolean;
  ends: EndReason | null;
  /** Phenomenon and significance, such as TOW. */
  code: string;
  /** Undefined once it has begun. */
  startsAt: Instant | undefined;
  /** Undefined if it has no end yet. */
  endsAt: Instant | undefined;
  isTropical: boolean;
}

/** /class.action.office.phenomenon.significance.number.start-end/ */
const VTEC = /^\/(\w)\.(\w{3})\.(\w{4})\.(\w\w)\.(\w)\.(\d{4})\.(\w+)-(\w+)\/$/;

const ENDINGS: Record<string, EndReason> = { CAN: 'cancelled', EXP: 'expired', UPG: 'upgraded' };
const TROPICAL = ['HU', 'TR', 'SS', 'TY'];
/** The Storm Prediction Center numbers these for every office, as the hurricane center does from 1000 up. */
const NATIONAL_WATCHES = ['TO.A', 'SV.A'];

/** Reads "241009T2135Z". Zeros stand for no time. */
function timeOf(digits = ''): Instant | undefined {
  const time = Date.parse(digits.replace(/^(..)(..)(..)T(..)(..)Z$/, '20$1-$2-$3T$4:$5Z'));
  return /^\d\d(?!00)/.test(digits) && !Number.isNaN(time) ? toInstant(time) : undefined;
}

export function readVtec(code: string | undefined): Vtec | undefined {
  const match = VTEC.exec(code?.trim() ?? '');
  if (!match) return undefined;
  const [, productClass, action = '', office, phenomenon = '', significance, number, start, end] = match;
  const kind = `${phenomenon}.${significance}`;
  const isTropical = TROPICAL.includes(phenomenon);
  const isShared = NATIONAL_WATCHES.includes(kind) || (isTropical && Number(number) >= 1000);
  return {
    isOperational: productClass === 'O',
    name: isShared ? `${kind}.${number}` : `${office}.${kind}.${number}`,
    isNew: action === 'NEW',
    ends: ENDINGS[action] ?? null,
    code: phenomenon + significance,
    startsAt: timeOf(start),
    endsAt: timeOf(end),
    isTropical,
  };
}
