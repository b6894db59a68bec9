import type { PresetContent } from '@/core';

import { listVariations } from './listVariations';

const D20_LABELS = ['Roll with advantage', 'Roll with disadvantage'];

it.each<[string, Omit<PresetContent, 'name'>, string[]]>([
  ['a D20 check', { formula: '1d20 + 1d4 + 7' }, D20_LABELS],
  [
    'a check with advantage',
    { formula: '1d20 (adv)' },
    ['Roll normally', 'Roll with disadvantage'],
  ],
  ['damage', { formula: '2d6 + 3' }, ['Roll with doubled dice']],
  ['a random table', { formula: '1d6', outcomes: [{ min: 1, max: 6, label: 'Rain' }] }, []],
  [
    'an attack with steps',
    {
      formula: '1d20',
      steps: [
        { name: 'Damage', formula: '1d8', onCritical: 'doubleTotal' },
        { name: 'Trip', formula: '1d20' },
      ],
    },
    [...D20_LABELS, 'Roll Damage', 'Roll Damage with a doubled total', 'Roll Trip'],
  ],
  [
    'an invalid roll with a valid step',
    { formula: '1d20 + @missing', steps: [{ name: 'Trip', formula: '1d20' }] },
    ['Roll Trip'],
  ],
])('lists the variations of %s', (name, content, expectedLabels) => {
  const preset = { id: 'preset', name, ...content };
  const variations = listVariations({ id: 'game', name: 'Game', presets: [preset] }, preset);
  expect(variations.map(({ label }) => label)).toEqual(expectedLabels);
});
