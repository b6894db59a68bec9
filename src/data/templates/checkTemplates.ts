/** Templates whose rolls compare one total with a target or with fixed bands. */
import type { PresetContent } from '@/core';
import { getRuleSet } from '@/core/outcomes/ruleSets';

import { createTemplate } from './createTemplate';

/** Returns one roll per name. `@stat` in `formula` stands for the variable with that name. */
function createStatRolls(
  names: readonly string[],
  formula: string,
  outcomeRules: string,
): PresetContent[] {
  return names.map((name) => ({
    name,
    formula: formula.replace('@stat', `@${name.toLowerCase()}`),
    outcomeRules,
  }));
}

const PERCENTILE_RULES = getRuleSet('percentileLevels').text;

export const PERCENTILE_TEMPLATE = createTemplate({
  id: 'percentile',
  name: 'Percentile skills',
  description: 'Roll under a skill on a D100, with bonus and penalty dice.',
  values: { brawl: 50, dodge: 35, notice: 55, listen: 45, persuade: 40, nerve: 60 },
  promptedValues: { skill: 50 },
  presets: [
    {
      name: 'Any skill',
      formula: '1d100 vs <=@skill',
      color: 'blue',
      outcomeRules: PERCENTILE_RULES,
    },
    {
      name: 'Bonus die',
      formula: '(2d10kl1 - 1) * 10 + 1d10 vs <=@skill',
      color: 'green',
      outcomeRules: PERCENTILE_RULES,
    },
    {
      name: 'Penalty die',
      formula: '(2d10kh1 - 1) * 10 + 1d10 vs <=@skill',
      color: 'orange',
      outcomeRules: PERCENTILE_RULES,
    },
    {
      name: 'Brawl',
      formula: '1d100 vs <=@brawl',
      color: 'red',
      outcomeRules: PERCENTILE_RULES,
      steps: [{ name: 'Damage', formula: '1d4' }],
    },
    ...createStatRolls(
      ['Dodge', 'Notice', 'Listen', 'Persuade'],
      '1d100 vs <=@stat',
      PERCENTILE_RULES,
    ),
    {
      name: 'Nerve',
      formula: '1d100 vs <=@nerve',
      color: 'violet',
      steps: [{ name: 'Loss', formula: '1d6', per: 'failure' }],
    },
  ],
});

const WILD_DIE_RULES = getRuleSet('wildDie').text;

export const WILD_DIE_TEMPLATE = createTemplate({
  id: 'wildDie',
  name: 'Wild die',
  description: 'The better of a trait die and a wild D6, both exploding.',
  values: { wounds: 0 },
  bonuses: [
    { name: '+2', formula: '+2', scope: 'all' },
    { name: '−2', formula: '-2', scope: 'all' },
    { name: 'Raise damage', formula: '+1d6!![raise]', scope: 'all' },
  ],
  presets: [
    {
      name: 'Fighting',
      formula: '{1d8!!, 1d6!![wild]}kh1 - @wounds vs 5',
      color: 'red',
      outcomeRules: WILD_DIE_RULES,
      steps: [{ name: 'Damage', formula: '1d8!! + 1d6!!' }],
    },
    ...[4, 6, 8, 10, 12].map((sides) => ({
      name: `Trait D${sides}`,
      formula: `{1d${sides}!!, 1d6!![wild]}kh1 - @wounds vs 4`,
      outcomeRules: WILD_DIE_RULES,
    })),
  ],
});

export const MOVES_TEMPLATE = createTemplate({
  id: 'moves',
  name: '2D6 moves',
  description: 'Add a stat to 2D6: a full success, a partial one or a miss.',
  values: { bold: 2, calm: 1, charm: 1, clever: 0, strange: -1 },
  bonuses: [
    { name: '+1 forward', formula: '+1', scope: 'all' },
    { name: '+1 ongoing', formula: '+1', scope: 'all', isPersistent: true },
    { name: '−1 ongoing', formula: '-1', scope: 'all', isPersistent: true },
  ],
  presets: [
    ...createStatRolls(
      ['Bold', 'Calm', 'Charm', 'Clever', 'Strange'],
      '2d6 + @stat',
      getRuleSet('threeBands').text,
    ),
    { name: 'No stat', formula: '2d6', outcomeRules: getRuleSet('threeBands').text },
  ],
});

const FUDGE_RULES = [
  'critical when margin >= 3: Great success',
  'success when margin > 0: Success',
  'partial when margin = 0: Tie',
  'failure when margin < 0: Failure',
].join('\n');

export const FUDGE_TEMPLATE = createTemplate({
  id: 'fudge',
  name: 'Fudge dice',
  description: 'Four plus-or-minus dice and a skill, against a difficulty.',
  values: { fight: 3, move: 2, notice: 2, talk: 1, know: 1, sneak: 0, difficulty: 2 },
  bonuses: [
    { name: 'Invoke', formula: '+2', scope: 'all' },
    { name: 'Stunt', formula: '+2', scope: 'all' },
    { name: 'Teamwork', formula: '+1', scope: 'all' },
  ],
  presets: createStatRolls(
    ['Fight', 'Move', 'Notice', 'Talk', 'Know', 'Sneak'],
    '4dF + @stat vs @difficulty',
    FUDGE_RULES,
  ),
});

export const CHALLENGE_TEMPLATE = createTemplate({
  id: 'challenge',
  name: 'Challenge dice',
  description: 'A D6 and a stat against two D10s, with a yes-or-no oracle.',
  values: { speed: 3, heart: 2, might: 2, guile: 1, wits: 1 },
  bonuses: [
    { name: 'Add 1', formula: '+1', scope: 'all' },
    { name: 'Add 2', formula: '+2', scope: 'all' },
  ],
  presets: [
    ...createStatRolls(
      ['Speed', 'Heart', 'Might', 'Guile', 'Wits'],
      '1d6 + @stat vs 2d10[challenge]',
      getRuleSet('challengeDice').text,
    ),
    {
      name: 'Oracle',
      formula: '1d100',
      color: 'violet',
      outcomes: [
        { min: 1, max: 10, label: 'No, and worse' },
        { min: 11, max: 50, label: 'No' },
        { min: 51, max: 90, label: 'Yes' },
        { min: 91, max: 100, label: 'Yes, and more' },
      ],
    },
  ],
});

const LIGHT_AND_DARK_RULES = getRuleSet('lightAndDark').text;

export const LIGHT_AND_DARK_TEMPLATE = createTemplate({
  id: 'lightAndDark',
  name: 'Light and dark dice',
  description: 'Two D12s: the total decides, and the higher die sets the tone.',
  values: { might: 2, speed: 1, senses: 1, charm: 0, lore: -1, weapon_dice: 1, difficulty: 12 },
  bonuses: [
    { name: 'Advantage', formula: '+1d6', scope: 'all' },
    { name: 'Disadvantage', formula: '-1d6', scope: 'all' },
    { name: 'Experience', formula: '+2', scope: 'all' },
  ],
  presets: [
    {
      name: 'Attack',
      formula: '1d12[light] + 1d12[dark] + @might vs @difficulty',
      color: 'red',
      outcomeRules: LIGHT_AND_DARK_RULES,
      steps: [{ name: 'Damage', formula: '(@weapon_dice)d8 + 3', onCritical: 'doubleDice' }],
    },
    ...createStatRolls(
      ['Might', 'Speed', 'Senses', 'Charm', 'Lore'],
      '1d12[light] + 1d12[dark] + @stat vs @difficulty',
      LIGHT_AND_DARK_RULES,
    ),
  ],
});
