/** A stand-in for expo-gl, with the context lifetime of its Android `GLView`. */
import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

interface FakeGlContext {
  /** Every method of a destroyed context returns undefined, and no event reports the change. */
  isDestroyed: boolean;
  frameCount: number;
}

/** In creation order. */
export const fakeGlContexts: FakeGlContext[] = [];

/** Each constant's value is its name. A method that is not listed returns a new handle. */
function createGl(context: FakeGlContext): ExpoWebGLRenderingContext {
  const methods: Partial<Record<string, (...args: string[]) => unknown>> = {
    endFrameEXP: () => context.frameCount++,
    getParameter: (name) => (name.endsWith('VERSION') ? 'WebGL 2.0' : 16),
    getProgramParameter: (_, name) => (name === 'LINK_STATUS' ? true : 0),
    getShaderPrecisionFormat: () => ({ precision: 23 }),
    getProgramInfoLog: () => '',
    getShaderInfoLog: () => '',
  };
  const properties = { supportsWebGL2: true, drawingBufferWidth: 740, drawingBufferHeight: 470 };
  return new Proxy(properties, {
    get(target, name: string): unknown {
      if (name in target) return Reflect.get(target, name);
      if (name === name.toUpperCase()) return name;
      return (...args: string[]) =>
        context.isDestroyed ? undefined : (methods[name]?.(...args) ?? {});
    },
  }) as unknown as ExpoWebGLRenderingContext;
}

interface GLViewProps {
  testID?: string;
  onContextCreate: (gl: ExpoWebGLRenderingContext) => void;
}

export function GLView({ testID, onContextCreate }: GLViewProps) {
  const reportContext = useEffectEvent(onContextCreate);
  useEffect(() => {
    const context = { isDestroyed: false, frameCount: 0 };
    fakeGlContexts.push(context);
    reportContext(createGl(context));
  }, []);
  return <View testID={testID} />;
}
