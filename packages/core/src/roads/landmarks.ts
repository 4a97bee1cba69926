// No drive between two junctions is quicker than the difference in their times from a third place. As the search's
// estimate, that keeps it to the roads that lead the right way, where a straight line has it try the whole state.
import type { Graph, NodeId } from 'ngraph.graph';
import { hoursOf, type Pass } from './ways.ts';

/** A junction's hours from each landmark. */
export type Bearings = number[];

export function leastHours(from: Bearings, to: Bearings): number {
  let most = 0;
  for (let at = 0; at < from.length; at++) most = Math.max(most, Math.abs(from[at]! - to[at]!));
  return most;
}

/** Adds the hours from one more landmark to every junction's bearings. */
export function addLandmark(graph: Graph<Bearings, Pass>, landmark: NodeId): void {
  const hoursTo = new Map([[landmark, 0]]);
  // A junction that is reached again by a quicker way joins the line again.
  const waiting = new Set([landmark]);
  for (const junction of waiting) {
    waiting.delete(junction);
    for (const { fromId, toId, data } of graph.getLinks(junction)!) {
      const hours = hoursTo.get(junction)! + hoursOf(data);
      if (fromId !== junction || hours >= (hoursTo.get(toId) ?? Infinity)) continue;
      hoursTo.set(toId, hours);
      waiting.add(toId);
    }
  }
  for (const [junction, hours] of hoursTo) graph.getNode(junction)!.data.push(hours);
}
