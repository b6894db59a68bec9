import type * as native from './endFrame';

/**
 * Starts rasterization now, instead of when the browser reads the canvas. Chromium's driver defers
 * a flush that has no fence. Native expo-gl does not implement fences.
 */
export const endFrame = ((gl) => {
  const fence = gl.fenceSync(gl.SYNC_GPU_COMMANDS_COMPLETE, 0);
  gl.flush();
  gl.deleteSync(fence);
  gl.endFrameEXP();
}) satisfies typeof native.endFrame;
