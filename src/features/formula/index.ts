export * from './FormulaSheet';
export * from './GroupSheet';
