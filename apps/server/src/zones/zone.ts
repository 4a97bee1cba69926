import type { Area } from '@storm/core/geo/geometry';

export const ZONE_KINDS = ['forecast', 'county', 'fire'] as const;
export type ZoneKind = (typeof ZONE_KINDS)[number];

/** Such as `forecast/FLZ151`. The kind is needed because a fire zone can share a forecast zone's code. */
export type ZoneKey = `${ZoneKind}/${string}`;

export interface Outline {
  /** For matching. */
  area: Area;
  /** Far coarser, for the map. */
  sketch: Area;
  office: string | undefined;
}

export const kindOf = (key: ZoneKey): ZoneKind => key.slice(0, key.indexOf('/')) as ZoneKind;
export const codeOf = (key: ZoneKey): string => key.slice(key.indexOf('/') + 1);
export const isInFlorida = (key: ZoneKey): boolean => key.includes('/FL');

const WATERS = /\/(AM|AN|GM|L[CEHMOS]|P[HKMSZ]|SL)Z/;
export const isAtSea = (key: ZoneKey): boolean => WATERS.test(key);

/** The zone of a UGC code, such as FLC057. A fire zone's code does not say that it is one. */
export function zoneOfCode(code: string): ZoneKey | undefined {
  return /^[A-Z]{2}[CZ]\d{3}$/.test(code) ? `${code[2] === 'C' ? 'county' : 'forecast'}/${code}` : undefined;
}

const STATES = new Map(
  `01AL 02AK 04AZ 05AR 06CA 08CO 09CT 10DE 11DC 12FL 13GA 15HI 16ID 17IL 18IN 19IA 20KS 21KY 22LA 23ME 24MD
   25MA 26MI 27MN 28MS 29MO 30MT 31NE 32NV 33NH 34NJ 35NM 36NY 37NC 38ND 39OH 40OK 41OR 42PA 44RI 45SC 46SD
   47TN 48TX 49UT 50VT 51VA 53WA 54WV 55WI 56WY 60AS 66GU 69MP 72PR 78VI`
    .split(/\s+/)
    .map((state) => [state.slice(0, 2), state.slice(2)]),
);

/** The zone of a five-digit FIPS code. Waters have such codes too, but no county zone. */
export function countyZone(fips: string): ZoneKey | undefined {
  const state = STATES.get(fips.slice(0, 2));
  return state ? `county/${state}C${fips.slice(2)}` : undefined;
}

/** The FIPS code of the state that a code such as GAC000 names as a whole. */
export function wholeStateOf(key: ZoneKey): string | undefined {
  const [, named] = /\/(\w\w)[CZ]000$/.exec(key) ?? [];
  return named && [...STATES].find(([, state]) => state === named)?.[0];
}

export const floridaFipsOf = (county: ZoneKey): string => `12${county.slice(-3)}`;
