import { createLazyComponent } from '@/lazy';

export { OutcomeText } from './components/OutcomeText';
export { buildRolledDice, buildUnrolledDice } from './logic/dieViews';
export type { EntryOrder } from './logic/entryOrder';
export { findPendingMention } from './logic/mentionedDice';
export { formatSuccessCount, GRADE_MARKS, TEXT_SEPARATOR } from './logic/outcomeView';
export { formatRollName, isPartialReroll } from './logic/rollNames';
export { describeRoll } from './logic/rollReports';
export { fitRollTitle } from './logic/rollTitle';
export { estimateTextWidth } from './logic/textMetrics';
export { ResultSummary } from './summary/ResultSummary';
export { getSummaryMetrics } from './summary/summaryMetrics';

export const DetailsSheet = createLazyComponent('DetailsSheet');
export const EntryValues = createLazyComponent('EntryValues');
