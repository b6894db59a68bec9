/** The components that load after start-up. They share most of their code, so they form one bundle. */
export { FormulaEditor } from './FormulaEditor';
export { FormulaSheet } from './FormulaSheet';
export { GroupSheet } from './GroupSheet';
