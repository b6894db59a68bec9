import { useState } from 'react';

import { useServices } from '@/data';

import { updateScene, type Scene, type SceneInput } from '../logic/scene';

/** Derives the scene during render, so that a roll's first frame is in the tap's own commit. */
export function useScene(input: SceneInput): Scene {
  const { visualRandom } = useServices();
  const [storedScene, setStoredScene] = useState(() => updateScene(null, input, visualRandom));
  const scene = updateScene(storedScene, input, visualRandom);
  if (scene !== storedScene) setStoredScene(scene);
  return scene;
}
