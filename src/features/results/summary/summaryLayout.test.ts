import type { RollEntry } from '@/core';
import { getRuleSet } from '@/core/outcomes/ruleSets';
import { rollEntries } from '@test/rollEntries';

import { computeBreakdownLayout } from './breakdownLayout';
import { computeHeadLayout, fitPreviousTotals } from './headLayout';
import { getSummaryMetrics } from './summaryMetrics';

const metrics = getSummaryMetrics(false);
const previousRolls = [9, 22, 17].map((value) => ({
  entries: rollEntries('1d100', [value]),
  previous: null,
}));

function computeLayout(entries: RollEntry[], width = 343) {
  return computeHeadLayout(
    { entries, previous: null },
    { width, metrics, order: 'descending', previousRolls },
  );
}

describe('computeHeadLayout', () => {
  it('shows the total, the outcome with its margin, and the previous totals', () => {
    expect(computeLayout(rollEntries('1d20 + 5 vs 15', [14]))).toMatchObject({
      total: { text: '19', fontSize: 54 },
      headline: {
        icon: 'checkmark-circle',
        color: 'success',
        title: { text: 'Success' },
        caption: { text: 'by 4' },
      },
      aside: { label: 'Before', text: '9 · 22 · 17' },
    });
  });

  it('shows the subtotals and the half of a damage step', () => {
    const entries = rollEntries('1d20[slashing] + 1d20[radiant]', [17, 18], {
      source: { stepName: 'Damage' },
    });
    expect(computeLayout(entries)).toMatchObject({
      subtotalColumns: [
        [
          { text: '17 slashing', labelIndex: 0 },
          { text: '18 radiant', labelIndex: 1 },
        ],
      ],
      aside: { label: 'Half', text: '17' },
    });
  });

  it('shrinks the total in a narrow row only for the sake of an outcome', () => {
    expect(computeLayout(rollEntries('1d20', [14]), 130).total.fontSize).toBe(54);
    expect(computeLayout(rollEntries('1d20 vs 10', [14]), 130).total.fontSize).toBe(29);
  });

  it('gives a long label all of the row, in the smallest size', () => {
    const outcomes = [{ min: 1, max: 6, label: 'A long road. '.repeat(150) }];
    expect(computeLayout(rollEntries('1d6', [4], { outcomes }))).toMatchObject({
      headline: { title: { fontSize: 13, lineCount: 3 } },
      aside: null,
    });
  });

  it('lists the totals of a repeat in order, and counts those of a graded one', () => {
    expect(computeLayout(rollEntries('3x 1d20', [4, 19, 12])).total.text).toBe('19 · 12 · 4');
    const ruleText = getRuleSet('attack').text;
    expect(computeLayout(rollEntries('3x 1d20 vs 10', [4, 19, 12], { ruleText }))).toMatchObject({
      total: { text: '2' },
      totalSuffix: { text: ' of 3 hit' },
    });
  });
});

it.each([
  [80, '9 · 22 · 17'],
  [50, '9 · 22'],
  [20, undefined],
])('shows only whole previous totals in %i pt', (width, expectedText) => {
  expect(fitPreviousTotals(previousRolls, width, metrics)?.text).toBe(expectedText);
});

describe('computeBreakdownLayout', () => {
  const box = { width: 280, fontSize: 13, lineCount: 2 };
  const values = [6, 6, 6, 6, 6, 4, 4, 4, 4, 1, 1, 1];

  it('tallies the faces from 12 dice on', () => {
    expect(computeBreakdownLayout(rollEntries('11d6>=5', values), '', box).tallies).toBeNull();
    expect(computeBreakdownLayout(rollEntries('12d6>=5f=1 + 2', values), '', box)).toMatchObject({
      tallies: [
        { face: '6', count: 5, appearance: 'success' },
        { face: '4', count: 4, appearance: 'normal' },
        { face: '1', count: 3, appearance: 'failure' },
      ],
      segments: [{ text: '+ 2' }],
    });
  });

  it('does not count on a line break between a group and its values', () => {
    const entries = rollEntries('1d10', [7]);
    const getText = (width: number) =>
      computeBreakdownLayout(entries, '', { ...box, width })
        .segments.map(({ text }) => text)
        .join('');
    expect(getText(60)).toBe('1d10 [7] = 7');
    expect(getText(45)).toBe('1d10');
  });
});
