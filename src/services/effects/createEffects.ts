import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { RandomSource } from '@/core';

import few1 from '../../../assets/sounds/few-1.wav';
import few2 from '../../../assets/sounds/few-2.wav';
import landing1 from '../../../assets/sounds/landing-1.wav';
import landing2 from '../../../assets/sounds/landing-2.wav';
import many1 from '../../../assets/sounds/many-1.wav';
import many2 from '../../../assets/sounds/many-2.wav';
import one1 from '../../../assets/sounds/one-1.wav';
import one2 from '../../../assets/sounds/one-2.wav';
import one3 from '../../../assets/sounds/one-3.wav';
import { ignoreRejection } from '../ignoreRejection';
import type { Effects } from '../types';
import { createAudioOutput } from './audio';
import { createRollSoundPlayer } from './rollSounds';

const VARIANT_ASSETS = {
  one: [one1, one2, one3],
  few: [few1, few2],
  many: [many1, many2],
  landing: [landing1, landing2],
};

const HAPTIC_STYLES = { throw: ImpactFeedbackStyle.Light, landing: ImpactFeedbackStyle.Medium };

export function createEffects(random: RandomSource): Effects {
  const output = createAudioOutput(Object.values(VARIANT_ASSETS).flat());
  return {
    playRollSound: createRollSoundPlayer(VARIANT_ASSETS, output, random),
    playHaptic: (phase) => ignoreRejection(impactAsync(HAPTIC_STYLES[phase])),
  };
}
