import { computeTotalBounds, parseNotation, type OutcomeRule, type Pool } from '@/core';
import { listMissingRequirements } from '@/core/outcomes/ruleSets';

type Variables = Readonly<Record<string, number>> | undefined;

/** Finds `vs` outside a label. */
const TARGET_PATTERN = /\s*vs(?![^[]*\])(?![a-ce-z_])/i;
/** Captures the count and the rest of each group that has no label. */
const GROUP_PATTERN = /\b(\d*)(d\d+[\w!<>=@]*)(?![\w!<>=@]|\s*\[|[^[]*\])/gi;
/** Captures the repeat count, the terms before an added D20 group, and that group. */
const ADDED_D20_PATTERN =
  /^(\s*\d+\s*[x×]\s*)?(.*?)\s*\+\s*(\d*d20(?!\d)[\w!<>=@]*(?:\[[^\]]*\])?)/i;

export interface FormulaFix {
  /** What the formula lacks. Shown to the user. */
  message: string;
  /** A formula that has it. Absent when no edit is obvious. */
  formula?: string;
}

function splitTarget(formula: string): { totalText: string; targetText: string } {
  const index = TARGET_PATTERN.exec(formula)?.index ?? formula.length;
  return { totalText: formula.slice(0, index).trimEnd(), targetText: formula.slice(index) };
}

/** Gives `label` to one die of the last unlabelled group. The edit is textual, to keep variables. */
function labelLastDie(totalText: string, label: string): string {
  const match = Array.from(totalText.matchAll(GROUP_PATTERN)).at(-1);
  if (!match) return totalText;
  const [groupText, countText, dieText] = match;
  const remainder = Number(countText) > 1 ? `${Number(countText) - 1}${dieText} + ` : '';
  const suffix = totalText.slice(match.index + groupText.length);
  return `${totalText.slice(0, match.index)}${remainder}1${dieText}[${label}]${suffix}`;
}

function hasSameTotals(left: Pool, right: Pool): boolean {
  return JSON.stringify(computeTotalBounds(left)) === JSON.stringify(computeTotalBounds(right));
}

/**
 * Returns the first thing that `rules` read and `formula` lacks, in the order of
 * `listMissingRequirements`.
 *
 * @param exampleFormula That of the built-in set, if `rules` are one.
 */
export function findFormulaFix(
  formula: string,
  rules: readonly OutcomeRule[],
  exampleFormula: string | undefined,
  variables: Variables,
): FormulaFix | null {
  const parsePool = (text: string) => {
    const parsed = parseNotation(text, { variables });
    return parsed.ok ? parsed.pool : null;
  };
  const listMissingLabels = (candidate: Pool) =>
    listMissingRequirements(candidate, rules).flatMap((item) =>
      item.kind === 'label' ? [item.label] : [],
    );
  const pool = parsePool(formula);
  if (!pool) {
    return formula.trim() === '' && exampleFormula
      ? { message: 'No formula yet.', formula: exampleFormula }
      : null;
  }
  const requirement = listMissingRequirements(pool, rules).at(0);
  if (!requirement) return null;
  if (requirement.kind === 'leadingD20') {
    const reordered = formula.replace(ADDED_D20_PATTERN, '$1$3 + $2').replace(' + -', ' - ');
    const reorderedPool = parsePool(reordered);
    const isReordered = reorderedPool?.groups[0].sides === 20 && hasSameTotals(reorderedPool, pool);
    return {
      message: 'These rules take the natural roll from the first die. Put the D20 first.',
      formula: isReordered ? reordered : undefined,
    };
  }

  const { totalText, targetText } = splitTarget(formula);
  const examplePool = parsePool(exampleFormula ?? '');
  const exampleTargetText = splitTarget(exampleFormula ?? '').targetText;
  const hasExampleDie = pool.groups.some(({ sides }) => sides === examplePool?.groups[0].sides);
  const labels = listMissingLabels(pool);
  if (labels.length === 0) {
    const { min, max } = computeTotalBounds({
      ...pool,
      groups: pool.groups.map((group) => ({
        ...group,
        rules: group.rules && { ...group.rules, explode: undefined },
      })),
    });
    return {
      message: 'These rules need a target. Add one here, or tap Target when you roll.',
      formula:
        totalText + (hasExampleDie ? exampleTargetText : ` vs ${Math.ceil((min + max) / 2)}`),
    };
  }

  const message = `These rules need dice named ${labels.map((label) => `[${label}]`).join(' and ')}.`;
  const labelsTarget = exampleTargetText.includes('[');
  const candidate = labelsTarget
    ? totalText + exampleTargetText
    : labels.reduceRight(labelLastDie, totalText) + targetText;
  const fixedPool = parsePool(candidate);
  const isFixed =
    fixedPool &&
    hasSameTotals(fixedPool, pool) &&
    listMissingLabels(fixedPool).length === 0 &&
    (labelsTarget || hasExampleDie || !examplePool);
  return { message, formula: isFixed ? candidate : exampleFormula };
}
