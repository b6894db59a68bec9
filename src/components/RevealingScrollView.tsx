import { createContext, use, useRef } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';

type RevealView = (view: View | null) => void;

const RevealContext = createContext<RevealView | null>(null);

/** Returns a function that scrolls the enclosing sheet until the bottom of a view is visible. */
export function useRevealView(): RevealView {
  const revealView = use(RevealContext);
  if (!revealView) throw new Error('useRevealView requires an enclosing RevealingScrollView');
  return revealView;
}

export function RevealingScrollView({ children, ...props }: ScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);

  const revealView: RevealView = (view) =>
    scrollRef.current?.getNativeScrollRef()?.measureInWindow((_x, frameTop, _width, frameHeight) =>
      view?.measureInWindow((_left, top, _viewWidth, height) => {
        const hiddenHeight = top + height - (frameTop + frameHeight);
        if (hiddenHeight > 0)
          scrollRef.current?.scrollTo({ y: scrollOffset.current + hiddenHeight });
      }),
    );

  return (
    <ScrollView
      ref={scrollRef}
      scrollEventThrottle={16}
      onScroll={(event) => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      }}
      {...props}
    >
      <RevealContext value={revealView}>{children}</RevealContext>
    </ScrollView>
  );
}
