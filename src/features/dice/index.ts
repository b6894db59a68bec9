export { DieGlyph } from './DieGlyph';
export { DieMarks, hasMarks } from './DieMarks';
export { getDieStyle, getLabelColor, parseColor, resolveColorConflicts } from './dieStyle';
export type { DieFace, DieView } from './types';
export { useDiceSet } from './useDiceSet';
