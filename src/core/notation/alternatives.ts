/** Recognizes valid text that usually means something else. */
import { listTotalGroups } from '../dice/pool';
import { countMatchingValues } from '../dice/rules';
import { getMaxDieValue } from '../dice/ruleValidation';
import type { Condition, GroupRules, Pool } from '../dice/types';
import type { FormulaSyntax } from './parseFormula';
import type { GroupNode } from './parserState';
import { rewriteAsOneGroup, rewriteAsTarget } from './rewrites';

const DIGIT_DICE_FORMULAS = new Map([
  [66, '(1d6*10+1d6)'],
  [88, '(1d8*10+1d8)'],
  [666, '(1d6*100+1d6*10+1d6)'],
]);

function listSuccessRewrites(
  { lexer, constantsRange }: FormulaSyntax,
  pool: Pool,
  node: GroupNode,
  rules: GroupRules,
  success: Condition,
): string[] {
  const { sides, count } = node.group;
  const maxValue = getMaxDieValue(sides, rules);
  const isAlwaysMet = countMatchingValues(success, maxValue) === maxValue;
  const countedDieCount = rules.keepHighest ?? rules.keepLowest ?? count;
  if (countedDieCount > 1 && !isAlwaysMet) return [];
  const range = node.ruleNodes.find(({ name }) => name === 'success');
  if (!range) return [];

  const groups = listTotalGroups(pool);
  if (success.operator === '=') {
    return groups.length === 1
      ? lexer.createRewrites(range, [lexer.getText(range).replace('=', '+')])
      : [];
  }
  const isOnlySuccessDie = groups.filter((group) => group.rules?.success).length === 1;
  const hasOtherTerms = constantsRange !== null || groups.length > 1;
  return isAlwaysMet || (isOnlySuccessDie && hasOtherTerms) ? [rewriteAsTarget(lexer, range)] : [];
}

function listRepeatRewrites({ lexer }: FormulaSyntax, prefixEndIndex: number): string[] {
  const markRange = { startIndex: prefixEndIndex - 1, endIndex: prefixEndIndex };
  const body = lexer.text.slice(prefixEndIndex).trimStart();
  if (body.startsWith('d')) return lexer.createRewrites(markRange, ['']);
  // A parenthesis that a die, an operator or a label follows is needed for that.
  const hasFactorParenthesis = body.startsWith('(') && !/^\(.*\) *[d*/[]/.test(body);
  return hasFactorParenthesis ? lexer.createRewrites(markRange, ['*']) : [];
}

/** Returns the other readings of `syntax` as complete texts, which are not yet validated. */
export function listAlternativeRewrites(
  syntax: FormulaSyntax,
  pool: Pool,
  customSides: readonly number[] | undefined,
): string[] {
  const { lexer, groupNodes, repeatCount } = syntax;
  const rewrites = repeatCount ? listRepeatRewrites(syntax, repeatCount.range.endIndex) : [];
  for (let index = 0; index < groupNodes.length; index++) {
    const node = groupNodes[index];
    const { sides, count, rules } = node.group;
    if (rules) {
      if (index > 0 && count === 1 && groupNodes[index - 1].group.sides === sides)
        rewrites.push(...rewriteAsOneGroup(lexer, groupNodes.slice(0, index), node));
      if (rules.success && !rules.doubleSuccess && !rules.failure)
        rewrites.push(...listSuccessRewrites(syntax, pool, node, rules, rules.success));
    } else if (count === 1) {
      const formula = DIGIT_DICE_FORMULAS.get(sides);
      if (formula && !customSides?.includes(sides))
        rewrites.push(...lexer.createRewrites(node, [formula]));
    }
  }
  return rewrites;
}
