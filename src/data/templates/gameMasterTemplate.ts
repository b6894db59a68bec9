import { getRuleSet } from '@/core/outcomes/ruleSets';

import { createTemplate } from './createTemplate';

/** One row per tens die, one column per units die. */
const ENCOUNTER_GRID = [
  [
    '2d4 hungry wolves',
    '1d6 bandits at a fallen tree',
    'A boar and its young',
    '2d6 goblins sharing loot',
    'An ogre collecting a toll',
    '1d4 giant spiders overhead',
  ],
  [
    'A pedlar with a lame mule',
    '2d6 singing pilgrims',
    'A lost child who is not afraid',
    'A courier on a spent horse',
    '1d4 hunters with bad news',
    'A knight looking for a duel',
  ],
  [
    'A washed-out bridge',
    'A rockfall across the path',
    'A signpost turned the wrong way',
    'A bog that looks like a meadow',
    'A locked gate with no wall',
    'A ford in full flood',
  ],
  [
    'Fog for 1d4 hours',
    'Sudden hail',
    'Smoke on the horizon',
    'A wind that carries voices',
    'Thunder from a clear sky',
    'An early, moonless dusk',
  ],
  [
    'A campfire, still warm',
    'An overturned cart',
    'A shrine with fresh flowers',
    'Tracks of something huge',
    '1d6 new graves',
    'A ruined watchtower',
  ],
  [
    'A purse with 3d6 silver',
    'A clear spring',
    'A dry cave',
    '1d4 doses of healing herbs',
    'Half of a map',
    'An inn that is on no map',
  ],
];

export const GAME_MASTER_TEMPLATE = createTemplate({
  id: 'gameMaster',
  name: 'Game master',
  description: "Initiative, a mob's attacks, group saves, treasure and encounters.",
  values: { attack: 4, damage: 2, armor: 15, save: 2, difficulty: 13, initiative: 2 },
  promptedValues: { monsters: 6 },
  presets: [
    { name: 'Initiative', formula: '(@monsters)x 1d20 + @initiative', color: 'orange' },
    {
      name: 'Mob attacks',
      formula: '(@monsters)x 1d20 + @attack vs @armor',
      color: 'red',
      outcomeRules: getRuleSet('attack').text,
      steps: [
        { name: 'Damage', formula: '1d6 + @damage', per: 'success', onCritical: 'doubleDice' },
      ],
    },
    { name: 'Group saves', formula: '(@monsters)x 1d20 + @save vs @difficulty', color: 'blue' },
    {
      name: 'Treasure',
      formula: '1d100',
      color: 'green',
      outcomes: [
        { min: 1, max: 30, label: '4d6 copper pieces' },
        { min: 31, max: 60, label: '3d8 silver pieces' },
        { min: 61, max: 80, label: '2d10 gold pieces' },
        { min: 81, max: 92, label: '1d4 cut gems' },
        { min: 93, max: 99, label: 'A potion of healing' },
        { min: 100, max: 100, label: 'An enchanted weapon' },
      ],
    },
    {
      name: 'On the road',
      formula: '1d6 * 10 + 1d6',
      color: 'green',
      outcomes: ENCOUNTER_GRID.flatMap((labels, rowIndex) =>
        labels.map((label, columnIndex) => {
          const total = (rowIndex + 1) * 10 + columnIndex + 1;
          return { min: total, max: total, label };
        }),
      ),
    },
    {
      name: 'Reaction',
      formula: '2d6',
      color: 'green',
      outcomes: [
        { min: 2, max: 3, label: 'Hostile' },
        { min: 4, max: 6, label: 'Wary' },
        { min: 7, max: 8, label: 'Indifferent' },
        { min: 9, max: 10, label: 'Curious' },
        { min: 11, max: 12, label: 'Helpful' },
      ],
    },
  ],
});
