import type { KeyToken } from './textEdits';

export interface KeypadKey {
  token: KeyToken;
  label: string;
  caption?: string;
  /** Contains `label` and `caption`, unless the label is a symbol. */
  accessibleName: string;
}

export const BACKSPACE_KEY_ID = '⌫';
/** Switches between the two pages, and has the same position on both. */
export const PAGE_KEY_ID = '⇄';

const parseLayout = (...rows: string[]) => rows.map((row) => row.split(/ +/));

/** Rows of key ids. */
export const KEYPAD_LAYOUTS = {
  portrait: {
    terms: parseLayout(
      'd4   d6   (  )  /    ⌫',
      'd8   d10  7  8  9    *',
      'd12  d20  4  5  6    -',
      'd100 dF   1  2  3    +',
      '⇄         d  0  adv  dis',
    ),
    rules: parseLayout('kh ro >=', 'kl rr <=', 'dh min =', 'dl ! ds', '⇄ vs f'),
  },
  landscape: {
    terms: parseLayout(
      'd4   d6   d8  d10  (  7  8  9  /  ⌫',
      'd12  d20  d100 dF  )  4  5  6  *  -',
      '⇄    adv  dis d    0  1  2  3  vs +',
    ),
    rules: parseLayout('kh kl >= <= =', 'dh dl ro rr min', '⇄ ! ds f vs'),
  },
};

function createSymbolKey(
  kind: KeyToken['kind'],
  text: string,
  label: string,
  accessibleName: string,
): KeypadKey {
  return { token: { kind, text }, label, accessibleName };
}

function createWordKey(
  kind: KeyToken['kind'],
  text: string,
  label: string,
  caption = text,
): KeypadKey {
  return { token: { kind, text }, label, caption, accessibleName: `${label} ${caption}` };
}

const NAMED_KEYS: Partial<Record<string, KeypadKey>> = {
  '+': createSymbolKey('sign', '+', '+', 'Plus'),
  '-': createSymbolKey('sign', '-', '−', 'Minus'),
  '*': createSymbolKey('factor', '*', '×', 'Multiply'),
  '/': createSymbolKey('factor', '/', '÷', 'Divide'),
  '(': createSymbolKey('open', '(', '(', 'Open parenthesis'),
  ')': createSymbolKey('close', ')', ')', 'Close parenthesis'),
  adv: createSymbolKey('mode', '(adv)', 'Adv', 'Adv, advantage'),
  dis: createSymbolKey('mode', '(dis)', 'Dis', 'Dis, disadvantage'),
  d: createWordKey('die', 'd', 'd', 'any die'),
  dF: createWordKey('die', 'dF', 'dF', '− 0 +'),
  vs: createWordKey('versus', 'vs', 'Target'),
  kh: createWordKey('rule', 'kh', 'Keep highest'),
  kl: createWordKey('rule', 'kl', 'Keep lowest'),
  dh: createWordKey('rule', 'dh', 'Drop highest'),
  dl: createWordKey('rule', 'dl', 'Drop lowest'),
  ro: createWordKey('rule', 'ro', 'Reroll once'),
  rr: createWordKey('rule', 'rr', 'Keep rerolling'),
  min: createWordKey('rule', 'min', 'Minimum'),
  '!': createWordKey('rule', '!', 'Explode'),
  ds: createWordKey('rule', 'ds', 'Counts twice'),
  f: createWordKey('rule', 'f', 'Failure'),
  '>=': createWordKey('comparison', '>=', 'At least'),
  '<=': createWordKey('comparison', '<=', 'At most'),
  '=': createWordKey('comparison', '=', 'Exactly'),
};

/** A comparison can follow these rules, so the rules page stays open after them. */
export const CONDITION_RULE_KEY_IDS: readonly string[] = ['ro', 'rr', 'ds', 'f', '!'];

export function getKeypadKey(keyId: string): KeypadKey {
  return (
    NAMED_KEYS[keyId] ??
    createSymbolKey(keyId.startsWith('d') ? 'die' : 'number', keyId, keyId, keyId)
  );
}
