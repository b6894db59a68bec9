import { Asset } from 'expo-asset';

import { ignoreRejection } from '../ignoreRejection';
import type * as native from './audio';

/** expo-audio's web player discards the promise of `play()`, so blocked audio is a page error. */
async function loadElement(asset: number): Promise<HTMLAudioElement> {
  // A blob needs no range request, which Safari sends and the service worker cannot answer.
  const response = await fetch(Asset.fromModule(asset).uri);
  return new Audio(URL.createObjectURL(await response.blob()));
}

export const createAudioOutput = ((assets) => {
  const elementsByAsset = new Map<number, Promise<HTMLAudioElement>>();

  function getElement(asset: number): Promise<HTMLAudioElement> {
    let element = elementsByAsset.get(asset);
    if (!element) {
      element = loadElement(asset);
      elementsByAsset.set(asset, element);
      element.catch(() => elementsByAsset.delete(asset));
    }
    return element;
  }

  /** Sequential, so that input and rendering run between the loads. */
  async function loadAllElements(): Promise<void> {
    for (const asset of assets) await getElement(asset);
  }

  // Browsers play nothing before the first input, so earlier downloads only delay start-up.
  window.addEventListener('pointerdown', () => ignoreRejection(loadAllElements()), {
    once: true,
    capture: true,
  });

  return {
    async playAsset(asset) {
      const element = await getElement(asset);
      element.currentTime = 0;
      await element.play();
    },
  };
}) satisfies typeof native.createAudioOutput;
