import { lazy, Suspense, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { useActions } from '@/data';

import type { RendererProps } from '../types';
import { RendererBoundary } from './RendererBoundary';
import { SvgDice } from './SvgDice';

const GlDice = lazy(() => import('../gl/GlDice'));

/** Lets the first screen paint and respond before three is fetched and evaluated. */
const GL_LOAD_DELAY_MS = 100;

interface DiceRendererProps extends RendererProps {
  prefers3d: boolean;
  isVisible: boolean;
}

/** Selects the 3D renderer when it is preferred and working, and the SVG renderer otherwise. */
export function DiceRenderer({ prefers3d, isVisible, ...rendererProps }: DiceRendererProps) {
  const { size, isMoving } = rendererProps;
  const { reportEvent } = useActions();
  const [glStatus, setGlStatus] = useState<'deferred' | 'allowed' | 'failed'>('deferred');
  const [isGlReady, setIsGlReady] = useState(false);
  const [wasGlActive, setWasGlActive] = useState(false);

  // The 3D renderer becomes active only at rest, and inactive at any time.
  const isGlActive = isGlReady && (wasGlActive || !isMoving);
  if (isGlActive !== wasGlActive) setWasGlActive(isGlActive);

  useEffect(() => {
    if (!prefers3d || isMoving || glStatus !== 'deferred') return;
    const timeoutId = setTimeout(() => setGlStatus('allowed'), GL_LOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [prefers3d, isMoving, glStatus]);

  // Android destroys a detached view's context without an event (`onSurfaceTextureDestroyed`).
  const canKeepContext = isVisible || Platform.OS !== 'android';

  const handleFailure = () => {
    setGlStatus('failed');
    reportEvent('renderer_failed');
  };

  return (
    <>
      {prefers3d && glStatus === 'allowed' && canKeepContext && (
        <RendererBoundary onFailure={handleFailure}>
          <Suspense>
            <GlDice
              // A native drawing buffer keeps the size that it was created with.
              key={Platform.OS === 'web' ? undefined : `${size.width}x${size.height}`}
              {...rendererProps}
              isActive={isGlActive}
              isVisible={isVisible}
              onReadyChange={setIsGlReady}
              onFailure={handleFailure}
            />
          </Suspense>
        </RendererBoundary>
      )}
      {!isGlActive && <SvgDice {...rendererProps} />}
    </>
  );
}
