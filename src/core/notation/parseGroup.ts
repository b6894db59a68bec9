import { createGroup, FUDGE_DIE, getDefaultDieId } from '../dice/pool';
import { findGroupError } from '../dice/poolValidation';
import type { Expression, PoolGroup } from '../dice/types';
import { parseRules } from './parseRules';
import type { GroupNode, ParserState, RuleNode } from './parserState';
import { createGroupError } from './ruleErrors';
import { createMissingPartError } from './syntaxErrors';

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
  const token = lexer.token === 'df' ? 'f' : lexer.advance();
  let group: PoolGroup;
  if (token === '<integer>' || token === '%') {
    const sides = token === '%' ? 100 : lexer.integer;
    group = { dieId: getDefaultDieId(sides), sides, count };
  } else if (token === 'f') {
    group = createGroup(FUDGE_DIE, count);
  } else {
    throw createMissingPartError(lexer, startIndex, 'the number of sides');
  }
  lexer.advance();

  const ruleNodes: RuleNode[] = [];
  const rules = parseRules(state, group, ruleNodes);
  if (isCountComputed && count === 0) return null;
  if (rules) group.rules = rules;

  const node: GroupNode = {
    group,
    startIndex,
    markerIndex,
    endIndex: lexer.previousEndIndex,
    ruleNodes,
  };
  const error = findGroupError(group);
  if (error) throw createGroupError(state, node, error);
  const { groups } = state;
  const groupIndex = groups.length;
  groups[groupIndex] = group;
  state.groupNodes[groupIndex] = node;
  return { kind: 'group', groupIndex };
}
