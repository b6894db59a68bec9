import { formatFormula } from '../dice/formatFormula';
import { MAX_HISTORY_LENGTH } from '../dice/limits';
import { createGroup } from '../dice/pool';
import { evaluatePool } from '../dice/roll';
import type { GroupResult, Pool, RollResult } from '../dice/types';
import { parseNotation } from '../notation';
import type { RecordGroup, RollRecord } from './types';

type RecordMetadata = Pick<
  RollRecord,
  'id' | 'createdAt' | 'repetition' | 'presetId' | 'presetName' | 'outcomeLabel'
>;

function createRecordGroup({ group, dice, draws, heldIndices }: GroupResult): RecordGroup {
  const needsDraws = group.rules !== undefined || group.sign !== undefined || group.isFudge;
  return {
    sides: group.sides,
    values: dice.filter((die) => die.status === 'counted').map((die) => die.value),
    ...(needsDraws && { draws }),
    ...(heldIndices && { heldIndices }),
  };
}

export function createRollRecord(result: RollResult, metadata: RecordMetadata): RollRecord {
  const { pool, groups, total } = result;
  const [{ draws, heldIndices }] = groups;
  return {
    ...metadata,
    formula: formatFormula({ ...pool, repeatCount: 1 }),
    groups: groups.map(createRecordGroup),
    modifier: pool.modifier,
    d20Mode: pool.d20Mode,
    d20Pair: pool.d20Mode === 'normal' ? null : [draws[0], draws[1]],
    total,
    ...(heldIndices && { isPartial: true }),
  };
}

/** Returns every raw draw of a group, dropped and rerolled ones included. */
export function getRecordDraws(record: RollRecord, groupIndex: number): readonly number[] {
  const { draws, values } = record.groups[groupIndex];
  return record.d20Pair ?? draws ?? values;
}

/** Returns the pool that produced `record`. Throws if a required `formula` does not parse. */
export function getRecordPool({
  formula,
  groups,
  modifier,
  d20Mode,
  repetition,
}: RollRecord): Pool {
  const repeat = repetition && { repeatCount: repetition.count };
  if (groups.every((group) => !group.draws)) {
    const plainGroups = groups.map(({ sides, values }) => createGroup({ sides }, values.length));
    return { groups: plainGroups, modifier, d20Mode, ...repeat };
  }
  const parsed = parseNotation(formula);
  if (!parsed.ok) throw new RangeError(`record.formula does not parse: ${parsed.error.code}`);
  return { ...parsed.pool, ...repeat };
}

/** Evaluates the stored draws again. Throws if the pool needs more draws than `record` holds. */
export function replayRecord(record: RollRecord): RollResult {
  const result = evaluatePool(getRecordPool(record), (_sides, groupIndex, drawIndex) => {
    const draws = getRecordDraws(record, groupIndex);
    if (drawIndex >= draws.length) {
      throw new RangeError(`record.groups[${groupIndex}] has no draw at index ${drawIndex}`);
    }
    return draws[drawIndex];
  });
  const groups = result.groups.map((groupResult, groupIndex) => ({
    ...groupResult,
    heldIndices: record.groups[groupIndex].heldIndices,
  }));
  return { ...result, groups };
}

/** Both lists are newest first. Idempotent, so that a retried write duplicates nothing. */
export function prependRollRecords(
  records: readonly RollRecord[],
  newRecords: readonly RollRecord[],
): RollRecord[] {
  const newIds = new Set(newRecords.map((record) => record.id));
  const otherRecords = records.filter((record) => !newIds.has(record.id));
  return [...newRecords, ...otherRecords].slice(0, MAX_HISTORY_LENGTH);
}

/** Returns up to `maxCount` distinct formulas, newest first, with their repeat prefix. */
export function listRecentFormulas(records: readonly RollRecord[], maxCount: number): string[] {
  const formulas = new Set<string>();
  for (const record of records) {
    if (formulas.size === maxCount) break;
    formulas.add(formatFormula(getRecordPool(record)));
  }
  return [...formulas];
}
