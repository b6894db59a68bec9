import type { PresetContent } from '@/core';

export const STARTER_PRESETS: readonly PresetContent[] = [
  { name: 'Attack', formula: '1d20 + 5' },
  { name: 'Damage', formula: '1d8 + 3' },
  { name: 'Ability scores', formula: '6x 4d6kh3' },
  {
    name: 'Risky move',
    formula: '2d6 + 1',
    outcomes: [
      { min: 10, max: null, label: 'Success' },
      { min: 7, max: 9, label: 'Partial success' },
      { min: null, max: 6, label: 'Miss' },
    ],
  },
];
