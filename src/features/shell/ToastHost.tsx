import { Toast, useDismissTimer } from '@/components';
import { useActions, useAppState } from '@/data';

export function ToastHost() {
  const toast = useAppState((state) => state.toast);
  useDismissTimer(toast, useActions().dismissToast);
  return toast && <Toast key={toast.message} message={toast.message} />;
}
