import { StyleSheet } from 'react-native';

import { TextField } from '@/components';
import { computePlannedRange, parseNotation, parseOutcomeTable } from '@/core';

import { OutcomeTable } from '../OutcomeTable';
import { describeOutcomeTable } from './describeOutcomeTable';
import type { EditorFieldProps } from './types';
import { useDeferredError } from './useDeferredError';

interface OutcomesFieldProps extends EditorFieldProps {
  /** The text of the formula field, which may be invalid. */
  formula: string;
}

/** The text of an outcome table, with its live reading. */
export function OutcomesField({ formula, hasSubmitted, ...props }: OutcomesFieldProps) {
  const notation = parseNotation(formula);
  const totalRange = notation.ok ? computePlannedRange(notation.pool) : null;
  const table = parseOutcomeTable(props.value, totalRange?.min);
  const errorProps = useDeferredError(table.ok ? undefined : table.message, hasSubmitted);
  return (
    <>
      <TextField
        multiline
        autoFocus={props.value === ''}
        label="Outcomes"
        placeholder={'For example:\n10+ Success\n7-9 Partial success\n6 or less Miss'}
        hint={describeOutcomeTable(table, totalRange)}
        style={styles.input}
        {...errorProps}
        {...props}
      />
      {table.ok && table.outcomes.length > 0 && <OutcomeTable outcomes={table.outcomes} />}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 108, maxHeight: 180, paddingTop: 12, textAlignVertical: 'top' },
});
