import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ROLL_DURATION_MS, STANDARD_SIDES } from '@/core';
import { DieGlyph, type DieView } from '@/features/dice';
import { renderWithProviders } from '@test/renderWithProviders';

import type { DiceTrayProps } from '../types';
import { DiceTray } from './DiceTray';

const D20: DieView = {
  key: 'a',
  clusterIndex: 0,
  sides: 20,
  value: 20,
  appearance: 'normal',
  natural: 20,
};
const HIDDEN = { includeHiddenElements: true };

jest.useFakeTimers();

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderTray(overrides?: Partial<DiceTrayProps>) {
  const handlers = { onRoll: jest.fn(), onQuickRoll: jest.fn(), onLanded: jest.fn() };
  const props: DiceTrayProps = {
    dice: [D20],
    rollId: 'first',
    isRolling: false,
    showsQuickDice: false,
    prefers3d: false,
    isAnimationEnabled: true,
    isVisible: true,
    rollLabel: 'Roll again',
    ...handlers,
    ...overrides,
  };
  await renderWithProviders(<DiceTray {...props} />);
  fireEvent(screen.getByTestId('dice-tray'), 'layout', {
    nativeEvent: { layout: { width: 370, height: 235 } },
  });
  const updateProps = (changes: Partial<DiceTrayProps>) =>
    screen.rerenderAsync(<DiceTray {...props} {...changes} />);
  return { ...handlers, updateProps };
}

test('a roll lands once after its duration, then shows the natural accent', async () => {
  const { onLanded, updateProps } = await renderTray({ isRolling: true });
  await advanceTime(ROLL_DURATION_MS - 100);
  expect(onLanded).not.toHaveBeenCalled();
  expect(screen.queryByTestId('natural-accent', HIDDEN)).toBeNull();
  await advanceTime(ROLL_DURATION_MS);
  expect(onLanded.mock.calls).toEqual([['first']]);
  await updateProps({ isRolling: false });
  expect(screen.getByTestId('natural-accent', HIDDEN)).toBeOnTheScreen();
});

test('a roll that is replaced or skipped does not report a landing', async () => {
  const { onLanded, updateProps } = await renderTray({ isRolling: true });
  await advanceTime(300);
  await updateProps({ rollId: 'second' });
  await advanceTime(2 * ROLL_DURATION_MS);
  await updateProps({ rollId: 'third' });
  await updateProps({ rollId: 'third', isRolling: false });
  await advanceTime(2 * ROLL_DURATION_MS);
  expect(onLanded.mock.calls).toEqual([['second']]);
});

test('with animation off a natural 20 has no accent', async () => {
  await renderTray({ isAnimationEnabled: false });
  expect(screen.queryByTestId('natural-accent', HIDDEN)).toBeNull();
});

test('a tap rolls once, and so does a flick with the press that follows it', async () => {
  const { onRoll } = await renderTray();
  const target = screen.getByRole('button', { name: 'Roll again' });
  act(() => fireGestureHandler(getByGestureTestId('tray-flick'), [{ translationX: 80 }]));
  fireEvent.press(target);
  expect(onRoll).toHaveBeenCalledTimes(1);
  await advanceTime(100);
  fireEvent.press(target);
  expect(onRoll).toHaveBeenCalledTimes(2);
});

test.each([[[]], [[D20]]])('all eight quick dice are buttons beside the dice %j', async (dice) => {
  const { onQuickRoll, onRoll } = await renderTray({ dice, showsQuickDice: true });
  for (const sides of STANDARD_SIDES) {
    fireEvent.press(screen.getByRole('button', { name: `Roll a D${sides}` }));
  }
  expect(onQuickRoll.mock.calls.flat()).toEqual(STANDARD_SIDES);
  expect(onRoll).not.toHaveBeenCalled();
});

test('dice past 200 are counted instead of drawn', async () => {
  const dice = Array.from({ length: 230 }, (_, index) => ({
    ...D20,
    key: `${index}`,
    sides: 2,
    value: null,
    natural: undefined,
  }));
  await renderTray({ dice, isAnimationEnabled: false });
  expect(screen.UNSAFE_getAllByType(DieGlyph)).toHaveLength(200);
  expect(screen.getByText('+30')).toBeOnTheScreen();
});
