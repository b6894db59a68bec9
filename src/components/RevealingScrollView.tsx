import { createContext, use, useImperativeHandle, useRef, type Ref, type RefObject } from 'react';
import {
  ScrollView,
  type GestureResponderEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** The least distance between a tap and the view that must stay clear of it. */
const TAP_CLEARANCE = 12;

type RevealView = (view: View, maxDistance: number) => void;

const RevealContext = createContext<RevealView | null>(null);

/**
 * For a view that expands inside a `RevealingScrollView`. After `requestReveal`, the next layout of
 * the view with `revealProps` scrolls it into sight.
 *
 * @param footerRef A part of the view that stays below the tap given to `requestReveal`.
 */
export function useRevealOnLayout(footerRef?: RefObject<View | null>) {
  const revealView = use(RevealContext);
  const viewRef = useRef<View>(null);
  const request = useRef<{ tapY?: number }>(null);
  const requestReveal = (tap?: GestureResponderEvent) => {
    request.current = { tapY: tap?.nativeEvent.pageY };
  };
  const onLayout = () => {
    const view = viewRef.current;
    if (!request.current || !view) return;
    const { tapY } = request.current;
    request.current = null;
    if (tapY && footerRef?.current) {
      footerRef.current.measureInWindow((_x, top) =>
        revealView?.(view, top - tapY - TAP_CLEARANCE),
      );
    } else {
      revealView?.(view, Infinity);
    }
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

  const revealView: RevealView = (view, maxDistance) =>
    scrollRef.current?.getNativeScrollRef()?.measureInWindow((_x, frameTop, _width, frameHeight) =>
      view.measureInWindow((_left, top, _viewWidth, height) => {
        // The top of a view that is taller than the frame stays visible.
        const distance = Math.min(maxDistance, top - frameTop + Math.min(0, height - frameHeight));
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
