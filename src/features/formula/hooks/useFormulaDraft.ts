import { useEffect, useState } from 'react';

import { formatFormula, parseNotation, type Pool } from '@/core';

import { replaceRepeatCount, type TextSelection, type TextState } from '../logic/textEdits';

/** `1d1` is invalid on the way to `1d10`, so an error is a hint until typing pauses this long. */
export const ERROR_DELAY_MS = 900;

/** The text of a dismissed sheet, by the pool that it was opened on. */
const dismissedTexts = new WeakMap<Pool, string>();

interface DraftState extends TextState {
  /** Set by an edit from outside the field, and cleared once the field reports its selection. */
  requestedSelection?: TextSelection;
  /** True when `requestedSelection` must not take the focus from another control. */
  preservesFocus?: boolean;
  isErrorRevealed?: boolean;
}

function createInitialState(pool: Pool): DraftState {
  const text = dismissedTexts.get(pool) ?? (pool.groups.length > 0 ? formatFormula(pool) : '');
  const selection = { start: 0, end: text.length };
  return { text, selection, requestedSelection: selection };
}

/** Holds the text being edited, which starts as the formula of `pool`. */
export function useFormulaDraft(pool: Pool) {
  const [state, setState] = useState(() => createInitialState(pool));
  const { text } = state;
  const result = parseNotation(text);
  const hasDelayedError = !result.ok && !['incomplete', 'no-dice'].includes(result.error.code);

  useEffect(() => {
    if (!hasDelayedError) return;
    const timeoutId = setTimeout(
      () => setState((current) => ({ ...current, isErrorRevealed: true })),
      ERROR_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [hasDelayedError, text]);

  return {
    text,
    result,
    requestedSelection: state.requestedSelection,
    preservesFocus: state.preservesFocus === true,
    isErrorRevealed: !result.ok && state.isErrorRevealed === true,

    setText: (nextText: string) => setState(({ selection }) => ({ text: nextText, selection })),
    setRepeatCount: (count: number) =>
      setState((current) => {
        const next = replaceRepeatCount(current, count);
        return { ...next, requestedSelection: next.selection, preservesFocus: true };
      }),
    setSelection: (selection: TextSelection) =>
      setState((current) => ({ ...current, selection, requestedSelection: undefined })),
    /** Applies `edit`, then focuses the field at the resulting selection. */
    applyEdit: (edit: (current: TextState) => TextState) =>
      setState((current) => {
        const next = edit(current);
        return { ...next, requestedSelection: next.selection };
      }),
    /** Passes the pool to `onValid`, or reveals the error. */
    submitPool: (onValid: (parsedPool: Pool) => void) => {
      if (result.ok) {
        dismissedTexts.delete(pool);
        onValid(result.pool);
      } else {
        setState({ ...state, isErrorRevealed: true });
      }
    },
    /** Keeps the text for the next time that the sheet opens on the same pool. */
    retainText: () => {
      if (text.trim()) dismissedTexts.set(pool, text);
      else dismissedTexts.delete(pool);
    },
  };
}
