import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { renderWithProviders } from '@test/renderWithProviders';
import { startTouch, tapAt } from '@test/touches';

import { Button, ConfirmDialog, LiveText, TextField } from '.';

jest.useFakeTimers();
beforeEach(() => {
  jest.advanceTimersByTime(1000);
  jest.clearAllMocks();
});

const getButton = (name: string) => screen.getByRole('button', { name });
const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

function DeleteButton({ onDelete }: { onDelete: () => void }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Delete all" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ConfirmDialog
          title="Delete?"
          message="This cannot be undone."
          confirmLabel="Confirm"
          onConfirm={onDelete}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

describe('the second-tap guard', () => {
  it.each([
    { gapMs: 60, x: 100, expectedCount: 0 },
    { gapMs: 390, x: 100, expectedCount: 0 },
    { gapMs: 60, x: 143, expectedCount: 0 },
    { gapMs: 410, x: 100, expectedCount: 1 },
    { gapMs: 60, x: 150, expectedCount: 1 },
  ])(
    'confirms $expectedCount times for a tap at x = $x, $gapMs ms after one at x = 100',
    async ({ gapMs, x, expectedCount }) => {
      const onDelete = jest.fn();
      await renderWithProviders(<DeleteButton onDelete={onDelete} />);
      await tapAt(getButton('Delete all'), { x: 100 });
      await advanceTime(gapMs);
      await tapAt(getButton('Confirm'), { x });
      expect(onDelete).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('covers the scrim, and the control under a dialog that has closed', async () => {
    await renderWithProviders(<DeleteButton onDelete={jest.fn()} />);
    await tapAt(getButton('Delete all'), { x: 100 });
    await tapAt(screen.getByTestId('scrim', { includeHiddenElements: true }), { x: 100 });
    await tapAt(getButton('Cancel'), { x: 200 });
    await tapAt(getButton('Delete all'), { x: 200 });
    expect(screen.queryByText('Delete?')).toBeNull();
  });

  it('passes rapid taps on one key, and on both sides of the edge between two keys', async () => {
    const typedKeys: string[] = [];
    await renderWithProviders(
      <>
        <Button label="1" onPress={() => typedKeys.push('1')} />
        <Button label="2" onPress={() => typedKeys.push('2')} />
      </>,
    );
    await tapAt(getButton('1'), { x: 42, left: 0 });
    await tapAt(getButton('1'), { x: 42, left: 0 });
    await tapAt(getButton('2'), { x: 46, left: 44 });
    await tapAt(getButton('1'), { x: 42, left: 0 });
    expect(typedKeys.join('')).toBe('1121');
  });

  it('passes a screen reader activation after an ignored tap', async () => {
    const onDelete = jest.fn();
    await renderWithProviders(<DeleteButton onDelete={onDelete} />);
    await tapAt(getButton('Delete all'), { x: 100 });
    await tapAt(getButton('Confirm'), { x: 100 });
    await fireEventAsync(getButton('Confirm'), 'click', { nativeEvent: {} });
    expect(onDelete).toHaveBeenCalledTimes(1);
  });

  it('makes a text field read-only for the duration of an ignored touch', async () => {
    await renderWithProviders(
      <>
        <Button label="Done" />
        <TextField label="Name" />
      </>,
    );
    const field = screen.getByLabelText('Name');
    await tapAt(getButton('Done'), { x: 100 });
    const endTouch = await startTouch(field, { x: 100 });
    expect(field).toHaveProp('readOnly', true);
    await endTouch();
    await advanceTime(400);
    await startTouch(field, { x: 100 });
    expect(field).not.toHaveProp('readOnly');
  });
});

describe('screen readers', () => {
  it("returns the focus to a dialog's opener", async () => {
    await renderWithProviders(<DeleteButton onDelete={jest.fn()} />);
    await fireEventAsync.press(getButton('Delete all'));
    await fireEventAsync.press(getButton('Cancel'));
    await advanceTime(200);
    const { calls } = jest.spyOn(AccessibilityInfo, 'sendAccessibilityEvent').mock;
    expect(calls.map(([, eventType]) => eventType)).toEqual(['focus']);
    expect(calls[0][0]).toHaveProperty('props.accessibilityLabel', 'Delete all');
  });

  it('queues the last of several changes of a live text on iOS only', async () => {
    await renderWithProviders(<LiveText>One die</LiveText>);
    await screen.rerenderAsync(<LiveText>Two dice</LiveText>);
    await screen.rerenderAsync(<LiveText>Three dice</LiveText>);
    await advanceTime(1000);
    expect(screen.getByText('Three dice')).toHaveProp('accessibilityLiveRegion', 'polite');
    expect(jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mock.calls).toEqual(
      Platform.OS === 'ios' ? [['Three dice', { queue: true }]] : [],
    );
  });
});

it("shows a toast's action inside the open dialog", async () => {
  const { actions } = await renderWithProviders(<DeleteButton onDelete={jest.fn()} />);
  const run = jest.fn();
  await fireEventAsync.press(getButton('Delete all'));
  act(() => actions.showToast('Stat deleted.', { label: 'Undo', run }));
  await fireEventAsync.press(within(screen.getByLabelText('Delete?')).getByText('Undo'));
  expect(run).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Stat deleted.')).toBeNull();
});
