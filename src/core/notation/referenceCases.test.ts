import { formatBreakdown, formatFormula, parseNotation, rollPool } from '@/core';
import expressionCases from '@test/fixtures/expressions.json';
import notationCases from '@test/fixtures/notation.json';
import version1Rolls from '@test/fixtures/version1Rolls.json';
import { parsePool } from '@test/parsePool';
import { ScriptedRandomSource } from '@test/randomSources';

interface ReferenceCase {
  text: string;
  variables?: Record<string, number>;
  expectedFormula?: string;
  expectedAlternatives?: string[];
  scriptedValues?: number[];
  expectedTotal?: number;
  expectedMargin?: number;
  expectedSubtotals?: Record<string, number>;
  expectsError?: boolean;
  expectedSuggestions?: string[];
}

const cases = [...notationCases, ...expressionCases] as ReferenceCase[];

it.each(cases.filter(({ expectsError }) => !expectsError))(
  'parses $text',
  ({ text, variables, expectedFormula, expectedAlternatives = [] }) => {
    const result = parseNotation(text, { variables });
    if (!result.ok) throw new Error(result.error.message);
    expect(formatFormula(result.pool)).toBe(expectedFormula);
    expect(result.alternatives).toEqual(expect.arrayContaining(expectedAlternatives));
    expect(result.alternatives.length > 0).toBe(expectedAlternatives.length > 0);
  },
);

it.each(cases.filter(({ scriptedValues }) => scriptedValues))(
  'rolls $text',
  ({ text, scriptedValues = [], expectedTotal, expectedMargin, expectedSubtotals = {} }) => {
    const random = new ScriptedRandomSource(scriptedValues);
    const { total, margin, subtotals } = rollPool(parsePool(text), random);
    expect({ total, margin }).toEqual({ total: expectedTotal, margin: expectedMargin });
    expect(subtotals.map((subtotal) => [subtotal.label, subtotal.total])).toEqual(
      Object.entries(expectedSubtotals),
    );
    expect(random.remainingValues).toEqual([]);
  },
);

it.each(cases.filter(({ expectsError }) => expectsError))(
  'refuses $text',
  ({ text, variables, expectedSuggestions = [] }) => {
    const result = parseNotation(text, { variables });
    expect(!result.ok && result.error.suggestions).toEqual(
      expect.arrayContaining(expectedSuggestions),
    );
    expect(result.ok).toBe(false);
  },
);

// The fixture holds random pools as the version-1 app formatted and rolled them.
it('leaves the text and the totals of version-1 pools unchanged', () => {
  for (const { formula, values, breakdown } of version1Rolls) {
    const pool = parsePool(formula);
    expect(formatFormula(pool)).toBe(formula);
    expect(pool).not.toHaveProperty('expression');
    expect(formatBreakdown(rollPool(pool, new ScriptedRandomSource(values)))).toBe(breakdown);
  }
});
