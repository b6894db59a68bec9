/** Corrections for numbers with separators, decimals or a percent sign. */
import { MAX_FACTOR } from '../dice/limits';
import { computeGreatestCommonDivisor } from '../numbers';
import type { Correction, TextMatch } from './correction';

/** A multiplication sign and the term after it, whose brackets do not nest. */
const MULTIPLIED_TERM = /^ *[*x]((?:\([^()]*\)|\{[^{}]*\}|\[[^\]]*\]|[^-+*/,(){}[\]v])+)/;

/** Returns `*500*5` for a factor of 2500, which exceeds the limit of one operation. */
function formatScaling(operator: string, factor: number): string {
  if (factor === 1) return '';
  let divisor = Math.min(factor, MAX_FACTOR);
  while (factor % divisor > 0) divisor--;
  return divisor > 1
    ? `${operator}${divisor}${formatScaling(operator, factor / divisor)}`
    : `${operator}${factor}`;
}

/** Rewrites the number `part`, if it is a multiplier or divisor, as operations on whole numbers. */
function rewriteFactor({ part, before, after }: TextMatch, denominator: number): string | null {
  const numerator = Number(part.replace(/\D/g, ''));
  if (!Number.isSafeInteger(numerator * denominator)) return null;
  const operator = /[*/](?= *$)/.exec(before);
  if (!operator) {
    // A division rounds down, so the factor must follow the term that it multiplies.
    const isLeadingFactor =
      /(?:^|[-+({,=]|vs|\/r|\/roll|x) *$/.test(before) && MULTIPLIED_TERM.test(after);
    return isLeadingFactor ? before + after.replace(MULTIPLIED_TERM, `$1*${part} `) : null;
  }
  const commonDivisor = computeGreatestCommonDivisor(numerator, denominator);
  const [multiplier, divisor] =
    operator[0] === '*' ? [numerator, denominator] : [denominator, numerator];
  const scalings =
    formatScaling('*', multiplier / commonDivisor) + formatScaling('/', divisor / commonDivisor);
  return `${before.slice(0, operator.index)}${scalings} ${after}`;
}

function describeFraction(match: TextMatch): [string, ...string[]] {
  const isPercentage = match.part.endsWith('%');
  const decimalCount = (/[.,](\d+)/.exec(match.part)?.[1].length ?? 0) + (isPercentage ? 2 : 0);
  const rewrite = rewriteFactor(match, 10 ** decimalCount);
  const message = `${isPercentage ? 'Percentages' : 'Decimals'} aren't supported. Use whole numbers, as in / 2 for half. Division rounds down.`;
  return rewrite === null ? [message] : [message, rewrite];
}

export const NUMBER_CORRECTIONS: readonly Correction[] = [
  {
    prefix: /[1-9]\d*$/,
    pattern: /(?:[,'’]\d{3}|\.000)+(?!\d|d[\d%f])/y,
    code: 'unsupported',
    describe: (match) => {
      const digits = match.part.replace(/\D/g, '');
      return [
        `Write “${match.part}” without separators.`,
        rewriteFactor(match, 1) ?? match.before + digits + match.after,
      ];
    },
  },
  {
    prefix: /\d*$/,
    pattern: /(?:\.\d+|,\d+(?![\dd]))(?: *%)?/y,
    code: 'unsupported',
    describe: describeFraction,
  },
  { prefix: /\d+ *$/, pattern: /%/y, code: 'unsupported', describe: describeFraction },
];
