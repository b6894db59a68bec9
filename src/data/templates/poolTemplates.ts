/** Templates whose rolls have a variable number of dice. */
import type { PresetStep } from '@/core';
import { getRuleSet } from '@/core/outcomes/ruleSets';

import { createTemplate } from './createTemplate';

const HIGHEST_DIE_RULES = getRuleSet('highestDie').text;

export const HIGHEST_DIE_TEMPLATE = createTemplate({
  id: 'highestDie',
  name: 'Highest die',
  description: 'Roll a few D6s and read the best. Two sixes are a critical.',
  promptedValues: { dice: 2 },
  bonuses: [
    { name: 'Push', formula: '+1d6', scope: 'all' },
    { name: 'Assist', formula: '+1d6', scope: 'all' },
  ],
  presets: [
    { name: 'Action', formula: '(@dice)d6kh1', color: 'red', outcomeRules: HIGHEST_DIE_RULES },
    {
      name: 'Resist',
      formula: '(@dice)d6kh1',
      color: 'blue',
      outcomeRules: [
        'critical when count(=6) >= 2: Clear 1 stress',
        'success when total = 6: No stress',
        'partial: Take {6 - total} stress',
      ].join('\n'),
    },
    {
      name: 'Zero dice',
      formula: '2d6kl1',
      outcomes: [
        { min: 1, max: 3, label: 'Bad outcome' },
        { min: 4, max: 5, label: 'Partial success' },
        { min: 6, max: 6, label: 'Success' },
      ],
    },
  ],
});

const GLITCH_RULES = getRuleSet('glitchPool').text;

export const GLITCH_POOL_TEMPLATE = createTemplate({
  id: 'glitchPool',
  name: 'Glitch pool',
  description: 'Count 5s and 6s in a pool of D6s, and watch for too many 1s.',
  values: { attack: 10, defense: 8, soak: 12, initiative: 8 },
  promptedValues: { dice: 8 },
  bonuses: [
    { name: '+1 die', formula: '+1d6', scope: 'all' },
    { name: '+2 dice', formula: '+2d6', scope: 'all' },
  ],
  presets: [
    { name: 'Test', formula: '(@dice)d6>=5', color: 'teal', outcomeRules: GLITCH_RULES },
    { name: 'Sixes explode', formula: '(@dice)d6>=5!', color: 'teal', outcomeRules: GLITCH_RULES },
    { name: 'Initiative', formula: '1d6 + @initiative', color: 'orange' },
    { name: 'Attack', formula: '(@attack)d6>=5', color: 'red', outcomeRules: GLITCH_RULES },
    { name: 'Defense', formula: '(@defense)d6>=5', color: 'blue', outcomeRules: GLITCH_RULES },
    { name: 'Soak', formula: '(@soak)d6>=5', color: 'blue' },
  ],
});

export const RISK_DICE_TEMPLATE = createTemplate({
  id: 'riskDice',
  name: 'Risk dice',
  description: 'A pool of D10s in which some dice make every result costly.',
  values: { risk: 1, difficulty: 3, willpower: 5 },
  promptedValues: { dice: 6 },
  bonuses: [
    { name: '+1 die', formula: '+1d10', scope: 'all' },
    { name: 'Surge', formula: '+2d10', scope: 'all' },
  ],
  presets: [
    {
      name: 'Test',
      formula: '(@dice - @risk)d10>=6 + (@risk)d10>=6[risk] vs @difficulty',
      color: 'red',
      outcomeRules: getRuleSet('riskDice').text,
    },
    {
      name: 'Willpower',
      formula: '(@willpower)d10>=6 vs @difficulty',
      color: 'blue',
      outcomeRules: [
        'add: count(=10) / 2 * 2',
        'critical when margin >= 0 and count(=10) >= 2: Critical',
        getRuleSet('passOrFail').text,
      ].join('\n'),
    },
    {
      name: 'Risk check',
      formula: '1d10',
      color: 'violet',
      outcomes: [
        { min: 1, max: 5, label: 'Risk rises by 1' },
        { min: 6, max: 10, label: 'Risk holds' },
      ],
    },
  ],
});

const VOLLEY_STEPS: readonly PresetStep[] = [
  { name: 'Wound', formula: '1d6>=@wound', per: 'success' },
  {
    name: 'Save',
    formula: '1d6>=@save',
    per: 'success',
    outcomeRules: 'note when dice > total: {dice - total} unsaved',
  },
];

export const VOLLEY_TEMPLATE = createTemplate({
  id: 'volley',
  name: 'Wargame volley',
  description: 'Hit, wound and save: each roll takes its dice from the last.',
  values: { attacks: 20, hit: 3, wound: 4, save: 4, morale: 7 },
  promptedValues: { dice: 10 },
  presets: [
    { name: 'Volley', formula: '(@attacks)d6>=@hit', color: 'red', steps: VOLLEY_STEPS },
    { name: 'Reroll 1s', formula: '(@attacks)d6ro=1>=@hit', color: 'red', steps: VOLLEY_STEPS },
    { name: 'Any unit', formula: '(@dice)d6>=@hit', color: 'red', steps: VOLLEY_STEPS },
    {
      name: 'Heavy guns',
      formula: '(@dice)d6>=@hit',
      color: 'orange',
      steps: [...VOLLEY_STEPS, { name: 'Damage', formula: '1d6', per: 'failure' }],
    },
    { name: 'Charge', formula: '2d6', color: 'teal' },
    { name: 'Morale', formula: '2d6 vs @morale', color: 'blue' },
  ],
});
