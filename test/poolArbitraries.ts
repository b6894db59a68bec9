import fc from 'fast-check';

import {
  createGroup,
  findGroupError,
  findPoolError,
  FUDGE_DIE,
  mapExpression,
  MAX_MODIFIER,
  normalizePool,
  type Expression,
  type GroupRules,
  type Pool,
  type PoolGroup,
  type Selection,
} from '@/core';

/** Pass to `fc.assert`, so that every run checks the same cases. */
export const PROPERTY_OPTIONS = { seed: 2027, numRuns: 500 };

function createRulesArbitrary(sides: number, count: number): fc.Arbitrary<GroupRules> {
  const face = fc.integer({ min: 1, max: sides });
  const amount = fc.integer({ min: 1, max: count });
  const condition = fc.record({ operator: fc.constantFrom('>=', '<=', '='), value: face });
  return fc.record(
    {
      success: condition,
      doubleSuccess: condition,
      failure: condition,
      reroll: fc.record({ mode: fc.constantFrom('once', 'repeat'), condition }),
      minimum: face,
      explode: fc.record({
        mode: fc.constantFrom('separate', 'compound', 'once'),
        threshold: face,
      }),
      keepHighest: fc.option(amount, { nil: undefined, freq: 2 }),
      keepLowest: fc.option(amount, { nil: undefined, freq: 2 }),
      dropHighest: amount,
      dropLowest: amount,
    },
    { requiredKeys: [] },
  );
}

/** Adds each of `rules` that leaves the group valid. */
function addValidRules(group: PoolGroup, rules: GroupRules): PoolGroup {
  return Object.entries<unknown>({ ...rules }).reduce((current, [ruleName, rule]) => {
    const candidate = { ...current, rules: { ...current.rules, [ruleName]: rule } };
    return findGroupError(candidate) ? current : candidate;
  }, group);
}

/** Generates valid, normalized, non-empty pools that cover every rule. */
export function createPoolArbitrary({
  maxSides = 1000,
  maxCount = 12,
  maxGroupCount = 8,
  maxRepeatCount = 3,
} = {}): fc.Arbitrary<Pool> {
  const count = fc.integer({ min: 1, max: maxCount });
  const plainGroup = fc
    .tuple(fc.integer({ min: 2, max: maxSides }), count)
    .map(([sides, dieCount]) => createGroup({ sides }, dieCount));
  const ruledGroup = plainGroup.chain((group) =>
    createRulesArbitrary(group.sides, group.count).map((rules) => addValidRules(group, rules)),
  );
  const fudgeGroup = count.map((dieCount) => createGroup(FUDGE_DIE, dieCount));
  const signedGroup = fc
    .tuple(fc.oneof(plainGroup, { arbitrary: ruledGroup, weight: 4 }, fudgeGroup), fc.nat(3))
    .map(([group, signIndex]): PoolGroup => (signIndex === 3 ? { ...group, sign: -1 } : group));
  return fc
    .record({
      groups: fc.oneof(
        { arbitrary: fc.array(signedGroup, { minLength: 1, maxLength: maxGroupCount }), weight: 9 },
        fc.constant([createGroup({ sides: 20 }, 1)]),
      ),
      modifier: fc.integer({ min: -MAX_MODIFIER, max: MAX_MODIFIER }),
      d20Mode: fc.constantFrom('normal', 'advantage', 'disadvantage'),
      repeatCount: fc.integer({ min: 1, max: maxRepeatCount }),
    })
    .map(normalizePool)
    .filter((pool) => !findPoolError(pool));
}

const LEAF: Expression = { kind: 'group', groupIndex: 0 };
/** Marks a leaf whose group must have no keep, drop or success rule. */
const DICE_SET_LEAF: Expression = { kind: 'group', groupIndex: -1 };

/** Generates trees of at most `depth` levels above the leaves, whose indices are not yet assigned. */
function createTreeArbitrary(depth: number, allowsLabel = true): fc.Arbitrary<Expression> {
  if (depth === 0) return fc.constant(LEAF);
  const child = createTreeArbitrary(depth - 1, allowsLabel);
  const constant = fc.record({
    kind: fc.constant('constant'),
    value: fc.integer({ min: -9, max: 9 }),
  });
  const label = fc.constantFrom('fire', 'Fire', 'cold (2)', '火');
  const labelNode = (operand: fc.Arbitrary<Expression>) =>
    allowsLabel ? fc.record({ kind: fc.constant('label'), label, operand }) : operand;
  const operand = fc.oneof({ arbitrary: child, weight: 5 }, constant, labelNode(constant));
  const selection = fc.constantFrom<Selection>(
    { keepHighest: 1 },
    { keepHighest: 2 },
    { keepLowest: 1 },
    { dropLowest: 1 },
    { dropHighest: 1, dropLowest: 1 },
  );
  const lengths = { minLength: 2, maxLength: 3 };
  const diceSetMember = fc.oneof(fc.constant(DICE_SET_LEAF), labelNode(fc.constant(DICE_SET_LEAF)));
  return fc.oneof(
    fc.constant(LEAF),
    fc.record({
      kind: fc.constant('sum'),
      terms: fc.array(fc.record({ sign: fc.constantFrom(1, 1, -1), operand }), lengths),
    }),
    fc.record({
      kind: fc.constant('scale'),
      operand: child,
      operator: fc.constantFrom('*', '/'),
      factor: fc.integer({ min: 1, max: 5 }),
    }),
    labelNode(createTreeArbitrary(depth - 1, false)),
    fc.record({ kind: fc.constant('totalSet'), members: fc.array(operand, lengths), selection }),
    fc.record({
      kind: fc.constant('diceSet'),
      members: fc.array(diceSetMember, lengths),
      selection,
    }),
  );
}

/** Generates valid, normalized, non-empty pools with arithmetic, sets, labels and targets. */
export function createExpressionPoolArbitrary({
  maxSides = 20,
  maxCount = 4,
  maxGroupCount = 8,
  maxRepeatCount = 3,
} = {}): fc.Arbitrary<Pool> {
  const targetConstant = fc
    .integer({ min: -5, max: 30 })
    .map((value): Expression => ({ kind: 'constant', value }));
  const target = fc.record({
    comparison: fc.constantFrom('>=', '<='),
    expression: fc.oneof(targetConstant, createTreeArbitrary(1)),
  });
  return fc
    .tuple(
      createPoolArbitrary({ maxSides, maxCount, maxGroupCount: 3, maxRepeatCount }),
      createTreeArbitrary(3),
      fc.option(target, { nil: undefined, freq: 2 }),
    )
    .map(([basePool, tree, poolTarget]) => {
      const groups: PoolGroup[] = [];
      const assignGroup = (node: Expression): Expression => {
        if (node.kind !== 'group') return node;
        const group = basePool.groups[groups.length % basePool.groups.length];
        const { reroll, minimum, explode } = group.rules ?? {};
        groups.push(
          node === DICE_SET_LEAF ? { ...group, rules: { reroll, minimum, explode } } : group,
        );
        return { kind: 'group', groupIndex: groups.length - 1 };
      };
      return normalizePool({
        ...basePool,
        groups,
        expression: mapExpression(tree, assignGroup),
        target: poolTarget && {
          ...poolTarget,
          expression: mapExpression(poolTarget.expression, assignGroup),
        },
      });
    })
    .filter(
      (pool) =>
        pool.groups.length > 0 && pool.groups.length <= maxGroupCount && !findPoolError(pool),
    );
}
