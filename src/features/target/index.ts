export * from './components/TargetButton';
