import { StyleSheet } from 'react-native';

import { TextField } from '@/components';
import { formatCount, parseOutcomeTable, type OutcomeTableResult } from '@/core';

import { OutcomeTable } from '../OutcomeTable';
import type { EditorFieldProps } from './types';
import { useDeferredError } from './useDeferredError';

function describeTable(table: OutcomeTableResult): string {
  if (!table.ok) return table.message;
  if (table.outcomes.length === 0) {
    return 'One per line: a total or a range, then what it means. You can paste a whole table.';
  }
  const headerNotes = table.headerLines.map((line) => ` Heading skipped: “${line}”.`);
  return `${formatCount(table.outcomes.length, 'outcome')}.${headerNotes.join('')}`;
}

/** The text of an outcome table, with its live reading. */
export function OutcomesField({ hasSubmitted, ...props }: EditorFieldProps) {
  const table = parseOutcomeTable(props.value);
  const errorProps = useDeferredError(table.ok ? undefined : table.message, hasSubmitted);
  return (
    <>
      <TextField
        multiline
        autoFocus={props.value === ''}
        label="Outcomes"
        placeholder={'For example:\n10+ Success\n7-9 Partial success\n6 or less Miss'}
        hint={describeTable(table)}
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
