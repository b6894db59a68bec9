import { formatFormula } from '../dice/formatFormula';
import { MAX_HISTORY_LENGTH } from '../dice/limits';
import { evaluatePool } from '../dice/roll';
import type { GroupResult, Pool, RollResult } from '../dice/types';
import { parseNotation } from '../notation';
import type { RecordGroup, RollRecord } from './types';

type RecordMetadata = Pick<
  RollRecord,
  'id' | 'createdAt' | 'repetition' | 'presetId' | 'presetName' | 'outcomeLabel'
>;

function listCountedValues({ dice }: GroupResult): number[] {
  return dice.filter((die) => die.status === 'counted').map((die) => die.value);
}

/** `isD20Pair` is true when the record's `d20Pair` holds the draws. */
function createRecordGroup(groupResult: GroupResult, isD20Pair: boolean): RecordGroup {
  const { group, draws, heldIndices } = groupResult;
  const values = listCountedValues(groupResult);
  const isPlain = !group.rules && !group.sign && !group.isFudge && values.length === draws.length;
  return {
    sides: group.sides,
    values,
    ...(!isPlain && !isD20Pair && { draws }),
    ...(heldIndices && { heldIndices }),
  };
}

export function createRollRecord(result: RollResult, metadata: RecordMetadata): RollRecord {
  const { pool, groups, total } = result;
  const [{ draws, heldIndices }] = groups;
  return {
    ...metadata,
    formula: formatFormula({ ...pool, repeatCount: 1 }),
    groups: groups.map((group, index) =>
      createRecordGroup(group, index === 0 && pool.d20Mode !== 'normal'),
    ),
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
  return (groupIndex === 0 ? record.d20Pair : null) ?? draws ?? values;
}

/** A history repeats few formulas, and every record is replayed at start-up. */
const poolsByFormula = new Map<string, Pool>();

/** Returns the pool that produced `record`. Throws if its `formula` does not parse. */
export function getRecordPool({ formula, repetition }: RollRecord): Pool {
  let pool = poolsByFormula.get(formula);
  if (!pool) {
    const parsed = parseNotation(formula);
    if (!parsed.ok) throw new RangeError(`record.formula does not parse: ${parsed.error.code}`);
    if (poolsByFormula.size === MAX_HISTORY_LENGTH) poolsByFormula.clear();
    pool = parsed.pool;
    poolsByFormula.set(formula, pool);
  }
  return repetition ? { ...pool, repeatCount: repetition.count } : pool;
}

/** Evaluates the stored draws again. Throws if the pool needs more draws than `record` holds. */
export function replayRecord(record: RollRecord): RollResult {
  const result = evaluatePool(getRecordPool(record), (_sides, groupIndex, drawIndex) => {
    const draws = groupIndex < record.groups.length ? getRecordDraws(record, groupIndex) : [];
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

/** True when the record's formula, on exactly its draws, gives its total. */
export function isRecordReplayable(record: RollRecord): boolean {
  try {
    const { pool, groups, total } = replayRecord(record);
    const matchesGroups =
      groups.length === record.groups.length &&
      groups.every(
        ({ group, draws }, index) =>
          group.sides === record.groups[index].sides &&
          draws.length === getRecordDraws(record, index).length,
      );
    const matchesPool = pool.modifier === record.modifier && pool.d20Mode === record.d20Mode;
    return total === record.total && matchesGroups && matchesPool;
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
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
