import type { ExpoWebGLRenderingContext } from 'expo-gl';
import {
  Camera,
  CustomBlending,
  DataTexture,
  GLSL3,
  Group,
  LinearFilter,
  MaxEquation,
  RawShaderMaterial,
  RedFormat,
  WebGLRenderer,
} from 'three';

import type { DieKind } from '@/core';
import { parseColor } from '@/features/dice/dieStyle';
import { getDieShape } from '@/features/dice/shapes';
import type { ColorScheme } from '@/theme/colors';
import { DIE_SHADOWS } from '@/theme/dieColors';

import { listFaceValues } from '../logic/orientation';
import type { Size } from '../logic/restLayout';
import type { Scene } from '../logic/scene';
import { DieBatch } from './DieBatch';
import { DIE_SHADER } from './dieShader';
import { DIGIT_ATLAS } from './digitAtlas.generated';
import { SHADOW_SHADER } from './shadowShader';

/** A smaller advance of the clock belongs to the display frame that is already drawn. */
const MIN_TIME_STEP = 0.005;

function createAtlasTexture(): DataTexture {
  const { base64, cellSize } = DIGIT_ATLAS;
  const texels = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  const texture = new DataTexture(texels, cellSize, texels.length / cellSize, RedFormat);
  texture.minFilter = texture.magFilter = LinearFilter;
  texture.needsUpdate = true;
  return texture;
}

/** Native has no canvas, and on the web `GLView` owns the canvas and its events. */
function createCanvasShim(gl: ExpoWebGLRenderingContext): HTMLCanvasElement {
  const shim: Partial<HTMLCanvasElement> = {
    width: gl.drawingBufferWidth,
    height: gl.drawingBufferHeight,
    addEventListener: () => undefined,
    removeEventListener: () => undefined,
  };
  return shim as HTMLCanvasElement;
}

/** Draws scenes into one GL context, on demand. Its GL objects end with that context. */
export class GlRenderer {
  private readonly renderer: WebGLRenderer;
  private readonly root = new Group();
  /** Required by three; the shaders do their own projection. */
  private readonly camera = new Camera();
  private readonly batches = new Map<string, DieBatch>();
  private readonly uniforms = {
    traySize: { value: [1, 1] },
    pixelRatio: { value: 1 },
    shadowColor: { value: [0, 0, 0, 0] },
    digitAtlas: { value: createAtlasTexture() },
  };
  /** Not `transparent`, so that three draws every shadow before any die. */
  private readonly shadowMaterial = new RawShaderMaterial({
    ...SHADOW_SHADER,
    glslVersion: GLSL3,
    uniforms: this.uniforms,
    depthTest: false,
    // The pieces of a penumbra overlap; their maximum is the distance to the silhouette.
    blending: CustomBlending,
    blendEquation: MaxEquation,
  });
  private readonly dieMaterial = new RawShaderMaterial({
    ...DIE_SHADER,
    glslVersion: GLSL3,
    uniforms: this.uniforms,
    depthTest: false,
    transparent: true,
    premultipliedAlpha: true,
  });
  private startTime = 0;
  private drawnTime = 0;

  constructor(private readonly gl: ExpoWebGLRenderingContext) {
    this.renderer = new WebGLRenderer({ canvas: createCanvasShim(gl), context: gl });
    this.renderer.sortObjects = false;
    this.renderer.debug.onShaderError = (_, program) => {
      throw new Error(`shader program failed to link: ${gl.getProgramInfoLog(program) ?? ''}`);
    };
  }

  /** Starts compiling the shaders without waiting for the driver. */
  compileShaders(): void {
    this.getBatch({ sides: 6 });
    this.renderer.compile(this.root, this.camera);
  }

  private getBatch(kind: DieKind): DieBatch {
    const key = `${getDieShape(kind).name} ${listFaceValues(kind).join()}`;
    let batch = this.batches.get(key);
    if (!batch) {
      batch = new DieBatch(kind, [this.shadowMaterial, this.dieMaterial]);
      this.batches.set(key, batch);
      this.root.add(batch.mesh);
    }
    return batch;
  }

  /** Replaces the scene and draws it: at rest, or else as far as its motion has come. */
  showScene(scene: Scene, size: Size, scheme: ColorScheme, isMoving: boolean): void {
    for (const batch of this.batches.values()) batch.clearDice();
    for (const die of scene.dice) this.getBatch(die.view).addDie(die);
    const { color, opacity } = DIE_SHADOWS[scheme];
    this.uniforms.shadowColor.value = [...parseColor(color), opacity];
    this.uniforms.traySize.value = [size.width, size.height];
    this.startTime = scene.motion.startTime;
    this.drawFrame(isMoving ? Math.max(this.startTime, this.drawnTime) : this.startTime + 1);
  }

  /** The clock never runs backwards, so a late frame of an ended motion is ignored. */
  advanceClock(time: number): void {
    if (time > this.drawnTime + MIN_TIME_STEP) this.drawFrame(time);
  }

  private drawFrame(time: number): void {
    const { drawingBufferWidth, drawingBufferHeight } = this.gl;
    this.drawnTime = time;
    for (const batch of this.batches.values()) batch.updateInstances(time - this.startTime);
    this.uniforms.pixelRatio.value = drawingBufferWidth / this.uniforms.traySize.value[0];
    this.renderer.setViewport(0, 0, drawingBufferWidth, drawingBufferHeight);
    this.renderer.render(this.root, this.camera);
    this.gl.endFrameEXP();
  }
}
