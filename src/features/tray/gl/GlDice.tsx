import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import { useEffect, useEffectEvent, useLayoutEffect, useReducer, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { DieMarks } from '@/features/dice/DieMarks';
import { useTheme } from '@/theme';

import { useIsAppActive } from '../hooks/useIsAppActive';
import type { RendererProps } from '../types';
import { GlRenderer } from './GlRenderer';

export interface GlDiceProps extends RendererProps {
  /** False while the SVG renderer is showing the dice. */
  isActive: boolean;
  isVisible: boolean;
  onReadyChange: (isReady: boolean) => void;
  onFailure: () => void;
}

/** The first draw blocks until the shaders are linked, so the driver gets this time before it. */
const SHADER_COMPILE_DELAY_MS = 120;
const WEB_CONTEXT_ATTRIBUTES: WebGLContextAttributes = { antialias: false, depth: false };

/** The 3D renderer. An error in one of its effects reaches the enclosing error boundary. */
export default function GlDice(props: GlDiceProps) {
  const { scene, size, clock, isMoving, isActive, isVisible, onReadyChange, onFailure } = props;
  const { scheme } = useTheme();
  const [context, setContext] = useState<{ gl: ExpoWebGLRenderingContext } | null>(null);
  const [prepared, setPrepared] = useState<{ context: object; renderer: GlRenderer } | null>(null);
  const [layoutCount, countLayout] = useReducer((count: number) => count + 1, 0);
  const isFramePending = useSharedValue(false);
  // iOS stops executing GL commands while the app is inactive, and a query would then block.
  const canDraw = useIsAppActive() && isVisible;
  const renderer = prepared && prepared.context === context ? prepared.renderer : null;

  useEffect(() => {
    if (!context || renderer || !canDraw) return;
    const created = new GlRenderer(context.gl);
    created.compileShaders();
    const timer = setTimeout(
      () => setPrepared({ context, renderer: created }),
      SHADER_COMPILE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [context, renderer, canDraw]);

  useLayoutEffect(() => {
    onReadyChange(renderer !== null);
    return () => onReadyChange(false);
  }, [renderer, onReadyChange]);

  const showScene = useEffectEvent(() => {
    if (canDraw) renderer?.showScene(scene, size, scheme, isMoving);
  });
  useLayoutEffect(() => showScene(), [renderer, canDraw, scene, size, scheme, isMoving]);
  // On the web, `GLView` resizes and so clears its canvas in a passive effect after each layout.
  useEffect(() => showScene(), [layoutCount]);

  const drawFrame = (time: number) => {
    try {
      if (canDraw && isActive) renderer?.advanceClock(time);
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
        msaaSamples={0}
        // A restored web context is the same object, so each creation gets its own wrapper.
        onContextCreate={(gl) => setContext({ gl })}
        onLayout={countLayout}
        {...Platform.select({ web: webProps })}
      />
      {isActive && !isMoving && scene.dice.length > 0 && (
        <Svg {...size} style={StyleSheet.absoluteFill}>
          <DieMarks placements={scene.dice} radius={scene.dice[0].radius} />
        </Svg>
      )}
    </>
  );
}

// Android creates a `TextureView`'s surface when it first draws, which it skips at opacity 0.
const styles = StyleSheet.create({ hidden: { opacity: 0.01 } });
