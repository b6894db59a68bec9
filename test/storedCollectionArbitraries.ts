import fc from 'fast-check';

import {
  formatFormula,
  MAX_PRESET_NAME_LENGTH,
  MAX_STEP_COUNT,
  type PresetCollection,
} from '@/core';

import { createPoolArbitrary } from './poolArbitraries';

function createOptional<Value>(arbitrary: fc.Arbitrary<Value>) {
  return fc.option(arbitrary, { nil: undefined, freq: 2 });
}

const name = fc
  .string({ unit: 'binary', minLength: 1, maxLength: MAX_PRESET_NAME_LENGTH })
  .filter((text) => text.trim() !== '');
const variableName = fc.constantFrom('str', 'Level', 'größe', 'pool_2');
const flag = createOptional(fc.constant(true));

/** A formula or a rule can name a variable that its collection lacks, or that makes it invalid. */
const definitionFields = {
  name,
  formula: fc.oneof(
    createPoolArbitrary().map((pool) => formatFormula(pool)),
    fc.tuple(variableName, variableName).map(([count, constant]) => `(@${count})d6 + @${constant}`),
  ),
  outcomes: createOptional(
    fc
      .array(name, { minLength: 1, maxLength: 4 })
      .map((labels) => labels.map((label, index) => ({ min: index || null, max: index, label }))),
  ),
  outcomeRules: createOptional(variableName.map((variable) => `total >= @${variable}: Hit`)),
};

const step = fc.record({
  ...definitionFields,
  per: createOptional(fc.constantFrom('success', 'failure')),
  onCritical: createOptional(fc.constantFrom('doubleDice', 'doubleTotal')),
});

const presetContent = fc.record({
  ...definitionFields,
  color: createOptional(fc.constantFrom('red', 'unknown')),
  steps: createOptional(fc.array(step, { minLength: 1, maxLength: MAX_STEP_COUNT })),
});

const variable = fc.record({
  name: variableName,
  value: fc.integer({ min: -999, max: 999 }),
  isPrompted: flag,
});

const bonusContent = fc.record({
  name,
  formula: fc.constantFrom('+1d4', '-5', '2d8[radiant]', '+@str'),
  scope: fc.constantFrom('d20', 'other', 'all'),
  isPersistent: flag,
});

const collectionContent = fc.record({
  name,
  presets: fc.array(presetContent, { maxLength: 4 }),
  variables: createOptional(
    fc.uniqueArray(variable, { minLength: 1, selector: (item) => item.name }),
  ),
  bonuses: createOptional(fc.array(bonusContent, { minLength: 1, maxLength: 3 })),
});

function assignIds<Item>(items: readonly Item[], idPrefix: string) {
  return items.map((item, index) => ({ ...item, id: `${idPrefix}-${index}` }));
}

/** Collections with every stored field, whether or not their rolls resolve. */
export const collectionsArbitrary: fc.Arbitrary<PresetCollection[]> = fc
  .array(collectionContent, { minLength: 1, maxLength: 3 })
  .map((contents) =>
    assignIds(contents, 'bag').map((collection) => ({
      ...collection,
      presets: assignIds(collection.presets, `${collection.id}-preset`),
      bonuses: collection.bonuses && assignIds(collection.bonuses, `${collection.id}-bonus`),
    })),
  );
