/** Applies to the names of presets and of collections, in code points. */
export const MAX_PRESET_NAME_LENGTH = 32;
/** Bounds the size of the history, because each record holds a copy of its label. */
export const MAX_OUTCOME_LABEL_LENGTH = 120;
export const MAX_OUTCOME_COUNT = 100;
/** The magnitude of a range bound. It exceeds every total that a valid pool can reach. */
export const MAX_OUTCOME_BOUND = 9_999_999;
/** The UTF-8 size of all stored collections. Android cannot read a row above about 2 MB. */
export const MAX_PRESET_BYTE_COUNT = 1_500_000;
export const PRESET_STORAGE_FULL_MESSAGE = `Saved rolls are full (${MAX_PRESET_BYTE_COUNT / 1e6} MB). Delete some to make room.`;
