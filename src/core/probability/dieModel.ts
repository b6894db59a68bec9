import {
  computeDrawWeights,
  getFaceValue,
  NO_RULES,
  scoreValue,
  triggersExplosion,
} from '../dice/rules';
import type { PoolGroup } from '../dice/types';
import { convolveKernel, createKernel, DoubleBuffer, type Face, type Kernel } from './convolution';
import {
  addScaled,
  allocateDistribution,
  createPointMass,
  mergeRanges,
  scaleRange,
  addRanges,
} from './distribution';
import type { Steps } from './slicedTask';
import type { Distribution } from './types';

/** The cost of creating, scoring or encoding one `Face`, in operations. */
export const FACE_COST = 4;

/** The score distribution of one die. */
export interface DieModel {
  /** In ascending order of die value, which is the order that keep and drop rules use. */
  faces: readonly Face[];
  kernel: Kernel;
  variance: number;
}

/** The outcomes of one draw, whose probabilities sum to 1 over both lists. */
export interface DrawFaces {
  terminal: Face[];
  exploding: Face[];
}

export function sumProbabilities(faces: readonly Face[]): number {
  return faces.reduce((sum, face) => sum + face.probability, 0);
}

/** Models a die conditioned on showing one of `possibleFaces`. */
export function createDieModel(possibleFaces: readonly Face[]): DieModel {
  const mass = sumProbabilities(possibleFaces);
  let mean = 0;
  let meanSquare = 0;
  const faces = possibleFaces.map(({ score, probability }) => {
    mean += (score * probability) / mass;
    meanSquare += (score * score * probability) / mass;
    return { score, probability: probability / mass };
  });
  return { faces, kernel: createKernel(faces), variance: Math.max(0, meanSquare - mean * mean) };
}

/** Lists the values of one draw after reroll and minimum. Each `score` is still the plain value. */
export function listDrawFaces(group: PoolGroup): DrawFaces {
  const { sides, rules = NO_RULES } = group;
  const weights = computeDrawWeights(sides, rules);
  const totalWeight = weights.reduce((sum, weight) => sum + weight);
  const faces: DrawFaces = { terminal: [], exploding: [] };
  weights.forEach((weight, index) => {
    if (weight === 0) return;
    const value = getFaceValue(index + 1, group);
    const list = triggersExplosion(value, rules) ? faces.exploding : faces.terminal;
    list.push({ score: value, probability: weight / totalWeight });
  });
  return faces;
}

/** Applies the success rules and the sign to plain values, and merges equal adjacent scores. */
export function scoreFaces(
  valueFaces: readonly Face[],
  { rules = NO_RULES, sign }: PoolGroup,
): Face[] {
  const faces: Face[] = [];
  for (const { score: value, probability } of valueFaces) {
    const score = scoreValue(value, rules) * (sign ?? 1);
    const previousFace = faces.at(-1);
    if (previousFace?.score === score) previousFace.probability += probability;
    else faces.push({ score, probability });
  }
  return faces;
}

/** Returns the untrimmed distribution of the sum over one starting die and its explosions. */
export function* sumExplosionChain(
  { terminal, exploding }: DrawFaces,
  explosionLimit: number,
): Steps<Distribution> {
  const terminalKernel = createKernel(terminal);
  const explodingKernel = createKernel(exploding);
  // The draw after the last permitted explosion ends the chain on any face.
  const cappedKernel = createKernel([...terminal, ...exploding]);
  const cappedRange = addRanges(scaleRange(explodingKernel, explosionLimit), cappedKernel);
  const chain = allocateDistribution(mergeRanges(terminalKernel, cappedRange));

  const prefixBuffers = new DoubleBuffer();
  const termBuffers = new DoubleBuffer();
  let prefix = createPointMass(0);
  for (let explosionCount = 0; explosionCount < explosionLimit; explosionCount++) {
    addScaled(chain, yield* convolveKernel(prefix, terminalKernel, termBuffers), 1);
    prefix = yield* convolveKernel(prefix, explodingKernel, prefixBuffers);
  }
  addScaled(chain, yield* convolveKernel(prefix, cappedKernel, termBuffers), 1);
  return chain;
}
