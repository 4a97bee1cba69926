import { expect, test } from 'vitest';
import { COLORS } from './tokens.ts';

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.entries(COLORS))('all %s text has a contrast of 4.5', (_, colors) => {
  const inks = [colors.ink, colors.quietInk, colors.link, colors.danger, colors.good];
  const pairs = [
    ...inks.flatMap((ink) => [colors.ground, colors.surface, colors.pressed].map((ground) => [ink, ground])),
    ...Object.values(colors.signs).map(({ ink, face }) => [ink, face]),
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
