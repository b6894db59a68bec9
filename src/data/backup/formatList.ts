/** Returns `a, b and c`, or `a, b and 3 more` past `maxItemCount`. Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[], maxItemCount = Infinity): string {
  const parts = items.slice(0, maxItemCount);
  if (items.length > maxItemCount) parts.push(`${items.length - maxItemCount} more`);
  return [...parts.slice(0, -2), parts.slice(-2).join(' and ')].join(', ');
}
