import { StyleSheet, Text } from 'react-native';

import { STRIKETHROUGH_DELIMITER } from '@/core';

/** A span inside an `AppText`: a breakdown with its dropped and rerolled values struck through. */
export function BreakdownText({ text, testID }: { text: string; testID?: string }) {
  return (
    <Text testID={testID}>
      {text.split(STRIKETHROUGH_DELIMITER).map((segment, index) =>
        index % 2 === 0 ? (
          segment
        ) : (
          <Text key={index} style={styles.struck}>
            {segment}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });
