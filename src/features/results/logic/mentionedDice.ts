/** Dice that the text of a result names, as in `2d4 wolves`. */
import { formatFormula, listDiceInText, type DiceMention, type RollEntry } from '@/core';

import type { ChainedRoll } from './rollNames';

export function listMentionedDice({ outcome }: RollEntry): DiceMention[] {
  return listDiceInText([outcome.label ?? '', ...outcome.notes].join('\n'));
}

/** Returns the first dice in the chain's latest such result that the chain has not rolled since. */
export function findPendingMention(roll: ChainedRoll): DiceMention | undefined {
  const rolledFormulas: string[] = [];
  for (let link: ChainedRoll | null = roll; link?.entries.length === 1; link = link.previous) {
    const [entry] = link.entries;
    const mentions = listMentionedDice(entry);
    if (mentions.length > 0) return mentions.find(({ text }) => !rolledFormulas.includes(text));
    rolledFormulas.push(formatFormula(entry.result.pool));
  }
  return undefined;
}
