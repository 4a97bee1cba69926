// Draws the app's icon at every size: `npx tsx apps/mobile/scripts/draw-icons.mjs`.
// It is a blue evacuation sign, with the hurricane symbol inside the rings of a radar.
import { join } from 'node:path';
import { COLORS } from '@storm/design/tokens';
import sharp from 'sharp';

const { service, watch } = COLORS.light.signs;

// Everything is drawn about the middle of a 100-unit square.
const ARM = 'M-17 0C-17-18-4-30 17-31C9-27 3-22 1-16L-12-4z';
const storm = (ink) => `<g fill="${ink}" transform="rotate(12)">
  <circle r="12" fill="none" stroke="${ink}" stroke-width="10"/><path d="${ARM}"/>
  <path d="${ARM}" transform="rotate(180)"/></g>`;
const rings = (ink) =>
  [0, 180]
    .map(
      (turn) =>
        `<path transform="rotate(${turn})" d="M20.5-15.5A25.7 25.7 0 0 1 20.5 15.5M27.5-20.5A34.3 34.3 0 0 1 27.5 20.5" fill="none" stroke="${ink}" stroke-width="3.6" stroke-linecap="round"/>`,
    )
    .join('');

const mark = (scale, accent = watch.face) =>
  `<g transform="scale(${scale})">${storm(service.ink)}${rings(accent)}</g>`;
const plate = (corner) =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${service.face}"/>`;
const keyline = `<rect x="-44.5" y="-44.5" width="89" height="89" rx="17.5" fill="none" stroke="${service.ink}" stroke-width="2.4"/>`;

const SIGN = plate(22) + keyline + mark(0.98);
const SQUARE = plate(0) + keyline + mark(0.98);
// Android crops these two to a circle: 61% of an adaptive icon is safe, and 80% of a maskable one.
const ICONS = [
  ['assets/icon.png', 1024, SQUARE],
  ['assets/adaptive-icon.png', 1024, mark(0.72)],
  ['assets/monochrome-icon.png', 1024, mark(0.72, service.ink)],
  ['assets/notification-icon.png', 96, mark(1.25, service.ink)],
  ['assets/favicon.png', 48, plate(20) + `<g transform="scale(1.3)">${storm(service.ink)}</g>`],
  ['assets/logo.png', 216, SIGN],
  ['public/icons/icon-192.png', 192, SIGN],
  ['public/icons/icon-512.png', 512, SIGN],
  ['public/icons/maskable-512.png', 512, plate(0) + mark(0.95)],
  ['public/icons/apple-touch-icon.png', 180, SQUARE],
  ['public/icons/badge-96.png', 96, mark(1.25, service.ink)],
];

for (const [path, side, drawing] of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="-50 -50 100 100">${drawing}</svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  if (drawing === SQUARE) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(join(import.meta.dirname, '..', path));
}
