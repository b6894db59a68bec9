/** Errors for groups and rules that are in the grammar but cannot be rolled. */
import type { PoolError } from '../dice/poolErrors';
import type { Lexer } from './Lexer';
import { ParseError } from './ParseError';
import type { GroupNode, ParserState, RuleNode } from './parserState';
import { rewriteAsOneGroup, rewriteAsTarget } from './rewrites';
import type { TextRange } from './types';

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

/** Returns the text in which one rule drops the dice of `node` and of the earlier rule of its name. */
function mergeDropRules(
  lexer: Lexer,
  previousNodes: readonly RuleNode[],
  node: RuleNode,
): string[] {
  const readCount = (range: TextRange) => Number(lexer.getText(range).replace(/\D/g, '') || 1);
  const keyword = node.name === 'dropLowest' ? 'dl' : 'dh';
  const [text] = lexer.createRewrites(node, [' ']);
  return previousNodes
    .filter(({ name }) => name === node.name)
    .map(
      (first) =>
        `${text.slice(0, first.startIndex)}${keyword}${readCount(first) + readCount(node)}${text.slice(first.endIndex)}`,
    );
}

/** `node` repeats one of `previousNodes`. A rewrite keeps the numbers of both. */
export function createRepeatedRuleError(
  lexer: Lexer,
  previousNodes: readonly RuleNode[],
  { name, ...range }: RuleNode,
): ParseError {
  const ruleText = lexer.getText(range);
  const isDuplicate = previousNodes.some((node) => lexer.getText(node) === ruleText);
  const isDrop = name === 'dropLowest' || name === 'dropHighest';
  const rewrites = [
    ...(isDrop ? mergeDropRules(lexer, previousNodes, { name, ...range }) : []),
    ...(isDuplicate && !isDrop ? lexer.createRewrites(range, [' ']) : []),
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
