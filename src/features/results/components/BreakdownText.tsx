import { Platform, StyleSheet, Text } from 'react-native';

import type { BreakdownSegment } from '@/core';
import { FONT_FAMILIES } from '@/theme';

import { getUnbrokenText } from '../logic/fitBreakdown';

interface BreakdownTextProps {
  segments: readonly BreakdownSegment[];
  testID?: string;
}

/** A span inside an `AppText`. No line ends between a group and its values. */
export function BreakdownText({ segments, testID }: BreakdownTextProps) {
  return (
    <Text testID={testID}>
      {segments.map((segment, index) => {
        const { kind, isStruck } = segment;
        // A browser keeps a group together by style, so text selected there has plain spaces.
        const text = Platform.OS === 'web' ? segment.text : getUnbrokenText(segment);
        const kindStyle = (kind === 'group' || kind === 'label') && styles[kind];
        if (!kindStyle && !isStruck) return text;
        return (
          <Text key={index} style={[kindStyle, isStruck && styles.struck]}>
            {text}
          </Text>
        );
      })}
    </Text>
  );
}

const styles = StyleSheet.create({
  group: Platform.select<object>({ web: { whiteSpace: 'pre' }, default: {} }),
  label: { fontFamily: FONT_FAMILIES.bold },
  struck: { textDecorationLine: 'line-through' },
});
