import { createGroup, FUDGE_DIE } from '../dice/pool';
import { findGroupError } from '../dice/poolValidation';
import type { DieKind, Expression } from '../dice/types';
import { INTEGER_TOKEN, type Lexer } from './Lexer';
import { parseRules } from './parseRules';
import type { GroupNode, ParserState } from './parserState';
import { createGroupError } from './ruleErrors';
import { createMissingPartError } from './syntaxErrors';

const PERCENTILE_DIE: DieKind = { sides: 100 };

export function isDieMarker(token: string): boolean {
  return token === 'd' || token === 'df';
}

function parseDieKind(lexer: Lexer, groupStartIndex: number): DieKind {
  const token = lexer.token === 'df' ? 'f' : lexer.advance();
  let kind: DieKind;
  if (token === INTEGER_TOKEN) kind = { sides: lexer.integer };
  else if (token === '%') kind = PERCENTILE_DIE;
  else if (token === 'f') kind = FUDGE_DIE;
  else throw createMissingPartError(lexer, groupStartIndex, 'the number of sides');
  lexer.advance();
  return kind;
}

/**
 * Parses the group that starts at `startIndex`, from its die marker. Returns null for a computed
 * `count` of 0.
 */
export function parseGroup(
  state: ParserState,
  startIndex: number,
  count: number,
  isCountComputed: boolean,
): Expression | null {
  const { lexer } = state;
  const markerIndex = lexer.startIndex;
  const group = createGroup(parseDieKind(lexer, startIndex), count);
  const parsedRules = parseRules(state, group.sides, count);
  if (isCountComputed && count === 0) return null;
  if (parsedRules) group.rules = parsedRules.rules;

  const node: GroupNode = {
    group,
    startIndex,
    markerIndex,
    endIndex: lexer.previousEndIndex,
    ruleNodes: parsedRules?.nodes ?? [],
  };
  const error = findGroupError(group);
  if (error) throw createGroupError(state, node, error);
  state.groupNodes.push(node);
  return { kind: 'group', groupIndex: state.groups.push(group) - 1 };
}
