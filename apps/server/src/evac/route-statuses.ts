import type { NearRoute, RoadEvent } from '@storm/core/evac/features';
import type { RouteStatus } from '@storm/core/evac/map-data';
import type { Road } from '@storm/core/evac/routes';
import { distanceKm, type LatLon } from '@storm/core/geo/point';
import type { RouteIndex } from './shapes/route-index.ts';
import type { StaffStatus } from './staff.ts';

/** A closure just over the county line shuts the same road. One at the other end of the state does not. */
const SAME_ROAD_KM = 40;
const NUMBERED = /^(I-|US |SR )/;

/** Which routes are closed, from the road feeds and the storm center. */
export class RouteStatuses {
  readonly #closures: { road: Road; closure: RoadEvent }[];
  readonly #reported: readonly RoadEvent[];
  readonly #roads: readonly Road[];
  readonly #staff: ReadonlyMap<string, StaffStatus>;

  constructor(
    routes: RouteIndex | undefined,
    events: readonly RoadEvent[],
    staff: ReadonlyMap<string, StaffStatus>,
  ) {
    this.#reported = events.filter(({ kind }) => kind === 'closure');
    this.#closures = this.#reported.flatMap((closure) => {
      const road = routes?.roadUnder(closure);
      return road ? { road, closure } : [];
    });
    this.#roads = routes?.shapes.labels ?? [];
    this.#staff = staff;
  }

  /** Every road that has a status. */
  all(): RouteStatus[] {
    return this.#roads.flatMap(({ id }) => {
      const closures = this.#closures.filter(({ road }) => road.id === id).map(({ closure }) => closure);
      return this.#statusOf(id, closures) ?? [];
    });
  }

  /**
   * The feeds' closures, on routes or not, without those that staff have since called open.
   * One that calls a numbered route by its local name, such as Tamiami Trail, is given the number.
   */
  standingClosures(): RoadEvent[] {
    return this.#reported.flatMap((closure) => {
      const road = this.#closures.find((each) => each.closure === closure)?.road;
      if (!road) return closure;
      if (this.#statusOf(road.id, [closure])?.status === 'open') return [];
      return NUMBERED.test(road.name) && !NUMBERED.test(closure.road ?? '')
        ? { ...closure, road: road.name }
        : closure;
    });
  }

  closedByStaff(): (Road & StaffStatus)[] {
    return this.#roads.flatMap((road) => {
      const staff = this.#staff.get(road.id);
      return staff?.status === 'closed' ? { ...staff, ...road } : [];
    });
  }

  /** The route with its status for someone at `point`. */
  apply(route: NearRoute, point: LatLon): NearRoute {
    const closures = this.#closures
      .filter(
        ({ road, closure }) =>
          road.id === route.id || (road.name === route.name && distanceKm(point, closure) <= SAME_ROAD_KM),
      )
      .map(({ closure }) => closure)
      .sort((a, b) => distanceKm(point, a) - distanceKm(point, b));
    return { ...route, ...this.#statusOf(route.id, closures) };
  }

  /** Staff outrank the feeds, except that "open" does not cover a closure reported after it. */
  #statusOf(id: string, closures: RoadEvent[]): RouteStatus | undefined {
    const staff = this.#staff.get(id);
    const closure = closures.find(({ updatedAt }) => staff?.status !== 'open' || updatedAt > staff.updatedAt);
    if (staff && (staff.status === 'closed' || !closure)) {
      return {
        id,
        status: staff.status,
        updatedAt: staff.updatedAt,
        note: staff.note || undefined,
        setBy: staff.author,
        closure,
      };
    }
    return closure && { id, status: 'closed', updatedAt: closure.updatedAt, closure };
  }
}
