import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, Sheet } from '@/components';
import {
  clampNumber,
  MAX_REPEAT_COUNT,
  splitRepeatPrefix,
  type ParseResult,
  type Pool,
} from '@/core';
import { IntegerStepper } from '@/features/forms/IntegerStepper';
import { useLayoutMode } from '@/theme';

import { FormulaFeedback } from './components/FormulaFeedback';
import { FormulaField } from './components/FormulaField';
import { FormulaStrip } from './components/FormulaStrip';
import { Keypad } from './components/Keypad';
import { useFormulaDraft } from './hooks/useFormulaDraft';
import { createTextState, deleteBackward, insertKey } from './logic/textEdits';

const EXAMPLE_FORMULAS = ['4d6kh3', '2d20kh1 + 5', '10d10>=8', '3d6!'];

function selectStripContent(result: ParseResult, recentFormulas: readonly string[]) {
  if (!result.ok && result.error.suggestions.length > 0) {
    return { variant: 'suggestion', formulas: result.error.suggestions } as const;
  }
  if (recentFormulas.length > 0) return { variant: 'recent', formulas: recentFormulas } as const;
  return { variant: 'example', formulas: EXAMPLE_FORMULAS } as const;
}

interface FormulaSheetProps {
  pool: Pool;
  /** Distinct, newest first. */
  recentFormulas: readonly string[];
  onLoad: (pool: Pool) => void;
  onRoll: (pool: Pool) => void;
  onSave: (pool: Pool) => void;
  onClose: () => void;
}

export function FormulaSheet({
  pool,
  recentFormulas,
  onLoad,
  onRoll,
  onSave,
  onClose,
}: FormulaSheetProps) {
  const { isCompact, isSplit } = useLayoutMode();
  const isLandscapePhone = isCompact && isSplit;
  const [usesSystemKeyboard, setUsesSystemKeyboard] = useState(false);
  const draft = useFormulaDraft(pool);
  const { text, result, isErrorRevealed, applyEdit, submitPool } = draft;

  const handleClose = () => {
    draft.retainText();
    onClose();
  };
  const handleKeyboardToggle = () => {
    setUsesSystemKeyboard(!usesSystemKeyboard);
    applyEdit((current) => createTextState(current.text));
  };

  const repeatStepper = (
    <IntegerStepper
      label="Repeat"
      value={clampNumber(splitRepeatPrefix(text).repeatCount, 1, MAX_REPEAT_COUNT)}
      min={1}
      max={MAX_REPEAT_COUNT}
      onChange={draft.setRepeatCount}
    />
  );
  const stripContent = selectStripContent(result, recentFormulas);
  const strip = (
    <FormulaStrip
      {...stripContent}
      isFullWidth={!isLandscapePhone}
      onSelect={(formula) => applyEdit(() => createTextState(formula))}
    >
      {isCompact && stripContent.variant !== 'suggestion' && repeatStepper}
    </FormulaStrip>
  );

  const footer = (
    <>
      {isLandscapePhone && <View style={styles.column}>{strip}</View>}
      <IconButton
        icon="bookmark-outline"
        label="Save this roll"
        // The regular control panel has its own button with this test ID.
        testID={isCompact ? 'save-preset-button' : undefined}
        onPress={() => submitPool(onSave)}
      />
      <Button label="Load" aria-label="Load without rolling" onPress={() => submitPool(onLoad)} />
      <Button
        label="Roll"
        variant="primary"
        onPress={() => submitPool(onRoll)}
        style={isLandscapePhone ? styles.landscapeRollButton : styles.rollButton}
      />
    </>
  );

  return (
    <Sheet title="Type a formula" onClose={handleClose} footer={footer}>
      <View style={isCompact ? styles.compactBody : styles.body}>
        <View style={isLandscapePhone ? styles.columns : styles.compactBody}>
          <View style={isLandscapePhone && styles.column}>
            <FormulaField
              text={text}
              requestedSelection={draft.requestedSelection}
              isInvalid={isErrorRevealed}
              usesSystemKeyboard={usesSystemKeyboard}
              onChangeText={draft.setText}
              onSelectionChange={draft.setSelection}
              onSubmit={() => submitPool(onRoll)}
              onToggleKeyboard={handleKeyboardToggle}
            />
          </View>
          <View style={isLandscapePhone && styles.column}>
            <FormulaFeedback text={text} result={result} isErrorRevealed={isErrorRevealed} />
          </View>
        </View>
        {!isLandscapePhone && strip}
        {!usesSystemKeyboard && (
          <Keypad
            layout={isLandscapePhone ? 'landscape' : 'portrait'}
            onInsert={(key) => applyEdit((current) => insertKey(current, key))}
            onDelete={() => applyEdit(deleteBackward)}
          />
        )}
        {!isCompact && repeatStepper}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { gap: 8 },
  compactBody: { gap: 4 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  column: { flex: 1 },
  rollButton: { flexGrow: 1 },
  landscapeRollButton: { minWidth: 96 },
});
