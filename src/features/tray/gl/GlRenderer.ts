import type { ExpoWebGLRenderingContext } from 'expo-gl';
import {
  Camera,
  CustomBlending,
  DataTexture,
  DoubleSide,
  GLSL3,
  Group,
  LinearFilter,
  Mesh,
  OneFactor,
  RawShaderMaterial,
  RedFormat,
  WebGLRenderer,
} from 'three';

import { STANDARD_SIDES, type DieKind } from '@/core';
import { getDieShape, scaleVector } from '@/core/geometry';
import { parseColor } from '@/features/dice';
import { DICE_SETS, type ColorScheme, type DiceSet } from '@/theme';
import { DIE_SHADOWS } from '@/theme/dieColors';

import { listFaceValues } from '../logic/orientation';
import { QUICK_DICE, type SceneDie } from '../logic/scene';
import { STATIONARY_TRAJECTORY } from '../logic/trajectory';
import type { RendererProps } from '../types';
import { DieBatch } from './DieBatch';
import { DIE_SHADER } from './dieShader';
import { DIGIT_ATLAS } from './digitAtlas.generated';
import { endFrame } from './endFrame';
import { fitCanvas, type FitOptions } from './fitCanvas';
import { SHADOW_SHADER } from './shadowShader';

interface SceneOptions extends Omit<RendererProps, 'clock'> {
  scheme: ColorScheme;
  diceSet: DiceSet;
}

/** In points. */
const MIN_DETAILED_RADIUS = 20;

/** Outside the layer, and small enough for the low-detail material. */
const WARM_UP_DIE: SceneDie = {
  view: QUICK_DICE[0],
  x: -100,
  y: -100,
  radius: 1,
  jitter: { x: 0, y: 0 },
  angle: 0,
  trajectory: STATIONARY_TRAJECTORY,
};

function createAtlasTexture(): DataTexture {
  const { base64, cellSize } = DIGIT_ATLAS;
  const bytes = atob(base64);
  const texels = new Uint8Array(bytes.length).map((_, index) => bytes.charCodeAt(index));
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
    bufferFrame: { value: [0, 0, 1, 1] },
    pixelRatio: { value: 1 },
    shadowColor: { value: [0, 0, 0, 0] },
    digitAtlas: { value: createAtlasTexture() },
  };
  private readonly materialOptions = {
    glslVersion: GLSL3,
    uniforms: this.uniforms,
    depthTest: false,
    // The shaders collapse what faces away; a mirrored face has the opposite winding.
    side: DoubleSide,
  };
  /** Not `transparent`, so that three draws every shadow before any die. */
  private readonly shadowMaterial = new RawShaderMaterial({
    ...SHADOW_SHADER,
    ...this.materialOptions,
    blending: CustomBlending,
    blendSrc: OneFactor,
  });
  private readonly dieMaterial = this.createDieMaterial({});
  private readonly lowDetailMaterial = this.createDieMaterial({ LOW_DETAIL: true });
  private dice: readonly SceneDie[] = [];
  private diceSet = DICE_SETS[0];
  private startTime = 0;
  private drawnTime = 0;
  private skipsNextTick = false;
  /** Fitting a whole motion can reallocate the buffer, which would delay its first frame. */
  private pendingFit: FitOptions | null = null;

  constructor(private readonly gl: ExpoWebGLRenderingContext) {
    // three rejects a WebGL 1 context on the web; native reports OpenGL ES 2 by this property.
    if ('supportsWebGL2' in gl && !gl.supportsWebGL2) throw new Error('gl.supportsWebGL2 is false');
    this.renderer = new WebGLRenderer({ canvas: createCanvasShim(gl), context: gl });
    this.renderer.sortObjects = false;
    this.root.matrixWorldAutoUpdate = this.camera.matrixWorldAutoUpdate = false;
    this.renderer.debug.onShaderError = (_, program, ...shaders) => {
      const logs = [
        gl.getProgramInfoLog(program),
        ...shaders.map((shader) => gl.getShaderInfoLog(shader)),
      ];
      throw new Error(`shader program failed to link: ${logs.join(' ')}`);
    };
  }

  private createDieMaterial(defines: Record<string, boolean>): RawShaderMaterial {
    return new RawShaderMaterial({
      ...DIE_SHADER,
      ...this.materialOptions,
      defines,
      transparent: true,
      premultipliedAlpha: true,
    });
  }

  /** Returns the one-time work that would otherwise delay a roll, as steps of a few milliseconds. */
  listWarmUpSteps(): (() => void)[] {
    const materials = [this.shadowMaterial, this.dieMaterial, this.lowDetailMaterial];
    const compileMaterial = (material: RawShaderMaterial) => {
      const { geometry } = this.getBatch({ sides: 6 }, false).mesh;
      this.renderer.compile(new Mesh(geometry, material), this.camera);
    };
    return [
      ...materials.map((material) => () => compileMaterial(material)),
      // The driver compiles while the meshes are built; reading the uniforms then waits for it.
      ...STANDARD_SIDES.map((sides) => () => this.getBatch({ sides }, false)),
      ...materials.map((_, index) => () => this.renderer.info.programs?.[index].getUniforms()),
      // A driver builds a material's pipeline at its first draw.
      () => {
        this.loadDice([WARM_UP_DIE]);
        this.drawFrame(0);
      },
    ];
  }

  private getBatch(kind: DieKind, isLowDetail: boolean): DieBatch {
    const key = [getDieShape(kind).name, isLowDetail, listFaceValues(kind)].join();
    let batch = this.batches.get(key);
    if (!batch) {
      const dieMaterial = isLowDetail ? this.lowDetailMaterial : this.dieMaterial;
      batch = new DieBatch(kind, isLowDetail, [dieMaterial, this.shadowMaterial]);
      this.batches.set(key, batch);
      this.root.add(batch.mesh);
    }
    return batch;
  }

  private loadDice(dice: readonly SceneDie[]): void {
    this.dice = dice;
    const isLowDetail = dice.some(({ radius }) => radius < MIN_DETAILED_RADIUS);
    const dieBatches = dice.map(({ view }) => this.getBatch(view, isLowDetail));
    for (const batch of this.batches.values()) {
      const batchDice = dice.filter((_, index) => dieBatches[index] === batch);
      batch.setDice(batchDice, this.diceSet);
    }
  }

  /** Replaces the scene and draws it: at rest, or else as far as its motion has come. */
  showScene({ scene, size, origin, scheme, diceSet, isMoving }: SceneOptions): void {
    if (scene.dice !== this.dice || diceSet !== this.diceSet) {
      this.diceSet = diceSet;
      this.loadDice(scene.dice);
    }
    const { color, opacity } = DIE_SHADOWS[scheme];
    this.uniforms.shadowColor.value = [...scaleVector(parseColor(color), opacity), opacity];
    this.startTime = scene.motion.startTime;
    this.skipsNextTick = isMoving;
    const time = isMoving ? Math.max(this.startTime, this.drawnTime) : this.startTime + 1;
    this.pendingFit = { gl: this.gl, scene, layer: { ...size, x: -origin.x, y: -origin.y } };
    this.fitBuffer({ ...this.pendingFit, progress: time - this.startTime });
    this.drawFrame(time);
  }

  /**
   * `showScene` draws the display frames of a motion's first and last ticks. `time` precedes the
   * drawn time in a late tick of an ended motion, and in a first tick whose frame began earlier.
   */
  advanceClock(time: number): void {
    const isSkipped = this.skipsNextTick || time <= this.drawnTime || time >= this.startTime + 1;
    this.skipsNextTick = false;
    if (isSkipped) return;
    if (this.pendingFit) this.fitBuffer(this.pendingFit);
    this.pendingFit = null;
    this.drawFrame(time);
  }

  private fitBuffer(options: FitOptions): void {
    const { x, y, width, height } = fitCanvas(options);
    const { drawingBufferWidth, drawingBufferHeight } = this.gl;
    this.uniforms.bufferFrame.value = [x, y, width, height];
    this.uniforms.pixelRatio.value = drawingBufferWidth / width;
    this.renderer.setViewport(0, 0, drawingBufferWidth, drawingBufferHeight);
  }

  private drawFrame(time: number): void {
    this.drawnTime = time;
    const progress = time - this.startTime;
    for (const batch of this.batches.values()) batch.updateInstances(progress);
    this.renderer.render(this.root, this.camera);
    endFrame(this.gl);
  }
}
