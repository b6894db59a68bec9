import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns the last nonzero width: on the web, a covered screen measures 0. */
export function useMeasuredWidth(initialWidth = 0): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(initialWidth);
  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) setWidth(layout.width);
  };
  return [width, handleLayout];
}
