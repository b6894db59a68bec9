export * from './FormulaSheet';
export * from './GroupSheet';
export { FormulaStrip } from './components/FormulaStrip';
export { describePool } from './logic/describePool';
