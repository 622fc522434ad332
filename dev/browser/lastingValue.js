/** One JSON value that outlives a reload. Setting null leaves no key behind. */
export function lastingValue(name) {
  const key = `browser.${name}`;
  return {
    get: () => JSON.parse(localStorage.getItem(key)),
    set(value) {
      if (value === null) localStorage.removeItem(key);
      else localStorage.setItem(key, JSON.stringify(value));
    },
  };
}
