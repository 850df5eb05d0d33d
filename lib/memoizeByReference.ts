/** Caches the result of `compute` for as long as its immutable argument is alive. */
export function memoizeByReference<Key extends object, Value>(
  compute: (key: Key) => Value
): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    const cached = cache.get(key);
    if (cached !== undefined) return cached;
    const value = compute(key);
    cache.set(key, value);
    return value;
  };
}
