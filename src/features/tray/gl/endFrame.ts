import type { ExpoWebGLRenderingContext } from 'expo-gl';

/** Submits the drawn frame for display. */
export function endFrame(gl: ExpoWebGLRenderingContext): void {
  gl.endFrameEXP();
}
