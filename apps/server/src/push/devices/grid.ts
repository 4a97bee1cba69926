import type { LatLon } from '@storm/core/geo/point';

// Places are filed by cells of 0.01 degree, row after row, so an area is a few runs of cell numbers.
const CELLS_PER_DEGREE = 100;
const ROWS = 180 * CELLS_PER_DEGREE + 1;
const COLUMNS = 360 * CELLS_PER_DEGREE + 1;

/** Each has a grid of its own. People who are there now are matched first, and the canary never with them. */
export const LAYERS = { here: 0, saved: 1, canary: 2 } as const;
export type Layer = (typeof LAYERS)[keyof typeof LAYERS];

const step = (degrees: number, steps: number): number =>
  Math.max(0, Math.min(steps - 1, Math.floor(degrees * CELLS_PER_DEGREE)));

export const rowOf = (lat: number): number => step(lat + 90, ROWS);
export const columnOf = (lon: number): number => step(lon + 180, COLUMNS);
export const southOf = (row: number): number => row / CELLS_PER_DEGREE - 90;

export const cellAt = (layer: Layer, row: number, column: number): number =>
  (layer * ROWS + row) * COLUMNS + column;
export const cellOf = (layer: Layer, { lat, lon }: LatLon): number =>
  cellAt(layer, rowOf(lat), columnOf(lon));

/** A place keeps its slot in its device for as long as it is saved. The ledger has a bit for each. */
export const SLOTS = 14;

export const placeNumber = (device: number, slot: number): number => device * SLOTS + slot;
export const deviceOf = (place: number): number => Math.floor(place / SLOTS);
export const slotOf = (place: number): number => place % SLOTS;
