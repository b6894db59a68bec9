import { useEffect, useEffectEvent } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  AppText,
  Icon,
  SwitchRow,
  Touchable,
  useRevealOnLayout,
  useSurfaceStyle,
} from '@/components';
import { formatOutcome } from '@/core';
import type { TableReading } from '@/core/tables';
import { RADII } from '@/theme';

const SAMPLE_OUTCOME_COUNT = 3;
const MAX_SAMPLE_LENGTH = 80;

interface TableReadingChoiceProps {
  /** Not empty. A single reading is confirmed with a switch. */
  readings: readonly TableReading[];
  chosenReading: TableReading | undefined;
  /** Scrolls the choice into view when it mounts. */
  isRequested: boolean;
  onChoose: (reading: TableReading | null) => void;
}

function getConfirmationLabel({ gaps, unreachableOutcomes }: TableReading): string {
  if (gaps.length > 0) return 'Keep the gaps';
  return unreachableOutcomes.length > 0 ? 'Keep the extra rows' : 'Use the table as shown';
}

export function TableReadingChoice({
  readings,
  chosenReading,
  isRequested,
  onChoose,
}: TableReadingChoiceProps) {
  const { requestReveal, revealProps } = useRevealOnLayout();
  const revealChoice = useEffectEvent(() => {
    Keyboard.dismiss();
    requestReveal();
  });
  useEffect(() => {
    if (isRequested) revealChoice();
  }, [isRequested]);

  return readings.length === 1 ? (
    <View {...revealProps}>
      <SwitchRow
        label={getConfirmationLabel(readings[0])}
        value={chosenReading !== undefined}
        onChange={(isConfirmed) => onChoose(isConfirmed ? readings[0] : null)}
      />
    </View>
  ) : (
    <View
      role="radiogroup"
      aria-label="How to read the table"
      style={styles.cards}
      {...revealProps}
    >
      {readings.map((reading) => (
        <ReadingCard
          key={reading.key}
          reading={reading}
          isChosen={reading === chosenReading}
          onPress={() => onChoose(reading)}
        />
      ))}
    </View>
  );
}

interface ReadingCardProps {
  reading: TableReading;
  isChosen: boolean;
  onPress: () => void;
}

function ReadingCard({
  reading: { layoutName, outcomes, gaps },
  isChosen,
  onPress,
}: ReadingCardProps) {
  const title = gaps.length > 0 ? `${layoutName}, with gaps` : layoutName;
  const samples = outcomes
    .slice(0, SAMPLE_OUTCOME_COUNT)
    .map((outcome) => formatOutcome(outcome).slice(0, MAX_SAMPLE_LENGTH));
  return (
    <Touchable
      role="radio"
      aria-label={[title, ...samples].join(', ')}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.card, useSurfaceStyle(isChosen ? 'surfaceSelected' : 'surfaceRaised')]}
    >
      <Icon
        name={isChosen ? 'radio-button-on' : 'radio-button-off'}
        color={isChosen ? 'accent' : 'textSecondary'}
      />
      <View style={styles.text}>
        <AppText variant="button" color={isChosen ? 'accent' : undefined}>
          {title}
        </AppText>
        {samples.map((sample) => (
          <AppText key={sample} variant="caption" color="textSecondary" numberOfLines={1}>
            {sample}
          </AppText>
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 8 },
  card: { flexDirection: 'row', gap: 12, padding: 12, borderRadius: RADII.small },
  text: { flex: 1, gap: 2 },
});
