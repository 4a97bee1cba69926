import type { WarningAlert } from '@storm/core/alerts/alert';
import type { EvacReport } from '@storm/core/situation/report';
import type { Freshness } from '@storm/core/freshness';
import type { LatLon } from '@storm/core/geo/point';
import { nearestSignal, type Station } from '@storm/core/radio/station';
import type { Asker } from '@storm/core/situation/findings';
import type { Situation } from '@storm/core/situation/situation';
import type { Storm } from '@storm/core/storms/storm';
import type { Alerts } from '../alerts/index.ts';
import type { Radio } from '../radio/index.ts';
import type { Situations } from '../situation/index.ts';
import type { Storms } from '../storms/index.ts';

export interface Subjects {
  alerts: Alerts;
  storms: Storms;
  situations: Situations;
  radio: Radio;
}

/** All that a page says about a place. */
export interface PlaceStatus {
  situation: Situation;
  /** The situation's alerts with their words. Orders are not among them: only their reading says whom they are for. */
  alerts: WarningAlert[];
  alertsFreshness: Freshness;
  storms: Storm[];
  stormsFreshness: Freshness;
  waysOut: Pick<EvacReport, 'shelters' | 'routes' | 'sources'>;
  signal: Station | undefined;
}

export function statusAt(
  { alerts, storms, situations, radio }: Subjects,
  point: LatLon,
  asker: Asker,
): PlaceStatus {
  const situation = situations.at(point, asker);
  return {
    situation,
    alerts: alerts.at(point).filter(({ id }) => situation.alerts.some((brief) => brief.id === id)),
    alertsFreshness: alerts.freshness(),
    storms: storms.at(point).filter(({ basin }) => basin === 'atlantic'),
    stormsFreshness: storms.freshness(),
    waysOut: situations.reportAt(point),
    signal: nearestSignal(point, radio.stations()),
  };
}
