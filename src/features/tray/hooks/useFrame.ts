import { startTransition, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { shallow } from 'zustand/shallow';

import type { Frame } from '../logic/grid';

/** Returns a view's frame in its parent, and the `onLayout` handler that measures it. */
export function useFrame() {
  const [frame, setFrame] = useState<Frame>({ x: 0, y: 0, width: 0, height: 0 });
  const handleLayout = ({ nativeEvent }: LayoutChangeEvent) => {
    const { x, y, width, height } = nativeEvent.layout;
    const measuredFrame = { x, y, width, height };
    // A hidden tab measures 0 on the web; the dice keep their positions meanwhile.
    if (width === 0 || shallow(frame, measuredFrame)) return;
    // A transition lets React mount up to 200 SVG dice in short slices.
    startTransition(() => setFrame(measuredFrame));
  };
  return [frame, handleLayout] as const;
}
