export const SECOND_TAP_WINDOW_MS = 400;
/** One touch target, so that a tap aimed at the adjacent control cannot hit a new one either. */
const SECOND_TAP_RADIUS = 44;

export interface Tap {
  /** The identity of the tapped control; null where there is none. */
  control: unknown;
  x: number;
  y: number;
  /** The input event's own time, which a slow render between two taps does not shift. */
  timestamp: number;
}

export interface CompletedTap extends Tap {
  /** The control's bounds when it was tapped. */
  bounds: { left: number; top: number; right: number; bottom: number };
}

/**
 * Whether `tap` repeats `previousTap` but hits something else. An existing control outside the
 * previous one's bounds is a neighbour, such as the next key of a keypad, and keeps its tap.
 */
export function isMisdirectedTap(
  tap: Tap,
  previousTap: CompletedTap | null,
  isControlNew: boolean,
): boolean {
  if (!previousTap || tap.control === previousTap.control) return false;
  const { x, y, timestamp } = tap;
  const { left, top, right, bottom } = previousTap.bounds;
  return (
    timestamp - previousTap.timestamp < SECOND_TAP_WINDOW_MS &&
    Math.hypot(x - previousTap.x, y - previousTap.y) <= SECOND_TAP_RADIUS &&
    (isControlNew || (x > left && x < right && y > top && y < bottom))
  );
}
