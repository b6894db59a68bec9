import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Button, IconButton, Sheet, useUnloadWarning } from '@/components';
import { formatFormula, type Pool, type Variable } from '@/core';
import { useLayoutMode } from '@/theme';

import { DraftStrip } from './components/DraftStrip';
import { FormulaEditor } from './FormulaEditor';
import { useFormulaDraft, type DraftText, type SubmittedFormula } from './hooks/useFormulaDraft';

/** The text of a dismissed sheet, by the pool that it was opened on. */
const dismissedTexts = new WeakMap<Pool, DraftText>();

/** `formula` keeps the variables that `pool` has resolved. */
type FormulaAction = (pool: Pool, formula: string) => void;

interface FormulaSheetProps {
  pool: Pool;
  /** Distinct, newest first. */
  recentFormulas: readonly string[];
  variables?: readonly Variable[];
  onLoad: (pool: Pool) => void;
  onRoll: (pool: Pool) => void;
  onSave: FormulaAction;
  onClose: () => void;
}

export function FormulaSheet({
  pool,
  recentFormulas,
  variables,
  onLoad,
  onRoll,
  onSave,
  onClose,
}: FormulaSheetProps) {
  const { isCompact, isSplit } = useLayoutMode();
  const isLandscapePhone = isCompact && isSplit;
  const draft = useFormulaDraft(pool.groups.length > 0 ? formatFormula(pool) : '', {
    variables,
    isInitiallySelected: true,
    restoredText: dismissedTexts.get(pool),
  });
  useUnloadWarning(draft.isChanged);
  // A choice of reading completes the action that asked for it.
  const requestedAction = useRef<FormulaAction>(onRoll);

  const completeAction = (submitted: SubmittedFormula) => {
    dismissedTexts.delete(pool);
    requestedAction.current(submitted.pool, submitted.formula);
  };
  const requestAction = useLatestCallback((action: FormulaAction) => {
    requestedAction.current = action;
    const submitted = draft.submit();
    if (submitted) completeAction(submitted);
  });
  const handleRoll = () => requestAction((typedPool) => onRoll(typedPool));
  const handleClose = () => {
    if (draft.text.trim()) dismissedTexts.set(pool, { text: draft.text, isTyped: draft.isTyped });
    else dismissedTexts.delete(pool);
    onClose();
  };

  const footer = (
    <>
      {isLandscapePhone && (
        <View style={styles.strip}>
          {!draft.isChoiceRevealed && (
            <DraftStrip draft={draft} recentFormulas={recentFormulas} showsKeys />
          )}
        </View>
      )}
      <IconButton
        icon="bookmark-outline"
        label="Save this roll"
        // The regular control panel has its own button with this test ID.
        testID={isCompact ? 'save-preset-button' : undefined}
        onPress={() => requestAction(onSave)}
      />
      <Button
        label="Load"
        aria-label="Load without rolling"
        onPress={() => requestAction((typedPool) => onLoad(typedPool))}
      />
      <Button
        label="Roll"
        variant="primary"
        onPress={handleRoll}
        style={isLandscapePhone ? styles.landscapeRollButton : styles.rollButton}
      />
    </>
  );

  return (
    <Sheet hasAutoFocus title="Type a formula" onClose={handleClose} footer={footer}>
      <FormulaEditor
        draft={draft}
        label="Formula"
        isLabelHidden
        testID="formula-input"
        autoFocus
        isKeypadVisible
        recentFormulas={recentFormulas}
        isStripHidden={isLandscapePhone}
        onSubmit={handleRoll}
        onSelectReading={completeAction}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1 },
  rollButton: { flexGrow: 1 },
  landscapeRollButton: { minWidth: 96 },
});
