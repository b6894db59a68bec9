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

export function isCounted(die: DieResult): boolean {
  return die.status === 'counted';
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

/** Raises each counted die to the minimum, and adds each compounding draw to the die before it. */
function adjustValues(result: GroupResult, rules: GroupRules): void {
  const { dice } = result;
  const { minimum, explode } = rules;
  const isCompound = explode?.mode === 'compound';
  const adjustedDice: DieResult[] = [];
  let startingDie = dice[0];
  for (let index = 0; index < dice.length; index++) {
    const die = dice[index];
    if (die.status === 'rerolled') {
      adjustedDice.push(die);
      continue;
    }
    const face = die.value;
    const value = minimum ? applyMinimum(face, rules) : face;
    if (isCompound && die.isExtra) {
      startingDie.faces = [...(startingDie.faces ?? [startingDie.value]), face];
      startingDie.value += value;
      startingDie.score += die.score;
    } else {
      startingDie = die;
      adjustedDice.push(die);
      if (value === face) continue;
      die.faces = [face];
      die.value = value;
    }
    const score = scoreValue(startingDie.value, rules);
    result.subtotal += score - startingDie.score;
    startingDie.score = score;
  }
  result.dice = adjustedDice;
}

/** Draws the dice of `group`, and applies its rules and its sign. */
export function drawGroup(
  group: PoolGroup,
  groupIndex: number,
  provideDraw: DrawProvider,
): GroupResult {
  const { count, sides, isFudge, rules } = group;
  const reroll = rules && rules.reroll;
  const explode = rules && rules.explode;
  const scoresByValue = rules && rules.success && new Array<number | undefined>(sides + 1);
  const draws = new Array<number>(count);
  const dice = new Array<DieResult>(count);
  let subtotal = 0;
  let explosionCount = 0;
  let canReroll = true;

  for (let index = 0, drawCount = count; index < drawCount; index++) {
    let value = provideDraw(sides, groupIndex, index);
    draws[index] = value;
    if (reroll) {
      if (canReroll && meetsCondition(value, reroll.condition)) {
        dice[index] = { value, status: 'rerolled', score: 0, isExtra: explosionCount > 0 };
        canReroll = reroll.mode === 'repeat';
        drawCount++;
        continue;
      }
      canReroll = true;
    }
    if (isFudge) value = getFaceValue(value, group);
    const score = scoresByValue
      ? (scoresByValue[value] ?? (scoresByValue[value] = scoreValue(value, rules)))
      : value;
    dice[index] = { value, status: 'counted', score, isExtra: false };
    subtotal += score;
    if (explode) {
      if (explosionCount) dice[index].isExtra = true;
      // A valid minimum is below the threshold, so it causes no explosion.
      if (triggersExplosion(value, rules) && explosionCount < getExplosionLimit(rules)) {
        explosionCount++;
        drawCount++;
      } else {
        explosionCount = 0;
      }
    }
  }

  const result = { group, draws, dice, subtotal };
  if (rules) {
    if (rules.minimum || explode?.mode === 'compound') adjustValues(result, rules);
    if (hasSelectionRule(rules)) {
      const countedDice = reroll ? result.dice.filter(isCounted) : result.dice;
      result.subtotal -= dropDice(listDroppedItems(countedDice, rules));
    }
  }
  if (group.sign) result.subtotal = 0 - result.subtotal;
  return result;
}
