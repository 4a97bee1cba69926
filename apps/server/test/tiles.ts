import sharp from 'sharp';

/** The tile that holds a point, and the point's pixel in it. */
export function tileAt({ lat, lon }, z) {
  const across = ((lon + 180) / 360) * 2 ** z;
  const down = ((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2) * 2 ** z;
  const [x, y] = [Math.floor(across), Math.floor(down)];
  return { z, x, y, pixel: 256 * Math.floor(256 * (down - y)) + Math.floor(256 * (across - x)) };
}

export const tilesOver = ([west, south, east, north], zooms) =>
  zooms.flatMap((z) => {
    const [first, last] = [tileAt({ lat: north, lon: west }, z), tileAt({ lat: south, lon: east }, z)];
    const across = last.x - first.x + 1;
    return Array.from({ length: across * (last.y - first.y + 1) }, (_, index) => ({
      z,
      x: first.x + (index % across),
      y: first.y + Math.floor(index / across),
    }));
  });

export const FLORIDA_TILES = tilesOver([-88, 24, -79.5, 31.5], [3, 4, 5, 6, 7, 8]);

export const tilePath = ({ tileUrlTemplate }, { z, x, y }) =>
  tileUrlTemplate.replace('{z}/{x}/{y}', `${z}/${x}/${y}`);

/** Each pixel as `[red, green, blue, opacity]`, read by a PNG library that is not ours. */
export async function pixelsOf(png) {
  const bytes = await sharp(png).ensureAlpha().raw().toBuffer();
  return Array.from({ length: bytes.length / 4 }, (_, at) => [...bytes.subarray(4 * at, 4 * at + 4)]);
}
