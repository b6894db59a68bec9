import fc from 'fast-check';

import { parsePool } from '@test/parsePool';
import { PROPERTY_OPTIONS } from '@test/poolArbitraries';

import { formatOutcome } from '../presets/formatOutcome';
import { findOutcomeError, findOutcomeTableError } from '../presets/presetValidation';
import { parseOutcomeTable } from './parseOutcomeTable';

interface Outcome {
  min: number;
  max: number;
  label: string;
}

const OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 100 };
const nounArbitrary = fc.constantFrom('Wolves', 'An ogre', 'Épée', 'Old well', "Smith's cart");
const detailArbitrary = fc.constantFrom(
  'at dusk',
  'and 2d4 rats',
  'worth 500 gold',
  '(hungry)',
  'or bats, asleep',
  'called "Grim" here',
);
const labelArbitrary = fc
  .tuple(nounArbitrary, fc.array(detailArbitrary, { maxLength: 3 }))
  .map(([noun, details]) => [noun, ...details].join(' '));
/** Also labels that start with a number, which only punctuation or a delimiter sets apart. */
const countedLabelArbitrary = fc.oneof(
  labelArbitrary,
  fc.integer({ min: 1, max: 60 }).map((count) => `${count} gold pieces`),
);

function createTableArbitrary(labels: fc.Arbitrary<string>, maxWidth = 5): fc.Arbitrary<Outcome[]> {
  const rowArbitrary = fc.record({ width: fc.integer({ min: 1, max: maxWidth }), label: labels });
  return fc.array(rowArbitrary, { minLength: 4, maxLength: 20 }).map((rows) => {
    let max = 0;
    return rows.map(({ width, label }) => ({ min: max + 1, max: (max += width), label }));
  });
}

function formatRange({ min, max }: Outcome): string {
  return min === max ? `${min}` : `${min}-${max}`;
}

function quoteCell(cell: string): string {
  return /[",]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
}

function createRowWriter(
  heading: string,
  formatRow: (outcome: Outcome) => string,
  separator = '\n',
) {
  return (outcomes: Outcome[]) => heading + outcomes.map(formatRow).join(separator);
}

function createBlockWriter(separator: string) {
  return (outcomes: Outcome[]) => {
    const height = Math.ceil(outcomes.length / 2);
    return Array.from({ length: height }, (_, rowIndex) =>
      outcomes
        .filter((_outcome, index) => index % height === rowIndex)
        .flatMap((outcome) => [formatRange(outcome), outcome.label])
        .join(separator),
    ).join('\n');
  };
}

test.each<[string, fc.Arbitrary<string>, (outcomes: Outcome[]) => string]>([
  ["the editor's own text", countedLabelArbitrary, createRowWriter('', formatOutcome)],
  [
    'lines with a title and a footnote',
    labelArbitrary,
    (rows) =>
      `${createRowWriter('Forest 2\n', (row) => `${formatRange(row)} ${row.label}`)(rows)}\n* At night`,
  ],
  [
    'Markdown',
    countedLabelArbitrary,
    createRowWriter('|Roll|Foe|\n|-|-|\n', (row) => `| ${formatRange(row)} | **${row.label}** |`),
  ],
  [
    'CSV',
    countedLabelArbitrary,
    createRowWriter('Roll,Foe\r\n', (row) => `${formatRange(row)},${quoteCell(row.label)}`, '\r\n'),
  ],
  [
    'a range column last',
    countedLabelArbitrary,
    createRowWriter('', (row) => `${row.label}\t${formatRange(row)}`),
  ],
  [
    'ranges that end their lines',
    labelArbitrary,
    createRowWriter('', (row) => `${row.label}: ${formatRange(row)}`),
  ],
  [
    'minimum and maximum columns',
    countedLabelArbitrary,
    createRowWriter('', (row) => `${row.min};${row.max};${row.label}`),
  ],
  ['delimited blocks', countedLabelArbitrary, createBlockWriter('\t')],
  ['undelimited blocks', labelArbitrary, createBlockWriter(' ')],
  [
    'one line',
    labelArbitrary,
    createRowWriter('', (row) => `${formatRange(row)} ${row.label}`, '; '),
  ],
])('reads back a table written as %s', (_, labels, writeTable) => {
  fc.assert(
    fc.property(createTableArbitrary(labels), fc.boolean(), (outcomes, hasPool) => {
      const formula = `1d${outcomes[outcomes.length - 1].max}`;
      const table = parseOutcomeTable(
        writeTable(outcomes),
        hasPool ? parsePool(formula) : undefined,
      );
      expect(table).toMatchObject({ ok: true, outcomes, formula });
    }),
    OPTIONS,
  );
});

test('reads back a table with wrapped lines', () => {
  const writeTable = createRowWriter('', (row) =>
    `${formatRange(row)} ${row.label}`.replace(/(.{30}\S*) /g, '$1\n'),
  );
  fc.assert(
    fc.property(createTableArbitrary(labelArbitrary), (outcomes) => {
      const pool = parsePool(`1d${outcomes[outcomes.length - 1].max}`);
      expect(parseOutcomeTable(writeTable(outcomes), pool)).toMatchObject({ ok: true, outcomes });
    }),
    OPTIONS,
  );
});

test('reads back a plain list, or offers it among the readings', () => {
  fc.assert(
    fc.property(
      createTableArbitrary(countedLabelArbitrary, 1),
      fc.constantFrom('', '- ', '1. '),
      (outcomes, marker) => {
        const text = outcomes.map(({ label }) => marker + label).join('\n');
        const table = parseOutcomeTable(text, parsePool(`1d${outcomes.length}`));
        expect(
          (table.ok ? [table] : table.readings).map((reading) => reading.outcomes),
        ).toContainEqual(outcomes);
      },
    ),
    OPTIONS,
  );
});

test('reads back a grid of tens and units', () => {
  const size = { minLength: 6, maxLength: 6 };
  fc.assert(
    fc.property(fc.array(fc.array(countedLabelArbitrary, size), size), (grid) => {
      const rows = grid.map((labels, index) => [index + 1, ...labels].join('\t'));
      const outcomes = grid.flatMap((labels, rowIndex) =>
        labels.map((label, columnIndex) => {
          const total = 11 + 10 * rowIndex + columnIndex;
          return { min: total, max: total, label };
        }),
      );
      const table = parseOutcomeTable(['d66\t1\t2\t3\t4\t5\t6', ...rows].join('\n'));
      expect(table).toMatchObject({ ok: true, outcomes, formula: '1d6 * 10 + 1d6' });
    }),
    OPTIONS,
  );
});

test('answers any text with valid outcomes or a message', () => {
  const unit = fc.constantFrom(
    '1',
    '2',
    '3',
    '00',
    '-',
    '+',
    ' ',
    '\n',
    '\n',
    '\t',
    '|',
    ',',
    ';',
    '"',
    '*',
    '#',
    ':',
    'Axe',
    'd6',
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 30, size: 'max' }), fc.boolean(), (text, hasPool) => {
      const table = parseOutcomeTable(text, hasPool ? parsePool('1d3') : undefined);
      if (!table.ok) expect(table.message).not.toBe('');
      for (const { outcomes } of table.ok ? [table] : table.readings) {
        expect(
          [findOutcomeTableError(outcomes), ...outcomes.map(findOutcomeError)].filter(Boolean),
        ).toEqual([]);
      }
    }),
    { ...OPTIONS, numRuns: 1000 },
  );
});
