import { drawGroup, dropDice, isCounted, type DrawProvider } from './drawGroup';
import { applyScaling, computeMargin, getLeafGroupIndex, listChildren } from './expression';
import { isSameLabel } from './groupInfo';
import { applyD20Mode } from './rules';
import { createDieSampler, type RandomSource } from './sampling';
import { listDroppedItems } from './selection';
import type {
  DieResult,
  Expression,
  GroupResult,
  LabelSubtotal,
  Pool,
  RollResult,
  SetExpression,
} from './types';

/** A result under construction. */
interface Evaluation extends RollResult {
  droppedMembers: Expression[];
}

function addSubtotal(subtotals: LabelSubtotal[], label: string, value: number): void {
  for (let index = subtotals.length - 1; index >= 0; index--) {
    if (!isSameLabel(subtotals[index].label, label)) continue;
    subtotals[index].total += value;
    return;
  }
  // Adding 0 maps -0 to 0.
  subtotals.push({ label, total: value + 0 });
}

/** Drops the dice that a `diceSet` discards. Otherwise as `evaluateNode`. */
function evaluateDiceSet(
  { members, selection }: SetExpression,
  { groups }: Evaluation,
  subtotals: LabelSubtotal[],
  sign: number,
): number {
  // The members are consecutive groups.
  const startIndex = getLeafGroupIndex(members[0]);
  const memberCount = members.length;
  const countedDice: DieResult[] = [];
  for (let index = 0; index < memberCount; index++) {
    const { group, dice } = groups[startIndex + index];
    countedDice.push(...(group.rules?.reroll ? dice.filter(isCounted) : dice));
  }
  dropDice(listDroppedItems(countedDice, selection));

  let sum = 0;
  for (let index = 0; index < memberCount; index++) {
    const member = members[index];
    const result = groups[startIndex + index];
    const { dice } = result;
    let value = 0;
    for (let dieIndex = dice.length - 1; dieIndex >= 0; dieIndex--) value += dice[dieIndex].score;
    result.subtotal = result.group.sign ? 0 - value : value;
    if (member.kind === 'label') addSubtotal(subtotals, member.label, sign * value);
    sum += value;
  }
  return sum;
}

/** Drops every die in `node`. */
function dropGroups(node: Expression, groups: readonly GroupResult[]): void {
  const { kind } = node;
  if (kind === 'group') {
    const result = groups[node.groupIndex];
    dropDice(result.dice);
    result.subtotal = 0;
  } else if (kind === 'sum') {
    const { terms } = node;
    for (let index = terms.length - 1; index >= 0; index--)
      dropGroups(terms[index].operand, groups);
  } else if (kind !== 'constant') {
    for (const child of listChildren(node)) dropGroups(child, groups);
  }
}

/** Drops the members that a `totalSet` discards, with their dice. Otherwise as `evaluateNode`. */
function evaluateTotalSet(
  { members, selection }: SetExpression,
  evaluation: Evaluation,
  subtotals: LabelSubtotal[],
  sign: number,
): number {
  const memberCount = members.length;
  const items = new Array<{ member: Expression; value: number; shares: LabelSubtotal[] }>(
    memberCount,
  );
  let sum = 0;
  let hasShares = false;
  for (let index = 0; index < memberCount; index++) {
    const member = members[index];
    const shares: LabelSubtotal[] = [];
    const value = evaluateNode(member, evaluation, shares, sign);
    items[index] = { member, value, shares };
    sum += value;
    hasShares ||= shares.length > 0;
  }
  const droppedItems = listDroppedItems(items, selection);
  for (let index = 0; index < droppedItems.length; index++) {
    const { member, value } = droppedItems[index];
    sum -= value;
    evaluation.droppedMembers.push(member);
    dropGroups(member, evaluation.groups);
  }
  if (!hasShares) return sum;
  for (const item of items) {
    for (const { label, total } of item.shares)
      addSubtotal(subtotals, label, droppedItems.includes(item) ? 0 : total);
  }
  return sum;
}

/**
 * Returns the value of `node` and applies the selection of each set in it. Adds `sign` times the
 * share of each label to `subtotals`.
 */
function evaluateNode(
  node: Expression,
  evaluation: Evaluation,
  subtotals: LabelSubtotal[],
  sign: number,
): number {
  switch (node.kind) {
    case 'group': {
      const { group, subtotal } = evaluation.groups[node.groupIndex];
      return group.sign ? 0 - subtotal : subtotal;
    }
    case 'constant':
      return node.value;
    case 'label': {
      const value = evaluateNode(node.operand, evaluation, subtotals, sign);
      addSubtotal(subtotals, node.label, sign * value);
      return value;
    }
    case 'sum': {
      const { terms } = node;
      let sum = 0;
      for (let index = 0; index < terms.length; index++) {
        const { sign: termSign, operand } = terms[index];
        sum += termSign * evaluateNode(operand, evaluation, subtotals, sign * termSign);
      }
      return sum;
    }
    case 'scale': {
      const shares: LabelSubtotal[] = [];
      const value = evaluateNode(node.operand, evaluation, shares, 1);
      for (let index = 0; index < shares.length; index++)
        addSubtotal(subtotals, shares[index].label, sign * applyScaling(shares[index].total, node));
      return applyScaling(value, node);
    }
    case 'totalSet':
      return evaluateTotalSet(node, evaluation, subtotals, sign);
    case 'diceSet':
      return evaluateDiceSet(node, evaluation, subtotals, sign);
  }
}

/** Evaluates one repetition of a valid pool on the draws from `provideDraw`. */
export function evaluatePool(pool: Pool, provideDraw: DrawProvider): RollResult {
  const { groups: poolGroups, modifier, d20Mode, expression, target } = pool;
  const groupCount = poolGroups.length;
  const groups = new Array<GroupResult>(groupCount);
  let total = modifier;
  for (let index = 0; index < groupCount; index++) {
    const group = poolGroups[index];
    const groupResult =
      d20Mode === 'normal' || index > 0
        ? drawGroup(group, index, provideDraw)
        : { ...drawGroup(applyD20Mode(group, d20Mode), index, provideDraw), group };
    groups[index] = groupResult;
    total += groupResult.subtotal;
  }

  const subtotals: LabelSubtotal[] = [];
  const droppedMembers: Expression[] = [];
  const result: Evaluation = { pool, groups, total, subtotals, droppedMembers };
  if (expression) result.total = evaluateNode(expression, result, subtotals, 1) + modifier;
  if (target) {
    result.targetTotal = evaluateNode(target.expression, result, subtotals, 1);
    result.margin = computeMargin(result.total, result.targetTotal, target.comparison);
  }
  return result;
}

/** Rolls one repetition of a valid pool. */
export function rollPool(pool: Pool, random: RandomSource): RollResult {
  return evaluatePool(pool, createDieSampler(random));
}
