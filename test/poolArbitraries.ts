import fc from 'fast-check';

import {
  createGroup,
  findGroupFault,
  findPoolFault,
  FUDGE_DIE,
  MAX_MODIFIER,
  normalizePool,
  type GroupRules,
  type Pool,
  type PoolGroup,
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
      failure: condition,
      reroll: fc.record({ mode: fc.constantFrom('once', 'repeat'), condition }),
      minimum: face,
      explode: fc.record({ mode: fc.constantFrom('separate', 'compound'), threshold: face }),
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
    return findGroupFault(candidate) ? current : candidate;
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
    .filter((pool) => !findPoolFault(pool));
}
