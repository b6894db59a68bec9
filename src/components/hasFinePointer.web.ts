import type * as native from './hasFinePointer';

export const hasFinePointer = (() =>
  matchMedia('(pointer: fine)').matches) satisfies typeof native.hasFinePointer;
