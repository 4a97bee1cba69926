// Cuts tiles, packs and areas from the shapes in shared memory.
import { gzipSync } from 'node:zlib';
import { vectorTile, type TileRequest } from './cut.ts';

export { areaOfZones, zonesForPack } from './cut.ts';

export const gzippedTile = (request: TileRequest): Uint8Array => gzipSync(vectorTile(request));
