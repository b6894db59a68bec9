/** The stored form of one storage key. */
export interface Repository<Value> {
  key: string;
  /** What the key holds, in the user's words. */
  displayName: string;
  /** The value of an absent or damaged key. */
  createDefaultValue: (createId: () => string) => Value;
  /** Validates parsed JSON and omits invalid items. Returns null if the top-level shape is wrong. */
  decode: (json: unknown) => Value | null;
  /** Enforces an invariant of the whole value. What it removes is not kept as unreadable data. */
  normalizeValue?: (value: Value, defaultValue: Value) => Value;
  /** Returns a smaller value to write when `value` exceeds the row limit, or null to fail. */
  shrinkValue?: (value: Value) => Value | null;
}

/** Android writes a storage row of any size, but cannot read one above 2 MiB. */
export const MAX_ROW_BYTE_COUNT = 2_000_000;

export function countUtf8Bytes(text: string): number {
  // A history is almost all ASCII, which is much faster to skip than to encode.
  const nonAsciiText = text.replace(/[ -~]+/g, '');
  return text.length - nonAsciiText.length + new TextEncoder().encode(nonAsciiText).length;
}

export function exceedsRowLimit(text: string): boolean {
  // A UTF-16 code unit takes at most 3 bytes, so most texts need no encoding.
  return text.length * 3 > MAX_ROW_BYTE_COUNT && countUtf8Bytes(text) > MAX_ROW_BYTE_COUNT;
}
