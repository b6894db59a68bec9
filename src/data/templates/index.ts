/** The starter collections. Only lazily loaded code imports this module. */
import {
  CHALLENGE_TEMPLATE,
  FUDGE_TEMPLATE,
  LIGHT_AND_DARK_TEMPLATE,
  MOVES_TEMPLATE,
  PERCENTILE_TEMPLATE,
  WILD_DIE_TEMPLATE,
} from './checkTemplates';
import type { CollectionTemplate } from './createTemplate';
import { ADVENTURER_TEMPLATE, FOUR_DEGREES_TEMPLATE } from './d20Templates';
import { GAME_MASTER_TEMPLATE } from './gameMasterTemplate';
import {
  GLITCH_POOL_TEMPLATE,
  HIGHEST_DIE_TEMPLATE,
  RISK_DICE_TEMPLATE,
  VOLLEY_TEMPLATE,
} from './poolTemplates';

export type { CollectionTemplate };

export const COLLECTION_TEMPLATES: readonly CollectionTemplate[] = [
  ADVENTURER_TEMPLATE,
  FOUR_DEGREES_TEMPLATE,
  GAME_MASTER_TEMPLATE,
  PERCENTILE_TEMPLATE,
  WILD_DIE_TEMPLATE,
  MOVES_TEMPLATE,
  HIGHEST_DIE_TEMPLATE,
  FUDGE_TEMPLATE,
  CHALLENGE_TEMPLATE,
  LIGHT_AND_DARK_TEMPLATE,
  GLITCH_POOL_TEMPLATE,
  RISK_DICE_TEMPLATE,
  VOLLEY_TEMPLATE,
];
