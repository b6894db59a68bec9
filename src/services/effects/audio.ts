import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import type { Sound } from './rollSounds';

const PRELOAD_DELAY_MS = 1000;

/** Defers player creation, which blocks Android's main thread, until after the first render. */
export function schedulePreload(preload: () => void): void {
  setTimeout(() => requestIdleCallback(preload), PRELOAD_DELAY_MS);
}

export async function loadSound(asset: number): Promise<Sound> {
  await setAudioModeAsync({
    interruptionMode: 'mixWithOthers',
    // On Android, false would also mute a phone that is set to vibrate.
    playsInSilentMode: Platform.OS === 'android',
  });
  const player = createAudioPlayer(asset, { keepAudioSessionActive: true });
  return {
    async playFromStart() {
      await player.seekTo(0);
      player.play();
    },
  };
}
