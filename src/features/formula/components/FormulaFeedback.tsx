import { useRef } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';

import { AppText, ErrorText, LiveText, ScrollCueFrame } from '@/components';
import type { TextRange } from '@/core';
import { useLayoutMode, useTheme } from '@/theme';

import type { FormulaDraft } from '../hooks/useFormulaDraft';
import { describePool } from '../logic/describePool';
import { MAX_KEY_FONT_SCALE } from './fontScale';

/** Code points shown before the marked range, so that the range starts within one line. */
const MAX_CONTEXT_LENGTH = 16;
/** Three lines of text. */
const COMPACT_HEIGHT = 51;
const REGULAR_HEIGHT = 60;

function MarkedExcerpt({ text, range }: { text: string; range: TextRange }) {
  const { colors } = useTheme();
  const context = Array.from(text.slice(0, range.startIndex));
  return (
    <AppText variant="captionStrong" numberOfLines={1}>
      {context.length > MAX_CONTEXT_LENGTH && '…'}
      {context.slice(-MAX_CONTEXT_LENGTH).join('')}
      <Text
        testID="formula-error-range"
        style={{ backgroundColor: colors.danger, color: colors.textInverse }}
      >
        {text.slice(range.startIndex, range.endIndex)}
      </Text>
      {text.slice(range.endIndex)}
    </AppText>
  );
}

interface FormulaFeedbackProps {
  draft: FormulaDraft;
  /** Reserves three lines, so that a keypad below never moves. */
  hasFixedHeight: boolean;
}

/** The reading of a formula, or its error, which is a neutral hint until it is revealed. */
export function FormulaFeedback({ draft, hasFixedHeight }: FormulaFeedbackProps) {
  const { text, result, isErrorRevealed, isAddend } = draft;
  const { isCompact, fontScale } = useLayoutMode();
  const scrollRef = useRef<ScrollView>(null);
  const content =
    !result.ok && isErrorRevealed ? (
      <>
        {text.trim() !== '' && <MarkedExcerpt text={text} range={result.error} />}
        <ErrorText>{result.error.message}</ErrorText>
      </>
    ) : (
      <LiveText
        variant={isCompact || !hasFixedHeight ? 'caption' : 'body'}
        color={result.ok && hasFixedHeight ? 'textPrimary' : 'textSecondary'}
      >
        {result.ok ? describePool(result.pool, isAddend ? 'Add' : 'Roll') : result.error.message}
      </LiveText>
    );
  if (!hasFixedHeight) return <View style={styles.content}>{content}</View>;
  return (
    <ScrollCueFrame
      isVertical
      style={{
        height: isCompact
          ? COMPACT_HEIGHT * Math.min(fontScale, MAX_KEY_FONT_SCALE)
          : REGULAR_HEIGHT * fontScale,
      }}
      onScrollRequest={(y) => scrollRef.current?.scrollTo({ y })}
    >
      {(scrollProps) => (
        <ScrollView
          {...scrollProps}
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.content}
        >
          {content}
        </ScrollView>
      )}
    </ScrollCueFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 2, paddingHorizontal: 4 },
});
