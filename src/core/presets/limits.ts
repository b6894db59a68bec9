/** Applies to the names of presets and of collections, in code points. */
export const MAX_PRESET_NAME_LENGTH = 32;
export const MAX_OUTCOME_LABEL_LENGTH = 2000;
export const MAX_OUTCOME_COUNT = 1000;
/** The steps after the first roll of a preset. */
export const MAX_STEP_COUNT = 4;
/** Per collection. */
export const MAX_VARIABLE_COUNT = 100;
/** The magnitude of a range bound. It exceeds every total that a valid pool can reach. */
export const MAX_OUTCOME_BOUND = 9_999_999;
/** The UTF-8 size of all stored collections. Android cannot read a row above about 2 MB. */
export const MAX_PRESET_BYTE_COUNT = 1_500_000;
export const PRESET_STORAGE_FULL_MESSAGE = `Saved rolls are full (${MAX_PRESET_BYTE_COUNT / 1e6} MB). Delete some to make room.`;
export const OUTCOME_LIMIT_MESSAGE = `A roll can have ${MAX_OUTCOME_COUNT} outcomes at most.`;
