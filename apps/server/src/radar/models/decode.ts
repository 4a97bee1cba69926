import { levelOfDbz, NO_COVERAGE, NO_ECHO } from '@storm/core/radar/levels';
import { unpackField } from '../../formats/grib/field.ts';
import { readGrib } from '../../formats/grib/message.ts';
import type { TimedGrid } from '../grid/grid.ts';

/** HRRR has 1.9 million. */
const MOST_CELLS = 4_000_000;
/** Of the parameters for radar imagery. */
const CATEGORY = 16;
/** HRRR writes -10 for no echo, and GFS less. */
const NO_ECHO_DBZ = -10;

function levelOf(dbz: number): number {
  if (Number.isNaN(dbz)) return NO_COVERAGE;
  return dbz > NO_ECHO_DBZ ? levelOfDbz(dbz) : NO_ECHO;
}

/** A forecast model's record of composite reflectivity. */
export async function decodeModel(file: Uint8Array): Promise<TimedGrid> {
  const message = readGrib(file, MOST_CELLS);
  const { parameter, width, height, projection, validAt } = message;
  if (parameter[1] !== CATEGORY) throw new Error('not a reflectivity record');
  const levels = new Uint8Array(width * height);
  await unpackField(message, levelOf, levels);
  return { product: 'reflectivity', validAt, projection, width, height, levels };
}
