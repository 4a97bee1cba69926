import type { WarningAlert } from '@storm/core/alerts/alert';
import type { EvacReport } from '@storm/core/situation/report';
import type { ForecastReply } from '@storm/core/forecast/forecast';
import type { Freshness } from '@storm/core/freshness';
import type { LatLon } from '@storm/core/geo/point';
import { nearestSignal, type Station } from '@storm/core/radio/station';
import type { Asker } from '@storm/core/situation/findings';
import type { Situation } from '@storm/core/situation/situation';
import type { OutlookAnswer } from '@storm/core/storms/outlook-answer';
import type { Storm } from '@storm/core/storms/storm';
import { SECOND } from '@storm/core/time';
import type { WaterReply } from '@storm/core/water/reply';
import type { Alerts } from '../alerts/index.ts';
import type { Forecasts } from '../forecast/index.ts';
import type { Radio } from '../radio/index.ts';
import type { Situations } from '../situation/index.ts';
import type { Storms } from '../storms/index.ts';
import type { Water } from '../water/index.ts';

export interface Subjects {
  alerts: Alerts;
  storms: Storms;
  situations: Situations;
  radio: Radio;
  forecasts: Forecasts;
  water: Water;
}

/** All that a page says about a place. */
export interface PlaceStatus {
  situation: Situation;
  /** The situation's alerts with their words. Orders are not among them: only their reading says whom they are for. */
  alerts: WarningAlert[];
  alertsFreshness: Freshness;
  storms: Storm[];
  stormsFreshness: Freshness;
  outlook: OutlookAnswer;
  waysOut: Pick<EvacReport, 'shelters' | 'routes' | 'sources'>;
  signal: Station | undefined;
  forecast: ForecastReply;
  water: WaterReply;
}

export function statusAt(
  { alerts, storms, situations, radio, forecasts, water }: Subjects,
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
    outlook: storms.outlook(),
    waysOut: situations.reportAt(point),
    signal: nearestSignal(point, radio.stations()),
    forecast: forecasts.known(point),
    water: water.at(point),
  };
}

/** Whether there is a watch, a warning or an order to tell of. */
export const isUrgent = ({ situation }: PlaceStatus): boolean =>
  situation.orders.length > 0 || situation.alerts.some(({ level }) => level !== 'advisory');

const FORECAST_PATIENCE_MS = 1.5 * SECOND;

/** On a quiet day a page waits a moment for a forecast that is not in memory. One with more to say never does. */
export function untilForecast(
  status: PlaceStatus,
  { forecasts }: Subjects,
  point: LatLon,
): Promise<unknown> | undefined {
  if (status.forecast.freshness.state === 'fresh' || !status.forecast.isCovered) return undefined;
  const fetched = forecasts.at(point, FORECAST_PATIENCE_MS);
  return isUrgent(status) ? undefined : fetched;
}
