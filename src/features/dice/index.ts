export { DieGlyph } from './DieGlyph';
export type { DieView } from './types';
