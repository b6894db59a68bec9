import fc from 'fast-check';

import { parsePool } from '@test/parsePool';
import { createExpressionPoolArbitrary, PROPERTY_OPTIONS } from '@test/poolArbitraries';

import { decodePool } from './decodePool';

const VERSION_1_POOL = {
  groups: [
    { dieId: 'std-6', sides: 6, count: 4, rules: { keepHighest: 3 } },
    { dieId: 'std-4', sides: 4, count: 1, sign: -1 },
  ],
  modifier: 2,
  d20Mode: 'normal',
  repeatCount: 6,
};
const [FIRST_LEAF, SECOND_LEAF] = [0, 1].map((groupIndex) => ({ kind: 'group', groupIndex }));
const SUM = {
  kind: 'sum',
  terms: [FIRST_LEAF, SECOND_LEAF].map((operand) => ({ sign: 1, operand })),
};

it('decodes a version-1 pool', () => {
  expect(decodePool(VERSION_1_POOL)).toStrictEqual(parsePool('6x 4d6kh3 - 1d4 + 2'));
});

it('decodes every valid expression unchanged', () => {
  fc.assert(
    fc.property(createExpressionPoolArbitrary(), (pool) => {
      expect(decodePool(JSON.parse(JSON.stringify(pool)))).toEqual(pool);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 200 },
  );
});

it.each([
  ['a group without a leaf', { expression: FIRST_LEAF }],
  ['a group in both trees', { target: { comparison: '>=', expression: SECOND_LEAF } }],
  ['an unknown kind of node', { expression: { kind: 'power', operand: SUM } }],
  ['a divisor of 0', { expression: { kind: 'scale', operand: SUM, operator: '/', factor: 0 } }],
  ['a label with a bracket', { expression: { kind: 'label', operand: SUM, label: 'a]' } }],
])('refuses %s', (_description, fields) => {
  expect(decodePool({ ...VERSION_1_POOL, ...fields })).toBeNull();
});
