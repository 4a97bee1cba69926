import { toInstant } from '@storm/core/time';
import type { DrillPart } from '../../drill/scene.ts';
import { ipawsFeed } from './ipaws.ts';
import { toFeature } from './message.ts';
import { areaAlerts, stormWarnings } from './storm-warnings.ts';
import { tropicalCancels, tropicalMessages } from './tropical.ts';

export const play: DrillPart = (mirror, scene) => {
  const list = (features: object[]): object => ({
    type: 'FeatureCollection',
    features,
    updated: toInstant(scene.now()),
  });
  mirror.get('/api.weather.gov/alerts/active', () =>
    list([stormWarnings, areaAlerts, tropicalMessages].flatMap((messages) => messages(scene)).map(toFeature)),
  );
  mirror.get('/api.weather.gov/alerts', () => list(tropicalCancels(scene).map(toFeature)));
  mirror.get('/apps.fema.gov/IPAWSOPEN_EAS_SERVICE/rest/public/recent/:since', () => ipawsFeed(scene));
};
