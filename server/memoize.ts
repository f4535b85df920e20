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

/** `memoizeByIdentity` for an ordered pair of keys. */
export function memoizeByPair<Key extends object, Result>(
  compute: (first: Key, second: Key) => Result,
): (first: Key, second: Key) => Result {
  const getPartial = memoizeByIdentity((first: Key) =>
    memoizeByIdentity((second: Key) => compute(first, second)),
  );
  return (first, second) => getPartial(first)(second);
}
