/** Must return one output for each input, in the same order. */
type Loader<Input, Output> = (inputs: readonly Input[]) => Promise<Output[]>;

/** Wraps `load` so that all calls made before the next microtask share one call, and so one SQLite round trip. */
export function createBatchLoader<Input, Output>(load: Loader<Input, Output>): Loader<Input, Output> {
  let pendingInputs: Input[] = [];
  let pendingOutputs: Promise<Output[]> | undefined;

  function flushBatch(): Promise<Output[]> {
    const inputs = pendingInputs;
    pendingInputs = [];
    pendingOutputs = undefined;
    return load(inputs);
  }

  return async (inputs) => {
    const startIndex = pendingInputs.length;
    pendingInputs = pendingInputs.concat(inputs);
    pendingOutputs ??= Promise.resolve().then(flushBatch);
    const outputs = await pendingOutputs;
    return outputs.slice(startIndex, startIndex + inputs.length);
  };
}
