/** Keys that act on the nearest group or on the whole formula, wherever the caret is. */
import { getRuleName, type GroupRules } from '@/core';

import { hasKind, type Token } from './tokens';
import { spliceTokens, type TokenState } from './tokenState';

type RuleName = keyof GroupRules;

const SELECTION_RULE_NAMES: readonly RuleName[] = [
  'keepHighest',
  'keepLowest',
  'dropHighest',
  'dropLowest',
];
const RULE_ORDER: readonly RuleName[] = [
  'success',
  'doubleSuccess',
  'failure',
  'reroll',
  'minimum',
  'explode',
  ...SELECTION_RULE_NAMES,
];
const EXPLODE_MARKS = ['!', '!!', '!o'];

const EQUALS: Token = { kind: 'comparison', text: '=' };
const VERSUS: Token = { kind: 'versus', text: 'vs' };

interface RuleTokens {
  name: RuleName;
  tokens: readonly Token[];
}

/** Reads the rules that start at `startIndex`, and returns the index after them. */
function readRules(tokens: readonly Token[], startIndex: number) {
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

/** Returns the index of the unclosed opening bracket nearest to the end of `tokens`, or -1. */
export function findOpenBracketIndex(tokens: readonly Token[]): number {
  let depth = 0;
  return tokens.findLastIndex(({ kind }) => {
    if (kind === 'close') depth++;
    return kind === 'open' && --depth < 0;
  });
}

function isReplacedBy(existingName: RuleName, name: RuleName): boolean {
  const areSelections =
    SELECTION_RULE_NAMES.includes(existingName) && SELECTION_RULE_NAMES.includes(name);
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
  existing: RuleTokens | undefined,
): Token[] {
  const createNumber = (text: string): Token => ({ kind: 'number', text });
  switch (name) {
    case 'success':
      return [key];
    case 'explode': {
      const markIndex = existing ? EXPLODE_MARKS.indexOf(existing.tokens[0].text) + 1 : 0;
      return [
        { ...key, text: EXPLODE_MARKS[markIndex % EXPLODE_MARKS.length] },
        ...(existing?.tokens.slice(1) ?? []),
      ];
    }
    case 'doubleSuccess':
      return [key, EQUALS, createNumber(/\d+/.exec(die.text)?.[0] ?? '100')];
    case 'failure':
    case 'reroll':
      return [key, EQUALS, createNumber('1')];
    default:
      return [key, createNumber(name === 'minimum' ? '2' : '1')];
  }
}

/**
 * Sets the rule of `key` on the group before the caret, in canonical order. A keep or drop rule after
 * a bracket with several groups applies to all of their dice.
 */
export function insertRule(state: TokenState, key: Token): TokenState {
  const { before, after } = state;
  const tokens = [...before, ...after];
  const name = getRuleName(key.text) ?? 'success';
  const isDie = ({ kind, text }: Token) => kind === 'die' && text !== 'd';
  let ownerIndex = before.some(isDie) ? before.findLastIndex(isDie) : tokens.findIndex(isDie);
  if (ownerIndex < 0) return state;

  const closeIndex = before.findLastIndex(({ kind }) => kind === 'close');
  const openIndex = findOpenBracketIndex(before.slice(0, closeIndex));
  const isSet =
    closeIndex > ownerIndex && openIndex >= 0 && before.slice(openIndex).filter(isDie).length > 1;
  if (isSet && SELECTION_RULE_NAMES.includes(name)) {
    tokens[openIndex] = { kind: 'open', text: '{' };
    tokens[closeIndex] = { kind: 'close', text: '}' };
    ownerIndex = closeIndex;
  }

  const { rules, endIndex } = readRules(tokens, ownerIndex + 1);
  const listOtherTokens = (direction: number) =>
    rules
      .filter(
        (rule) =>
          !isReplacedBy(rule.name, name) &&
          Math.sign(RULE_ORDER.indexOf(rule.name) - RULE_ORDER.indexOf(name)) === direction,
      )
      .flatMap((rule) => rule.tokens);
  const ruleTokens = createRuleTokens(
    key,
    name,
    tokens[ownerIndex],
    rules.find((rule) => rule.name === name),
  );
  return {
    before: [...tokens.slice(0, ownerIndex + 1), ...listOtherTokens(-1), ...ruleTokens],
    after: [...listOtherTokens(1), ...tokens.slice(endIndex)],
    pending: 'default',
  };
}

/** Starts the target, or moves the caret to its end. */
export function insertTarget({ before, after }: TokenState): TokenState {
  const tokens = [...before, ...after];
  const needsKeyword = tokens.length > 0 && !tokens.some(({ kind }) => kind === 'versus');
  return { before: needsKeyword ? [...tokens, VERSUS] : tokens, after: [] };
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
 * A comparison belongs to a rule that was just started. After a constant or a bracket it compares
 * the total, as in typed text. Otherwise it is the group's success rule.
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
  const comparesTotal = !isInGroup || hasKind(state.after[0], 'mode');
  return comparesTotal && key.text !== '='
    ? setTargetComparison(state, key)
    : insertRule(state, key);
}

/** Sets or clears the D20 mode, which precedes the target. Without dice it starts a D20. */
export function toggleD20Mode({ before, after }: TokenState, key: Token): TokenState {
  const wasSet = [...before, ...after].some(({ text }) => text === key.text);
  const tokens = [...before, ...after].filter(({ kind }) => kind !== 'mode');
  const targetIndex = tokens.findIndex(({ kind }) => kind === 'versus');
  const target = targetIndex < 0 ? [] : tokens.splice(targetIndex);
  if (tokens.length > 0 && !hasKind(tokens.at(-1), 'repeat'))
    return { before: tokens, after: wasSet ? target : [key, ...target] };
  return {
    before: [...tokens, { kind: 'number', text: '1' }, { kind: 'die', text: 'd20' }],
    after: [key, ...target],
    pending: 'default',
  };
}
