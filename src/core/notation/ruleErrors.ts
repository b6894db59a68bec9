/** Errors for groups and rules that are in the grammar but cannot be rolled. */
import type { PoolError } from '../dice/poolErrors';
import type { Lexer } from './Lexer';
import { ParseError } from './ParseError';
import type { GroupNode, ParserState, RuleNode } from './parserState';
import { rewriteAsOneGroup, rewriteAsTarget } from './rewrites';
import type { TextRange } from './types';

const DROP_KEYWORDS: Partial<Record<RuleNode['name'], string>> = {
  dropHighest: 'dh',
  dropLowest: 'dl',
};

/**
 * The rewrite moves the draw rule at `drawRange` before the selection rule at `startIndex`. Dice
 * that explode after they are kept are compounding dice.
 */
export function createRuleOrderError(
  lexer: Lexer,
  startIndex: number,
  drawRange: TextRange,
): ParseError {
  const range = lexer.getRangeFrom(startIndex);
  const drawText = lexer.getText(drawRange);
  const precedingText = lexer.text.slice(startIndex, drawRange.startIndex);
  const drawTexts = [drawText, drawText.replace(/^!(?![!o])/, '!!')];
  return new ParseError(
    'ambiguous',
    `Dice are kept or dropped last, so “${drawText}” goes before that rule.`,
    range,
    lexer.createRewrites(
      range,
      drawTexts.map((text) => text + precedingText),
    ),
  );
}

/**
 * Returns the text with one rule in place of `firstNode` and its repetition `node`. Literal drop
 * counts add up; any other rule merges only with an identical one.
 */
function mergeRules(lexer: Lexer, firstNode: RuleNode, node: TextRange): string[] {
  const ruleTexts = [firstNode, node].map((range) => lexer.getText(range));
  const [text] = lexer.createRewrites(node, [' ']);
  const keyword = DROP_KEYWORDS[firstNode.name];
  if (!keyword || ruleTexts.some((ruleText) => ruleText.includes('@')))
    return ruleTexts[0] === ruleTexts[1] ? [text] : [];
  const count = ruleTexts.reduce(
    (sum, ruleText) => sum + Number(ruleText.replace(/\D/g, '') || 1),
    0,
  );
  return [
    `${text.slice(0, firstNode.startIndex)}${keyword}${count}${text.slice(firstNode.endIndex)}`,
  ];
}

/** `node` repeats one of `previousNodes`. A rewrite keeps the numbers of both. */
export function createRepeatedRuleError(
  lexer: Lexer,
  previousNodes: readonly RuleNode[],
  { name, ...range }: RuleNode,
): ParseError {
  const ruleText = lexer.getText(range);
  const rewrites = [
    ...previousNodes.flatMap((node) => (node.name === name ? mergeRules(lexer, node, range) : [])),
    ...(name === 'success' ? [rewriteAsTarget(lexer, range)] : []),
    ...(name === 'reroll' ? [lexer.text.replace(/(r[or])=?1 *\1=?2(?!\d)/, '$1<=2')] : []),
  ];
  const message = `“${ruleText}” repeats a rule that these dice already have.`;
  return new ParseError('impossible-rule', message, range, rewrites);
}

/** Locates the `error` of the group at `node`, which is not yet in `state.groupNodes`. */
export function createGroupError(
  { lexer, groupNodes }: ParserState,
  node: GroupNode,
  { code, message, ruleName }: PoolError,
): ParseError {
  const findRuleRange = (name: PoolError['ruleName']) =>
    node.ruleNodes.find((rule) => rule.name === name);
  const successRange = findRuleRange('success');
  const explodeRange = findRuleRange('explode');
  const rewrites = node.group.rules ? rewriteAsOneGroup(lexer, groupNodes, node) : [];
  let advice = '';
  if (successRange && (ruleName === 'success' || code === 'fudge-rules')) {
    rewrites.unshift(rewriteAsTarget(lexer, successRange));
    advice = ' To compare the total, use “vs”.';
  } else if (
    explodeRange &&
    !successRange &&
    (ruleName === 'failure' || ruleName === 'doubleSuccess')
  ) {
    const explodeText = lexer.getText(explodeRange);
    const successText = explodeText.replace(/^(![!o]?)(>=.+)/, '$2$1');
    rewrites.push(...lexer.createRewrites(explodeRange, [successText]));
    if (successText !== explodeText) advice = ` “${explodeText}” only says which dice explode.`;
  }
  return new ParseError(code, message + advice, findRuleRange(ruleName) ?? node, rewrites);
}

export function createSetRuleError(lexer: Lexer, { name, ...range }: RuleNode): ParseError {
  const rewrites = name === 'success' ? [rewriteAsTarget(lexer, range)] : [];
  return new ParseError('unsupported', 'Only a keep or drop rule can follow “}”.', range, rewrites);
}
