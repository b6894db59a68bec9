export { DieGlyph } from './DieGlyph';
export { getLabelColor } from './dieStyle';
export type { DieFace, DieView } from './types';
