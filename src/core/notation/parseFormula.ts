/**
 * Parses the parts of a formula around its sums:
 *
 *     formula = [command] [count "x"] sum [d20 mode] [("vs" [comparison] | comparison) sum]
 */
import { createConstant } from '../dice/expression';
import type { D20Mode, Expression, PoolGroup, PoolTarget } from '../dice/types';
import { findCorrectionError } from './correction';
import { Lexer, VARIABLE_SOURCE } from './Lexer';
import { NUMBER_CORRECTIONS } from './numberCorrections';
import { parseParenthesizedSum, parseSum } from './parseExpression';
import { COMPARISON_TOKENS } from './parseRules';
import { readVariable, type GroupNode, type ParserState } from './parserState';
import { createTargetComparisonError, createUnclosedBracketError } from './syntaxErrors';
import type { ParseOptions, TextRange } from './types';
import { createMissingTermError, createTrailingTextError } from './unexpectedText';

interface SyntaxNode<Value> {
  value: Value;
  range: TextRange;
}

/** Each group and node is valid by itself. */
export interface FormulaSyntax extends ParserState {
  repeatCount: SyntaxNode<number> | null;
  total: Expression | null;
  d20Mode: SyntaxNode<D20Mode> | null;
  target: PoolTarget | null;
}

/** An integer, a variable or constant arithmetic in parentheses, followed by `x` but no multiplier. */
export const REPEAT_PREFIX = new RegExp(
  `(?:\\d+|${VARIABLE_SOURCE}|\\((?:[\\d +*/-]|${VARIABLE_SOURCE})+\\)) *x(?![a-ce-z\\u0080-\\uffff])`,
  'y',
);
const D20_MODE =
  /(?:adv|dis|(?:dis)?advantage|\( *(?:adv|dis|(?:dis)?advantage) *\)?)(?= *(?:$|vs|[<>=]))/y;

function parseRepeatCount(state: ParserState): SyntaxNode<number> {
  const { lexer } = state;
  const { token, startIndex } = lexer;
  let value = lexer.integer;
  if (token === '<integer>') {
    lexer.advance();
  } else if (token === '(') {
    const sum = parseParenthesizedSum(state);
    value = sum?.kind === 'constant' ? sum.value : NaN;
  } else {
    value = readVariable(state);
  }
  lexer.advance();
  return { value, range: lexer.getRangeFrom(startIndex) };
}

function parseD20Mode(lexer: Lexer): SyntaxNode<D20Mode> | null {
  const { startIndex } = lexer;
  const text = lexer.peekPattern(D20_MODE);
  if (!text) return null;
  if (text.includes('(') && !text.includes(')'))
    throw createUnclosedBracketError(lexer, startIndex, ')');
  lexer.skipText(text);
  return {
    value: text.includes('dis') ? 'disadvantage' : 'advantage',
    range: lexer.getRangeFrom(startIndex),
  };
}

/** Without `vs`, a comparison after a label could also be a misplaced success rule. */
function parseTarget(state: ParserState): PoolTarget | null {
  const { lexer } = state;
  const { startIndex } = lexer;
  const hasKeyword = lexer.token === 'vs';
  if (hasKeyword) lexer.advance();
  const { token, startIndex: comparisonIndex } = lexer;
  const hasComparison = token !== '<integer>' && COMPARISON_TOKENS.includes(token);
  if (!hasKeyword && (!hasComparison || lexer.text[lexer.previousEndIndex - 1] === ']'))
    return null;
  if (hasComparison) lexer.advance();

  const expression = parseSum(state);
  if (expression === undefined) throw createMissingTermError(state, startIndex);
  const comparison = hasComparison ? token : '>=';
  if (comparison !== '>=' && comparison !== '<=')
    throw createTargetComparisonError(lexer, comparison, comparisonIndex);
  return { comparison, expression: expression ?? createConstant(0) };
}

/** Parses all of the normalized `text`, or throws a `ParseError`. */
export function parseFormula(text: string, variables: ParseOptions['variables']): FormulaSyntax {
  const lexer = new Lexer(text);
  // V8's interpreter creates a nested literal several times slower than its parts.
  const groups: PoolGroup[] = [];
  const groupNodes: GroupNode[] = [];
  const syntax: FormulaSyntax = {
    lexer,
    variables,
    groups,
    isDirty: false,
    groupNodes,
    constantsRange: null,
    depth: 0,
    repeatCount: null,
    total: null,
    d20Mode: null,
    target: null,
  };
  try {
    const { token } = lexer;
    if (token === '/r' || token === '/roll') lexer.advance();
    if (text.includes('x') && lexer.peekPattern(REPEAT_PREFIX))
      syntax.repeatCount = parseRepeatCount(syntax);
    syntax.total = parseSum(syntax) ?? null;
    if (lexer.token === '<end>') return syntax;
    if (lexer.token !== 'vs') syntax.d20Mode = parseD20Mode(lexer);
    syntax.target = parseTarget(syntax);
  } catch (error) {
    const isAtSetComma = lexer.token === ',' && syntax.depth > 0;
    if (isAtSetComma) throw error;
    // In `8d6 * 0.5` the cause is the decimal, not the factor of 0 that was read before its point.
    throw findCorrectionError(syntax, NUMBER_CORRECTIONS) ?? error;
  }
  if (lexer.token !== '<end>') throw createTrailingTextError(syntax);
  return syntax;
}
