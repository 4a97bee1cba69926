import Flatbush from 'flatbush';
import createGraph, { type Graph, type Node } from 'ngraph.graph';
import { aStar } from 'ngraph.path';
import { boundsAround, boundsOf, nearestOn, toLatLon, type Position } from '../geo/geometry.ts';
import { distanceKm, type LatLon } from '../geo/point.ts';
import { addLandmark, leastHours, type Bearings } from './landmarks.ts';
import { hoursOf, unpackWay, type PackedWay, type Pass, type Way } from './ways.ts';

/** The point of a way that is nearest to somewhere. */
export interface Spot {
  way: Way;
  km: number;
  /** From that somewhere. */
  offKm: number;
}

interface Edge {
  way: Way;
  /** The position in the way's path at which it starts. */
  at: number;
}

/** While a search lasts, its two ends are junctions too. */
const [START, END] = [-1, -2];

/** Highways that all connect, searched for the nearest spot and for the quickest way between two. */
export class RoadNetwork {
  readonly ways: readonly Way[];
  readonly #graph: Graph<Bearings, Pass> = createGraph({ multigraph: true });
  readonly #junctionsOf = new Map<Way, [start: number, end: number]>();
  readonly #edges: Edge[];
  readonly #index: Flatbush;
  /** Of the search that is under way. */
  #delayOf: ((pass: Pass) => number) | undefined;
  readonly #costOf = (pass: Pass): number => hoursOf(pass) + (this.#delayOf?.(pass) ?? 0);
  /** One for all searches, since it reuses its memory. */
  readonly #finder = aStar(this.#graph, {
    oriented: true,
    distance: (_a, _b, { data }) => this.#costOf(data),
    heuristic: (a, b) => leastHours(a.data, b.data),
  });

  /** Searches are quickest with `landmarks` all round the edge. Any give the same answers. */
  constructor(packed: readonly PackedWay[], landmarks: readonly LatLon[]) {
    this.ways = packed.map(unpackWay);
    const junctions = new Map<string, number>();
    const junctionAt = (position: Position): number => {
      const key = position.join();
      if (!junctions.has(key)) {
        this.#graph.addNode(junctions.size, []);
        junctions.set(key, junctions.size);
      }
      return junctions.get(key)!;
    };
    for (const way of this.ways) {
      const [start, end] = [junctionAt(way.path[0]!), junctionAt(way.path.at(-1)!)];
      this.#junctionsOf.set(way, [start, end]);
      this.#graph.addLink(start, end, { way, fromKm: 0, toKm: way.km });
      this.#graph.addLink(end, start, { way, fromKm: way.km, toKm: 0 });
    }
    this.#edges = this.ways.flatMap((way) => way.path.slice(1).map((_, at) => ({ way, at })));
    this.#index = new Flatbush(this.#edges.length);
    for (const edge of this.#edges) this.#index.add(...boundsOf(lineOf(edge)));
    this.#index.finish();
    for (const point of landmarks)
      addLandmark(this.#graph, this.#junctionsOf.get(this.nearestSpot(point).way)![0]);
  }

  /** Nearest first. A way that bends can have several. */
  spotsWithin(km: number, point: LatLon): Spot[] {
    return this.#index
      .search(...boundsAround(point, km))
      .map((row) => spotOn(this.#edges[row]!, point))
      .filter(({ offKm }) => offKm <= km)
      .sort((a, b) => a.offKm - b.offKm);
  }

  nearestSpot(point: LatLon): Spot {
    // The edge with the nearest box need not be the nearest, but nothing beyond it can be.
    const bound = spotOn(this.#edges[this.#index.neighbors(point.lon, point.lat, 1)[0]!]!, point);
    return this.spotsWithin(bound.offKm, point)[0] ?? bound;
  }

  /** The quickest way, where `delayOf` adds hours to a pass. */
  quickest(from: Spot, to: Spot, delayOf?: (pass: Pass) => number): Pass[] {
    this.#delayOf = delayOf;
    this.#attach(from, to);
    const junctions = this.#finder.find(START, END).reverse();
    const passes = junctions.slice(1).map((next, at) => quickestLink(junctions[at]!, next, this.#costOf));
    for (const end of [START, END]) this.#graph.removeNode(end);
    return passes;
  }

  #bearingsAt({ way, km }: Spot): Bearings {
    const [start, end] = this.#junctionsOf.get(way)!.map((junction) => this.#graph.getNode(junction)!.data);
    return start!.map((hours, at) => Math.min(hours + km / way.kph, end![at]! + (way.km - km) / way.kph));
  }

  #attach(from: Spot, to: Spot): void {
    const graph = this.#graph;
    graph.addNode(START, this.#bearingsAt(from));
    graph.addNode(END, this.#bearingsAt(to));
    const [[back, ahead], [before, beyond]] = [
      this.#junctionsOf.get(from.way)!,
      this.#junctionsOf.get(to.way)!,
    ];
    graph.addLink(START, back, { way: from.way, fromKm: from.km, toKm: 0 });
    graph.addLink(START, ahead, { way: from.way, fromKm: from.km, toKm: from.way.km });
    graph.addLink(before, END, { way: to.way, fromKm: 0, toKm: to.km });
    graph.addLink(beyond, END, { way: to.way, fromKm: to.way.km, toKm: to.km });
    if (from.way === to.way) graph.addLink(START, END, { way: from.way, fromKm: from.km, toKm: to.km });
  }
}

const lineOf = ({ way, at }: Edge): { type: 'LineString'; coordinates: Position[] } => ({
  type: 'LineString',
  coordinates: way.path.slice(at, at + 2),
});

function spotOn(edge: Edge, from: LatLon): Spot {
  const { way, at } = edge;
  const { point, distanceKm: offKm } = nearestOn(lineOf(edge), from);
  const km = Math.min(way.kmTo[at + 1]!, way.kmTo[at]! + distanceKm(toLatLon(way.path[at]!), point));
  return { way, km, offKm };
}

/** The search names only junctions, and two can be joined by more than one road. */
function quickestLink(from: Node, to: Node, costOf: (pass: Pass) => number): Pass {
  let best: Pass | undefined;
  for (const { toId, data } of from.links!) {
    if (toId === to.id && (!best || costOf(data) < costOf(best))) best = data;
  }
  return best!;
}
