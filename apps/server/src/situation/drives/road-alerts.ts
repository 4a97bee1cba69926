import { byUrgency, endOf } from '@storm/core/alerts/alert';
import { boundsAround } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import type { Milestone } from '@storm/core/roads/milestones';
import type { MetAlert } from '@storm/core/situation/drive';
import { AlertBrief } from '@storm/core/situation/facts';
import type { ActiveAlert } from '../../alerts/index.ts';
import { BoxIndex } from '../../zones/box-index.ts';
import { isWithin } from '../../zones/outline-distance.ts';

const CELLS_PER_DEGREE = 40;
/** From a cell's middle. It takes in its corners, and the road between one milestone and the next. */
const REACH_KM = 3;
/** Several times what the highways pass through. */
const MOST_CELLS_KEPT = 200_000;

const mattersOnTheRoad = ({ alert }: ActiveAlert): boolean =>
  alert.level !== 'advisory' && !['marine', 'rip-current', 'fire-weather'].includes(alert.hazard);

/** An event's zones can begin and end at different times. It counts from the first until the last. */
function spanOf(entries: Iterable<ActiveAlert>): Pick<MetAlert, 'onset' | 'expires' | 'untilFurtherNotice'> {
  const alerts = [...entries].map(({ alert }) => alert);
  const { onset } = alerts.reduce((a, b) => ((b.onset ?? '') < (a.onset ?? '') ? b : a));
  const { expires, untilFurtherNotice } = alerts.reduce((a, b) => (endOf(b) > endOf(a) ? b : a));
  return { onset, expires, untilFurtherNotice };
}

/** Which watches and warnings a drive runs through. Drives share their highways, so each spot is looked up once. */
export class RoadAlerts {
  readonly #index: BoxIndex<ActiveAlert>;
  readonly #cells = new Map<number, ActiveAlert[]>();
  /** Cells under the same alerts share one list, so that a run of them is dealt with once. */
  readonly #lists = new Map<string, ActiveAlert[]>();
  readonly #briefs = new Map<ActiveAlert, AlertBrief>();

  constructor(active: readonly ActiveAlert[]) {
    this.#index = new BoxIndex(active.filter(mattersOnTheRoad), ({ bounds }) => bounds);
  }

  /** Each event once, most urgent first. */
  along(milestones: readonly Milestone[]): MetAlert[] {
    const met = new Map<
      string,
      { entry: ActiveAlert; all: Set<ActiveAlert>; fromKm: number; toKm: number }
    >();
    for (let first = 0, last = 0; first < milestones.length; first = ++last) {
      const entries = this.#around(milestones[first]!);
      while (last + 1 < milestones.length && this.#around(milestones[last + 1]!) === entries) last++;
      const [fromKm, toKm] = [milestones[first]!.alongKm, milestones[last]!.alongKm];
      for (const entry of entries) {
        const known = met.get(entry.alert.eventKey);
        if (known) {
          known.all.add(entry);
          known.toKm = toKm;
        } else met.set(entry.alert.eventKey, { entry, all: new Set([entry]), fromKm, toKm });
      }
    }
    return [...met.values()]
      .sort((a, b) => byUrgency(a.entry.alert, b.entry.alert))
      .map(({ entry, all, fromKm, toKm }) => ({
        ...this.#briefOf(entry),
        ...spanOf(all),
        alongKm: Math.round(fromKm),
        untilKm: Math.round(toKm),
      }));
  }

  #briefOf(entry: ActiveAlert): AlertBrief {
    if (!this.#briefs.has(entry)) this.#briefs.set(entry, AlertBrief.parse(entry.alert));
    return this.#briefs.get(entry)!;
  }

  #around({ lat, lon }: LatLon): ActiveAlert[] {
    const [column, row] = [Math.round(lon * CELLS_PER_DEGREE), Math.round(lat * CELLS_PER_DEGREE)];
    const key = row * 360 * CELLS_PER_DEGREE + column;
    let found = this.#cells.get(key);
    if (!found) {
      const middle = { lat: row / CELLS_PER_DEGREE, lon: column / CELLS_PER_DEGREE };
      const entries = this.#index
        .touching(boundsAround(middle, REACH_KM))
        .filter(({ areas }) => areas.some((area) => isWithin(REACH_KM, area, middle)));
      const name = entries.map(({ alert }) => alert.id).join();
      found = this.#lists.get(name) ?? entries;
      this.#lists.set(name, found);
      if (this.#cells.size < MOST_CELLS_KEPT) this.#cells.set(key, found);
    }
    return found;
  }
}
