/** Touches with a position and a time, in the order of React Native's responder system. */
import { act, type screen } from '@testing-library/react-native';

import { MIN_TOUCH_SIZE } from '@/theme';

type HostElement = ReturnType<typeof screen.getByRole>;

interface TouchPosition {
  x: number;
  /** The left edge of the element, which is a minimal touch target. By default it is centred on `x`. */
  left?: number;
}

async function callHandlers(
  element: HostElement,
  { x, left = x - MIN_TOUCH_SIZE / 2 }: TouchPosition,
  handlerNames: readonly string[],
) {
  const handlers = element.props as Partial<Record<string, (event: object) => void>>;
  const event = {
    persist: () => undefined,
    preventDefault: () => undefined,
    nativeEvent: { pageX: x, pageY: MIN_TOUCH_SIZE / 2, timestamp: Date.now() },
    currentTarget: {
      measure: (onMeasure: (...values: number[]) => void) =>
        onMeasure(0, 0, MIN_TOUCH_SIZE, MIN_TOUCH_SIZE, left, 0),
    },
  };
  await act(() => {
    for (const name of handlerNames) handlers[name]?.(event);
    return Promise.resolve();
  });
}

/** Returns the function that ends the touch. */
export async function startTouch(element: HostElement, position: TouchPosition) {
  await callHandlers(element, position, [
    'onStartShouldSetResponderCapture',
    'onResponderGrant',
    'onTouchStart',
  ]);
  return () => callHandlers(element, position, ['onResponderRelease', 'onTouchEnd']);
}

/** Unlike `fireEvent.press`, this tap is subject to the second-tap guard. */
export async function tapAt(element: HostElement, position: TouchPosition) {
  const endTouch = await startTouch(element, position);
  await endTouch();
}
