export * from './components/OutcomeRulesField';
