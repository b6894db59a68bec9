export type RuleSetId =
  | 'passOrFail'
  | 'attack'
  | 'fourDegrees'
  | 'percentileLevels'
  | 'degreesOfTen'
  | 'threeBands'
  | 'highestDie'
  | 'wildDie'
  | 'glitchPool'
  | 'riskDice'
  | 'challengeDice'
  | 'lightAndDark'
  | 'doubles';

/** What the total of a pool is: a sum, its one highest die or member, or a number of successes. */
export type TotalKind = 'sum' | 'highest' | 'successes';

export interface OutcomeRuleSet {
  id: RuleSetId;
  name: string;
  /** One line, shown to the user. */
  description: string;
  /** Canonical text of a formula that has everything the rules read. */
  exampleFormula: string;
  /** The pools that the set is suggested for. `sides` applies to the first group. */
  poolFilter?: { sides?: number; totalKind?: TotalKind; minDieCount?: number };
  /** Text for `parseOutcomeRules`. */
  text: string;
}

/** Something that rules read and a formula must provide. */
export type RuleRequirement = { kind: 'target' | 'leadingD20' } | { kind: 'label'; label: string };
