import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useMeasuredWidth } from '@/components';
import { useActions } from '@/data';
import { OddsSheet } from '@/features/probability';
import { DetailsSheet } from '@/features/results';
import { RADII, useLayoutMode, useTheme } from '@/theme';

import { useEntryOrder } from '../hooks/useEntryOrder';
import { useStageView } from '../hooks/useStageView';
import { getRollOddsSubject, type OddsSubject } from '../logic/oddsSubject';
import { ResultArea } from './ResultArea';
import { StageBackground } from './StageBackground';
import { StageHeader } from './StageHeader';
import { StageTray } from './StageTray';

const BORDER_WIDTH = 1;

export function Stage() {
  const { colors } = useTheme();
  const { skipAnimation } = useActions();
  const [outerWidth, handleLayout] = useMeasuredWidth(useLayoutMode().controlsWidth);
  const [order, setOrder] = useEntryOrder();
  const [isDetailsSheetOpen, setIsDetailsSheetOpen] = useState(false);
  const [oddsSubject, setOddsSubject] = useState<OddsSubject | null>(null);
  const { view, deferredView } = useStageView();
  const detailedRoll = isDetailsSheetOpen ? view.roll : null;
  const width = outerWidth - 2 * BORDER_WIDTH;

  // An overlay avoids only a keyboard that appears after it.
  const openOdds = (subject: OddsSubject) => {
    Keyboard.dismiss();
    setOddsSubject(subject);
  };
  const openDetails = () => {
    skipAnimation();
    Keyboard.dismiss();
    setIsDetailsSheetOpen(true);
  };

  return (
    <View
      testID="stage"
      onLayout={handleLayout}
      style={[styles.stage, { borderColor: colors.borderAccent }]}
    >
      <StageBackground />
      <StageHeader view={deferredView} width={width} onOpenOdds={openOdds} />
      <StageTray view={view} order={order} />
      <ResultArea
        view={view}
        width={width}
        order={order}
        onChangeOrder={setOrder}
        onOpenDetails={openDetails}
      />
      {detailedRoll && (
        <DetailsSheet
          key={detailedRoll.id}
          roll={detailedRoll}
          order={order}
          onChangeOrder={setOrder}
          onOpenOdds={() => setOddsSubject(getRollOddsSubject(detailedRoll))}
          onClose={() => setIsDetailsSheetOpen(false)}
        />
      )}
      {oddsSubject && <OddsSheet {...oddsSubject} onClose={() => setOddsSubject(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', borderWidth: BORDER_WIDTH, borderRadius: RADII.large },
});
