import { formatDieName } from '../dice/formatFormula';
import { drawDieValue, type RandomSource } from '../dice/sampling';
import type { DieKind } from '../dice/types';
import { SlicedTask, type Steps } from '../probability/slicedTask';
import { getRecordDraws, getRecordPool, type RollRecord } from '../records';

export const TEST_DRAW_COUNT = 100_000;

const DRAWS_PER_STEP = 1000;

export interface DieTally extends DieKind {
  /** Index 0 counts the raw draw 1. */
  faceCounts: number[];
  drawCount: number;
}

export function createEmptyTally({ sides, isFudge }: DieKind): DieTally {
  return { sides, isFudge, faceCounts: new Array<number>(sides).fill(0), drawCount: 0 };
}

function addDraw(tally: DieTally, draw: number): void {
  tally.faceCounts[draw - 1]++;
  tally.drawCount++;
}

function* countRecordDraws(records: readonly RollRecord[]): Steps<DieTally[]> {
  const talliesByName = new Map<string, DieTally>();
  for (const record of records) {
    for (const [groupIndex, group] of getRecordPool(record).groups.entries()) {
      const dieName = formatDieName(group);
      const tally = talliesByName.get(dieName) ?? createEmptyTally(group);
      talliesByName.set(dieName, tally);
      const heldIndices = new Set(record.groups[groupIndex].heldIndices);
      const draws = getRecordDraws(record, groupIndex);
      draws.forEach((draw, drawIndex) => {
        if (!heldIndices.has(drawIndex)) addDraw(tally, draw);
      });
      yield draws.length;
    }
  }
  return [...talliesByName.values()].sort(
    (left, right) => right.drawCount - left.drawCount || left.sides - right.sides,
  );
}

/**
 * Counts the raw draws of each kind of die, most drawn first. Dropped and rerolled draws count, and
 * a held die counts only in the record that drew it.
 */
export function tallyRecords(
  records: readonly RollRecord[],
  signal?: AbortSignal,
): Promise<DieTally[]> {
  return new SlicedTask(countRecordDraws(records)).runToCompletion(signal);
}

function* countTestDraws(kind: DieKind, random: RandomSource): Steps<DieTally> {
  const tally = createEmptyTally(kind);
  while (tally.drawCount < TEST_DRAW_COUNT) {
    addDraw(tally, drawDieValue(kind.sides, random));
    if (tally.drawCount % DRAWS_PER_STEP === 0) yield DRAWS_PER_STEP;
  }
  return tally;
}

/** Counts `TEST_DRAW_COUNT` new draws from `random`, through the sampler that rolls use. */
export function tallyTestDraws(
  kind: DieKind,
  random: RandomSource,
  signal?: AbortSignal,
): Promise<DieTally> {
  return new SlicedTask(countTestDraws(kind, random)).runToCompletion(signal);
}
