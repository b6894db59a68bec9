import type { PresetContent } from '@/core';
import { getRuleSet } from '@/core/outcomes/ruleSets';

import { createTemplate } from './createTemplate';

const ABILITY_NAMES = [
  'Strength',
  'Dexterity',
  'Constitution',
  'Intelligence',
  'Wisdom',
  'Charisma',
];

function createAttack(name: string, formula: string, damageFormula: string): PresetContent {
  return {
    name,
    formula,
    color: 'red',
    outcomeRules: getRuleSet('attack').text,
    steps: [{ name: 'Damage', formula: damageFormula, onCritical: 'doubleDice' }],
  };
}

export const ADVENTURER_TEMPLATE = createTemplate({
  id: 'adventurer',
  name: 'D20 adventurer',
  description: 'Attacks that lead to damage, six abilities and common spells.',
  values: { level: 1, str: 3, dex: 2, con: 2, int: 0, wis: 1, cha: 0, prof: 2, spell: 1 },
  bonuses: [
    { name: 'Blessed', formula: '+1d4', scope: 'd20', isPersistent: true },
    { name: 'Smite', formula: '+2d8[radiant]', scope: 'other' },
    { name: 'Sneak', formula: '+((@level + 1) / 2)d6[sneak]', scope: 'other' },
    { name: 'Rage', formula: '+2', scope: 'other', isPersistent: true },
  ],
  presets: [
    createAttack('Longsword', '1d20 + @str + @prof', '(1d8 + @str)[slashing]'),
    createAttack('Shortbow', '1d20 + @dex + @prof', '(1d6 + @dex)[piercing]'),
    createAttack('Spell attack', '1d20 + @spell + @prof', '((@level + 7) / 6)d10[fire]'),
    { name: 'Initiative', formula: '1d20 + @dex', color: 'orange' },
    { name: 'Perception', formula: '1d20 + @wis + @prof', color: 'teal' },
    { name: 'Healing', formula: '2d4 + 2', color: 'green' },
    ...ABILITY_NAMES.map((name) => ({
      name,
      formula: `1d20 + @${name.slice(0, 3).toLowerCase()}`,
      color: 'blue',
    })),
    { name: 'Athletics', formula: '1d20 + @str + @prof', color: 'teal' },
    { name: 'Stealth', formula: '1d20 + @dex + @prof', color: 'teal' },
    {
      name: 'Death save',
      formula: '1d20 vs 10',
      color: 'violet',
      outcomeRules: [
        'critical when natural = 20: Back on your feet',
        'fumble when natural = 1: Two failures',
        getRuleSet('passOrFail').text,
      ].join('\n'),
    },
  ],
});

function createCheck(name: string, formula: string, color: string): PresetContent {
  return { name, formula, color, outcomeRules: getRuleSet('fourDegrees').text };
}

export const FOUR_DEGREES_TEMPLATE = createTemplate({
  id: 'fourDegrees',
  name: 'D20 with four degrees',
  description: 'Ten over or under is critical, and a critical doubles the damage.',
  values: { level: 1, str: 4, dex: 2, con: 2, wis: 1, rank: 2, weapon_dice: 1 },
  bonuses: [
    { name: '2nd attack', formula: '-5', scope: 'd20' },
    { name: '3rd attack', formula: '-10', scope: 'd20' },
    { name: 'Inspired', formula: '+1', scope: 'all', isPersistent: true },
    { name: 'Frightened', formula: '-1', scope: 'd20', isPersistent: true },
  ],
  presets: [
    {
      ...createCheck('Melee strike', '1d20 + @str + @level + @rank', 'red'),
      steps: [{ name: 'Damage', formula: '(@weapon_dice)d8 + @str', onCritical: 'doubleTotal' }],
    },
    {
      ...createCheck('Ranged strike', '1d20 + @dex + @level + @rank', 'red'),
      steps: [{ name: 'Damage', formula: '(@weapon_dice)d6', onCritical: 'doubleTotal' }],
    },
    createCheck('Perception', '1d20 + @wis + @level + @rank', 'teal'),
    createCheck('Fortitude', '1d20 + @con + @level + @rank', 'blue'),
    createCheck('Reflex', '1d20 + @dex + @level + @rank', 'blue'),
    createCheck('Will', '1d20 + @wis + @level + @rank', 'blue'),
    createCheck('Athletics', '1d20 + @str + @level + @rank', 'teal'),
    createCheck('Stealth', '1d20 + @dex + @level + @rank', 'teal'),
    {
      ...createCheck('Treat wounds', '1d20 + @wis + @level + @rank vs 15', 'green'),
      steps: [{ name: 'Healing', formula: '2d8', per: 'success', onCritical: 'doubleDice' }],
    },
  ],
});
