export * from './components/PoolEditor';
export { getPoolEditorHeight } from './logic/editorMetrics';
