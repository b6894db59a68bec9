import {
  applyMinimum,
  getExplosionLimit,
  getFaceValue,
  meetsCondition,
  NO_RULES,
  scoreValue,
  triggersExplosion,
} from './rules';
import type { DieResult, GroupResult, PoolGroup } from './types';

/** Supplies the raw draw, in [1, sides], at `drawIndex` of the group at `groupIndex`. */
export type DrawProvider = (sides: number, groupIndex: number, drawIndex: number) => number;

/**
 * Draws the dice of `group`, with their rerolls and explosions, before its sign and its keep and
 * drop rules. The loop skips the calls for absent rules, since calls dominate in an interpreter.
 */
export function drawGroup(
  group: PoolGroup,
  groupIndex: number,
  provideDraw: DrawProvider,
): GroupResult {
  const { count, sides, isFudge, rules = NO_RULES } = group;
  const { reroll, minimum, explode, success } = rules;
  const explosionLimit = getExplosionLimit(rules);
  const draws = new Array<number>(count);
  const dice = new Array<DieResult>(count);
  let dieCount = 0;
  let die: DieResult | undefined;
  let scoreSum = 0;
  let explosionCount = 0;
  let canReroll = true;

  for (let drawIndex = 0, completedCount = 0; completedCount < count; drawIndex++) {
    const draw = provideDraw(sides, groupIndex, drawIndex);
    draws[drawIndex] = draw;
    const face = isFudge ? getFaceValue(draw, group) : draw;
    const isExtra = explosionCount > 0;
    if (reroll && canReroll && meetsCondition(face, reroll.condition)) {
      dice[dieCount++] = { value: face, status: 'rerolled', score: 0, isExtra };
      canReroll = reroll.mode === 'repeat';
      continue;
    }
    canReroll = true;

    const value = minimum ? applyMinimum(face, rules) : face;
    if (isExtra && die && explode?.mode === 'compound') {
      die.faces = [...(die.faces ?? [die.value]), face];
      die.value += value;
      scoreSum -= die.score;
    } else {
      die = { value, status: 'counted', score: 0, isExtra };
      if (value !== face) die.faces = [face];
      dice[dieCount++] = die;
    }
    die.score = success ? scoreValue(die.value, rules) : die.value;
    scoreSum += die.score;

    if (explosionCount < explosionLimit && triggersExplosion(value, rules)) {
      explosionCount++;
    } else {
      explosionCount = 0;
      completedCount++;
    }
  }
  return { group, draws, dice, subtotal: scoreSum };
}
