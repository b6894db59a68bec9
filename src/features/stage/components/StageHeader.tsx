import { StyleSheet, View } from 'react-native';

import { AppText, useMeasuredWidth } from '@/components';
import { useCustomDice, useSetting } from '@/data';
import { OddsLine } from '@/features/probability';
import { fitRollTitle, getSummaryMetrics, isPartialReroll } from '@/features/results';
import { TargetButton } from '@/features/target';
import { MAX_STAGE_FONT_SCALE, MIN_TOUCH_SIZE } from '@/theme';

import { useStageScale } from '../hooks/useStageScale';
import type { StageView } from '../hooks/useStageView';
import { getRollOddsSubject, type OddsSubject } from '../logic/oddsSubject';

const EMPTY_STAGE_TITLE = { text: 'Quick roll', fontSize: 13, lineCount: 1 };
/** Keeps the target button concentric with the stage's corner. */
const REGULAR_MARGIN = 6;
const COMPACT_MARGIN = 3;
/** The width of an uppercase odds line with its icon, at a text scale of 1. */
const ODDS_LINE_WIDTH = 150;

interface StageHeaderProps {
  view: StageView;
  width: number;
  onOpenOdds: (subject: OddsSubject) => void;
}

/** The title over the odds line, and the target button. */
export function StageHeader({ view, width, onOpenOdds }: StageHeaderProps) {
  const { request, displayedRequest, isRolled, roll: lastRoll, isRolling } = view;
  const showsOdds = useSetting('showOdds');
  const customDice = useCustomDice();
  const { isCompact, fontScale } = useStageScale();
  const [titleWidth, handleTitleLayout] = useMeasuredWidth(width);

  const roll = isRolled ? lastRoll : null;
  const total = roll && !isRolling ? getRollOddsSubject(roll).total : null;
  const isPartial = roll !== null && isPartialReroll(roll.entries[0].result);
  const { text, fontSize, lineCount } = displayedRequest
    ? fitRollTitle(
        { ...displayedRequest, previous: roll?.previous ?? null, isPartial, customDice },
        titleWidth / fontScale,
      )
    : EMPTY_STAGE_TITLE;

  // The header holds three lines, and a narrow odds line can take two.
  const isNarrow = titleWidth / fontScale < ODDS_LINE_WIDTH;
  const title = (
    <AppText
      role="heading"
      variant="captionStrong"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_STAGE_FONT_SCALE}
      numberOfLines={showsOdds && isNarrow ? 1 : lineCount}
      style={{ fontSize, lineHeight: fontSize + 2, textAlign: 'left' }}
    >
      {text}
    </AppText>
  );
  const margin = isCompact ? COMPACT_MARGIN : REGULAR_MARGIN;
  const frameStyle = {
    height: MIN_TOUCH_SIZE * fontScale,
    marginTop: margin,
    marginRight: margin,
    marginLeft: getSummaryMetrics(isCompact).padding,
  };
  return (
    <View style={[styles.header, frameStyle]}>
      <View onLayout={handleTitleLayout} style={styles.title}>
        {/* The odds of a whole roll do not apply once some of its dice were held. */}
        {showsOdds && displayedRequest && !isPartial ? (
          <OddsLine
            request={displayedRequest}
            total={total}
            isPaused={isRolling}
            isNarrow={isNarrow}
            onPress={() => onOpenOdds({ request: displayedRequest, total })}
          >
            {title}
          </OddsLine>
        ) : (
          title
        )}
      </View>
      <TargetButton request={request} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1, alignItems: 'flex-start' },
});
