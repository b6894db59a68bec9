import { splitRepeatPrefix } from '@/core';

import type { KeypadKey } from './keypadKeys';

export interface TextSelection {
  start: number;
  end: number;
}

export interface TextState {
  text: string;
  selection: TextSelection;
}

/** A `d` with no sign, opening parenthesis or repeat marker after it. */
const TRAILING_GROUP = /d[^+\-(x]*$/i;
/** What one key inserts, or one code point. A die's sides are deleted digit by digit. */
const TRAILING_TOKEN = /(?: *[+-]| *\(?(?:adv|dis)\)?|[kd][hl]|r[or]|min|df|[<>]=|[^]) *$/iu;

/** A die, captured, and its success condition. A condition after a rule can belong to that rule. */
const TRAILING_SUCCESS_CONDITION = /(d(?:\d+|%)) *[<>]?= *\d*$/i;
const TRAILING_D20_MODE = / \((?:adv|dis)\)$/;

/** Places the cursor between `before` and `after`. */
export function createTextState(before: string, after = ''): TextState {
  return { text: before + after, selection: { start: before.length, end: before.length } };
}

/** The body is the text after the repeat prefix. */
function getBodyStartIndex(text: string): number {
  return text.length - splitRepeatPrefix(text).body.length;
}

function appendToken(before: string, { token, kind }: KeypadKey): string {
  if (kind === 'sign' && before.trim()) return `${before.trimEnd()} ${token} `;
  // Without the sign, `2d6` and `d4` would join into the drop rule `2d6d4`.
  if (kind === 'die' && TRAILING_GROUP.test(before)) return `${before.trimEnd()} + ${token}`;
  if (token.endsWith('=')) return before.replace(TRAILING_SUCCESS_CONDITION, '$1') + token;
  return before + token;
}

/**
 * Replaces the selection with the token of `key`. When all of the body is selected, a key that
 * cannot start a formula extends the text instead. A D20 mode always stays last.
 */
export function insertKey({ text, selection }: TextState, key: KeypadKey): TextState {
  const bodyStartIndex = getBodyStartIndex(text);
  if (key.kind === 'mode') {
    const sum = text.slice(bodyStartIndex).replace(TRAILING_D20_MODE, '').trimEnd();
    return createTextState(`${text.slice(0, bodyStartIndex)}${sum || 'd20'} (${key.token})`);
  }
  const isBodySelected = selection.start <= bodyStartIndex && selection.end === text.length;
  const extendsText = isBodySelected && key.kind !== 'digit' && key.kind !== 'die';
  const before = extendsText ? text : text.slice(0, selection.start);
  const d20Mode = TRAILING_D20_MODE.exec(before)?.[0] ?? '';
  return createTextState(
    appendToken(before.replace(TRAILING_D20_MODE, ''), key),
    d20Mode + text.slice(selection.end),
  );
}

/** Deletes the selection, or the token before the cursor. */
export function deleteBackward({ text, selection: { start, end } }: TextState): TextState {
  const before = text.slice(0, start);
  return createTextState(
    start < end ? before : before.replace(TRAILING_TOKEN, ''),
    text.slice(end),
  );
}

/** Rewrites the repeat prefix. The selection keeps its range within the body. */
export function replaceRepeatCount({ text, selection }: TextState, repeatCount: number): TextState {
  const bodyStartIndex = getBodyStartIndex(text);
  const prefix = repeatCount > 1 ? `${repeatCount}x ` : '';
  const mapIndex = (index: number) => prefix.length + Math.max(0, index - bodyStartIndex);
  return {
    text: prefix + text.slice(bodyStartIndex),
    selection: { start: mapIndex(selection.start), end: mapIndex(selection.end) },
  };
}
