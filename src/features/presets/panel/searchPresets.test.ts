import type { Preset } from '@/core';

import { searchPresets } from './searchPresets';

const PRESETS: Preset[] = [
  {
    id: 'sword',
    name: 'Épée longue',
    formula: '1d20 + 7',
    steps: [{ name: 'Damage', formula: '1d8' }],
  },
  { id: 'fire', name: 'Fire (big)', formula: '8d6' },
];

it.each([
  ['  ', ['sword', 'fire']],
  ['EPEE', ['sword']],
  ['longue épée', ['sword']],
  ['1d20+7', ['sword']],
  ['damage', ['sword']],
  ['(big', ['fire']],
  ['fire d20', []],
])('finds the presets that match "%s"', (query, expectedIds) => {
  expect(searchPresets(PRESETS, query).map(({ id }) => id)).toEqual(expectedIds);
});
