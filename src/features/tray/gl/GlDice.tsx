import { GLView } from 'expo-gl';
import { useEffect, useEffectEvent, useLayoutEffect, useReducer } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Svg } from '@/components/svg';
import { DieMarks, hasMarks, useDiceSet } from '@/features/dice';
import { useThemeScheme } from '@/theme';

import { useIsAppActive } from '../hooks/useIsAppActive';
import type { RendererProps } from '../types';
import { useGlRenderer } from './useGlRenderer';

interface GlDiceProps extends RendererProps {
  /** False while the SVG renderer is showing the dice. */
  isActive: boolean;
  isVisible: boolean;
  onReadyChange: (isReady: boolean) => void;
  onFailure: () => void;
}

const WEB_CONTEXT_ATTRIBUTES: WebGLContextAttributes = { antialias: false, depth: false };

/** The 3D renderer. An error in one of its effects reaches the enclosing error boundary. */
export default function GlDice(props: GlDiceProps) {
  const { scene, size, origin, clock, isMoving, isActive, onReadyChange, onFailure } = props;
  const scheme = useThemeScheme();
  const diceSet = useDiceSet();
  const [layoutCount, countLayout] = useReducer((count: number) => count + 1, 0);
  const isFramePending = useSharedValue(false);
  // iOS stops executing GL commands while the app is inactive, and a query would then block.
  const canDraw = useIsAppActive() && props.isVisible;
  const { renderer, setContext } = useGlRenderer(canDraw, onFailure);

  useLayoutEffect(() => {
    onReadyChange(renderer !== null);
    return () => onReadyChange(false);
  }, [renderer, onReadyChange]);

  const showScene = useEffectEvent(() => {
    if (canDraw) renderer?.showScene({ scene, size, origin, scheme, diceSet, isMoving });
  });
  useLayoutEffect(
    () => showScene(),
    [renderer, canDraw, scene, size, origin.x, origin.y, scheme, diceSet, isMoving],
  );
  // On the web, `GLView` resizes and so clears its canvas in a passive effect after each layout.
  useEffect(() => showScene(), [layoutCount]);

  const drawFrame = (time: number) => {
    const activeRenderer = canDraw && isActive ? renderer : null;
    try {
      if (activeRenderer) activeRenderer.advanceClock(time);
    } catch {
      onFailure();
    }
    isFramePending.set(false);
  };
  useAnimatedReaction(
    () => clock.get(),
    (time, previousTime) => {
      // At most one frame waits for the JS thread, so a slow device skips frames.
      if (time === previousTime || isFramePending.get()) return;
      isFramePending.set(true);
      scheduleOnRN(drawFrame, time);
    },
  );

  const webProps = {
    webglContextAttributes: WEB_CONTEXT_ATTRIBUTES,
    onContextLost: () => setContext(null),
  };

  return (
    <>
      <GLView
        testID={isActive ? 'gl-dice' : undefined}
        style={[StyleSheet.absoluteFill, !isActive && styles.hidden]}
        // On the web only this prop reaches the canvas, which otherwise takes pointer events.
        pointerEvents="none"
        msaaSamples={0}
        onContextCreate={setContext}
        onLayout={countLayout}
        {...Platform.select({ web: webProps })}
      />
      {isActive && !isMoving && scene.dice.some(({ view }) => hasMarks(view)) && (
        <Svg
          width={size.width}
          height={size.height}
          viewBox={`${-origin.x} ${-origin.y} ${size.width} ${size.height}`}
          style={StyleSheet.absoluteFill}
        >
          <DieMarks placements={scene.dice} radius={scene.dice[0].radius} />
        </Svg>
      )}
    </>
  );
}

// Not 0: Android creates the context only once the view is drawn.
const styles = StyleSheet.create({ hidden: { opacity: 0.01 } });
