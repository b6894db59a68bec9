import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderWithProviders } from '@test/renderWithProviders';

import { PanView, useDragToDismiss } from '.';
import { BarChart } from './chart';

jest.useFakeTimers();

function DragTarget({ options }: { options: Parameters<typeof useDragToDismiss> }) {
  return <PanView {...useDragToDismiss(options[0], options[1]).panProps} />;
}

it.each([
  { direction: 'down', release: { translationY: 97 }, expectedCount: 1 },
  { direction: 'down', release: { translationY: 96 }, expectedCount: 0 },
  { direction: 'down', release: { translationY: 30, velocityY: 700 }, expectedCount: 1 },
  { direction: 'down', release: { translationY: 200, state: State.CANCELLED }, expectedCount: 0 },
  { direction: 'left', release: { translationX: -97 }, expectedCount: 1 },
  { direction: 'left', release: { translationX: -120, velocityX: 700 }, expectedCount: 0 },
  { direction: 'left', release: { translationX: 200, translationY: 200 }, expectedCount: 0 },
] as const)(
  'a $direction drag that ends with $release dismisses $expectedCount times',
  async ({ direction, release, expectedCount }) => {
    const onDismiss = jest.fn();
    await renderWithProviders(<DragTarget options={[direction, onDismiss]} />);
    act(() =>
      fireGestureHandler(getByGestureTestId(`drag-${direction}`), [
        { state: State.ACTIVE },
        { state: State.END, velocityX: 0, velocityY: 0, ...release },
      ]),
    );
    expect(onDismiss).toHaveBeenCalledTimes(expectedCount);
  },
);

it('a drag on a chart selects the value under the finger', async () => {
  const onSelectValue = jest.fn();
  const bar = { startIndex: 0, valueCount: 4, min: 3, max: 6, magnitude: 1, isHighlighted: false };
  await renderWithProviders(
    <BarChart label="Totals" values={[3, 4, 5, 6]} bars={[bar]} onSelectValue={onSelectValue} />,
  );
  await fireEventAsync(screen.getByLabelText('Totals'), 'layout', {
    nativeEvent: { layout: { width: 200 } },
  });
  act(() => fireGestureHandler(getByGestureTestId('chart-drag'), [{ x: 10 }, { x: 120 }]));
  expect(onSelectValue).toHaveBeenLastCalledWith(5);
});
