import { StyleSheet, View } from 'react-native';

import { AppText, useMeasuredWidth } from '@/components';
import { usePoolState, useStageState } from '@/data';
import { MAX_STAGE_FONT_SCALE, useLayoutMode } from '@/theme';

import { PreviousTotals } from './PreviousTotals';
import { ResultAnnouncer } from './ResultAnnouncer';
import { ResultSummary } from './ResultSummary';

function FirstRollPrompt({ isCompact }: { isCompact: boolean }) {
  const isPoolEmpty = usePoolState((state) => state.pool.groups.length === 0);
  return (
    <View style={styles.prompt}>
      <AppText
        variant={isCompact ? 'strong' : 'heading'}
        maxFontSizeMultiplier={MAX_STAGE_FONT_SCALE}
      >
        {isPoolEmpty ? 'Tap a die to roll it' : 'Tap the dice to roll'}
      </AppText>
      <AppText
        variant={isCompact ? 'caption' : 'body'}
        color="textSecondary"
        maxFontSizeMultiplier={MAX_STAGE_FONT_SCALE}
      >
        {isPoolEmpty ? 'or build a pool below' : 'or add more below'}
      </AppText>
    </View>
  );
}

interface ResultAreaProps {
  isStale: boolean;
  onOpenValues: () => void;
}

/** The bottom of the stage. Its height is fixed, so a result never resizes the tray. */
export function ResultArea({ isStale, onOpenValues }: ResultAreaProps) {
  const { roll, previousRolls, isRolling } = useStageState((state) => state);
  const { isCompact, controlsWidth, fontScale: systemFontScale } = useLayoutMode();
  const fontScale = Math.min(systemFontScale, MAX_STAGE_FONT_SCALE);
  const [width, handleLayout] = useMeasuredWidth(controlsWidth);
  const landedRoll = isRolling ? null : roll;
  return (
    <View style={styles.area}>
      <View onLayout={handleLayout} style={{ height: (isCompact ? 52 : 104) * fontScale }}>
        {!roll && <FirstRollPrompt isCompact={isCompact} />}
        {landedRoll && (
          <ResultSummary
            roll={landedRoll}
            isStale={isStale}
            isCompact={isCompact}
            width={width}
            fontScale={fontScale}
            onPress={onOpenValues}
          />
        )}
      </View>
      <PreviousTotals rolls={previousRolls} />
      <ResultAnnouncer roll={landedRoll} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { paddingHorizontal: 16, paddingBottom: 6 },
  prompt: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 4 },
});
