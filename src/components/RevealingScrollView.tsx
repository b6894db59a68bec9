import { createContext, use, useImperativeHandle, useRef, type Ref } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';

type RevealView = (view: View | null) => void;

const RevealContext = createContext<RevealView | null>(null);

/**
 * For a view that expands inside a `RevealingScrollView`. After `requestReveal`, the next layout of
 * the view with `revealProps` scrolls it into sight.
 */
export function useRevealOnLayout() {
  const revealView = use(RevealContext);
  const viewRef = useRef<View>(null);
  const isRequested = useRef(false);
  const requestReveal = () => {
    isRequested.current = true;
  };
  const onLayout = () => {
    if (isRequested.current) revealView?.(viewRef.current);
    isRequested.current = false;
  };
  return { requestReveal, revealProps: { ref: viewRef, onLayout } };
}

export function RevealingScrollView({
  ref,
  onScroll,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView | null> }) {
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollRef.current, []);

  const revealView: RevealView = (view) =>
    scrollRef.current?.getNativeScrollRef()?.measureInWindow((_x, frameTop, _width, frameHeight) =>
      view?.measureInWindow((_left, top, _viewWidth, height) => {
        // The top of a view that is taller than the frame stays visible.
        const distance = top - frameTop + Math.min(0, height - frameHeight);
        if (distance > 0) scrollRef.current?.scrollTo({ y: scrollOffset.current + distance });
      }),
    );

  return (
    <RevealContext value={revealView}>
      <ScrollView
        ref={scrollRef}
        scrollEventThrottle={16}
        onScroll={(event) => {
          scrollOffset.current = event.nativeEvent.contentOffset.y;
          onScroll?.(event);
        }}
        {...props}
      />
    </RevealContext>
  );
}
