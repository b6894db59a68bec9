/** Dice keep their colours in both themes, as physical dice would. */
export const DIE_BODY_COLORS = {
  coin: '#7C5226',
  tetrahedron: '#177548',
  cube: '#2550B0',
  octahedron: '#0D7280',
  trapezohedron: '#A31F3A',
  dodecahedron: '#A9530C',
  icosahedron: '#5632B4',
  ball: '#96217E',
} as const;

export const DIE_COLORS = {
  edge: '#E6BE62',
  numeral: '#FFFBEF',
  /** The outline of numerals and badges, and the darkest shade of a face. */
  ink: '#0B0916',
  highlight: '#FFFFFF',
  mutedBody: '#4B4F5E',
  mutedEdge: '#9296A6',
  mutedNumeral: '#E6E7EE',
  critical: '#FFDF80',
  success: '#7FE3A6',
  failure: '#FF8AA3',
  failureBody: '#4A1626',
  held: '#9FD0FF',
  strike: '#FF5C7F',
} as const;

export const DIE_SHADOWS = {
  dark: { color: '#010106', opacity: 0.8 },
  light: { color: '#3F2A0C', opacity: 0.5 },
};

/** Per label: the body of its dice, and a swatch for text that shows on both themes' surfaces. */
export const LABEL_COLORS = [
  { body: '#0D7280', swatch: '#12909F' },
  { body: '#A9530C', swatch: '#C9660F' },
  { body: '#2550B0', swatch: '#4673DD' },
  { body: '#96217E', swatch: '#C53FA8' },
  { body: '#3F7415', swatch: '#4E8F1B' },
  { body: '#5632B4', swatch: '#8563E3' },
  { body: '#A31F3A', swatch: '#D8435F' },
  { body: '#756410', swatch: '#937E14' },
] as const;
