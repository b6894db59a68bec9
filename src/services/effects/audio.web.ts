import { Asset } from 'expo-asset';

import type * as native from './audio';

/** Browsers play nothing before the first input, so earlier downloads only delay start-up. */
export const schedulePreload = ((preload) => {
  window.addEventListener('pointerdown', preload, { once: true, capture: true });
}) satisfies typeof native.schedulePreload;

/** expo-audio's web player discards the promise of `play()`, so blocked audio is a page error. */
export const loadSound = (async (asset) => {
  // A blob needs no range request, which Safari sends and the service worker cannot answer.
  const response = await fetch(Asset.fromModule(asset).uri);
  const element = new Audio(URL.createObjectURL(await response.blob()));
  return {
    playFromStart() {
      element.currentTime = 0;
      return element.play();
    },
  };
}) satisfies typeof native.loadSound;
