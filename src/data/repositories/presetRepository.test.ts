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
