export interface KeypadKey {
  /** The text that the key inserts, and its label. */
  token: string;
  kind: 'digit' | 'die' | 'sign' | 'rule' | 'mode';
  accessibleName: string;
  caption?: string;
}

export const BACKSPACE_TOKEN = '⌫';

const parseLayout = (rows: readonly string[]) => rows.map((row) => row.split(/ +/));

/** Rows of tokens. */
export const KEYPAD_LAYOUTS = {
  portrait: parseLayout([
    'kh   kl   dh   dl  ro  rr',
    '>=   <=   =    f   !   min',
    'd4   d6   d8   7   8   9',
    'd10  d12  d20  4   5   6',
    'd100 dF   d    1   2   3',
    'adv  dis  -    +   0   ⌫',
  ]),
  landscape: parseLayout([
    'kh  kl  dh   dl   ro  d4   d6   d8   7  8  9  ⌫',
    '>=  <=  =    f    rr  d10  d12  d20  4  5  6  +',
    '!   min adv  dis  dF  d100 d    0    1  2  3  -',
  ]),
};

const RULE_KEYS = [
  ['kh', 'Keep highest', 'keep hi'],
  ['kl', 'Keep lowest', 'keep lo'],
  ['dh', 'Drop highest', 'drop hi'],
  ['dl', 'Drop lowest', 'drop lo'],
  ['ro', 'Reroll once', '1 reroll'],
  ['rr', 'Keep rerolling', 'rerolls'],
  ['>=', 'At least', 'at least'],
  ['<=', 'At most', 'at most'],
  ['=', 'Exactly', 'exactly'],
  ['f', 'Failure', 'failure'],
  ['!', 'Explode', 'explode'],
  ['min', 'Minimum', 'raise to'],
].map(([token, accessibleName, caption]): KeypadKey => ({
  token,
  kind: 'rule',
  accessibleName,
  caption,
}));

const NAMED_KEYS: readonly KeypadKey[] = [
  ...RULE_KEYS,
  { token: 'adv', kind: 'mode', accessibleName: 'Advantage' },
  { token: 'dis', kind: 'mode', accessibleName: 'Disadvantage' },
  { token: '+', kind: 'sign', accessibleName: 'Plus' },
  { token: '-', kind: 'sign', accessibleName: 'Minus' },
  { token: 'd', kind: 'die', accessibleName: 'Die with any sides', caption: 'any die' },
  { token: 'dF', kind: 'die', accessibleName: 'dF', caption: '− 0 +' },
];

export function getKeypadKey(token: string): KeypadKey {
  const namedKey = NAMED_KEYS.find((key) => key.token === token);
  return (
    namedKey ?? { token, kind: token.startsWith('d') ? 'die' : 'digit', accessibleName: token }
  );
}
