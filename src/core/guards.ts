import { countCharacters } from './text';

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
  // Start-up checks up to 300,000 values, and each use of an import is a call to the module loader.
  const isValidItem = (item: number) => Number.isInteger(item) && item >= min && item <= max;
  return Array.isArray(value) && value.every(isValidItem);
}

export function isTextArray(value: unknown, maxLength: number): value is string[] {
  return Array.isArray(value) && value.every((item) => isText(item, maxLength));
}

export function isBoolean(value: unknown): value is boolean {
  return typeof value === 'boolean';
}

/** One guard per field, so that a field added to `Fields` fails to compile until it is decoded. */
export type FieldGuards<Fields> = {
  [Name in keyof Fields]-?: (value: unknown) => value is Fields[Name];
};

/** The optional fields that `Guards` accept. */
export type GuardedFields<Guards> = {
  [Name in keyof Guards]?: Guards[Name] extends (value: unknown) => value is infer Value
    ? Value
    : never;
};

/** Returns the fields of `json` that their guard accepts. */
export function pickValidFields<Fields>(
  json: Partial<Record<NoInfer<keyof Fields>, unknown>>,
  guards: FieldGuards<Fields>,
): Partial<Fields> {
  const fields: Partial<Fields> = {};
  for (const name in guards) {
    const value = json[name];
    if (value !== undefined && guards[name](value)) Object.assign(fields, { [name]: value });
  }
  return fields;
}

/** True when `json` has a field, other than a null one, that its guard refuses. */
export function hasInvalidField(
  json: Record<string, unknown>,
  guards: Record<string, (value: unknown) => boolean>,
): boolean {
  return Object.entries(guards).some(
    ([name, isValid]) => (json[name] ?? null) !== null && !isValid(json[name]),
  );
}

/** What no two items of a list may share: the id or, for a variable, the name in any letter case. */
export function getUniqueKey(item: { id: string } | { name: string }): string {
  return 'id' in item ? item.id : item.name.toLowerCase();
}

/** Decodes each item separately and omits invalid and repeated ones. Null for a non-array. */
export function decodeItems<Item extends { id: string } | { name: string }>(
  json: unknown,
  decodeItem: (item: unknown) => Item | null,
): Item[] | null {
  if (!Array.isArray(json)) return null;
  const itemsByKey = new Map<string, Item>();
  for (const itemJson of json) {
    const item = decodeItem(itemJson);
    if (item && !itemsByKey.has(getUniqueKey(item))) itemsByKey.set(getUniqueKey(item), item);
  }
  return [...itemsByKey.values()];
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

/** Deep equality of JSON values. It ignores the order of fields, and fields that are undefined. */
export function isSameJson(left: unknown, right: unknown): boolean {
  if (left === right) return true;
  if (Array.isArray(left) && Array.isArray(right)) {
    return (
      left.length === right.length && left.every((item, index) => isSameJson(item, right[index]))
    );
  }
  if (!isObject(left) || !isObject(right)) return false;
  for (const name in left) if (!isSameJson(left[name], right[name])) return false;
  for (const name in right) if (!(name in left) && right[name] !== undefined) return false;
  return true;
}

export function listChangedFields<Value extends object>(left: Value, right: Value) {
  const names = Object.keys({ ...left, ...right }) as (keyof Value)[];
  return names.filter((name) => !isSameJson(left[name], right[name]));
}

/** Returns undefined for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
