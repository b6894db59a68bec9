/** Not re-exported by `@/components`, so that the start-up bundle does not include it. */
export * from './BarChart';
export { splitIntoBins } from './chartLayout';
