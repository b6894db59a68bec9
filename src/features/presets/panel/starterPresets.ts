import type { PresetContent } from '@/core';

const STARTER_PRESETS: readonly PresetContent[] = [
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

function matchesStarter(preset: PresetContent, starter: PresetContent): boolean {
  return preset.name === starter.name && preset.formula === starter.formula;
}

/** Returns the starters that `presets` lacks, or none once it holds any other preset. */
export function listOfferedStarters(presets: readonly PresetContent[]): PresetContent[] {
  const hasOnlyStarters = presets.every((preset) =>
    STARTER_PRESETS.some((starter) => matchesStarter(preset, starter)),
  );
  if (!hasOnlyStarters) return [];
  return STARTER_PRESETS.filter(
    (starter) => !presets.some((preset) => matchesStarter(preset, starter)),
  );
}
