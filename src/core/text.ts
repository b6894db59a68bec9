/** Counts code points, so that a character outside the Basic Multilingual Plane counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns `1 die` or `3 dice`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns `a, b and c`, or `a, b and 3 more` past `maxItemCount`. Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[], maxItemCount = Infinity): string {
  const parts = items.slice(0, maxItemCount);
  if (items.length > maxItemCount) parts.push(`${items.length - maxItemCount} more`);
  return [...parts.slice(0, -2), parts.slice(-2).join(' and ')].join(', ');
}
