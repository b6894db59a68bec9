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

const NAMED_KEYS: readonly KeypadKey[] = [
  { token: 'kh', kind: 'rule', accessibleName: 'Keep highest', caption: 'keep hi' },
  { token: 'kl', kind: 'rule', accessibleName: 'Keep lowest', caption: 'keep lo' },
  { token: 'dh', kind: 'rule', accessibleName: 'Drop highest', caption: 'drop hi' },
  { token: 'dl', kind: 'rule', accessibleName: 'Drop lowest', caption: 'drop lo' },
  { token: 'ro', kind: 'rule', accessibleName: 'Reroll once', caption: '1 reroll' },
  { token: 'rr', kind: 'rule', accessibleName: 'Keep rerolling', caption: 'rerolls' },
  { token: '>=', kind: 'rule', accessibleName: 'At least', caption: 'at least' },
  { token: '<=', kind: 'rule', accessibleName: 'At most', caption: 'at most' },
  { token: '=', kind: 'rule', accessibleName: 'Exactly', caption: 'exactly' },
  { token: 'f', kind: 'rule', accessibleName: 'Failure', caption: 'failure' },
  { token: '!', kind: 'rule', accessibleName: 'Explode', caption: 'explode' },
  { token: 'min', kind: 'rule', accessibleName: 'Minimum', caption: 'raise to' },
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
