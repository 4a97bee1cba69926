import { encodePath } from '@storm/core/evac/path-codec';
import { polygonsOf } from '@storm/core/geo/geometry';
import { STATE_STEPS_PER_DEGREE } from '../src/tables.ts';
import { sourcePackage, writeModule } from './sources.mjs';

const atlas = sourcePackage('us-atlas/states-10m.json');
const { feature } = sourcePackage('topojson-client');

const outlines = feature(atlas, atlas.objects.states).features.map(({ id, geometry }) => [
  id,
  polygonsOf(geometry).map(([ring]) => encodePath(ring, STATE_STEPS_PER_DEGREE)),
]);

writeModule('states', {
  credit: 'US Census Bureau, through us-atlas.',
  type: 'StateTable',
  value: Object.fromEntries(outlines),
});
