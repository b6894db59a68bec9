export { ErrorBoundary } from './ErrorBoundary';
export { ToastHost } from './ToastHost';
export { useKeepScreenOn } from './useKeepScreenOn';
