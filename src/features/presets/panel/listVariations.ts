import type { IconName } from '@/components';
import { createD20Variation, doublePoolDice, type D20Mode, type Pool } from '@/core';
import type { PresetReference } from '@/data';

interface Variation {
  label: string;
  icon: IconName;
  pool: Pool;
  presetReference: PresetReference;
}

const D20_VARIATIONS: readonly (Pick<Variation, 'label' | 'icon'> & { d20Mode: D20Mode })[] = [
  { d20Mode: 'normal', label: 'Roll normally', icon: 'remove-circle-outline' },
  { d20Mode: 'advantage', label: 'Roll with advantage', icon: 'arrow-up-circle-outline' },
  { d20Mode: 'disadvantage', label: 'Roll with disadvantage', icon: 'arrow-down-circle-outline' },
];

/** Returns the variations that apply to `basePool`. A pool may exceed the dice limit. */
export function listVariations(basePool: Pool, preset: PresetReference): Variation[] {
  const d20Variations = D20_VARIATIONS.flatMap(({ d20Mode, ...variation }) => {
    const pool = d20Mode === basePool.d20Mode ? null : createD20Variation(basePool, d20Mode);
    return pool ? [{ ...variation, pool, presetReference: preset }] : [];
  });
  return [
    ...d20Variations,
    {
      label: 'Roll with doubled dice',
      icon: 'flash-outline',
      pool: doublePoolDice(basePool),
      // The outcomes are omitted, because their ranges describe the totals of `basePool`.
      presetReference: { id: preset.id, name: `${preset.name} · doubled` },
    },
  ];
}
