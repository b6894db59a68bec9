import { StyleSheet, View } from 'react-native';

import { AppText, ErrorText, useDismissTimer } from '@/components';
import { isPoolFull, POOL_ERROR_MESSAGES } from '@/core';
import { useActions, usePoolState } from '@/data';

import { usePoolHint } from '../hooks/usePoolHint';
import { MESSAGE_LINE_HEIGHT } from '../logic/editorMetrics';

/** The reserved line under the pool strip: a message, or else a one-time hint. */
export function PoolMessage() {
  const message = usePoolState((state) => state.message);
  const isFull = usePoolState(({ pool }) => isPoolFull(pool));
  useDismissTimer(message, useActions().dismissMessage);
  const text = message?.text ?? (isFull ? POOL_ERROR_MESSAGES['dice-limit'] : null);
  const hintText = usePoolHint(text === null);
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
      {hintText !== undefined && (
        <AppText
          variant="small"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.25}
          style={styles.text}
        >
          {hintText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: MESSAGE_LINE_HEIGHT, justifyContent: 'center' },
  text: { fontSize: 12, textAlign: 'center' },
});
