import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components';
import { formatCount } from '@/core';
import { MAX_STAGE_FONT_SCALE, useTheme, type ColorRole } from '@/theme';

import { getTallyLengths, type FaceTally } from '../logic/faceTallies';

const FACE_COLORS: Record<FaceTally['appearance'], ColorRole> = {
  normal: 'textSecondary',
  success: 'success',
  failure: 'danger',
};

interface FaceTalliesProps {
  tallies: readonly FaceTally[];
  fontSize?: number;
}

/** One small die face per value, each followed by its count. The parent lays them out in a row. */
export function FaceTallies({ tallies, fontSize = 13 }: FaceTalliesProps) {
  const { colors } = useTheme();
  const { faceSize, gap } = getTallyLengths(fontSize);
  const textStyle = { fontSize, lineHeight: faceSize };
  return tallies.map(({ face, count, appearance }) => (
    <View
      key={face}
      accessible
      role="img"
      aria-label={`${face} on ${formatCount(count, 'die', 'dice')}`}
      style={[styles.tally, { marginRight: gap - 1 }]}
    >
      <AppText
        variant="strong"
        color="textInverse"
        maxFontSizeMultiplier={MAX_STAGE_FONT_SCALE}
        style={[
          styles.face,
          textStyle,
          { minWidth: faceSize, backgroundColor: colors[FACE_COLORS[appearance]] },
        ]}
      >
        {face}
      </AppText>
      <AppText variant="button" maxFontSizeMultiplier={MAX_STAGE_FONT_SCALE} style={textStyle}>
        ×{count}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  tally: { flexDirection: 'row', alignItems: 'center', gap: 1 },
  face: { borderRadius: 4, overflow: 'hidden', textAlign: 'center' },
});
