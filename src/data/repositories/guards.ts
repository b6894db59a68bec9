import { countCharacters, isIntegerInRange } from '@/core';

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isOneOf<const Option>(value: unknown, options: readonly Option[]): value is Option {
  return options.some((option) => option === value);
}

/** True for a string of 1 to `maxLength` characters. */
export function isText(value: unknown, maxLength: number): value is string {
  if (typeof value !== 'string' || value === '') return false;
  return value.length <= maxLength || countCharacters(value) <= maxLength;
}

export function isId(value: unknown): value is string {
  return isText(value, 64);
}

/** Requires ISO 8601, because engines disagree on every other form that `Date.parse` accepts. */
export function isTimestamp(value: unknown): value is string {
  return (
    isText(value, 40) && /^\d{4}-\d\d-\d\d(T|$)/.test(value) && !Number.isNaN(Date.parse(value))
  );
}

export function isIntegerArray(value: unknown, min: number, max: number): value is number[] {
  return Array.isArray(value) && value.every((item) => isIntegerInRange(item, min, max));
}

/** Decodes each item separately and omits invalid items and repeated ids. Null for a non-array. */
export function decodeItems<Item extends { id: string }>(
  json: unknown,
  decodeItem: (item: unknown) => Item | null,
): Item[] | null {
  if (!Array.isArray(json)) return null;
  const itemsById = new Map<string, Item>();
  for (const itemJson of json) {
    const item = decodeItem(itemJson);
    if (item && !itemsById.has(item.id)) itemsById.set(item.id, item);
  }
  return [...itemsById.values()];
}

/** Decodes an array that is valid only as a whole. */
export function decodeEveryItem<Item>(
  json: unknown,
  decodeItem: (item: unknown) => Item | null,
): Item[] | null {
  if (!Array.isArray(json)) return null;
  const items = json.map((item) => decodeItem(item)).filter((item) => item !== null);
  return items.length === json.length ? items : null;
}

/** Returns undefined for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
