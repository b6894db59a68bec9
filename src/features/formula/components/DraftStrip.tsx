import { splitRepeatPrefix } from '@/core';

import type { FormulaDraft } from '../hooks/useFormulaDraft';
import { selectStripContent } from '../logic/selectStripContent';
import { replaceFormula, replaceRepeatCount } from '../logic/textEdits';
import { createTextState } from '../logic/textState';
import { FormulaStrip } from './FormulaStrip';
import { RepeatCountStepper } from './RepeatCountStepper';
import { VariableKeys } from './VariableKeys';

interface DraftStripProps {
  draft: FormulaDraft;
  recentFormulas?: readonly string[];
  /** Shows the repeat stepper and the stats while there is nothing to suggest. */
  showsKeys: boolean;
  isFullWidth?: boolean;
}

/** The row of suggestions, or of the repeat stepper, the stats and recent formulas. */
export function DraftStrip({ draft, recentFormulas, showsKeys, isFullWidth }: DraftStripProps) {
  const { text, initialText, variables, applyEdit } = draft;
  const { variant, formulas } = selectStripContent(draft.result, recentFormulas);
  const hasSuggestions = variant === 'suggestion' && formulas.length > 0;
  if (!showsKeys && !hasSuggestions) return null;

  const handleSelect = (formula: string) =>
    applyEdit((current) => ({
      ...(hasSuggestions
        ? createTextState(formula)
        : replaceFormula(current.text, formula, initialText)),
      isTyped: false,
    }));
  const { repeatCount } = splitRepeatPrefix(text);
  const changeRepeatCount = (count: number) =>
    applyEdit((current) => replaceRepeatCount(current, count), true);

  return (
    <FormulaStrip
      variant={variant}
      formulas={formulas}
      isFullWidth={isFullWidth}
      onSelect={handleSelect}
    >
      {!hasSuggestions && !draft.isAddend && (
        <RepeatCountStepper repeatCount={repeatCount} onChange={changeRepeatCount} />
      )}
      {!hasSuggestions && variables && <VariableKeys variables={variables} onEdit={applyEdit} />}
    </FormulaStrip>
  );
}
