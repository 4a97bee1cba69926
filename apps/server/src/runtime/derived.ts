export function areSame(a: readonly unknown[], b: readonly unknown[]): boolean {
  return a.length === b.length && a.every((item, index) => item === b[index]);
}

/** Remembers the last result for as long as it is called with the very same arguments. */
export function derived<Inputs extends unknown[], Result>(
  compute: (...inputs: Inputs) => Result,
): (...inputs: Inputs) => Result {
  let last: { inputs: Inputs; result: Result } | undefined;
  return (...inputs) => {
    if (!last || !areSame(last.inputs, inputs)) last = { inputs, result: compute(...inputs) };
    return last.result;
  };
}
