/** A grid of numbers, row by row from the north. */
export interface Field {
  width: number;
  height: number;
  values: Float32Array;
}

export function emptyField(width: number, height: number): Field {
  return { width, height, values: new Float32Array(width * height) };
}

/** Interpolates between the four cells around a spot. Beyond an edge, the edge continues. */
export function sample({ width, height, values }: Field, x: number, y: number): number {
  const column = x < 0 ? 0 : x > width - 1.001 ? width - 1.001 : x;
  const row = y < 0 ? 0 : y > height - 1.001 ? height - 1.001 : y;
  const left = column | 0;
  const top = row | 0;
  const at = top * width + left;
  const upper = values[at]! + (values[at + 1]! - values[at]!) * (column - left);
  const lower = values[at + width]! + (values[at + width + 1]! - values[at + width]!) * (column - left);
  return upper + (lower - upper) * (row - top);
}

/** The same picture with half as many cells each way. */
export function halve({ width, height, values }: Field): Field {
  const half = emptyField(width >> 1, height >> 1);
  for (let y = 0, to = 0; y < half.height; y++) {
    for (let x = 0, at = 2 * y * width; x < half.width; x++, at += 2) {
      half.values[to++] = (values[at]! + values[at + 1]! + values[at + width]! + values[at + width + 1]!) / 4;
    }
  }
  return half;
}

function averageRows({ width, height, values }: Field, radius: number, into: Float32Array): void {
  const share = 1 / (2 * radius + 1);
  for (let start = 0; start < width * height; start += width) {
    const end = start + width - 1;
    let sum = 0;
    for (let x = -radius; x <= radius; x++) sum += values[Math.min(end, start + Math.max(0, x))]!;
    for (let at = start; at <= end; at++) {
      into[at] = sum * share;
      sum += values[Math.min(end, at + radius + 1)]! - values[Math.max(start, at - radius)]!;
    }
  }
}

function averageColumns({ width, height, values }: Field, radius: number, into: Float32Array): void {
  const share = 1 / (2 * radius + 1);
  const rowAt = (y: number): number => Math.max(0, Math.min(height - 1, y)) * width;
  const sums = new Float64Array(width);
  for (let y = -radius; y <= radius; y++) {
    for (let x = 0, row = rowAt(y); x < width; x++) sums[x]! += values[row + x]!;
  }
  for (let y = 0; y < height; y++) {
    const [row, entering, leaving] = [y * width, rowAt(y + radius + 1), rowAt(y - radius)];
    for (let x = 0; x < width; x++) {
      into[row + x] = sums[x]! * share;
      sums[x]! += values[entering + x]! - values[leaving + x]!;
    }
  }
}

/** Two passes of a running mean, which come close to a Gaussian at a cost that ignores the radius. */
export function blur(field: Field, radius: number): Field {
  const across = emptyField(field.width, field.height);
  const blurred = emptyField(field.width, field.height);
  for (const source of [field, blurred]) {
    averageRows(source, radius, across.values);
    averageColumns(across, radius, blurred.values);
  }
  return blurred;
}
