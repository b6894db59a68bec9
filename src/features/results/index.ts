export * from './components/BreakdownText';
export * from './components/ResultDice';
export * from './components/ValuesSheet';
export * from './components/EntryValues';
export * from './components/OutcomeText';
export * from './logic/outcomeView';
export * from './logic/rollNames';
