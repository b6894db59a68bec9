import { createLazyBundle } from './createLazyBundle';

const lazyBundle = createLazyBundle(() => import('./bundle'));

export const createLazyComponent = lazyBundle.createComponent;
export const loadLazyBundle = lazyBundle.loadBundle;
