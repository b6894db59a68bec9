export { COMPARISON_TOKENS, END_TOKEN, INTEGER_TOKEN, Lexer } from './Lexer';
export { normalizeText } from './normalizeText';
export * from './parseNotation';
export { getRuleName } from './parseRules';
export * from './splitRepeatPrefix';
export type * from './types';
export * from './variables';
