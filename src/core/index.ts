export * from './dice';
export * from './notation';
export * from './numbers';
export * from './presets';
export * from './probability';
export * from './records';
export * from './text';
