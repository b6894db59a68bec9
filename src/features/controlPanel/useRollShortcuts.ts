export interface RollShortcuts {
  isEnabled: boolean;
  onRoll: () => void;
  onOpenFormula: () => void;
}

/** Phones deliver no global key events to React Native, so only the web has shortcuts. */
export const useRollShortcuts: (shortcuts: RollShortcuts) => void = () => undefined;
