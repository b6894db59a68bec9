import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps, type ViewProps } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

import { clampNumber } from '@/core/numbers';
import { useTheme } from '@/theme';

import { GuardedPressable } from './GuardedPressable';
import { Icon } from './Icon';
import { KEEP_FOCUS_PROPS, WHEEL_SCROLL_PROPS } from './webEventProps';

const EDGE_TOLERANCE = 2;
const CUE_THICKNESS = 18;
/** The fraction of the viewport that a tap on a cue scrolls by. */
const PAGE_FRACTION = 0.7;

const EDGES = {
  left: { icon: 'chevron-back', direction: -1, start: [0, 0], end: [1, 0] },
  right: { icon: 'chevron-forward', direction: 1, start: [1, 0], end: [0, 0] },
  top: { icon: 'chevron-up', direction: -1, start: [0, 0], end: [0, 1] },
  bottom: { icon: 'chevron-down', direction: 1, start: [0, 1], end: [0, 0] },
} as const;

interface EdgeCueProps {
  edge: keyof typeof EDGES;
  /** A store, so that scrolling renders no more than a cue that appears or disappears. */
  scrollStore: StoreApi<{ offset: number; contentSize: number }>;
  viewportSize: number;
  onScrollRequest: (offset: number) => void;
}

/** Hidden from the keyboard and screen readers, which scroll by moving the focus. */
function EdgeCue({ edge, scrollStore, viewportSize, onScrollRequest }: EdgeCueProps) {
  const { surface, surfaceClear } = useTheme().colors;
  const { icon, direction, start, end } = EDGES[edge];
  const hasOverflow = useStore(
    scrollStore,
    ({ offset, contentSize }) =>
      (direction < 0 ? offset : contentSize - viewportSize - offset) > EDGE_TOLERANCE,
  );
  const scrollByPage = () => {
    const { offset, contentSize } = scrollStore.getState();
    const nextOffset = offset + direction * PAGE_FRACTION * viewportSize;
    onScrollRequest(clampNumber(nextOffset, 0, contentSize - viewportSize));
  };
  if (!hasOverflow || viewportSize === 0) return null;
  return (
    <GuardedPressable
      {...KEEP_FOCUS_PROPS}
      aria-hidden
      tabIndex={-1}
      testID={`scroll-cue-${edge}`}
      onPress={scrollByPage}
      style={[styles.cue, styles[edge]]}
    >
      <LinearGradient
        colors={[surface, surface, surfaceClear]}
        locations={[0, 0.4, 1]}
        start={[...start]}
        end={[...end]}
        style={StyleSheet.absoluteFill}
      />
      <Icon name={icon} size={14} color="accent" />
    </GuardedPressable>
  );
}

interface ScrollCueFrameProps {
  isVertical?: boolean;
  style?: ViewProps['style'];
  /** Called when a cue is pressed. */
  onScrollRequest: (offset: number) => void;
  /** Renders a scroll view or a list with `scrollProps`. `viewportSize` is 0 until measured. */
  children: (scrollProps: ScrollViewProps, viewportSize: number) => ReactNode;
}

/** Marks each edge of a scroller on a `surface` background that has more content beyond it. */
export function ScrollCueFrame({
  isVertical,
  style,
  onScrollRequest,
  children,
}: ScrollCueFrameProps) {
  const [viewportSize, setViewportSize] = useState(0);
  const [scrollStore] = useState(() => createStore(() => ({ offset: 0, contentSize: 0 })));
  const handleLayout: ViewProps['onLayout'] = ({ nativeEvent: { layout } }) => {
    // On the web, a covered screen measures 0.
    if (layout.width > 0) setViewportSize(isVertical ? layout.height : layout.width);
  };
  const scrollProps: ScrollViewProps = {
    ...(!isVertical && WHEEL_SCROLL_PROPS),
    horizontal: !isVertical,
    nestedScrollEnabled: true,
    showsHorizontalScrollIndicator: false,
    showsVerticalScrollIndicator: false,
    keyboardShouldPersistTaps: 'handled',
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent: { contentOffset } }) =>
      scrollStore.setState({ offset: isVertical ? contentOffset.y : contentOffset.x }),
    onContentSizeChange: (width, height) =>
      scrollStore.setState({ contentSize: isVertical ? height : width }),
  };
  const cueProps = { scrollStore, viewportSize, onScrollRequest };
  return (
    <View onLayout={handleLayout} style={style}>
      {children(scrollProps, viewportSize)}
      <EdgeCue edge={isVertical ? 'top' : 'left'} {...cueProps} />
      <EdgeCue edge={isVertical ? 'bottom' : 'right'} {...cueProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  cue: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  left: { top: 0, bottom: 0, left: -3, width: CUE_THICKNESS, alignItems: 'flex-start' },
  right: { top: 0, bottom: 0, right: -3, width: CUE_THICKNESS, alignItems: 'flex-end' },
  top: { left: 0, right: 0, top: -1, height: CUE_THICKNESS, justifyContent: 'flex-start' },
  bottom: { left: 0, right: 0, bottom: -1, height: CUE_THICKNESS, justifyContent: 'flex-end' },
});
