import { createContext, memo, use, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';

import { MAX_CONTENT_WIDTH, RADII, useTheme } from '@/theme';

import { AppText } from './AppText';
import { DeferredMount } from './DeferredMount';
import { EnterTransition } from './EnterTransition';
import { PanView } from './gestures';
import { IconButton } from './IconButton';
import { ModalFrame } from './ModalFrame';
import { RevealingScrollView } from './RevealingScrollView';
import { useDragToDismiss } from './useDragToDismiss';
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
  /** Mounts `children` in the opening event: no keystroke is lost, and Safari shows its keyboard. */
  hasAutoFocus?: boolean;
}

const ContentContext = createContext<Pick<SheetProps, 'children' | 'footer'>>({ children: null });

function ContentOutlet({ name }: { name: 'children' | 'footer' }) {
  return use(ContentContext)[name];
}

function SheetFrame({
  title,
  onClose,
  hasFooter,
  height,
  isScrollable = true,
}: Omit<SheetProps, 'children' | 'footer'> & { hasFooter: boolean }) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const surfaceStyle = useSurfaceStyle('surface');
  const { panProps, dragStyle } = useDragToDismiss('down', onClose);
  // Turns false in the render that completes each `DeferredMount` of the content.
  const isIncomplete = useDeferredValue(false, true);
  const children = <ContentOutlet name="children" />;
  return (
    <ModalFrame label={title} onClose={onClose} alignment="flex-end">
      <EnterTransition isPaused={isIncomplete} offsetY={48} style={styles.frame}>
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
          {hasFooter && !isIncomplete && (
            <View style={styles.footer}>
              <ContentOutlet name="footer" />
            </View>
          )}
        </Animated.View>
      </EnterTransition>
    </ModalFrame>
  );
}

const MemoizedSheetFrame = memo(SheetFrame);

/**
 * A bottom sheet, open while mounted. Its frame mounts at once, so that no input reaches the screen
 * while the content renders. A change of the content does not render the frame.
 */
export function Sheet({ children, footer, hasAutoFocus, onClose, ...props }: SheetProps) {
  const handleClose = useLatestCallback(onClose);
  const content = hasAutoFocus ? children : <DeferredMount>{children}</DeferredMount>;
  return (
    <ContentContext value={{ children: content, footer }}>
      <MemoizedSheetFrame {...props} hasFooter={Boolean(footer)} onClose={handleClose} />
    </ContentContext>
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
