import { useSetting } from '@/data';
import { getDiceSet, type DiceSet } from '@/theme';

/** Returns the dice set that is selected in Settings. */
export function useDiceSet(): DiceSet {
  return getDiceSet(useSetting('diceSetId'));
}
