/** Caches `compute` by the identity of `key`. An entry is released with its key, so none outlives a request. */
export function memoizeByIdentity<Key extends object, Result>(
  compute: (key: Key) => Result,
): (key: Key) => Result {
  const results = new WeakMap<Key, Result>();
  return (key) => {
    const cachedResult = results.get(key);
    if (cachedResult !== undefined) return cachedResult;
    const result = compute(key);
    results.set(key, result);
    return result;
  };
}
