import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import {
  formatNotation,
  getVariableValues,
  parseNotation,
  parseTerms,
  type Pool,
  type Variable,
} from '@/core';
import { useCustomDice } from '@/data';

import { createTextState, type TextSelection, type TextState } from '../logic/textState';

/** `1d1` is invalid on the way to `1d10`, so an error is a hint until typing pauses this long. */
export const ERROR_DELAY_MS = 900;

export interface DraftText {
  text: string;
  /** True when the text came from a keyboard, so that its alternatives need a choice. */
  isTyped?: boolean;
}

interface DraftState extends TextState, DraftText {
  /** Set by an edit from outside the field, and cleared once the field reports another selection. */
  requestedSelection?: TextSelection;
  /** True when `requestedSelection` must not take the focus from another control. */
  preservesFocus?: boolean;
  /** True when the error or the choice of readings is shown. */
  isRevealed?: boolean;
}

interface FormulaDraftOptions {
  variables?: readonly Variable[];
  /** The text is added to other rolls, so it needs no dice. */
  isAddend?: boolean;
  /** Selects all of the text at first, so that a number or a die replaces it. */
  isInitiallySelected?: boolean;
  /** An earlier edit of the initial text to continue from. */
  restoredText?: DraftText;
}

export interface SubmittedFormula {
  pool: Pool;
  /** The text to store, which keeps its variables. */
  formula: string;
}

/** Holds the text that a `FormulaEditor` edits. `initialText` never needs a choice of reading. */
export function useFormulaDraft(
  initialText: string,
  { variables, isAddend = false, isInitiallySelected, restoredText }: FormulaDraftOptions = {},
) {
  const customDice = useCustomDice();
  const [state, setState] = useState((): DraftState => {
    const { text, isTyped } = restoredText ?? { text: initialText };
    const selection = { start: isInitiallySelected ? 0 : text.length, end: text.length };
    return { text, isTyped, selection, requestedSelection: selection };
  });
  const { text, isTyped = false, isRevealed = false } = state;
  const parseText = (formula: string) =>
    (isAddend ? parseTerms : parseNotation)(formula, {
      variables: getVariableValues({ variables }),
      customSides: customDice.map(({ sides }) => sides),
    });
  const result = parseText(text);
  const isChanged = text !== initialText;
  const needsChoice = result.ok && result.alternatives.length > 0 && isTyped && isChanged;
  const pool = result.ok && !needsChoice ? result.pool : null;
  const hasDelayedError = !result.ok && !['incomplete', 'no-dice'].includes(result.error.code);

  useEffect(() => {
    if (!hasDelayedError) return;
    const timeoutId = setTimeout(
      () => setState((current) => ({ ...current, isRevealed: true })),
      ERROR_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [hasDelayedError, text]);

  /** Applies `edit`, then focuses the field at the resulting selection unless `preservesFocus`. */
  const applyEdit = (
    edit: (current: TextState) => TextState & DraftText,
    preservesFocus?: boolean,
  ) =>
    setState((current) => {
      const next = edit(current);
      return {
        isTyped: current.isTyped && next.text !== '',
        ...next,
        requestedSelection: { ...next.selection },
        preservesFocus,
      };
    });

  return {
    text,
    initialText,
    variables,
    isAddend,
    isTyped,
    isChanged,
    result,
    /** Null while the text is invalid or needs a choice of reading. */
    pool,
    requestedSelection: state.requestedSelection,
    preservesFocus: state.preservesFocus === true,
    isErrorRevealed: !result.ok && isRevealed,
    isChoiceRevealed: needsChoice && isRevealed,

    parseText,
    setTypedText: (nextText: string) =>
      setState(({ selection }) => ({ text: nextText, selection, isTyped: nextText !== '' })),
    setSelection: (selection: TextSelection) =>
      setState((current) =>
        shallow(current.selection, selection)
          ? current
          : { ...current, selection, requestedSelection: undefined },
      ),
    applyEdit,
    /** Sets text that needs no choice of reading, and leaves the focus where it is. */
    replaceText: (nextText: string) => {
      const next = createTextState(nextText);
      setState({ ...next, requestedSelection: next.selection, preservesFocus: true });
    },
    /** Returns null, and reveals the error or the choice of readings, unless `pool` is set. */
    submit: (): SubmittedFormula | null => {
      if (pool) return { pool, formula: formatNotation(text, pool) || text };
      setState((current) => ({ ...current, isRevealed: true }));
      return null;
    },
  };
}

export type FormulaDraft = ReturnType<typeof useFormulaDraft>;
