/**
 * Returns a function that keeps one value for each `owner` and `key`, and builds it again when an
 * element of `inputs` changes identity. A value is garbage-collected with its owner.
 */
export function createMemoize() {
  const resultsByOwner = new WeakMap<object, Map<string, { inputs: unknown[]; value: unknown }>>();
  return <Value>(owner: object, key: string, inputs: unknown[], buildValue: () => Value) => {
    const results = resultsByOwner.get(owner) ?? new Map();
    const previous = results.get(key);
    if (previous && inputs.every((input, index) => input === previous.inputs[index])) {
      return previous.value as Value;
    }
    const value = buildValue();
    resultsByOwner.set(owner, results.set(key, { inputs, value }));
    return value;
  };
}
