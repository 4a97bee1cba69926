// Writes the imager's files, for the drill and for tests that need no recording.
import { toInstant } from '@storm/core/time';
import { File, ready, type Dataset } from 'h5wasm';
import { goesStamp } from '../../formats/goes-listing.ts';
import type { Picture } from '../decode.ts';
import { PRODUCT } from '../source.ts';

const PATH = '/written.nc';
const PACKING = { scale_factor: 0.06145332, add_offset: 89.62 };
/** As NOAA cuts the picture of the continent. */
const CHUNK = 250;

const { FS } = await ready;

export const countOfKelvin = (kelvin: number): number =>
  Math.round((kelvin - PACKING.add_offset) / PACKING.scale_factor);

export function pictureKey(time: number, band = 13): string {
  const scan = goesStamp(time, 'YYYYJJJhhmmss0');
  return `${PRODUCT}/${goesStamp(time, 'YYYY/JJJ/hh')}/OR_${PRODUCT}-M6C${band}_G19_s${scan}_e${scan}_c${scan}.nc`;
}

function describe(dataset: Dataset, attributes: Record<string, string | number>): void {
  for (const [name, value] of Object.entries(attributes))
    dataset.create_attribute(name, value, null, typeof value === 'number' ? '<d' : null);
}

export function writePicture(picture: Omit<Picture, 'kelvinOf'>): Uint8Array {
  const { validAt, width, height, projection, counts } = picture;
  const file = new File(PATH, 'w');
  file.create_attribute('time_coverage_start', toInstant(validAt));
  const image = file.create_dataset({
    name: 'CMI',
    data: new Int16Array(counts),
    shape: [height, width],
    chunks: [Math.min(CHUNK, height), Math.min(CHUNK, width)],
    compression: 'gzip',
    compression_opts: 1,
  });
  describe(image, { ...PACKING, units: 'K' });
  for (const [name, length] of [['x', width] as const, ['y', height] as const]) {
    const axis = file.create_dataset({ name, data: Int16Array.from({ length }, (_, at) => at) });
    describe(axis, { scale_factor: projection[name].step, add_offset: projection[name].first });
  }
  describe(file.create_dataset({ name: 'goes_imager_projection', data: new Int32Array(1) }), {
    longitude_of_projection_origin: projection.lon,
    perspective_point_height: projection.heightM,
    sweep_angle_axis: 'x',
  });
  file.close();
  const bytes = FS.readFile(PATH);
  FS.unlink(PATH);
  return bytes;
}
