import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from '@/theme';

import { AppText } from './AppText';
import { DeferredMount } from './DeferredMount';
import { useFocusReturn } from './focus/useFocusReturn';
import { IconButton } from './IconButton';
import { useBrowserBack } from './useBrowserBack';

/** In a narrower window, such as a zoomed page, a large title does not fit beside two buttons. */
const MIN_LARGE_TITLE_WIDTH = 260;

interface ScreenFrameProps {
  title: string;
  /** Shown beside the title. */
  titleAccessory?: ReactNode;
  actions?: ReactNode;
  /** Present on a stacked screen, which has no tab bar under it. */
  onBack?: () => void;
  children: ReactNode;
}

/** The safe-area padding and the header of every screen except Roll. */
export function ScreenFrame({
  title,
  titleAccessory,
  actions,
  onBack,
  children,
}: ScreenFrameProps) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const titleVariant = useWindowDimensions().width < MIN_LARGE_TITLE_WIDTH ? 'strong' : 'title';
  useBrowserBack(onBack);
  useFocusReturn(onBack !== undefined);
  const insetStyle = {
    paddingTop: top,
    paddingBottom: onBack ? bottom : 0,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View role="main" style={[styles.screen, insetStyle]}>
      <View style={styles.header}>
        {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
        <View style={styles.titleRow}>
          <AppText role="heading" variant={titleVariant} numberOfLines={1}>
            {title}
          </AppText>
          {titleAccessory}
        </View>
        {actions}
      </View>
      <DeferredMount>{children}</DeferredMount>
    </View>
  );
}

const CENTERED_COLUMN = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  paddingHorizontal: 12,
} as const;

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    ...CENTERED_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 64,
    paddingVertical: 4,
  },
  titleRow: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 12,
    paddingLeft: 8,
  },
  content: { ...CENTERED_COLUMN, flexGrow: 1, paddingBottom: 16 },
});

/** The `contentContainerStyle` of the list or scroll view inside a `ScreenFrame`. */
export const SCREEN_CONTENT_STYLE = styles.content;
