import { STANDARD_SIDES } from '@/core';
import { THEME_COLORS } from '@/theme/colors';
import { DICE_SETS, getDiceSet } from '@/theme/diceSets';
import { LABEL_COLORS } from '@/theme/dieColors';
import { computeContrast } from '@test/computeContrast';

import { getDieStyle, getLabelColor, resolveColorConflicts } from './dieStyle';
import type { DieFace } from './types';

const D10: DieFace = { sides: 10, value: 3 };
const LABEL_INDICES = LABEL_COLORS.map((_, index) => index);
const STATES: Partial<DieFace>[] = [
  {},
  { appearance: 'success' },
  { appearance: 'failure' },
  { appearance: 'dimmed' },
  { appearance: 'struck' },
  { accent: 'critical' },
  { accent: 'fumble' },
];
const FACES = [
  ...[...STANDARD_SIDES, 7].map((sides) => ({ sides, value: 1 })),
  ...LABEL_INDICES.map((labelIndex) => ({ ...D10, labelIndex })),
].flatMap((die) => STATES.map((state) => ({ ...die, ...state })));
const BACKGROUNDS = Object.values(THEME_COLORS).flatMap((colors) => [
  colors.stageCenter,
  colors.stageEdge,
  colors.surface,
  colors.surfaceRaised,
]);

describe.each(DICE_SETS)('the $name set', (diceSet) => {
  const styles = FACES.map((die) => getDieStyle(die, diceSet));

  test('has a numeral contrast of 4.5 in every state', () => {
    expect(styles.filter(({ numeral, body }) => computeContrast(numeral, body) < 4.5)).toEqual([]);
  });

  test.each(BACKGROUNDS)('has a body, edge or contour contrast of 3 on %s', (background) => {
    const faintStyles = styles.filter(({ body, edge, contour }) =>
      [body, edge, contour].every((color) => computeContrast(color, background) < 3),
    );
    expect(faintStyles).toEqual([]);
  });

  test.each(STATES)('has a different body for each label in the state %j', (state) => {
    const bodies = [undefined, ...LABEL_INDICES].map(
      (labelIndex) => getDieStyle({ sides: 2, value: 1, labelIndex, ...state }, diceSet).body,
    );
    expect(new Set(bodies).size).toBe(LABEL_INDICES.length + 1);
  });
});

test.each(LABEL_INDICES)('the swatch of label %i has a contrast of 3 in both themes', (index) => {
  const ratios = BACKGROUNDS.map((background) => computeContrast(getLabelColor(index), background));
  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(3);
});

test("an unlabelled die changes colour only if it has a label's colour", () => {
  const dice = [
    { sides: 12, value: 1 },
    { sides: 20, value: 1 },
    { ...D10, labelIndex: 0 },
  ];
  const resolvedDice = resolveColorConflicts(dice, getDiceSet('jewel'));
  expect(resolvedDice.map((die: DieFace) => die.labelIndex)).toEqual([1, undefined, 0]);
});

test('an unknown id selects the default set', () => {
  expect(getDiceSet('removed').id).toBe('jewel');
});
