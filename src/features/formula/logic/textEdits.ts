/** Applies keypad keys to the text of the field. */
import { splitRepeatPrefix } from '@/core';

import { expandD20ModeToken, toggleD20Mode } from './d20ModeEdits';
import { insertComparison, insertRule, insertTarget } from './ruleEdits';
import {
  deleteToken,
  insertCloseParenthesis,
  insertDie,
  insertDigit,
  insertOpenParenthesis,
  insertOperator,
  insertValue,
} from './termEdits';
import { createTextState, type TextState } from './textState';
import { findOpenBracketIndex, hasKind, type Token, type TokenKind } from './tokens';
import { createTokenState, formatTokenState, type TokenState } from './tokenState';

const TOKEN_EDITS = {
  number: insertDigit,
  die: insertDie,
  variable: insertValue,
  sign: insertOperator,
  factor: insertOperator,
  open: insertOpenParenthesis,
  close: insertCloseParenthesis,
  rule: insertRule,
  comparison: insertComparison,
  mode: toggleD20Mode,
  versus: insertTarget,
} satisfies Partial<Record<TokenKind, (state: TokenState, key: Token) => TokenState>>;

export interface KeyToken extends Token {
  kind: keyof typeof TOKEN_EDITS;
}

/** The body is the text after the repeat prefix. */
function getBodyStartIndex(text: string): number {
  return text.length - splitRepeatPrefix(text).body.length;
}

/** Moves the caret from a target to the end of the total. A factor `key` gets all of that sum. */
function moveCaretToTotal({ before, after }: TokenState, key: Token): TokenState {
  const index = before.findIndex((token) => hasKind(token, 'mode', 'versus'));
  const total = index < 0 ? before : before.slice(0, index);
  const state = { before: total, after: [...before.slice(total.length), ...after] };
  const isSum = total.some(
    ({ kind }, tokenIndex) =>
      kind === 'sign' && findOpenBracketIndex(total.slice(0, tokenIndex)) < 0,
  );
  return key.kind === 'factor' && isSum ? insertCloseParenthesis(state) : state;
}

/**
 * A key that can start a term replaces the selection. An operator or a rule extends the total of a
 * selected formula. Any other key acts at the selection's end.
 */
export function insertKey(textState: TextState, key: KeyToken): TextState {
  const { text, selection } = textState;
  const replacesSelection = hasKind(key, 'number', 'die', 'variable', 'open');
  const start = replacesSelection ? selection.start : selection.end;
  let state = createTokenState({ ...textState, selection: { ...selection, start } });
  if (state.joinsDigits && hasKind(key, 'rule', 'comparison', 'mode', 'versus')) {
    // These keys act elsewhere, so they must not split the number around the caret.
    return insertKey(createTextState(text, selection.end + 1), key);
  }
  const isAllSelected = selection.start <= getBodyStartIndex(text) && selection.end === text.length;
  if (isAllSelected && hasKind(key, 'sign', 'factor', 'close', 'rule')) {
    state = moveCaretToTotal(state, key);
  } else if (hasKind(state.before.at(-1), 'mode')) {
    state.after = [...state.before.slice(-1), ...state.after];
    state.before = state.before.slice(0, -1);
  }
  const nextState = TOKEN_EDITS[key.kind](state, key);
  if (nextState === state) return textState;
  return formatTokenState({
    ...expandD20ModeToken(nextState),
    joinsDigits: key.kind === 'number' && /^\d/.test(text.slice(selection.end)),
  });
}

/** Deletes the selection, or the token before the caret. A D20 mode goes with the last die. */
export function deleteBackward(textState: TextState): TextState {
  const { start, end } = textState.selection;
  const state =
    start < end ? createTokenState(textState) : deleteToken(createTokenState(textState));
  const hasDice = [...state.before, ...state.after].some(({ kind }) => kind === 'die');
  return formatTokenState(
    hasDice ? state : { ...state, after: state.after.filter(({ kind }) => kind !== 'mode') },
  );
}

/** Rewrites the repeat prefix. The selection keeps its range within the body. */
export function replaceRepeatCount(
  { text, selection, pending }: TextState,
  repeatCount: number,
): TextState {
  const bodyStartIndex = getBodyStartIndex(text);
  const prefix = repeatCount > 1 ? `${repeatCount}x ` : '';
  const mapIndex = (index: number) => prefix.length + Math.max(0, index - bodyStartIndex);
  return {
    text: prefix + text.slice(bodyStartIndex),
    selection: { start: mapIndex(selection.start), end: mapIndex(selection.end) },
    pending: pending && { ...pending, caretIndex: mapIndex(pending.caretIndex) },
  };
}

/** Replaces `text` with `formula`. A repeat count that `initialText` did not have carries over. */
export function replaceFormula(text: string, formula: string, initialText: string): TextState {
  const { repeatCount } = splitRepeatPrefix(text);
  const isRepeatNew = repeatCount > 1 && repeatCount !== splitRepeatPrefix(initialText).repeatCount;
  const state = createTextState(formula);
  return isRepeatNew && getBodyStartIndex(formula) === 0
    ? replaceRepeatCount(state, repeatCount)
    : state;
}
