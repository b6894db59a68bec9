import { abbreviateFormulas } from './abbreviateFormulas';

it.each([
  { formulas: ['1d4 + 3d6>=5 + 2', '1d4 + 3d6>=6 + 2'], expected: ['…3d6>=5…', '…3d6>=6…'] },
  { formulas: ['8d6dl4', '8d6 + 1d4'], expected: ['8d6dl4', '8d6 + 1d4'] },
  { formulas: ['2d6', '2d6 + 3'], expected: ['2d6', '2d6 + 3'] },
  { formulas: ['2d20kh1 + 1d4'], expected: ['2d20kh1 + 1d4'] },
])('abbreviates $formulas to the terms that differ', ({ formulas, expected }) => {
  expect(abbreviateFormulas(formulas)).toEqual(expected);
});
