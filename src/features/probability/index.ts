import { createLazyComponent } from '@/lazy';

export * from './components/OddsLine';

export const OddsSheet = createLazyComponent('OddsSheet');
