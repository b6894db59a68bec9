import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePoolState } from '@/data';
import { RollControls } from '@/features/controlPanel';
import { useKeepScreenOn } from '@/features/shell/useKeepScreenOn';
import { Stage } from '@/features/stage';
import { useLayoutMode } from '@/theme';

import { useAppNavigation } from './routes';

const MARGIN = 8;
/** At large text sizes the control panel scrolls instead of taking more from the stage. */
const MIN_STAGE_HEIGHT = '48%';

export function RollScreen() {
  const navigation = useAppNavigation();
  const { top, left, right } = useSafeAreaInsets();
  const { isSplit, hasLargeText, controlsWidth, gutter } = useLayoutMode();
  const isEditingModifier = usePoolState((state) => state.modifierDraft !== null);
  useKeepScreenOn();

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
        style={[styles.screen, insetStyle, isSplit ? styles.split : { gap: gutter }]}
      >
        <View style={[styles.fill, hasLargeText && !isSplit && styles.pinnedStage]}>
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
  screen: { flex: 1, padding: MARGIN },
  split: { flexDirection: 'row', gap: MARGIN },
  pinnedStage: { minHeight: MIN_STAGE_HEIGHT },
  controls: { flexShrink: 1, justifyContent: 'flex-end' },
});
