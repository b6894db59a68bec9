import type { ReactNode } from 'react';

import { Toast, TopLayer, useDismissTimer } from '@/components';
import { useActions, useAppState } from '@/data';

export function ToastHost({ children }: { children: ReactNode }) {
  const toast = useAppState((state) => state.toast);
  const { dismissToast } = useActions();
  useDismissTimer(toast, dismissToast);
  return (
    <TopLayer content={toast && <Toast key={toast.message} {...toast} onDismiss={dismissToast} />}>
      {children}
    </TopLayer>
  );
}
