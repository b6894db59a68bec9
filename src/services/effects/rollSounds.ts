import type { RandomSource } from '@/core';

import { ignoreRejection } from '../ignoreRejection';
import type { Effects } from '../types';

export type RollSoundName = 'one' | 'few' | 'many' | 'landing';

export interface AudioOutput {
  /** Plays `asset` from its start. */
  playAsset(asset: number): Promise<void>;
}

const MAX_FEW_DIE_COUNT = 6;

function selectSoundName(dieCount: number, isAnimated: boolean): RollSoundName {
  if (!isAnimated) return 'landing';
  if (dieCount === 1) return 'one';
  return dieCount <= MAX_FEW_DIE_COUNT ? 'few' : 'many';
}

/** `variantAssets` lists at least two variants per name, so that none plays twice in a row. */
export function createRollSoundPlayer(
  variantAssets: Record<RollSoundName, readonly number[]>,
  output: AudioOutput,
  random: RandomSource,
): Effects['playRollSound'] {
  let previousAsset: number | undefined;
  return ({ dieCount, isAnimated }) => {
    const candidates = variantAssets[selectSoundName(dieCount, isAnimated)].filter(
      (asset) => asset !== previousAsset,
    );
    previousAsset = candidates[random.drawUint32() % candidates.length];
    ignoreRejection(output.playAsset(previousAsset));
  };
}
