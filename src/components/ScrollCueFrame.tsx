import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';

import { useTheme } from '@/theme';

import { Icon } from './Icon';
import { useMeasuredWidth } from './useMeasuredWidth';
import { WHEEL_SCROLL_PROPS } from './webEventProps';

const EDGE_TOLERANCE = 2;

function EdgeCue({ edge }: { edge: 'left' | 'right' }) {
  const { surface } = useTheme().colors;
  const isLeft = edge === 'left';
  return (
    <LinearGradient
      colors={[surface, surface, `${surface}00`]}
      locations={[0, 0.4, 1]}
      start={[isLeft ? 0 : 1, 0]}
      end={[isLeft ? 1 : 0, 0]}
      style={[styles.cue, styles[edge]]}
    >
      <Icon name={isLeft ? 'chevron-back' : 'chevron-forward'} size={14} color="accent" />
    </LinearGradient>
  );
}

interface ScrollCueFrameProps {
  /** Renders a scroll view or a list with `scrollProps`. `width` is 0 until it is measured. */
  children: (scrollProps: ScrollViewProps, width: number) => ReactNode;
}

/** Marks each edge of a horizontal scroller that has more content beyond it. */
export function ScrollCueFrame({ children }: ScrollCueFrameProps) {
  const [width, handleLayout] = useMeasuredWidth();
  const [contentWidth, setContentWidth] = useState(0);
  const [offset, setOffset] = useState(0);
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
      {offset > EDGE_TOLERANCE && <EdgeCue edge="left" />}
      {offset + width < contentWidth - EDGE_TOLERANCE && <EdgeCue edge="right" />}
    </View>
  );
}

const styles = StyleSheet.create({
  cue: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 18,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  left: { left: -3, alignItems: 'flex-start' },
  right: { right: -3, alignItems: 'flex-end' },
});
