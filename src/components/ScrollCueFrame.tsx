import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { useTheme } from '@/theme';

import { Icon } from './Icon';
import { useMeasuredWidth } from './useMeasuredWidth';
import { WHEEL_SCROLL_PROPS } from './webEventProps';

const EDGE_TOLERANCE = 2;

/** Hidden from the keyboard and screen readers, which scroll by moving the focus. */
function EdgeCue({ edge, onPress }: { edge: 'left' | 'right'; onPress: () => void }) {
  const { surface } = useTheme().colors;
  const isLeft = edge === 'left';
  return (
    <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={[styles.cue, styles[edge]]}>
      <LinearGradient
        colors={[surface, surface, `${surface}00`]}
        locations={[0, 0.4, 1]}
        start={[isLeft ? 0 : 1, 0]}
        end={[isLeft ? 1 : 0, 0]}
        style={[styles.gradient, { alignItems: isLeft ? 'flex-start' : 'flex-end' }]}
      >
        <Icon name={isLeft ? 'chevron-back' : 'chevron-forward'} size={14} color="accent" />
      </LinearGradient>
    </Pressable>
  );
}

interface ScrollCueFrameProps {
  /** Called when a cue is pressed. */
  onScrollRequest: (offset: number) => void;
  /** Renders a scroll view or a list with `scrollProps`. `width` is 0 until it is measured. */
  children: (scrollProps: ScrollViewProps, width: number) => ReactNode;
}

/** Marks each edge of a horizontal scroller that has more content beyond it. */
export function ScrollCueFrame({ onScrollRequest, children }: ScrollCueFrameProps) {
  const [width, handleLayout] = useMeasuredWidth();
  const [contentWidth, setContentWidth] = useState(0);
  const [offset, setOffset] = useState(0);
  const pageWidth = width * 0.7;
  const scrollProps: ScrollViewProps = {
    ...WHEEL_SCROLL_PROPS,
    horizontal: true,
    showsHorizontalScrollIndicator: false,
    keyboardShouldPersistTaps: 'handled',
    scrollEventThrottle: 16,
    onScroll: (event) => setOffset(event.nativeEvent.contentOffset.x),
    onContentSizeChange: (newWidth) => setContentWidth(newWidth),
  };
  return (
    <View onLayout={handleLayout}>
      {children(scrollProps, width)}
      {offset > EDGE_TOLERANCE && (
        <EdgeCue edge="left" onPress={() => onScrollRequest(Math.max(0, offset - pageWidth))} />
      )}
      {offset + width < contentWidth - EDGE_TOLERANCE && (
        <EdgeCue
          edge="right"
          onPress={() => onScrollRequest(Math.min(contentWidth - width, offset + pageWidth))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cue: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 18,
  },
  gradient: { flex: 1, justifyContent: 'center' },
  left: { left: -3 },
  right: { right: -3 },
});
