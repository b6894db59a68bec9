import {
  findPoolFault,
  getRecordDraws,
  getRecordPool,
  isIntegerInRange,
  MAX_DIE_COUNT,
  MAX_HISTORY_LENGTH,
  MAX_REPEAT_COUNT,
  replayRecord,
  type RecordGroup,
  type RollRecord,
} from '@/core';

import { isD20Mode } from './decodePool';
import {
  decodeEveryItem,
  decodeItems,
  isId,
  isIntegerArray,
  isObject,
  isText,
  isTimestamp,
} from './guards';
import type { Repository } from './repository';

const MAX_TEXT_LENGTH = 500;

/** An invalid value in one of these fields is omitted, and the rest of its record is kept. */
export const OPTIONAL_RECORD_FIELDS = [
  'repetition',
  'isPartial',
  'presetId',
  'presetName',
  'outcomeLabel',
] as const;

type OptionalFields = Pick<RollRecord, (typeof OPTIONAL_RECORD_FIELDS)[number]>;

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

function decodeOptionalFields(json: Record<string, unknown>): OptionalFields {
  const { repetition, isPartial, presetId, presetName, outcomeLabel } = json;
  const fields: OptionalFields = {};
  if (isObject(repetition)) {
    const { index, count } = repetition;
    if (isIntegerInRange(count, 2, MAX_REPEAT_COUNT) && isIntegerInRange(index, 0, count - 1)) {
      fields.repetition = { index, count };
    }
  }
  if (isPartial === true) fields.isPartial = true;
  if (isId(presetId)) fields.presetId = presetId;
  if (isText(presetName, MAX_TEXT_LENGTH)) fields.presetName = presetName;
  if (isText(outcomeLabel, MAX_TEXT_LENGTH)) fields.outcomeLabel = outcomeLabel;
  return fields;
}

/** True when the record's pool is valid and its raw draws, if it has any, reproduce its total. */
function isReplayable(record: RollRecord): boolean {
  if (record.groups.every((group) => !group.draws)) return !findPoolFault(getRecordPool(record));
  try {
    const { pool, groups, total } = replayRecord(record);
    const matchesGroups = groups.every(
      ({ group, draws }, index) =>
        group.sides === record.groups[index].sides &&
        draws.length === getRecordDraws(record, index).length,
    );
    const hasEveryGroup = groups.length === record.groups.length;
    return matchesGroups && hasEveryGroup && total === record.total && !findPoolFault(pool);
  } catch {
    return false;
  }
}

export function decodeRollRecord(json: unknown): RollRecord | null {
  if (!isObject(json)) return null;
  const { id, createdAt, formula, modifier, d20Mode, total } = json;
  const groups = decodeEveryItem(json.groups, decodeRecordGroup);
  if (!isId(id) || !isTimestamp(createdAt) || !isText(formula, MAX_TEXT_LENGTH)) return null;
  if (!groups?.length || typeof modifier !== 'number' || !isD20Mode(d20Mode)) return null;
  if (!isIntegerInRange(total, -Infinity, Infinity)) return null;

  let d20Pair: RollRecord['d20Pair'] = null;
  if (d20Mode !== 'normal') {
    if (!isIntegerArray(json.d20Pair, 1, 20) || json.d20Pair.length !== 2) return null;
    d20Pair = [json.d20Pair[0], json.d20Pair[1]];
  }
  const optionalFields = decodeOptionalFields(json);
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
  return isReplayable(record) ? record : null;
}

export const rollRepository: Repository<readonly RollRecord[]> = {
  key: 'rolls',
  displayName: 'history',
  defaultValue: [],
  decode: (json) => decodeItems(json, decodeRollRecord)?.slice(0, MAX_HISTORY_LENGTH) ?? null,
};
