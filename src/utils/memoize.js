/** Remembers `build(key)` for each key. For the few costly objects, such as Intl formatters. */
export function memoize(build) {
  const built = new Map();
  return (key) => {
    if (!built.has(key)) built.set(key, build(key));
    return built.get(key);
  };
}
