import type { Frame } from '../logic/grid';
import type { Scene } from '../logic/scene';

export interface FitOptions {
  gl: WebGLRenderingContext;
  scene: Scene;
  /** The drawing layer, in the scene's coordinates. */
  layer: Frame;
  /** The one frame that must fit. Without it, the whole motion must, and the canvas may shrink. */
  progress?: number;
}

/**
 * Returns the part of the scene that the drawing buffer shows, from the buffer's top left corner.
 * A native buffer has a fixed size and covers `layer`.
 */
export function fitCanvas({ layer }: FitOptions): Frame {
  return layer;
}
