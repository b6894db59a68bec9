/** What the odds line, the odds sheet, the target sheet and the rule editor share. All are lazy. */
export * from './OutcomeOddsList';
export * from './useRollOdds';
