import { Text } from 'react-native';

import { AppText, ErrorText } from '@/components';
import type { ParseResult, TextRange } from '@/core';
import { useLayoutMode, useTheme } from '@/theme';

import { describePool } from '../logic/describePool';
import { FeedbackScrollView } from './FeedbackScrollView';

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
  text: string;
  result: ParseResult;
  /** False shows an error as a neutral hint. */
  isErrorRevealed: boolean;
}

/** The reading of a formula, or its error. The height is reserved, so the keypad never moves. */
export function FormulaFeedback({ text, result, isErrorRevealed }: FormulaFeedbackProps) {
  const { isCompact, fontScale } = useLayoutMode();
  return (
    <FeedbackScrollView height={(isCompact ? COMPACT_HEIGHT : REGULAR_HEIGHT) * fontScale}>
      {!result.ok && isErrorRevealed ? (
        <>
          {text.trim() !== '' && <MarkedExcerpt text={text} range={result.error} />}
          <ErrorText>{result.error.message}</ErrorText>
        </>
      ) : (
        <AppText
          aria-live="polite"
          variant={isCompact ? 'caption' : 'body'}
          color={result.ok ? 'textPrimary' : 'textSecondary'}
        >
          {result.ok ? describePool(result.pool) : result.error.message}
        </AppText>
      )}
    </FeedbackScrollView>
  );
}
