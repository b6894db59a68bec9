import { MAX_EXPLOSION_COUNT } from './limits';
import {
  applyD20Mode,
  applyMinimum,
  getDropCounts,
  getFaceValue,
  meetsCondition,
  NO_RULES,
  scoreValue,
  triggersExplosion,
} from './rules';
import { drawDieValue, type RandomSource } from './sampling';
import type { DieResult, GroupResult, GroupRules, Pool, RollResult } from './types';

/** Supplies the raw draw, in [1, sides], at `drawIndex` of the group at `groupIndex`. */
type DrawProvider = (sides: number, groupIndex: number, drawIndex: number) => number;

/** Draws until the reroll rule accepts a face. Rejected faces are appended to `dice`. */
function drawAcceptedFace(
  drawFace: () => number,
  { reroll }: GroupRules,
  isExtra: boolean,
  dice: DieResult[],
): number {
  let face = drawFace();
  while (reroll && meetsCondition(face, reroll.condition)) {
    dice.push({ value: face, status: 'rerolled', score: 0, isExtra });
    face = drawFace();
    if (reroll.mode === 'once') break;
  }
  return face;
}

/** Appends one starting die to `dice`, with its rerolls and explosions. */
function rollStartingDie(drawFace: () => number, rules: GroupRules, dice: DieResult[]): void {
  let die: DieResult | undefined;
  for (let explosionCount = 0; explosionCount <= MAX_EXPLOSION_COUNT; explosionCount++) {
    const isExtra = explosionCount > 0;
    const face = drawAcceptedFace(drawFace, rules, isExtra, dice);
    const value = applyMinimum(face, rules);
    if (die && rules.explode?.mode === 'compound') {
      die.faces = [...(die.faces ?? [die.value]), face];
      die.value += value;
    } else {
      die = { value, status: 'counted', score: 0, isExtra };
      if (value !== face) die.faces = [face];
      dice.push(die);
    }
    if (!triggersExplosion(value, rules)) return;
  }
}

function markDroppedDice(dice: readonly DieResult[], rules: GroupRules): void {
  const candidates = dice.filter((die) => die.status === 'counted');
  const { lowest, highest } = getDropCounts(candidates.length, rules);
  if (lowest + highest === 0) return;
  candidates.sort((left, right) => left.value - right.value);
  candidates.forEach((die, rank) => {
    if (rank < lowest || rank >= candidates.length - highest) die.status = 'dropped';
  });
}

function evaluateGroup(pool: Pool, groupIndex: number, provideDraw: DrawProvider): GroupResult {
  const group = pool.groups[groupIndex];
  const { count, sides, rules = NO_RULES } = applyD20Mode(group, pool.d20Mode);
  const draws: number[] = [];
  const drawFace = () => {
    const draw = provideDraw(sides, groupIndex, draws.length);
    draws.push(draw);
    return getFaceValue(draw, group);
  };

  const dice: DieResult[] = [];
  for (let dieIndex = 0; dieIndex < count; dieIndex++) rollStartingDie(drawFace, rules, dice);
  if (rules !== NO_RULES) markDroppedDice(dice, rules);

  let subtotal = 0;
  for (const die of dice) {
    if (die.status === 'counted') die.score = scoreValue(die.value, rules);
    subtotal += die.score * (group.sign ?? 1);
  }
  return { group, draws, dice, subtotal };
}

/** Evaluates one repetition of a valid pool on the draws from `provideDraw`. */
export function evaluatePool(pool: Pool, provideDraw: DrawProvider): RollResult {
  const groups = pool.groups.map((_, groupIndex) => evaluateGroup(pool, groupIndex, provideDraw));
  const total = groups.reduce((sum, { subtotal }) => sum + subtotal, pool.modifier);
  return { pool, groups, total };
}

/** Rolls one repetition of a valid pool. */
export function rollPool(pool: Pool, random: RandomSource): RollResult {
  return evaluatePool(pool, (sides) => drawDieValue(sides, random));
}
