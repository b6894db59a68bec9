import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADII, useTheme } from '@/theme';

import { AppText } from './AppText';
import { EnterTransition } from './EnterTransition';
import { PanView } from './gestures';
import { IconButton } from './IconButton';
import { ModalFrame } from './ModalFrame';
import { RevealingScrollView } from './RevealingScrollView';
import { useDragToClose } from './useDragToClose';
import { useSurfaceStyle } from './useSurfaceStyle';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Scrolls when it exceeds the available height. */
  children: ReactNode;
  /** A row pinned under the content. */
  footer?: ReactNode;
  /** Keeps the top edge still while the content changes. By default the sheet fits its content. */
  height?: number;
  /** False for content that has its own list. Requires `height`. */
  isScrollable?: boolean;
}

/** A bottom sheet, open while mounted. */
export function Sheet({
  title,
  onClose,
  children,
  footer,
  height,
  isScrollable = true,
}: SheetProps) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const surfaceStyle = useSurfaceStyle('surface');
  const { panProps, dragStyle } = useDragToClose(onClose);
  return (
    <ModalFrame label={title} onClose={onClose} alignment="flex-end">
      <EnterTransition offsetY={48} style={styles.frame}>
        <Animated.View
          style={[
            surfaceStyle,
            styles.sheet,
            { height, paddingBottom: Math.max(bottom, 12) },
            dragStyle,
          ]}
        >
          <PanView {...panProps}>
            <View style={[styles.handle, { backgroundColor: colors.borderStrong }]} />
            <View style={styles.header}>
              <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
          </PanView>
          {isScrollable ? (
            <RevealingScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </RevealingScrollView>
          ) : (
            <View style={[styles.content, styles.fixedContent]}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </EnterTransition>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  sheet: {
    flexShrink: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.large,
    borderTopRightRadius: RADII.large,
  },
  handle: { alignSelf: 'center', width: 40, height: 4, marginTop: 8, borderRadius: RADII.pill },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingBottom: 4,
  },
  title: { flex: 1, textAlign: 'left' },
  content: { gap: 12, paddingHorizontal: 16, paddingVertical: 4 },
  fixedContent: { flex: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: 16, paddingTop: 8 },
});
