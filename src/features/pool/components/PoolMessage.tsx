import { StyleSheet, View } from 'react-native';

import { ErrorText, useDismissTimer } from '@/components';
import { isPoolFull, POOL_FAULT_MESSAGES } from '@/core';
import { useActions, usePoolState } from '@/data';

/** The reserved line under the pool strip. */
export function PoolMessage() {
  const message = usePoolState((state) => state.message);
  const isFull = usePoolState(({ pool }) => isPoolFull(pool));
  useDismissTimer(message, useActions().dismissMessage);
  const text = message?.text ?? (isFull ? POOL_FAULT_MESSAGES['dice-limit'] : null);
  return (
    <View style={styles.line}>
      {text !== null && (
        <ErrorText
          variant="small"
          color={message && message.kind !== 'hint' ? 'danger' : 'accent'}
          style={styles.text}
        >
          {text}
        </ErrorText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 20, justifyContent: 'center' },
  text: { fontSize: 12, textAlign: 'center' },
});
