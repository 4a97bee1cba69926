// Which places an order's message is news to.
import { containsIndexed } from '@storm/core/geo/banded-area';
import { isInBounds, type Bounds } from '@storm/core/geo/geometry';
import { isRounded, type LatLon } from '@storm/core/geo/point';
import type { Order } from '@storm/core/orders/order';
import type { HomeKind } from '@storm/core/places/household';
import { orderNews, type OrderNews } from '@storm/core/push/orders';
import { residenceOf } from '@storm/core/situation/findings';
import { countyNamed } from '@storm/florida/counties';
import { boundsWithCoast } from '@storm/florida/county-outlines';
import { townAt } from '@storm/florida/town-areas';
import type { Evac } from '../../evac/index.ts';

/** The server knows a saved city by its point: the town's centre, rounded or as `/places` gives it. */
export function isSavedCity(point: LatLon): boolean {
  const town = townAt(point)?.town;
  return !!town && (isRounded(point) || (point.lat === town.lat && point.lon === town.lon));
}

/** They hold every place that these counties' orders can be news to. */
export const boxesOf = (counties: readonly string[]): Bounds[] =>
  [...new Set(counties)].map((name) => boundsWithCoast(countyNamed(name)!));

type NewsFor = (kind: HomeKind | undefined) => OrderNews[];
export type NewsAt = (point: LatLon, kind: HomeKind | undefined) => OrderNews[];

/** An order takes several passes over its county. These hold a large one's places, in about 20 MB. */
const MOST_POINTS_KEPT = 250_000;

/** A county's million places have a few dozen answers between them, and each is worked out once. */
export function newsOf(orders: readonly Order[], evac: Evac, now: number): NewsAt {
  const polygons = orders.flatMap(({ area }) => area ?? []);
  const boxes = boxesOf(orders.flatMap(({ counties }) => counties));
  const byLikeness = new Map<string, NewsFor>();
  const byPoint = new Map<string, NewsFor>();

  function newsFor(point: LatLon): NewsFor {
    const home = residenceOf(evac.locate(point), isSavedCity(point), undefined);
    const inside = polygons.map((polygon) => containsIndexed(polygon, point));
    const likeness = JSON.stringify([home.counties, home.zones, home.isGeneralArea ? home.point : inside]);
    const byKind: Partial<Record<string, OrderNews[]>> = {};
    if (!byLikeness.has(likeness))
      byLikeness.set(likeness, (kind) => (byKind[kind ?? ''] ??= orderNews(orders, { ...home, kind }, now)));
    return byLikeness.get(likeness)!;
  }

  return (point, kind) => {
    if (!boxes.some((box) => isInBounds(point, box))) return [];
    if (byPoint.size >= MOST_POINTS_KEPT) byPoint.clear();
    const key = `${point.lat} ${point.lon}`;
    let news = byPoint.get(key);
    if (!news) byPoint.set(key, (news = newsFor(point)));
    return news(kind);
  };
}
