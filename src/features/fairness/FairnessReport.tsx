import { Fragment, useEffect, useRef, useState } from 'react';
import {
  ActivityIndicator,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import { AppText, SCREEN_CONTENT_STYLE, Section } from '@/components';
import { formatDieName, isSameDieKind, STANDARD_SIDES, type DieKind } from '@/core';
import { createEmptyTally, SIGNIFICANCE_LEVEL, tallyRecords, type DieTally } from '@/core/fairness';
import { startAbortable } from '@/core/probability';
import { useCustomDice, useRollRecords } from '@/data';
import { useTheme } from '@/theme';

import { DiePicker } from './DiePicker';
import { DieTest } from './DieTest';
import { FaceCounts } from './FaceCounts';
import { Verdict } from './Verdict';

/** Lists the dice in History, then the palette's other dice. Undefined during the first count. */
function useDieTallies(): DieTally[] | undefined {
  const records = useRollRecords();
  const customDice = useCustomDice();
  const [tallies, setTallies] = useState<DieTally[]>();
  useEffect(() => startAbortable((signal) => tallyRecords(records, signal), setTallies), [records]);
  if (!tallies) return undefined;

  const rolledNames = new Set(tallies.map(formatDieName));
  const paletteDice = [...STANDARD_SIDES.map((sides) => ({ sides })), ...customDice];
  const unrolledDice = paletteDice.filter((kind) => !rolledNames.has(formatDieName(kind)));
  return [...tallies, ...unrolledDice.map(createEmptyTally)];
}

export function FairnessReport() {
  const { colors, isMotionReduced } = useTheme();
  const tallies = useDieTallies();
  const [selectedKind, setSelectedKind] = useState<DieKind>();
  const scrollViewRef = useRef<ScrollView>(null);
  const testOffsetRef = useRef(0);
  const scrollToTest = () =>
    scrollViewRef.current?.scrollTo({ y: testOffsetRef.current, animated: !isMotionReduced });

  if (!tallies) {
    return (
      <ActivityIndicator
        aria-label="Counting your rolls"
        color={colors.accent}
        style={styles.fill}
      />
    );
  }

  const tally =
    tallies.find((item) => selectedKind && isSameDieKind(item, selectedKind)) ?? tallies[0];
  const dieName = formatDieName(tally);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.content]}
      >
        <DiePicker tallies={tallies} value={tally} onChange={setSelectedKind} />
        <Fragment key={dieName}>
          <Section title={`Your ${dieName} rolls`}>
            <View style={styles.cardContent}>
              <Verdict tally={tally} />
              {tally.drawCount > 0 && <FaceCounts tally={tally} />}
            </View>
          </Section>
          <View
            onLayout={(event) => {
              testOffsetRef.current = event.nativeEvent.layout.y;
            }}
          >
            <Section title="Check it yourself">
              <View style={styles.cardContent}>
                <DieTest
                  sides={tally.sides}
                  isFudge={tally.isFudge}
                  onVerdictLayout={scrollToTest}
                />
              </View>
            </Section>
          </View>
        </Fragment>
        <AppText variant="caption" color="textSecondary" style={styles.footnote}>
          A fair die sometimes looks unusual: about 1 check in {1 / SIGNIFICANCE_LEVEL}. A loaded
          die looks unusual again and again. Your counts include dropped and rerolled dice, and a
          held die counts once.
        </AppText>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: 12 },
  cardContent: { gap: 12, paddingVertical: 12 },
  footnote: { paddingHorizontal: 8 },
});
