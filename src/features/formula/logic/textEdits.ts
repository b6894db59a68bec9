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

const TRAILING_D20_MODE = / \((?:adv|dis)\)$/;

/** Places the cursor between `before` and `after`. */
export function createTextState(before: string, after = ''): TextState {
  return { text: before + after, selection: { start: before.length, end: before.length } };
}

function appendToken(before: string, { token, kind }: KeypadKey): string {
  if (kind === 'sign' && before.trim()) return `${before.trimEnd()} ${token} `;
  // Without the sign, `2d6` and `d4` would join into the drop rule `2d6d4`.
  if (kind === 'die' && TRAILING_GROUP.test(before)) return `${before.trimEnd()} + ${token}`;
  return before + token;
}

/**
 * Replaces the selection with the token of `key`. When all of the text is selected, a key that
 * cannot start a formula extends the text instead. A D20 mode always stays last.
 */
export function insertKey({ text, selection }: TextState, key: KeypadKey): TextState {
  if (key.kind === 'mode') {
    const sum = text.replace(TRAILING_D20_MODE, '').trimEnd();
    return createTextState(`${sum || 'd20'} (${key.token})`);
  }
  const isAllSelected = selection.end - selection.start === text.length;
  const extendsText = isAllSelected && key.kind !== 'digit' && key.kind !== 'die';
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

/** Rewrites the repeat prefix. The cursor keeps its index within the rest of the text. */
export function replaceRepeatCount({ text, selection }: TextState, repeatCount: number): TextState {
  const { body } = splitRepeatPrefix(text);
  const prefix = repeatCount > 1 ? `${repeatCount}x ` : '';
  const cursorIndex = Math.max(0, selection.end - (text.length - body.length));
  return createTextState(prefix + body.slice(0, cursorIndex), body.slice(cursorIndex));
}
