import { createLazyComponent } from '@/components';

export * from './components/OddsLine';

export const OddsSheet = createLazyComponent(() =>
  import('./components/OddsSheet').then((module) => module.OddsSheet),
);
