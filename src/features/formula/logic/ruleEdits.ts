/** Keys that act on the nearest group or on the whole formula, wherever the caret is. */
import { getRuleName } from '@/core';

import {
  isCompleteDie,
  isSelectionRule,
  readRules,
  type RuleName,
  type RuleTokens,
} from './groupTokens';
import { encloseSet } from './setEdits';
import { createNumberToken, hasKind, type Token } from './tokens';
import { spliceTokens, type TokenState } from './tokenState';

const RULE_ORDER: readonly RuleName[] = [
  'success',
  'doubleSuccess',
  'failure',
  'reroll',
  'minimum',
  'explode',
  'keepHighest',
  'keepLowest',
  'dropHighest',
  'dropLowest',
];
const EXPLODE_MARKS = ['!', '!!', '!o'];

const EQUALS: Token = { kind: 'comparison', text: '=' };
const VERSUS: Token = { kind: 'versus', text: 'vs' };

function isReplacedBy(existingName: RuleName, name: RuleName): boolean {
  const areSelections = isSelectionRule(existingName) && isSelectionRule(name);
  return (
    existingName === name ||
    (areSelections && (existingName.startsWith('keep') || name.startsWith('keep')))
  );
}

/** Returns the rule of `key` with its usual number. The explode key cycles through its marks. */
function createRuleTokens(
  key: Token,
  name: RuleName,
  die: Token,
  rules: readonly RuleTokens[],
): Token[] {
  switch (name) {
    case 'success':
      return [key];
    case 'explode': {
      const existing = rules.find((rule) => rule.name === name);
      const markIndex = existing ? EXPLODE_MARKS.indexOf(existing.tokens[0].text) + 1 : 0;
      return [
        { ...key, text: EXPLODE_MARKS[markIndex % EXPLODE_MARKS.length] },
        ...(existing?.tokens.slice(1) ?? []),
      ];
    }
    case 'doubleSuccess':
    case 'failure': {
      const succeedsLow = rules.some((rule) => rule.tokens[0].text === '<=');
      const isTopFace = (name === 'failure') === succeedsLow;
      const sides = Number(/\d+/.exec(die.text)?.[0] ?? 100);
      return [key, EQUALS, createNumberToken(isTopFace ? sides : 1)];
    }
    case 'reroll':
      return [key, EQUALS, createNumberToken(1)];
    default:
      return [key, createNumberToken(name === 'minimum' ? 2 : 1)];
  }
}

/** Sets the rule of `key` on the group or the set before the caret, in canonical order. */
export function insertRule(state: TokenState, key: Token): TokenState {
  const { before, after } = state;
  const allTokens = [...before, ...after];
  const name = getRuleName(key.text) ?? 'success';
  const dieIndex = before.some(isCompleteDie)
    ? before.findLastIndex(isCompleteDie)
    : allTokens.findIndex(isCompleteDie);
  if (dieIndex < 0) return state;
  const set = isSelectionRule(name) ? encloseSet(allTokens, before.length, dieIndex) : null;
  const { tokens, ownerIndex } = set ?? { tokens: allTokens, ownerIndex: dieIndex };

  const { rules, endIndex } = readRules(tokens, ownerIndex + 1);
  const listOtherTokens = (direction: number) =>
    rules
      .filter(
        (rule) =>
          !isReplacedBy(rule.name, name) &&
          Math.sign(RULE_ORDER.indexOf(rule.name) - RULE_ORDER.indexOf(name)) === direction,
      )
      .flatMap((rule) => rule.tokens);
  const ruleTokens = createRuleTokens(key, name, tokens[ownerIndex], rules);
  return {
    before: [...tokens.slice(0, ownerIndex + 1), ...listOtherTokens(-1), ...ruleTokens],
    after: [...listOtherTokens(1), ...tokens.slice(endIndex)],
    pending: 'default',
  };
}

/** Starts the target, or moves the caret to its end, where a digit replaces its number. */
export function insertTarget({ before, after }: TokenState): TokenState {
  const tokens = [...before, ...after];
  const needsKeyword = tokens.length > 0 && !tokens.some(({ kind }) => kind === 'versus');
  return { before: needsKeyword ? [...tokens, VERSUS] : tokens, after: [], pending: 'default' };
}

function setTargetComparison(state: TokenState, key: Token): TokenState {
  const tokens = [...insertTarget(state).before];
  const index = tokens.findIndex(({ kind }) => kind === 'versus') + 1;
  tokens.splice(
    index,
    hasKind(tokens[index], 'comparison') ? 1 : 0,
    ...(key.text === '<=' ? [key] : []),
  );
  return { before: tokens, after: [], pending: 'default' };
}

/**
 * A comparison belongs to a rule that was just started. After a constant, a bracket or dice that
 * take no rules it compares the total. Otherwise it is the group's success rule.
 */
export function insertComparison(state: TokenState, key: Token): TokenState {
  const { before, pending } = state;
  const numberCount = pending === 'default' && hasKind(before.at(-1), 'number') ? 1 : 0;
  const conditionLength =
    numberCount + (hasKind(before.at(-1 - numberCount), 'comparison') ? 1 : 0);
  const keyword = before.at(-1 - conditionLength)?.text ?? '';
  if (/^(?:r[or]|f|ds)$/.test(keyword) || (keyword[0] === '!' && pending)) {
    const numberTokens = before.slice(before.length - numberCount);
    return { ...spliceTokens(state, conditionLength, key, ...numberTokens), pending: 'default' };
  }
  const dieIndex = before.findLastIndex(({ kind }) => kind === 'die');
  const isInGroup = dieIndex < 0 || readRules(before, dieIndex + 1).endIndex === before.length;
  const comparesTotal =
    !isInGroup || hasKind(state.after[0], 'mode') || before.at(-1)?.text === 'dF';
  return comparesTotal && key.text !== '='
    ? setTargetComparison(state, key)
    : insertRule(state, key);
}
