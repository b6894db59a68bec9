import { drawGroup, type DrawProvider } from './drawGroup';
import { applyScaling, compilePool, computeMargin, listGroupIndices } from './expression';
import { isSameLabel, listLabels } from './groupInfo';
import { hasSelectionRule } from './rules';
import { createDieSampler, type RandomSource } from './sampling';
import { listDroppedItems } from './selection';
import type {
  DieResult,
  Expression,
  GroupResult,
  Pool,
  RollResult,
  Selection,
  SetExpression,
} from './types';

/** The state of one evaluation. Until it ends, each group's `subtotal` is unsigned. */
interface Evaluation {
  groups: GroupResult[];
  droppedMembers: Expression[];
}

/** Drops the dice of `groups` that `selection` discards, or all of them without a `selection`. */
function dropDice(groups: readonly GroupResult[], selection?: Selection): void {
  const countedDice: DieResult[] = [];
  for (let groupIndex = 0; groupIndex < groups.length; groupIndex++) {
    const { dice } = groups[groupIndex];
    for (let index = 0; index < dice.length; index++) {
      if (dice[index].status === 'counted') countedDice.push(dice[index]);
    }
  }
  const droppedDice = selection ? listDroppedItems(countedDice, selection) : countedDice;
  for (let index = 0; index < droppedDice.length; index++) {
    droppedDice[index].status = 'dropped';
    droppedDice[index].score = 0;
  }
  for (let groupIndex = 0; groupIndex < groups.length; groupIndex++) {
    const { dice } = groups[groupIndex];
    let subtotal = 0;
    for (let index = 0; index < dice.length; index++) subtotal += dice[index].score;
    groups[groupIndex].subtotal = subtotal;
  }
}

/** Applies the selection of `set`, whose members are already evaluated to `values`. */
function applySetSelection(
  set: SetExpression,
  values: readonly number[],
  evaluation: Evaluation,
): void {
  const listGroups = (node: Expression) =>
    listGroupIndices(node).map((groupIndex) => evaluation.groups[groupIndex]);
  if (set.kind === 'diceSet') {
    dropDice(listGroups(set), set.selection);
    return;
  }
  const items = set.members.map((member, index) => ({ member, value: values[index] }));
  for (const { member } of listDroppedItems(items, set.selection)) {
    evaluation.droppedMembers.push(member);
    dropDice(listGroups(member));
  }
}

/**
 * Returns the value of `node`, with each dropped member as 0.
 *
 * @param label When not null, every term without this label is 0 too.
 * @param selects True to apply the selection of each set, which must happen exactly once.
 */
function computeValue(
  node: Expression,
  evaluation: Evaluation,
  label: string | null,
  selects: boolean,
): number {
  switch (node.kind) {
    case 'group':
      return label === null ? evaluation.groups[node.groupIndex].subtotal : 0;
    case 'constant':
      return label === null ? node.value : 0;
    case 'sum': {
      let sum = 0;
      for (let index = 0; index < node.terms.length; index++) {
        const { sign, operand } = node.terms[index];
        sum += sign * computeValue(operand, evaluation, label, selects);
      }
      return sum;
    }
    case 'scale':
      return applyScaling(computeValue(node.operand, evaluation, label, selects), node);
    case 'label':
      return computeValue(
        node.operand,
        evaluation,
        label === null || isSameLabel(label, node.label) ? null : label,
        selects,
      );
    default: {
      if (selects) {
        const values = node.members.map((member) => computeValue(member, evaluation, null, true));
        applySetSelection(node, values, evaluation);
      }
      let sum = 0;
      for (let index = 0; index < node.members.length; index++) {
        const member = node.members[index];
        if (!evaluation.droppedMembers.includes(member))
          sum += computeValue(member, evaluation, label, false);
      }
      return sum;
    }
  }
}

/** Evaluates one repetition of a valid pool on the draws from `provideDraw`. */
export function evaluatePool(pool: Pool, provideDraw: DrawProvider): RollResult {
  const { groups: compiledGroups, total, target } = compilePool(pool);
  const groups = new Array<GroupResult>(compiledGroups.length);
  for (let groupIndex = 0; groupIndex < compiledGroups.length; groupIndex++) {
    const { rules } = compiledGroups[groupIndex];
    const group = drawGroup(compiledGroups[groupIndex], groupIndex, provideDraw);
    if (rules && hasSelectionRule(rules)) dropDice([group], rules);
    groups[groupIndex] = group;
  }

  const result: RollResult & Evaluation = {
    pool,
    groups,
    total: 0,
    subtotals: [],
    droppedMembers: [],
  };
  result.total = computeValue(total, result, null, true);
  if (target) {
    result.targetTotal = computeValue(target.expression, result, null, true);
    result.margin = computeMargin(result.total, result.targetTotal, target.comparison);
  }
  if (pool.expression || (target && target.expression.kind !== 'constant')) {
    result.subtotals = listLabels(pool).map((label) => ({
      label,
      total:
        computeValue(total, result, label, false) +
        (target ? computeValue(target.expression, result, label, false) : 0),
    }));
  }

  for (let groupIndex = 0; groupIndex < groups.length; groupIndex++) {
    const groupResult = groups[groupIndex];
    groupResult.group = pool.groups[groupIndex];
    if (groupResult.group.sign) groupResult.subtotal = 0 - groupResult.subtotal;
  }
  return result;
}

/** Rolls one repetition of a valid pool. */
export function rollPool(pool: Pool, random: RandomSource): RollResult {
  return evaluatePool(pool, createDieSampler(random));
}
