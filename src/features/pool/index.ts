export * from './components/PoolEditor';
