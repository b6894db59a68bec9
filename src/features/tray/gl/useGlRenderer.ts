import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { useEffect, useEffectEvent, useState } from 'react';

import { GlRenderer } from './GlRenderer';

/** Runs each step in its own task, so that the controls stay responsive. Returns the canceller. */
function scheduleSteps(steps: readonly (() => void)[], onError: () => void): () => void {
  const runStep = (index: number) => {
    try {
      steps[index]();
      if (index + 1 < steps.length) timeoutId = setTimeout(() => runStep(index + 1));
    } catch {
      onError();
    }
  };
  let timeoutId = setTimeout(() => runStep(0));
  return () => clearTimeout(timeoutId);
}

/** Builds a renderer for each context given to `setContext`. It is null until it can draw. */
export function useGlRenderer(canDraw: boolean, onFailure: () => void) {
  // A restored web context is the same object, so each creation gets its own wrapper.
  const [context, setContext] = useState<{ gl: ExpoWebGLRenderingContext | null }>({ gl: null });
  const [prepared, setPrepared] = useState<{ context: object; renderer: GlRenderer } | null>(null);
  const renderer = prepared?.context === context ? prepared.renderer : null;
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    if (!context.gl || renderer || !canDraw) return;
    // Android destroys a context without an event; its methods then return undefined.
    if (!context.gl.getParameter(context.gl.VERSION)) return;
    const created = new GlRenderer(context.gl);
    const publishRenderer = () => setPrepared({ context, renderer: created });
    return scheduleSteps([...created.listWarmUpSteps(), publishRenderer], () => reportFailure());
  }, [context, renderer, canDraw]);

  return { renderer, setContext: (gl: ExpoWebGLRenderingContext | null) => setContext({ gl }) };
}
