import { distanceKm, KM_PER_DEGREE } from '@storm/core/geo/point';
import { shareAny } from '@storm/core/share-any';
import { plainWords } from '@storm/florida/spelling';
import type { ShelterRow } from './shelter-rows.ts';

const SCHOOL_LEVELS = [/\b(es|elem|elementary)\b/i, /\b(ms|middle)\b/i, /\b(hs|high|shs)\b/i];
const SAYS_NOTHING =
  /^(.{1,2}|elem\w*|middle|high|senior|school|center|community|county|college|church|academy|pets?|special|needs|shelter|the|and)$/;
/** How a name spells a school's level, and whom the shelter takes this time. */
const VARIES =
  /^(es|ms|hs|shs|elem\w*|middle|high|senior|sr|school|pets?|friendly|special|needs|spns|general|shelter|the)$/;

/** A list may place a shelter by its street number, and so at the far end of a long block. */
const REACH_KM = { likeName: 1, sameName: 3, byTown: 20 };

interface Traits {
  /** Of a school, or else -1. */
  level: number;
  houseNumber: string | undefined;
  tellingWords: string[];
  properName: string;
}

// Every row is held against a thousand others.
const knownTraits = new WeakMap<ShelterRow, Traits>();

function traitsOf(row: ShelterRow): Traits {
  let traits = knownTraits.get(row);
  if (traits) return traits;
  const words = plainWords(row.name);
  traits = {
    level: SCHOOL_LEVELS.findIndex((level) => level.test(row.name)),
    houseNumber: row.address?.match(/^\d+/)?.[0],
    tellingWords: words.filter((word) => !SAYS_NOTHING.test(word)),
    properName: words.filter((word) => !VARIES.test(word)).join(' '),
  };
  knownTraits.set(row, traits);
  return traits;
}

const couldBeWithin = (km: number, a: ShelterRow, b: ShelterRow): boolean =>
  Math.abs(a.lat - b.lat) * KM_PER_DEGREE <= km;
const sharesWord = (a: Traits, b: Traits): boolean => shareAny(a.tellingWords, b.tellingWords);
const sharesNumber = (a: Traits, b: Traits): boolean =>
  a.houseNumber !== undefined && a.houseNumber === b.houseNumber;

/**
 * "North Port HS" and "North Port High School - Pets", or one school at one street number, however far off a list
 * has put it. This is sure enough for two rows of one list.
 */
export function isSurelySame(first: ShelterRow, second: ShelterRow): boolean {
  if (!couldBeWithin(REACH_KM.byTown, first, second)) return false;
  const [a, b] = [traitsOf(first), traitsOf(second)];
  if (a.level !== b.level) return false;
  if (sharesNumber(a, b) && sharesWord(a, b)) return distanceKm(first, second) <= REACH_KM.byTown;
  return a.properName === b.properName && distanceKm(first, second) <= REACH_KM.sameName;
}

/**
 * The lists share no ids and few spellings ("Booker HS", "Booker High School - Pets"), and their points for one
 * campus lie hundreds of metres apart. Neighbouring schools often share a name, so their levels must agree.
 */
export function isSameSite(first: ShelterRow, second: ShelterRow): boolean {
  if (isSurelySame(first, second)) return true;
  const isApproximate = first.isApproximate ?? second.isApproximate;
  const reachKm = isApproximate ? REACH_KM.byTown : REACH_KM.likeName;
  if (!couldBeWithin(reachKm, first, second)) return false;
  const [a, b, km] = [traitsOf(first), traitsOf(second), distanceKm(first, second)];
  const areSchools = a.level !== -1 && b.level !== -1;
  if (km > reachKm || (areSchools && a.level !== b.level)) return false;
  if (isApproximate) return sharesWord(a, b) && sharesNumber(a, b);
  // A town's name is shared by its school, its church and its hall, so a word alone is enough only between schools.
  return sharesNumber(a, b) || (sharesWord(a, b) && (areSchools || km < 0.25));
}
