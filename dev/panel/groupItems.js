/** Returns `[value, items]` pairs, in the order in which the values of `key` first occur. */
export function groupItems(items, key) {
  const values = [...new Set(items.map((item) => item[key]))];
  return values.map((value) => [value, items.filter((item) => item[key] === value)]);
}
