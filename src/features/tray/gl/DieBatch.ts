import {
  DynamicDrawUsage,
  InstancedBufferGeometry,
  InstancedInterleavedBuffer,
  InterleavedBuffer,
  InterleavedBufferAttribute,
  Mesh,
  type Material,
} from 'three';

import type { DieKind } from '@/core';
import { getDieShape, layOutNumeral, multiplyRotations, type Quaternion } from '@/core/geometry';
import { getDieStyle, parseColor, type DieFace } from '@/features/dice';
import type { DiceSet } from '@/theme';

import { computeOrientation, getResultRotation } from '../logic/orientation';
import { getTumblingFace, MAX_DRAWN_DIE_COUNT, type SceneDie } from '../logic/scene';
import { samplePose } from '../logic/trajectory';
import {
  buildDieMesh,
  INDICES_PER_RESULT_GLYPH,
  RESULT_SLOT_COUNT,
  VERTEX_LAYOUT,
} from './dieMesh';
import { DIGIT_ATLAS } from './digitAtlas.generated';
import { computeDrawnCircle } from './motionBounds';
import { GLYPH_CENTER_RANGE, INSTANCE_LAYOUT } from './shaderChunks';

type AttributeLayout = Record<string, number>;

/** What stays constant for one die during a motion. */
interface Instance {
  die: SceneDie;
  resultRotation: Quaternion;
  bevelWidth: number;
  overflow: number;
  tumblingColors: readonly number[];
  restColors: readonly number[];
  numeralData: readonly number[];
  glyphCount: number;
}

function getStride(layout: AttributeLayout): number {
  return Object.values(layout).reduce((sum, size) => sum + size);
}

function listColorChannels(die: DieFace, diceSet: DiceSet): number[] {
  const { body, edge, numeral } = getDieStyle(die, diceSet);
  return [...parseColor(body), ...parseColor(edge), ...parseColor(numeral)];
}

function createInstance(die: SceneDie, diceSet: DiceSet): Instance {
  const { glyphs, height, fittedHeight, overflow } = layOutNumeral(die.view, die.radius);
  const slots = new Array<number>(RESULT_SLOT_COUNT).fill(0);
  glyphs.forEach(({ character, centerX }, slot) => {
    slots[slot] = DIGIT_ATLAS.characters.indexOf(character) + 0.5 + centerX / GLYPH_CENTER_RANGE;
  });
  return {
    die,
    resultRotation: getResultRotation(die.view),
    bevelWidth: getDieShape(die.view).bevelWidth,
    overflow,
    tumblingColors: listColorChannels(getTumblingFace(die), diceSet),
    restColors: listColorChannels(die.view, diceSet),
    numeralData: [...slots, height, fittedHeight, glyphs.length],
    glyphCount: glyphs.length,
  };
}

/** All dice that share a mesh: one instanced draw call for their shadows and one for the dice. */
export class DieBatch {
  readonly mesh: Mesh<InstancedBufferGeometry>;
  private readonly bodyIndexCount: number;
  private instances: Instance[] = [];
  private readonly instanceBuffer = new InstancedInterleavedBuffer(
    new Float32Array(MAX_DRAWN_DIE_COUNT * getStride(INSTANCE_LAYOUT)),
    getStride(INSTANCE_LAYOUT),
  ).setUsage(DynamicDrawUsage);

  constructor(kind: DieKind, isLowDetail: boolean, materials: [die: Material, shadow: Material]) {
    const { vertexData, indices, shadowEndIndex, resultStartIndex } = buildDieMesh(
      kind,
      isLowDetail,
    );
    this.bodyIndexCount = resultStartIndex - shadowEndIndex;
    const geometry = new InstancedBufferGeometry().setIndex(indices);
    geometry.addGroup(shadowEndIndex, this.bodyIndexCount, 0);
    if (shadowEndIndex > 0) geometry.addGroup(0, shadowEndIndex, 1);
    this.mesh = new Mesh(geometry, materials);
    this.mesh.visible = false;
    this.mesh.frustumCulled = false;
    const vertexArray = new Float32Array(vertexData);
    this.bindAttributes(
      VERTEX_LAYOUT,
      new InterleavedBuffer(vertexArray, getStride(VERTEX_LAYOUT)),
    );
    this.bindAttributes(INSTANCE_LAYOUT, this.instanceBuffer);
  }

  private bindAttributes(layout: AttributeLayout, buffer: InterleavedBuffer): void {
    let offset = 0;
    for (const [name, size] of Object.entries(layout)) {
      this.mesh.geometry.setAttribute(name, new InterleavedBufferAttribute(buffer, size, offset));
      offset += size;
    }
  }

  setDice(dice: readonly SceneDie[], diceSet: DiceSet): void {
    this.instances = dice.map((die) => createInstance(die, diceSet));
    const glyphCount = Math.max(0, ...this.instances.map((instance) => instance.glyphCount));
    const { geometry } = this.mesh;
    geometry.groups[0].count = this.bodyIndexCount + glyphCount * INDICES_PER_RESULT_GLYPH;
    geometry.instanceCount = dice.length;
    this.mesh.visible = dice.length > 0;
  }

  /** Writes every die's attributes at `progress`, in the order of `INSTANCE_LAYOUT`. */
  updateInstances(progress: number): void {
    if (!this.mesh.visible) return;
    const { array } = this.instanceBuffer;
    let offset = 0;
    const writeValues = (values: readonly number[]) => {
      array.set(values, offset);
      offset += values.length;
    };
    for (const instance of this.instances) {
      const { die, tumblingColors, restColors } = instance;
      const pose = samplePose(die.trajectory, progress);
      const orientation = computeOrientation(die, pose);
      const { x, y, radius } = computeDrawnCircle(die, pose);
      writeValues([x, y, radius, pose.height]);
      writeValues(multiplyRotations(orientation, instance.resultRotation));
      writeValues(orientation);
      writeValues([pose.opacity, pose.emphasis, instance.bevelWidth, instance.overflow]);
      for (let index = 0; index < restColors.length; index++) {
        const start = tumblingColors[index];
        array[offset++] = start + (restColors[index] - start) * pose.emphasis;
      }
      writeValues(instance.numeralData);
    }
    // The range must start at 0: native expo-gl uploads the whole array at the range's offset.
    this.instanceBuffer.addUpdateRange(0, offset);
    this.instanceBuffer.needsUpdate = true;
  }
}
