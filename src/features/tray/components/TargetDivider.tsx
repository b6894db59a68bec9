import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components';
import { MAX_STAGE_FONT_SCALE, useTheme } from '@/theme';

import type { Divider } from '../logic/grid';
import { DIVIDER_WIDTH } from '../logic/restLayout';

/** The line between a roll's own dice and its target's. */
export function TargetDivider({ divider, hasLabel }: { divider: Divider; hasLabel: boolean }) {
  const { colors } = useTheme();
  const height = 0.85 * divider.height;
  const frameStyle = { left: divider.x - DIVIDER_WIDTH / 2, top: divider.y - height / 2, height };
  const line = <View style={[styles.line, { backgroundColor: colors.borderStrong }]} />;
  return (
    <View style={[styles.divider, frameStyle]}>
      {line}
      {hasLabel && (
        <AppText
          variant="captionStrong"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_STAGE_FONT_SCALE}
          style={styles.label}
        >
          vs
        </AppText>
      )}
      {line}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { position: 'absolute', width: DIVIDER_WIDTH, alignItems: 'center' },
  line: { flex: 1, width: 1 },
  label: { marginVertical: 4 },
});
