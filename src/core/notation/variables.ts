/** Reads and edits the `@name` references of a formula or of outcome rules. Neither must be valid. */
import { formatFormula } from '../dice/formatFormula';
import { MAX_FORMULA_LENGTH } from '../dice/limits';
import type { Pool } from '../dice/types';
import { Lexer, NAME_CHARACTER } from './Lexer';
import { mapRangeToSource, normalizeText } from './normalizeText';
import type { TextRange } from './types';

const VARIABLE_NAME = new RegExp(`^(?!\\d)${NAME_CHARACTER}+$`);

/** True for letters, digits and underscores that do not start with a digit. */
export function isVariableName(name: string): boolean {
  const normalizedName = normalizeText(name);
  return VARIABLE_NAME.test(normalizedName) && normalizedName.toLowerCase() === name.toLowerCase();
}

function listReferences(text: string): { name: string; range: TextRange }[] {
  const references = [];
  for (const lexer = new Lexer(normalizeText(text)); lexer.token !== '<end>'; lexer.advance()) {
    const { token, startIndex, endIndex } = lexer;
    if (token[0] === '@' && token.length > 1)
      references.push({ name: token.slice(1).toLowerCase(), range: { startIndex, endIndex } });
  }
  return references;
}

/** Returns each distinct name in lower case, without its `@`. A label holds no references. */
export function listVariableNames(text: string): string[] {
  return [...new Set(listReferences(text).map(({ name }) => name))];
}

export function renameVariable(text: string, oldName: string, newName: string): string {
  return listReferences(text)
    .filter(({ name }) => name === oldName.toLowerCase())
    .map(({ range }) => mapRangeToSource(text, range))
    .reduceRight(
      (result, { startIndex, endIndex }) =>
        `${result.slice(0, startIndex)}@${newName}${result.slice(endIndex)}`,
      text,
    );
}

const SPACED_PARTS = /\[.*?\]|@[^ +*/,[\](){}<>=!-]+|^ *\/r(?:oll)?| *(?:[+*/,-]|vs) *| +/g;

function formatSpacedPart(part: string): string {
  const token = part.trim();
  if (/^[[@]/.test(token)) return part;
  if (token === ',') return ', ';
  return token === '' || token.startsWith('/r') ? ' ' : ` ${token} `;
}

/**
 * Returns the text to store for `text`, which parses to `pool`. That is the canonical formula, unless
 * it would lose a variable; then it is `text` with even spacing.
 */
export function formatNotation(text: string, pool: Pool): string {
  if (listReferences(text).length === 0) return formatFormula(pool);
  const spacedText = normalizeText(text).replace(SPACED_PARTS, formatSpacedPart).trim();
  return spacedText.length > MAX_FORMULA_LENGTH
    ? text
    : spacedText.replace(/\[.*?\]|(^|[({] | {2})- /g, (part, before?: string) =>
        before === undefined ? part : `${before.slice(0, 1)}-`,
      );
}
