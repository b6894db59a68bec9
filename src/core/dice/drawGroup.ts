import {
  applyMinimum,
  getExplosionLimit,
  getFaceValue,
  hasSelectionRule,
  meetsCondition,
  scoreValue,
  triggersExplosion,
} from './rules';
import { listDroppedItems } from './selection';
import type { DieResult, GroupResult, GroupRules, PoolGroup } from './types';

/** Supplies the raw draw, in [1, sides], at `drawIndex` of the group at `groupIndex`. */
export type DrawProvider = (sides: number, groupIndex: number, drawIndex: number) => number;

/** Lists the dice that a keep or drop rule chooses among. No die may be dropped yet. */
export function listCountedDice({ group, dice }: GroupResult): readonly DieResult[] {
  return group.rules?.reroll ? dice.filter((die) => die.status === 'counted') : dice;
}

/** Drops those of `dice` that are counted, and returns the sum of their previous scores. */
export function dropDice(dice: readonly DieResult[]): number {
  let scoreSum = 0;
  for (let index = dice.length - 1; index >= 0; index--) {
    const die = dice[index];
    scoreSum += die.score;
    die.score = 0;
    if (die.status === 'counted') die.status = 'dropped';
  }
  return scoreSum;
}

/** Draws a group in which each die is one draw. */
function drawPlainDice(
  group: PoolGroup,
  groupIndex: number,
  provideDraw: DrawProvider,
): GroupResult {
  const { count, sides, isFudge, rules } = group;
  const scoresByValue = rules?.success && new Array<number | undefined>(sides + 1);
  const draws = new Array<number>(count);
  const dice = new Array<DieResult>(count);
  let subtotal = 0;
  for (let index = 0; index < count; index++) {
    let value = provideDraw(sides, groupIndex, index);
    draws[index] = value;
    if (isFudge) value = getFaceValue(value, group);
    const score = scoresByValue ? (scoresByValue[value] ??= scoreValue(value, rules)) : value;
    dice[index] = { value, status: 'counted', score, isExtra: false };
    subtotal += score;
  }
  return { group, draws, dice, subtotal };
}

/** Draws a group whose `rules` reroll, raise or explode its dice. */
function drawModifiedDice(
  group: PoolGroup,
  groupIndex: number,
  provideDraw: DrawProvider,
  rules: GroupRules,
): GroupResult {
  const { count, sides } = group;
  const { reroll, minimum, explode, success } = rules;
  const draws = new Array<number>(count);
  const dice = new Array<DieResult>(count);
  let dieCount = 0;
  let die: DieResult | undefined;
  let subtotal = 0;
  let explosionCount = 0;
  let canReroll = true;

  for (let drawIndex = 0, drawCount = count; drawIndex < drawCount; drawIndex++) {
    const face = provideDraw(sides, groupIndex, drawIndex);
    draws[drawIndex] = face;
    const isExtra = explosionCount > 0;
    if (reroll) {
      if (canReroll && meetsCondition(face, reroll.condition)) {
        dice[dieCount++] = { value: face, status: 'rerolled', score: 0, isExtra };
        canReroll = reroll.mode === 'repeat';
        drawCount++;
        continue;
      }
      canReroll = true;
    }

    const value = minimum ? applyMinimum(face, rules) : face;
    if (isExtra && die && explode?.mode === 'compound') {
      subtotal -= die.score;
      die.faces = [...(die.faces ?? [die.value]), face];
      die.value += value;
      die.score = scoreValue(die.value, rules);
      subtotal += die.score;
    } else {
      const score = success ? scoreValue(value, rules) : value;
      die = { value, status: 'counted', score, isExtra };
      if (value !== face) die.faces = [face];
      dice[dieCount++] = die;
      subtotal += score;
    }

    if (explode && triggersExplosion(value, rules) && explosionCount < getExplosionLimit(rules)) {
      explosionCount++;
      drawCount++;
    } else {
      explosionCount = 0;
    }
  }
  return { group, draws, dice, subtotal };
}

/** Draws the dice of `group`, and applies its rules and its sign. */
export function drawGroup(
  group: PoolGroup,
  groupIndex: number,
  provideDraw: DrawProvider,
): GroupResult {
  const { rules, sign } = group;
  const result =
    rules && (rules.explode || rules.reroll || rules.minimum)
      ? drawModifiedDice(group, groupIndex, provideDraw, rules)
      : drawPlainDice(group, groupIndex, provideDraw);
  if (rules && hasSelectionRule(rules))
    result.subtotal -= dropDice(listDroppedItems(listCountedDice(result), rules));
  if (sign) result.subtotal = 0 - result.subtotal;
  return result;
}
