import type { RandomSource } from '@/core';

/** Makes each draw produce the next scripted die value. */
export class ScriptedRandomSource implements RandomSource {
  readonly remainingValues: number[];

  constructor(values: readonly number[]) {
    this.remainingValues = [...values];
  }

  drawUint32(): number {
    const value = this.remainingValues.shift();
    if (value === undefined) throw new Error('ScriptedRandomSource has no remaining values');
    return value - 1;
  }
}

/** A deterministic generator: a Weyl sequence through a 32-bit avalanche hash. */
export class SeededRandomSource implements RandomSource {
  private state: number;

  constructor(seed: number) {
    this.state = seed;
  }

  drawUint32(): number {
    this.state = (this.state + 0x9e3779b9) | 0;
    let hash = Math.imul(this.state ^ (this.state >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return (hash ^ (hash >>> 16)) >>> 0;
  }
}
