import { normalizeText } from '@/core';

import { createTextState, type PendingInput, type TextState } from './textState';
import { formatTokens, hasKind, listTokens, type Token } from './tokens';

/** The tokens on each side of the caret. */
export interface TokenState {
  before: readonly Token[];
  after: readonly Token[];
  pending?: PendingInput;
  /** True when a number on each side of the caret is one number. */
  joinsDigits?: boolean;
}

/** Omits the selected tokens. Only a number can be split; in another token the caret moves to its end. */
export function createTokenState({ text, selection, pending }: TextState): TokenState {
  const start = normalizeText(text.slice(0, selection.start)).length;
  const end = normalizeText(text.slice(0, selection.end)).length;
  const before: Token[] = [];
  const after: Token[] = [];
  let joinsDigits = false;
  for (const { startIndex, endIndex, ...token } of listTokens(normalizeText(text))) {
    if (endIndex <= start) {
      before.push(token);
    } else if (startIndex >= end) {
      after.push(token);
    } else if (token.kind === 'number') {
      if (start > startIndex)
        before.push({ ...token, text: token.text.slice(0, start - startIndex) });
      if (end < endIndex) after.push({ ...token, text: token.text.slice(end - startIndex) });
      joinsDigits = start > startIndex && end < endIndex;
    } else if (start === end) {
      before.push(token);
    }
  }
  const isPending = start === end && pending?.caretIndex === selection.end;
  return { before, after, joinsDigits, pending: isPending ? pending.input : undefined };
}

export function formatTokenState({ before, after, pending, joinsDigits }: TokenState): TextState {
  const tokens = [...before, ...after];
  if (joinsDigits && hasKind(before.at(-1), 'number') && hasKind(after[0], 'number')) {
    const index = before.length - 1;
    tokens.splice(index, 2, { kind: 'number', text: before[index].text + after[0].text });
  }
  const caretIndex = formatTokens(before).length;
  const state = createTextState(formatTokens(tokens), caretIndex);
  return pending ? { ...state, pending: { input: pending, caretIndex } } : state;
}

/** Replaces the `deleteCount` tokens before the caret with `tokens`. */
export function spliceTokens(
  { before, after }: TokenState,
  deleteCount: number,
  ...tokens: Token[]
): TokenState {
  return { before: [...before.slice(0, before.length - deleteCount), ...tokens], after };
}
