export { formatRanges } from './describeMismatch';
export * from './parseOutcomeTable';
export type { OutcomeTableResult, TableReading } from './types';
