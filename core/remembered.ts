/** Keeps the last result for each key, for as long as `inputs` are the same objects. */
export function remembered<T>(): (key: object, inputs: readonly unknown[], work: () => T) => T {
  const kept = new WeakMap<object, { inputs: readonly unknown[]; result: T }>();
  return (key, inputs, work) => {
    const last = kept.get(key);
    if (last?.inputs.every((input, index) => input === inputs[index])) return last.result;
    const result = work();
    kept.set(key, { inputs, result });
    return result;
  };
}
