import { appendCustomDice, findSidesError, MAX_DIE_LABEL_LENGTH, type DieType } from '@/core';
import { decodeItems, isId, isObject, isText, isTimestamp } from '@/core/guards';

import type { Repository } from './repository';

export function decodeDieType(json: unknown): DieType | null {
  if (!isObject(json)) return null;
  const { id, sides, label, createdAt } = json;
  if (!isId(id) || !isTimestamp(createdAt)) return null;
  if (typeof sides !== 'number' || findSidesError(sides, [])) return null;
  if (label !== null && !isText(label, MAX_DIE_LABEL_LENGTH)) return null;
  return { id, sides, label, isCustom: true, createdAt };
}

export const dieTypeRepository: Repository<readonly DieType[]> = {
  key: 'dieTypes',
  displayName: 'custom dice',
  createDefaultValue: () => [],
  decode: (json) => {
    const dice = decodeItems(json, decodeDieType);
    return dice && appendCustomDice([], dice);
  },
};
