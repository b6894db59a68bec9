import {
  findNameError,
  findOutcomeError,
  findOutcomeTableError,
  isCriticalEffect,
  isIntegerInRange,
  listVariableNames,
  MAX_PRESET_BYTE_COUNT,
  MAX_STEP_COUNT,
  MAX_VARIABLE_VALUE,
  parseNotation,
  type Bonus,
  type OutcomeRange,
  type Preset,
  type PresetCollection,
  type PresetStep,
  type RollDefinition,
  type Variable,
} from '@/core';
import {
  decodeEveryItem,
  decodeItems,
  hasInvalidField,
  isBoolean,
  isId,
  isObject,
  isOneOf,
  isText,
  pickValidFields,
  type FieldGuards,
} from '@/core/guards';

import { countUtf8Bytes, type Repository } from './repository';

export const INITIAL_COLLECTION_NAME = 'My rolls';

function isName(value: unknown): value is string {
  return typeof value === 'string' && findNameError(value) === null;
}

function isBound(value: unknown): value is number | null {
  return value === null || typeof value === 'number';
}

function decodeOutcome(json: unknown): OutcomeRange | null {
  if (!isObject(json)) return null;
  const { min, max, label } = json;
  if (!isBound(min) || !isBound(max) || typeof label !== 'string') return null;
  const outcome = { min, max, label };
  return findOutcomeError(outcome) ? null : outcome;
}

/**
 * Text that depends on variables is not parsed: whether it resolves changes with their values, and
 * is reported when the roll is displayed. That applies to every bonus and all outcome rules.
 */
function isFormula(value: unknown): value is string {
  return (
    typeof value === 'string' && (listVariableNames(value).length > 0 || parseNotation(value).ok)
  );
}

function decodeRollDefinition(json: Record<string, unknown>): RollDefinition | null {
  const { formula } = json;
  const outcomeRules = json.outcomeRules ?? '';
  if (!isFormula(formula) || typeof outcomeRules !== 'string') return null;
  const outcomes = decodeEveryItem(json.outcomes ?? [], decodeOutcome);
  if (!outcomes || findOutcomeTableError(outcomes)) return null;
  return {
    formula,
    ...(outcomes.length > 0 && { outcomes }),
    ...(outcomeRules !== '' && { outcomeRules }),
  };
}

const OPTIONAL_STEP_GUARDS: FieldGuards<Omit<PresetStep, 'name' | keyof RollDefinition>> = {
  per: (value) => isOneOf(value, ['success', 'failure']),
  onCritical: isCriticalEffect,
};

function decodeStep(json: unknown): PresetStep | null {
  if (!isObject(json) || !isName(json.name)) return null;
  const definition = decodeRollDefinition(json);
  if (!definition || hasInvalidField(json, OPTIONAL_STEP_GUARDS)) return null;
  return { name: json.name, ...definition, ...pickValidFields(json, OPTIONAL_STEP_GUARDS) };
}

/** A preset is valid only as a whole, with all of its outcomes and steps. */
export function decodePreset(json: unknown): Preset | null {
  if (!isObject(json)) return null;
  const { id, name, color } = json;
  const definition = decodeRollDefinition(json);
  const steps = decodeEveryItem(json.steps ?? [], decodeStep);
  if (!isId(id) || !isName(name) || !definition) return null;
  if (!steps || steps.length > MAX_STEP_COUNT) return null;
  return {
    id,
    name,
    ...definition,
    ...(isId(color) && { color }),
    ...(steps.length > 0 && { steps }),
  };
}

export function decodeVariable(json: unknown): Variable | null {
  if (!isObject(json)) return null;
  const { name, value, isPrompted = false } = json;
  if (!isName(name) || !isBoolean(isPrompted)) return null;
  if (!isIntegerInRange(value, -MAX_VARIABLE_VALUE, MAX_VARIABLE_VALUE)) return null;
  return { name, value, ...(isPrompted && { isPrompted }) };
}

export function decodeBonus(json: unknown): Bonus | null {
  if (!isObject(json)) return null;
  const { id, name, formula, scope, isPersistent = false } = json;
  if (!isId(id) || !isName(name) || !isText(formula, Infinity)) return null;
  if (!isOneOf(scope, ['d20', 'other', 'all']) || !isBoolean(isPersistent)) return null;
  return { id, name, formula, scope, ...(isPersistent && { isPersistent }) };
}

/** Omits invalid presets, variables and bonuses. */
export function decodePresetCollection(json: unknown): PresetCollection | null {
  if (!isObject(json) || !isId(json.id) || !isName(json.name)) return null;
  const presets = decodeItems(json.presets, decodePreset);
  const variables = decodeItems(json.variables ?? [], decodeVariable);
  const bonuses = decodeItems(json.bonuses ?? [], decodeBonus);
  if (!presets || !variables || !bonuses) return null;
  return {
    id: json.id,
    name: json.name,
    presets,
    ...(variables.length > 0 && { variables }),
    ...(bonuses.length > 0 && { bonuses }),
  };
}

function memoizeByIdentity<Value extends object>(countBytes: (value: Value) => number) {
  const byteCounts = new WeakMap<Value, number>();
  return (value: Value) => {
    const byteCount = byteCounts.get(value) ?? countBytes(value);
    byteCounts.set(value, byteCount);
    return byteCount;
  };
}

const countJsonBytes = (value: object) => countUtf8Bytes(JSON.stringify(value));
const countPresetListBytes = memoizeByIdentity(countJsonBytes);
const countCollectionBytes = memoizeByIdentity(
  ({ presets, ...otherFields }: PresetCollection) =>
    countJsonBytes(otherFields) + ',"presets":'.length + countPresetListBytes(presets),
);

/**
 * True when the stored JSON of `collections` is larger than 1.5 MB in UTF-8. Only the collections
 * and preset lists that are new since an earlier call are serialized.
 */
export function exceedsPresetStorageLimit(collections: readonly PresetCollection[]): boolean {
  // Each collection is followed by a comma or the closing bracket.
  const byteCount = collections.reduce(
    (sum, collection) => sum + countCollectionBytes(collection) + 1,
    '['.length,
  );
  return byteCount > MAX_PRESET_BYTE_COUNT;
}

/** The value always holds at least one collection. */
export const presetRepository: Repository<readonly PresetCollection[]> = {
  key: 'presets',
  displayName: 'saved rolls',
  createDefaultValue: (createId) => [
    { id: createId(), name: INITIAL_COLLECTION_NAME, presets: [] },
  ],
  decode: (json) => decodeItems(json, decodePresetCollection),
  normalizeValue: (collections, defaultValue) =>
    collections.length > 0 ? collections : defaultValue,
};
