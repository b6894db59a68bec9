import type { ConstantTarget } from '@/core';

import { formatTarget } from './formatTarget';
import { listRecentTargets, trimRecentTargets } from './recentTargets';

const TARGETS = ['≤12', '15', '≤12', '12', '20', '≤45', '8'].map((text): ConstantTarget => ({
  value: Number(text.replace('≤', '')),
  comparison: text.startsWith('≤') ? '<=' : '>=',
}));

test('keeps the five newest targets that differ in value or comparison', () => {
  expect(trimRecentTargets(TARGETS).map(formatTarget)).toEqual(['≤12', '15', '12', '20', '≤45']);
});

test('lists each target with its own comparison until one is selected', () => {
  expect(listRecentTargets(TARGETS, null).map(formatTarget)).toEqual([
    '12',
    '15',
    '20',
    '≤12',
    '≤45',
  ]);
  expect(listRecentTargets(TARGETS, '<=').map(formatTarget)).toEqual(['≤12', '≤15', '≤20', '≤45']);
});
