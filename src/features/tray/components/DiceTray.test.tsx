import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
// The tray imports three lazily, and its uncached transform would count against a test's timeout.
import 'three';

import { ROLL_DURATION_MS, STANDARD_SIDES } from '@/core';
import { DieGlyph, type DieView } from '@/features/dice';
import { THEME_COLORS } from '@/theme';
import { fakeGlContexts } from '@test/fakeExpoGl';
import { renderWithProviders } from '@test/renderWithProviders';

import type { DiceTrayProps } from '../types';
import { DiceTray } from './DiceTray';

const D20: DieView = {
  key: 'a',
  clusterIndex: 0,
  sides: 20,
  value: 20,
  appearance: 'normal',
  accent: 'critical',
};
const HIDDEN = { includeHiddenElements: true };

jest.mock('expo-gl', () => jest.requireActual<object>('@test/fakeExpoGl'));
jest.useFakeTimers();

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderTray(overrides?: Partial<DiceTrayProps>) {
  const handlers = { onRoll: jest.fn(), onQuickRoll: jest.fn(), onAnimationEnd: jest.fn() };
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
  for (const testId of ['dice-tray', 'dice-layer']) {
    fireEvent(screen.getByTestId(testId, HIDDEN), 'layout', {
      nativeEvent: { layout: { x: 0, y: 0, width: 370, height: 235 } },
    });
  }
  const updateProps = (changes: Partial<DiceTrayProps>) =>
    screen.rerenderAsync(<DiceTray {...props} {...changes} />);
  return { ...handlers, updateProps };
}

test('a roll reports its end once after its duration, then shows the accent', async () => {
  const { onAnimationEnd, updateProps } = await renderTray({ isRolling: true });
  await advanceTime(ROLL_DURATION_MS - 100);
  expect(onAnimationEnd).not.toHaveBeenCalled();
  expect(screen.queryByTestId('die-accent', HIDDEN)).toBeNull();
  await advanceTime(ROLL_DURATION_MS);
  expect(onAnimationEnd.mock.calls).toEqual([['first']]);
  await updateProps({ isRolling: false });
  expect(screen.getByTestId('die-accent', HIDDEN)).toBeOnTheScreen();
});

test('a roll that is replaced or skipped does not report its end', async () => {
  const { onAnimationEnd, updateProps } = await renderTray({ isRolling: true });
  await advanceTime(300);
  await updateProps({ rollId: 'second' });
  await advanceTime(2 * ROLL_DURATION_MS);
  await updateProps({ rollId: 'third' });
  await updateProps({ rollId: 'third', isRolling: false });
  await advanceTime(2 * ROLL_DURATION_MS);
  expect(onAnimationEnd.mock.calls).toEqual([['second']]);
});

test('with animation off a critical has no animated accent', async () => {
  await renderTray({ isAnimationEnabled: false });
  expect(screen.queryByTestId('die-accent', HIDDEN)).toBeNull();
});

test('captions show at rest, and follow a later change of grade', async () => {
  const dice = [D20, { ...D20, key: 'b', clusterIndex: 1 }];
  const captions = [
    { number: 1, total: 23 },
    { number: 2, total: 8 },
  ];
  const { updateProps } = await renderTray({ dice, captions, isRolling: true });
  expect(screen.queryByText('23', HIDDEN)).toBeNull();
  const mark = { icon: 'checkmark', color: 'success' } as const;
  await updateProps({ isRolling: false, captions: [{ ...captions[0], mark }, captions[1]] });
  expect(screen.getAllByTestId('cluster-card', HIDDEN)[1]).toHaveTextContent('#28');
  expect(screen.getByText('23', HIDDEN)).toHaveStyle({ color: THEME_COLORS.light.success });
});

test('the dice are drawn on a live context after the stage was hidden', async () => {
  AppState.currentState = 'active';
  const { updateProps } = await renderTray({ prefers3d: true });
  await screen.findByTestId('gl-dice', HIDDEN);
  await updateProps({ isVisible: false });
  if (Platform.OS === 'android') fakeGlContexts[0].isDestroyed = true;
  for (const context of fakeGlContexts) context.frameCount = 0;

  await updateProps({ isVisible: true });
  await screen.findByTestId('gl-dice', HIDDEN);
  const drawnStates = fakeGlContexts.map(({ frameCount }) => frameCount > 0);
  expect(drawnStates).toEqual(Platform.OS === 'android' ? [false, true] : [true]);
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
    accent: undefined,
  }));
  await renderTray({ dice, isAnimationEnabled: false });
  expect(screen.UNSAFE_getAllByType(DieGlyph)).toHaveLength(200);
  expect(screen.getByText('+30')).toBeOnTheScreen();
});
