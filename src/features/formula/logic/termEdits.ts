/** Keys that act at the caret: numbers, dice, variables, operators and Backspace. */
import { readRules } from './groupTokens';
import {
  createNumberToken,
  expectsTerm,
  findOpenBracketIndex,
  hasKind,
  type Token,
} from './tokens';
import { spliceTokens, type TokenState } from './tokenState';

const PLUS: Token = { kind: 'sign', text: '+' };
const TIMES: Token = { kind: 'factor', text: '*' };
const ONE = createNumberToken(1);
const OPEN: Token = { kind: 'open', text: '(' };
const CLOSE: Token = { kind: 'close', text: ')' };

/** Moves the caret past the remaining rules and the label of the term that it is in. */
function skipTermSuffix(state: TokenState): TokenState {
  const { before, after } = state;
  if (expectsTerm(before.at(-1))) return state;
  const { endIndex } = readRules(after, 0);
  const tokenCount = hasKind(after[endIndex], 'label') ? endIndex + 1 : endIndex;
  return { before: [...before, ...after.slice(0, tokenCount)], after: after.slice(tokenCount) };
}

/** Inserts `tokens` as a new term, after a `+` if an operator is missing. */
function insertTerm(state: TokenState, ...tokens: Token[]): TokenState {
  return expectsTerm(state.before.at(-1))
    ? spliceTokens(state, 0, ...tokens)
    : spliceTokens(skipTermSuffix(state), 0, PLUS, ...tokens);
}

/** True when the number or variable before the caret can be a count: in `2 * 3`, but not `1d6 * 3`. */
function endsWithCount(before: readonly Token[]): boolean {
  const previous = before.at(-2);
  if (!hasKind(before.at(-1), 'number', 'variable')) return false;
  if (previous?.kind === 'factor')
    return previous.text === '*' && endsWithCount(before.slice(0, -2));
  return !hasKind(previous, 'rule', 'comparison') || hasKind(before.at(-3), 'versus');
}

/** Inserts a number or a variable, as the number of a rule or as a term. */
export function insertValue(state: TokenState, key: Token): TokenState {
  const last = state.before.at(-1);
  if (state.pending === 'default' && last?.kind === 'number') return spliceTokens(state, 1, key);
  return last?.kind === 'rule' && last.text[0] !== '!'
    ? spliceTokens(state, 0, key)
    : insertTerm(state, key);
}

export function insertDigit(state: TokenState, key: Token): TokenState {
  const last = state.before.at(-1);
  const extendsSides = last?.kind === 'die' && (last.text === 'd' || state.pending === 'sides');
  const extendsNumber = last?.kind === 'number' && state.pending !== 'default';
  if (!extendsSides && !extendsNumber) return insertValue(state, key);
  return {
    ...spliceTokens(state, 1, { ...last, text: last.text.replace(/^(d?)0$/, '$1') + key.text }),
    pending: extendsSides ? 'sides' : undefined,
  };
}

/** Adds `delta` to the count of the die before the caret. Returns null for a computed count. */
function stepCount(state: TokenState, delta: number): TokenState | null {
  const [die] = state.before.slice(-1);
  const count = state.before.at(-2);
  if (count?.kind === 'close') return null;
  const hasCount = count?.kind === 'number';
  const nextCount = createNumberToken((hasCount ? Number(count.text) : 1) + delta);
  return {
    ...spliceTokens(state, hasCount ? 2 : 1, nextCount, die),
    pending: 'count',
  };
}

function insertDieToken(state: TokenState, key: Token): TokenState {
  const { before, pending } = state;
  const last = before.at(-1);
  if (last?.kind === 'die') {
    const isSameDie = last.text === key.text;
    if (last.text === 'd' || (isSameDie && pending === 'default'))
      return spliceTokens(state, 1, key);
    return (isSameDie ? stepCount(state, 1) : null) ?? insertTerm(state, ONE, key);
  }
  if (last && endsWithCount(before)) {
    return last.kind === 'number'
      ? spliceTokens(state, 0, key)
      : spliceTokens(state, 1, OPEN, last, CLOSE, key);
  }
  if (last?.text === ')') {
    const enclosedTokens = before.slice(findOpenBracketIndex(before.slice(0, -1)));
    if (!enclosedTokens.some(({ kind }) => kind === 'die')) return spliceTokens(state, 0, key);
  }
  const followsUnfinishedRule = last?.kind === 'comparison' && !hasKind(before.at(-2), 'versus');
  return followsUnfinishedRule
    ? spliceTokens(state, 0, PLUS, ONE, key)
    : insertTerm(state, ONE, key);
}

/** The key `d` starts a die whose sides the next digits give. */
export function insertDie(state: TokenState, key: Token): TokenState {
  const nextState = insertDieToken(state, key);
  return key.text === 'd' ? { ...nextState, pending: 'sides' } : nextState;
}

/** An operator replaces the operator before it. Only a sign can start a sum. */
export function insertOperator(state: TokenState, key: Token): TokenState {
  const deleteCount = hasKind(state.before.at(-1), 'sign', 'factor') ? 1 : 0;
  const lacksOperand = key.kind === 'factor' && expectsTerm(state.before.at(-1 - deleteCount));
  return lacksOperand ? state : spliceTokens(skipTermSuffix(state), deleteCount, key);
}

export function insertOpenParenthesis(state: TokenState): TokenState {
  return endsWithCount(state.before)
    ? spliceTokens(state, 0, TIMES, OPEN)
    : insertTerm(state, OPEN);
}

/** Without an open parenthesis, it encloses the sum before the caret. */
export function insertCloseParenthesis(initialState: TokenState): TokenState {
  const state = skipTermSuffix(initialState);
  const { before } = state;
  if (expectsTerm(before.at(-1))) return state;
  const openIndex = findOpenBracketIndex(before);
  if (openIndex >= 0)
    return spliceTokens(state, 0, before[openIndex].text === '(' ? CLOSE : { ...CLOSE, text: '}' });
  const sum = before.slice(before.findLastIndex((token) => hasKind(token, 'repeat', 'versus')) + 1);
  if (sum[0].kind === 'comparison') sum.shift();
  const isEnclosed = hasKind(sum.at(-1), 'close') && findOpenBracketIndex(sum.slice(0, -1)) === 0;
  return isEnclosed ? state : spliceTokens(state, sum.length, OPEN, ...sum, CLOSE);
}

/** Deletes one digit of a number or of sides being typed, and any other token whole. */
export function deleteToken(state: TokenState): TokenState {
  const { before, pending, joinsDigits } = state;
  const last = before.at(-1);
  if (!last) return state;
  if (last.kind === 'repeat') return spliceTokens(state, before.length);
  if (last.text.length > 1 && (last.kind === 'number' || pending === 'sides')) {
    const shortenedState = spliceTokens(state, 1, { ...last, text: last.text.slice(0, -1) });
    return { ...shortenedState, joinsDigits, pending: pending === 'sides' ? pending : undefined };
  }
  if (last.kind === 'die' && before.at(-2)?.text === '1') return spliceTokens(state, 2);
  return (pending === 'count' ? stepCount(state, -1) : null) ?? spliceTokens(state, 1);
}
