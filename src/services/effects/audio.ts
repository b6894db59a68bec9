import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import { appLifecycle } from '../appLifecycle';
import type { AudioOutput } from './rollSounds';

/** Longer than any sound, so that a run of rolls reuses its players. */
export const IDLE_TIMEOUT_MS = 5000;

/** Makes no native call before the first sound, so that Sound off leaves the device's audio alone. */
export function createAudioOutput(_assets: readonly number[]): AudioOutput {
  const playersByAsset = new Map<number, AudioPlayer>();
  let audioModeChange: Promise<void> | undefined;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  /**
   * On Android each call also resets the call mode and switches the speakerphone on, if the app has
   * MODIFY_AUDIO_SETTINGS. app.config.ts blocks that permission, which has no effect in Expo Go.
   */
  function setAudioModeOnce(): Promise<void> {
    audioModeChange ??= setAudioModeAsync({
      interruptionMode: 'mixWithOthers',
      // On Android, false would also mute a phone that is set to vibrate.
      playsInSilentMode: Platform.OS === 'android',
    }).catch((error: unknown) => {
      audioModeChange = undefined;
      throw error;
    });
    return audioModeChange;
  }

  function releasePlayers(): void {
    for (const player of playersByAsset.values()) {
      // `remove` only unregisters the player, and `release` only frees it.
      player.remove();
      player.release();
    }
    playersByAsset.clear();
  }

  // Each Android player holds a MediaSession, which can take the headset buttons from other apps.
  const releasesIdlePlayers = Platform.OS === 'android';
  // Android runs no timer in the background.
  if (releasesIdlePlayers) appLifecycle.subscribeToBackground(releasePlayers);

  return {
    async playAsset(asset) {
      await setAudioModeOnce();
      clearTimeout(idleTimer);
      if (releasesIdlePlayers) idleTimer = setTimeout(releasePlayers, IDLE_TIMEOUT_MS);
      const usedPlayer = playersByAsset.get(asset);
      const player = usedPlayer ?? createAudioPlayer(asset, { keepAudioSessionActive: true });
      playersByAsset.set(asset, player);
      await usedPlayer?.seekTo(0);
      player.play();
    },
  };
}
