import { Platform, StyleSheet, Text, type TextStyle } from 'react-native';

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
        const kindStyle = KIND_STYLES[kind];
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
  unbroken: Platform.select<object>({ web: { whiteSpace: 'pre' }, default: {} }),
  label: { fontFamily: FONT_FAMILIES.bold },
  struck: { textDecorationLine: 'line-through' },
});

const KIND_STYLES: Partial<Record<BreakdownSegment['kind'], TextStyle>> = {
  group: styles.unbroken,
  total: styles.unbroken,
  label: styles.label,
};
