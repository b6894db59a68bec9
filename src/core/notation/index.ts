export { Lexer } from './Lexer';
export { normalizeText } from './normalizeText';
export { parseNotation, parseTerms } from './parseNotation';
export { COMPARISON_TOKENS, getRuleName } from './parseRules';
export { splitRepeatPrefix } from './splitRepeatPrefix';
export type * from './types';
export { formatNotation, isVariableName, listVariableNames, renameVariable } from './variables';
