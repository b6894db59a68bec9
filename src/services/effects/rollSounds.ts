import type { RandomSource } from '@/core';

import { ignoreRejection } from '../ignoreRejection';
import type { Effects } from '../types';

export type RollSoundName = 'one' | 'few' | 'many' | 'landing';

export interface Sound {
  playFromStart(): Promise<void>;
}

const MAX_FEW_DIE_COUNT = 6;

function selectSoundName(dieCount: number, isAnimated: boolean): RollSoundName {
  if (!isAnimated) return 'landing';
  if (dieCount === 1) return 'one';
  return dieCount <= MAX_FEW_DIE_COUNT ? 'few' : 'many';
}

interface RollSoundPlayer extends Pick<Effects, 'playRollSound'> {
  preloadSounds: () => void;
}

/** `variantAssets` lists at least two variants per name, so that none plays twice in a row. */
export function createRollSoundPlayer(
  variantAssets: Record<RollSoundName, readonly number[]>,
  loadSound: (asset: number) => Promise<Sound>,
  random: RandomSource,
): RollSoundPlayer {
  const soundsByAsset = new Map<number, Promise<Sound>>();
  let previousAsset: number | undefined;

  function getSound(asset: number): Promise<Sound> {
    let sound = soundsByAsset.get(asset);
    if (!sound) {
      sound = loadSound(asset);
      soundsByAsset.set(asset, sound);
      sound.catch(() => soundsByAsset.delete(asset));
    }
    return sound;
  }

  /** Sequential, so that input and rendering run between the loads. */
  async function loadAllSounds(): Promise<void> {
    for (const asset of Object.values(variantAssets).flat()) await getSound(asset);
  }

  return {
    preloadSounds: () => ignoreRejection(loadAllSounds()),
    playRollSound({ dieCount, isAnimated }) {
      const candidates = variantAssets[selectSoundName(dieCount, isAnimated)].filter(
        (asset) => asset !== previousAsset,
      );
      const asset = candidates[random.drawUint32() % candidates.length];
      previousAsset = asset;
      ignoreRejection(getSound(asset).then((sound) => sound.playFromStart()));
    },
  };
}
