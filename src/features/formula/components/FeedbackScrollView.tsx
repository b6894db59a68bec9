import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components';
import { useTheme } from '@/theme';

/** Less than the space under a line's glyphs, so rounding shows no cue. */
const OVERFLOW_TOLERANCE = 2;
const CUE_SIZE = 16;

interface FeedbackScrollViewProps {
  height: number;
  children: ReactNode;
}

/** A vertical scroller that marks its bottom edge while more content is below it. */
export function FeedbackScrollView({ height, children }: FeedbackScrollViewProps) {
  const { surface } = useTheme().colors;
  const [contentHeight, setContentHeight] = useState(0);
  const [offset, setOffset] = useState(0);
  return (
    <View style={{ height }}>
      <ScrollView
        tabIndex={0}
        nestedScrollEnabled
        keyboardShouldPersistTaps="always"
        scrollEventThrottle={16}
        onScroll={(event) => setOffset(event.nativeEvent.contentOffset.y)}
        onContentSizeChange={(_width, nextHeight) => setContentHeight(nextHeight)}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {contentHeight - height - offset > OVERFLOW_TOLERANCE && (
        <LinearGradient colors={[`${surface}00`, surface]} style={styles.cue}>
          <Icon name="chevron-down" size={CUE_SIZE} color="accent" />
        </LinearGradient>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 2,
    paddingLeft: 4,
    paddingRight: CUE_SIZE / 2,
  },
  // Half of the icon is in the sheet's padding, which leaves more width for the text.
  cue: {
    position: 'absolute',
    left: 0,
    right: -CUE_SIZE / 2,
    bottom: 0,
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
});
