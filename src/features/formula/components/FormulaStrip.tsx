import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText, Icon, Touchable, useSurfaceStyle } from '@/components';
import { MIN_TOUCH_SIZE, RADII } from '@/theme';

import { abbreviateFormulas } from '../logic/abbreviateFormulas';
import { MAX_KEY_FONT_SCALE } from './fontScale';

const VARIANTS = {
  suggestion: { namePrefix: 'Use', icon: 'arrow-forward', color: 'accent' },
  recent: { namePrefix: 'Recent', icon: 'time-outline', color: 'textPrimary' },
  example: { namePrefix: 'Example', icon: 'bulb-outline', color: 'textSecondary' },
} as const;

interface FormulaStripProps {
  variant: keyof typeof VARIANTS;
  formulas: readonly string[];
  onSelect: (formula: string) => void;
  /** Extends the scroll area over the sheet's horizontal padding. */
  isFullWidth?: boolean;
  /** Shown before the formulas. */
  children?: ReactNode;
}

/** A horizontally scrolling row of formulas, each of which is a button. */
export function FormulaStrip({
  variant,
  formulas,
  onSelect,
  isFullWidth,
  children,
}: FormulaStripProps) {
  const { namePrefix, icon, color } = VARIANTS[variant];
  const surfaceStyle = useSurfaceStyle(variant === 'suggestion' ? 'surfaceSelected' : 'surface');
  const labels = variant === 'suggestion' ? abbreviateFormulas(formulas) : formulas;
  return (
    <ScrollView
      // Resets the scroll offset.
      key={variant}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={isFullWidth && styles.fullWidthScroller}
      contentContainerStyle={[styles.content, isFullWidth && styles.fullWidthContent]}
    >
      {children}
      {formulas.map((formula, index) => (
        <Touchable
          key={formula}
          aria-label={`${namePrefix} ${formula}`}
          onPress={() => onSelect(formula)}
          style={[styles.chip, surfaceStyle]}
        >
          <Icon name={icon} size={14} color={color} />
          <AppText variant="button" maxFontSizeMultiplier={MAX_KEY_FONT_SCALE} color={color}>
            {labels[index]}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: MIN_TOUCH_SIZE, alignItems: 'flex-start', gap: 8 },
  fullWidthScroller: { marginHorizontal: -16 },
  fullWidthContent: { paddingHorizontal: 16 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: RADII.pill,
  },
});
