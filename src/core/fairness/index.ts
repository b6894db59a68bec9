export * from './chiSquare';
export * from './faceCounts';
