import { parseCustomDieForm, parseModifier, toggleSign, type DieType } from '@/core';

describe('parseModifier', () => {
  it.each([
    ['', 0],
    ['+3', 3],
    [' 3 ', 3],
    ['−4', -4],
    ['- 4', -4],
    ['-0', 0],
    ['１２', 12],
  ])('reads %p as %p', (text, value) => {
    expect(parseModifier(text, 7)).toEqual({ value, notice: null });
  });

  it.each([
    ['1500', 999],
    ['-1000', -999],
    ['9'.repeat(400), 999],
  ])('clamps an out-of-range value with a notice (%#)', (text, value) => {
    expect(parseModifier(text, 7)).toEqual({
      value,
      notice: 'The modifier runs from -999 to +999.',
    });
  });

  it.each(['1.5', '1e3', 'abc', '-', '0x10'])('restores the previous value for %p', (text) => {
    expect(parseModifier(text, 7)).toEqual({
      value: 7,
      notice: 'The modifier must be a whole number.',
    });
  });
});

describe('toggleSign', () => {
  it.each([
    ['3', '-3'],
    ['+3', '-3'],
    ['−3', '3'],
    ['0', '-'],
    ['-', ''],
  ])('turns %p into %p', (text, expectedText) => {
    expect(toggleSign(text)).toBe(expectedText);
  });
});

describe('parseCustomDieForm', () => {
  const customDice: DieType[] = [
    { id: 'a', sides: 30, label: null, isCustom: true, createdAt: '2027-01-01T00:00:00.000Z' },
  ];

  it('accepts a d prefix, trims the label and counts an emoji as one character', () => {
    const label = '🎲'.repeat(24);
    expect(parseCustomDieForm(' D7', ` ${label} `, customDice)).toEqual({
      ok: true,
      sides: 7,
      label,
    });
    expect(parseCustomDieForm('1000', ' ', customDice)).toEqual({
      ok: true,
      sides: 1000,
      label: null,
    });
  });

  it.each([
    ['6', 'D6 already exists.'],
    ['30', 'D30 already exists.'],
    ['1', 'A die needs 2 to 1000 sides.'],
    ['1001', 'A die needs 2 to 1000 sides.'],
    ['7.5', 'Enter a whole number from 2 to 1000.'],
    ['', 'Enter a whole number from 2 to 1000.'],
  ])('rejects the sides %p', (text, sides) => {
    expect(parseCustomDieForm(text, '', customDice)).toEqual({
      ok: false,
      errors: { sides, label: null },
    });
  });

  it('rejects a label of 25 characters', () => {
    expect(parseCustomDieForm('7', 'x'.repeat(25), customDice)).toMatchObject({
      errors: { label: 'A label can have 24 characters at most.' },
    });
  });
});
