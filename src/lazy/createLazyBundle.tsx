import { useEffect, type ComponentType } from 'react';
import { createStore, useStore } from 'zustand';

import { Button, EmptyState, Sheet } from '@/components';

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

/** Reading an export evaluates its modules. Each takes its own task, ahead of the tap that needs it. */
async function evaluateExports(bundle: object): Promise<void> {
  for (const name of Object.keys(bundle)) {
    await new Promise((resolve) => setTimeout(resolve));
    Reflect.get(bundle, name);
  }
}

/**
 * Keeps a module of components out of the start-up bundle. Unlike with `React.lazy`, a preloaded
 * component renders without suspending, and a failed load can be retried.
 */
export function createLazyBundle<Bundle extends object>(importBundle: () => Promise<Bundle>) {
  const store = createStore(() => ({ bundle: null as Bundle | null, hasFailed: false }));

  function loadBundle(): void {
    if (store.getState().bundle) return;
    importBundle().then(
      (bundle) => {
        store.setState({ bundle });
        void evaluateExports(bundle);
      },
      (error: unknown) => {
        console.warn('importBundle failed', error);
        store.setState({ hasFailed: true });
      },
    );
  }

  /** With an `onClose` prop, a failure is shown in a sheet; with `showsFailure` false, not at all. */
  function createComponent<Name extends keyof Bundle>(name: Name, { showsFailure = true } = {}) {
    return function LazyComponent(props: { onClose?: () => void }) {
      const { bundle, hasFailed } = useStore(store);
      useEffect(loadBundle, []);
      const Component = bundle?.[name] as ComponentType<typeof props> | undefined;
      if (Component) return <Component {...props} />;
      return (
        hasFailed && showsFailure && <LoadFailure onRetry={loadBundle} onClose={props.onClose} />
      );
    } as Bundle[Name];
  }

  return { loadBundle, createComponent };
}
