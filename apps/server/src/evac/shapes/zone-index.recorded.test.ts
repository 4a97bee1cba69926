import { packPoint, withZoneFromPack } from '@storm/core/situation/offline-pack';
import { compareZones, zoneAnswer } from '@storm/core/evac/zones';
import { pathsOf, polygonsOf, toLatLon } from '@storm/core/geo/geometry';
import { encodePath } from '@storm/core/evac/path-codec';
import { roundPoint, travel } from '@storm/core/geo/point';
import { tileAt } from '@storm/core/geo/tile';
import { townAt } from '@storm/florida/town-areas';
import { TOWNS } from '@storm/florida/towns';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { recordedJson } from '../../../test/recordings.ts';
import { zonesForPack } from './cut.ts';
import { packZones, ZoneIndex } from './zone-index.ts';

function recorded(file) {
  const features = recordedJson(`florida/zones/${file}`).features.filter(({ geometry }) => geometry);
  const rows = features.map(({ properties, geometry }) => ({
    name: Object.values(properties)[0],
    county: file,
    parts: polygonsOf(geometry).map((rings) => rings.map((ring) => encodePath(ring, 1e6))),
  }));
  const corners = features.flatMap(({ geometry }) => pathsOf(geometry).flat());
  const pin = fc
    .tuple(fc.nat(corners.length - 1), fc.nat(359), fc.integer({ min: 1, max: 90 }))
    .map(([corner, bearing, metres]) => travel(toLatLon(corners[corner]), bearing, metres / 1000));
  const pinsNearEdges = (count) => fc.sample(fc.noBias(pin), { seed: 1, numRuns: count });
  return { index: new ZoneIndex(packZones(() => rows)), pinsNearEdges };
}

const names = (zones) => zones.map(({ name }) => name);

test("a pin at the edge of Manatee's Zone A is in it, asked exactly or rounded", () => {
  const { index } = recorded('manatee.geojson.gz');
  const pin = { lat: 27.46637, lon: -82.68415 };
  expect(index.zoneAt(roundPoint(pin))).toBeUndefined();
  expect([pin, roundPoint(pin)].map((point) => names(index.zonesAt(point)))).toEqual([['A'], ['A']]);

  const bradenton = townAt(TOWNS.find(({ name }) => name === 'Bradenton'));
  expect(names(index.zonesOver(bradenton.area))).toEqual(['A', 'B', 'C', 'D', 'E']);
});

test.each(['manatee.geojson.gz', 'escambia.geojson.gz', 'santa-rosa.geojson.gz', 'volusia.geojson'])(
  'in %s no pin near an edge loses its zone, to rounding or to a pack',
  (file) => {
    const { index, pinsNearEdges } = recorded(file);
    const lost = pinsNearEdges(3000).filter(
      (pin) => index.zoneAt(pin) && !index.zonesAt(roundPoint(pin)).includes(index.zoneAt(pin)),
    );
    expect(lost).toEqual([]);

    const packs = new Map();
    const pins = pinsNearEdges(100);
    const wrong = pins.flatMap((pin) => {
      const tile = tileAt(packPoint(pin), 13);
      const key = `${tile.x}/${tile.y}`;
      if (!packs.has(key)) packs.set(key, zonesForPack({ shapes: index.shapes, tile }));
      const zone = zoneAnswer({ zone: index.zonesAt(roundPoint(pin))[0]?.name, isCountyMapped: true });
      const pack = { ...packs.get(key), mappedCounties: [file] };
      const shown = withZoneFromPack({ zone, county: file }, pack, pin).zone.zoneLetter ?? undefined;
      const real = index.zoneAt(pin)?.name;
      return shown === real ? [] : { pin, isTooLate: !!real && (!shown || compareZones(shown, real) > 0) };
    });
    expect(wrong.filter(({ isTooLate }) => isTooLate)).toEqual([]);
    // Right on an outline, the phone errs toward leaving.
    expect(wrong.filter(({ pin }) => !index.zoneCloseTo(pin, 0.012))).toEqual([]);
  },
);
