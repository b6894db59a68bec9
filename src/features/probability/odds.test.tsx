import { act, fireEvent, screen } from '@testing-library/react-native';

import type { OutcomeRange } from '@/core';
import { tryComputeDistribution } from '@/core/probability';
import { parsePool } from '@test/parsePool';
import { renderWithProviders } from '@test/renderWithProviders';

import { OddsButton } from './components/OddsButton';
import { OddsSheet } from './components/OddsSheet';

jest.useFakeTimers();

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

describe('OddsButton', () => {
  function createLine(formula: string, total: number | null, isPaused = false) {
    const request = { pool: parsePool(formula), source: {} };
    return <OddsButton request={request} total={total} isPaused={isPaused} onPress={jest.fn()} />;
  }

  test('shows everyday pools and plain averages in the first render', async () => {
    await renderWithProviders(createLine('4d6kh3', 14));
    expect(screen.getByRole('button', { name: 'Show odds: 35% to roll 14+' })).toBeOnTheScreen();
    await screen.rerenderAsync(createLine('99d1000', null));
    expect(screen.getByText('Average 49549.5')).toBeOnTheScreen();
  });

  test('shows no figure of the previous pool, and abandons a replaced pool', async () => {
    await renderWithProviders(createLine('1d6', null));
    await screen.rerenderAsync(createLine('99d20kh50', null));
    expect(screen.getByText('Odds…')).toBeOnTheScreen();
    await advanceTime(60);
    await screen.rerenderAsync(createLine('100d20kh50', null));
    await advanceTime(1000);
    expect(screen.getByText('Average 772.1')).toBeOnTheScreen();
    expect(tryComputeDistribution(parsePool('99d20kh50'), 0)).toBeUndefined();
  });

  test('computes nothing while paused', async () => {
    await renderWithProviders(createLine('3d7kh2', null, true));
    await advanceTime(1000);
    expect(tryComputeDistribution(parsePool('3d7kh2'), 0)).toBeUndefined();
    await screen.rerenderAsync(createLine('3d7kh2', 14));
    expect(screen.getByText('6% to roll 14+')).toBeOnTheScreen();
  });
});

describe('OddsSheet', () => {
  function renderSheet(formula: string, total: number | null, outcomes?: OutcomeRange[]) {
    return renderWithProviders(
      <OddsSheet
        request={{ pool: parsePool(formula), source: {}, outcomes }}
        total={total}
        onClose={jest.fn()}
      />,
    );
  }

  test('starts at the last total and follows the stepper and the comparison', async () => {
    await renderSheet('2d6', 10);
    expect(screen.getByRole('img', { name: /You rolled 10/ })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'At least 10: 16.67%' })).toBeChecked();
    expect(screen.getByText('2 to 12')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Increase total' }));
    fireEvent.press(screen.getByRole('radio', { name: 'At most 11: 97.22%' }));
    expect(screen.getByText('to roll at most 11')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Exactly 11: 5.56%' })).not.toBeChecked();
    expect(screen.queryByText('Advantage')).toBeNull();
  });

  test('compares the modes of a lone D20', async () => {
    await renderSheet('1d20 + 5 (adv)', 20);
    expect(screen.getByRole('radio', { name: 'At least 20: 51%' })).toBeChecked();
    expect(screen.getByText('30%')).toBeOnTheScreen();
    expect(screen.getByText('9%')).toBeOnTheScreen();
  });

  test('gives the probability of each outcome', async () => {
    await renderSheet('2d6 + 1', 3, [
      { min: null, max: 6, label: 'Miss' },
      { min: 7, max: 12, label: 'Hit' },
      { min: 14, max: null, label: 'Miracle' },
    ]);
    for (const text of ['27.78%', '69.44%', '0%']) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('compares the chance to succeed across the modes of a D20 beside other dice', async () => {
    await renderSheet('1d20 + 1d4 + 7 vs 16', null);
    for (const text of ['to succeed', '27.5%', '92.13%', '52.88%'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('explains the work limit', async () => {
    await renderSheet('100d1000kh50', null);
    expect(screen.getByText('Too many combinations')).toBeOnTheScreen();
  });
});
