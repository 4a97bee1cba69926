// The shapes of the modules under generated/.
import type { EncodedPath } from '@storm/core/evac/path-codec';
import type { Area } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import type { PackedWay } from '@storm/core/roads/ways';

/** Its point is the middle of its largest piece of land. */
export interface County extends LatLon {
  /** State and county, such as `12057`. */
  fips: string;
  /** Without the word "County". */
  name: string;
  timeZone: string;
}

export type CountyTable = County[];

export interface OutlineTable {
  /** By FIPS code. */
  counties: Record<string, Area>;
  centralTimeInGulf: Area;
}

/** About 20 m. */
export const LINE_STEPS_PER_DEGREE = 5000;
/** Each county's pieces of land, by FIPS code. */
export type CountyLineTable = Record<string, EncodedPath[]>;

export const STATE_STEPS_PER_DEGREE = 200;
/** Each state's pieces of land, by FIPS code. */
export type StateTable = Record<string, EncodedPath[]>;

export const COVERAGE_STEPS_PER_DEGREE = 1000;
export interface CoverageTable {
  /** The states and territories, out to the edge of the territorial sea. */
  territory: EncodedPath[];
  /** Circles along that edge. Each stops short of any other country's waters. */
  waters: [lat: number, lon: number, reachKm: number][];
}

export const TIME_ZONES = { E: 'America/New_York', C: 'America/Chicago' } as const;

export type PlaceRow<Extra> = [
  name: string,
  lat: number,
  lon: number,
  fips: string,
  timeZone: keyof typeof TIME_ZONES,
  extra: Extra,
];

/** With each town's population, largest first. */
export type TownTable = PlaceRow<number>[];
/** With each ZIP code, in order. */
export type ZipTable = PlaceRow<string>[];

export const STEPS_PER_DEGREE = 5000;
/** Longitude and latitude by turns, in steps. Each point after the first is relative to the one before. */
export type PackedPath = number[];

export interface BaseMapTable {
  land: PackedPath[][];
  lakes: PackedPath[][];
  /** The borders of states and countries. */
  states: PackedPath[];
  counties: PackedPath[];
  roads: [name: string, major: 0 | 1, lines: PackedPath[]][];
  towns: [name: string, lat: number, lon: number, fromZoom: number][];
}

/** Towns large enough to have beds and fuel, and away from the sea. Each is its position in the table of towns. */
export type InlandTownTable = number[];

export type HighwayTable = PackedWay[];
