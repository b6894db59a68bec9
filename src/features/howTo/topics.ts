import type { IconName } from '@/components';

export interface HowToTopic {
  title: string;
  tips: readonly { icon: IconName; text: string }[];
  examples: readonly { formula: string; description: string }[];
}

export const HOW_TO_TOPICS: readonly HowToTopic[] = [
  {
    title: 'Roll',
    tips: [
      {
        icon: 'dice-outline',
        text: 'Tap the small dice to build a roll, or hold one to roll it alone.',
      },
      {
        icon: 'list-outline',
        text: 'Tap the total to see every die, reroll some of them or copy the result.',
      },
    ],
    examples: [
      { formula: '2d6 + 1d8 + 2', description: 'Mix dice and add a number' },
      { formula: '1d20 + 5 (adv)', description: 'Take the better of two D20s' },
      { formula: '8x 1d20 + 2', description: 'Make eight separate rolls' },
    ],
  },
  {
    title: 'Add rules',
    tips: [
      {
        icon: 'options-outline',
        text: 'Tap a chip such as 4×D6 to keep, reroll, explode or count its dice.',
      },
    ],
    examples: [
      { formula: '4d6kh3', description: 'Keep the highest three' },
      { formula: '3d6!', description: 'Each 6 earns another die' },
      { formula: '10d10>=8', description: 'Count the dice that show 8 or more' },
    ],
  },
  {
    title: 'Beat a target',
    tips: [
      {
        icon: 'flag-outline',
        text: 'Tap Target, before or after the roll, to get a verdict and your chances.',
      },
    ],
    examples: [
      { formula: '1d20 + 5 vs 15', description: 'Succeed on 15 or more' },
      { formula: '1d100 vs <=60', description: 'Succeed on 60 or less' },
    ],
  },
  {
    title: 'Type a formula',
    tips: [{ icon: 'create-outline', text: 'Tap Formula for arithmetic and labels.' }],
    examples: [
      { formula: '(2d6 + 6) * 5', description: 'Multiply or divide' },
      { formula: '1d8[cut] + 2d6[fire]', description: 'Get a subtotal for each label' },
    ],
  },
  {
    title: 'Save your rolls',
    tips: [
      {
        icon: 'bookmark-outline',
        text: 'Tap Save to turn a roll into a tile. Keep a bag of tiles for each character, or begin with a starter bag.',
      },
      {
        icon: 'arrow-forward',
        text: 'Add a step with “Then roll”, and an attack offers its damage. Add outcomes, and a roll becomes a random table.',
      },
      {
        icon: 'person-outline',
        text: 'Give a bag stats such as @str to change many rolls at once, and bonuses to switch on when they apply.',
      },
    ],
    examples: [],
  },
];
