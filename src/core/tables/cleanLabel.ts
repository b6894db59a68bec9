const ENTITIES: Record<string, string | undefined> = {
  amp: '&',
  nbsp: ' ',
  emsp: ' ',
  quot: '"',
  lt: '<',
  gt: '>',
  ndash: '–',
  mdash: '—',
  times: '×',
};

/**
 * Each rule is `[trigger, pattern, replacement]`. A substring search for the trigger is far cheaper
 * than the pattern in an interpreter, and bounded repetitions keep every pattern linear.
 */
const MARKUP_RULES: [string, RegExp, string][] = [
  ['[[', /\[\[(?:[^[\]|]{0,200}\|)?([^[\]]{1,200})\]\]/g, '$1'],
  ['](', /!?\[([^[\]]{0,200})\]\((?:[^()]|\([^()]{0,100}\)){0,300}\)/g, '$1'],
  ['[^', /\[\^\w{1,20}\]/g, ''],
  ['<', /<br ?\/?>/gi, ' '],
  ['**', /(^|[^\\])\*{2,3}/g, '$1'],
  ['*', /(^|[^\w\\*])\*([^\s*](?:[^*]{0,500}[^\s*\\])?)\*(?!\d)/g, '$1$2'],
  ['_', /(^|[^\w\\])(__?)([^\s_](?:[^_]{0,500}[^\s_])?)\2(?!\w)/g, '$1$3'],
  ['`', /`([^`]{1,500})`/g, '$1'],
  ['\\', /\\([-*_|[\]()#+.!<>~'"])/g, '$1'],
  ['\n', /\n/g, ' '],
  ['\u00a0', /\u00a0/g, ' '],
  ['  ', / {2,}/g, ' '],
];

/** Removes the quotes around all of `text`, but not those of `"Halt" or "Run"`. */
function removeEnclosingQuotes(text: string): string {
  const content = text.slice(1, -1);
  if (text.startsWith('“') && text.endsWith('”') && !content.includes('”')) return content;
  if (text.length < 3 || !text.startsWith('"') || !text.endsWith('"')) return text;
  const parts = content.split('""');
  return parts.some((part) => part.includes('"')) ? text : parts.join('"');
}

/** Text that cleaning leaves as it is. A longer label is faster to search for each trigger. */
const PLAIN_LABEL = /^[a-z\d]+(?:,? [a-z\d]+)*$/i;
const MAX_PLAIN_LABEL_LENGTH = 40;

function cleanCell(cell: string): string {
  let text = cell.includes('&')
    ? cell.replace(/&([a-z]{2,5});/g, (entity, name: string) => ENTITIES[name] ?? entity)
    : cell;
  for (const rule of MARKUP_RULES) {
    if (text.includes(rule[0])) text = text.replace(rule[1], rule[2]);
  }
  return removeEnclosingQuotes(text.trim()).trim();
}

/** True for an empty cell, and for a dash that stands for one. */
export function isBlankCell(cell = ''): boolean {
  return cell.length <= 3 && /^[-–—−]*$/.test(cell);
}

/** Removes Markdown, link and quote marks from tab-separated `source`, and joins its cells. */
export function cleanLabel(source: string): string {
  if (source.length <= MAX_PLAIN_LABEL_LENGTH && PLAIN_LABEL.test(source)) return source;
  const cells = source.split('\t').map(cleanCell);
  const filledCells = cells.filter((cell) => !isBlankCell(cell));
  // A dash on its own is a result: nothing happens.
  return filledCells.length > 0 ? filledCells.join(' · ') : (cells.find(Boolean) ?? '');
}

export function startsInLowerCase(text: string): boolean {
  const initial = text.trimStart().charAt(0);
  return initial !== initial.toUpperCase();
}
