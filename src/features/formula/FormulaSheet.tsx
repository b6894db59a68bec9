import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, Sheet } from '@/components';
import { splitRepeatPrefix, type Pool } from '@/core';
import { useLayoutMode } from '@/theme';

import { FormulaFeedback } from './components/FormulaFeedback';
import { FormulaField } from './components/FormulaField';
import { FormulaStrip } from './components/FormulaStrip';
import { Keypad } from './components/Keypad';
import { RepeatCountStepper } from './components/RepeatCountStepper';
import { useFormulaDraft } from './hooks/useFormulaDraft';
import { selectStripContent } from './logic/selectStripContent';
import { createTextState, deleteBackward, insertKey } from './logic/textEdits';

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

  const stripContent = selectStripContent(result, recentFormulas);
  const strip = (
    <FormulaStrip
      {...stripContent}
      isFullWidth={!isLandscapePhone}
      onSelect={(formula) => applyEdit(() => createTextState(formula))}
    >
      {stripContent.variant !== 'suggestion' && (
        <RepeatCountStepper
          repeatCount={splitRepeatPrefix(text).repeatCount}
          onChange={draft.setRepeatCount}
        />
      )}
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
              preservesFocus={draft.preservesFocus}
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
