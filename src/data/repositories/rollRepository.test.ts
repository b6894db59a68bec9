import fc from 'fast-check';

import {
  createEntryRecord,
  createRollRecord,
  formatFormula,
  MAX_HISTORY_LENGTH,
  MAX_OUTCOME_LABEL_LENGTH,
  MAX_PRESET_NAME_LENGTH,
  replayRecord,
  rerollSelectedDice,
  rollPool,
  supportsPartialReroll,
  type RollRecord,
  type RollResult,
  type RollSource,
} from '@/core';
import { createTestDataLayer } from '@test/createTestDataLayer';
import backupFixture from '@test/fixtures/backupVersion1.json';
import plainRecords from '@test/fixtures/plainRecords.json';
import { MemoryStorage } from '@test/MemoryStorage';
import { parsePool } from '@test/parsePool';
import { createPoolArbitrary, PROPERTY_OPTIONS } from '@test/poolArbitraries';
import { SeededRandomSource } from '@test/randomSources';
import { createPlainRecord, getIds } from '@test/recordFactories';

import { MAX_ROW_BYTE_COUNT } from './repository';
import { decodeRollRecord, OPTIONAL_RECORD_GUARDS, rollRepository } from './rollRepository';

const OPTIONAL_RECORD_FIELDS = Object.keys(OPTIONAL_RECORD_GUARDS);

function storeAndLoadResult(result: RollResult): RollRecord {
  const json: unknown = JSON.parse(
    JSON.stringify(
      createRollRecord(result, { id: 'record', createdAt: '2027-01-01T00:00:00.000Z' }),
    ),
  );
  const record = decodeRollRecord(json);
  if (!record) throw new Error(`the record of "${formatFormula(result.pool)}" does not decode`);
  return record;
}

describe.each([
  ['the plain shape', plainRecords],
  ['every optional field', backupFixture.rolls],
])('stored records with %s', (_, fixtureRecords) => {
  test('open unchanged, and stay unchanged by the next write', async () => {
    const storage = new MemoryStorage({ rolls: fixtureRecords });
    const { stores, actions } = await createTestDataLayer({ storage });
    expect(stores.history.getValue()).toEqual(fixtureRecords);

    actions.rollQuickDie(6);
    await storage.waitUntilIdle();
    expect(storage.readJson('rolls')).toEqual([expect.anything(), ...fixtureRecords]);
  });

  test('replay to their formula and total', () => {
    const results = rollRepository.decode(fixtureRecords)?.map(replayRecord);
    expect(
      results?.map(({ pool, total }) => [formatFormula({ ...pool, repeatCount: 1 }), total]),
    ).toEqual(fixtureRecords.map(({ formula, total }) => [formula, total]));
  });
});

test('a roll without rules is stored in exactly the plain shape', async () => {
  const { actions, services } = await createTestDataLayer({ dieValues: [7, 18, 3, 5, 7] });
  actions.loadAndRollPool(parsePool('1d20 + 5 adv'));
  actions.loadAndRollPool(parsePool('2d6 + 1d8 + 2'));
  await services.storage.waitUntilIdle();
  const id: unknown = expect.any(String);
  const createdAt = services.getCurrentDate().toISOString();
  expect(services.storage.readJson('rolls')).toEqual(
    plainRecords.slice(0, 2).map((record) => ({ ...record, id, createdAt })),
  );
});

test('the longest valid formula opens again, and a longer one is refused before the roll', () => {
  const createFormula = (value: number) =>
    `-12d1000<=${value}f<=${value}ro<=${value}min100!!>=999dh10dl`.repeat(8) + '-999';
  const result = rollPool(parsePool(createFormula(99_999)), new SeededRandomSource(1));
  expect(replayRecord(storeAndLoadResult(result))).toEqual(result);
  expect(() => parsePool(createFormula(100_000))).toThrow('impossible-rule');
});

describe('for any valid pool', () => {
  const singlePool = createPoolArbitrary({ maxRepeatCount: 1 });

  test('storing and replaying a result returns it', () => {
    fc.assert(
      fc.property(singlePool, fc.integer(), (pool, seed) => {
        const result = rollPool(pool, new SeededRandomSource(seed));
        expect(replayRecord(storeAndLoadResult(result))).toEqual(result);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('storing and replaying a partial reroll returns it', () => {
    fc.assert(
      fc.property(singlePool.filter(supportsPartialReroll), fc.integer(), (pool, seed) => {
        const random = new SeededRandomSource(seed);
        const result = rerollSelectedDice(
          rollPool(pool, random),
          [{ groupIndex: 0, dieIndex: 0 }],
          random,
        );
        expect(replayRecord(storeAndLoadResult(result))).toEqual(result);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 100 },
    );
  });

  test('a restart and Re-roll each restore every rule', async () => {
    await fc.assert(
      fc.asyncProperty(createPoolArbitrary(), async (pool) => {
        const storage = new MemoryStorage();
        (await createTestDataLayer({ storage })).actions.loadAndRollPool(pool);
        await storage.waitUntilIdle();

        const { stores, actions } = await createTestDataLayer({ storage });
        expect(stores.pool.getState().pool).toEqual(pool);
        actions.clearPool();
        actions.rerollRecord(stores.history.getValue()[0]);
        expect(stores.pool.getState().pool).toEqual(pool);
        expect(stores.history.getValue()).toHaveLength(2 * (pool.repeatCount ?? 1));
      }),
      { ...PROPERTY_OPTIONS, numRuns: 150 },
    );
  });
});

describe('an invalid record affects no other', () => {
  const [first, last] = [createPlainRecord('first'), createPlainRecord('last')];
  const createRuledFields = (formula: string, draws: number[], sides = 6) => ({
    formula,
    groups: [{ sides, values: [4], draws }],
  });

  test.each<[string, object]>([
    ['a missing id', { id: undefined }],
    ['a repeated id', { id: 'first', total: 5 }],
    ['a date that is not ISO 8601', { createdAt: '01/02/2027' }],
    ['no groups', { groups: [] }],
    ['a value above the number of sides', { groups: [{ sides: 6, values: [7] }] }],
    ['101 dice', { groups: [{ sides: 6, values: Array(101).fill(1) }] }],
    ['a die with 1 side', { groups: [{ sides: 1, values: [1] }] }],
    ['invalid held indices', { groups: [{ sides: 6, values: [4], heldIndices: 'all' }] }],
    ['a modifier of 1000', { modifier: 1000 }],
    ['a total that is not the sum of its dice', { total: 5 }],
    ['a formula that is not that of its dice', { formula: '1d6 * 2' }],
    ['a total as text', { total: '4' }],
    ['advantage without a pair', { d20Mode: 'advantage' }],
    ['advantage on a D6', { d20Mode: 'advantage', d20Pair: [4, 2] }],
    ['draws with an unparsable formula', createRuledFields('2d6??', [4, 1])],
    ['too few draws', createRuledFields('2d6kh1', [4])],
    ['too many draws', createRuledFields('2d6kh1', [4, 1, 1])],
    ['draws that give another total', createRuledFields('2d6kh1', [4, 5])],
    ['draws of another die', createRuledFields('2d6kh1', [4, 1], 8)],
  ])('%s', (_, fields) => {
    const invalidRecord = { ...createPlainRecord('invalid'), ...fields };
    expect(rollRepository.decode([first, invalidRecord, last])).toEqual([first, last]);
  });

  test.each(OPTIONAL_RECORD_FIELDS)('an invalid %s leaves the rest of its record', (fieldName) => {
    expect(decodeRollRecord({ ...first, [fieldName]: 0.5 })).toEqual(first);
  });
});

describe('a full history of the largest records', () => {
  const joinGroups = (rules: string) =>
    [13, 13, 13, 13, 12, 12, 12, 12].map((count) => `- ${count}d1000${rules}`).join(' ') + ' - 999';
  const formulas = ['100d1000rr<=500!>=751', joinGroups('>=1000f<=1000rr<=500min750!>=751dh1dl1')];
  const name = '🎲'.repeat(MAX_PRESET_NAME_LENGTH);
  const label = '🐉'.repeat(MAX_OUTCOME_LABEL_LENGTH);

  /** Stores 500 rolls of a table with the longest name and label, and opens them again. */
  async function storeHistory(formula: string, source: RollSource = {}, notes: string[] = []) {
    const { stores, services } = await createTestDataLayer();
    const { storage, random, createId, getCurrentDate } = services;
    const pool = parsePool(formula);
    const records = Array.from({ length: MAX_HISTORY_LENGTH }, () =>
      createEntryRecord(
        {
          result: rollPool(pool, random),
          outcome: { total: -9_999_999, grade: 'critical', label, notes },
          source: { presetId: createId(), presetName: name, ...source },
        },
        { id: createId(), createdAt: getCurrentDate().toISOString() },
      ),
    );
    expect(await stores.history.updateValue(() => records)).toBe(true);
    expect(Buffer.byteLength(storage.items.get('rolls') ?? '')).toBeLessThanOrEqual(
      MAX_ROW_BYTE_COUNT,
    );
    const reopenedIds = getIds((await createTestDataLayer({ storage })).stores.history.getValue());
    expect(reopenedIds).toEqual(getIds(stores.history.getValue()));
    return { ids: getIds(records), reopenedIds };
  }

  test.each([0, 1])('fits its key whole, with formula %i', async (index) => {
    const { ids, reopenedIds } = await storeHistory(formulas[index]);
    expect(reopenedIds).toEqual(ids);
  });

  test('keeps its newest records when each also has 20 bonuses, rules and notes', async () => {
    const source = {
      stepName: name,
      bonusNames: Array<string>(20).fill(name),
      chosenRules: 'x'.repeat(1000),
    };
    const { ids, reopenedIds } = await storeHistory(formulas[1], source, [label]);
    expect(reopenedIds.length).toBeGreaterThan(200);
    expect(reopenedIds).toEqual(ids.slice(0, reopenedIds.length));
  });
});
