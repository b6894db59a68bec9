import { MAX_PRESET_BYTE_COUNT } from '@/core';

import { decodePreset, exceedsPresetStorageLimit, presetRepository } from './presetRepository';

const HIT = { min: 15, max: null, label: 'Hit' };
const ATTACK = { id: 'attack', name: '🎲'.repeat(32), formula: '1d20 + 7', outcomes: [HIT] };

test('decodePreset keeps the known fields only', () => {
  expect(decodePreset({ ...ATTACK, extra: 1, outcomes: [{ ...HIT, extra: 1 }] })).toEqual(ATTACK);
  expect(decodePreset({ ...ATTACK, outcomes: [] })).not.toHaveProperty('outcomes');
});

test.each([
  { name: ' ' },
  { name: 'x'.repeat(33) },
  { formula: '101d6' },
  { outcomes: 'Hit' },
  { outcomes: [HIT, { ...HIT, min: 20 }] },
  { outcomes: [{ ...HIT, min: null }] },
  { outcomes: [{ ...HIT, min: 1.5 }] },
  { outcomes: [{ ...HIT, min: '15' }] },
  { outcomes: [{ ...HIT, max: 14 }] },
])('an invalid preset with %j affects no other', (changes) => {
  const collection = { id: 'game', name: 'Game' };
  const json = [null, { ...collection, presets: [{ ...ATTACK, id: 'bad', ...changes }, ATTACK] }];
  expect(presetRepository.decode(json)).toEqual([{ ...collection, presets: [ATTACK] }]);
});

test('a preset that names variables decodes without their values', () => {
  const preset = {
    ...ATTACK,
    formula: '(@level / 2)d6',
    outcomeRules: 'total >= @dc: Hit',
    steps: [{ name: 'Damage', formula: '1d8 + @missing' }],
  };
  expect(decodePreset(preset)).toEqual(preset);
});

test('the storage limit counts UTF-8 bytes', () => {
  const createCollections = (character: string) => [
    { id: 'game', name: character.repeat(500_000), presets: [] },
  ];
  expect(exceedsPresetStorageLimit(createCollections('é'))).toBe(false);
  expect(exceedsPresetStorageLimit(createCollections('狼'))).toBe(true);
});

test('the storage limit is exact to the byte', () => {
  const createCollections = (paddingLength: number) => [
    { id: 'a', name: '狼', presets: [ATTACK, ATTACK], variables: [{ name: 'str', value: 3 }] },
    { id: 'b', name: 'x'.repeat(paddingLength), presets: [], bonuses: undefined },
  ];
  const freeByteCount =
    MAX_PRESET_BYTE_COUNT - Buffer.byteLength(JSON.stringify(createCollections(0)));
  expect(exceedsPresetStorageLimit(createCollections(freeByteCount))).toBe(false);
  expect(exceedsPresetStorageLimit(createCollections(freeByteCount + 1))).toBe(true);
});

test('the storage limit serializes no preset again after a variable changes', () => {
  const toJSON = jest.fn(() => ATTACK);
  const presets = [{ ...ATTACK, toJSON }];
  for (const value of [1, 2, 3]) {
    exceedsPresetStorageLimit([
      { id: 'a', name: 'Bag', presets, variables: [{ name: 'str', value }] },
    ]);
  }
  expect(toJSON).toHaveBeenCalledTimes(1);
});
