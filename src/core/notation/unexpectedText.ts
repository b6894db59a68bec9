/** Errors for text outside the grammar, each with what the text may have meant. */
import { MAX_REPEAT_COUNT, STANDARD_SIDES } from '../dice/limits';
import { POOL_ERROR_MESSAGES } from '../dice/poolErrors';
import { findCorrectionError, type Correction, type TextMatch } from './correction';
import { VARIABLE_SOURCE, type Lexer } from './Lexer';
import { NUMBER_CORRECTIONS } from './numberCorrections';
import { ParseError } from './ParseError';
import type { ParserState } from './parserState';
import { createMissingPartError, getMissingPartCode } from './syntaxErrors';
import type { TextRange } from './types';

const CHAT_COMMAND = /^ *\/r(?:oll)?/;
const TRAILING_LOWER_BOUND = /((?:>=|vs) *(\d+)) *\+$/;
const MAX_QUOTED_LENGTH = 16;
const RULE_SOURCE =
  '(?:[kd][hl]\\d*|k\\d+|![!o]?|min\\d+|(?:r[or]|ds|f)(?:[<>]?=)?\\d+|[<>=]+ *\\d+)';
/** The highest or lowest dice: `l`, `h2`, `the 2 lowest dice`. */
const EXTREME_SOURCE =
  '(?:the +)?(?:\\d+ *)?(?:high(?:est|er)?|low(?:est|er)?|best|worst|[hl])(?![a-z])' +
  '(?: *\\d+(?! *d[\\d%f]|\\d))?(?: +(?:dic?e|rolls?))?';
const EXTREME = new RegExp(EXTREME_SOURCE, 'y');

/** Returns the end of a keep or drop rule, such as `h1`, for text with a match of EXTREME_SOURCE. */
function translateExtreme(part: string): string {
  return (/h(?!e)|best/.test(part) ? 'h' : 'l') + (part.replace(/\D/g, '') || '1');
}

/** Corrects the spelling of another dice tool, or plain words. */
function createSpellingCorrection(
  pattern: RegExp,
  translate: (part: string, digits: string) => string,
): Correction {
  return {
    pattern,
    code: 'unsupported',
    describe: ({ part, before, after }) => {
      const spelling = translate(part, part.replace(/\D/g, ''));
      const start = spelling.startsWith('vs') ? before.replace(/vs *$/, '') : before;
      return [`Write “${part}” as “${spelling}”.`, `${start} ${spelling}${after}`];
    },
  };
}

function describeMisplacedRule({ part, before, after, state }: TextMatch): [string, ...string[]] {
  const rewrites = [...state.groupNodes]
    .reverse()
    .map(({ endIndex }) => before.slice(0, endIndex) + part + before.slice(endIndex) + after);
  if (/^[kd][hl\d]/.test(part) && state.groupNodes.length > 1) {
    rewrites.unshift(before.replace(/\(([^()]*)\) *$/, '{$1}') + part + after);
  }
  if (/^[<>=]/.test(part)) rewrites.push(`${before}${after} vs ${part}`);
  return ['A rule goes right after its dice, as in 4d6kh3 + 2.', ...rewrites];
}

function describeMisplacedRepeat({ part, before, after }: TextMatch): [string, ...string[]] {
  const count = part.replace(/^x *| *x$/, '');
  const sum = before.replace(CHAT_COMMAND, '');
  const isInteger = !/[.,%]/.test(count);
  const canRepeat = isInteger && !(Number(count) > MAX_REPEAT_COUNT);
  const repeatAdvice = canRepeat ? ` To roll several times, start with “${count}x”.` : '';
  const message = `To multiply, use “*${isInteger ? ` ${count}` : ''}”.${repeatAdvice}`;
  const products = part.startsWith('x') ? [`${sum}*${count}${after}`] : [];
  if (after.trim() !== '') return [message, ...products];
  const repeats = canRepeat ? [`${count} x ${sum}`] : [];
  return [message, ...products.map(() => `(${sum})*${count}`), ...repeats];
}

function describeMissingOperator({ part, before, after }: TextMatch): [string, ...string[]] {
  const rest = part + after;
  const isVariableCount = part.startsWith('d') && new RegExp(`${VARIABLE_SOURCE} *$`).test(before);
  if (isVariableCount) {
    return [
      'Put the stat in parentheses to roll that many dice.',
      before.trimEnd().replace(/(@[^@]+)$/, '($1)') + rest,
    ];
  }
  const [, marker, digits = ''] = /(d *)?(\d+) +$/.exec(before) ?? [];
  const joinsNumber =
    digits !== '' &&
    /^\d/.test(part) &&
    (!marker || STANDARD_SIDES.includes(Number(digits + part)));
  const joinedTexts = joinsNumber ? [before.trimEnd() + rest] : [];
  if (/^0+$/.test(part))
    return [`There is a space or a missing sign before “${part}”.`, ...joinedTexts];
  if (/^ *\d+ *$/.test(before.replace(CHAT_COMMAND, '')) && /[d(]/.test(part)) {
    const count = Number(before.replace(/\D/g, ''));
    // Repeating or multiplying by 1 would discard the number.
    const multiples = count > 1 ? [`${before}x ${rest}`, `${before}*${rest}`] : [];
    return [
      'Put x, * or + after the first number.',
      ...multiples,
      ...joinedTexts,
      `${before}+${rest}`,
    ];
  }
  return [`Put + or - before “${part}”.`, `${before}+${rest}`, ...joinedTexts];
}

/** These apply to any unexpected token. */
const TOKEN_CORRECTIONS: readonly Correction[] = [
  createSpellingCorrection(
    new RegExp(`(?:keep|drop|minus) +${EXTREME_SOURCE}`, 'y'),
    (part) => (part[0] === 'k' ? 'k' : 'd') + translateExtreme(part),
  ),
  {
    pattern: EXTREME,
    prefix: /- *\d* *$/,
    code: 'unsupported',
    describe: ({ part, before, after }) => [
      `To drop dice, write this as “d${translateExtreme(part)}”.`,
      `${before} d${translateExtreme(part)}${after}`,
    ],
  },
  createSpellingCorrection(
    /(?:keep|drop) +\d+/y,
    (part, digits) => `${part[0] === 'k' ? 'kh' : 'dl'}${digits}`,
  ),
  createSpellingCorrection(/(?:t|cs *>=) *\d+/y, (_, digits) => `>=${digits}`),
  {
    pattern: /hal(?:f|ved)(?= *$)/y,
    code: 'unsupported',
    describe: ({ before }) => [
      'To halve a roll, use “/ 2”.',
      `(${before.replace(CHAT_COMMAND, '')})/2`,
    ],
  },
  createSpellingCorrection(/mi\d+/y, (_, digits) => `min${digits}`),
  createSpellingCorrection(/i?e\d+/y, (_, digits) => `!>=${digits}`),
  createSpellingCorrection(
    /(?:\. +)?(?:dc|ac|tn|v|versus|against) *\d+|\. +\d+/y,
    (_, digits) => `vs ${digits}`,
  ),
  {
    pattern:
      /\( *(?:adv|dis|(?:dis)?advantage) *\)|(?:with +)?(?:adv|dis|(?:dis)?advantage)(?![a-z])/y,
    code: 'unsupported',
    describe: ({ part, before, after }) => [
      'Advantage or disadvantage goes once, at the end of the roll and before any “vs”.',
      `${before} ${after}`.replace(
        /\bvs|$/,
        (suffix) => ` (${part.includes('dis') ? 'dis' : 'adv'}) ${suffix}`,
      ),
    ],
  },
  ...NUMBER_CORRECTIONS,
  {
    pattern: new RegExp(`${RULE_SOURCE}+(?![a-z\\d])`, 'y'),
    code: 'unsupported',
    describe: describeMisplacedRule,
  },
  {
    pattern: /vs(?![a-ce-z])/y,
    code: 'unsupported',
    describe: () => ['A roll has one target, at its end.'],
  },
  {
    pattern: /\[[^\]]*\]?/y,
    code: 'malformed',
    describe: () => ['A name goes once, right after its dice, as in 2d6[fire].'],
  },
  {
    pattern: /(?:max|min) *\([^()]*\)/y,
    code: 'unsupported',
    describe: ({ part, before, after }) => [
      'To take the highest or lowest of several rolls, use braces, as in {1d8, 1d6}kh1.',
      `${before}{${part.slice(part.indexOf('(') + 1, -1)}}${part.startsWith('max') ? 'kh' : 'kl'}1 ${after}`,
    ],
  },
  {
    pattern: /(?:ceil|round)(?= *\()/y,
    code: 'unsupported',
    describe: () => ['Division always rounds down. To halve and round up, use (8d6 + 1) / 2.'],
  },
];

/** These apply to a token after a complete sum. */
const TRAILING_CORRECTIONS: readonly Correction[] = [
  ...TOKEN_CORRECTIONS,
  {
    pattern: EXTREME,
    code: 'ambiguous',
    describe: ({ part, before, after }) => [
      'To keep or drop dice, put a rule after them, as in 4d6kh3 or 4d6dl1.',
      ...['k', 'd'].map((verb) => `${before} ${verb}${translateExtreme(part)}${after}`),
    ],
  },
  {
    // `4+` for "4 or more": no term follows the plus sign.
    pattern: /\d+ *\+(?! *(?:[\d({@-]|d *(?:[\d%f]|$)))/y,
    code: 'malformed',
    describe: ({ part, before, after }) => {
      const condition = `>=${part.replace(/\D/g, '')}`;
      return [
        `For “${part}”, put “${condition}” right after the dice, or “vs” before a target for the total.`,
        before + condition + after,
      ];
    },
  },
  {
    pattern: new RegExp(
      `x *(?:[\\d.]*\\d(?:,\\d+)*%?(?! *d|\\d)|${VARIABLE_SOURCE})|\\d+ *x(?= *$)`,
      'y',
    ),
    code: 'unsupported',
    describe: describeMisplacedRepeat,
  },
  {
    pattern: new RegExp(`\\d+(?: *d *[\\d%f]+)?|d *[\\d%f]+|${VARIABLE_SOURCE}|[({]`, 'y'),
    code: 'malformed',
    describe: describeMissingOperator,
  },
  {
    pattern: /(?:[a-z]{3,16}|[csegp]p)(?= *(?:$|[+-]))/y,
    code: 'malformed',
    describe: ({ part, before, after }) => [
      `“${part}” isn't understood here. A name goes in square brackets.`,
      `${before}[${part}]${after}`,
    ],
  },
];

/** Returns the range of `part`, which starts at the current token. */
function getPeekedRange({ startIndex }: Lexer, part: string): TextRange {
  return { startIndex, endIndex: startIndex + part.length };
}

/** Describes the current token, which must not be `<end>`. */
function createUnexpectedTokenError(
  state: ParserState,
  corrections: readonly Correction[],
): ParseError {
  const { lexer } = state;
  const part = lexer.getText(lexer);
  const subject = part.length > MAX_QUOTED_LENGTH ? 'This part' : `“${part}”`;
  const range = getPeekedRange(lexer, part);
  // A word may be the name of a variable without its `@`.
  const rewrites = /^[a-z]/.test(part) ? lexer.createRewrites(range, [`@${part}`]) : [];
  return (
    findCorrectionError(state, corrections, rewrites) ??
    new ParseError('malformed', `${subject} isn't understood here.`, range, rewrites)
  );
}

/** Describes the absence of a term after the operator or bracket at `startIndex`. */
export function createMissingTermError(state: ParserState, startIndex: number): ParseError {
  const { lexer } = state;
  const range = lexer.getRangeFrom(startIndex);
  const match = TRAILING_LOWER_BOUND.exec(lexer.text.slice(0, range.endIndex));
  if (match) {
    return new ParseError(
      getMissingPartCode(lexer),
      `“${match[1]}” already means ${match[2]} or more. Keep the “+” only to add to it.`,
      range,
      lexer.createRewrites(range, ['']),
    );
  }
  if (lexer.token === '-' && /[*/]/.test(lexer.getText(range))) {
    return new ParseError(
      'factor-range',
      POOL_ERROR_MESSAGES['factor-range'],
      getPeekedRange(lexer, '-'),
    );
  }
  return ['<end>', '+', '-', '*', '/', ')', '}', ','].includes(lexer.token)
    ? createMissingPartError(lexer, startIndex, 'dice or a number')
    : createUnexpectedTokenError(state, TOKEN_CORRECTIONS);
}

/** Describes the current token, which follows a complete sum and is no operator. */
export function createTrailingTextError(state: ParserState): ParseError {
  return createUnexpectedTokenError(state, TRAILING_CORRECTIONS);
}
