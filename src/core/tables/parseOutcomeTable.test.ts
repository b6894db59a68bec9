import tableCases from '@test/fixtures/tables.json';
import { parsePool } from '@test/parsePool';

import { formatOutcome } from '../presets/formatOutcome';
import { parseOutcomeTable } from './parseOutcomeTable';
import type { TableReading } from './types';

function parseTable(formula: string, text: string) {
  return parseOutcomeTable(text, formula ? parsePool(formula) : undefined);
}

function readTable(formula: string, text: string): TableReading {
  const table = parseTable(formula, text);
  if (!table.ok) throw new Error(`text is not accepted: ${table.message}`);
  return table;
}

function formatReading({ outcomes }: TableReading): string {
  return outcomes.map(formatOutcome).join(' / ');
}

function createNumberedTable(rowCount: number, label = 'Item'): string {
  return Array.from({ length: rowCount }, (_, index) => `${index + 1} ${label}`).join('\n');
}

describe('accepted tables', () => {
  test.each(tableCases)('reads fixture case %#', ({ formula, text, expectedOutcomes }) => {
    const { outcomes } = readTable(formula, text);
    expect(outcomes.map(({ min, max, label }) => [min, max, label])).toEqual(expectedOutcomes);
  });

  test('reads a row that was typed without a tab below pasted cells', () => {
    const { formula, outcomes } = readTable('', '1\tAxe\n2\tBow\n3\tCup\n4\tDrum\n5 Egg');
    expect(formula).toBe('1d5');
    expect(outcomes.at(-1)).toEqual({ min: 5, max: 5, label: 'Egg' });
  });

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
    ['١-٣ ذئب', 1, 3, 'ذئب'],
    ['up to 6 Miss', null, 6, 'Miss'],
    ['1 or 2 Wolves', 1, 2, 'Wolves'],
    ['1-3Wolves', 1, 3, 'Wolves'],
    ['Miss: 6 or less', null, 6, 'Miss'],
  ])('reads the single target %j', (line, min, max, label) => {
    expect(readTable('', line).outcomes).toEqual([{ min, max, label }]);
    expect(readTable('1d100 + 5', line).outcomes).toEqual([{ min, max, label }]);
  });

  test.each([
    ['CRLF and blank lines', '\ufeff1-3 Wolves\r\n\r\n  4 Bandits \r\n', []],
    ['a heading row', 'd4\tFoe\n1-3\tWolves\n4\tBandits', ['d4\tFoe']],
    ['tabs on some lines', '1-3\tWolves\n4 Bandits', []],
    ['Markdown without borders', 'Roll | Foe\n--- | ---\n1-3 | Wolves\n4 | Bandits', ['Roll\tFoe']],
    ['a repeated heading', 'd4 Foe\n1-3 Wolves\n17\nd4 Foe\n4 Bandits', ['d4 Foe', '17', 'd4 Foe']],
    ['a footnote', '1-3 Wolves\n4 Bandits\n* Only at night', ['* Only at night']],
    ['a subheading', '|1-3|Wolves|\n|**People**||\n|4|Bandits|', ['**People**']],
    ['labels under their ranges', '1-3\nWolves\n4\nBandits', []],
    ['ranges last', 'Wolves (1-3)\nBandits (4)', []],
    ['aligned columns', 'Wolves     1   3\nBandits    4   4', []],
    ['bounds between single spaces', '1 3 Wolves\n4 4 Bandits', []],
    ['a block quote', '> 1-3 Wolves\n> 4 Bandits', []],
    ['an enumeration', '1, 2, 3 Wolves\n4 Bandits', []],
    ['a range that a spreadsheet made a date', '3-Jan,Wolves\n4,Bandits', []],
    ['links', '|1-3|[[Wolf|Wolves]]|\n|4|[_Bandits_](a_(b).md)|', []],
    ['the maximum first in every range', '|۳-۱|Wolves|\n|۴|Bandits|', []],
    ['descending ranges', '4 Bandits\n3-1 Wolves', []],
    ['a duplicate row', '1-3 Wolves\n1-3 Wolves\n4 Bandits', ['1-3 Wolves']],
    ['invisible characters', '\u200f1\u200b-3 Wolves\n\u200f4 Ban\u00addits', []],
    ['`thru` in a range', '1 thru 3 Wolves\n4 Bandits', []],
    ['`bis` in a range', '1 bis 3 Wolves\n4 Bandits', []],
    ['`à` in a range', '1 à 3 Wolves\n4 Bandits', []],
    ['rows in any order', '4: Bandits\n1-3: Wolves', []],
  ])('reads a table with %s, with or without its formula', (_, text, skippedLines) => {
    for (const formula of ['1d4', '']) {
      const reading = readTable(formula, text);
      expect(formatReading(reading)).toBe('1–3: Wolves / 4: Bandits');
      expect(reading).toMatchObject({ formula: '1d4', skippedLines });
    }
  });

  test.each([
    ['1d2', '1- Wolves\n2- Bandits', '1: Wolves / 2: Bandits'],
    ['1d3', '1-Wolves\n2-Rats\n3-50 gold', '1: Wolves / 2: Rats / 3: 50 gold'],
    ['', '1 - Nothing\n2 - 50 gold', '1: Nothing / 2: 50 gold'],
    ['', '1 - 3 Wolves\n4 - 6 Ogre', '1–3: Wolves / 4–6: Ogre'],
    ['1d100', '00-49 Low\n50-99 High', '1–49: Low / 50–99: High / 100: Low'],
    ['1d100 - 1', '00-49 Low\n50-99 High', '0–49: Low / 50–99: High'],
    ['1d4', '1, 3 Odd\n2, 4 Even', '1: Odd / 2: Even / 3: Odd / 4: Even'],
    ['1d2', '1, Wolves, hungry\n2,1,000 gold', '1: Wolves, hungry / 2: 1,000 gold'],
    ['1d2', '1\t"Halt," he says\n2\t2 * 3 * 4', '1: "Halt," he says / 2: 2 * 3 * 4'],
    ['1d2', '1 Gain 3 gold\n2 Gain 4 gold', '1: Gain 3 gold / 2: Gain 4 gold'],
    ['', '1. Roll 2 times\n2. Gain 3 gold', '1: Roll 2 times / 2: Gain 3 gold'],
    [
      '1d3 + 2',
      'Wolves\n\n- 2d4 bandits\n1,000 gold',
      '3: Wolves / 4: 2d4 bandits / 5: 1,000 gold',
    ],
    ['1d3', '10 gold\n20 gold\n50 gold', '1: 10 gold / 2: 20 gold / 3: 50 gold'],
    ['1d3', 'Wolves\n1-3 bandits\nRats', '1: Wolves / 2: 1-3 bandits / 3: Rats'],
    ['1d2', '+1 sword\n+2 shield', '1: +1 sword / 2: +2 shield'],
    ['1d3', '2 rats\n3 bats\n1 ogre', '1: 2 rats / 2: 3 bats / 3: 1 ogre'],
    ['', 'Item,Cost\nAxe,25\nBow,10', '1: Axe · 25 / 2: Bow · 10'],
    ['1d2', '|1|Old\tman|\n|2|A \\| B|', '1: Old man / 2: A | B'],
    ['1d2', 'Left leg 1/5\nRight leg 1/5', '1: Left leg 1/5 / 2: Right leg 1/5'],
    ['', '- [ ] Axe\n- [x] Bow', '1: Axe / 2: Bow'],
    ['', '1 a rope\n2 a 10 foot pole', '1: a rope / 2: a 10 foot pole'],
    ['1d6', 'CP\tSP\tGP\n1-4\t5\t-\t-\n5\t-\t9\t-\n6\t-\t-\t2', '1–4: 5 / 5: 9 / 6: 2'],
    ['1d2', 'd2 or d3\tFoe\n1\tRat\n2\tBat\n3\tOgre', '1: Rat / 2: Bat / 3: Ogre'],
    [
      '',
      '1-2 Ammo\n1-3 Arrows\n4 Bolts\n3-6 Bow',
      '1–2: Ammo · 1d4 (1–3: Arrows; 4: Bolts) / 3–6: Bow',
    ],
    [
      '',
      '1 Ammo\n1 Arrows\n2-4 Bolts\n2-6 Bow',
      '1: Ammo · 1d4 (1: Arrows; 2–4: Bolts) / 2–6: Bow',
    ],
    ['', 'd6\tCP\tGP\n1-5\t5d6 (17)\t—\n6\t\t3d6', '1–5: CP: 5d6 (17) / 6: GP: 3d6'],
    ['1d3', 'Axe, Bow, Cup', '1: Axe / 2: Bow / 3: Cup'],
    ['1d2', 'Loot:\n- A long\n  rope\n- A cup', '1: A long rope / 2: A cup'],
    ['1d2 * 10 + 1d2', 'A\nB\nC\nD', '11: A / 12: B / 21: C / 22: D'],
    ['1d6', '1-5 Calm\n6 Storm\n7+ Gale', '1–5: Calm / 6: Storm / 7+: Gale'],
  ])('reads %j with the table %j', (formula, text, expectedText) => {
    expect(formatReading(readTable(formula, text))).toBe(expectedText);
  });

  test.each([
    ['Table 3-1: Forest (levels 1–4)\n1-3 Wolves\n4-6 Ogre', '1d6', 'Forest (levels 1–4)'],
    ['## Weather (2d6)\n2-6 Rain\n7-12 Sun', '2d6', 'Weather'],
    ['|1d8+1d12|Foe|\n|2-10|Rat|\n|11-20|Bat|', '1d8 + 1d12', 'Foe'],
    ['Roll,Result\n11-36,Rat\n41-66,Bat', '1d6 * 10 + 1d6', null],
    ['10+ Success\n7-9 Partial\n6- Miss', '2d6', null],
    ['2D6\tArmor\n1-\tNone\n2-12\tHide\n13+\tShell', '2d6', 'Armor'],
    ['d2 or d2+2\tFoe\n1\tRat\n2\tBat\n3\tOgre\n4\tOrc', '1d2', 'Foe'],
    ['01-50 Rat\n51-00 Bat', '1d100', null],
    ['Loot\n\nAxe\nBow\nCup', '1d3', 'Loot'],
    ['3 Things in a Pocket\n1. Axe\n2. Bow\n3. Cup', '1d3', '3 Things in a Pocket'],
    [
      'Things found along the old road to the coast\n1 Axe\n2 Bow',
      '1d2',
      'Things found along the old road',
    ],
  ])('infers the formula and the title of %j', (text, formula, title) => {
    expect(readTable('', text)).toMatchObject({ formula, title });
  });

  test('accepts blank text, and 1,000 labels of 2,000 characters', () => {
    expect(readTable('1d6', ' \n').outcomes).toEqual([]);
    const label = 'Long text.'.repeat(200);
    const { outcomes } = readTable('1d1000', createNumberedTable(1000, label));
    expect(outcomes).toHaveLength(1000);
    expect(outcomes[999]).toEqual({ min: 1000, max: 1000, label });
  });
});

describe('tables that need a choice', () => {
  test.each([
    [
      '1d2',
      '1 goblin\n2 wolves',
      'more than one way',
      ['1: goblin / 2: wolves', '1: 1 goblin / 2: 2 wolves'],
    ],
    ['1d2', 'Room 1\nRoom 2', 'more than one way', ['1: Room / 2: Room', '1: Room 1 / 2: Room 2']],
    [
      '1d6',
      'Day\tNight\tFoe\n1-5\t1\tDeer\n6\t2-6\tWolf',
      'more than one way',
      ['1–5: Deer / 6: Wolf', '1: Deer / 2–6: Wolf'],
    ],
    [
      '1d2',
      'Loot\nAxe\nBow',
      'more than one way',
      ['1: Axe / 2: Bow', '1: Loot / 2: Axe / 3: Bow'],
    ],
    [
      '1d6',
      '1-2 Rat\n5-6 Bat',
      'No outcome for 3–4. Look between lines 1 (“1-2 Rat”) and 2 (“5-6 Bat”).',
      ['1–2: Rat / 5–6: Bat'],
    ],
    [
      '1d3',
      '1\tRat\n2\tBat\nЗ\tCat',
      'No outcome for 3. Line 3 (“З Cat”) has no total.',
      ['1: Rat / 2: Bat'],
    ],
    [
      '2d2',
      '1: Axe\n2: Bow\n3: Cup',
      'No outcome for 4.',
      ['1: Axe / 2: Bow / 3: Cup', '2: Axe / 3: Bow / 4: Cup'],
    ],
    ['', 'd6 Foe\n1 Rat\n2 Bat', 'No outcome for 3–6.', ['1: Rat / 2: Bat']],
    ['1d20', '1 Fumble\n20 Critical', 'No outcome for 2–19.', ['1: Fumble / 20: Critical']],
    [
      '1d3',
      'Flees: 1, up; 2, down; 3, out\nWaits\nAttacks',
      'more than one way',
      [
        '1: up / 2: down / 3: out Waits Attacks',
        '1: Flees: 1, up; 2, down; 3, out / 2: Waits / 3: Attacks',
      ],
    ],
    [
      '',
      '3 ft. rope\n4 ft. pole',
      'more than one way',
      ['3: ft. rope / 4: ft. pole', '1: 3 ft. rope / 2: 4 ft. pole'],
    ],
    ['1d4', 'Axe\nBow', 'No outcome for 3–4.', ['1: Axe / 2: Bow', '1–2: Axe / 3–4: Bow']],
    ['1d2', '1: A\n2: B\n3: C\n4: D', "can't roll 3–4.", ['1: A / 2: B / 3: C / 4: D']],
  ])('asks about %s with the table %j', (formula, text, expectedMessage, expectedReadings) => {
    const table = parseTable(formula, text);
    expect(table).toHaveProperty('message', expect.stringContaining(expectedMessage));
    expect(!table.ok && table.readings.map(formatReading)).toEqual(expectedReadings);
  });
});

describe('refused tables', () => {
  test.each([
    ['1-3', 'Line 1 (“1-3”): Add a label'],
    ['9-7 Partial', 'lower number'],
    ['99999999999999999999 Wolves', 'No roll can reach'],
    [`1 ${'x'.repeat(2001)}`, '2000 characters at most; this one has 2001'],
    ['1-5 Wolves\n5+ Dragon', 'Lines 1 (“1-5 Wolves”) and 2 (“5+ Dragon”) overlap at 5.'],
    ['1-3 Rat\n3-4 Cat\n4-6 Bat', 'overlap at 3.'],
    ['1 Axe\n2 Bow\n2 Cup\n4 Drum\n5 Egg\n6 Fan', 'overlap at 2.'],
    ['1|Axe|3|Drum\n2|Bow|4|Egg\n3|Cup|5|Fan', 'overlap at 3.'],
    ['1-2 Rat\n4-3 Cat\n5-6 Bat', 'lower number'],
    ['1-3 Rat\n4-6 Bat\n1-2 Axe\n3-6 Bow', 'overlap at 1–2. If a second table'],
    ['1-2 Ammo\n1 Arrows\n2 Bolts\n3-6 Bow', 'overlap at 1.'],
    ['3 or less Low\n6 or less Miss', 'overlap at 3 or less.'],
    [createNumberedTable(1001), 'A roll can have 1000 outcomes at most.'],
    [createNumberedTable(50_000), 'A roll can have 1000 outcomes at most.'],
    ['Item\n'.repeat(1002), 'A roll can have 1000 outcomes at most.'],
    ['x'.repeat(10_000_000), 'too much text'],
  ])('refuses case %#, with or without a formula', (text, expectedMessage) => {
    for (const formula of ['1d6', '']) {
      expect(parseTable(formula, text)).toHaveProperty(
        'message',
        expect.stringContaining(expectedMessage),
      );
    }
  });
});

test.each([
  ['50% Nothing\n30% Wolves\n20% An ogre', 'percentages'],
  [
    '<table>\n<tr><td>1-3</td><td>Rain</td></tr>\n<tr><td>4</td><td>Sun</td></tr>\n</table>',
    'HTML',
  ],
])('does not read %j as an evenly weighted list', (text, expectedCause) => {
  const result = parseOutcomeTable(text);
  expect(result.ok ? null : result.message).toContain(expectedCause);
});
