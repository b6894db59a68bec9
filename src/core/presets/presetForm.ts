import { formatFormula } from '../dice/formatFormula';
import { parseNotation } from '../notation';
import { formatOutcome } from './formatOutcome';
import { computePlannedRange } from './outcomeCoverage';
import { parseOutcomeTable } from './parseOutcomeTable';
import { findNameError } from './presetValidation';
import type { PresetContent } from './types';

/** The text of each field. */
export type PresetForm = Record<'name' | 'formula' | 'outcomes', string>;

export type PresetFormResult =
  { ok: true; content: PresetContent } | { ok: false; invalidField: keyof PresetForm };

export function formatPresetForm({ name, formula, outcomes = [] }: PresetContent): PresetForm {
  return { name, formula, outcomes: outcomes.map(formatOutcome).join('\n') };
}

/** Returns the normalized content of `form`, or its first invalid field. */
export function parsePresetForm(form: PresetForm): PresetFormResult {
  const name = form.name.trim();
  if (findNameError(name)) return { ok: false, invalidField: 'name' };
  const notation = parseNotation(form.formula);
  if (!notation.ok) return { ok: false, invalidField: 'formula' };
  const minTotal = form.outcomes ? computePlannedRange(notation.pool).min : undefined;
  const table = parseOutcomeTable(form.outcomes, minTotal);
  if (!table.ok) return { ok: false, invalidField: 'outcomes' };
  const content: PresetContent = { name, formula: formatFormula(notation.pool) };
  if (table.outcomes.length > 0) content.outcomes = table.outcomes;
  return { ok: true, content };
}
