/** Computes a value on first use, and again only when one of its inputs is no longer the same. */
export function whileSame<Value>(inputsNow: () => unknown[], compute: () => Value): () => Value {
  let last: { inputs: unknown[]; value: Value } | undefined;
  return () => {
    const inputs = inputsNow();
    if (!last?.inputs.every((input, index) => input === inputs[index])) last = { inputs, value: compute() };
    return last.value;
  };
}
