import { useMemo, useState } from 'react';

import {
  formatFormula,
  formatOutcome,
  parseNotation,
  sortByMinimum,
  type OutcomeRange,
} from '@/core';
import {
  exceedsTableTextLimit,
  parseOutcomeTable,
  type OutcomeTableResult,
  type TableReading,
} from '@/core/tables';
import type { FormulaDraft } from '@/features/formula';

/** A table that was read without a formula, and the formula that it then filled in. */
interface Inference {
  table: OutcomeTableResult;
  formula: string;
}

/** Takes the formula as text, so that a long table is not read again for an equal `Pool`. */
function useParsedTable(text: string, formula: string): OutcomeTableResult {
  return useMemo(() => {
    const notation = parseNotation(formula);
    return parseOutcomeTable(text, notation.ok ? notation.pool : undefined);
  }, [text, formula]);
}

/**
 * Holds the text of an outcome table and the user's choice among its readings. While the formula is
 * blank, or still the one that the table filled in, the formula follows the table.
 */
export function useTableDraft(
  storedOutcomes: readonly OutcomeRange[] | undefined,
  formulaDraft: FormulaDraft,
) {
  const [initialText] = useState(() =>
    sortByMinimum(storedOutcomes ?? [])
      .map(formatOutcome)
      .join('\n'),
  );
  const [text, setText] = useState(initialText);
  const [inference, setInference] = useState<Inference | null>(null);
  const [chosenKey, setChosenKey] = useState<string | null>(null);
  const [isTextRefused, setIsTextRefused] = useState(false);

  const isChanged = text !== initialText;
  // Stored outcomes are not read again until something changes, so they raise no question twice.
  const keepsStoredOutcomes = !isChanged && !formulaDraft.isChanged;
  const inferredTable = inference?.formula === formulaDraft.text ? inference.table : null;
  const parsedTable = useParsedTable(
    keepsStoredOutcomes || inferredTable ? '' : text,
    formulaDraft.pool ? formatFormula(formulaDraft.pool) : '',
  );
  const table = inferredTable ?? parsedTable;
  const findReading = (result: OutcomeTableResult) =>
    result.ok ? result : result.readings.find(({ key }) => key === chosenKey);
  const reading = findReading(table);
  const drivesFormula = inferredTable !== null || formulaDraft.text === '';

  function fillFormula(nextTable: OutcomeTableResult, nextReading: TableReading | undefined) {
    const formula = nextReading ? (nextReading.formula ?? '') : formulaDraft.text;
    setInference({ table: nextTable, formula });
    if (formula !== formulaDraft.text) formulaDraft.replaceText(formula);
  }

  return {
    text,
    table,
    /** Undefined while the text is invalid or needs a choice. */
    reading,
    firstReading: table.ok ? table : table.readings.at(0),
    outcomes: keepsStoredOutcomes ? (storedOutcomes ?? []) : reading?.outcomes,
    isChanged,
    /** True after an edit that was dropped for its length. */
    isTextRefused,

    changeText: (nextText: string) => {
      const isTooLong = exceedsTableTextLimit(nextText);
      setIsTextRefused(isTooLong);
      if (isTooLong) return;
      setText(nextText);
      setInference(null);
      if (!drivesFormula) return;
      const nextTable = parseOutcomeTable(nextText);
      fillFormula(
        nextTable,
        nextTable.ok ? nextTable : (findReading(nextTable) ?? nextTable.readings.at(0)),
      );
    },
    refuseText: () => setIsTextRefused(true),
    chooseReading: (chosenReading: TableReading | null) => {
      setChosenKey(chosenReading?.key ?? null);
      if (drivesFormula && chosenReading) fillFormula(table, chosenReading);
    },
  };
}

export type TableDraft = ReturnType<typeof useTableDraft>;
