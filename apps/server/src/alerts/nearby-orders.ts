import { boundsAround, boundsOf, overlaps, type Bounds } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import type { Order } from '@storm/core/orders/order';
import type { CountyRecovery } from '@storm/core/recovery/public-notice';
import { shareAny } from '@storm/core/share-any';
import { countyNamed } from '@storm/florida/counties';
import { outlineOf } from '@storm/florida/county-outlines';

/** Further than a county's waters reach. The phone settles which county it is in. */
const REACH_KM = 15;

/** Finds the orders and notices that may bear on a phone's places, so that neighbours share one reply. */
export class NearbyOrders {
  readonly #orders: readonly Order[];
  readonly #recovery: readonly CountyRecovery[];
  readonly #counties: { name: string; bounds: Bounds }[];

  constructor(orders: readonly Order[], recovery: readonly CountyRecovery[]) {
    this.#orders = orders;
    this.#recovery = recovery;
    const named = [...orders.flatMap(({ counties }) => counties), ...recovery.map(({ county }) => county)];
    this.#counties = [...new Set(named)].flatMap((name) => {
      const county = countyNamed(name);
      return county ? { name, bounds: boundsOf(outlineOf(county)) } : [];
    });
  }

  /** Those that have an order, or are recovering. */
  countiesNear(points: LatLon[]): string[] {
    if (!this.#counties.length) return [];
    const boxes = points.map((point) => boundsAround(point, REACH_KM));
    return this.#counties
      .filter(({ bounds }) => boxes.some((box) => overlaps(box, bounds)))
      .map(({ name }) => name);
  }

  of(counties: string[]): { orders: Order[]; recovery: CountyRecovery[] } {
    return {
      orders: this.#orders.filter((order) => shareAny(order.counties, counties)),
      recovery: this.#recovery.filter(({ county }) => counties.includes(county)),
    };
  }
}
