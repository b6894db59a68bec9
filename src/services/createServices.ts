import { getRandomValues } from 'expo-crypto';

import { appLifecycle } from './appLifecycle';
import { clipboard } from './clipboard';
import { createEffects } from './effects/createEffects';
import { createFileTransfer } from './fileTransfer';
import { createBufferedRandomSource, drawUuid } from './random';
import { storage } from './storage';
import type { Services } from './types';
import { wakeLock } from './wakeLock';

export function createServices(): Services {
  const auxiliaryRandom = createBufferedRandomSource(getRandomValues);
  return {
    storage,
    random: createBufferedRandomSource(getRandomValues),
    visualRandom: auxiliaryRandom,
    effects: createEffects(auxiliaryRandom),
    clipboard,
    fileTransfer: createFileTransfer(),
    wakeLock,
    appLifecycle,
    createId: () => drawUuid(auxiliaryRandom),
    getCurrentDate: () => new Date(),
  };
}
