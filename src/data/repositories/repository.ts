/** The stored form of one storage key. */
export interface Repository<Value> {
  key: string;
  /** What the key holds, in the user's words. */
  displayName: string;
  defaultValue: Value;
  /** Validates parsed JSON and omits invalid items. Returns null if the top-level shape is wrong. */
  decode: (json: unknown) => Value | null;
}
