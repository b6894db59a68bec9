export * from './RollControls';
