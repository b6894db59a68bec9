import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components';
import { RADII } from '@/theme';

import { listAdjacentValues, listPromptValues } from './listPromptValues';

const COLUMN_COUNT = 6;

interface PromptValueGridProps {
  lastValue: number;
  isValid: (value: number) => boolean;
  onSelect: (value: number) => void;
}

/** Pages of consecutive numbers. Paging stops where the valid numbers end. */
export function PromptValueGrid({ lastValue, isValid, onSelect }: PromptValueGridProps) {
  const [values, setValues] = useState(() => listPromptValues(lastValue));
  const showPage = (direction: 1 | -1) => setValues(listAdjacentValues(values[0], direction));
  const validValues = values.filter(isValid);
  const isPastEnd = (value: number) => validValues.length > 0 && !isValid(value);
  return (
    <>
      <View style={styles.grid}>
        {values.map((value) => (
          <View key={value} style={styles.cell}>
            <Button
              variant={value === lastValue ? 'accent' : 'neutral'}
              label={`${value}`}
              disabled={!validValues.includes(value)}
              onPress={() => onSelect(value)}
              style={styles.key}
            />
          </View>
        ))}
      </View>
      <View style={styles.pager}>
        <Button
          icon="chevron-down"
          label="Lower"
          disabled={isPastEnd(values[0] - 1)}
          onPress={() => showPage(-1)}
          style={styles.pageButton}
        />
        <Button
          icon="chevron-up"
          label="Higher"
          disabled={isPastEnd(values[0] + values.length)}
          onPress={() => showPage(1)}
          style={styles.pageButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  // Rounded down, so that a full row never exceeds the grid's width.
  cell: { flexGrow: 1, minWidth: `${Math.floor(100 / COLUMN_COUNT)}%`, padding: 2 },
  key: { paddingHorizontal: 0, borderRadius: RADII.small },
  pager: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  pageButton: { flexGrow: 1 },
});
