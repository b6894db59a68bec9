/** The solids and numerals of dice, which the SVG glyphs and the 3D meshes share. */
export * from './glyphOutlines.generated';
export * from './numerals';
export * from './polyhedron';
export type { ShapeName } from './shapeDefinitions';
export * from './shapes';
export * from './vectors';
