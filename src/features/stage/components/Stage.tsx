import { startTransition, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components';
import { useCustomDice, usePoolState, useSetting, useStageState } from '@/data';
import { OddsLine, OddsSheet } from '@/features/probability';
import { ValuesSheet } from '@/features/results';
import { MAX_STAGE_FONT_SCALE, MIN_TOUCH_SIZE, RADII, useTheme } from '@/theme';

import { buildStageView, getRollOddsSubject, type OddsSubject } from '../logic/stageView';
import { ResultArea } from './ResultArea';
import { StageBackground } from './StageBackground';
import { StageTray } from './StageTray';

export function Stage() {
  const { colors } = useTheme();
  const pool = usePoolState((state) => state.pool);
  const preset = usePoolState((state) => state.preset);
  const stage = useStageState((state) => state);
  const showsOdds = useSetting('showOdds');
  const [isValuesSheetOpen, setIsValuesSheetOpen] = useState(false);
  const [oddsSheetSubject, setOddsSheetSubject] = useState<OddsSubject | null>(null);
  const { title, hasUserTitle, isResultStale, oddsSubject } = buildStageView(
    { pool, preset },
    stage,
    useCustomDice(),
  );
  const { roll, isRolling } = stage;

  // An overlay avoids only a keyboard that appears after it. The transition renders it in slices.
  const openSheet = (showSheet: () => void) => {
    Keyboard.dismiss();
    startTransition(showSheet);
  };

  return (
    <View testID="stage" style={[styles.stage, { borderColor: colors.borderAccent }]}>
      <StageBackground />
      <View style={styles.header}>
        <AppText
          role="heading"
          variant={hasUserTitle ? 'captionStrong' : 'label'}
          color="textSecondary"
          maxFontSizeMultiplier={MAX_STAGE_FONT_SCALE}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        {showsOdds && oddsSubject && (
          <OddsLine
            {...oddsSubject}
            isPaused={isRolling}
            onPress={() => openSheet(() => setOddsSheetSubject(oddsSubject))}
          />
        )}
      </View>
      <StageTray />
      <ResultArea
        isStale={isResultStale}
        onOpenValues={() => openSheet(() => setIsValuesSheetOpen(true))}
      />
      {isValuesSheetOpen && roll && (
        <ValuesSheet
          roll={roll}
          onOpenOdds={() => setOddsSheetSubject(getRollOddsSubject(roll))}
          onClose={() => setIsValuesSheetOpen(false)}
        />
      )}
      {oddsSheetSubject && (
        <OddsSheet {...oddsSheetSubject} onClose={() => setOddsSheetSubject(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', borderWidth: 1, borderRadius: RADII.large },
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    height: MIN_TOUCH_SIZE,
    // The lower part of the odds line's touch target overlaps the tray's margin.
    marginBottom: -12,
    paddingHorizontal: 16,
    pointerEvents: 'box-none',
  },
  title: { flex: 1, textAlign: 'left' },
});
