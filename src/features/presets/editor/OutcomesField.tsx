import { useState, type RefObject } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { Button, DeferredMount, TextField } from '@/components';
import { formatCount, formatList, quoteExcerpt } from '@/core';
import { formatRanges, TABLE_TEXT_LIMIT_MESSAGE, type TableReading } from '@/core/tables';
import type { FormulaDraft } from '@/features/formula';

import { OutcomeTable } from '../OutcomeTable';
import { TableReadingChoice } from './TableReadingChoice';
import { usePasteLimit } from './usePasteLimit';
import type { TableDraft } from './useTableDraft';

const MAX_LISTED_LINE_COUNT = 3;

interface OutcomesFieldProps {
  inputRef: RefObject<TextInput | null>;
  draft: TableDraft;
  formula: FormulaDraft;
  /** True when the last submission was refused because of this field. */
  isRefused: boolean;
  onFocus: () => void;
}

function describeReading(
  { unreachableOutcomes, skippedLines }: TableReading,
  outcomeCount: number,
): string {
  if (outcomeCount === 0) return 'Paste a table or a list, or type one outcome per line.';
  const skippedText = formatList(skippedLines.map(quoteExcerpt), MAX_LISTED_LINE_COUNT);
  return [
    `${formatCount(outcomeCount, 'outcome')}.`,
    unreachableOutcomes.length > 0 && `${formatRanges(unreachableOutcomes)} can't be rolled.`,
    skippedLines.length > 0 && `Left out: ${skippedText}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** The text of an outcome table, with any question about it and a preview of each range. */
export function OutcomesField({
  inputRef,
  draft,
  formula,
  isRefused,
  onFocus,
}: OutcomesFieldProps) {
  const { table, reading, firstReading } = draft;
  const [isFocused, setIsFocused] = useState(false);
  const pasteLimitProps = usePasteLimit(inputRef, draft.refuseText);
  const readings = table.ok ? [] : table.readings;
  const previewReading = reading ?? (readings.length === 1 ? firstReading : undefined);
  const outcomes = draft.outcomes ?? previewReading?.outcomes ?? [];
  const isMismatched =
    firstReading && firstReading.gaps.length + firstReading.unreachableOutcomes.length > 0;
  const ownFormula = isMismatched || !formula.pool ? firstReading?.formula : null;
  const question = table.ok || reading ? undefined : table.message;
  // Valid text passes through invalid states while it is typed, and a choice is no error.
  const tableError = isRefused || (!isFocused && !firstReading) ? question : null;

  return (
    <>
      <TextField
        ref={inputRef}
        {...pasteLimitProps}
        multiline
        autoFocus={draft.text === ''}
        autoCorrect={false}
        spellCheck={false}
        label="Outcomes"
        placeholder={'For example:\n10+ Success\n7-9 Partial success\n6 or less Miss'}
        value={draft.text}
        hint={reading ? describeReading(reading, outcomes.length) : question}
        error={draft.isTextRefused ? TABLE_TEXT_LIMIT_MESSAGE : tableError}
        onChangeText={draft.changeText}
        onFocus={() => {
          setIsFocused(true);
          onFocus();
        }}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {ownFormula && ownFormula !== formula.text ? (
        <Button
          variant="accent"
          label={`Use ${ownFormula}`}
          onPress={() => formula.replaceText(ownFormula)}
        />
      ) : null}
      {readings.length > 0 && (
        <TableReadingChoice
          key={String(isRefused)}
          readings={readings}
          chosenReading={reading}
          isRequested={isRefused}
          onChoose={draft.chooseReading}
        />
      )}
      {outcomes.length > 0 && (
        <DeferredMount>
          <OutcomeTable
            outcomes={outcomes}
            gaps={outcomes.length > 1 ? previewReading?.gaps : undefined}
          />
        </DeferredMount>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { height: 132, paddingTop: 12, textAlignVertical: 'top' },
});
