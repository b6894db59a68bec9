import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, DeferredMount, useRevealOnLayout } from '@/components';
import { useLayoutMode } from '@/theme';

import { DraftStrip } from './components/DraftStrip';
import { FormulaFeedback } from './components/FormulaFeedback';
import { FormulaField } from './components/FormulaField';
import { Keypad } from './components/Keypad';
import { ReadingChoice } from './components/ReadingChoice';
import type { FormulaDraft, SubmittedFormula } from './hooks/useFormulaDraft';
import { createTextState } from './logic/textState';

interface FormulaEditorProps {
  draft: FormulaDraft;
  /** The accessible name of the field, shown above it unless `isLabelHidden`. */
  label: string;
  isLabelHidden?: boolean;
  placeholder?: string;
  testID?: string;
  autoFocus?: boolean;
  /** True for the one editor of a form that takes input. The others show no keys. */
  isKeypadVisible: boolean;
  /** Offered after the stats. An empty list offers examples. */
  recentFormulas?: readonly string[];
  /** True when the parent shows the `DraftStrip` elsewhere. */
  isStripHidden?: boolean;
  /** Called when the field takes the focus. */
  onActivate?: () => void;
  /** Called for the Enter key. */
  onSubmit?: () => void;
  /** Called after the player has chosen among the readings of the text. */
  onSelectReading?: (reading: SubmittedFormula) => void;
}

/** A formula's field with its reading or error, its corrections, the stats and the keypad. */
export function FormulaEditor({
  draft,
  label,
  isLabelHidden,
  placeholder,
  testID,
  autoFocus = false,
  isKeypadVisible,
  recentFormulas,
  isStripHidden,
  onActivate,
  onSubmit,
  onSelectReading,
}: FormulaEditorProps) {
  const { isCompact, isSplit } = useLayoutMode();
  const isLandscapePhone = isCompact && isSplit;
  // Null until the player first switches.
  const [chosenInput, setChosenInput] = useState<'keypad' | 'keyboard' | null>(null);
  const usesSystemKeyboard = chosenInput === 'keyboard';
  const { requestReveal, revealProps } = useRevealOnLayout();
  const { applyEdit, isChoiceRevealed } = draft;

  const handleFocus = () => {
    if (!isKeypadVisible) requestReveal();
    onActivate?.();
  };
  const handleKeyboardToggle = () => {
    setChosenInput(usesSystemKeyboard ? 'keypad' : 'keyboard');
    applyEdit((current) => createTextState(current.text));
  };
  const handleReadingSelect = (reading: SubmittedFormula) => {
    draft.replaceText(reading.formula);
    onSelectReading?.(reading);
  };

  return (
    <View {...revealProps} style={isCompact ? styles.compactBody : styles.body}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="label" color="textSecondary">
          {label}
        </AppText>
      )}
      <View style={isLandscapePhone ? styles.columns : styles.compactBody}>
        <View style={isLandscapePhone && styles.column}>
          <FormulaField
            key={chosenInput}
            draft={draft}
            label={label}
            placeholder={placeholder}
            testID={testID}
            autoFocus={autoFocus || chosenInput !== null}
            isActive={isKeypadVisible}
            usesSystemKeyboard={usesSystemKeyboard}
            onFocus={handleFocus}
            onSubmit={onSubmit}
            onToggleKeyboard={handleKeyboardToggle}
          />
        </View>
        {!isChoiceRevealed && (
          <View style={isLandscapePhone && styles.column}>
            <DeferredMount>
              <FormulaFeedback draft={draft} hasFixedHeight={isKeypadVisible} />
            </DeferredMount>
          </View>
        )}
      </View>
      {isChoiceRevealed ? (
        <ReadingChoice draft={draft} onSelect={handleReadingSelect} />
      ) : (
        <DeferredMount>
          {!isStripHidden && (
            <DraftStrip
              draft={draft}
              recentFormulas={recentFormulas}
              showsKeys={isKeypadVisible}
              isFullWidth={isLabelHidden}
            />
          )}
          {isKeypadVisible && !usesSystemKeyboard && (
            <Keypad layout={isLandscapePhone ? 'landscape' : 'portrait'} onEdit={applyEdit} />
          )}
        </DeferredMount>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: 8 },
  compactBody: { gap: 4 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  column: { flex: 1 },
});
