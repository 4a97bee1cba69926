import type { WarningAlert } from '@storm/core/alerts/alert';
import type { SurgeFeature } from '@storm/core/evac/map-data';
import { roundKm } from '@storm/core/evac/features';
import type { SurgeAnswer, ZoneAnswer } from '@storm/core/evac/findings';
import { COAST_REACH_KM, highestSurgeLevel, surgeAnswer, surgeLevel } from '@storm/core/evac/surge';
import { combineFreshness, type Freshness } from '@storm/core/freshness';
import { containsIndexed } from '@storm/core/geo/banded-area';
import { boundsAround, boundsOf, distanceToKm, overlaps } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import type { Storm } from '@storm/core/storms/storm';
import type { PeakSurge, SurgeAlertArea } from '@storm/core/storms/surge';
import type { ActiveAlert, Alerts } from '../alerts/index.ts';
import { derived } from '../runtime/derived.ts';
import type { Storms } from '../storms/index.ts';

function coastsOf(peaks: PeakSurge[], storms: Storm[]) {
  return peaks.map(({ name, geometry, lowFt, highFt, advisory, stormId }) => {
    const stormName = storms.find(({ id }) => id === stormId)?.name ?? stormId.toUpperCase();
    return { name, geometry, bounds: boundsOf(geometry), peak: { lowFt, highFt, stormName, advisory } };
  });
}

function featuresOf(
  active: readonly ActiveAlert[],
  outlines: SurgeAlertArea[],
  coasts: ReturnType<typeof coastsOf>,
): SurgeFeature[] {
  const kind = 'surge';
  return [
    ...active.flatMap(({ alert }): SurgeFeature | [] => {
      const product = surgeLevel(alert);
      return product && alert.geometry
        ? { id: alert.id, kind, product, name: alert.areaDesc, geometry: alert.geometry }
        : [];
    }),
    ...outlines.map(({ level, geometry }, index): SurgeFeature => ({
      id: `outline-${index}`,
      kind,
      product: level,
      name: '',
      geometry,
    })),
    ...coasts.map(({ name, geometry, peak }, index): SurgeFeature => ({
      id: `peak-${index}`,
      kind,
      product: 'peak',
      name,
      geometry,
      peak,
    })),
  ];
}

/** The weather service's and the hurricane center's surge products, taken together. */
export class Surge {
  readonly #alerts: Alerts;
  readonly #storms: Storms;
  readonly #coasts = derived(coastsOf);
  readonly #features = derived(featuresOf);

  constructor(alerts: Alerts, storms: Storms) {
    this.#alerts = alerts;
    this.#storms = storms;
  }

  /** The same array for as long as nothing changes. */
  features(): SurgeFeature[] {
    const { peaks, alertAreas } = this.#storms.surge();
    return this.#features(this.#alerts.active(), alertAreas, this.#coasts(peaks, this.#storms.all()));
  }

  freshness(): Freshness {
    return combineFreshness([this.#alerts.freshness(), this.#storms.surge().freshness]);
  }

  answerAt(
    point: LatLon,
    { alerts, zone }: { alerts: WarningAlert[]; zone: ZoneAnswer },
    now: number,
  ): SurgeAnswer {
    const { peaks, alertAreas, freshness } = this.#storms.surge();
    const levels = [
      ...alerts.map(surgeLevel),
      ...alertAreas.filter(({ geometry }) => containsIndexed(geometry, point)).map(({ level }) => level),
    ];
    const reach = boundsAround(point, COAST_REACH_KM);
    const coasts = this.#coasts(peaks, this.#storms.all())
      .filter(({ bounds }) => overlaps(bounds, reach))
      .map(({ name, geometry, peak }) => ({
        coast: name,
        ...peak,
        distanceKm: roundKm(distanceToKm(geometry, point)),
      }))
      .filter(({ distanceKm }) => distanceKm <= COAST_REACH_KM);
    return surgeAnswer(
      {
        alert: highestSurgeLevel(levels),
        coasts,
        zone,
        isForecastAnywhere:
          peaks.length + alertAreas.length > 0 ||
          this.#alerts.active().some(({ alert }) => surgeLevel(alert)),
        sources: [this.#alerts.freshnessAt(point), freshness],
      },
      now,
    );
  }
}
