import { gunzipSync } from 'node:zlib';
import { levelOfDbz, NO_COVERAGE, NO_ECHO } from '@storm/core/radar/levels';
import { unpackField } from '../../formats/grib/field.ts';
import { readGrib, type GribMessage } from '../../formats/grib/message.ts';
import type { LatLonProjection } from '../../formats/projection.ts';
import type { Grid, TimedGrid } from '../grid/grid.ts';

/**
 * The national grid has 24.5 million. Room for this many is always set aside, at no cost until it is written:
 * once glibc has freed a large block of up to 32 MB, it stops giving any smaller one back to the system.
 */
const MOST_CELLS = 34_000_000;
const LARGEST_MESSAGE_BYTES = 24 * 2 ** 20;
const MRMS_DISCIPLINE = 209;
const CODES = { noEcho: -99, noCoverage: -999 };

function levelOf(dbz: number): number {
  if (dbz > CODES.noEcho) return levelOfDbz(dbz);
  return dbz > CODES.noCoverage ? NO_ECHO : NO_COVERAGE;
}

type MrmsGrid = Omit<Grid<LatLonProjection>, 'product'> & Pick<GribMessage, 'validAt' | 'parameter'>;

/** A gzipped file of any MRMS product, with each value as `convert` makes it a level. */
export async function unpackMrms(file: Uint8Array, convert: (value: number) => number): Promise<MrmsGrid> {
  const message = readGrib(
    gunzipSync(file, { maxOutputLength: LARGEST_MESSAGE_BYTES, chunkSize: 2 ** 21 }),
    MOST_CELLS,
  );
  const { parameter, width, height, projection, validAt } = message;
  if (parameter[0] !== MRMS_DISCIPLINE || projection.kind !== 'latlon' || projection.latStep > 0)
    throw new Error('not an MRMS product');
  const levels = new Uint8Array(MOST_CELLS).subarray(0, width * height);
  await unpackField(message, convert, levels);
  return { parameter, validAt, projection, width, height, levels };
}

export async function decodeMrms(file: Uint8Array): Promise<TimedGrid> {
  return { product: 'reflectivity', ...(await unpackMrms(file, levelOf)) };
}
