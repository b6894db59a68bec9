import { useState, type Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { TextField } from '@/components';
import { formatCount, parseOutcomeTable, type OutcomeTableResult } from '@/core';

import { OutcomeTable } from '../OutcomeTable';

interface OutcomesFieldProps {
  ref: Ref<TextInput>;
  text: string;
  hasSubmitted: boolean;
  onChangeText: (text: string) => void;
}

function describeTable(table: OutcomeTableResult): string {
  if (!table.ok) return table.message;
  if (table.outcomes.length === 0) {
    return 'One per line: a total or a range, then what it means. You can paste a whole table.';
  }
  const headerNotes = table.headerLines.map((line) => ` Heading skipped: “${line}”.`);
  return `${formatCount(table.outcomes.length, 'outcome')}.${headerNotes.join('')}`;
}

/** The text of an outcome table, with its live reading. */
export function OutcomesField({ ref, text, hasSubmitted, onChangeText }: OutcomesFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const table = parseOutcomeTable(text);
  // Every line is incomplete while it is typed, so its message is a hint until the edit ends.
  const showsError = !table.ok && (hasSubmitted || !isFocused);
  return (
    <>
      <TextField
        ref={ref}
        multiline
        autoFocus={text === ''}
        label="Outcomes"
        placeholder={'10+ Success\n7-9 Partial success\n6 or less Miss'}
        value={text}
        hint={describeTable(table)}
        error={showsError ? table.message : null}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {table.ok && table.outcomes.length > 0 && <OutcomeTable outcomes={table.outcomes} />}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 108, maxHeight: 180, paddingTop: 12, textAlignVertical: 'top' },
});
