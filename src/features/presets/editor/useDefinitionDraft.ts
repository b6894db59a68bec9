import { useState } from 'react';

import {
  findNameError,
  getVariableValues,
  parseOutcomeRules,
  type RollDefinition,
  type Variable,
} from '@/core';
import { useFormulaDraft } from '@/features/formula';

import { useTableDraft } from './useTableDraft';

export interface NamedDefinition extends RollDefinition {
  name: string;
}

/** Pinned above the submit button, because the field's own error can be scrolled out of view. */
const FIELD_ERRORS = {
  formula: 'Check the formula.',
  outcomes: 'Check the outcomes.',
  reading: 'Choose how to read the outcomes.',
  rules: 'Check how the result is read.',
};

/** Returns `stored` with `changes`, of which an undefined one removes its field. */
export function applyChanges<Stored extends object>(
  stored: Stored,
  changes: Partial<Stored>,
): Stored {
  const fields = Object.entries<unknown>({ ...stored, ...changes });
  return Object.fromEntries(fields.filter(([, value]) => value !== undefined)) as Stored;
}

/** Holds the fields that a preset and each of its steps have in common. */
export function useDefinitionDraft(
  stored: NamedDefinition,
  variables: readonly Variable[] | undefined,
) {
  const storedRulesText = stored.outcomeRules ?? '';
  const formula = useFormulaDraft(stored.formula, { variables });
  const table = useTableDraft(stored.outcomes, formula);
  const [typedName, setTypedName] = useState(stored.name || null);
  const [rulesText, setRulesText] = useState(storedRulesText);
  const [refusal, setRefusal] = useState<{ field: 'name' | keyof typeof FIELD_ERRORS } | null>(
    null,
  );

  const name = typedName ?? (table.reading ?? table.firstReading)?.title ?? '';
  const nameError = findNameError(name.trim());
  const variableValues = getVariableValues({ variables });
  // An empty formula is filled in once the table can be read.
  const awaitsTable = formula.text === '' && !table.outcomes;

  function findInvalidField() {
    if (nameError) return 'name';
    if (!formula.pool && !awaitsTable) return 'formula';
    if (!table.outcomes) return table.firstReading ? 'reading' : 'outcomes';
    return parseOutcomeRules(rulesText, { variables: variableValues }).ok ? null : 'rules';
  }
  const invalidField = findInvalidField();

  return {
    name,
    nameError: refusal || name.trim() ? nameError : null,
    formula,
    table,
    rulesText,
    variableValues,
    /** A new object for each refused submission. */
    refusal,
    error: refusal && invalidField && invalidField !== 'name' ? FIELD_ERRORS[invalidField] : null,
    isChanged:
      name !== stored.name || formula.isChanged || table.isChanged || rulesText !== storedRulesText,

    setName: setTypedName,
    setRulesText,
    /** Returns the fields for `applyChanges`, or null after revealing the errors. */
    submit: (): NamedDefinition | null => {
      const submittedFormula = awaitsTable ? null : formula.submit();
      if (invalidField) setRefusal({ field: invalidField });
      if (invalidField || !submittedFormula) return null;
      return {
        name: name.trim(),
        formula: submittedFormula.formula,
        outcomes: table.outcomes?.length ? table.outcomes : undefined,
        outcomeRules: rulesText.trim() || undefined,
      };
    },
  };
}

export type DefinitionDraft = ReturnType<typeof useDefinitionDraft>;
