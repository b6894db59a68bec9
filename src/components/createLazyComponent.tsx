import { useEffect, type ComponentType } from 'react';
import { createStore, useStore } from 'zustand';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Sheet } from './Sheet';

type LoadComponent = () => void;

const registeredLoaders: LoadComponent[] = [];
let isPreloadEnabled = false;

/** Loads every lazy component that has been created, and each later one as it is created. */
export function preloadLazyComponents(): void {
  isPreloadEnabled = true;
  for (const loadComponent of registeredLoaders.splice(0)) loadComponent();
}

function LoadFailure({ onRetry, onClose }: { onRetry: () => void; onClose?: () => void }) {
  const notice = (
    <EmptyState
      title="Not downloaded yet"
      message="Connect to the internet once, and this will work offline too."
    >
      <Button variant="accent" label="Try again" onPress={onRetry} />
    </EmptyState>
  );
  return onClose ? (
    <Sheet title="Couldn't open this" onClose={onClose}>
      {notice}
    </Sheet>
  ) : (
    notice
  );
}

interface LoadState<Props> {
  Component: ComponentType<Props> | null;
  hasFailed: boolean;
}

/**
 * Keeps a component out of the start-up bundle. Unlike `React.lazy`, a preloaded component renders
 * without suspending, and a failed load can be retried. With an `onClose` prop, the failure is
 * shown in a sheet; with `showsFailure` false, nothing is shown.
 */
export function createLazyComponent<Props extends object>(
  importComponent: () => Promise<ComponentType<Props>>,
  { showsFailure = true } = {},
): ComponentType<Props> {
  const store = createStore<LoadState<Props>>(() => ({ Component: null, hasFailed: false }));
  const loadComponent = () => {
    if (store.getState().Component) return;
    importComponent().then(
      (Component) => store.setState({ Component }),
      (error: unknown) => {
        console.warn('importComponent failed', error);
        store.setState({ hasFailed: true });
      },
    );
  };
  if (isPreloadEnabled) loadComponent();
  else registeredLoaders.push(loadComponent);

  return function LazyComponent(props: Props & { onClose?: () => void }) {
    const { Component, hasFailed } = useStore(store);
    useEffect(loadComponent, []);
    if (Component) return <Component {...props} />;
    return (
      hasFailed && showsFailure && <LoadFailure onRetry={loadComponent} onClose={props.onClose} />
    );
  };
}
