/** The keys for advantage and disadvantage, which write a mode or the equivalent keep rule. */
import { isSelectionRule, listGroups, type GroupTokens } from './groupTokens';
import { createNumberToken, formatTokens, hasKind, type Token } from './tokens';
import type { TokenState } from './tokenState';

function createKeepRuleTokens(mode: Token): Token[] {
  return [{ kind: 'rule', text: mode.text === '(adv)' ? 'kh' : 'kl' }, createNumberToken(1)];
}

function findD20Group(tokens: readonly Token[], maxCount: number): GroupTokens | undefined {
  return listGroups(tokens).find(
    ({ dieIndex, count, isAdded }) =>
      tokens[dieIndex].text === 'd20' && count <= maxCount && isAdded,
  );
}

/** Only a lone D20 without rules can carry a mode, so any other D20 gets a keep rule instead. */
export function expandD20ModeToken(state: TokenState): TokenState {
  const tokens = [...state.before, ...state.after];
  const modeIndex = tokens.findIndex(({ kind }) => kind === 'mode');
  const total = tokens.slice(0, Math.max(0, modeIndex));
  const group = findD20Group(total, 1);
  if (!group || (group.rules.length === 0 && listGroups(total).length === 1)) return state;

  let caretIndex = state.before.length;
  const replaceRange = (startIndex: number, endIndex: number, ...replacement: Token[]) => {
    tokens.splice(startIndex, endIndex - startIndex, ...replacement);
    if (startIndex < caretIndex) caretIndex += replacement.length - (endIndex - startIndex);
  };
  const keepRuleTokens = createKeepRuleTokens(tokens[modeIndex]);
  replaceRange(modeIndex, modeIndex + 1);
  if (!group.rules.some(({ name }) => isSelectionRule(name)))
    replaceRange(group.rulesEndIndex, group.rulesEndIndex, ...keepRuleTokens);
  replaceRange(group.startIndex, group.dieIndex, createNumberToken(2));
  return { ...state, before: tokens.slice(0, caretIndex), after: tokens.slice(caretIndex) };
}

/** Sets or clears the D20 mode, which precedes the target. Without dice it starts a D20. */
export function toggleD20Mode({ before, after }: TokenState, key: Token): TokenState {
  let wasSet = [...before, ...after].some(({ text }) => text === key.text);
  const tokens = [...before, ...after].filter(({ kind }) => kind !== 'mode');
  const targetIndex = tokens.findIndex(({ kind }) => kind === 'versus');
  const target = targetIndex < 0 ? [] : tokens.splice(targetIndex);
  if (tokens.length === 0 || hasKind(tokens.at(-1), 'repeat')) {
    return {
      before: [...tokens, createNumberToken(1), { kind: 'die', text: 'd20' }],
      after: [key, ...target],
      pending: 'default',
    };
  }

  const group = findD20Group(tokens, 2);
  if (group?.count === 2) {
    const { rules, startIndex, dieIndex, rulesEndIndex } = group;
    const keepRuleText = formatTokens(createKeepRuleTokens(key));
    wasSet = rules.some((rule) => formatTokens(rule.tokens) === keepRuleText);
    tokens.splice(
      startIndex,
      rulesEndIndex - startIndex,
      createNumberToken(1),
      tokens[dieIndex],
      ...rules.flatMap((rule) => (isSelectionRule(rule.name) ? [] : rule.tokens)),
    );
  }
  return { before: tokens, after: wasSet ? target : [key, ...target] };
}
