export { COMPARISON_TOKENS, END_TOKEN, INTEGER_TOKEN, Lexer } from './Lexer';
export { normalizeText } from './normalizeText';
export { parseNotation, parseTerms } from './parseNotation';
export { getRuleName } from './parseRules';
export { splitRepeatPrefix } from './splitRepeatPrefix';
export type * from './types';
export { formatNotation, isVariableName, listVariableNames, renameVariable } from './variables';
