import { Toast, useDismissTimer } from '@/components';
import { useActions, useAppState } from '@/data';

export function ToastHost() {
  const toast = useAppState((state) => state.toast);
  const { dismissToast } = useActions();
  useDismissTimer(toast, dismissToast);
  return toast && <Toast key={toast.message} {...toast} onDismiss={dismissToast} />;
}
