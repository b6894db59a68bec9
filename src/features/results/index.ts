export * from './components/BreakdownText';
export * from './components/ResultDice';
export * from './components/ValuesSheet';
