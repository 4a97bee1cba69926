import { distanceKm, KM_PER_DEGREE } from '@storm/core/geo/point';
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

const levelOf = (name: string): number => SCHOOL_LEVELS.findIndex((level) => level.test(name));
const houseNumber = ({ address }: ShelterRow): string | undefined => address?.match(/^\d+/)?.[0];
const properName = ({ name }: ShelterRow): string =>
  [levelOf(name), ...plainWords(name).filter((word) => !VARIES.test(word))].join(' ');

const isWithin = (km: number, a: ShelterRow, b: ShelterRow): boolean =>
  Math.abs(a.lat - b.lat) * KM_PER_DEGREE <= km && distanceKm(a, b) <= km;

/** "North Port HS" and "North Port High School - Pets". It is sure enough for two rows of one list. */
export const hasSameName = (a: ShelterRow, b: ShelterRow): boolean =>
  isWithin(REACH_KM.sameName, a, b) && properName(a) === properName(b);

/**
 * The lists share no ids and few spellings ("Booker HS", "Booker High School - Pets"), and their points for one
 * campus lie hundreds of metres apart. Neighbouring schools often share a name, so their levels must agree.
 */
export function isSameSite(a: ShelterRow, b: ShelterRow): boolean {
  if (hasSameName(a, b)) return true;
  const isApproximate = a.isApproximate ?? b.isApproximate;
  if (!isWithin(isApproximate ? REACH_KM.byTown : REACH_KM.likeName, a, b)) return false;
  const levels = [levelOf(a.name), levelOf(b.name)];
  if (!levels.includes(-1) && levels[0] !== levels[1]) return false;
  const words = plainWords(a.name).filter((word) => !SAYS_NOTHING.test(word));
  const sharesWord = plainWords(b.name).some((word) => words.includes(word));
  const sharesNumber = houseNumber(a) !== undefined && houseNumber(a) === houseNumber(b);
  if (isApproximate) return sharesWord && sharesNumber;
  // A town's name is shared by its school, its church and its hall, so a word alone is enough only between schools.
  return sharesNumber || (sharesWord && (!levels.includes(-1) || distanceKm(a, b) < 0.25));
}
