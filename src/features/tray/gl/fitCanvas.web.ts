import { clampNumber } from '@/core';

import type { Frame } from '../logic/grid';
import type * as native from './fitCanvas';
import { computeMotionBounds } from './motionBounds';

/** In points. A multiple of it is a whole number of pixels at the common fractional pixel ratios. */
const HEIGHT_STEP = 16;
/** A canvas of up to this many times the required height is not worth reallocating. */
const MAX_HEIGHT_RATIO = 1.11;

/** Relative to `layer`. A pool edit takes all of it, so that further edits do not reallocate. */
function computeRequiredBounds({ scene, layer, progress }: native.FitOptions) {
  const isPoolEdit = progress === undefined && !scene.motion.isRoll;
  if (isPoolEdit || scene.dice.length === 0) return { top: 0, bottom: layer.height };
  const { top, bottom } = computeMotionBounds(scene.dice, progress);
  const clipToLayer = (y: number) => clampNumber(Math.round(y - layer.y), 0, layer.height);
  return { top: clipToLayer(top), bottom: clipToLayer(bottom) };
}

/** Fits the canvas vertically around the dice, since every frame copies and blends all of it. */
function fitWebCanvas(options: native.FitOptions): Frame {
  const { gl, layer, progress } = options;
  const canvas = gl.canvas as HTMLCanvasElement;
  // `GLView` sets the width some frames after a layout, and to 0 while its tab is hidden.
  if (parseFloat(canvas.style.width) !== layer.width) {
    canvas.style.width = `${layer.width}px`;
    canvas.width = layer.width * devicePixelRatio;
  }
  const { top, bottom } = computeRequiredBounds(options);
  const stepCount = Math.max(1, Math.ceil((bottom - top) / HEIGHT_STEP));
  const requiredHeight = Math.min(stepCount * HEIGHT_STEP, layer.height);
  const maxHeight = progress === undefined ? MAX_HEIGHT_RATIO * requiredHeight : Infinity;
  let height = parseFloat(canvas.style.height);
  if (height < requiredHeight || height > maxHeight) {
    height = requiredHeight;
    canvas.height = height * devicePixelRatio;
  }
  // A move costs a layout and a paint, so the canvas stays where it is while the dice fit.
  const previousY = Math.min(parseFloat(canvas.style.top) || 0, layer.height - height);
  const y = Math.max(0, clampNumber(previousY, bottom - height, top));
  // WebGL stores its rows bottom first. Drawn and shown upside down, they are composited without
  // a flip, which in software is four times as fast.
  Object.assign(canvas.style, { top: `${y}px`, height: `${height}px`, transform: 'scaleY(-1)' });
  return { ...layer, y: layer.y + y + height, height: -height };
}

export const fitCanvas = fitWebCanvas satisfies typeof native.fitCanvas;
