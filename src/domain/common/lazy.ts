/** Returns a getter that calls `createValue` on first use and caches the result. */
export function createLazyGetter<Value>(createValue: () => Value): () => Value {
  let cache: { value: Value } | undefined;
  return () => {
    cache ??= { value: createValue() };
    return cache.value;
  };
}
