export * from './components/Stage';
