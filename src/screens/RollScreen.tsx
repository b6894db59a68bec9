import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePoolState } from '@/data';
import { RollControls } from '@/features/controlPanel';
import { useKeepScreenOn } from '@/features/shell';
import { Stage } from '@/features/stage';
import { useLayoutMode } from '@/theme';

import { useAppNavigation } from './routes';

const MARGIN = 8;
/** The control panel scrolls instead of taking more from the stage. 256 leaves the tray 150. */
const MIN_STAGE_HEIGHTS = { defaultText: 256, largeText: '48%' } as const;

export function RollScreen() {
  const navigation = useAppNavigation();
  const { top, left, right } = useSafeAreaInsets();
  const { isSplit, hasLargeText, controlsWidth, gutter } = useLayoutMode();
  const isEditingModifier = usePoolState((state) => state.modifierDraft !== null);
  useKeepScreenOn();

  const minStageHeight = MIN_STAGE_HEIGHTS[hasLargeText ? 'largeText' : 'defaultText'];
  const insetStyle = { marginTop: top, marginLeft: left, marginRight: right };
  return (
    // `position` shifts the screen instead of resizing it, which would recreate the GL buffer.
    <KeyboardAvoidingView
      behavior="position"
      enabled={isEditingModifier}
      style={styles.fill}
      contentContainerStyle={styles.fill}
    >
      <View
        role="main"
        style={[
          styles.screen,
          insetStyle,
          { paddingVertical: gutter },
          isSplit ? styles.split : { gap: gutter },
        ]}
      >
        <View style={[styles.fill, !isSplit && { minHeight: minStageHeight }]}>
          <Stage />
        </View>
        <View
          style={[
            styles.controls,
            { gap: gutter, width: isSplit ? controlsWidth - 2 * MARGIN : undefined },
          ]}
        >
          <RollControls
            onOpenCustomDice={() => navigation.navigate('CustomDice')}
            onManagePresets={() => navigation.navigate('Presets')}
          />
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  screen: { flex: 1, paddingHorizontal: MARGIN },
  split: { flexDirection: 'row', gap: MARGIN },
  controls: { flexShrink: 1, justifyContent: 'flex-end' },
});
