import type { RoadEvent } from '@storm/core/evac/features';
import type { Road, Stretch } from '@storm/core/evac/routes';
import { boundsAround, nearestOn } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import type Flatbush from 'flatbush';
import { STEPS_PER_DEGREE } from '../fdem/steps.ts';
import { inSteps, treeOf, unpack, type Shapes } from './shapes.ts';

/** Enough to hold the nearest several roads, and few enough to measure each exactly. */
const NEAREST_STRETCHES = 120;
const FARTHEST_DEGREES = 5;
/** The feeds place an event loosely, but one road has many names. So a name widens the match and never rules it out. */
const ON_ROAD_KM = { sameName: 0.3, otherName: 0.05 };

export class RouteIndex {
  readonly shapes: Shapes<Road>;
  readonly #tree: Flatbush;
  /** Unpacked on first need. Neighbours are all shown the same ones. */
  readonly #stretches = new Map<number, Stretch>();

  constructor(shapes: Shapes<Road>) {
    this.shapes = shapes;
    this.#tree = treeOf(shapes);
  }

  /** Of roads that have a name. */
  stretchesNear({ lat, lon }: LatLon): Stretch[] {
    const [x, y, reach] = [
      lon * STEPS_PER_DEGREE,
      lat * STEPS_PER_DEGREE,
      FARTHEST_DEGREES * STEPS_PER_DEGREE,
    ];
    return this.#tree
      .neighbors(x, y, NEAREST_STRETCHES, reach, (shape) => this.#roadOf(shape).name !== '')
      .map((shape) => this.#stretch(shape));
  }

  /** The road that an event lies on. At a crossing that is the one it names, not both. */
  roadUnder(event: RoadEvent): Road | undefined {
    const near = this.#tree
      .search(...inSteps(boundsAround(event, ON_ROAD_KM.sameName)))
      .map((shape) => this.#stretch(shape))
      .filter(({ road }) => road.name !== '')
      .map(({ road, path }) => ({ road, ...nearestOn({ type: 'LineString', coordinates: path }, event) }))
      .sort((a, b) => a.distanceKm - b.distanceKm);
    const named = near.find(
      ({ road, distanceKm }) => road.name === event.road && distanceKm <= ON_ROAD_KM.sameName,
    );
    return (named ?? near.find(({ distanceKm }) => distanceKm <= ON_ROAD_KM.otherName))?.road;
  }

  #roadOf(shape: number): Road {
    return this.shapes.labels[this.shapes.labelOf[shape]!]!;
  }

  #stretch(shape: number): Stretch {
    let stretch = this.#stretches.get(shape);
    if (!stretch) {
      stretch = { road: this.#roadOf(shape), path: unpack(this.shapes, shape)[0]! };
      this.#stretches.set(shape, stretch);
    }
    return stretch;
  }
}
