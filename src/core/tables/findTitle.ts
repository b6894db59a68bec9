import { MAX_PRESET_NAME_LENGTH } from '../presets/limits';
import { cleanLabel } from './cleanLabel';
import type { Row } from './types';

const DICE = String.raw`\d*[dwk](?:\d+|%)(?: ?[+-] ?\d*d?\d+)?`;
const DECORATIONS = [
  /^[#%/\s]+|[\s:#]+$/g,
  /^table\b ?[\w.–-]{0,6} ?[:.] ?/i,
  new RegExp(
    String.raw` ?[(\[][^()[\]]{0,12}\b${DICE}[)\]]|^${DICE}(?:[\s:–-]+|$)|[\s:–-]+${DICE}$`,
    'gi',
  ),
];
const DICE_CHOICE = new RegExp(String.raw`\b${DICE}\W+or\W+(?:dice: )?${DICE}`, 'i');
const GENERIC_HEADING =
  /^(?:[ -/:-@]*|\d.{0,4}|(?:dice |die )?rolls?|results?|die|dice|totals?|score|min|max|from|to)$/i;

function cleanHeading(cell: string): string {
  return DECORATIONS.reduce((text, pattern) => text.replace(pattern, ''), cleanLabel(cell)).trim();
}

/** Shortens `title` to a preset's name: first by a closing parenthesis, then by whole words. */
function shortenTitle(title: string): string {
  if (title.length <= MAX_PRESET_NAME_LENGTH) return title;
  const characters = Array.from(title.replace(/ \([^()]*\)$/, ''));
  if (characters.length <= MAX_PRESET_NAME_LENGTH) return characters.join('');
  const spaceIndex = characters.lastIndexOf(' ', MAX_PRESET_NAME_LENGTH);
  return characters.slice(0, spaceIndex > 0 ? spaceIndex : MAX_PRESET_NAME_LENGTH).join('');
}

/** Returns the table's title, or else the heading of its first label column. */
export function findTitle(headingRows: readonly Row[]): string | null {
  const title = headingRows
    .slice(0, 8)
    .flatMap(({ cells }) => cells.slice(0, 8))
    .filter((cell) => cell.length <= 120 && !cell.endsWith('.') && !DICE_CHOICE.test(cell))
    .map(cleanHeading)
    .find((heading) => !GENERIC_HEADING.test(heading));
  return title ? shortenTitle(title) : null;
}
