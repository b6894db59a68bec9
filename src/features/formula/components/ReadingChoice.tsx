import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable, useAnnouncement, useSurfaceStyle } from '@/components';
import { formatNotation } from '@/core';
import { RADII } from '@/theme';

import type { FormulaDraft, SubmittedFormula } from '../hooks/useFormulaDraft';
import { describePool } from '../logic/describePool';

const QUESTION = 'Which one do you mean?';

/** The likelier readings come first, and the literal one last. */
function listReadings({ text, result, parseText }: FormulaDraft): SubmittedFormula[] {
  const formulas = result.ok ? [...result.alternatives, formatNotation(text, result.pool)] : [];
  return formulas.flatMap((formula) => {
    const reading = parseText(formula);
    return reading.ok ? { formula, pool: reading.pool } : [];
  });
}

interface ReadingChoiceProps {
  draft: FormulaDraft;
  onSelect: (reading: SubmittedFormula) => void;
}

/** Offers each reading of valid text that usually means something else. */
export function ReadingChoice({ draft, onSelect }: ReadingChoiceProps) {
  const surfaceStyle = useSurfaceStyle('surfaceRaised');
  useAnnouncement(QUESTION);
  return (
    <View style={styles.list}>
      <AppText role="alert" variant="strong" style={styles.question}>
        {QUESTION}
      </AppText>
      {listReadings(draft).map((reading) => (
        <Touchable
          key={reading.formula}
          onPress={() => onSelect(reading)}
          style={[styles.reading, surfaceStyle]}
        >
          <View style={styles.text}>
            <AppText variant="strong" color="accent">
              {reading.formula}
            </AppText>
            <AppText variant="caption">{describePool(reading.pool)}</AppText>
          </View>
          <Icon name="chevron-forward" size={16} color="textSecondary" />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8, paddingVertical: 4 },
  question: { paddingHorizontal: 4 },
  reading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.small,
  },
  text: { flex: 1, gap: 2 },
});
