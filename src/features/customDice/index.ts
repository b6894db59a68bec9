export * from './CustomDiceManager';
