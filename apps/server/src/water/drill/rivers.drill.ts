import type { LatLon } from '@storm/core/geo/point';
import { DAY, floorTo, HOUR, MINUTE, toInstant } from '@storm/core/time';
import { postedTimes } from '../../drill/bucket.ts';
import type { DrillPart, Scene } from '../../drill/scene.ts';
import { riverRiseFeet } from './storm-water.ts';

const GAUGES = '/api.water.noaa.gov/nwps/v1/gauges';
const USUAL_FEET = 5.2;
const STAGES = { major: 16, moderate: 13, minor: 11, action: 9 };
const IMPACTS = [
  { stage: 11, statement: 'DRILL. Water covers the boat ramp and the low end of the river road.' },
  { stage: 13, statement: 'DRILL. Water reaches yards and the lowest homes along the river.' },
];

const RIVERS = [
  { lid: 'DRAF1', name: 'Drill River at Tampa', lat: 28.05, lon: -82.36 },
  { lid: 'DRBF1', name: 'Drill Creek near Riverview', lat: 27.86, lon: -82.25 },
  { lid: 'DRCF1', name: 'Drill Run near Lutz', lat: 28.16, lon: -82.5, isBroken: true },
  { lid: 'DRDF1', name: 'Drill River near Bradenton', lat: 27.47, lon: -82.34 },
  { lid: 'DREF1', name: 'Drill River at Arcadia', lat: 27.22, lon: -81.88 },
  { lid: 'DRFF1', name: 'Drill Creek at Orlando', lat: 28.45, lon: -81.43 },
  { lid: 'DRGF1', name: 'Drill River near Jacksonville', lat: 30.25, lon: -81.85 },
  { lid: 'DRHF1', name: 'Drill River near Tallahassee', lat: 30.55, lon: -84.38 },
];

const missing = (floodCategory: string): object => ({
  primary: -999,
  primaryUnit: '',
  floodCategory,
  validTime: '0001-01-01T00:00:00Z',
});

function statusOf(scene: Scene, river: LatLon): object {
  function reportAt(time: number): {
    primary: number;
    primaryUnit: string;
    floodCategory: string;
    validTime: string;
  } {
    const primary = Number((USUAL_FEET + riverRiseFeet(scene, river, time)).toFixed(2));
    const [floodCategory = 'no_flooding'] = Object.entries(STAGES).find(([, feet]) => primary >= feet) ?? [];
    return { primary, primaryUnit: 'ft', floodCategory, validTime: toInstant(time) };
  }
  const ahead = postedTimes(scene.now() + 3 * DAY, 6 * HOUR, 3 * DAY - 6 * HOUR).map(reportAt);
  const [crest] = ahead.sort((a, b) => b.primary - a.primary);
  return {
    observed: reportAt(floorTo(scene.now(), 15 * MINUTE) - 15 * MINUTE),
    // Forecasts are made only for high water.
    forecast: crest!.primary >= STAGES.action ? crest : missing('fcst_not_current'),
  };
}

export const play: DrillPart = (mirror, scene) => {
  mirror.get<{ Querystring: Record<string, string> }>(GAUGES, ({ query }) => {
    const isWithin = (axis: string, value: number): boolean =>
      value >= Number(query[`bbox.${axis}min`]) && value <= Number(query[`bbox.${axis}max`]);
    const gauges = RIVERS.filter(({ lat, lon }) => isWithin('x', lon) && isWithin('y', lat)).map((river) => ({
      lid: river.lid,
      name: river.name,
      latitude: river.lat,
      longitude: river.lon,
      pedts: { observed: 'HGIRG' },
      status: river.isBroken
        ? { observed: missing('out_of_service'), forecast: missing('out_of_service') }
        : statusOf(scene, river),
    }));
    return { gauges };
  });
  mirror.get(`${GAUGES}/:id`, () => ({
    flood: { stageUnits: 'ft', categories: { minor: { stage: STAGES.minor } }, impacts: IMPACTS },
  }));
};
