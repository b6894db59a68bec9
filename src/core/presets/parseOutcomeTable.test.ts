import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@test/poolArbitraries';

import { findOutcome } from './findOutcome';
import { formatOutcome } from './formatOutcome';
import { parseOutcomeTable } from './parseOutcomeTable';
import { parsePresetForm } from './presetForm';
import type { OutcomeRange } from './types';

function parseOutcomes(text: string): OutcomeRange[] {
  const table = parseOutcomeTable(text);
  if (!table.ok) throw new Error(`text does not parse: ${table.message}`);
  return table.outcomes;
}

function createNumberedTable(lineCount: number): string {
  return Array.from({ length: lineCount }, (_, index) => `${index + 1} Item`).join('\n');
}

describe('parseOutcomeTable', () => {
  test.each<[string, number | null, number | null, string]>([
    ['1-3 Wolves', 1, 3, 'Wolves'],
    ['04–10: Bandits', 4, 10, 'Bandits'],
    ['11+\tDragon', 11, null, 'Dragon'],
    ['15+: Hit', 15, null, 'Hit'],
    ['15+Hit', 15, null, 'Hit'],
    ['15 or more = Hit', 15, null, 'Hit'],
    ['≥15 Hit', 15, null, 'Hit'],
    ['>14 Hit', 15, null, 'Hit'],
    ['6- Miss', null, 6, 'Miss'],
    ['6−: Miss', null, 6, 'Miss'],
    ['6 Or Less - Miss', null, 6, 'Miss'],
    ['<=6 Miss', null, 6, 'Miss'],
    ['< 7 Miss', null, 6, 'Miss'],
    ['6 - Miss', 6, 6, 'Miss'],
    ['7 — 9 — Partial', 7, 9, 'Partial'],
    ['7 to 9 -> Partial', 7, 9, 'Partial'],
    ['7..9,Partial', 7, 9, 'Partial'],
    ['96-00 Hoard', 96, 100, 'Hoard'],
    ['00 Hoard', 100, 100, 'Hoard'],
    ['0 Botch', 0, 0, 'Botch'],
    ['-4--1 Failure', -4, -1, 'Failure'],
    ['−2 to +2 Tie', -2, 2, 'Tie'],
    ['-1 or less Botch', null, -1, 'Botch'],
    ['1. Wolves', 1, 1, 'Wolves'],
    ['1) Wolves', 1, 1, 'Wolves'],
    ['(1-2) Wolves', 1, 2, 'Wolves'],
    ['- **10+**: Success', 10, null, 'Success'],
    ['• 7–9\u00a0Partial', 7, 9, 'Partial'],
    ['１－３：狼', 1, 3, '狼'],
    ['1. 2-5 wolves', 1, 1, '2-5 wolves'],
    ['1 - 2d4 wolves', 1, 1, '2d4 wolves'],
    ['1-3 10 gold', 1, 3, '10 gold'],
    ['20 +1 sword', 20, 20, '+1 sword'],
    ['1\t-2 to hit', 1, 1, '-2 to hit'],
    ['1 torch', 1, 1, 'torch'],
    ['2\tWolves\t2d4', 2, 2, 'Wolves · 2d4'],
    ['3 <b>½ — 🐺 ذئب</b>', 3, 3, '<b>½ — 🐺 ذئب</b>'],
  ])('reads %j', (line, min, max, label) => {
    expect(parseOutcomes(line)).toEqual([{ min, max, label }]);
  });

  test.each([
    ['CRLF and blank lines', '\ufeff1-3 Wolves\r\n\r\n  4 Bandits \r\n', []],
    ['a header row', 'd4\tEncounter\n1-3\tWolves\n4\tBandits', ['d4\tEncounter']],
    [
      'a title and a header',
      'Forest\n1d4+1 Result\n1-3 Wolves\n4 Bandits',
      ['Forest', '1d4+1 Result'],
    ],
    ['Markdown', '| d4 | Foe |\n|:-:|---|\n| 1–3 | Wolves |\n|4|Bandits|', ['| d4 | Foe |']],
    [
      'Markdown without borders',
      'Roll | Foe\n--- | ---\n1-3 | Wolves\n4 | Bandits',
      ['Roll | Foe'],
    ],
  ])('reads a table with %s', (_, text, headerLines) => {
    const outcomes = [
      { min: 1, max: 3, label: 'Wolves' },
      { min: 4, max: 4, label: 'Bandits' },
    ];
    expect(parseOutcomeTable(text)).toEqual({
      ok: true,
      outcomes,
      headerLines,
      isAutoNumbered: false,
    });
  });

  test('reads several trailing dashes as numbering', () => {
    expect(parseOutcomes('1- Wolves\n2- Bandits').map(formatOutcome)).toEqual([
      '1: Wolves',
      '2: Bandits',
    ]);
  });

  test('covers every total of a D100 with a table from 00 to 99', () => {
    const outcomes = parseOutcomes('00-49 Low\n50-99 High');
    const labels = [1, 49, 50, 99, 100].map((total) => findOutcome(outcomes, total)?.label);
    expect(labels).toEqual(['Low', 'Low', 'High', 'High', 'Low']);
  });

  test('numbers a list without ranges from the lowest total of the formula', () => {
    const outcomes = 'Wolves\n\n- 2d4 bandits\n1,000 gold';
    const result = parsePresetForm({ name: 'Forest', formula: '2d6 + 1', outcomes });
    expect(result.ok && result.content.outcomes?.map(formatOutcome)).toEqual([
      '3: Wolves',
      '4: 2d4 bandits',
      '5: 1,000 gold',
    ]);
  });

  test('refuses a list of 101 lines without ranges', () => {
    expect(parseOutcomeTable('Item\n'.repeat(101)).ok).toBe(false);
  });

  test('accepts blank text and 100 outcomes', () => {
    expect(parseOutcomes(' \n')).toEqual([]);
    expect(parseOutcomes(`Loot\nd100 Item\n${createNumberedTable(100)}`)).toHaveLength(100);
  });

  test.each([
    ['1-3 Wolves\n\nBandits', 'Line 3 (“Bandits”): Start with one total'],
    ['Hit on 15+\n1 Fumble', 'Line 1 (“Hit on 15+”)'],
    ['1.5 Wolves', 'Start with one total'],
    ['1, 2 Wolves', 'Start with one total'],
    ['1 or 2 Wolves', 'Start with one total'],
    ['1-3Wolves', 'Start with one total'],
    ['1-3', 'Add a label'],
    ['9-7 Partial', 'lower number'],
    ['99999999999999999999 Wolves', 'No roll can reach'],
    [`1 ${'x'.repeat(121)}`, '120 characters at most; this one has 121'],
    ['1-5 Wolves\n9 Bear\n5+ Dragon', '“1–5: Wolves” and “5+: Dragon” overlap.'],
    ['3 or less Low\n6 or less Miss', '“3 or less: Low” and “6 or less: Miss” overlap.'],
  ])('refuses %j', (text, expectedMessage) => {
    expect(parseOutcomeTable(text)).toHaveProperty(
      'message',
      expect.stringContaining(expectedMessage),
    );
  });

  test.each([101, 50_000])('refuses %i lines', (lineCount) => {
    expect(parseOutcomeTable(createNumberedTable(lineCount))).toEqual({
      ok: false,
      message: 'A roll can have 100 outcomes at most.',
    });
  });

  test('parses the text of any valid outcome back to that outcome', () => {
    const labelArbitrary = fc
      .string({ unit: fc.constantFrom(...Array.from('01 -+:|.*)>–ad🎲')), maxLength: 60 })
      .map((label) => label.trim())
      .filter((label) => label !== '');
    const boundArbitrary = fc.option(fc.integer({ min: -120, max: 120 }));
    const outcomeArbitrary = fc
      .record({ min: boundArbitrary, max: boundArbitrary, label: labelArbitrary })
      .filter(({ min, max }) => (min === null ? max !== null : min <= (max ?? min)));
    fc.assert(
      fc.property(outcomeArbitrary, (outcome) => {
        expect(parseOutcomes(formatOutcome(outcome))).toEqual([outcome]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
