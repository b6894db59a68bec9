import {
  isIntegerInRange,
  isRecordReplayable,
  isRecordText,
  isRecordTextArray,
  MAX_DIE_COUNT,
  MAX_HISTORY_LENGTH,
  MAX_REPEAT_COUNT,
  ROLL_SOURCE_GUARDS,
  type RecordGroup,
  type RollRecord,
} from '@/core';
import {
  decodeEveryItem,
  decodeItems,
  isBoolean,
  isId,
  isIntegerArray,
  isObject,
  isOneOf,
  isTimestamp,
  pickValidFields,
  type FieldGuards,
} from '@/core/guards';

import { isD20Mode } from './decodePool';
import type { Repository } from './repository';

/** The oldest records that one attempt to fit the row limit removes. */
const EVICTED_RECORD_COUNT = 10;

type OptionalFields = {
  [Name in keyof RollRecord as undefined extends RollRecord[Name] ? Name : never]: RollRecord[Name];
};

function isRepetition(json: unknown): json is RollRecord['repetition'] {
  return (
    isObject(json) &&
    isIntegerInRange(json.count, 2, MAX_REPEAT_COUNT) &&
    isIntegerInRange(json.index, 0, json.count - 1)
  );
}

/** An invalid value in one of these fields is omitted, and the rest of its record is kept. */
export const OPTIONAL_RECORD_GUARDS: FieldGuards<OptionalFields> = {
  repetition: isRepetition,
  isPartial: isBoolean,
  ...ROLL_SOURCE_GUARDS,
  grade: (value) => isOneOf(value, ['critical', 'success', 'partial', 'failure', 'fumble']),
  outcomeLabel: isRecordText,
  notes: isRecordTextArray,
  adjustedTotal: (value) => isIntegerInRange(value, -Infinity, Infinity),
};

function decodeRecordGroup(json: unknown): RecordGroup | null {
  if (!isObject(json) || typeof json.sides !== 'number') return null;
  const { sides, values, draws, heldIndices } = json;
  if (!isIntegerArray(values, draws ? -1 : 1, draws ? Infinity : sides)) return null;
  const group: RecordGroup = { sides, values };
  if (isIntegerArray(draws, 1, sides)) group.draws = draws;
  else if (draws !== undefined) return null;
  if (isIntegerArray(heldIndices, 0, MAX_DIE_COUNT - 1)) group.heldIndices = heldIndices;
  else if (heldIndices !== undefined) return null;
  return group;
}

export function decodeRollRecord(json: unknown): RollRecord | null {
  if (!isObject(json)) return null;
  const { id, createdAt, formula, modifier, d20Mode, total } = json;
  const groups = decodeEveryItem(json.groups, decodeRecordGroup);
  if (!isId(id) || !isTimestamp(createdAt) || !isRecordText(formula)) return null;
  if (!groups?.length || typeof modifier !== 'number' || !isD20Mode(d20Mode)) return null;
  if (!isIntegerInRange(total, -Infinity, Infinity)) return null;

  let d20Pair: RollRecord['d20Pair'] = null;
  if (d20Mode !== 'normal') {
    if (!isIntegerArray(json.d20Pair, 1, 20) || json.d20Pair.length !== 2) return null;
    d20Pair = [json.d20Pair[0], json.d20Pair[1]];
  }
  const optionalFields = pickValidFields<OptionalFields>(json, OPTIONAL_RECORD_GUARDS);
  const record = {
    id,
    createdAt,
    formula,
    groups,
    modifier,
    d20Mode,
    d20Pair,
    total,
    ...optionalFields,
  };
  return isRecordReplayable(record) ? record : null;
}

export const rollRepository: Repository<readonly RollRecord[]> = {
  key: 'rolls',
  displayName: 'history',
  createDefaultValue: () => [],
  decode: (json) => decodeItems(json, decodeRollRecord),
  normalizeValue: (records) => records.slice(0, MAX_HISTORY_LENGTH),
  shrinkValue: (records) =>
    records.length > EVICTED_RECORD_COUNT ? records.slice(0, -EVICTED_RECORD_COUNT) : null,
};
