import { useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

import { isMisdirectedTap, type CompletedTap } from './secondTap';

export interface TapGuard {
  /** Props of the control's view. */
  viewProps: Pick<ViewProps, 'onStartShouldSetResponderCapture'> & { dataSet?: object };
  /** Whether `event` belongs to a touch that must have no effect. */
  isIgnored: (event: GestureResponderEvent) => boolean;
  /** Records a completed press. Returns false if it must have no effect. */
  acceptPress: (event: GestureResponderEvent) => boolean;
}

let previousTap: CompletedTap | null = null;

/** Returns null for a press by a screen reader or a keyboard, which has no position. */
function readTouch(event: GestureResponderEvent | undefined) {
  if (event?.nativeEvent.pageX === undefined) return null;
  const { pageX, pageY, timestamp } = event.nativeEvent;
  return { x: pageX, y: pageY, timestamp };
}

function createTapGuard(controlId: string | undefined): TapGuard {
  const control = controlId ?? Symbol();
  const tapBeforeMount = previousTap;
  let bounds = { left: 0, top: 0, right: 0, bottom: 0 };
  let isMisdirected = false;

  const isIgnored: TapGuard['isIgnored'] = (event) => isMisdirected && readTouch(event) !== null;
  return {
    viewProps: {
      onStartShouldSetResponderCapture: (event) => {
        const touch = readTouch(event);
        const isControlNew = previousTap === tapBeforeMount;
        isMisdirected =
          touch !== null && isMisdirectedTap({ control, ...touch }, previousTap, isControlNew);
        event.currentTarget.measure((_x, _y, width, height, left, top) => {
          bounds = { left, top, right: left + width, bottom: top + height };
        });
        return false;
      },
    },
    isIgnored,
    acceptPress: (event) => {
      if (isIgnored(event)) return false;
      const touch = readTouch(event);
      previousTap = touch && { control, bounds, ...touch };
      return true;
    },
  };
}

/**
 * Ignores the second tap of a double tap when the first has put this control under the finger.
 * Controls with the same `controlId` count as one; without it, each mounted instance is distinct.
 */
export function useTapGuard(controlId?: string): TapGuard {
  return useState(() => createTapGuard(controlId))[0];
}
