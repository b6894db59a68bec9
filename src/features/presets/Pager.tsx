import { StyleSheet, View, type ViewProps } from 'react-native';

import { IconButton, LiveText } from '@/components';

interface PagerProps {
  text: string;
  /** The accessible names of the two buttons. */
  previousLabel: string;
  nextLabel: string;
  onStep: (step: -1 | 1) => void;
  style?: ViewProps['style'];
}

export function Pager({ text, previousLabel, nextLabel, onStep, style }: PagerProps) {
  return (
    <View style={[styles.pager, style]}>
      <IconButton
        variant="plain"
        icon="chevron-back"
        label={previousLabel}
        onPress={() => onStep(-1)}
      />
      <LiveText variant="captionStrong" color="textSecondary" style={styles.text}>
        {text}
      </LiveText>
      <IconButton
        variant="plain"
        icon="chevron-forward"
        label={nextLabel}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  text: { flexShrink: 1, textAlign: 'center' },
});
