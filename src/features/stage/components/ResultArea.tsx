import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components';
import { getSummaryMetrics, ResultSummary, type EntryOrder } from '@/features/results';
import { MAX_STAGE_FONT_SCALE } from '@/theme';

import { useEqualTotalCount } from '../hooks/useEqualTotalCount';
import { useResultAction } from '../hooks/useResultAction';
import { useStageScale } from '../hooks/useStageScale';
import type { StageView } from '../hooks/useStageView';
import { computeActionLayout, ResultActionButton } from './ResultActionButton';
import { ResultAnnouncer } from './ResultAnnouncer';

const ACTION_MARGIN = 8;

function FirstRollPrompt({ hasDice, isCompact }: { hasDice: boolean; isCompact: boolean }) {
  return (
    <View style={styles.prompt}>
      <AppText
        variant={isCompact ? 'strong' : 'heading'}
        maxFontSizeMultiplier={MAX_STAGE_FONT_SCALE}
      >
        {hasDice ? 'Tap the dice to roll' : 'Tap a die to roll it'}
      </AppText>
      <AppText
        variant={isCompact ? 'caption' : 'body'}
        color="textSecondary"
        maxFontSizeMultiplier={MAX_STAGE_FONT_SCALE}
      >
        {hasDice ? 'or add more below' : 'or build a pool below'}
      </AppText>
    </View>
  );
}

interface ResultAreaProps {
  view: StageView;
  width: number;
  order: EntryOrder;
  onChangeOrder: (order: EntryOrder) => void;
  onOpenDetails: () => void;
}

/** The bottom of the stage. Its height is fixed, so a result never resizes the tray. */
export function ResultArea({ view, width, order, onChangeOrder, onOpenDetails }: ResultAreaProps) {
  const { roll, previousRolls, isRolling, request, isRolled } = view;
  const { isCompact, fontScale } = useStageScale();
  const equalTotalCount = useEqualTotalCount(roll);
  const hasDice = request !== null;
  const settledRoll = isRolling ? null : roll;
  const action = useResultAction(settledRoll, order, onChangeOrder);

  const metrics = getSummaryMetrics(isCompact);
  const height = metrics.height * fontScale;
  const rowWidth = width - 2 * metrics.padding;
  const actionLayout = action && computeActionLayout(action, rowWidth, fontScale);
  const headWidth = actionLayout
    ? width - metrics.padding - actionLayout.width - 2 * ACTION_MARGIN
    : rowWidth;
  const repeatStatus = equalTotalCount > 1 ? `${equalTotalCount} in a row` : null;
  return (
    <View style={{ height, paddingHorizontal: metrics.padding }}>
      {roll ? (
        <ResultSummary
          roll={settledRoll}
          previousRolls={previousRolls}
          status={isRolled ? repeatStatus : 'Last roll'}
          order={order}
          metrics={metrics}
          fontScale={fontScale}
          headWidth={headWidth}
          breakdownWidth={isCompact ? headWidth : rowWidth}
          onPress={onOpenDetails}
        />
      ) : (
        <FirstRollPrompt hasDice={hasDice} isCompact={isCompact} />
      )}
      {action && actionLayout && (
        <View
          style={[
            styles.action,
            {
              width: actionLayout.width,
              height: isCompact ? height : metrics.headRowHeight * fontScale,
            },
          ]}
        >
          <ResultActionButton key={action.id} action={action} isNarrow={actionLayout.isNarrow} />
        </View>
      )}
      <ResultAnnouncer roll={settledRoll} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 4, paddingBottom: 4 },
  action: { position: 'absolute', top: 0, right: ACTION_MARGIN, justifyContent: 'center' },
});
