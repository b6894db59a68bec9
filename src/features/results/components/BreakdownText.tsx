import { StyleSheet, Text } from 'react-native';

import { AppText, type AppTextProps } from '@/components';
import { STRIKETHROUGH_DELIMITER } from '@/core';

/** Displays a breakdown with its dropped and rerolled values struck through. */
export function BreakdownText({ text, ...props }: AppTextProps & { text: string }) {
  return (
    <AppText color="textSecondary" {...props}>
      {text.split(STRIKETHROUGH_DELIMITER).map((segment, index) =>
        index % 2 === 0 ? (
          segment
        ) : (
          <Text key={index} style={styles.struck}>
            {segment}
          </Text>
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });
