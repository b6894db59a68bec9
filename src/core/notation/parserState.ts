import { toExactInteger, type GroupList } from '../dice/expressionBuilders';
import { findNodeError } from '../dice/expressionValidation';
import type { Expression, GroupRules, PoolGroup } from '../dice/types';
import type { Lexer } from './Lexer';
import { ParseError } from './ParseError';
import { createMissingPartError } from './syntaxErrors';
import type { ParseOptions, TextRange } from './types';

export interface RuleNode extends TextRange {
  name: keyof GroupRules;
}

/** A group as it is written, before any merge. */
export interface GroupNode extends TextRange {
  group: PoolGroup;
  /** The index of the `d` after the count. */
  markerIndex: number;
  ruleNodes: readonly RuleNode[];
}

export interface ParserState extends GroupList {
  lexer: Lexer;
  variables: ParseOptions['variables'];
  /** Parallel to `groups`. */
  groupNodes: GroupNode[];
  /** From the first constant to the last. */
  constantsRange: TextRange | null;
  depth: number;
}

/** Throws the error of `node`, which spans the text from `startIndex` to the current token. */
export function assertValidNode(
  { lexer, groups }: ParserState,
  node: Expression,
  startIndex: number,
): void {
  const error = findNodeError(node, groups);
  if (error) throw new ParseError(error.code, error.message, lexer.getRangeFrom(startIndex));
}

/** Returns the value of the variable at the current token, and moves past it. */
export function readVariable({ lexer, variables = {} }: ParserState): number {
  const { token, startIndex } = lexer;
  lexer.advance();
  if (token === '@') throw createMissingPartError(lexer, startIndex, 'the name of a stat');
  const name = token.slice(1).toLowerCase();
  for (const key of Object.keys(variables)) {
    if (key.toLowerCase() === name) return toExactInteger(variables[key]);
  }
  throw new ParseError(
    'unknown-variable',
    `There is no stat named “${name}”.`,
    lexer.getRangeFrom(startIndex),
  );
}
