import { createContext, use, useEffect, useId, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';

const ContentContext = createContext<ReactNode>(null);

/** The ids of the mounted outlets, topmost last. */
const outletStore = createStore<readonly string[]>(() => []);

/** Draws `content` over `children`, or in the topmost modal, which would otherwise cover it. */
export function TopLayer({ content, children }: { content: ReactNode; children: ReactNode }) {
  const hasOutlet = useStore(outletStore, (ids) => ids.length > 0);
  return (
    <ContentContext value={content}>
      {children}
      {!hasOutlet && content}
    </ContentContext>
  );
}

export function TopLayerOutlet() {
  const id = useId();
  const content = use(ContentContext);
  useEffect(() => {
    outletStore.setState((ids) => [...ids, id], true);
    return () => outletStore.setState((ids) => ids.filter((outletId) => outletId !== id), true);
  }, [id]);
  return useStore(outletStore, (ids) => ids.at(-1) === id) && content;
}
