const JEWEL_BODIES = {
  coin: '#7C5226',
  tetrahedron: '#157044',
  cube: '#2550B0',
  octahedron: '#0C6B78',
  trapezohedron: '#A31F3A',
  dodecahedron: '#9F4C0A',
  icosahedron: '#5632B4',
  ball: '#96217E',
  barrel: '#96217E',
};

/** Dice keep their colours in both themes, as physical dice would. */
export interface DiceSet {
  /** Stored in `Settings.diceSetId`. */
  id: string;
  name: string;
  /** One colour for every die, or one per shape. */
  body: string | typeof JEWEL_BODIES;
  edge: string;
  numeral: string;
}

/** The first set is the default. */
export const DICE_SETS: readonly DiceSet[] = [
  { id: 'jewel', name: 'Jewel', body: JEWEL_BODIES, edge: '#E6BE62', numeral: '#FFFBEF' },
  { id: 'ivory', name: 'Ivory', body: '#F3E8CE', edge: '#B5833A', numeral: '#2A1A0C' },
  { id: 'obsidian', name: 'Obsidian', body: '#1D1B26', edge: '#E6BE62', numeral: '#FFFBEF' },
  { id: 'ember', name: 'Ember', body: '#A52A0A', edge: '#FFA53D', numeral: '#FFF8E6' },
  { id: 'jade', name: 'Jade', body: '#0F6B35', edge: '#EFDFB0', numeral: '#FFFFFF' },
  { id: 'frost', name: 'Frost', body: '#CDE7F8', edge: '#6496CE', numeral: '#0F2344' },
];

/** Returns the default set when `id` is null or unknown. */
export function getDiceSet(id: string | null): DiceSet {
  return DICE_SETS.find((diceSet) => diceSet.id === id) ?? DICE_SETS[0];
}
