import { contains, pathsOf, toLatLon } from '@storm/core/geo/geometry';
import { countyNamed } from '@storm/florida/counties';
import { countiesAt } from '@storm/florida/county-outlines';
import { townsTouchedBy } from '@storm/florida/town-areas';
import { expect, test } from 'vitest';
import { recordedJson } from '../../test/recordings.ts';

// Santa Rosa and Walton are left out: they drew their zones up to 2.6 km into the next county.
test.each([
  'escambia.geojson.gz',
  'flagler.geojson',
  'manatee.geojson.gz',
  'palm-beach.geojson',
  'sarasota.geojson.gz',
  'st-johns.geojson.gz',
  'volusia.geojson',
])('the corners of the zones in %s may all be in that county', (file) => {
  const county = countyNamed(file.split('.')[0]);
  const corners = recordedJson(`florida/zones/${file}`)
    .features.flatMap(({ geometry }) => (geometry ? pathsOf(geometry).flat() : []))
    .filter((_, index) => index % 11 === 0)
    .map(toLatLon);
  expect(corners.length).toBeGreaterThan(300);
  expect(corners.filter((corner) => !countiesAt(corner).includes(county))).toEqual([]);
});

test("Milton's tornado warning touches Wellington, which it names, though it misses the centre", () => {
  const { geometry } = recordedJson(
    'nws/alerts/active-florida-2024-10-09T2050Z-hurricane-milton.json.gz',
  ).features.find(({ properties }) => properties.parameters.VTEC?.[0].includes('KMFL.TO.W.0091'));
  const towns = townsTouchedBy(geometry).map(({ town }) => town);
  expect(
    contains(
      geometry,
      towns.find(({ name }) => name === 'Wellington'),
    ),
  ).toBe(false);
  expect(towns.map(({ name }) => name)).not.toContain('Lake Worth Beach');
});
