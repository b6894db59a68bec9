/** Puts several groups into braces, so that a keep or drop rule applies to all of their dice. */
import { isCompleteDie, isSelectionRule, listGroups, type GroupTokens } from './groupTokens';
import { findOpenBracketIndex, hasKind, type Token } from './tokens';

/** The tokens from `startIndex` up to `endIndex` become a set of `members`. */
interface SetRange {
  startIndex: number;
  endIndex: number;
  members: readonly Token[];
}

/** Finds a bracket with several groups that closes between the die at `dieIndex` and the caret. */
function findBracketRange(before: readonly Token[], dieIndex: number): SetRange | null {
  const closeIndex = before.findLastIndex(({ kind }) => kind === 'close');
  const startIndex = findOpenBracketIndex(before.slice(0, closeIndex));
  const members = before.slice(startIndex + 1, closeIndex);
  const isSet =
    closeIndex > dieIndex && startIndex >= 0 && members.filter(isCompleteDie).length > 1;
  return isSet ? { startIndex, endIndex: closeIndex + 1, members } : null;
}

function isSetMember({ isAdded, rules }: GroupTokens): boolean {
  return isAdded && !rules.some(({ name }) => name === 'success' || isSelectionRule(name));
}

/** A single die has nothing to keep or drop, so the rule extends to the groups added before it. */
function findAddedGroupsRange(tokens: readonly Token[], dieIndex: number): SetRange | null {
  const [lastGroup, ...previousGroups] = listGroups(tokens)
    .filter((group) => group.dieIndex <= dieIndex)
    .reverse();
  const { endIndex } = lastGroup;
  if (lastGroup.count !== 1 || !isSetMember(lastGroup) || hasKind(tokens[endIndex], 'factor'))
    return null;
  let { startIndex } = lastGroup;
  for (const group of previousGroups) {
    const isAdjacent = group.endIndex === startIndex - 1 && tokens[group.endIndex].text === '+';
    if (!isAdjacent || !isSetMember(group)) break;
    startIndex = group.startIndex;
  }
  if (startIndex === lastGroup.startIndex) return null;
  const members = tokens.slice(startIndex, endIndex);
  return hasKind(tokens[startIndex - 1], 'open') && hasKind(tokens[endIndex], 'close')
    ? { startIndex: startIndex - 1, endIndex: endIndex + 1, members }
    : { startIndex, endIndex, members };
}

/** Single exploding dice compete by their totals: an extra die alone never beats its own die. */
function separateExplodingDice(members: readonly Token[]): readonly Token[] {
  const groups = listGroups(members);
  const comparesTotals =
    members.some(({ text }) => text === '!' || text === '!o') &&
    members.filter(({ kind }) => kind === 'sign').length === groups.length - 1 &&
    groups.every(({ count, isAdded }) => count === 1 && isAdded);
  return comparesTotals
    ? members.map((token) => (token.kind === 'sign' ? { kind: 'comma', text: ',' } : token))
    : members;
}

/**
 * Returns `tokens` with braces around the groups that a keep or drop rule for the die at `dieIndex`
 * applies to, and the index of the closing brace. Returns null when it applies to that group alone.
 */
export function encloseSet(tokens: readonly Token[], caretIndex: number, dieIndex: number) {
  const range =
    findBracketRange(tokens.slice(0, caretIndex), dieIndex) ??
    findAddedGroupsRange(tokens, dieIndex);
  if (!range) return null;
  const head: Token[] = [
    ...tokens.slice(0, range.startIndex),
    { kind: 'open', text: '{' },
    ...separateExplodingDice(range.members),
    { kind: 'close', text: '}' },
  ];
  return { tokens: [...head, ...tokens.slice(range.endIndex)], ownerIndex: head.length - 1 };
}
