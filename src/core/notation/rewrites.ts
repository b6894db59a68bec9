/** Other readings of a text, which suggestions and alternatives share. None is yet validated. */
import { isSameDieKind } from '../dice/pool';
import type { Lexer } from './Lexer';
import type { GroupNode } from './parserState';
import type { TextRange } from './types';

/** Moves the success condition at `range` to the end, as the target of the total. */
export function rewriteAsTarget(lexer: Lexer, range: TextRange): string {
  return `${lexer.createRewrites(range, [' '])[0]} vs ${lexer.getText(range).replace('>=', '')}`;
}

/** Reads `d6 + d6 + d6kh1` as `3d6kh1`. `node` has the rules and follows `previousNodes`. */
export function rewriteAsOneGroup(
  lexer: Lexer,
  previousNodes: readonly GroupNode[],
  node: GroupNode,
): string[] {
  if (node.group.count !== 1 || /^ *\[/.test(lexer.text.slice(node.endIndex))) return [];
  let { startIndex } = node;
  let count = 1;
  for (const { group, ...range } of [...previousNodes].reverse()) {
    const isAdjacent = lexer.text.slice(range.endIndex, startIndex).trim() === '+';
    const isAdded = !/[-*/] *$/.test(lexer.text.slice(0, range.startIndex));
    const hasLiteralCount = lexer.text[range.startIndex] !== '(';
    if (
      !isAdjacent ||
      !isAdded ||
      !hasLiteralCount ||
      group.rules ||
      !isSameDieKind(group, node.group)
    )
      break;
    count += group.count;
    startIndex = range.startIndex;
  }
  return count > 1
    ? lexer.createRewrites({ startIndex, endIndex: node.markerIndex }, [`${count}`])
    : [];
}
