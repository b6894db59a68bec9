/** Writes assets/sounds/: modal synthesis of resin dice hitting a wooden tray and each other. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { WaveFile } from 'wavefile';

import { BOUNCE_FRACTIONS, EARLIEST_REST_FRACTION, ROLL_DURATION_MS } from '@/core/dice/rollTiming';
import { drawUnitFloat } from '@/core/dice/sampling';
import type { RollSoundName } from '@/services/effects/rollSounds';
import { SeededRandomSource } from '@test/randomSources';

import { PROJECT_DIRECTORY } from './lib/paths';

const SAMPLE_RATE = 24_000;
const ROLL_SECONDS = ROLL_DURATION_MS / 1000;
const IMPACT_SECONDS = 0.11;

type Mode = readonly [frequencyHz: number, decaySeconds: number, gain: number];

interface Impact {
  startSeconds: number;
  strength: number;
  /** Scales the die's mode frequencies: a smaller die rings higher. */
  pitchRatio: number;
  target: 'tray' | 'die';
}

const random = new SeededRandomSource(20);

function drawBetween(min: number, max: number): number {
  return min + (max - min) * drawUnitFloat(random);
}

/** Spreads inharmonic modes over a band. The decay follows from the material's quality factor. */
function createModes(count: number, minHz: number, maxHz: number, qualityFactor: number): Mode[] {
  return Array.from({ length: count }, (_, index) => {
    const bandFraction = (index + drawBetween(0.1, 0.9)) / count;
    const frequencyHz = minHz * (maxHz / minHz) ** bandFraction;
    const gain = Math.sin(Math.PI * bandFraction) / Math.sqrt(count);
    return [frequencyHz, qualityFactor / (Math.PI * frequencyHz), gain];
  });
}

const TRAY_MODES = createModes(28, 240, 4600, 20);
const DIE_MODES = createModes(14, 2100, 9400, 42);

function addModes(samples: Float64Array, modes: readonly Mode[], level: number, pitchRatio = 1) {
  for (const [frequencyHz, decaySeconds, gain] of modes) {
    // The contact point decides how strongly, and with which sign, each mode is excited.
    const amplitude = level * gain * Math.cos(drawBetween(0, Math.PI));
    for (let index = 0; index < samples.length; index++) {
      const seconds = index / SAMPLE_RATE;
      const phase = 2 * Math.PI * frequencyHz * pitchRatio * seconds;
      samples[index] += amplitude * Math.exp(-seconds / decaySeconds) * Math.sin(phase);
    }
  }
}

/** Adds decaying noise through a one-pole low-pass filter with the given `smoothing` in [0, 1). */
function addNoise(samples: Float64Array, level: number, decaySeconds: number, smoothing: number) {
  let filtered = 0;
  for (let index = 0; index < samples.length; index++) {
    filtered = smoothing * filtered + (1 - smoothing) * drawBetween(-1, 1);
    samples[index] += level * filtered * Math.exp(-index / SAMPLE_RATE / decaySeconds);
  }
}

function renderImpacts(impacts: readonly Impact[]): Float64Array {
  const endSeconds = Math.max(...impacts.map((impact) => impact.startSeconds)) + IMPACT_SECONDS;
  const samples = new Float64Array(Math.ceil(endSeconds * SAMPLE_RATE));
  for (const { startSeconds, strength, pitchRatio, target } of impacts) {
    const startIndex = Math.floor(startSeconds * SAMPLE_RATE);
    const segment = samples.subarray(startIndex, startIndex + IMPACT_SECONDS * SAMPLE_RATE);
    addModes(segment, TRAY_MODES, strength * (target === 'tray' ? 1 : 0.12));
    addModes(segment, DIE_MODES, strength, pitchRatio);
    // The contact transient, then the room's diffuse reflections.
    addNoise(segment, strength * 0.7, 0.0012, 0.2);
    addNoise(segment, strength * 0.07, 0.022, 0.65);
  }
  return samples;
}

/** A settling die rocks between its edges at shrinking intervals. */
function createSettlingImpacts(first: Impact, endSeconds: number): Impact[] {
  const intervalRatio = drawBetween(0.55, 0.68);
  return [1, 2, 3, 4, 5].map((step) => ({
    ...first,
    startSeconds: endSeconds - (endSeconds - first.startSeconds) * intervalRatio ** step,
    strength: first.strength * 0.72 ** step * drawBetween(0.7, 1.1),
  }));
}

function createDieImpacts(restFraction: number, level: number, collisionCount: number): Impact[] {
  const motionSeconds = ROLL_SECONDS * restFraction;
  const pitchRatio = drawBetween(0.82, 1.2);
  const createImpact = (fraction: number, strength: number, target: Impact['target']): Impact => ({
    startSeconds: fraction * motionSeconds,
    strength: strength * level,
    pitchRatio,
    target,
  });
  const bounces = BOUNCE_FRACTIONS.map((fraction, index) =>
    createImpact(fraction, 0.68 ** index, 'tray'),
  );
  return [
    // The release is audible at once, so that the sound does not seem to lag behind the tap.
    createImpact((1 - restFraction) * drawBetween(0.2, 0.8), 0.16, 'die'),
    ...bounces,
    // A spinning die lands on a corner, then strikes with an edge.
    ...BOUNCE_FRACTIONS.map((fraction, index) =>
      createImpact(fraction + drawBetween(0.02, 0.06), 0.4 * 0.8 ** index, 'tray'),
    ),
    ...createSettlingImpacts(bounces[bounces.length - 1], motionSeconds),
    ...Array.from({ length: collisionCount }, () => {
      const fraction = drawBetween(BOUNCE_FRACTIONS[0], 0.85);
      return createImpact(fraction, 0.75 * (1 - fraction), 'die');
    }),
  ];
}

function createRollImpacts(dieCount: number, collisionsPerDie: number): Impact[] {
  return Array.from({ length: dieCount }, (_, index) =>
    index === 0
      ? createDieImpacts(1, 1, collisionsPerDie)
      : createDieImpacts(
          drawBetween(EARLIEST_REST_FRACTION, 1),
          drawBetween(0.5, 1),
          collisionsPerDie,
        ),
  ).flat();
}

function createLandingImpacts(): Impact[] {
  const pitchRatio = drawBetween(0.85, 1.15);
  const landing: Impact = { startSeconds: 0, strength: 1, pitchRatio, target: 'tray' };
  return [landing, ...createSettlingImpacts({ ...landing, strength: 0.6 }, 0.13)];
}

interface SoundRecipe {
  variantCount: number;
  peakLevel: number;
  createImpacts: () => Impact[];
}

const RECIPES: Record<RollSoundName, SoundRecipe> = {
  one: { variantCount: 3, peakLevel: 0.72, createImpacts: () => createRollImpacts(1, 0) },
  few: { variantCount: 2, peakLevel: 0.8, createImpacts: () => createRollImpacts(3, 2) },
  many: { variantCount: 2, peakLevel: 0.88, createImpacts: () => createRollImpacts(11, 4) },
  landing: { variantCount: 2, peakLevel: 0.72, createImpacts: createLandingImpacts },
};

function encodeWav(samples: Float64Array, peakLevel: number): Uint8Array {
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  // Soft saturation raises the quiet impacts to a level that a phone speaker reproduces.
  const drive = 1.6;
  const scale = (peakLevel * 0x7fff) / Math.tanh(drive);
  const pcm = Int16Array.from(samples, (sample) => scale * Math.tanh((drive * sample) / peak));
  const wav = new WaveFile();
  wav.fromScratch(1, SAMPLE_RATE, '16', pcm);
  return wav.toBuffer();
}

for (const [name, { variantCount, peakLevel, createImpacts }] of Object.entries(RECIPES)) {
  for (let variant = 1; variant <= variantCount; variant++) {
    const filePath = path.join(PROJECT_DIRECTORY, 'assets/sounds', `${name}-${variant}.wav`);
    writeFileSync(filePath, encodeWav(renderImpacts(createImpacts()), peakLevel));
  }
}
