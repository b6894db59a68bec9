/** Locates the parts of a group, `[count] die {rule} [label]`, in a list of tokens. */
import { getRuleName, NO_SELECTION, type GroupRules } from '@/core';

import { hasKind, type Token } from './tokens';

export type RuleName = keyof GroupRules;

export interface RuleTokens {
  name: RuleName;
  tokens: readonly Token[];
}

export function isSelectionRule(name: RuleName): boolean {
  return name in NO_SELECTION;
}

/** False for a `d` that still lacks its sides. */
export function isCompleteDie({ kind, text }: Token): boolean {
  return kind === 'die' && text !== 'd';
}

/** Reads the rules that start at `startIndex`, and returns the index after them. */
export function readRules(tokens: readonly Token[], startIndex: number) {
  const rules: RuleTokens[] = [];
  let endIndex = startIndex;
  while (hasKind(tokens[endIndex], 'rule', 'comparison')) {
    const ruleIndex = endIndex;
    if (hasKind(tokens[endIndex], 'rule')) endIndex++;
    if (hasKind(tokens[endIndex], 'comparison') && !/^[kd][hl]/.test(tokens[ruleIndex].text))
      endIndex++;
    if (hasKind(tokens[endIndex], 'number', 'variable')) endIndex++;
    rules.push({
      name: getRuleName(tokens[ruleIndex].text) ?? 'success',
      tokens: tokens.slice(ruleIndex, endIndex),
    });
  }
  return { rules, endIndex };
}

/** Reads the group around the die at `dieIndex`. Its `count` is NaN when it is computed. */
export function readGroup(tokens: readonly Token[], dieIndex: number) {
  const hasLiteralCount = hasKind(tokens[dieIndex - 1], 'number');
  const implicitCount = hasKind(tokens[dieIndex - 1], 'close') ? NaN : 1;
  const startIndex = hasLiteralCount ? dieIndex - 1 : dieIndex;
  const previous: Token | undefined = tokens[startIndex - 1];
  const { rules, endIndex } = readRules(tokens, dieIndex + 1);
  return {
    count: hasLiteralCount ? Number(tokens[startIndex].text) : implicitCount,
    isAdded: startIndex === 0 || (previous.text !== '-' && !hasKind(previous, 'factor', 'close')),
    rules,
    startIndex,
    dieIndex,
    rulesEndIndex: endIndex,
    endIndex: hasKind(tokens[endIndex], 'label') ? endIndex + 1 : endIndex,
  };
}

export type GroupTokens = ReturnType<typeof readGroup>;

export function listGroups(tokens: readonly Token[]): GroupTokens[] {
  return tokens.flatMap(({ kind }, index) => (kind === 'die' ? readGroup(tokens, index) : []));
}
