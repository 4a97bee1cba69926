import { NO_COVERAGE } from '@storm/core/radar/levels';
import type { Raster } from '../radar/grid/grid.ts';
import { blur, emptyField, halve, sample, type Field } from './field.ts';

interface Snapshot {
  field: Field;
  /** Before the newest one. */
  minutesAgo: number;
}

/** Cells a minute toward the right and toward the bottom, with one vector for each block of the picture. */
export interface Flow {
  right: Field;
  down: Field;
}

/** The side of a block, in cells of about 1 km. */
const BLOCK = 16;
/** Motion is found on pictures this many times coarser in turn, since each can only see shifts of a few cells. */
const COARSENESS = [8, 8, 4, 4, 2, 2];
/** A block's motion comes from the echoes around it. The wider circles only count where there are none nearby. */
const NEIGHBOURHOODS = [
  { radius: 1, weight: 1 },
  { radius: 6, weight: 0.2 },
  { radius: 30, weight: 0.02 },
];
/** Keeps a picture with no echo at rest. */
const DAMPING = 1e-6;
/** In cells a minute, about 160 km/h: anything faster is an error. */
const FASTEST = 2.7;

/** Sums of the least-squares problem `[xx xy; xy yy] motion = [x; y]` in each block. */
type Evidence = Record<'xx' | 'xy' | 'yy' | 'x' | 'y', Field>;

function gather(evidence: Evidence, older: Snapshot, newer: Snapshot, flow: Flow, coarseness: number): void {
  const { width, height, values } = newer.field;
  const minutes = older.minutesAgo - newer.minutesAgo;
  const side = BLOCK / coarseness;
  const cellsPerSpeed = minutes / coarseness;
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1; x < width - 1; x++) {
      const at = y * width + x;
      const dx = ((values[at + 1]! - values[at - 1]!) / 2) * cellsPerSpeed;
      const dy = ((values[at + width]! - values[at - width]!) / 2) * cellsPerSpeed;
      if (dx * dx + dy * dy < 1e-4) continue;
      const block = Math.floor(y / side) * flow.right.width + Math.floor(x / side);
      const right = flow.right.values[block]!;
      const down = flow.down.values[block]!;
      const misfit = sample(older.field, x - right * cellsPerSpeed, y - down * cellsPerSpeed) - values[at]!;
      const shift = misfit + dx * right + dy * down;
      evidence.xx.values[block]! += dx * dx;
      evidence.xy.values[block]! += dx * dy;
      evidence.yy.values[block]! += dy * dy;
      evidence.x.values[block]! += dx * shift;
      evidence.y.values[block]! += dy * shift;
    }
  }
}

function spread(field: Field): Float32Array {
  const total = new Float32Array(field.values.length);
  for (const { radius, weight } of NEIGHBOURHOODS) {
    blur(field, radius).values.forEach((value, at) => (total[at]! += weight * value));
  }
  return total;
}

function solve(evidence: Evidence, { right, down }: Flow): void {
  const [xx, xy, yy] = [spread(evidence.xx), spread(evidence.xy), spread(evidence.yy)];
  const [x, y] = [spread(evidence.x), spread(evidence.y)];
  for (let at = 0; at < xx.length; at++) {
    // A straight band says nothing about motion along itself. The trace term keeps that case solvable.
    const damping = DAMPING + 1e-3 * Math.abs(xx[at]! + yy[at]!);
    const [a, b, d] = [xx[at]! + damping, xy[at]!, yy[at]! + damping];
    const u = (d * x[at]! - b * y[at]!) / (a * d - b * b);
    const v = (a * y[at]! - b * x[at]!) / (a * d - b * b);
    const restraint = Math.min(1, FASTEST / Math.hypot(u, v));
    right.values[at] = u * restraint;
    down.values[at] = v * restraint;
  }
}

/**
 * Lucas-Kanade optical flow from coarse to fine, fitted to every pair of consecutive snapshots at once. They come
 * oldest first and already halved, since the finest detail changes too fast to follow.
 */
export function estimateFlow(halved: readonly Snapshot[]): Flow {
  const { width, height } = halved[0]!.field;
  const blocks = (): Field => emptyField(Math.ceil((2 * width) / BLOCK), Math.ceil((2 * height) / BLOCK));
  const pyramid = new Map([[2, halved]]);
  for (let coarseness = 4; coarseness <= COARSENESS[0]!; coarseness *= 2) {
    const finer = pyramid.get(coarseness / 2)!;
    pyramid.set(
      coarseness,
      finer.map((snapshot) => ({ ...snapshot, field: halve(snapshot.field) })),
    );
  }
  const flow = { right: blocks(), down: blocks() };
  for (const coarseness of COARSENESS) {
    const snapshots = pyramid.get(coarseness)!.map((each) => ({ ...each, field: blur(each.field, 1) }));
    const evidence = { xx: blocks(), xy: blocks(), yy: blocks(), x: blocks(), y: blocks() };
    for (let i = 1; i < snapshots.length; i++) {
      gather(evidence, snapshots[i - 1]!, snapshots[i]!, flow, coarseness);
    }
    solve(evidence, flow);
  }
  return flow;
}

/** For each block, how far away (in cells) the air now over it was `minutes` ago. Paths may curve. */
function traceBack({ right, down }: Flow, minutes: number): Flow {
  const { width, height } = right;
  const origin = { right: emptyField(width, height), down: emptyField(width, height) };
  const steps = Math.ceil(minutes / 2.5);
  for (let at = 0; at < width * height; at++) {
    let [dx, dy] = [0, 0];
    for (let step = 0; step < steps; step++) {
      const x = (at % width) + dx / BLOCK;
      const y = Math.floor(at / width) + dy / BLOCK;
      dx -= (sample(right, x, y) * minutes) / steps;
      dy -= (sample(down, x, y) * minutes) / steps;
    }
    origin.right.values[at] = dx;
    origin.down.values[at] = dy;
  }
  return origin;
}

/** Carries a picture along the flow. What would come from beyond its edge has no coverage. */
export function advect({ width, height, levels }: Raster, flow: Flow, minutes: number): Raster {
  const origin = traceBack(flow, minutes);
  const moved = new Uint8Array(width * height).fill(NO_COVERAGE);
  for (let y = 0; y < height; y++) {
    const blockY = (y + 0.5) / BLOCK - 0.5;
    // Between the centres of two blocks, the shift changes at a steady rate.
    for (let block = -1; block < width / BLOCK; block++) {
      const start = block * BLOCK + BLOCK / 2;
      const [right, down] = [sample(origin.right, block, blockY), sample(origin.down, block, blockY)];
      const rightRate = (sample(origin.right, block + 1, blockY) - right) / BLOCK;
      const downRate = (sample(origin.down, block + 1, blockY) - down) / BLOCK;
      for (let x = Math.max(0, start); x < Math.min(width, start + BLOCK); x++) {
        // The nearest cell, since interpolating would wear down the peaks.
        const fromX = x + 0.5 + right + rightRate * (x + 0.5 - start);
        const fromY = y + 0.5 + down + downRate * (x + 0.5 - start);
        if (fromX < 0 || fromX >= width || fromY < 0 || fromY >= height) continue;
        moved[y * width + x] = levels[(fromY | 0) * width + (fromX | 0)]!;
      }
    }
  }
  return { width, height, levels: moved };
}
